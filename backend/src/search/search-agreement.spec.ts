import {
  type MapResults,
  type ResultsPage,
  type SearchSummary,
  sortSchema,
} from '@flatshare/contract';
import { afterAll, beforeAll, expect, it } from '@jest/globals';
import { eq } from 'drizzle-orm';
import * as fc from 'fast-check';
import { getDb } from '../db/index.ts';
import { adMarkTable, adTable } from '../db/schema/ads.ts';
import { insertLiveAds } from '../testing/ad-builders.ts';
import {
  adColumns,
  box,
  criteria,
  spot,
} from '../testing/search-arbitraries.ts';
import { isInPlace, searchSlowly } from '../testing/search-oracle.ts';
import { startTestApp, type TestApp } from '../testing/test-app.ts';
import { MAX_MAP_POINTS } from './map-grid.ts';
import { BLOCK_CAPACITY } from './read-model/ad-table.ts';

const SEED = 20270111;
const PAGES_CHECKED = 3;

let app: TestApp;
beforeAll(async () => {
  app = await startTestApp();
});
afterAll(() => app.close());

function sum(numbers) {
  return numbers.reduce((total, number) => total + number, 0);
}

const change = fc.record({
  kind: fc.constantFrom(
    'edit',
    'edit',
    'add',
    'pause',
    'resume',
    'delete',
    'hide',
  ),
  pick: fc.nat(),
  columns: adColumns,
});

it('gives the brute-force answer in the list, on the map and in counts, as ads change', async () => {
  const owner = await app.signIn();
  const seekers = [
    { ...(await app.signIn()), isPremium: false, hiddenIds: new Set<string>() },
    {
      ...(await app.signIn({ isPremium: true })),
      isPremium: true,
      hiddenIds: new Set<string>(),
    },
  ];
  // Enough for many blocks, and for more ads at one spot than a block holds.
  const ids = [
    ...(await insertLiveAds({
      ownerId: owner.id,
      ads: await fc.sample(fc.noBias(adColumns), {
        seed: SEED,
        numRuns: 2500,
      }),
    })),
    ...(await insertLiveAds({
      ownerId: owner.id,
      ads: Array(BLOCK_CAPACITY + 20).fill({ lat: 53.81, lng: -1.56 }),
    })),
    ...(await insertLiveAds({
      ownerId: seekers[0].id,
      ads: await fc.sample(fc.noBias(adColumns), {
        seed: SEED + 1,
        numRuns: 30,
      }),
    })),
  ];
  const ads = new Map(
    (await getDb().select().from(adTable)).map((ad) => [ad.id, ad]),
  );

  async function apply({ kind, pick, columns }, seeker) {
    let id = ids[pick % ids.length];
    const isIt = eq(adTable.id, id);
    if (kind === 'add')
      [id] = await insertLiveAds({ ownerId: owner.id, ads: [columns] });
    if (kind === 'edit') await getDb().update(adTable).set(columns).where(isIt);
    if (kind === 'pause')
      await getDb().update(adTable).set({ status: 'paused' }).where(isIt);
    if (kind === 'resume')
      await getDb().update(adTable).set({ status: 'live' }).where(isIt);
    if (kind === 'delete') await getDb().delete(adTable).where(isIt);
    if (kind === 'hide') {
      await getDb()
        .insert(adMarkTable)
        .values({ userId: seeker.id, adId: id, mark: 'hidden' })
        .onConflictDoNothing();
      seeker.hiddenIds.add(id);
    }
    const [row] = await getDb()
      .select()
      .from(adTable)
      .where(eq(adTable.id, id));
    if (row) ads.set(id, row);
    else ads.delete(id);
  }

  const sizesSeen = { none: 0, few: 0, many: 0 };
  await fc.assert(
    fc.asyncProperty(
      fc.array(change, { maxLength: 4 }),
      fc.constantFrom(...seekers),
      criteria,
      fc.record({ sort: fc.constantFrom(...sortSchema.options), from: spot }),
      fc.option(box, { nil: undefined, freq: 2 }),
      async (changes, seeker, wanted, order, view) => {
        for (const each of changes) await apply(each, seeker);
        function expectedFor(query) {
          return searchSlowly({
            ads: [...ads.values()],
            query,
            seeker,
            now: app.clock.now(),
          });
        }
        const expected = expectedFor({ ...wanted, ...order });
        sizesSeen[
          expected.length === 0
            ? 'none'
            : expected.length > MAX_MAP_POINTS
              ? 'many'
              : 'few'
        ]++;

        let cursor: string | null = null;
        for (
          let page = 0;
          page < PAGES_CHECKED && (page === 0 || cursor);
          page++
        ) {
          const { body } = await seeker.get<ResultsPage>('/api/ads', {
            ...wanted,
            ...order,
            cursor,
          });
          const slice = expected.slice(page * 20, page * 20 + 20);
          expect(body.total).toBe(expected.length);
          expect(body.ads.map(({ id, rentPcm }) => [id, rentPcm])).toEqual(
            slice.map(({ id, rentPcm }) => [id, rentPcm]),
          );
          expect(body.nextCursor !== null).toBe(
            expected.length > page * 20 + 20,
          );
          cursor = body.nextCursor;
        }

        const { body: map } = await seeker.get<MapResults>('/api/ads/map', {
          ...wanted,
          view,
        });
        const inView = expected.filter((ad) => isInPlace(ad, { bbox: view }));
        expect(map.total).toBe(expected.length);
        expect(map.points.length).toBeLessThanOrEqual(MAX_MAP_POINTS);
        expect(sum(map.points.map(({ count }) => count))).toBe(inView.length);
        expect(Math.min(...map.points.map(({ rentPcm }) => rentPcm))).toBe(
          Math.min(...inView.map(({ rentPcm }) => rentPcm)),
        );
        const singles = map.points.filter(({ count }) => count === 1);
        const pins = new Set(
          inView.map(
            ({ id, lat, lng, rentPcm }) => `${id} ${lat} ${lng} ${rentPcm}`,
          ),
        );
        expect(
          singles.filter(
            ({ id, lat, lng, rentPcm }) =>
              !pins.has(`${id} ${lat} ${lng} ${rentPcm}`),
          ),
        ).toEqual([]);
        if (inView.length <= MAX_MAP_POINTS)
          expect(new Set(singles.map(({ id }) => id)).size).toBe(inView.length);

        const { body: summary } = await seeker.get<SearchSummary>(
          '/api/ads/summary',
          wanted,
        );
        const atAnyRent = expectedFor({
          ...wanted,
          rentMin: undefined,
          rentMax: undefined,
        });
        const { stepPence, counts } = summary.histogram;
        const bars = atAnyRent.map(({ rentPcm }) =>
          Math.min(counts.length - 1, Math.floor(rentPcm / stepPence)),
        );
        expect(summary.total).toBe(expected.length);
        expect(counts).toEqual(
          counts.map((_, bar) => bars.filter((each) => each === bar).length),
        );
      },
    ),
    { seed: SEED, numRuns: 150, endOnFailure: true },
  );
  expect(Math.min(...Object.values(sizesSeen))).toBeGreaterThan(10);
}, 180_000);
