import { sortSchema } from '@flatshare/contract';
import { expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { Random } from '../../samples/random.ts';
import { adColumns, criteria, spot } from '../../testing/search-arbitraries.ts';
import { searchSlowly } from '../../testing/search-oracle.ts';
import { TEST_START_TIME as now } from '../../testing/test-clock.ts';
import { toFilter } from '../criteria-filter.ts';
import { findPage } from '../results-page.ts';
import { AdIndex } from './ad-index.ts';
import { AdList } from './ad-list.ts';
import { BLOCK_CAPACITY } from './ad-table.ts';
import { FEWEST_BLOCKS } from './known-answers.ts';

const SEED = 20270106;
const FIRST_ADS = FEWEST_BLOCKS * BLOCK_CAPACITY;

// Asked again and again, so that kept answers meet changed blocks.
const repeatedCriteria = fc.constantFrom(
  { rentMax: 500_00 },
  { rentMin: 500_00 },
  { rentMin: 500_00, rentMax: 700_00, flatmatesMax: 2 },
);

const drawnCriteria = spot.map(([lng, lat]) => ({
  polygon: Array.from({ length: 60 }, (_, corner) => {
    const angle = (corner / 60) * 2 * Math.PI + 0.01;
    const reach = corner % 7 === 0 ? 0.0501 : 0.2001;
    return [lng + reach * Math.cos(angle), lat + reach * Math.sin(angle)];
  }).flat(),
}));

it('gives the brute-force page as a large index grows, splits and changes', async () => {
  const random = new Random(SEED);
  const kinds = await fc.sample(fc.noBias(adColumns), {
    seed: SEED,
    numRuns: 1500,
  });
  const index = new AdIndex();
  const ads = new Map();
  const ids: string[] = [];

  function put(id) {
    const { lat, lng } = random.pick(kinds);
    const ad = { ...random.pick(kinds), id, lat, lng, status: 'live' };
    ads.set(id, ad);
    index.put({
      ...ad,
      publishedAt: ad.publishedAt.getTime(),
      earlyAccessUntil: ad.earlyAccessUntil?.getTime() ?? 0,
      boostedUntil: ad.boostedUntil?.getTime() ?? 0,
    });
  }
  function add(count) {
    for (let added = 0; added < count; added++) {
      ids.push(random.uuid());
      put(ids.at(-1));
    }
  }
  add(FIRST_ADS);
  const firstBlockCount = index.table.sizes.length;

  const hiddenIds = ids.slice(0, 200);
  const seeker = {
    id: 'seeker',
    isPremium: false,
    hiddenIds: new Set(hiddenIds),
  };
  const context = {
    now,
    isPremium: false,
    except: new AdList(index, hiddenIds),
  };

  await fc.assert(
    fc.property(
      fc.oneof(criteria, repeatedCriteria, drawnCriteria),
      fc.record({ sort: fc.constantFrom(...sortSchema.options), from: spot }),
      fc.constantFrom(0, 1, 40),
      (wanted, order, changeCount) => {
        add(changeCount * 4);
        for (let change = 0; change < changeCount; change++) {
          // An ad that was removed may return.
          const id = random.pick(random.chance(0.5) ? hiddenIds : ids);
          if (random.chance(0.6)) put(id);
          else {
            ads.delete(id);
            index.remove(id);
          }
        }

        const query = { ...wanted, ...order, keywords: undefined };
        const expected = searchSlowly({
          ads: [...ads.values()],
          query,
          seeker,
          now,
        });
        const filter = toFilter({ criteria: query, context });
        const found: string[] = [];
        let cursor;
        do {
          const page = findPage({
            index,
            filter,
            query: { ...query, cursor },
            now,
          });
          expect(page.total).toBe(expected.length);
          found.push(...page.rows.map((row) => index.idAt(row)));
          cursor = page.nextCursor;
        } while (cursor && found.length < 60);
        expect(found).toEqual(expected.slice(0, 60).map(({ id }) => id));
      },
    ),
    { seed: SEED, numRuns: 90, endOnFailure: true },
  );
  expect(index.table.sizes.length).toBeGreaterThan(firstBlockCount);
}, 120_000);
