import {
  adCardSchema,
  type Alternatives,
  type ApiErrorBody,
  type MapResults,
  type RentGuide,
  type ResultsPage,
  toMonthlyPence,
} from '@flatshare/contract';
import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  it,
} from '@jest/globals';
import { addDays, subMinutes } from 'date-fns';
import { eq, sql } from 'drizzle-orm';
import * as fc from 'fast-check';
import { writeCursor } from '../cursor.ts';
import { getDb } from '../db/index.ts';
import { adTable } from '../db/schema/ads.ts';
import { insertLiveAds } from '../testing/ad-builders.ts';
import {
  startTestApp,
  type TestApp,
  type TestUser,
} from '../testing/test-app.ts';
import { TEST_START_TIME } from '../testing/test-clock.ts';
import { FEWEST_ADS_FOR_GUIDE } from './rents.ts';

const LEEDS = [-1.7, 53.7, -1.4, 53.9];

let app: TestApp;
let owner: TestUser;
let seeker: TestUser;

beforeAll(async () => {
  app = await startTestApp();
  [owner, seeker] = [await app.signIn(), await app.signIn()];
});
beforeEach(async () => {
  app.clock.set(TEST_START_TIME);
  await getDb().delete(adTable);
});
afterAll(() => app.close());

function insert(ads) {
  return insertLiveAds({ ownerId: owner.id, ads });
}

async function list(query = {}) {
  return (await seeker.get<ResultsPage>('/api/ads', query)).body;
}

async function findIds(query = {}) {
  return (await list(query)).ads.map(({ id }) => id);
}

describe('paging', () => {
  async function pageThrough(betweenPages) {
    const shown: string[] = [];
    let page = await list();
    for (;;) {
      shown.push(...page.ads.map(({ id }) => id));
      if (!page.nextCursor) return shown;
      await betweenPages();
      page = await list({ cursor: page.nextCursor });
    }
  }

  function insertFortyFive() {
    return insert(
      Array.from({ length: 45 }, (_, age) => ({
        publishedAt: subMinutes(TEST_START_TIME, age + 1),
        boostedUntil:
          age === 30 || age === 44 ? addDays(TEST_START_TIME, 1) : null,
      })),
    );
  }

  it('shows boosted ads first and each of 45 once, with another published between pages', async () => {
    const ids = await insertFortyFive();
    const shown = await pageThrough(() => insert([{}]));
    expect(shown).toEqual([
      ids[30],
      ids[44],
      ...ids.slice(0, 30),
      ...ids.slice(31, 44),
    ]);
  });

  it('neither repeats an ad whose boost ends between pages nor skips one whose boost starts', async () => {
    const ids = await insertFortyFive();
    const shown = await pageThrough(async () => {
      app.clock.advance({ days: 2 });
      await getDb()
        .update(adTable)
        .set({ boostedUntil: addDays(app.clock.now(), 7) })
        .where(eq(adTable.id, ids[40]));
    });
    expect(shown.toSorted()).toEqual(ids.toSorted());
  });

  it('keeps to the boosts of a cursor that is days old', async () => {
    const boostedUntil = addDays(TEST_START_TIME, 1);
    const ids = await insert([
      ...Array(30).fill({
        boostedUntil,
        publishedAt: subMinutes(TEST_START_TIME, 5),
      }),
      ...Array(30).fill({}),
    ]);
    const first = await list();
    app.clock.set(addDays(TEST_START_TIME, 5));
    const second = await findIds({ cursor: first.nextCursor });
    expect([...first.ads.map(({ id }) => id), ...second.slice(0, 10)]).toEqual(
      ids.slice(0, 30).sort(),
    );
    expect(await findIds()).toEqual(ids.slice(30).sort().slice(0, 20));
  });

  it('gives a boost no lead under a price sort', async () => {
    const [dear, cheap] = await insert([
      { rentPcm: 900_00, boostedUntil: addDays(TEST_START_TIME, 1) },
      { rentPcm: 400_00 },
    ]);
    expect(await findIds({ sort: 'price_asc' })).toEqual([cheap, dear]);
  });
});

it('compares weekly and monthly rents by the month', async () => {
  const weekly = {
    rentPcm: toMonthlyPence({ pence: 160_00, period: 'week' }),
    rentPence: 160_00,
    rentPeriod: 'week',
  };
  const [, monthly] = await insert([weekly, { rentPcm: 675_00 }]);
  expect(await findIds({ rentMax: 680_00 })).toEqual([monthly]);
});

