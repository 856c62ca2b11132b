import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { expect, it } from '@jest/globals';
import { Random } from '../src/samples/random.ts';
import { killLeftovers } from '../src/testing/server-process.ts';
import { listFiles } from '../src/testing/stored-files.ts';
import { audit, listNamedFiles } from './harness/audit.ts';
import {
  createInstallation,
  describeOnEachEngine,
} from './harness/installation.ts';
import { type Check, startLoad } from './harness/load.ts';
import { waitUntil } from './harness/wait.ts';

const KILL_COUNT = 20;
/** A start takes seconds, or most of a minute on a crowded machine. */
const TIMEOUT_MS = KILL_COUNT * 120_000;

describeOnEachEngine('stopping the server', (engine) => {
  it(
    `loses nothing to ${KILL_COUNT} kills during writes and uploads, and clears up after them`,
    async () => {
      const installation = await createInstallation({ engine });
      const { photoDir } = installation;
      const random = new Random(7);
      const checks: Check[] = [];

      for (let round = 0; round < KILL_COUNT; round++) {
        const server = await installation.start();
        const load = await startLoad(server);
        await load.waitForWrites(random.integer(5, 45));
        if (round % 2 === 1) {
          // The narrowest gap: an upload's first file is on disk, and its row is not yet.
          const fileCount = listFiles(photoDir).length;
          await waitUntil(
            'an upload writes a file',
            () => listFiles(photoDir).length > fileCount,
          );
        }
        const failuresBefore = [...load.failures];
        await Promise.all([server.stop('SIGKILL'), load.stop()]);
        expect(failuresBefore).toEqual([]);
        checks.push(...load.checks);
      }
      await audit({ installation, server: await installation.start(), checks });

      const namedFiles = await listNamedFiles(installation);
      await installation.query(
        `update loose_image set created_at = now() - interval '2 days'`,
      );
      const server = await installation.start();
      await waitUntil(
        'the sweep',
        () => listFiles(photoDir).length <= namedFiles.length,
      );
      await server.stop();
      expect(listFiles(photoDir)).toEqual(namedFiles);
    },
    TIMEOUT_MS,
  );

  it('survives a kill during its very first start, and drains under load on SIGTERM', async () => {
    const installation = await createInstallation({ engine });
    const firstStart = installation.run();
    const sign = engine === 'PGlite' ? 'database.new/base' : 'secrets.json';
    await waitUntil('the first start is under way', () =>
      [sign, 'database'].some((name) =>
        existsSync(join(installation.dataDir, name)),
      ),
    );
    await killLeftovers();
    await firstStart;

    const server = await installation.start();
    const load = await startLoad(server);
    await load.waitForWrites(30);
    const { code } = await server.stop('SIGTERM');
    await load.stop();
    expect(code).toBe(0);
    for (const failure of load.failures)
      expect(['unavailable', 'no_answer']).toContain(failure);

    const { checks } = load;
    await audit({ installation, server: await installation.start(), checks });
    // An upload that was cut off would have left files behind.
    expect(listFiles(installation.photoDir)).toEqual(
      await listNamedFiles(installation),
    );
  });
});
