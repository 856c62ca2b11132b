import {
  idSchema,
  type ListQuery,
  PAGE_SIZE,
  sortSchema,
} from '@flatshare/contract';
import { z } from 'zod';
import { readCursor, writeCursor } from '../cursor.ts';
import { toOrder } from './orders.ts';
import type { IndexedAd } from './read-model/ad-block.ts';
import type { AdIndex, Filter } from './read-model/ad-index.ts';
import { applyColumnTest, type ColumnTest } from './read-model/column-test.ts';

export type IndexedPage = {
  total: number;
  ads: IndexedAd[];
  nextCursor: string | null;
};

type Ranked = { key: number; ad: IndexedAd };

const CURSOR_SCHEMAS = Object.fromEntries(
  sortSchema.options.map((sort) => [
    sort,
    z.tuple([z.literal(sort), z.number(), idSchema, z.number(), z.number()]),
  ]),
);

export function findPage({
  index,
  filter,
  query,
  now,
}: {
  index: AdIndex;
  filter: Filter;
  query: ListQuery;
  now: Date;
}): IndexedPage {
  const [, afterKey, afterId, endsAfter, endsBy] = query.cursor
    ? readCursor({ cursor: query.cursor, schema: CURSOR_SCHEMAS[query.sort]! })
    : ([
        query.sort,
        -Infinity,
        '',
        now.getTime(),
        index.latestBoostEnd,
      ] as const);
  const order = toOrder({ query, boosts: { endsAfter, endsBy }, afterKey });

  // One more than a page, to learn whether another follows.
  const best: Ranked[] = [];
  let worstKey = Infinity;
  let shortlistTest: ColumnTest | undefined;
  const total = index.scan(filter, (block, matches) => {
    if (order.lowestKeyIn(block) > worstKey) return;
    if (shortlistTest) applyColumnTest(shortlistTest, block, matches);
    const worstBefore = worstKey;
    for (const slot of matches.list()) {
      const key = order.keyOf(block, slot);
      if (key > worstKey || key < afterKey) continue;
      const ad = block.ads[slot]!;
      if (key === afterKey && ad.id <= afterId) continue;
      const before = best.findLastIndex(
        (other) =>
          other.key < key || (other.key === key && other.ad.id < ad.id),
      );
      best.splice(before + 1, 0, { key, ad });
      if (best.length > PAGE_SIZE + 1) best.pop();
      worstKey = best[PAGE_SIZE]?.key ?? Infinity;
    }
    if (worstKey < worstBefore)
      shortlistTest = order.toShortlistTest?.(worstKey);
  });

  const last = best.length > PAGE_SIZE ? best[PAGE_SIZE - 1] : undefined;
  return {
    total,
    ads: best.slice(0, PAGE_SIZE).map(({ ad }) => ad),
    nextCursor: last
      ? writeCursor([query.sort, last.key, last.ad.id, endsAfter, endsBy])
      : null,
  };
}
