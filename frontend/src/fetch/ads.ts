import type {
  Ad,
  AdCopyRequest,
  AdDetail,
  AdEdit,
  AdStatus,
  MyAd,
  MyAds,
  NewAd,
  NoteChange,
} from '@flatshare/contract';
import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useMarksStore } from '../stores/marks';
import { useRecentsStore } from '../stores/recents';
import { api, toApiProblem } from './client';
import { KEEP_OFFLINE, queryClient } from './query-client';

/** At up to about 10 kB each, which leaves room offline for the rest. */
const MAX_KEPT_ADS = 80;

export const adKeys = {
  all: ['ads'],
  mine: ['ads', 'mine'],
  details: ['ads', 'detail'],
};

/** Null once the ad is gone, so that it also replaces the copy kept for offline. */
export async function fetchAd(adId: string): Promise<AdDetail | null> {
  try {
    return (await api.get<AdDetail>(`ads/${encodeURIComponent(adId)}`)).data;
  } catch (error) {
    // A mistyped link has an id that the server calls malformed.
    const { status } = toApiProblem(error);
    if (status === 404 || status === 400) return null;
    throw error;
  }
}

/** Forgets the oldest ads beyond the limit, the saved and recent ones last. */
function trimKeptAds(): void {
  const { marks } = useMarksStore.getState();
  const recentIds = new Set(useRecentsStore.getState().ads.map(({ id }) => id));
  const cache = queryClient.getQueryCache();
  cache
    .findAll({ queryKey: adKeys.details, type: 'inactive' })
    .map((query) => {
      const adId = String(query.queryKey.at(-1));
      const isWanted = marks[adId] === 'saved' || recentIds.has(adId);
      return { query, isWanted, readAt: query.state.dataUpdatedAt || Infinity };
    })
    .sort(
      (a, b) => Number(b.isWanted) - Number(a.isWanted) || b.readAt - a.readAt,
    )
    .slice(MAX_KEPT_ADS)
    .forEach(({ query }) => cache.remove(query));
}

// eslint-disable-next-line @typescript-eslint/explicit-function-return-type -- The options carry an inferred type.
function adDetailQuery(adId: string) {
  return queryOptions({
    ...KEEP_OFFLINE,
    queryKey: [...adKeys.details, adId],
    queryFn: () => fetchAd(adId).finally(trimKeptAds),
    // Its status, note and conversation change behind the viewer's back.
    staleTime: 0,
  });
}

export function useAdDetail(
  adId: string | undefined,
): UseQueryResult<AdDetail | null> {
  return useQuery({ ...adDetailQuery(adId ?? ''), enabled: Boolean(adId) });
}

/** So that an ad saved from a list opens whole while offline. */
export function prefetchAd(adId: string): Promise<void> {
  return queryClient.prefetchQuery({
    ...adDetailQuery(adId),
    staleTime: Infinity,
  });
}

const myAdsQuery = queryOptions({
  ...KEEP_OFFLINE,
  queryKey: adKeys.mine,
  queryFn: async () => (await api.get<MyAds>('ads/mine')).data.ads,
});

export function useMyAds(): UseQueryResult<MyAd[]> {
  return useQuery(myAdsQuery);
}

/** Unlike invalidating, this works on a list that was restored from disk and has yet to be shown. */
export async function reloadMyAds(): Promise<void> {
  await queryClient.cancelQueries({ queryKey: adKeys.mine });
  await queryClient.prefetchQuery({
    ...myAdsQuery,
    staleTime: 0,
    networkMode: 'always',
  });
}

/** Shows a change to one's own ad in every place that holds it, without waiting for a refetch. */
function showOwnAd(ad: Ad): void {
  queryClient.setQueryData(myAdsQuery.queryKey, (ads) => {
    if (!ads) return undefined;
    return ads.some(({ id }) => id === ad.id)
      ? ads.map((old) => (old.id === ad.id ? { ...old, ...ad } : old))
      : [{ ...ad, views: 0, saves: 0, enquiries: 0 }, ...ads];
  });
  void queryClient.invalidateQueries({ queryKey: adKeys.mine });
  void queryClient.invalidateQueries({
    queryKey: adDetailQuery(ad.id).queryKey,
  });
}

async function receiveOwnAd(request: Promise<{ data: Ad }>): Promise<Ad> {
  const { data } = await request;
  showOwnAd(data);
  return data;
}

export async function createAd(ad: NewAd): Promise<Ad> {
  return (await api.post<Ad>('ads', ad)).data;
}

export async function editAd({
  adId,
  edit,
}: {
  adId: string;
  edit: AdEdit;
}): Promise<Ad> {
  return (await api.patch<Ad>(`ads/${adId}`, edit)).data;
}

export function moveAd({
  adId,
  status,
}: {
  adId: string;
  status: AdStatus;
}): Promise<Ad> {
  return receiveOwnAd(api.put(`ads/${adId}/status`, { status }));
}

export function confirmAd(adId: string): Promise<Ad> {
  return receiveOwnAd(api.post(`ads/${adId}/confirmation`));
}

export function boostAd(adId: string): Promise<Ad> {
  return receiveOwnAd(api.post(`ads/${adId}/boost`));
}

export function copyAd({
  adId,
  ...request
}: AdCopyRequest & { adId: string }): Promise<Ad> {
  return receiveOwnAd(api.post(`ads/${adId}/copies`, request));
}

export async function saveAdNote({
  adId,
  note,
}: NoteChange & { adId: string }): Promise<void> {
  await api.put(`ads/${adId}/note`, { note });
  queryClient.setQueryData(
    adDetailQuery(adId).queryKey,
    (ad) => ad && { ...ad, note },
  );
  void queryClient.invalidateQueries({ queryKey: ['marks', 'lists'] });
}

/** Deleting what is already gone has done what was asked. */
export async function deleteIfPresent(path: string): Promise<void> {
  await api.delete(path).catch((error: unknown) => {
    if (toApiProblem(error).status !== 404) throw error;
  });
}

export async function deleteAd(adId: string): Promise<void> {
  await deleteIfPresent(`ads/${adId}`);
  queryClient.setQueryData(myAdsQuery.queryKey, (ads) =>
    ads?.filter(({ id }) => id !== adId),
  );
  queryClient.setQueryData(adDetailQuery(adId).queryKey, null);
  void queryClient.invalidateQueries({ queryKey: adKeys.mine });
}
