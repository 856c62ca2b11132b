import { fileURLToPath } from 'node:url';
import type { PgDatabase, PgQueryResultHKT } from 'drizzle-orm/pg-core';

type Rows<Row> = { rows: Row[] };

// eslint-disable-next-line @typescript-eslint/consistent-type-definitions -- only an interface has `this`
interface RowsResult extends PgQueryResultHKT {
  type: Rows<this['row']>;
}

/** What both drivers have in common. A raw `execute` gives `{ rows }`. */
export type Database = PgDatabase<RowsResult>;

export type Engine = {
  db: Database;
  transaction<Result>(work: (db: Database) => Promise<Result>): Promise<Result>;
  /** Runs `work` unless another holder of the name is at work, and says whether it ran. */
  tryExclusively(job: {
    name: string;
    work: () => Promise<unknown>;
  }): Promise<boolean>;
  /** A consistent copy of the whole database, taken while it is in use. */
  dumpTo(path: string): Promise<void>;
  close(): Promise<void>;
};

export const CASING = 'snake_case';

/** The same folder from `src/db` and from `dist/db`. */
export const MIGRATIONS_DIR = fileURLToPath(
  new URL('../../src/db/migrations', import.meta.url),
);
