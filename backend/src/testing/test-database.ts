import { randomUUID } from 'node:crypto';
import { withOwnConnection } from '../db/postgres.ts';

export const TEST_DATABASE_URL = process.env.TEST_DATABASE_URL || undefined;

export type TestDatabase = { url: string; drop(): Promise<void> };

/** A new, empty database on the PostgreSQL server in `TEST_DATABASE_URL`, or nothing if that is unset. */
export async function createTestDatabase(): Promise<TestDatabase | undefined> {
  const serverUrl = TEST_DATABASE_URL;
  if (!serverUrl) return undefined;
  const name = `flatshare_test_${randomUUID().replaceAll('-', '')}`;
  const url = new URL(serverUrl);
  url.pathname = name;

  async function run(statement: string): Promise<void> {
    await withOwnConnection({
      url: String(serverUrl),
      work: (client) => client.query(statement),
    });
  }
  await run(`create database ${name} template template0 encoding 'UTF8'`);
  return {
    url: url.href,
    drop: () => run(`drop database ${name} with (force)`),
  };
}
