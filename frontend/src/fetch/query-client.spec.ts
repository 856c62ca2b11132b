import AsyncStorage from '@react-native-async-storage/async-storage';
import { waitFor } from '@testing-library/react-native';
import { endSession } from '../stores/session';
import '../testing/http';
import { KEEP_OFFLINE, queryClient, restoreKeptQueries } from './query-client';

function readDisk(): Promise<string | null> {
  return AsyncStorage.getItem('offline-queries');
}

it('keeps only what opts in, through a failed refresh and a restart, until sign-out', async () => {
  await restoreKeptQueries();
  const kept = { ...KEEP_OFFLINE, queryKey: ['kept'], staleTime: 0 };
  await queryClient.prefetchQuery({
    queryKey: ['passing'],
    queryFn: () => 'search results',
  });
  await queryClient.prefetchQuery({ ...kept, queryFn: () => 'saved ads' });
  await queryClient.prefetchQuery({
    ...kept,
    queryFn: () => Promise.reject(new Error('Offline')),
  });
  await waitFor(
    async () => expect(await readDisk()).toContain('"status":"error"'),
    { timeout: 10_000 },
  );
  const disk = (await readDisk()) ?? '';

  queryClient.clear();
  jest.mocked(AsyncStorage.getItem).mockResolvedValueOnce(disk);
  await restoreKeptQueries();
  expect(queryClient.getQueryData(['kept'])).toBe('saved ads');
  expect(queryClient.getQueryData(['passing'])).toBeUndefined();

  await endSession();
  await waitFor(
    async () => expect((await readDisk()) ?? '').not.toContain('saved ads'),
    { timeout: 10_000 },
  );
});
