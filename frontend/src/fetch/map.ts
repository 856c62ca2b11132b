import {
  type BasemapTile,
  type MapPoint,
  type MapQuery,
  type MapResults,
  type TileAddress,
  toQueryParams,
} from '@flatshare/contract';
import {
  keepPreviousData,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './query-client';
import { searchKeys } from './search';

const KEEP_UNUSED_MS = 60_000;

/** Each view is its own query, so a late reply fills its own entry and never the one on screen. */
export function useMapPoints(query: MapQuery): UseQueryResult<MapPoint[]> {
  const params = toQueryParams(query);
  return useQuery({
    queryKey: [...searchKeys.map, params],
    queryFn: async ({ signal }) =>
      (await api.get<MapResults>('ads/map', { params, signal })).data.points,
    placeholderData: keepPreviousData,
    staleTime: 0,
    gcTime: KEEP_UNUSED_MS,
  });
}

export function fetchBasemapTile({
  z,
  x,
  y,
}: TileAddress): Promise<BasemapTile> {
  return queryClient.fetchQuery({
    queryKey: ['basemap', z, x, y],
    queryFn: async () =>
      (await api.get<BasemapTile>(`basemap/${z}/${x}/${y}`)).data,
    staleTime: Infinity,
    gcTime: KEEP_UNUSED_MS,
    structuralSharing: false,
    // The browser may hold the tile even while offline.
    networkMode: 'always',
  });
}
