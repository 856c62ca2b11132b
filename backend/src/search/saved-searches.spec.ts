import {
  MAX_SAVED_SEARCHES,
  type Notices,
  type SavedSearch,
  type SavedSearches,
} from '@flatshare/contract';
import { afterAll, beforeAll, expect, it } from '@jest/globals';
import { insertLiveAds } from '../testing/ad-builders.ts';
import {
  startTestApp,
  type TestApp,
  type TestUser,
} from '../testing/test-app.ts';
import {
  SearchAlertsScheduler,
  SETTLING_SECONDS,
} from './search-alerts.scheduler.ts';

const LEEDS = {
  areas: [{ label: 'Leeds', bbox: [-1.7, 53.7, -1.4, 53.9], radiusMiles: 0 }],
};

let app: TestApp;
let owner: TestUser;
beforeAll(async () => {
  app = await startTestApp();
  owner = await app.signIn();
});
afterAll(() => app.close());

function save(user, criteria, notify = true) {
  return user.post<SavedSearch>('/api/saved-searches', {
    placeLabel: 'Leeds',
    criteria,
    notify,
  });
}

async function publish(ads, ownerId = owner.id) {
  app.clock.advance({ minutes: 1 });
  return insertLiveAds({
    ownerId,
    ads: ads.map((ad) => ({ ...ad, publishedAt: app.clock.now() })),
  });
}

async function findNewCounts(user) {
  return (
    await user.get<SavedSearches>('/api/saved-searches')
  ).body.searches.map(({ newCount }) => newCount);
}

async function runAlerts(user) {
  app.clock.advance({ seconds: SETTLING_SECONDS });
  await app.get(SearchAlertsScheduler).run();
  return (await user.get<Notices>('/api/notices')).body.notices.map(
    ({ subjectId, count }) => [subjectId, count],
  );
}

it('alerts once to new matches, and not to old, own, hidden or unwanted ads', async () => {
  const user = await app.signIn();
  await publish([{ title: 'Old room with a piano' }]);
  const { body: piano } = await save(user, { ...LEEDS, keywords: 'pianos' });
  await save(user, LEEDS, false);
  await save(user, { ...LEEDS, keywords: 'harp' });
  const match = { title: 'Room with a piano' };
  const [hidden] = await publish([
    match,
    match,
    match,
    { ...match, lat: 51.5 },
    {},
  ]);
  await publish([match], user.id);
  await user.put(`/api/ads/${hidden}/mark`, { mark: 'hidden' });

  expect(await runAlerts(user)).toEqual([[piano.id, 2]]);
  expect(await runAlerts(user)).toEqual([[piano.id, 2]]);
  await publish([match]);
  expect(await runAlerts(user)).toEqual([[piano.id, 3]]);
  await user.delete(`/api/saved-searches/${piano.id}`);
  expect(await runAlerts(user)).toEqual([]);
});

it('counts the matching ads published since the last look', async () => {
  const user = await app.signIn();
  const { body: search } = await save(user, { ...LEEDS, rentMax: 700_00 });
  expect(search.newCount).toBe(0);
  await publish([{}, {}, { rentPcm: 701_00 }]);
  expect(await findNewCounts(user)).toEqual([2]);
  await user.patch(`/api/saved-searches/${search.id}`, { notify: false });
  expect(await findNewCounts(user)).toEqual([2]);
  await user.patch(`/api/saved-searches/${search.id}`, { looked: true });
  expect(await findNewCounts(user)).toEqual([0]);
});

it('keeps one copy of a search, and no more searches than the limit, under concurrent saves', async () => {
  const user = await app.signIn();
  await Promise.all([save(user, LEEDS), save(user, LEEDS)]);
  expect(await findNewCounts(user)).toHaveLength(1);
  const replies = await Promise.all(
    Array.from({ length: MAX_SAVED_SEARCHES }, (_, rentMin) =>
      save(user, { rentMin }),
    ),
  );
  expect(replies.filter(({ status }) => status === 409)).toHaveLength(1);
});

it('lets only its owner change or delete a search', async () => {
  const user = await app.signIn();
  const url = `/api/saved-searches/${(await save(user, LEEDS)).body.id}`;
  expect((await owner.patch(url, {})).status).toBe(404);
  expect((await owner.delete(url)).status).toBe(404);
  expect((await user.delete(url)).status).toBe(204);
  expect(await findNewCounts(user)).toEqual([]);
});
