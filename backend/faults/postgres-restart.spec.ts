import { expect, it } from '@jest/globals';
import { audit } from './harness/audit.ts';
import { expectDelivery } from './harness/chat.ts';
import {
  createInstallation,
  describeOnPostgres,
} from './harness/installation.ts';
import { type Check, startLoad } from './harness/load.ts';
import { Person } from './harness/people.ts';
import { waitUntil } from './harness/wait.ts';

describeOnPostgres('restarting PostgreSQL under load', () => {
  it('gives 503s, then search and chat work across both servers', async () => {
    const installation = await createInstallation({ engine: 'PostgreSQL' });
    const postgres = installation.postgres!;
    const servers = await Promise.all([
      installation.start(),
      installation.start(),
    ]);
    const owner = await Person.signUp(servers[0]);
    const seeker = await Person.signUp(servers[1]);
    const { id: conversationId } = await seeker.enquire(
      (await owner.publishAd()).id,
    );
    const checks: Check[] = [];

    // An orderly stop, then crashes, and more of them than the socket pool has connections.
    for (const mode of ['fast', ...Array(4).fill('immediate')]) {
      const sockets = [await owner.connect(), await seeker.connect()];
      const loads = await Promise.all(servers.map(startLoad));
      await Promise.all(loads.map((load) => load.waitForWrites(20)));

      postgres.stop(mode);
      await Promise.all(loads.map((load) => load.waitForFailures(10)));
      for (const server of servers) {
        for (const path of ['/api/health', '/api/ads', '/api/ads/map'])
          expect(await server.callAs(owner.token)('GET', path)).toMatchObject({
            status: 503,
            body: { code: 'unavailable' },
          });
      }
      postgres.start();

      const { id } = await owner.publishAd();
      expect(await seeker.search()).toContain(id);
      await Promise.all(loads.map((load) => load.stop()));
      const failures = loads.flatMap((load) => load.failures);
      expect(failures).toContain('unavailable');
      // A server drops its sockets once it is listening again, and with them any message unanswered.
      for (const failure of failures)
        expect(['unavailable', 'no_answer']).toContain(failure);
      checks.push(...loads.flatMap((load) => load.checks));

      await waitUntil('the apps are told to reconnect', () =>
        sockets.every((socket) => socket.disconnected),
      );
      await expectDelivery({ from: owner, to: seeker, conversationId });
      await expectDelivery({ from: seeker, to: owner, conversationId });
    }

    expect((await servers[0].stop()).code).toBe(0);
    await audit({ installation, server: servers[1], checks });
  });
});
