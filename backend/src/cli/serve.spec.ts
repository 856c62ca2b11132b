import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { type IncomingMessage, request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, beforeEach, expect, it } from '@jest/globals';
import {
  killLeftovers,
  runCommand,
  startServer,
} from '../testing/server-process.ts';
import {
  createTestDatabase,
  type TestDatabase,
} from '../testing/test-database.ts';
import { connectSocket, nextEvent } from '../testing/test-socket.ts';

const EMAIL = 'private.person@example.com';

let DATA_DIR: string;
let database: TestDatabase | undefined;
beforeEach(async () => {
  DATA_DIR = mkdtempSync(join(tmpdir(), 'flatshare-serve-'));
  database = await createTestDatabase();
});
afterEach(async () => {
  await killLeftovers();
  await database?.drop();
  rmSync(DATA_DIR, { recursive: true });
});

it('refuses to start in production without its settings, and says which', async () => {
  const settings = { DATA_DIR, NODE_ENV: 'production' };
  const { code, output } = await runCommand({ args: [], settings });
  expect(code).toBe(1);
  expect(output).toMatch(/^These settings need attention:\n {2}DATABASE_URL/);
});

it('keeps a second server and strangers out of the embedded database, and restarts after a kill', async () => {
  const first = await startServer({ DATA_DIR });
  const token = await first.signIn(EMAIL);
  await expect(startServer({ DATA_DIR })).rejects.toThrow(
    `is using ${DATA_DIR}`,
  );
  const relay = JSON.parse(readFileSync(join(DATA_DIR, 'relay.json'), 'utf8'));
  expect((await fetch(relay.url, { method: 'POST' })).status).toBe(401);

  await first.stop('SIGKILL');
  const second = await startServer({ DATA_DIR });
  const { body } = await second.callAs(token)('GET', '/api/profile');
  expect(body).toMatchObject({ email: EMAIL });
}, 180_000);

it('finishes a request under way on SIGTERM, closes sockets and exits cleanly', async () => {
  const server = await startServer({ DATA_DIR, DATABASE_URL: database?.url });
  const token = await server.signIn(EMAIL);
  const socket = await connectSocket({ url: server.url, token });
  const disconnected = nextEvent(socket, 'disconnect');
  const slow = request(`${server.url}/api/feedback`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      expect: '100-continue',
    },
  });
  await once(slow, 'continue');

  const stopped = server.stop('SIGTERM');
  // A reason that makes the app reconnect, to another server or this one restarted.
  expect(await disconnected).toBe('transport close');
  const health = `${server.url}/api/health`;
  while (
    await fetch(health).then(
      ({ ok }) => ok,
      () => false,
    )
  )
    await sleep(20);

  slow.end(JSON.stringify({ category: 'idea', body: 'Sent during shutdown.' }));
  const [reply] = (await once(slow, 'response')) as [IncomingMessage];
  expect(reply.resume().statusCode).toBe(201);
  expect((await stopped).code).toBe(0);
}, 120_000);

it('logs each request as JSON, without its token, address or postcode', async () => {
  const settings = { DATA_DIR, DATABASE_URL: database?.url, LOG_LEVEL: 'info' };
  const server = await startServer(settings);
  const token = await server.signIn(EMAIL);
  const call = server.callAs(token);
  await call('GET', '/api/postcodes/LS61AN');
  await call('GET', '/api/places?q=LS61AN');
  await call('GET', '/api/unknown/LS61AN');

  const { output } = await server.stop();
  const lines = output.split('\n').filter((line) => line.startsWith('{'));
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ route: '/api/postcodes/:postcode', status: 200 }),
  );
  for (const secret of [token, EMAIL, 'LS6'])
    expect(lines.join('\n')).not.toContain(secret);
}, 120_000);
