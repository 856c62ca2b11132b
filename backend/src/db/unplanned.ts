import { type SQL, sql } from 'drizzle-orm';

/**
 * A placeholder whose value the planner cannot see. PostgreSQL otherwise plans a prepared statement afresh
 * whenever the value promises a cheaper plan, and planning a small query takes longer than running it.
 */
export function unplanned(
  name: string,
  type: 'uuid' | 'uuid[]' | 'bigint',
): SQL {
  return sql`(select ${sql.placeholder(name)}::${sql.raw(type)})::${sql.raw(type)}`;
}
