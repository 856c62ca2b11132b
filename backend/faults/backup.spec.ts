import { join } from 'node:path';
import { expect, it } from '@jest/globals';
import { audit } from './harness/audit.ts';
import {
  createInstallation,
  describeOnEachEngine,
} from './harness/installation.ts';
import { Person } from './harness/people.ts';
import { startLoad } from './harness/load.ts';

describeOnEachEngine('a backup taken under load', (engine) => {
  it('restores elsewhere with all that was acknowledged before it began', async () => {
    const original = await createInstallation({ engine });
    const server = await original.start();
    const load = await startLoad(server);
    await load.waitForWrites(60);

    const checks = [...load.checks];
    const folder = join(original.folder, 'backup');
    const backup = await original.run('backup', folder);
    await load.stop();
    expect(backup).toMatchObject({ code: 0 });
    await server.stop();

    const installation = await createInstallation({ engine });
    expect(await installation.run('restore', folder)).toMatchObject({
      code: 0,
    });
    const restored = await installation.start();
    // The audit's search must then find a new ad beside the restored ones.
    await (await Person.signUp(restored)).publishAd();
    await audit({ installation, server: restored, checks });
  });
});
