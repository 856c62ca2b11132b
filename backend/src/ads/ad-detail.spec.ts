import { randomUUID } from 'node:crypto';
import { runInThisContext } from 'node:vm';
import {
  type AdCards,
  adCardsSchema,
  type AdDetail,
  adDetailSchema,
  type Conversation,
  MAX_OFFSET_METRES,
  METRES_PER_MILE,
  milesBetween,
  type Point,
} from '@flatshare/contract';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
} from '@jest/globals';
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

let app: TestApp;
let owner: TestUser;
let seeker: TestUser;

beforeAll(async () => {
  app = await startTestApp();
});
beforeEach(async () => {
  owner = await app.signIn({ displayName: 'Siân' });
  seeker = await app.signIn({ isPremium: true });
});
afterAll(() => app.close());

async function read(
  id: string | undefined,
  reader = seeker,
): Promise<AdDetail> {
  return (await reader.get<AdDetail>(`/api/ads/${id}`)).body;
}

describe('the detail', () => {
  it('holds the contract’s fields and no others, with the postcode for the owner alone', async () => {
    const { id } = await publishAd({ user: owner });
    const detail = await read(id);
    expect(adDetailSchema.parse(detail)).toEqual(detail);
    expect(detail).toMatchObject({
      isOwn: false,
      postcodeDistrict: 'LS6',
      advertiser: { displayName: 'Siân' },
    });
    expect(detail.stations).toHaveLength(3);
    expect(detail).not.toHaveProperty('postcode');
    expect(await read(id, owner)).toMatchObject({
      isOwn: true,
      postcode: 'LS6 1AN',
    });
  });

  it('gives no station distances from the centre of a district', async () => {
    const { id } = await publishAd({
      user: owner,
      overrides: { postcode: 'BT7 1NN' },
    });
    expect(await read(id)).toMatchObject({
      locationPrecision: 'district',
      stations: [],
    });
  });

  it.each(['TR21 0LP', 'SW1A 1AA', 'LS6 1AN', 'ZE1 0AA', 'BT7 1NN'])(
    'shows %s as a circle that holds the place',
    async (postcode) => {
      const { id } = await publishAd({ user: owner, overrides: { postcode } });
      const { lat, lng, circleRadiusMetres } = await read(id);
      const { body: truePoint } = await owner.get<Point>(
        `/api/postcodes/${postcode}`,
      );
      const metres =
        milesBetween(truePoint, { lat: Number(lat), lng: Number(lng) }) *
        METRES_PER_MILE;
      expect(metres).toBeGreaterThan(0);
      expect(metres).toBeLessThanOrEqual(MAX_OFFSET_METRES);
      expect(circleRadiusMetres).toBeGreaterThanOrEqual(MAX_OFFSET_METRES);
    },
  );

  it('is readable while live, paused or let, as the cards are', async () => {
    const statuses = ['let', 'draft', 'paused', 'removed', 'live'] as const;
    const ids = await insertLiveAds({
      ownerId: owner.id,
      ads: statuses.map((status) => ({ status })),
    });
    const details = await Promise.all(ids.map((id) => read(id)));
    expect(details.map(({ status }) => status)).toEqual([
      'let',
      undefined,
      'paused',
      undefined,
      'live',
    ]);

    const { body } = await seeker.get<AdCards>('/api/ads/cards', {
      ids: [...ids, randomUUID()],
    });
    expect(adCardsSchema.parse(body)).toEqual(body);
    expect(body.ads.map(({ status }) => status)).toEqual([
      'let',
      'paused',
      'live',
    ]);
  });

  it('lists the owner’s other live rooms there, less those that the viewer hid', async () => {
    const [id, sibling, hidden] = await insertLiveAds({
      ownerId: owner.id,
      ads: [
        {},
        {},
        {},
        { status: 'paused' },
        { status: 'draft' },
        { postcode: 'LS6 2AA' },
        WHOLE_FLAT,
      ],
    });
    await insertLiveAds({ ownerId: (await app.signIn()).id, ads: [{}] });
    await seeker.put(`/api/ads/${hidden}/mark`, { mark: 'hidden' });
    expect((await read(id)).otherRooms.map((room) => room.id)).toEqual([
      sibling,
    ]);
  });

  it('gives only the viewer’s own conversation', async () => {
    const { id } = await publishAd({ user: owner });
    const { body } = await seeker.post<Conversation>('/api/conversations', {
      adId: id,
      body: 'Is it free?',
    });
    expect((await read(id)).conversationId).toBe(body.id);
    expect((await read(id, await app.signIn())).conversationId).toBeNull();
  });

  it('keeps 1 September the same day in every time zone', async () => {
    // Jest's own process.env is a copy, which the clock never sees.
    const realEnv = runInThisContext('process.env') as NodeJS.ProcessEnv;
    const homeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;
    const offsets = {
      'Europe/London': -60,
      'Asia/Manila': -480,
      'America/Toronto': 240,
    };
    const ids: string[] = [];
    try {
      for (const [zone, offset] of Object.entries(offsets)) {
        realEnv.TZ = zone;
        expect(new Date(2027, 8, 1).getTimezoneOffset()).toBe(offset);
        ids.push(
          (
            await publishAd({
              user: owner,
              overrides: { availableFrom: '2027-09-01' },
            })
          ).id,
        );
        for (const id of ids)
          expect((await read(id)).availableFrom).toBe('2027-09-01');
      }
    } finally {
      realEnv.TZ = homeZone;
    }
  });
});

describe('my ads', () => {
  it('come newest first, counting each other person once', async () => {
    const { id } = await publishAd({ user: owner });
    app.clock.advance({ minutes: 1 });
    const draft = await createDraft({ user: owner });
    const passerBy = await app.signIn();
    await Promise.all([
      read(id),
      read(id),
      read(id, passerBy),
      read(id, owner),
    ]);
    await seeker.put(`/api/ads/${id}/mark`, { mark: 'saved' });
    await owner.put(`/api/ads/${id}/mark`, { mark: 'saved' });
    await passerBy.put(`/api/ads/${id}/mark`, { mark: 'hidden' });
    for (const body of ['Hello', 'Is it free?']) {
      await seeker.post('/api/conversations', { adId: id, body });
    }
    expect((await owner.get('/api/ads/mine')).body).toMatchObject({
      ads: [
        { id: draft.id, views: 0, saves: 0, enquiries: 0 },
        { id, views: 2, saves: 1, enquiries: 1 },
      ],
    });
  });
});
