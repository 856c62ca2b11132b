import { randomUUID } from 'node:crypto';
import {
  type Ad,
  type AdDetail,
  adSchema,
  type ApiErrorBody,
  MAX_ADS_PER_USER,
  type MyAds,
  POSTCODE_NOT_FOUND_MESSAGE,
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
  buildAdFields,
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
let user: TestUser;

beforeAll(async () => {
  app = await startTestApp();
});
beforeEach(async () => {
  user = await app.signIn();
});
afterAll(() => app.close());

async function listMyAds(): Promise<Ad[]> {
  return (await user.get<MyAds>('/api/ads/mine')).body.ads;
}

async function readAd(id: string): Promise<AdDetail> {
  return (await user.get<AdDetail>(`/api/ads/${id}`)).body;
}

describe('creating an ad', () => {
  it('starts an empty draft', async () => {
    const { status, body } = await user.post('/api/ads', {});
    expect(status).toBe(201);
    expect(adSchema.parse(body)).toMatchObject({
      status: 'draft',
      version: 1,
      minStayMonths: 1,
      title: null,
    });
  });

  it('stores £150 a week as £650 a month, and keeps the entry', async () => {
    const rent = { pence: 150_00, period: 'week' };
    const { body } = await user.post('/api/ads', { rent });
    expect(body).toMatchObject({ rent, rentPcm: 650_00, rentPw: 150_00 });
  });

  it('ignores what only the server may set', async () => {
    const { body } = await user.post('/api/ads', {
      status: 'live',
      lat: 1,
      rentPcm: 1,
      isSample: true,
      boostedUntil: '2030-01-01T00:00:00.000Z',
    });
    expect(body).toMatchObject({
      status: 'draft',
      lat: null,
      rentPcm: null,
      isSample: false,
      boostedUntil: null,
    });
  });

  it('makes one ad of repeated requests, even at once', async () => {
    const newAd = { ...buildAdFields(), id: randomUUID() };
    const replies = await Promise.all(
      [1, 2, 3].map(() => user.post<Ad>('/api/ads', newAd)),
    );
    expect(replies.map(({ body }) => body.id)).toEqual(Array(3).fill(newAd.id));
    expect(await listMyAds()).toHaveLength(1);
  });

  it('answers alike for the id of another’s ad and of a deleted one', async () => {
    const anothers = await createDraft({ user: await app.signIn() });
    const deleted = await createDraft({ user });
    await user.delete(`/api/ads/${deleted.id}`);

    const first = await user.post('/api/ads', { id: anothers.id });
    const second = await user.post('/api/ads', { id: deleted.id });
    expect([first.status, second.status]).toEqual([404, 404]);
    expect(first.body).toEqual(second.body);
    expect(await listMyAds()).toEqual([]);
  });

  it('holds an account to its limit of ads', async () => {
    await insertLiveAds({
      ownerId: user.id,
      ads: Array(MAX_ADS_PER_USER - 1).fill({}),
    });
    const replies = await Promise.all(
      [1, 2].map(() => user.post('/api/ads', {})),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([201, 409]);
  });
});

describe('the answers', () => {
  it.each([
    ['LS6 1AN', 100_00, 'week', 500_00, undefined],
    ['LS6 1AN', 100_00, 'week', 500_01, '£500,'],
    ['LS6 1AN', 600_00, 'month', 650_00, undefined],
    ['BT7 1NN', 600_00, 'month', 650_00, '£600,'],
    ['BT7 1NN', 600_00, 'month', 600_00, undefined],
  ])(
    'at %s, %i a %s with a deposit of %i names the cap %s',
    async (postcode, pence, period, deposit, cap) => {
      const { status, body } = await user.post<ApiErrorBody>('/api/ads', {
        postcode,
        rent: { pence, period },
        deposit,
      });
      expect(status).toBe(cap ? 400 : 201);
      expect(body.fields?.deposit).toEqual(cap && expect.stringContaining(cap));
    },
  );

  it('checks the deposit again when only the postcode or the rent changes', async () => {
    const { id } = await createDraft({ user, overrides: { deposit: 700_00 } });
    for (const edit of [
      { postcode: 'BT7 1NN' },
      { rent: { pence: 500_00, period: 'month' } },
    ]) {
      const { body } = await user.patch<ApiErrorBody>(`/api/ads/${id}`, edit);
      expect(Object.keys(body.fields ?? {})).toEqual(['deposit']);
    }
  });

  it.each(['LS 6AB', 'ZZ9 9ZZ', 'JE2 3AB', 'BT99 9ZZ'])(
    'refuses %s and leaves the draft as it was',
    async (postcode) => {
      const { id } = await createDraft({ user });
      const before = await readAd(id);
      const { body } = await user.patch<ApiErrorBody>(`/api/ads/${id}`, {
        postcode,
        bedrooms: 5,
      });
      expect(body.fields).toEqual({ postcode: POSTCODE_NOT_FOUND_MESSAGE });
      expect(await readAd(id)).toEqual(before);
    },
  );

  it('keeps one public point through edits, retyping and reposting', async () => {
    const { id, lat, lng } = await publishAd({ user });
    const place = { postcode: 'LS6 1AN', lat, lng };
    const url = `/api/ads/${id}`;
    expect(
      (await user.patch(url, { postcode: ' ls61an ' })).body,
    ).toMatchObject({ ...place, version: 1 });
    await user.patch(url, { postcode: 'BT7 1NN' });
    expect((await user.patch(url, { postcode: 'LS6 IAN' })).body).toMatchObject(
      place,
    );
    await user.delete(url);
    expect(await createDraft({ user })).toMatchObject(place);
    expect((await createDraft({ user: await app.signIn() })).lat).not.toBe(lat);
  });

  it.each([
    '<script>alert(1)</script>',
    "'; --",
    '%_\\',
    '🏡✨',
    'Tŷ â gardd',
    'غرفة جميلة',
  ])('keeps %s as typed', async (text) => {
    const overrides = {
      title: `A nice room ${text}`,
      description: `${text} and enough words to make a description`,
      householdNotes: text,
    };
    const { id } = await publishAd({ user, overrides });
    const seeker = await app.signIn();
    expect((await seeker.get(`/api/ads/${id}`)).body).toMatchObject(overrides);
  });

  it.each([
    ['title', 'A NUL byte \0 inside'],
    ['householdNotes', 'Half a pair \ud83c'],
    ['postcode', 'LS6\u00001AN'],
    ['title', 'x'.repeat(81)],
    ['title', 'Double room, no DSS'],
    ['availableFrom', '2027-02-29'],
    ['availableFrom', '2027-09-01T00:00:00+08:00'],
    ['rent', { pence: 99_99, period: 'month' }],
    ['deposit', 2 ** 31],
    ['bedrooms', 11],
    ['minStayMonths', null],
  ])('refuses a bad %s beside its field: %j', async (name, value) => {
    const { status, body } = await user.post<ApiErrorBody>('/api/ads', {
      [name]: value,
    });
    expect(status).toBe(400);
    expect(Object.keys(body.fields ?? {})).toEqual([name]);
  });
});

describe('editing', () => {
  it('changes only what is sent, and drops what no longer applies', async () => {
    const { id, title } = await createDraft({ user });
    const { body } = await user.patch(`/api/ads/${id}`, WHOLE_FLAT);
    expect(body).toMatchObject({
      ...WHOLE_FLAT,
      title,
      roomSize: null,
      currentFlatmates: null,
      version: 2,
    });
  });

  it('lets one of two edits of a version through', async () => {
    const { id, version } = await publishAd({ user });
    const replies = await Promise.all(
      [4, 5].map((bedrooms) =>
        user.patch<Ad>(`/api/ads/${id}`, { bedrooms, version }),
      ),
    );
    const [accepted, refused] = replies.sort((a, b) => a.status - b.status);
    expect(refused).toMatchObject({
      status: 409,
      body: { code: 'stale_edit' },
    });
    expect(await readAd(id)).toMatchObject({
      version: 2,
      bedrooms: accepted?.body.bedrooms,
    });
  });

  it('takes a retry of an edit that already went in', async () => {
    const { id, version } = await createDraft({ user });
    const edit = {
      amenities: ['garden'],
      flatmateOccupations: { student: 1 },
      version,
    };
    await user.patch(`/api/ads/${id}`, edit);
    expect(await user.patch(`/api/ads/${id}`, edit)).toMatchObject({
      status: 200,
      body: { version: 2 },
    });
  });

  it.each(['live', 'paused'])('keeps a %s ad complete', async (status) => {
    const { id } = await publishAd({ user });
    await user.put(`/api/ads/${id}/status`, { status });
    const { body } = await user.patch<ApiErrorBody>(`/api/ads/${id}`, {
      title: null,
      postcode: 'G12 8QQ',
      advertiserType: 'agent',
    });
    expect(Object.keys(body.fields ?? {})).toEqual([
      'title',
      'landlordRegistration',
    ]);
  });

  it('never publishes an ad that is being emptied at the same moment', async () => {
    const { id } = await createDraft({ user });
    const replies = await Promise.all([
      user.put(`/api/ads/${id}/status`, { status: 'live' }),
      user.patch(`/api/ads/${id}`, { rent: null }),
    ]);
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400]);
  });
});

