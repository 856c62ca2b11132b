import type { Ad, MyAds, Notices } from '@flatshare/contract';
import { afterAll, beforeAll, beforeEach, expect, it } from '@jest/globals';
import { insertLiveAds, publishAd } from '../testing/ad-builders.ts';
import {
  startTestApp,
  type TestApp,
  type TestUser,
} from '../testing/test-app.ts';
import { TEST_START_TIME } from '../testing/test-clock.ts';
import { STALE_BATCH_SIZE, StaleAdsScheduler } from './stale-ads.scheduler.ts';

let app: TestApp;
let user: TestUser;
let ad: Ad;

beforeAll(async () => {
  app = await startTestApp();
});
beforeEach(async () => {
  app.clock.set(TEST_START_TIME);
  user = await app.signIn();
  ad = await publishAd({ user });
});
afterAll(() => app.close());

async function readState(): Promise<{ status: string; notices: string[] }> {
  const { body } = await user.get<Notices>('/api/notices');
  return {
    status: (await user.get<Ad>(`/api/ads/${ad.id}`)).body.status,
    notices: body.notices.map(({ kind, count }) => `${kind} x${count}`),
  };
}

async function runAfter(wait: {
  days?: number;
  seconds?: number;
}): ReturnType<typeof readState> {
  app.clock.advance(wait);
  await app.get(StaleAdsScheduler).run();
  return readState();
}

const UNTOUCHED = { status: 'live', notices: [] };
const WARNED = { status: 'live', notices: ['ad_expiring x1'] };
const PAUSED = { status: 'paused', notices: ['ad_paused x1'] };

it('warns once after 53 days and pauses after 60, leaving updatedAt alone', async () => {
  expect(await runAfter({ days: 53 })).toEqual(UNTOUCHED);
  expect(await runAfter({ seconds: 1 })).toEqual(WARNED);
  expect(await runAfter({ days: 7, seconds: -1 })).toEqual(WARNED);
  expect(await runAfter({ seconds: 1 })).toEqual(PAUSED);
  expect((await user.get(`/api/ads/${ad.id}`)).body).toMatchObject({
    updatedAt: ad.updatedAt,
    version: ad.version,
  });
});

it('starts the 60 days again on “Still available”, and takes the warning back', async () => {
  await runAfter({ days: 55 });
  await user.post(`/api/ads/${ad.id}/confirmation`);
  expect(await runAfter({ days: 53 })).toEqual(UNTOUCHED);
  expect(await runAfter({ days: 1 })).toEqual(WARNED);
});

it('does not pause a resumed ad straight away', async () => {
  await runAfter({ days: 61 });
  await user.put(`/api/ads/${ad.id}/status`, { status: 'live' });
  expect(await runAfter({ days: 1 })).toEqual(UNTOUCHED);
});

it('takes no account of what other people do', async () => {
  app.clock.advance({ days: 59 });
  const seeker = await app.signIn();
  await seeker.get(`/api/ads/${ad.id}`);
  await seeker.put(`/api/ads/${ad.id}/mark`, { mark: 'saved' });
  expect(await runAfter({ days: 2 })).toEqual(PAUSED);
});

it('catches up on a backlog after downtime, once, sparing samples and other statuses', async () => {
  const agent = await app.signIn();
  await insertLiveAds({
    ownerId: agent.id,
    ads: [
      ...Array(STALE_BATCH_SIZE + 1).fill({}),
      { isSample: true },
      { status: 'let' },
    ],
  });
  app.clock.advance({ days: 200 });
  const scheduler = app.get(StaleAdsScheduler);
  await Promise.all([scheduler.catchUpAfterDowntime(), scheduler.run()]);

  expect(await readState()).toEqual(PAUSED);
  const { body } = await agent.get<MyAds>('/api/ads/mine');
  const spared = body.ads
    .map(({ status }) => status)
    .filter((status) => status !== 'paused');
  expect(spared.sort()).toEqual(['let', 'live']);
});
