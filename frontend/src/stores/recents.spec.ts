import { buildId } from '../testing/account-builders';
import {
  buildAdCard,
  buildArea,
  resetSearchStores,
} from '../testing/search-builders';
import {
  MAX_RECENT_ADS,
  MAX_SEEN_ADS,
  recordSearch,
  recordView,
  refreshRecentAds,
  useRecentsStore,
} from './recents';

beforeEach(resetSearchStores);

function listRecentIds(): string[] {
  return useRecentsStore.getState().ads.map(({ id }) => id);
}

it('keeps the latest ads once each, and remembers older ones as seen', () => {
  for (let serial = 0; serial <= MAX_RECENT_ADS; serial++)
    recordView(buildAdCard({ serial }));
  recordView(buildAdCard({ serial: 5 }));

  expect(listRecentIds()[0]).toBe(buildId(5));
  expect(new Set(listRecentIds()).size).toBe(MAX_RECENT_ADS);
  expect(listRecentIds()).not.toContain(buildId(0));
  expect(useRecentsStore.getState().seen[buildId(0)]).toBe(true);
});

it('forgets the oldest seen ad at the limit', () => {
  const ids = Array.from({ length: MAX_SEEN_ADS }, (_, serial) =>
    buildId(serial),
  );
  useRecentsStore.setState({
    seen: Object.fromEntries(ids.map((id) => [id, true])),
  });
  recordView(buildAdCard({ serial: MAX_SEEN_ADS }));

  expect(Object.keys(useRecentsStore.getState().seen)).toEqual([
    ...ids.slice(1),
    buildId(MAX_SEEN_ADS),
  ]);
});

it('updates recent ads, drops a removed one, and keeps one viewed meanwhile', () => {
  for (const serial of [1, 2, 3]) recordView(buildAdCard({ serial }));
  refreshRecentAds({
    askedIds: [buildId(1), buildId(2)],
    cards: [buildAdCard({ serial: 2, status: 'let' })],
  });

  expect(useRecentsStore.getState().ads).toMatchObject([
    { id: buildId(3), status: 'live' },
    { id: buildId(2), status: 'let' },
  ]);
});

it('keeps one search a place, with its latest filters', () => {
  const areas = [buildArea()];
  const elsewhere = { areas: [buildArea({ label: 'York' })] };
  for (const criteria of [{ areas }, elsewhere, { areas, rentMax: 500_00 }]) {
    recordSearch({ criteria, sort: 'newest' });
  }

  expect(
    useRecentsStore.getState().searches.map(({ criteria }) => criteria),
  ).toEqual([{ areas, rentMax: 500_00 }, elsewhere]);
});
