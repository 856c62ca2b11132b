import { randomUUID } from 'node:crypto';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Ad, Created, Photo, ResultsPage } from '@flatshare/contract';
import { afterAll, beforeAll, describe, expect, it } from '@jest/globals';
import type { EnvSource } from '../env.ts';
import { buildAdFields } from '../testing/ad-builders.ts';
import { buildJpeg } from '../testing/image-builders.ts';
import {
  type Call,
  killLeftovers,
  runCommand,
  type ServerProcess,
  startServer,
  toPhotoFormData,
} from '../testing/server-process.ts';
import {
  createTestDatabase,
  type TestDatabase,
} from '../testing/test-database.ts';

const folder = mkdtempSync(join(tmpdir(), 'flatshare-commands-'));
const databases: (TestDatabase | undefined)[] = [];

let settings: EnvSource;
let server: ServerProcess;
let owner: Call;
let seekerToken: string;

async function createSettings(name: string): Promise<EnvSource> {
  const database = await createTestDatabase();
  databases.push(database);
  return { DATA_DIR: join(folder, name), DATABASE_URL: database?.url };
}

function run(...args: string[]) {
  return runCommand({ args, settings });
}

async function publish(): Promise<{ id: string; photo: Photo }> {
  const { id } = (await owner<Ad>('POST', '/api/ads', buildAdFields())).body;
  const form = toPhotoFormData(await buildJpeg());
  const photo = await owner<Photo>('POST', `/api/ads/${id}/photos`, form);
  await owner('PUT', `/api/ads/${id}/status`, { status: 'live' });
  return { id, photo: photo.body };
}

async function searchIds(on: ServerProcess): Promise<string[]> {
  const { body } = await on.callAs(seekerToken)<ResultsPage>('GET', '/api/ads');
  return body.ads.map(({ id }) => id);
}

beforeAll(async () => {
  settings = await createSettings('original');
  server = await startServer(settings);
  owner = server.callAs(await server.signIn('owner@example.com'));
  seekerToken = await server.signIn('seeker@example.com');
});
afterAll(async () => {
  await killLeftovers();
  for (const database of databases) await database?.drop();
  rmSync(folder, { recursive: true });
});

it('lists the commands, and refuses an unknown one', async () => {
  expect((await run('--help')).output).toMatch(
    /serve.*staff.*backup.*restore/s,
  );
  expect(await run('staf')).toMatchObject({ code: 1 });
});

describe('staff, while the server runs', () => {
  it('read feedback safely, and export its screenshot', async () => {
    const feedback = { category: 'bug', body: 'Line one\n\u001b[2JLine two' };
    const { body } = await owner<Created>('POST', '/api/feedback', feedback);
    const form = toPhotoFormData(await buildJpeg());
    await owner('POST', `/api/feedback/${body.id}/screenshot`, form);

    const { output } = await run('staff', 'list');
    expect(output).toContain(`Feedback ${body.id} (bug)`);
    expect(output).toContain('Reply to: owner@example.com');
    expect(output).toContain('  > Line one\n  > \uFFFD[2JLine two');

    const file = join(folder, 'screenshot.jpg');
    expect((await run('staff', 'screenshot', body.id, file)).code).toBe(0);
    expect(readFileSync(file).toString('hex', 0, 3)).toBe('ffd8ff');
  });

  it('see a report and remove the ad, which leaves the next search for good', async () => {
    const { id } = await publish();
    const seeker = server.callAs(seekerToken);
    await seeker('POST', `/api/ads/${id}/reports`, { reason: 'scam' });
    expect(
      JSON.parse((await run('staff', 'list', '--json')).output),
    ).toMatchObject({
      reports: [{ replyTo: 'seeker@example.com', ad: { id, status: 'live' } }],
    });

    expect(await searchIds(server)).toContain(id);
    expect((await run('staff', 'remove-ad', id)).code).toBe(0);
    expect(await searchIds(server)).not.toContain(id);
    const resumed = await owner('PUT', `/api/ads/${id}/status`, {
      status: 'live',
    });
    expect(resumed.status).toBe(409);
  });

  it('are told of an id that matches nothing', async () => {
    expect(await run('staff', 'remove-ad', randomUUID())).toEqual({
      code: 1,
      output: 'There is no ad with that id.\n',
    });
  });
});

it('backs up a running server, and restores its ads, photos and sessions elsewhere', async () => {
  const { id, photo } = await publish();
  const backup = join(folder, 'backup');
  expect(await run('backup', backup)).toMatchObject({ code: 0 });
  expect((await run('backup', backup)).output).toContain('not empty');
  expect((await run('restore', backup)).output).toContain('never overwrites');
  await server.stop();

  settings = await createSettings('restored');
  expect(await run('restore', backup)).toMatchObject({ code: 0 });
  expect(await run('staff', 'list')).toMatchObject({ code: 0 });
  server = await startServer(settings);
  owner = server.callAs(await server.signIn('owner@example.com'));
  expect((await owner('GET', photo.url)).status).toBe(200);
  const later = await publish();
  expect(await searchIds(server)).toEqual([later.id, id]);
}, 180_000);
