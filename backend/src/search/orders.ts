import {
  type ListQuery,
  milesBetween,
  type Point,
  type Sort,
} from '@flatshare/contract';
import type { AdIndex } from './read-model/ad-index.ts';
import { type AdTable, BLOCK_CAPACITY } from './read-model/ad-table.ts';
import type { Matches } from './read-model/matches.ts';
import type { FixedKey } from './read-model/ranking.ts';
import { milesToBox } from './read-model/regions.ts';

/** Takes the best ads that it is offered. */
export type Shortlist = {
  /** No ad with a higher key is wanted. */
  readonly worstKey: number;
  offer: (row: number, key: number) => void;
};

/** Ads come in rising order of their key, and then of their id. */
export type Order = {
  /** No ad in the block has a lower key. */
  findLowestKey: (block: number) => number;
  offerBest: (matches: Matches, block: number, shortlist: Shortlist) => void;
};

/** `floorOf` is never above the key, so a walk in its order can stop early. */
function rankedOrder({
  index,
  floorOf,
  keyOf = floorOf,
}: {
  index: AdIndex;
  floorOf: FixedKey;
  keyOf?: FixedKey;
}): Order {
  const { table } = index;
  const ranking = index.rankBy(floorOf);
  return {
    findLowestKey: (block) => ranking.findLowestKey(block),
    offerBest(matches, block, shortlist) {
      const { slots } = ranking;
      const first = block * BLOCK_CAPACITY;
      const end = first + table.sizes[block]!;
      for (let place = first; place < end; place++) {
        const row = first + slots[place]!;
        if (!matches.has(row)) continue;
        if (floorOf(table, row) > shortlist.worstKey) return;
        shortlist.offer(row, keyOf(table, row));
      }
    },
  };
}

/** The boosts that ran at the first page. Later pages keep to them, so that no ad changes place. */
export type BoostWindow = { endsAfter: number; endsBy: number };

const BOOST_LEAD = 2 ** 44;

function toNewestKey({ endsAfter, endsBy }: BoostWindow): FixedKey {
  return ({ boostedUntil, publishedAt }, row) => {
    const until = boostedUntil[row]!;
    const lead = until > endsAfter && until <= endsBy ? BOOST_LEAD : 0;
    return -publishedAt[row]! - lead;
  };
}

const NEWEST_WITH_EVERY_BOOST = toNewestKey({ endsAfter: 0, endsBy: Infinity });

const RENT_WEIGHT = 2 ** 32;

/** Among equal rents the newest comes first. */
function toRentKey(direction: 1 | -1): FixedKey {
  return ({ rentPcm, publishedAt }, row) =>
    direction * rentPcm[row]! * RENT_WEIGHT -
    Math.floor(publishedAt[row]! / 1000);
}

const CHEAPEST = toRentKey(1);
const DEAREST = toRentKey(-1);

// A degree of longitude shrinks northwards, so a box's nearest point is only nearly the one level with us.
const NEAREST_POINT_SLACK = 0.9;

function nearestFirst({ table, from }: { table: AdTable; from: Point }): Order {
  return {
    findLowestKey: (block) =>
      milesToBox(from, table.readBounds(block, [NaN, NaN, NaN, NaN])) *
      NEAREST_POINT_SLACK,
    offerBest(matches, block, shortlist) {
      const { lat, lng } = table;
      for (const row of matches.rowsIn(block))
        shortlist.offer(
          row,
          milesBetween(from, { lat: lat[row]!, lng: lng[row]! }),
        );
    },
  };
}

export function toOrder({
  index,
  query: { sort, from = [0, 0] },
  boosts,
}: {
  index: AdIndex;
  query: Pick<ListQuery, 'sort' | 'from'>;
  boosts: BoostWindow;
}): Order {
  const orders: Record<Sort, () => Order> = {
    newest: () =>
      rankedOrder({
        index,
        floorOf: NEWEST_WITH_EVERY_BOOST,
        keyOf: toNewestKey(boosts),
      }),
    price_asc: () => rankedOrder({ index, floorOf: CHEAPEST }),
    price_desc: () => rankedOrder({ index, floorOf: DEAREST }),
    distance: () =>
      nearestFirst({
        table: index.table,
        from: { lng: from[0], lat: from[1] },
      }),
  };
  return orders[sort]();
}
