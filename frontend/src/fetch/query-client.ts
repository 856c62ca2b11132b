import AsyncStorage from '@react-native-async-storage/async-storage';
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type Query, QueryClient } from '@tanstack/react-query';
import {
  type PersistedClient,
  persistQueryClientRestore,
  persistQueryClientSave,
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

/** For what the app cannot open without. It is the last to go when room runs out. */
export const KEEP_OFFLINE_FIRST = {
  ...KEEP_OFFLINE,
  meta: { ...KEEP_OFFLINE.meta, isEssential: true },
};

/** Android writes a key of any size, but cannot read back one over 2 MB. */
export const MAX_KEPT_BYTES = 1_800_000;

function isKept({ meta, state }: Query): boolean {
  return meta?.isKeptOffline === true && state.data !== undefined;
}

/** Keeps the newest that fit, without their errors: an axios error holds the request's token. */
function serialize({ clientState, ...client }: PersistedClient): string {
  const encoder = new TextEncoder();
  let room = MAX_KEPT_BYTES;
  const queries = clientState.queries
    .map((query) => ({
      ...query,
      state: {
        ...query.state,
        status: 'success',
        error: null,
        fetchFailureReason: null,
      },
    }))
    .sort(
      (a, b) =>
        Number(b.meta?.isEssential ?? 0) - Number(a.meta?.isEssential ?? 0) ||
        b.state.dataUpdatedAt - a.state.dataUpdatedAt,
    )
    .filter((query) => {
      const { length } = encoder.encode(JSON.stringify(query));
      if (length > room) return false;
      room -= length;
      return true;
    });
  return JSON.stringify({ ...client, clientState: { queries, mutations: [] } });
}

const persister = createAsyncStoragePersister({
  storage: AsyncStorage,
  key: 'offline-queries',
  throttleTime: 300,
  serialize,
});

/** The library's own subscription would write everything again for each pan of the map. */
function saveKeptQueriesOnChange(): void {
  queryClient.getQueryCache().subscribe((event) => {
    const hasNewData =
      event.type === 'updated' && event.action.type === 'success';
    if (!(hasNewData || event.type === 'removed') || !isKept(event.query))
      return;
    void persistQueryClientSave({
      queryClient,
      persister,
      dehydrateOptions: {
        shouldDehydrateMutation: () => false,
        shouldDehydrateQuery: isKept,
      },
    });
  });
}

export async function restoreKeptQueries(): Promise<void> {
  await persistQueryClientRestore({
    queryClient,
    persister,
    maxAge: Infinity,
    hydrateOptions: { defaultOptions: { queries: { gcTime: Infinity } } },
  }).finally(saveKeptQueriesOnChange);
  await queryClient.invalidateQueries({ refetchType: 'none' });
}

onSignOut(() => {
  queryClient.clear();
  return persister.removeClient();
});
