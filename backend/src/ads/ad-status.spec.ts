import {
  type Ad,
  type AdStatus,
  adStatusSchema,
  type ApiErrorBody,
  canOwnerMove,
} from '@flatshare/contract';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
} from '@jest/globals';
import { addHours } from 'date-fns';
import * as fc from 'fast-check';
import {
  createDraft,
  insertLiveAds,
  publishAd,
  WHOLE_FLAT,
} from '../testing/ad-builders.ts';
import {
  startTestApp,
  type TestApp,
  type TestUser,
} from '../testing/test-app.ts';
import type { TestReply } from '../testing/test-client.ts';
import { buildJpeg } from '../testing/image-builders.ts';

let app: TestApp;
let user: TestUser;

beforeAll(async () => {
  app = await startTestApp();
});
beforeEach(async () => {
  user = await app.signIn({ isPremium: true });
});
afterAll(() => app.close());

function move(
  id: string | undefined,
  status: AdStatus,
): Promise<TestReply<Ad & ApiErrorBody>> {
  return user.put(`/api/ads/${id}/status`, { status });
}

function boost(id: string | undefined): Promise<TestReply<Ad & ApiErrorBody>> {
  return user.post(`/api/ads/${id}/boost`);
}

function hoursFromNow(hours: number): string {
  return addHours(app.clock.now(), hours).toISOString();
}

describe('publishing', () => {
  it('needs nothing beyond the basic fields of a room', async () => {
    const { body } = await user.post<Ad>('/api/ads', {
      type: 'room',
      title: 'Double room in Glasgow',
      description: 'A quiet double room in a top-floor tenement flat.',
      postcode: 'G12 8QQ',
      rent: { pence: 650_00, period: 'month' },
      deposit: 650_00,
      billsIncluded: false,
      availableFrom: '2027-02-01',
      currentFlatmates: 0,
    });
    await user.upload(`/api/ads/${body.id}/photos`, await buildJpeg());
    expect((await move(body.id, 'live')).body).toMatchObject({
      status: 'live',
      publishedAt: hoursFromNow(0),
      earlyAccessUntil: hoursFromNow(72),
    });
  });

  it('lists all that is missing', async () => {
    const { id } = await createDraft({
      user,
      photoCount: 0,
      overrides: {
        ...WHOLE_FLAT,
        postcode: 'G12 8QQ',
        advertiserType: 'live_out_landlord',
        epcBand: null,
      },
    });
    const { status, body } = await move(id, 'live');
    expect(status).toBe(400);
    expect(Object.keys(body.fields ?? {})).toEqual([
      'epcBand',
      'landlordRegistration',
      'photos',
    ]);
  });

  it('publishes once on a double tap', async () => {
    const { id } = await createDraft({ user });
    const [first, second] = await Promise.all([
      move(id, 'live'),
      move(id, 'live'),
    ]);
    app.clock.advance({ minutes: 1 });
    expect(first.status).toBe(200);
    expect(second.body).toEqual(first.body);
    expect((await move(id, 'live')).body).toEqual(first.body);
  });

  it('does not make an edited ad new again', async () => {
    const { id, publishedAt, earlyAccessUntil } = await publishAd({ user });
    app.clock.advance({ days: 5 });
    const { body } = await user.patch(`/api/ads/${id}`, { bedrooms: 4 });
    expect(body).toMatchObject({
      publishedAt,
      earlyAccessUntil,
      updatedAt: hoursFromNow(0),
    });
  });
});

describe('status moves', () => {
  it('follow the rules in any order, and set the publication time once', async () => {
    const moves = fc.array(fc.constantFrom(...adStatusSchema.options), {
      minLength: 4,
      maxLength: 10,
    });
    const property = fc.asyncProperty(moves, async (targets) => {
      const { id } = await createDraft({ user });
      let from: AdStatus = 'draft';
      let publishedAt: string | null = null;
      for (const to of targets) {
        app.clock.advance({ minutes: 1 });
        const isAllowed: boolean = to === from || canOwnerMove({ from, to });
        expect((await move(id, to)).status).toBe(isAllowed ? 200 : 409);
        if (isAllowed) from = to;
        if (from === 'live') publishedAt ??= hoursFromNow(0);
        const { body } = await user.get(`/api/ads/${id}`);
        expect(body).toMatchObject({ status: from, publishedAt, version: 1 });
      }
    });
    await fc.assert(property, {
      seed: 60,
      numRuns: 15,
      examples: [[['live', 'paused', 'live', 'paused', 'let', 'live']]],
    });
  });

  it.each(['let', 'removed'] as const)(
    'leave a %s ad closed, though it can be deleted',
    async (status) => {
      const [id] = await insertLiveAds({ ownerId: user.id, ads: [{ status }] });
      const url = `/api/ads/${id}`;
      const replies = [
        await move(id, 'live'),
        await move(id, 'draft'),
        await user.patch(url, { bedrooms: 4 }),
        await user.upload(`${url}/photos`, await buildJpeg()),
        await user.post(`${url}/confirmation`),
        await boost(id),
      ];
      expect(replies.map((reply) => reply.status)).toEqual(Array(6).fill(409));
      expect((await user.delete(url)).status).toBe(204);
    },
  );
});

describe('a boost', () => {
  it('is for premium users', async () => {
    user = await app.signIn();
    const { id } = await publishAd({ user });
    expect(await boost(id)).toMatchObject({
      status: 402,
      body: { code: 'premium_required' },
    });
  });

  it('runs for seven days on one ad, and asking again does not extend it', async () => {
    const [first, second] = await insertLiveAds({
      ownerId: user.id,
      ads: [{}, {}],
    });
    const boostedUntil = hoursFromNow(7 * 24);
    expect((await boost(first)).body).toMatchObject({ boostedUntil });

    app.clock.advance({ days: 7, seconds: -1 });
    expect((await boost(first)).body).toMatchObject({ boostedUntil });
    await move(first, 'paused');
    expect((await boost(second)).body.code).toBe('boost_in_use');
    app.clock.advance({ seconds: 1 });
    expect((await boost(second)).status).toBe(200);
  });

  it('goes to one of several ads at once, and is free again when that one is let', async () => {
    const ids = await insertLiveAds({ ownerId: user.id, ads: [{}, {}, {}] });
    const replies = await Promise.all(ids.map(boost));
    const boosted = replies
      .filter(({ status }) => status === 200)
      .map(({ body }) => body.id);
    expect(boosted).toHaveLength(1);

    await move(boosted[0], 'let');
    expect((await boost(ids.find((id) => id !== boosted[0]))).status).toBe(200);
  });
});
