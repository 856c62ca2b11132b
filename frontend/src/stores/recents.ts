import type { AdCard, Criteria, Sort } from '@flatshare/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { onSignOut } from './session';

// Together about 140 kB, well inside the 2 MB that Android allows one key.
export const MAX_RECENT_ADS = 20;
export const MAX_SEEN_ADS = 2500;
const MAX_RECENT_SEARCHES = 5;

export type RecentSearch = { criteria: Criteria; sort: Sort };

type RecentsState = {
  ads: AdCard[];
  /** In the order first seen, so that the oldest are forgotten first. */
  seen: Record<string, true>;
  searches: RecentSearch[];
};

export const useRecentsStore = create<RecentsState>()(
  persist((): RecentsState => ({ ads: [], seen: {}, searches: [] }), {
    name: 'recents',
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function useIsSeen(adId: string): boolean {
  return useRecentsStore(({ seen }) => adId in seen);
}

export function useRecentAd(adId: string): AdCard | undefined {
  return useRecentsStore(({ ads }) => ads.find(({ id }) => id === adId));
}

export function recordView(card: AdCard): void {
  useRecentsStore.setState(({ ads, seen }) => ({
    ads: [card, ...ads.filter(({ id }) => id !== card.id)].slice(
      0,
      MAX_RECENT_ADS,
    ),
    seen: Object.fromEntries(
      Object.entries({ ...seen, [card.id]: true as const }).slice(
        -MAX_SEEN_ADS,
      ),
    ),
  }));
}

/** Brings the kept cards up to date, and drops those that the server no longer shows. */
export function refreshRecentAds({
  askedIds,
  cards,
}: {
  askedIds: string[];
  cards: AdCard[];
}): void {
  useRecentsStore.setState(({ ads }) => ({
    ads: ads.flatMap((ad) =>
      askedIds.includes(ad.id) ? cards.filter(({ id }) => id === ad.id) : ad,
    ),
  }));
}

export function getPlaceKey({ areas, polygon, bbox }: Criteria): string {
  if (polygon) return 'polygon';
  if (areas) return JSON.stringify(areas.map(({ label }) => label).sort());
  return bbox ? 'bbox' : 'anywhere';
}

/** Keeps one search a place, so that trying filters does not fill the list. */
export function recordSearch(search: RecentSearch): void {
  const placeKey = getPlaceKey(search.criteria);
  useRecentsStore.setState(({ searches }) => ({
    searches: [
      search,
      ...searches.filter(({ criteria }) => getPlaceKey(criteria) !== placeKey),
    ].slice(0, MAX_RECENT_SEARCHES),
  }));
}

export function clearRecentSearches(): void {
  useRecentsStore.setState({ searches: [] });
}

onSignOut(() => useRecentsStore.setState(useRecentsStore.getInitialState()));
