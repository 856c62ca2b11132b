import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';

/**
 * For reads of many wide rows: the fields as one JSON value. Parsing that is several times quicker
 * than the driver's and drizzle's work on each cell. Dates arrive as text.
 */
export function jsonRow<Row>(fields: Record<keyof Row, SQLWrapper>): SQL<Row> {
  const named = Object.entries<SQLWrapper>(fields).map(
    ([name, field]) => sql`${field} as ${sql.identifier(name)}`,
  );
  return sql<Row>`(select row_to_json(fields) from (select ${sql.join(named, sql`, `)}) as fields)`;
}
