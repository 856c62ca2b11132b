import {
  type Bbox,
  type MyRoomWanted,
  type RoomsWantedPage,
  type RoomWanted,
  type RoomWantedInput,
  toQueryParams,
} from '@flatshare/contract';
import {
  type InfiniteData,
  queryOptions,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api } from './client';
import { queryClient } from './query-client';

const myRoomWantedQuery = queryOptions({
  queryKey: ['room-wanted', 'mine'],
  queryFn: async () =>
    (await api.get<MyRoomWanted>('room-wanted/mine')).data.roomWanted,
});

export function useMyRoomWanted(): UseQueryResult<RoomWanted | null> {
  return useQuery(myRoomWantedQuery);
}

export async function saveRoomWanted(input: RoomWantedInput): Promise<void> {
  const { data } = await api.put<MyRoomWanted>('room-wanted/mine', input);
  queryClient.setQueryData(myRoomWantedQuery.queryKey, data.roomWanted);
}

export async function withdrawRoomWanted(): Promise<void> {
  await api.delete('room-wanted/mine');
  queryClient.setQueryData(myRoomWantedQuery.queryKey, null);
}

export function useRoomsWanted(
  bbox: Bbox | undefined,
): UseInfiniteQueryResult<InfiniteData<RoomsWantedPage>> {
  return useInfiniteQuery({
    queryKey: ['room-wanted', 'list', bbox],
    queryFn: async ({ pageParam: cursor }) =>
      (
        await api.get<RoomsWantedPage>('room-wanted', {
          params: toQueryParams({ bbox, cursor }),
        })
      ).data,
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  });
}
