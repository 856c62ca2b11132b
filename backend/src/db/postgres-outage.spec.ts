import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from '@jest/globals';
import { buildAdFields } from '../testing/ad-builders.ts';
import {
  killLeftovers,
  type ServerProcess,
  startServer,
} from '../testing/server-process.ts';
import {
  createTestDatabase,
  TEST_DATABASE_URL,
  type TestDatabase,
} from '../testing/test-database.ts';
import { connectSocket, nextEvent } from '../testing/test-socket.ts';

/** A line to PostgreSQL that can be cut. The server itself is shared with other tests. */
async function createLine(databaseUrl: string) {
  const target = new URL(databaseUrl);
  const open = new Set<Socket>();
  let isCut = false;
  const listener = createServer((near) => {
    if (isCut) return near.destroy();
    const far = connect(Number(target.port || 5432), target.hostname);
    for (const end of [near, far]) {
      open.add(end);
      end.on('error', () => end.destroy());
    }
    near.pipe(far).pipe(near);
  });
  await once(listener.listen(0, '127.0.0.1').unref(), 'listening');
  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return {
    url: url.href,
    cut() {
      isCut = true;
      for (const end of open) end.destroy();
    },
    mend: () => (isCut = false),
  };
}

(TEST_DATABASE_URL ? describe : describe.skip)('losing PostgreSQL', () => {
  let DATA_DIR: string;
  let database: TestDatabase | undefined;
  let line: Awaited<ReturnType<typeof createLine>>;
  let server: ServerProcess;
  let neighbour: ServerProcess;

  beforeAll(async () => {
    DATA_DIR = mkdtempSync(join(tmpdir(), 'flatshare-outage-'));
    database = await createTestDatabase();
    line = await createLine(database?.url ?? '');
    [server, neighbour] = await Promise.all([
      startServer({ DATA_DIR, DATABASE_URL: line.url }),
      startServer({ DATA_DIR, DATABASE_URL: database?.url }),
    ]);
  });
  afterAll(async () => {
    await killLeftovers();
    await database?.drop();
    rmSync(DATA_DIR, { recursive: true });
  });

  it('answers 503 and never 401, then recovers with its sockets', async () => {
    const token = await server.signIn('steady@example.com');
    const call = server.callAs(token);
    const socket = await connectSocket({ url: server.url, token });
    const writes = Array.from({ length: 40 }, () =>
      call('POST', '/api/ads', buildAdFields()),
    );
    await Promise.race(writes);

    line.cut();
    for (const { status } of await Promise.all(writes))
      expect([201, 503]).toContain(status);
    for (const path of ['/api/health', '/api/profile', '/api/ads'])
      expect(await call('GET', path)).toMatchObject({
        status: 503,
        body: { code: 'unavailable' },
      });
    await expect(connectSocket({ url: server.url, token })).rejects.toThrow(
      'unavailable',
    );

    const toldToCatchUp = nextEvent(socket, 'disconnect');
    line.mend();
    expect((await call('POST', '/api/ads', buildAdFields())).status).toBe(201);
    expect((await call('GET', '/api/ads')).status).toBe(200);
    expect(await toldToCatchUp).toBe('transport close');

    const reconnected = await connectSocket({ url: server.url, token });
    const signedOut = nextEvent(reconnected, 'disconnect');
    await neighbour.callAs(token)('DELETE', '/api/auth/token');
    await signedOut;
    expect((await server.stop()).code).toBe(0);
  });
});
