import { and, gt, inArray, lt, sql } from 'drizzle-orm';
import { getDb } from '../index.ts';
import { profileTable } from '../schema/accounts.ts';
import { adPhotoTable } from '../schema/ads.ts';
import { looseImageTable } from '../schema/images.ts';
import { feedbackTable } from '../schema/support.ts';

/** Every column that names an image. A new one also needs a `note_loose_image` trigger. */
export const IMAGE_KEY_COLUMNS = [
  adPhotoTable.imageKey,
  profileTable.photoKey,
  feedbackTable.screenshotKey,
];

export async function dbFindImageKeysInUse({
  keys,
}: {
  keys: string[];
}): Promise<Set<string>> {
  const selects = IMAGE_KEY_COLUMNS.map(
    (column) =>
      sql`select ${column} as key from ${column.table} where ${column} = any(${sql.param(keys)})`,
  );
  const { rows } = await getDb().execute<{ key: string }>(
    sql.join(selects, sql` union `),
  );
  return new Set(rows.map(({ key }) => key));
}

export async function dbInsertLooseImage(imageKey: string): Promise<void> {
  await getDb().insert(looseImageTable).values({ imageKey });
}

/** Ages are by the database's clock, so a server whose own clock is wrong cannot hurry them. */
export function dbGetLooseImages({
  olderThanHours,
  afterId,
  limit,
}: {
  olderThanHours: number;
  afterId: number;
  limit: number;
}): Promise<{ id: number; imageKey: string }[]> {
  const { id, imageKey, createdAt } = looseImageTable;
  const cutOff = sql`now() - make_interval(hours => ${olderThanHours})`;
  return getDb()
    .select({ id, imageKey })
    .from(looseImageTable)
    .where(and(gt(id, afterId), lt(createdAt, cutOff)))
    .orderBy(id)
    .limit(limit);
}

export async function dbDeleteLooseImages(ids: number[]): Promise<void> {
  await getDb().delete(looseImageTable).where(inArray(looseImageTable.id, ids));
}
