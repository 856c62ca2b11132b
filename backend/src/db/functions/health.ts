import { sql } from 'drizzle-orm';
import { getDb } from '../index.ts';

export async function dbPing(): Promise<void> {
  await getDb().execute(sql`select 1`);
}
