import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { endSession, useSessionStore } from '../stores/session';
import { http } from '../testing/http';
import { api } from './client';
import {
  KEEP_OFFLINE,
  KEEP_OFFLINE_FIRST,
  MAX_KEPT_BYTES,
  queryClient,
  restoreKeptQueries,
} from './query-client';

async function readDisk(): Promise<string> {
  return (await AsyncStorage.getItem('offline-queries')) ?? '';
}

function keep({
  key,
  data,
  options = KEEP_OFFLINE,
}: {
  key: string;
  data: string;
  options?: typeof KEEP_OFFLINE;
}): Promise<void> {
  return queryClient.prefetchQuery({
    ...options,
    queryKey: [key],
    queryFn: () => data,
  });
}

let writeCount = 0;

/** Writes are throttled, so this waits for one that is known to be the last. */
async function readSettledDisk(): Promise<string> {
  const data = `last write ${++writeCount}`;
  await keep({ key: 'last', data });
  await waitFor(async () => expect(await readDisk()).toContain(data), {
    timeout: 10_000,
  });
  return readDisk();
}

async function restartFrom(disk: string): Promise<void> {
  queryClient.clear();
  jest.mocked(AsyncStorage.getItem).mockResolvedValueOnce(disk);
  await restoreKeptQueries();
}

beforeAll(restoreKeptQueries);

it('keeps only what opts in, across a restart, until sign-out', async () => {
  queryClient.setQueryData(['passing'], 'search results');
  await keep({ key: 'kept', data: 'saved ads' });
  await restartFrom(await readSettledDisk());
  expect(queryClient.getQueryData(['kept'])).toBe('saved ads');
  expect(queryClient.getQueryData(['passing'])).toBeUndefined();

  await endSession();
  await waitFor(
    async () => expect(await readDisk()).not.toContain('saved ads'),
    {
      timeout: 10_000,
    },
  );
});

it("keeps data through a failed refresh, but not the error, which holds the request's token", async () => {
  useSessionStore.setState({ token: 'secret-token' });
  http.onGet('kept').reply(503);
  await keep({ key: 'kept', data: 'saved ads' });
  await queryClient.prefetchQuery({
    ...KEEP_OFFLINE,
    queryKey: ['kept'],
    queryFn: () => api.get('kept'),
    staleTime: 0,
  });
  expect(queryClient.getQueryState(['kept'])?.status).toBe('error');

  const disk = await readSettledDisk();
  expect(disk).not.toContain('secret-token');
  await restartFrom(disk);
  expect(queryClient.getQueryState(['kept'])).toMatchObject({
    status: 'success',
    data: 'saved ads',
  });
});

it('gives up the oldest to stay within what Android can read, and the essential last', async () => {
  // Two bytes each, so two of these fit and a third does not.
  const data = 'ŵ'.repeat(MAX_KEPT_BYTES / 5);
  await keep({ key: 'essential', data, options: KEEP_OFFLINE_FIRST });
  await keep({ key: 'old', data });
  await keep({ key: 'new', data });
  queryClient.setQueryData(['essential'], data, { updatedAt: 1 });
  queryClient.setQueryData(['old'], data, { updatedAt: 2 });

  await restartFrom(await readSettledDisk());
  expect(
    ['essential', 'old', 'new'].filter((key) =>
      queryClient.getQueryData([key]),
    ),
  ).toEqual(['essential', 'new']);
});
