import type { AdCard, KeptMark, Mark, MarkedIds } from '@flatshare/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const MAX_UNLISTED_CARDS = 200;

type Marks = Record<string, KeptMark>;

export type MarksState = {
  /** What the screen shows: the server's marks, under the taps that it has yet to answer. */
  marks: Marks;
  /** For each ad with a tap on its way, the mark to go back to. */
  unsettled: Record<string, Mark>;
  /** Cards marked since their list was last fetched, the latest first. */
  unlisted: AdCard[];
  /** Hides less unhides that the server has confirmed since the app opened. */
  confirmedHides: number;
};

export const useMarksStore = create<MarksState>()(
  persist(
    (): MarksState => ({
      marks: {},
      unsettled: {},
      unlisted: [],
      confirmedHides: 0,
    }),
    {
      name: 'marks',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ marks, unsettled, unlisted }) => ({
        marks: overlay(marks, unsettled),
        unlisted,
      }),
    },
  ),
);

function overlay(marks: Marks, changes: Record<string, Mark>): Marks {
  const changed = { ...marks };
  for (const [adId, mark] of Object.entries(changes)) {
    if (mark === 'none') delete changed[adId];
    else changed[adId] = mark;
  }
  return changed;
}

function countHides({ from, to }: { from: Mark; to: Mark }): number {
  return Number(to === 'hidden') - Number(from === 'hidden');
}

export function useMark(adId: string): Mark {
  return useMarksStore(({ marks }) => marks[adId] ?? 'none');
}

export function getMark(adId: string): Mark {
  return useMarksStore.getState().marks[adId] ?? 'none';
}

export function isUnsettled(adId: string): boolean {
  return adId in useMarksStore.getState().unsettled;
}

/** Hides less unhides since the app opened, whether or not the server has answered. */
export function selectHideCount(state: MarksState): number {
  return Object.entries(state.unsettled).reduce(
    (count, [adId, from]) =>
      count + countHides({ from, to: state.marks[adId] ?? 'none' }),
    state.confirmedHides,
  );
}

export function showMark({
  adId,
  card,
  mark,
}: {
  adId: string;
  card: AdCard | undefined;
  mark: Mark;
}): void {
  useMarksStore.setState(({ marks, unsettled, unlisted }) => ({
    marks: overlay(marks, { [adId]: mark }),
    unsettled: { [adId]: marks[adId] ?? 'none', ...unsettled },
    unlisted:
      card && mark !== 'none'
        ? [card, ...unlisted.filter(({ id }) => id !== adId)].slice(
            0,
            MAX_UNLISTED_CARDS,
          )
        : unlisted,
  }));
}

export function confirmMark({
  adId,
  mark,
}: {
  adId: string;
  mark: Mark;
}): void {
  const { unsettled, confirmedHides } = useMarksStore.getState();
  const from = unsettled[adId];
  if (!from) return;
  useMarksStore.setState({
    unsettled: { ...unsettled, [adId]: mark },
    confirmedHides: confirmedHides + countHides({ from, to: mark }),
  });
}

/** Shows the last mark that the server confirmed, which undoes a refused one. */
export function settleMark(adId: string): void {
  const { marks, unsettled } = useMarksStore.getState();
  const { [adId]: confirmed, ...others } = unsettled;
  if (!confirmed) return;
  useMarksStore.setState({
    marks: overlay(marks, { [adId]: confirmed }),
    unsettled: others,
  });
}

/** Takes the server's marks, except for ads that were tapped around the time of asking. */
export function receiveMarks({
  ids,
  whenAsked,
}: {
  ids: MarkedIds;
  whenAsked: MarksState;
}): void {
  const { marks, unsettled } = useMarksStore.getState();
  const tappedIds = [
    ...Object.keys({ ...whenAsked.unsettled, ...unsettled }),
    ...Object.keys({ ...whenAsked.marks, ...marks }).filter(
      (adId) => marks[adId] !== whenAsked.marks[adId],
    ),
  ];
  useMarksStore.setState({
    marks: overlay(
      Object.fromEntries([
        ...ids.saved.map((adId) => [adId, 'saved']),
        ...ids.hidden.map((adId) => [adId, 'hidden']),
      ]),
      Object.fromEntries(tappedIds.map((adId) => [adId, getMark(adId)])),
    ),
  });
}

/** A fresh list holds every card whose mark had settled when it was asked for. */
export function forgetListedCards({
  mark,
  whenAsked,
}: {
  mark: KeptMark;
  whenAsked: MarksState;
}): void {
  useMarksStore.setState(({ unlisted }) => ({
    unlisted: unlisted.filter(
      ({ id }) => whenAsked.marks[id] !== mark || id in whenAsked.unsettled,
    ),
  }));
}