it('puts each of three ads at one spot on the map, and two once one is hidden', async () => {
  const [hidden, ...others] = await insert([{}, {}, {}]);
  async function findPins() {
    const { body } = await seeker.get<MapResults>('/api/ads/map', {
      bbox: LEEDS,
    });
    return body.points.map(({ id }) => id).sort();
  }
  expect(await findPins()).toEqual([hidden, ...others].sort());
  await seeker.put(`/api/ads/${hidden}/mark`, { mark: 'hidden' });
  expect(await findPins()).toEqual(others.sort());
});

it('drops an ad that staff remove by SQL from the very next search', async () => {
  await insert([{}]);
  expect((await list()).total).toBe(1);
  await getDb().execute(sql`update ad set status = 'removed'`);
  expect(await list()).toEqual({ total: 0, ads: [], nextCursor: null });
});

it('shows a card its new cover in the very next search', async () => {
  await insert([{}]);
  await list();
  await getDb().execute(sql`update ad_photo set blurhash = 'changed'`);
  expect((await list()).ads[0].cover.blurhash).toBe('changed');
});

it('writes a card that fits the contract, whatever its text holds', async () => {
  const title = 'Tŷ "bach" \\ 100% %s <b>\n🏠';
  await insert([
    {
      title,
      rentPeriod: 'week',
      rentPence: 150_00,
      stationName: 'Leeds',
      stationMiles: 0.3,
    },
  ]);
  const [card] = (await list()).ads;
  expect(adCardSchema.parse(card)).toEqual(card);
  expect(card).toMatchObject({
    title,
    rentPw: 150_00,
    nearestStation: { name: 'Leeds', miles: 0.3 },
    publishedAt: TEST_START_TIME.toISOString(),
  });
  const { body: ad } = await seeker.get(`/api/ads/${card.id}`);
  expect(card.cover).toEqual(ad.photos[0]);
});

describe('keywords', () => {
  it('follow edits, and an ad that is paused and resumed', async () => {
    // With this many matches, the kept answer is mended and not fetched afresh.
    const [edited, resumed] = await insert(Array(100).fill({ title: 'Attic' }));
    async function change(id, columns) {
      await getDb().update(adTable).set(columns).where(eq(adTable.id, id));
    }
    async function count() {
      return (await list({ keywords: 'attic' })).total;
    }
    expect(await count()).toBe(100);
    await change(edited, { title: 'Cellar' });
    expect(await count()).toBe(99);
    await change(resumed, { status: 'paused' });
    await list();
    await change(resumed, { status: 'live' });
    expect(await count()).toBe(99);
    await insert([{ title: 'Attics' }]);
    expect(await count()).toBe(100);
  });

  it('match other forms of a word, in any case and order', async () => {
    const [match] = await insert([
      { description: 'Two gardens, and an en-suite shower.' },
      {},
    ]);
    expect(await findIds({ keywords: ' EN-SUITE  Garden' })).toEqual([match]);
  });

  it.each(['<script>', "'; --", '%_\\', '🏠', 'tŷ', 'غرفة', 'a & !b:*'])(
    'stay text: %s',
    async (keywords) => {
      await insert([{}]);
      expect(await list({ keywords: `zebra ${keywords}` })).toMatchObject({
        total: 0,
      });
    },
  );
});

