import {
  idSchema,
  type ListQuery,
  PAGE_SIZE,
  sortSchema,
} from '@flatshare/contract';
import FlatQueue from 'flatqueue';
import { z } from 'zod';
import { readCursor, writeCursor } from '../cursor.ts';
import { type Shortlist, toOrder } from './orders.ts';
import type { AdIndex, Filter } from './read-model/ad-index.ts';

export type IndexedPage = {
  total: number;
  /** Good until the index next changes. */
  rows: number[];
  nextCursor: string | null;
};

type Position = { key: number; id: string };

/** The first ads after a position: one more than a page, to learn whether another follows. */
class PageShortlist implements Shortlist {
  readonly rows: number[] = [];
  readonly keys: number[] = [];
  worstKey = Infinity;

  constructor(
    private readonly index: AdIndex,
    private readonly after: Position,
  ) {}

  offer(row: number, key: number): void {
    const { index, after, rows, keys } = this;
    if (key > this.worstKey || key < after.key) return;
    if (key === after.key && index.idAt(row) <= after.id) return;
    let place = rows.length;
    for (; place > 0; place--) {
      const [otherRow, otherKey] = [rows[place - 1]!, keys[place - 1]!];
      if (otherKey < key) break;
      if (otherKey === key && index.idAt(otherRow) < index.idAt(row)) break;
      rows[place] = otherRow;
      keys[place] = otherKey;
    }
    rows[place] = row;
    keys[place] = key;
    if (rows.length > PAGE_SIZE + 1) {
      rows.pop();
      keys.pop();
    }
    if (rows.length > PAGE_SIZE) this.worstKey = keys[PAGE_SIZE]!;
  }
}

const CURSOR_SCHEMAS = Object.fromEntries(
  sortSchema.options.map((sort) => [
    sort,
    z.tuple([z.literal(sort), z.number(), idSchema, z.number(), z.number()]),
  ]),
);

/** Shared by every search, so that it grows once. */
const blocks = new FlatQueue<number>();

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
  const order = toOrder({ index, query, boosts: { endsAfter, endsBy }, now });
  const matches = index.search(filter);
  const shortlist = new PageShortlist(index, { key: afterKey, id: afterId });

  blocks.clear();
  for (const block of matches.blocks)
    blocks.push(block, order.findLowestKey(block));
  while (blocks.length > 0 && blocks.peekValue()! <= shortlist.worstKey)
    order.offerBest(matches, blocks.pop()!, shortlist);

  const { rows, keys } = shortlist;
  const last = PAGE_SIZE - 1;
  return {
    total: matches.total,
    rows: rows.slice(0, PAGE_SIZE),
    nextCursor:
      rows.length > PAGE_SIZE
        ? writeCursor([
            query.sort,
            keys[last]!,
            index.idAt(rows[last]!),
            endsAfter,
            endsBy,
          ])
        : null,
  };
}

/** A `ResultsPage` as JSON, from cards that are JSON already. One join copies them only once. */
export function writePage({
  total,
  cards,
  nextCursor,
}: Omit<IndexedPage, 'rows'> & { cards: string[] }): string {
  const parts = [`{"total":${total},"ads":[`];
  for (const card of cards) parts.push(parts.length > 1 ? ',' : '', card);
  parts.push(`],"nextCursor":${JSON.stringify(nextCursor)}}`);
  return parts.join('');
}
