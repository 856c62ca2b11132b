import { type Mark, markSchema } from '@flatshare/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import * as fc from 'fast-check';
import {
  getMark,
  receiveMarks,
  selectHideCount,
  useMarksStore,
} from '../stores/marks';
import { endSession } from '../stores/session';
import { http, setOffline } from '../testing/http';
import { buildAdCard, resetSearchStores } from '../testing/search-builders';
import { showToast } from '../utils/toast';
import { setMark } from './marks';

jest.mock('../utils/toast');

const ad = buildAdCard();

type Request = { mark: Mark; answer: (status: number) => void };

/** A slow link: each request waits until the test answers it. */
function holdRequests(): Request[] {
  const requests: Request[] = [];
  http.onPut(/mark$/).reply(
    ({ data }) =>
      new Promise((resolve) => {
        requests.push({
          ...JSON.parse(data),
          answer: (status: number) => resolve([status]),
        });
      }),
  );
  return requests;
}

function flush(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

async function answer(
  request: Request | undefined,
  status: number,
): Promise<void> {
  request?.answer(status);
  await flush();
}

async function tap(mark: Mark): Promise<void> {
  setMark({ ad, mark });
  await flush();
}

beforeEach(() => {
  resetSearchStores();
  jest.mocked(showToast).mockClear();
});

it('ends saved after save, hide, save on a slow link', async () => {
  const requests = holdRequests();
  for (const mark of ['saved', 'hidden', 'saved'] as const) {
    await tap(mark);
    expect(getMark(ad.id)).toBe(mark);
  }
  await answer(requests[0], 204);

  expect(requests.map(({ mark }) => mark)).toEqual(['saved']);
  expect(getMark(ad.id)).toBe('saved');
});

it('agrees with the server after any taps and refusals, with one request at a time', async () => {
  const steps = fc.array(fc.constantFrom(...markSchema.options, 204, 500), {
    maxLength: 12,
  });
  await fc.assert(
    fc.asyncProperty(steps, async (script) => {
      http.reset();
      resetSearchStores();
      const waiting = holdRequests();
      let onServer = 'none' as Mark;
      async function answerNext(status: number): Promise<void> {
        const request = waiting.shift();
        if (request && status === 204) onServer = request.mark;
        await answer(request, status);
      }

      for (const step of script) {
        await (typeof step === 'number' ? answerNext(step) : tap(step));
        expect(waiting.length).toBeLessThanOrEqual(1);
      }
      while (waiting.length > 0) await answerNext(204);

      expect(getMark(ad.id)).toBe(onServer);
      expect(selectHideCount(useMarksStore.getState())).toBe(
        Number(onServer === 'hidden'),
      );
    }),
    { seed: 1, numRuns: 60 },
  );
});

it('goes back to the last confirmed mark, with a toast, when a write fails', async () => {
  const requests = holdRequests();
  await tap('saved');
  await tap('hidden');
  await answer(requests[0], 204);
  await answer(requests[1], 500);

  expect(getMark(ad.id)).toBe('saved');
  expect(showToast).toHaveBeenLastCalledWith({
    message: "We couldn't hide that ad. Try again.",
  });
});

it('undoes a hide back to saved', async () => {
  http.onPut().reply(204);
  await tap('saved');
  await tap('hidden');
  jest.mocked(showToast).mock.lastCall?.[0].action?.onPress();
  await flush();

  expect(getMark(ad.id)).toBe('saved');
  expect(http.history.put.map(({ data }) => JSON.parse(data).mark)).toEqual([
    'saved',
    'hidden',
    'saved',
  ]);
});

it('changes nothing while offline', async () => {
  setOffline(true);
  await tap('saved');

  expect(getMark(ad.id)).toBe('none');
  expect(http.history.put).toEqual([]);
});

it('keeps only confirmed marks across a restart', async () => {
  async function readKeptMarks(): Promise<unknown> {
    return JSON.parse((await AsyncStorage.getItem('marks')) ?? '').state.marks;
  }
  const requests = holdRequests();
  await tap('saved');
  expect(await readKeptMarks()).toEqual({});

  await answer(requests[0], 204);
  expect(await readKeptMarks()).toEqual({ [ad.id]: 'saved' });
});

it('keeps a tap that overtook the fetch of all marks, and takes the rest', async () => {
  http.onPut().reply(204);
  useMarksStore.setState({ marks: { unsavedElsewhere: 'saved' } });
  const whenAsked = useMarksStore.getState();
  await tap('saved');
  receiveMarks({ ids: { saved: [], hidden: ['hiddenElsewhere'] }, whenAsked });

  expect(useMarksStore.getState().marks).toEqual({
    [ad.id]: 'saved',
    hiddenElsewhere: 'hidden',
  });
});

it('sends and keeps nothing more after signing out', async () => {
  const requests = holdRequests();
  await tap('saved');
  await tap('hidden');
  await endSession();
  await answer(requests[0], 204);

  expect(requests).toHaveLength(1);
  expect(useMarksStore.getState()).toEqual(useMarksStore.getInitialState());
});
