import { getTableColumns, sql } from 'drizzle-orm';
import { toSnakeCase } from 'drizzle-orm/casing';
import type { PgTable } from 'drizzle-orm/pg-core';
import { getDb } from '../index.ts';
import { profileTable } from '../schema/accounts.ts';
import {
  type AdPhotoRow,
  adPhotoTable,
  type AdRow,
  adTable,
} from '../schema/ads.ts';

export async function dbHasAnyProfile(): Promise<boolean> {
  const rows = await getDb()
    .select({ id: profileTable.id })
    .from(profileTable)
    .limit(1);
  return rows.length > 0;
}

export async function dbInsertSampleProfiles(
  profiles: { id: string; displayName: string; about: string }[],
): Promise<void> {
  await getDb()
    .insert(profileTable)
    .values(
      profiles.map((profile) => ({
        ...profile,
        role: 'advertiser' as const,
        isSample: true,
      })),
    )
    .onConflictDoNothing();
}

/** Sends the rows as one JSON value: drizzle spends longer binding each cell than the database does storing it. */
async function insertAsJson({
  table,
  rows,
}: {
  table: PgTable;
  rows: object[];
}): Promise<void> {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([key]) => key in (rows[0] ?? {}),
  );
  if (columns.length === 0) return;
  const names = columns.map(([key]) => `"${toSnakeCase(key)}"`);
  const shape = columns.map(
    ([key, column]) => `"${key}" ${column.getSQLType()}`,
  );
  await getDb().execute(sql`
    insert into ${table} (${sql.raw(names.join())})
    select * from json_to_recordset(${JSON.stringify(rows)}::text::json) as given(${sql.raw(shape.join())})
  `);
}

export async function dbInsertSampleAds({
  ads,
  photos,
}: {
  ads: AdRow[];
  photos: Omit<AdPhotoRow, 'id'>[];
}): Promise<void> {
  await insertAsJson({ table: adTable, rows: ads });
  await insertAsJson({ table: adPhotoTable, rows: photos });
}

/** The embedded database has no autovacuum to do this. */
export async function dbAnalyseAds(): Promise<void> {
  await getDb().execute(sql`analyze ${adTable}, ${adPhotoTable}`);
}
