import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import {
  persistQueryClient,
  removeOldestQuery,
} from '@tanstack/react-query-persist-client';
import { onSignOut } from '../stores/session';

export const queryClient = new QueryClient({
  defaultOptions: {
    // Retrying is the user's choice, so that nobody waits past one timeout.
    queries: { staleTime: 30_000, retry: false },
    // A write fails at once while offline. It is never queued unseen.
    mutations: { networkMode: 'always' },
  },
});

/** Spread into a query's options to have its data on a cold start offline. */
export const KEEP_OFFLINE = { meta: { isKeptOffline: true }, gcTime: Infinity };

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'offline-queries',
  throttleTime: 300,
  retry: removeOldestQuery,
});

export async function restoreKeptQueries(): Promise<void> {
  const [, restored] = persistQueryClient({
    queryClient,
    persister,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
    dehydrateOptions: {
      shouldDehydrateMutation: () => false,
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.isKeptOffline === true && state.data !== undefined,
    },
  });
  await restored;
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

onSignOut(() => {
  queryClient.clear();
  return persister.removeClient();
});
