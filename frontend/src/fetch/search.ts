import {
  type AdCard,
  type AdCards,
  type Alternative,
  type Alternatives,
  type Criteria,
  type Point,
  type RentGuide,
  type RentGuideQuery,
  type ResultsPage,
  type SearchSummary,
  type Sort,
  toQueryParams,
} from '@flatshare/contract';
import {
  type InfiniteData,
  keepPreviousData,
  skipToken,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { selectHideCount, useMarksStore } from '../stores/marks';
import { refreshRecentAds, useRecentsStore } from '../stores/recents';
import { api } from './client';
import { queryClient } from './query-client';

export const searchKeys = {
  all: ['search'],
  list: ['search', 'list'],
  map: ['search', 'map'],
  summary: ['search', 'summary'],
  alternatives: ['search', 'alternatives'],
  cards: ['search', 'cards'],
  recentCards: ['search', 'recent-cards'],
  rentGuide: ['search', 'rent-guide'],
} as const;

async function ask<Reply>({
  path,
  query,
  signal,
}: {
  path: string;
  query: object;
  signal: AbortSignal;
}): Promise<Reply> {
  const params = toQueryParams(query);
  return (await api.get<Reply>(path, { params, signal })).data;
}

export type ResultsRequest = {
  criteria: Criteria;
  sort: Sort;
  from: Point | null;
};

function toListParams({ criteria, sort, from }: ResultsRequest): object {
  return toQueryParams({
    ...criteria,
    sort,
    from: sort === 'distance' && from ? [from.lng, from.lat] : undefined,
  });
}

function joinPages({ pages }: InfiniteData<ResultsPage>): AdCard[] {
  // An ad whose rent is edited between two pages can be on both.
  const ads = pages.flatMap((page) => page.ads);
  return [...new Map(ads.map((ad) => [ad.id, ad])).values()];
}

export function useResults({
  isEnabled,
  ...request
}: ResultsRequest & { isEnabled: boolean }): UseInfiniteQueryResult<AdCard[]> {
  const params = toListParams(request);
  return useInfiniteQuery({
    queryKey: [...searchKeys.list, params],
    queryFn: ({ pageParam, signal }) =>
      ask<ResultsPage>({
        path: 'ads',
        query: { ...params, cursor: pageParam },
        signal,
      }),
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: joinPages,
    enabled: isEnabled,
    // The list must not reshuffle under a reader, and the next visit starts afresh.
    staleTime: Infinity,
    gcTime: 0,
  });
}

/** Asks for the first page again, however many had been scrolled through. */
export async function refreshResults(): Promise<void> {
  queryClient.setQueriesData<InfiniteData<ResultsPage>>(
    { queryKey: searchKeys.list },
    (results) =>
      results && {
        pages: results.pages.slice(0, 1),
        pageParams: results.pageParams.slice(0, 1),
      },
  );
  await queryClient.invalidateQueries({ queryKey: searchKeys.all });
}

/** A list that holds the ad hides or shows it by itself, and so keeps its place. */
export function refreshAfterHiding({
  adId,
  isHidden,
}: {
  adId: string;
  isHidden: boolean;
}): void {
  const { map, summary, alternatives, list } = searchKeys;
  for (const queryKey of [map, summary, alternatives]) {
    void queryClient.invalidateQueries({ queryKey });
  }
  if (isHidden) return;
  void queryClient.invalidateQueries({
    queryKey: list,
    predicate: ({ queryKey }) =>
      !queryClient
        .getQueryData<InfiniteData<ResultsPage>>(queryKey)
        ?.pages.some(({ ads }) => ads.some(({ id }) => id === adId)),
  });
}

type LiveSummary = {
  summary: SearchSummary | undefined;
  /** The figures still belong to the previous criteria. */
  isOutdated: boolean;
};

/** The total follows each hide at once, ahead of the server's next count. */
export function useSearchSummary(
  criteria: Criteria,
  { isEnabled = true } = {},
): LiveSummary {
  const hideCount = useMarksStore(selectHideCount);
  const { data, isPlaceholderData, isPaused } = useQuery({
    queryKey: [...searchKeys.summary, toQueryParams(criteria)],
    queryFn: async ({ signal }) => ({
      hidesCounted: useMarksStore.getState().confirmedHides,
      ...(await ask<SearchSummary>({
        path: 'ads/summary',
        query: criteria,
        signal,
      })),
    }),
    placeholderData: keepPreviousData,
    enabled: isEnabled,
    staleTime: 0,
  });
  return {
    summary:
      data && !(isPlaceholderData && isPaused)
        ? {
            histogram: data.histogram,
            total: Math.max(0, data.total - (hideCount - data.hidesCounted)),
          }
        : undefined,
    isOutdated: isPlaceholderData,
  };
}

export function useAlternatives(
  criteria: Criteria,
): UseQueryResult<Alternative[]> {
  return useQuery({
    queryKey: [...searchKeys.alternatives, toQueryParams(criteria)],
    queryFn: ({ signal }) =>
      ask<Alternatives>({ path: 'ads/alternatives', query: criteria, signal }),
    select: ({ alternatives }) => alternatives,
  });
}

async function fetchAdCards({
  ids,
  signal,
}: {
  ids: string[];
  signal: AbortSignal;
}): Promise<AdCard[]> {
  return (await ask<AdCards>({ path: 'ads/cards', query: { ids }, signal }))
    .ads;
}

export function useAdCards(ids: string[]): UseQueryResult<AdCard[]> {
  return useQuery({
    queryKey: [...searchKeys.cards, ids],
    queryFn: ({ signal }) => fetchAdCards({ ids, signal }),
    enabled: ids.length > 0,
  });
}

/** The cards kept on the phone, which the server corrects whenever it can be reached. */
export function useRecentAds(): AdCard[] {
  const ads = useRecentsStore((state) => state.ads);
  useQuery({
    queryKey: searchKeys.recentCards,
    queryFn: async ({ signal }) => {
      const ids = useRecentsStore.getState().ads.map(({ id }) => id);
      refreshRecentAds({
        askedIds: ids,
        cards: await fetchAdCards({ ids, signal }),
      });
      return null;
    },
    enabled: ads.length > 0,
  });
  return ads;
}

export function useRentGuide(
  query: RentGuideQuery | undefined,
): UseQueryResult<RentGuide['guide']> {
  return useQuery({
    queryKey: [...searchKeys.rentGuide, query],
    queryFn: query
      ? ({ signal }) => ask<RentGuide>({ path: 'rent-guide', query, signal })
      : skipToken,
    select: ({ guide }) => guide,
  });
}