describe('copies', () => {
  it('adds another room with what the house shares, once', async () => {
    const shared = {
      postcode: 'BT7 1NN',
      advertiserType: 'live_in_owner',
      householdNotes: 'We cook together',
    } as const;
    const { id, lat } = await publishAd({ user, overrides: shared });
    const request = { purpose: 'another_room', id: randomUUID() };
    await user.post(`/api/ads/${id}/copies`, request);
    const { body } = await user.post(`/api/ads/${id}/copies`, request);
    expect(body).toMatchObject({
      ...shared,
      lat,
      status: 'draft',
      title: null,
      rent: null,
      photos: [],
      publishedAt: null,
    });
    expect(await listMyAds()).toHaveLength(2);
  });

  it('relists only a let ad, and copies no removed one', async () => {
    const [live, taken, removed] = await insertLiveAds({
      ownerId: user.id,
      ads: [
        {},
        { status: 'let', boostedUntil: app.clock.now() },
        { status: 'removed' },
      ],
    });
    for (const [id, purpose] of [
      [live, 'relist'],
      [removed, 'relist'],
      [removed, 'another_room'],
    ]) {
      expect(
        (await user.post(`/api/ads/${id}/copies`, { purpose })).status,
      ).toBe(409);
    }
    const { body } = await user.post<Ad>(`/api/ads/${taken}/copies`, {
      purpose: 'relist',
    });
    expect(body).toMatchObject({
      ...buildAdFields(),
      status: 'draft',
      boostedUntil: null,
    });
    expect(
      (await user.put(`/api/ads/${body.id}/status`, { status: 'live' })).status,
    ).toBe(200);
  });
});
