import type {
  Place,
  PlaceSuggestions,
  PostcodeLocation,
} from '@flatshare/contract';
import {
  keepPreviousData,
  useQuery,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './query-client';

/** Null when there is no such postcode. It throws only when the server could not say. */
export async function fetchPostcode(
  typed: string,
): Promise<PostcodeLocation | null> {
  const { status, data } = await api.get<PostcodeLocation>(
    `postcodes/${encodeURIComponent(typed.trim())}`,
    { validateStatus: (code) => [200, 400, 404].includes(code) },
  );
  return status === 200 ? data : null;
}

export function usePostcode(
  typed: string,
): UseQueryResult<PostcodeLocation | null> {
  const postcode = typed.trim();
  return useQuery({
    queryKey: ['postcode', postcode],
    queryFn: () => fetchPostcode(postcode),
    enabled: postcode !== '',
    staleTime: Infinity,
  });
}

function getSuggestionsQuery(typed: string): UseQueryOptions<Place[]> {
  const q = typed.trim();
  return {
    queryKey: ['places', q.toLowerCase()],
    queryFn: async ({ signal }) =>
      (await api.get<PlaceSuggestions>('places', { params: { q }, signal }))
        .data.places,
    staleTime: Infinity,
  };
}

export function usePlaceSuggestions(typed: string): UseQueryResult<Place[]> {
  return useQuery({
    ...getSuggestionsQuery(typed),
    enabled: typed.trim() !== '',
    placeholderData: keepPreviousData,
  });
}

export async function fetchBestPlace(
  typed: string,
): Promise<Place | undefined> {
  const places = await queryClient.fetchQuery({
    ...getSuggestionsQuery(typed),
    networkMode: 'always',
  });
  return places[0];
}
