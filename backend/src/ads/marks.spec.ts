import { randomUUID } from 'node:crypto';
import {
  type AdDetail,
  type Mark,
  type MarkedAdsPage,
  MAX_MARKS_OF_A_KIND,
} from '@flatshare/contract';
import { afterAll, beforeAll, beforeEach, expect, it } from '@jest/globals';
import { writeCursor } from '../cursor.ts';
import {
  insertLiveAds,
  insertMarksOfDeletedAds,
} from '../testing/ad-builders.ts';
import {
  startTestApp,
  type TestApp,
  type TestUser,
} from '../testing/test-app.ts';

let app: TestApp;
let owner: TestUser;
let seeker: TestUser;
let adId: string | undefined;

beforeAll(async () => {
  app = await startTestApp();
  owner = await app.signIn();
});
beforeEach(async () => {
  seeker = await app.signIn();
  [adId] = await insertLiveAds({ ownerId: owner.id, ads: [{}] });
});
afterAll(() => app.close());

async function setMark(mark: Mark, id = adId): Promise<number> {
  return (await seeker.put(`/api/ads/${id}/mark`, { mark })).status;
}

async function readSaved(cursor?: string | null): Promise<MarkedAdsPage> {
  return (
    await seeker.get<MarkedAdsPage>('/api/marks/ads', { mark: 'saved', cursor })
  ).body;
}

it('keeps saved and hidden exclusive, and unhiding does not save', async () => {
  for (const mark of [
    'saved',
    'hidden',
    'saved',
    'saved',
    'hidden',
    'none',
    'none',
  ] as const) {
    expect(await setMark(mark)).toBe(204);
    expect((await seeker.get('/api/marks')).body).toEqual({
      saved: mark === 'saved' ? [adId] : [],
      hidden: mark === 'hidden' ? [adId] : [],
    });
  }
});

it('marks no draft, removed or unknown ad', async () => {
  const ids = await insertLiveAds({
    ownerId: owner.id,
    ads: [{ status: 'draft' }, { status: 'removed' }],
  });
  for (const id of [...ids, randomUUID()]) {
    expect(await setMark('saved', id)).toBe(404);
  }
});

it('keeps a let ad in Saved with its label, and a deleted one without content', async () => {
  await setMark('saved');
  await owner.put(`/api/ads/${adId}/status`, { status: 'let' });
  expect((await readSaved()).items).toMatchObject([{ ad: { status: 'let' } }]);
  await owner.delete(`/api/ads/${adId}`);
  expect((await readSaved()).items).toEqual([{ adId, note: '', ad: null }]);
  await setMark('none');
  expect((await readSaved()).items).toEqual([]);
});

it('keeps a private note on a saved ad, also through an undone hide or unsave', async () => {
  const url = `/api/ads/${adId}`;
  const note = 'Viewing on Tuesday 🏡';
  expect((await seeker.put(`${url}/note`, { note })).status).toBe(409);
  await setMark('saved');
  expect((await seeker.put(`${url}/note`, { note })).status).toBe(204);
  expect(
    (await seeker.put(`${url}/note`, { note: 'x'.repeat(1001) })).status,
  ).toBe(400);
  await setMark('hidden');
  await setMark('saved');

  await seeker.put(`${url}/mark`, { mark: 'none' });
  expect((await seeker.get('/api/marks')).body).toEqual({
    saved: [],
    hidden: [],
  });
  await seeker.put(`${url}/mark`, { mark: 'saved' });
  expect((await seeker.get<AdDetail>(url)).body.note).toBe(note);
  expect((await readSaved()).items).toMatchObject([{ note }]);
  expect((await owner.get<AdDetail>(url)).body.note).toBe('');
});

it('pages without repeats or gaps while more are saved', async () => {
  const ids = await insertMarksOfDeletedAds({ userId: seeker.id, count: 100 });
  const first = await readSaved();
  app.clock.advance({ seconds: 1 });
  await setMark('saved');
  const second = await readSaved(first.nextCursor);

  const listed = [...first.items, ...second.items].map((item) => item.adId);
  expect(listed.sort()).toEqual(ids.sort());
  expect(second.nextCursor).toBeNull();
  expect((await readSaved()).items[0]?.adId).toBe(adId);
});

it.each(['nonsense', writeCursor([9e15, randomUUID()]), writeCursor([0, 'x'])])(
  'refuses the cursor %#',
  async (cursor) => {
    expect(
      (await seeker.get('/api/marks/ads', { mark: 'saved', cursor })).status,
    ).toBe(400);
  },
);

it('stops at the limit for each kind', async () => {
  await insertMarksOfDeletedAds({
    userId: seeker.id,
    count: MAX_MARKS_OF_A_KIND - 1,
  });
  const [oneMore] = await insertLiveAds({ ownerId: owner.id, ads: [{}] });
  expect([await setMark('saved'), await setMark('saved')]).toEqual([204, 204]);
  expect(await setMark('saved', oneMore)).toBe(409);
  expect(await setMark('hidden', oneMore)).toBe(204);
});
