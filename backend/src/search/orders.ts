import {
  type ListQuery,
  milesBetween,
  type Point,
  type Sort,
} from '@flatshare/contract';
import { millisecondsInDay } from 'date-fns/constants';
import type { AdIndex } from './read-model/ad-index.ts';
import { type AdTable, BLOCK_CAPACITY } from './read-model/ad-table.ts';
import { toDayNumber } from './read-model/columns.ts';
import type { Matches } from './read-model/matches.ts';
import type { FixedKey, Ranking } from './read-model/ranking.ts';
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

/** The ranking's own key is never above `keyOf`, so a walk in its order can stop early. */
function rankedOrder(ranking: Ranking, keyOf = ranking.keyOf): Order {
  const { table, keyOf: floorOf } = ranking;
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
let recentBoosts = { endsAfter: 0, keyOf: NEWEST_WITH_EVERY_BOOST };

/** A boost that has ended costs every search a step until the ranking drops it, which it does once a day. */
function newestFirst({
  index,
  boosts,
  now,
}: {
  index: AdIndex;
  boosts: BoostWindow;
  now: Date;
}): Order {
  const endsAfter = (toDayNumber(now) - 1) * millisecondsInDay;
  if (recentBoosts.endsAfter !== endsAfter)
    recentBoosts = {
      endsAfter,
      keyOf: toNewestKey({ endsAfter, endsBy: Infinity }),
    };
  const ranking =
    boosts.endsAfter >= endsAfter
      ? index.rankBy('newest', recentBoosts.keyOf)
      : index.rankBy('newest, for old cursors', NEWEST_WITH_EVERY_BOOST);
  return rankedOrder(ranking, toNewestKey(boosts));
}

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
  now,
}: {
  index: AdIndex;
  query: Pick<ListQuery, 'sort' | 'from'>;
  boosts: BoostWindow;
  now: Date;
}): Order {
  const orders: Record<Sort, () => Order> = {
    newest: () => newestFirst({ index, boosts, now }),
    price_asc: () => rankedOrder(index.rankBy(sort, CHEAPEST)),
    price_desc: () => rankedOrder(index.rankBy(sort, DEAREST)),
    distance: () =>
      nearestFirst({
        table: index.table,
        from: { lng: from[0], lat: from[1] },
      }),
  };
  return orders[sort]();
}
