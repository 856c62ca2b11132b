import { execFileSync } from 'node:child_process';
import { rmSync, statfsSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from '@jest/globals';
import { findOnPath } from '../../scripts/lib/paths.js';
import type { ServerProcess } from '../src/testing/server-process.ts';
import { audit } from './harness/audit.ts';
import {
  createInstallation,
  describeOnEachEngine,
  type EngineName,
} from './harness/installation.ts';
import { startLoad } from './harness/load.ts';
import { Person } from './harness/people.ts';

/** A small volume to fill for real. Without one, a file size limit makes the system refuse the server's writes. */
const SMALL_DISK = process.env.TEST_SMALL_DISK || undefined;
const MAX_SMALL_DISK_BYTES = 512 * 1024 ** 2;

type MakeRoom = () => void;

function forbidWrites({ pid }: ServerProcess): MakeRoom {
  execFileSync('prlimit', [`--pid=${pid}`, '--fsize=0:']);
  return () => execFileSync('prlimit', [`--pid=${pid}`, '--fsize=unlimited:']);
}

function fillVolume(folder: string): MakeRoom {
  const { blocks, bsize } = statfsSync(folder);
  if (blocks * bsize > MAX_SMALL_DISK_BYTES)
    throw new Error('TEST_SMALL_DISK must be a volume of at most 512 MB.');
  const filler = join(folder, 'filler');
  expect(() => writeFileSync(filler, Buffer.alloc(blocks * bsize))).toThrow(
    'ENOSPC',
  );
  return () => rmSync(filler);
}

const itWithLimits = findOnPath('prlimit') ? it : it.skip;

async function expectRefusalsThenRecovery(engine: EngineName): Promise<void> {
  const installation = await createInstallation({ engine, parent: SMALL_DISK });
  const server = await installation.start();
  const seeker = await Person.signUp(server);
  const { id } = await (await Person.signUp(server)).publishAd();
  const load = await startLoad(server);
  await load.waitForWrites(40);

  const makeRoom = SMALL_DISK ? fillVolume(SMALL_DISK) : forbidWrites(server);
  try {
    await load.waitForFailures(20);
    expect(await seeker.search()).toContain(id);
  } finally {
    makeRoom();
  }
  await load.waitForWrites(40);
  await load.stop();

  expect(new Set(load.failures)).toEqual(new Set(['storage_full']));
  await server.stop('SIGKILL');
  const { checks } = load;
  await audit({ installation, server: await installation.start(), checks });
}

describeOnEachEngine('a full disk', (engine) => {
  // A size limit also stops PGlite overwriting its log, which a full disk allows.
  if (engine === 'PostgreSQL' || SMALL_DISK)
    itWithLimits('gives 507s, goes on searching, and recovers by itself', () =>
      expectRefusalsThenRecovery(engine),
    );
});

itWithLimits(
  'stops with a clear message when PGlite cannot write its log, and loses nothing',
  async () => {
    const installation = await createInstallation({ engine: 'PGlite' });
    const server = await installation.start();
    const load = await startLoad(server);
    await load.waitForWrites(40);

    forbidWrites(server);
    const { code, output } = await server.finished;
    await load.stop();
    expect(code).toBe(1);
    expect(output).toContain('the disk is full');
    const { checks } = load;
    await audit({ installation, server: await installation.start(), checks });
  },
);
