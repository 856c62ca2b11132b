import { lte, sql } from 'drizzle-orm';
import { getDb, onlyRow } from '../index.ts';
import { rateLimitTable } from '../schema/plumbing.ts';

/** Adds one to the key's window, or starts a window ending at `resetsAt` if the last is over. */
export async function dbCountAttempt({
  key,
  now,
  resetsAt,
}: {
  key: string;
  now: Date;
  resetsAt: Date;
}): Promise<{ count: number; resetsAt: Date }> {
  const isOver = lte(rateLimitTable.resetsAt, now);
  return onlyRow(
    await getDb()
      .insert(rateLimitTable)
      .values({ key, count: 1, resetsAt })
      .onConflictDoUpdate({
        target: rateLimitTable.key,
        set: {
          count: sql`case when ${isOver} then 1 else ${rateLimitTable.count} + 1 end`,
          resetsAt: sql`case when ${isOver} then excluded.resets_at else ${rateLimitTable.resetsAt} end`,
        },
      })
      .returning(),
  );
}

export async function dbDeleteFinishedWindows(now: Date): Promise<void> {
  await getDb().delete(rateLimitTable).where(lte(rateLimitTable.resetsAt, now));
}
