import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import pg from 'pg';
import { logger } from '../logger.ts';
import { OperatorError } from '../operator-error.ts';
import { CASING, type Engine, MIGRATIONS_DIR } from './engine.ts';
import { dumpPostgres } from './postgres-tools.ts';

const CONNECT_TIMEOUT_MS = 5000;

function ignore(): void {}

export function createPool({
  url,
  size,
}: {
  url: string;
  size: number;
}): pg.Pool {
  const pool = new pg.Pool({
    connectionString: url,
    max: size,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    idleTimeoutMillis: 60_000,
    keepAlive: true,
  });
  pool.on('error', (error) => logger.warn({ error }, 'connection lost'));
  // A borrowed connection reports its loss through its next query. Unheard, the event ends the process.
  pool.on('connect', (client) => client.on('error', ignore));
  return pool;
}

/** A connection of its own, so that closing it frees any advisory lock and the pool stays free for the work. */
export async function withOwnConnection<Result>({
  url,
  work,
}: {
  url: string;
  work: (client: pg.Client) => Promise<Result>;
}): Promise<Result> {
  const client = new pg.Client({
    connectionString: url,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
  });
  client.on('error', ignore);
  await client.connect();
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

async function migrateInTurn(url: string): Promise<void> {
  let hasConnected = false;
  try {
    await withOwnConnection({
      url,
      async work(client) {
        hasConnected = true;
        await client.query(`select pg_advisory_lock(hashtext('migrations'))`);
        await migrate(drizzle({ client }), {
          migrationsFolder: MIGRATIONS_DIR,
        });
      },
    });
  } catch (error) {
    if (hasConnected) throw error;
    const { message, code } = error as NodeJS.ErrnoException;
    throw new OperatorError(
      `Could not connect to the PostgreSQL server in DATABASE_URL: ${message || code}`,
    );
  }
}

export function hasPostgresTables(url: string): Promise<boolean> {
  return withOwnConnection({
    url,
    async work(client) {
      const { rows } = await client.query(
        `select from pg_tables where schemaname in ('public', 'drizzle') limit 1`,
      );
      return rows.length > 0;
    },
  });
}

export async function openPostgres({
  url,
  poolSize,
}: {
  url: string;
  poolSize: number;
}): Promise<Engine> {
  await migrateInTurn(url);
  const pool = createPool({ url, size: poolSize });
  // One for each connection, and used for its transactions too, so that `prepareOnce` holds inside them.
  const dbByClient = new WeakMap<pg.PoolClient, Engine['db']>();

  return {
    db: drizzle({ client: pool, casing: CASING }),
    // drizzle's own pooled transaction leaks its connection when BEGIN fails.
    async transaction(work) {
      const client = await pool.connect();
      try {
        const db =
          dbByClient.get(client) ?? drizzle({ client, casing: CASING });
        dbByClient.set(client, db);
        return await db.transaction(() => work(db));
      } finally {
        client.release();
      }
    },
    tryExclusively: ({ name, work }) =>
      withOwnConnection({
        url,
        async work(client) {
          const { rows } = await client.query<{ won: boolean }>(
            'select pg_try_advisory_lock(hashtext($1)) as won',
            [`job ${name}`],
          );
          if (!rows[0]?.won) return false;
          await work();
          return true;
        },
      }),
    dumpTo: (path) => dumpPostgres({ url, path }),
    close: () => pool.end(),
  };
}
