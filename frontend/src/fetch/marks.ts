import {
  type AdCard,
  type KeptMark,
  type Mark,
  type MarkedAd,
  type MarkedAdsPage,
  type MarkedIds,
  toQueryParams,
} from '@flatshare/contract';
import {
  type InfiniteData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
  useQuery,
} from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { giveTapFeedback } from '../device/haptics';
import { t } from '../locales';
import { useConnectionStore } from '../stores/connection';
import {
  confirmMark,
  getMark,
  isUnsettled,
  keepSavedOffline,
  MAX_OFFLINE_SAVED,
  receiveMarks,
  settleMark,
  showMark,
  useMarksStore,
} from '../stores/marks';
import { showToast } from '../utils/toast';
import { prefetchAd } from './ads';
import { api, toApiProblem } from './client';
import { queryClient } from './query-client';
import { refreshAfterHiding } from './search';

const markKeys = {
  all: ['marks'],
  ids: ['marks', 'ids'],
  lists: ['marks', 'lists'],
} as const;

/**
 * Sends an ad's latest mark until the server has heard it. One request at a
 * time keeps rapid taps in order, and the taps in between are never sent.
 */
async function sendMarks(adId: string): Promise<void> {
  let sent: Mark | undefined;
  let failure: string | undefined;
  while (isUnsettled(adId) && sent !== getMark(adId)) {
    const mark = getMark(adId);
    const wasHidden = useMarksStore.getState().unsettled[adId] === 'hidden';
    sent = mark;
    try {
      await api.put(`ads/${adId}/mark`, { mark });
    } catch (error) {
      const { code, message } = toApiProblem(error);
      failure = code === 'too_many_marks' ? message : t(`card.failed.${mark}`);
      continue;
    }
    failure = undefined;
    confirmMark({ adId, mark });
    if (mark === 'saved') void prefetchAd(adId);
    const isHidden = mark === 'hidden';
    if (isHidden !== wasHidden) refreshAfterHiding({ adId, isHidden });
  }
  if (failure && isUnsettled(adId)) showToast({ message: failure });
  settleMark(adId);
}

/** `ad` is a bare id where the ad has gone and only its mark is left to remove. */
export function setMark({
  ad,
  mark,
}: {
  ad: AdCard | string;
  mark: Mark;
}): void {
  const card = typeof ad === 'string' ? undefined : ad;
  const adId = typeof ad === 'string' ? ad : ad.id;
  const previous = getMark(adId);
  if (mark === previous) return;
  if (useConnectionStore.getState().isOffline) {
    showToast({ message: t('card.offline') });
    return;
  }

  const isSending = isUnsettled(adId);
  showMark({ adId, card, mark });
  giveTapFeedback();
  if (mark === 'hidden') {
    showToast({
      message: t('card.hidden'),
      action: {
        label: t('common.undo'),
        onPress: () => setMark({ ad, mark: previous }),
      },
    });
  }
  if (!isSending) void sendMarks(adId);
}

function joinPages({ pages }: InfiniteData<MarkedAdsPage>): MarkedAd[] {
  return pages.flatMap(({ items }) => items);
}

function useMarkedPages(mark: KeptMark): UseInfiniteQueryResult<MarkedAd[]> {
  return useInfiniteQuery({
    queryKey: [...markKeys.lists, mark],
    queryFn: async ({ pageParam, signal }) => {
      const params = toQueryParams({ mark, cursor: pageParam });
      return (await api.get<MarkedAdsPage>('marks/ads', { params, signal }))
        .data;
    },
    initialPageParam: '',
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: joinPages,
  });
}

export function refreshMarks(): Promise<void> {
  return queryClient.invalidateQueries({ queryKey: markKeys.all });
}

/** Call once while signed in: it fetches the hearts, and keeps the saved ads for offline. */
export function useMarksSync(): void {
  useQuery({
    queryKey: markKeys.ids,
    queryFn: async ({ signal }) => {
      const whenAsked = useMarksStore.getState();
      const { data: ids } = await api.get<MarkedIds>('marks', { signal });
      receiveMarks({ ids, whenAsked });
      return null;
    },
  });

  const { data, hasNextPage, fetchStatus, isError, fetchNextPage } =
    useMarkedPages('saved');
  useEffect(() => {
    if (data) keepSavedOffline(data);
  }, [data]);
  const isShort = hasNextPage && data && data.length < MAX_OFFLINE_SAVED;
  useEffect(() => {
    if (isShort && fetchStatus === 'idle' && !isError) void fetchNextPage();
  }, [isShort, fetchStatus, isError, fetchNextPage]);
}

/** The server's list as the latest taps leave it. `items` is undefined until there is something to go on. */
export function useMarkedAds(mark: KeptMark): {
  items: MarkedAd[] | undefined;
  query: UseInfiniteQueryResult<MarkedAd[]>;
} {
  const query = useMarkedPages(mark);
  const { marks, latestCards, offlineSaved } = useMarksStore();

  const items = useMemo(() => {
    const listed = query.data ?? (mark === 'saved' ? offlineSaved : []);
    const byId = new Map<string, MarkedAd>(
      latestCards.map((ad) => [ad.id, { adId: ad.id, ad, note: '' }]),
    );
    for (const item of listed) byId.set(item.adId, item);
    const marked = [...byId.values()].filter(
      ({ adId }) => marks[adId] === mark,
    );
    return query.data || marked.length > 0 ? marked : undefined;
  }, [query.data, mark, marks, latestCards, offlineSaved]);
  return { items, query };
}
