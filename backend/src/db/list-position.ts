import { type Column, type SQL, sql } from 'drizzle-orm';

/** A place in a list that runs from the newest time to the oldest, and then by falling id. */
export type ListPosition = { time: Date; id: string };

export function isListedAfter({
  time,
  id,
  after,
}: {
  time: Column;
  id: Column;
  after: ListPosition | undefined;
}): SQL | undefined {
  if (!after) return undefined;
  return sql`(${time}, ${id}) < (${after.time.toISOString()}::timestamptz, ${after.id}::uuid)`;
}