describe('bad input', () => {
  it.each([
    ['bbox', { bbox: '1,2,3' }],
    ['bbox', { bbox: '-1,54,-2,53' }],
    ['bbox', { bbox: '-2,53,,54' }],
    ['bbox', { bbox: '-2,53,-1,91' }],
    ['polygon', { polygon: '0,51,1,52' }],
    ['polygon', { polygon: '0,51,1,52,1,51,0' }],
    ['polygon', { polygon: Array(202).fill(1) }],
    ['areas', { areas: '[{' }],
    ['areas', { areas: Array(6).fill({ bbox: LEEDS }) }],
    ['areas', { areas: [{ bbox: LEEDS, radiusMiles: 41 }] }],
    ['cursor', { cursor: 'nonsense' }],
    [
      'cursor',
      { cursor: writeCursor(['price_asc', 1, crypto.randomUUID(), 0, 0]) },
    ],
    ['rentMax', { rentMin: 2, rentMax: 1 }],
    ['rentMax', { rentMax: '65o' }],
    ['keywords', { keywords: 'a\0b' }],
    ['from', { sort: 'distance' }],
  ])('gets a 400 that names %s: %j', async (field, query) => {
    const { status, body } = await seeker.get<ApiErrorBody>('/api/ads', query);
    expect([status, Object.keys(body.fields)]).toEqual([400, [field]]);
  });

  it('never breaks the readers of cursors, boxes and polygons', async () => {
    await insert([{}, {}]);
    const coordinate = fc.oneof(
      fc.double({ min: -90, max: 90 }),
      fc.double(),
      fc.constantFrom(0, 53.813, -1.565),
    );
    const numbers = fc.array(coordinate, { maxLength: 10 }).map(String);
    const cursor = fc.oneof(
      fc.string({ unit: 'grapheme' }),
      fc.array(fc.jsonValue()).map(writeCursor),
    );
    const query = fc.oneof(
      fc.record({ cursor }),
      fc.record({ bbox: numbers }),
      fc.record({ polygon: numbers }),
      fc.record({ view: numbers }),
    );
    await fc.assert(
      fc.asyncProperty(
        query,
        fc.constantFrom('', '/map', '/alternatives'),
        async (fields, route) => {
          expect([200, 400]).toContain(
            (await seeker.get(`/api/ads${route}`, fields)).status,
          );
        },
      ),
      { seed: 7, numRuns: 1500 },
    );
  });
});

describe('alternatives', () => {
  async function findAlternatives(criteria) {
    return (await seeker.get<Alternatives>('/api/ads/alternatives', criteria))
      .body.alternatives;
  }

  it('offers the smallest radius and rent that find something, with their counts', async () => {
    await insert([
      { rentPcm: 540_00 },
      { rentPcm: 545_00 },
      { rentPcm: 900_00 },
      { rentPcm: 400_00, lat: 53.85 },
    ]);
    const area = {
      label: 'Here',
      bbox: [-1.565, 53.813, -1.565, 53.813],
      radiusMiles: 1,
    };
    expect(await findAlternatives({ areas: [area], rentMax: 500_00 })).toEqual([
      {
        changed: ['areas'],
        criteria: { areas: [{ ...area, radiusMiles: 3 }], rentMax: 500_00 },
        total: 1,
      },
      {
        changed: ['rentMax'],
        criteria: { areas: [area], rentMax: 550_00 },
        total: 2,
      },
    ]);
  });

  it('offers a round rent when the limit came from a weekly one', async () => {
    await insert([{ rentPcm: 440_00 }]);
    const [{ criteria }] = await findAlternatives({ rentMax: 173_33 });
    expect(criteria).toEqual({ rentMax: 450_00 });
  });

  it('keeps what it can when no one change is enough', async () => {
    await insert([{}]);
    expect(
      await findAlternatives({
        type: 'room',
        roomSizes: ['single'],
        nearStation: true,
      }),
    ).toEqual([
      {
        changed: ['roomSizes', 'nearStation'],
        criteria: { type: 'room' },
        total: 1,
      },
    ]);
  });

  it('offers nothing where there are no ads', async () => {
    expect(await findAlternatives({ bbox: LEEDS, type: 'room' })).toEqual([]);
  });
});

it('gives the rents of similar ads nearby only when there are enough', async () => {
  const similar = Array.from({ length: FEWEST_ADS_FOR_GUIDE }, (_, step) => ({
    rentPcm: 400_00 + step * 100_00,
  }));
  const [exceptAdId] = await insert([
    ...similar,
    { roomSize: 'single' },
    { partWeek: true },
    { lat: 55 },
  ]);
  const query = { lat: 53.813, lng: -1.565, type: 'room', roomSize: 'double' };
  expect(
    (await seeker.get<RentGuide>('/api/rent-guide', query)).body.guide,
  ).toEqual({
    count: 8,
    radiusMiles: 1,
    lowerQuartilePcm: 575_00,
    medianPcm: 750_00,
    upperQuartilePcm: 925_00,
  });
  expect(
    (await seeker.get<RentGuide>('/api/rent-guide', { ...query, exceptAdId }))
      .body.guide,
  ).toBeNull();
});
