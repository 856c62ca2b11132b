import type {
  AdCard,
  KeptMark,
  Mark,
  MarkedAd,
  MarkedIds,
} from '@flatshare/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSignOut } from './session';

// A card is about 1 kB and a note at most as much: inside Android's 2 MB a key.
const MAX_LATEST_CARDS = 50;
export const MAX_OFFLINE_SAVED = 200;

type Marks = Record<string, KeptMark>;

type MarksState = {
  /** What the screen shows: the server's marks, under the taps that it has yet to answer. */
  marks: Marks;
  /** For each ad with a tap on its way, the mark to go back to. */
  unsettled: Record<string, Mark>;
  /** The cards last marked, latest first, which a list may not hold yet. */
  latestCards: AdCard[];
  /** The start of the saved list, for a cold start offline. */
  offlineSaved: MarkedAd[];
  /** Hides less unhides that the server has confirmed since the app opened. */
  confirmedHides: number;
};

export const useMarksStore = create<MarksState>()(
  persist(
    (): MarksState => ({
      marks: {},
      unsettled: {},
      latestCards: [],
      offlineSaved: [],
      confirmedHides: 0,
    }),
    {
      name: 'marks',
      storage: createJSONStorage(() => AsyncStorage),
      partialize: ({ marks, unsettled, latestCards, offlineSaved }) => ({
        marks: overlay(marks, unsettled),
        latestCards,
        offlineSaved,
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
  useMarksStore.setState(({ marks, unsettled, latestCards }) => ({
    marks: overlay(marks, { [adId]: mark }),
    unsettled: { [adId]: marks[adId] ?? 'none', ...unsettled },
    latestCards:
      card && mark !== 'none'
        ? [card, ...latestCards.filter(({ id }) => id !== adId)].slice(
            0,
            MAX_LATEST_CARDS,
          )
        : latestCards,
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

export function keepSavedOffline(items: MarkedAd[]): void {
  useMarksStore.setState({ offlineSaved: items.slice(0, MAX_OFFLINE_SAVED) });
}

onSignOut(() => useMarksStore.setState(useMarksStore.getInitialState()));
