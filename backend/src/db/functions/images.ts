import { sql } from 'drizzle-orm';
import { getDb } from '../index.ts';
import { adPhotoTable } from '../schema/ads.ts';

/** Only ad photos share an image. A profile photo or screenshot has its key to itself. */
export async function dbFindImageKeysInUse({
  keys,
}: {
  keys: string[];
}): Promise<Set<string>> {
  const rows = await getDb()
    .selectDistinct({ imageKey: adPhotoTable.imageKey })
    .from(adPhotoTable)
    .where(sql`${adPhotoTable.imageKey} = any(${sql.param(keys)})`);
  return new Set(rows.map(({ imageKey }) => imageKey));
}
