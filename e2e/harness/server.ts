import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findFreePort } from '../../scripts/lib/free-port.js';
import {
  readMailedCode,
  waitUntilHealthy,
} from '../../scripts/lib/local-server.js';
import { fromRoot } from '../../scripts/lib/paths.js';

type Row = Record<string, unknown>;
type SqlReply = { id: string; rows: Row[]; error?: string };

export type Server = {
  url: string;
  /** Runs SQL on the server's database, as staff could. */
  sql(text: string, values?: unknown[]): Promise<Row[]>;
  /** The newest sign-in code in the outbox for this address. */
  findCode(email: string): string | undefined;
  readLog(): string;
  stop(): Promise<void>;
};

export async function startServer({
  sampleAds,
}: {
  sampleAds: number;
}): Promise<Server> {
  const port = await findFreePort();
  const url = `http://127.0.0.1:${port}`;
  const scratch = mkdtempSync(path.join(tmpdir(), 'flatshare-e2e-'));
  const outbox = path.join(scratch, 'outbox');
  const child = fork(fromRoot('backend/dist/main.js'), {
    cwd: scratch,
    execArgv: ['--import', new URL('database-link.js', import.meta.url).href],
    // Nothing else is handed down, so a developer's DATABASE_URL or SMTP_URL is never used.
    env: {
      PATH: process.env.PATH,
      HOST: '127.0.0.1',
      PORT: String(port),
      DATA_DIR: 'memory',
      SAMPLE_ADS: String(sampleAds),
      OUTBOX_DIR: outbox,
      TMPDIR: scratch,
    },
    silent: true,
  });
  const exited = once(child, 'exit');
  let log = '';
  child.stdout?.on('data', (text) => (log += text));
  child.stderr?.on('data', (text) => (log += text));

  async function stop(): Promise<void> {
    child.kill('SIGKILL');
    await exited;
    rmSync(scratch, { recursive: true, force: true });
  }

  function sql(text: string, values: unknown[] = []): Promise<Row[]> {
    const id = randomUUID();
    return new Promise((resolve, reject) => {
      child.on('message', function settle(reply: SqlReply) {
        if (reply.id !== id) return;
        child.off('message', settle);
        if (reply.error) reject(new Error(reply.error));
        else resolve(reply.rows);
      });
      child.send({ id, text, values });
    });
  }

  function findCode(email: string): string | undefined {
    return readMailedCode({ outbox, email });
  }

  const isHealthy = await waitUntilHealthy({
    url,
    hasExited: () => child.exitCode !== null || child.signalCode !== null,
  });
  if (!isHealthy) {
    await stop();
    throw new Error(`The server did not start. Run "npm run build".\n${log}`);
  }
  return { url, sql, findCode, readLog: () => log, stop };
}
