import { idSchema } from '@flatshare/contract';
import { z } from 'zod';
import { readCursor, writeCursor } from './cursor.ts';
import type { ListPosition } from './db/list-position.ts';

const LAST_TIME = Date.UTC(9999, 0);
const positionSchema = z.tuple([z.int().min(0).max(LAST_TIME), idSchema]);

function readPosition(cursor: string | undefined): ListPosition | undefined {
  if (!cursor) return undefined;
  const [time, id] = readCursor({ cursor, schema: positionSchema });
  return { time: new Date(time), id };
}

/** One page of a list that is ordered by time and id, newest first. */
export async function loadNewestFirstPage<Row>({
  cursor,
  size,
  load,
  positionOf,
}: {
  cursor: string | undefined;
  size: number;
  load: (range: {
    after: ListPosition | undefined;
    limit: number;
  }) => Promise<Row[]>;
  positionOf: (row: Row) => ListPosition;
}): Promise<{ rows: Row[]; nextCursor: string | null }> {
  const rows = await load({ after: readPosition(cursor), limit: size + 1 });
  const lastRow = rows[size - 1];
  if (rows.length <= size || !lastRow) return { rows, nextCursor: null };
  const { time, id } = positionOf(lastRow);
  return {
    rows: rows.slice(0, size),
    nextCursor: writeCursor([time.getTime(), id]),
  };
}
