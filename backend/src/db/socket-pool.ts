import { setImmediate as nextTurn } from 'node:timers/promises';
import type pg from 'pg';
import { createPool } from './postgres.ts';

/** One connection listens; the rest publish. */
const POOL_SIZE = 4;

function isListener(client: pg.PoolClient): boolean {
  return client.listenerCount('notification') > 0;
}

export type SocketPool = { pool: pg.Pool; close: () => Promise<void> };

/**
 * The pool of socket.io's PostgreSQL adapter. When its listening connection dies, the adapter
 * takes another, but neither hands back the dead one nor says that events were missed.
 */
export function createSocketPool({
  url,
  onListeningAgain,
}: {
  url: string;
  onListeningAgain: () => void;
}): SocketPool {
  const pool = createPool({ url, size: POOL_SIZE });
  const borrowed = new Set<pg.PoolClient>();
  let hasLostListener = false;

  pool.on('release', (_error, client) => borrowed.delete(client));
  pool.on('connect', (client) =>
    client.on('end', () => {
      if (!borrowed.has(client) || !isListener(client)) return;
      hasLostListener = true;
      client.release(true);
    }),
  );
  pool.on('acquire', (client) => {
    borrowed.add(client);
    if (!hasLostListener) return;
    // By the next turn the adapter has sent its LISTEN; "drain" follows the answer.
    setImmediate(() => {
      if (isListener(client)) client.once('drain', onListeningAgain);
    });
  });

  /** An adapter that was closed while it was still connecting keeps its listener, and the pool would wait for ever. */
  async function takeBackListener(client: pg.PoolClient): Promise<void> {
    await nextTurn();
    if (!borrowed.has(client) || !isListener(client)) return;
    // Queued behind its LISTEN, which it would otherwise retry.
    await client.query('select').catch(() => undefined);
    if (borrowed.has(client)) client.removeAllListeners('end').release();
  }

  async function close(): Promise<void> {
    pool.on('acquire', takeBackListener);
    await Promise.all([pool.end(), ...[...borrowed].map(takeBackListener)]);
  }
  return { pool, close };
}
