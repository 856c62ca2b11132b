import { AsyncLocalStorage } from 'node:async_hooks';
import type { Env } from '../env.ts';
import { openInMemory, openOnDisk } from './embedded.ts';
import type { Database, Engine } from './engine.ts';
import { openPostgres } from './postgres.ts';

export type { Database };

type Transaction = {
  db: Database;
  isOpen: boolean;
  commitListeners: (() => void)[];
};

const transactionStorage = new AsyncLocalStorage<Transaction>();
let engine: Engine | undefined;

function openEngine(env: Env, memoryDump?: Blob): Promise<Engine> {
  if (env.databaseUrl)
    return openPostgres({
      url: env.databaseUrl,
      poolSize: env.databasePoolSize,
    });
  return env.isInMemory ? openInMemory(memoryDump) : openOnDisk(env.dataDir);
}

/** Opens and migrates the one database of this process. An in-memory one starts from `memoryDump`, if given. */
export async function openDatabase(
  env: Env,
  { memoryDump }: { memoryDump?: Blob } = {},
): Promise<void> {
  engine = await openEngine(env, memoryDump);
}

export async function closeDatabase(): Promise<void> {
  const closing = engine;
  engine = undefined;
  await closing?.close();
}

function getEngine(): Engine {
  if (!engine) throw new Error('The database is not open.');
  return engine;
}

/** A timer or promise begun inside a transaction can outlive it. */
function getOpenTransaction(): Transaction | undefined {
  const transaction = transactionStorage.getStore();
  return transaction?.isOpen ? transaction : undefined;
}

/** The current transaction if there is one, otherwise the database. */
export function getDb(): Database {
  return getOpenTransaction()?.db ?? getEngine().db;
}

/** All or nothing. Inside another transaction, `work` joins it. */
export async function inTransaction<Result>(
  work: () => Promise<Result>,
): Promise<Result> {
  if (getOpenTransaction()) return work();
  const commitListeners: (() => void)[] = [];
  const result = await getEngine().transaction(async (db) => {
    const transaction = { db, isOpen: true, commitListeners };
    try {
      return await transactionStorage.run(transaction, async () => work());
    } finally {
      transaction.isOpen = false;
    }
  });
  for (const listener of commitListeners) listener();
  return result;
}

/** Runs once the current transaction commits, or at once outside one. */
export function afterCommit(listener: () => void): void {
  const transaction = getOpenTransaction();
  if (transaction) transaction.commitListeners.push(listener);
  else listener();
}

/** Skips `work` while any server is running the job of that name, and says whether it ran. It is no transaction. */
export function withJobLock(job: {
  name: string;
  work: () => Promise<unknown>;
}): Promise<boolean> {
  return getEngine().tryExclusively(job);
}

export function dumpDatabase(path: string): Promise<void> {
  return getEngine().dumpTo(path);
}

/** For hot paths: builds a `.prepare(name)` query once rather than on every call. */
export function prepareOnce<Query>(
  build: (db: Database) => Query,
): () => Query {
  const queries = new WeakMap<Database, Query>();
  return () => {
    const db = getDb();
    const query = queries.get(db) ?? build(db);
    queries.set(db, query);
    return query;
  };
}

/** For a statement that always returns a row, such as an insert. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error('The statement returned no row.');
  return row;
}
