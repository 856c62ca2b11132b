import {
  type ListQuery,
  milesBetween,
  type Point,
  type Sort,
} from '@flatshare/contract';
import type { AdBlock } from './read-model/ad-block.ts';
import { between, type ColumnTest } from './read-model/column-test.ts';
import { COLUMNS } from './read-model/columns.ts';
import { milesToBox } from './read-model/regions.ts';

/** Ads come in rising order of their key, and then of their id. */
export type Order = {
  keyOf: (block: AdBlock, slot: number) => number;
  /** No ad in the block that is still to be shown has a lower key. */
  lowestKeyIn: (block: AdBlock) => number;
  /** A quick test that every ad with this key or a lower one passes. */
  toShortlistTest?: (key: number) => ColumnTest;
};

/** The boosts that ran at the first page. Later pages keep to them, so that no ad changes place. */
export type BoostWindow = { endsAfter: number; endsBy: number };

const BOOST_LEAD = 2 ** 44;

function newestFirst({
  boosts,
  afterKey,
}: {
  boosts: BoostWindow;
  afterKey: number;
}): Order {
  const areBoostsShown = afterKey > -BOOST_LEAD;
  return {
    keyOf(block, slot) {
      const until = block.boostedUntil.values[slot]!;
      const lead =
        until > boosts.endsAfter && until <= boosts.endsBy ? BOOST_LEAD : 0;
      return -block.publishedAt.values[slot]! - lead;
    },
    lowestKeyIn: (block) =>
      areBoostsShown || block.boostedUntil.max <= boosts.endsAfter
        ? -block.publishedAt.max
        : -block.publishedAtIfBoosted.max - BOOST_LEAD,
  };
}

const RENT_WEIGHT = 2 ** 32;

/** Among equal rents the newest comes first. */
function byRent(direction: 1 | -1): Order {
  function toKey(rentPcm: number, publishedAt: number): number {
    return direction * rentPcm * RENT_WEIGHT - Math.floor(publishedAt / 1000);
  }
  return {
    keyOf: (block, slot) =>
      toKey(block.rentPcm.values[slot]!, block.publishedAt.values[slot]!),
    lowestKeyIn: ({ rentPcm, publishedAt }) =>
      toKey(direction === 1 ? rentPcm.min : rentPcm.max, publishedAt.max),
    toShortlistTest(key) {
      const rentPcm = Math.abs(Math.ceil(key / RENT_WEIGHT));
      return between(
        COLUMNS.rentPcm,
        direction === 1 ? { max: rentPcm } : { min: rentPcm },
      );
    },
  };
}

// A degree of longitude shrinks northwards, so a box's nearest point is only nearly the one level with us.
const NEAREST_POINT_SLACK = 0.9;

function nearestFirst(from: Point): Order {
  return {
    keyOf: ({ lat, lng }, slot) =>
      milesBetween(from, { lat: lat.values[slot]!, lng: lng.values[slot]! }),
    lowestKeyIn: ({ lat, lng }) =>
      milesToBox(from, [lng.min, lat.min, lng.max, lat.max]) *
      NEAREST_POINT_SLACK,
  };
}

export function toOrder({
  query: { sort, from = [0, 0] },
  boosts,
  afterKey,
}: {
  query: Pick<ListQuery, 'sort' | 'from'>;
  boosts: BoostWindow;
  afterKey: number;
}): Order {
  const orders: Record<Sort, () => Order> = {
    newest: () => newestFirst({ boosts, afterKey }),
    price_asc: () => byRent(1),
    price_desc: () => byRent(-1),
    distance: () => nearestFirst({ lng: from[0], lat: from[1] }),
  };
  return orders[sort]();
}
