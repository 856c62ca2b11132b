import type {
  NewSavedSearch,
  SavedSearch,
  SavedSearchEdit,
  SavedSearches,
} from '@flatshare/contract';
import {
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useSearchStore } from '../stores/search';
import { api, showProblem } from './client';
import { KEEP_OFFLINE, queryClient } from './query-client';

export const savedSearchKeys = { all: ['saved-searches'] } as const;

const savedSearchesQuery = {
  ...KEEP_OFFLINE,
  queryKey: savedSearchKeys.all,
  queryFn: async (): Promise<SavedSearch[]> =>
    (await api.get<SavedSearches>('saved-searches')).data.searches,
};

export function useSavedSearches(): UseQueryResult<SavedSearch[]> {
  return useQuery(savedSearchesQuery);
}

function changeList(change: (searches: SavedSearch[]) => SavedSearch[]): void {
  queryClient.setQueryData<SavedSearch[]>(
    savedSearchKeys.all,
    (searches = []) => change(searches),
  );
}

function patchListed(id: string, patch: Partial<SavedSearch>): void {
  changeList((searches) =>
    searches.map((search) =>
      search.id === id ? { ...search, ...patch } : search,
    ),
  );
}

export function useSaveSearch(): UseMutationResult<
  SavedSearch,
  Error,
  NewSavedSearch
> {
  return useMutation({
    mutationFn: async (search) =>
      (await api.post<SavedSearch>('saved-searches', search)).data,
    onSuccess: (saved) =>
      changeList((searches) => [
        saved,
        ...searches.filter(({ id }) => id !== saved.id),
      ]),
    onError: showProblem,
  });
}

export function useDeleteSavedSearch(): UseMutationResult<void, Error, string> {
  return useMutation({
    mutationFn: async (id) => {
      await api.delete(`saved-searches/${id}`);
    },
    onSuccess: (_, id) =>
      changeList((searches) => searches.filter((search) => search.id !== id)),
    onError: showProblem,
  });
}

async function editSavedSearch(
  id: string,
  edit: SavedSearchEdit,
): Promise<void> {
  await api.patch(`saved-searches/${id}`, edit);
}

/** Quick flicks of the switch reach the server in order. */
export function useSetNotify(
  id: string,
): UseMutationResult<void, Error, boolean> {
  return useMutation({
    scope: { id },
    mutationFn: (notify) => editSavedSearch(id, { notify }),
    onSuccess: (_, notify) => patchListed(id, { notify }),
    onError: showProblem,
  });
}

/** Makes it the current search, and starts its count of new ads again. */
export function startSavedSearch({
  id,
  criteria,
  lastLookedAt,
}: SavedSearch): void {
  useSearchStore.getState().startSearch({ criteria, newSince: lastLookedAt });
  editSavedSearch(id, { looked: true }).then(
    () => queryClient.invalidateQueries({ queryKey: savedSearchKeys.all }),
    // The count then stays as it was, which is still true.
    () => undefined,
  );
}

/** False when the search has been deleted or cannot be loaded. */
export async function openSavedSearch(id: string): Promise<boolean> {
  const searches = await queryClient
    .fetchQuery({ ...savedSearchesQuery, networkMode: 'always' })
    .catch(() => []);
  const search = searches.find((saved) => saved.id === id);
  if (search) startSavedSearch(search);
  return search !== undefined;
}
