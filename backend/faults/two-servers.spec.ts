import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import type { MapResults, Notices } from '@flatshare/contract';
import { beforeAll, expect, it } from '@jest/globals';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { MIGRATIONS_DIR } from '../src/db/engine.ts';
import { RATE_LIMITS } from '../src/limits.ts';
import type { ServerProcess } from '../src/testing/server-process.ts';
import { expectDelivery } from './harness/chat.ts';
import {
  createInstallation,
  describeOnPostgres,
  type Installation,
} from './harness/installation.ts';
import { Person } from './harness/people.ts';
import { waitUntil } from './harness/wait.ts';

describeOnPostgres('two servers on one PostgreSQL', () => {
  let installation: Installation;
  let first: ServerProcess;
  let second: ServerProcess;

  async function startBoth(): Promise<void> {
    [first, second] = await Promise.all([
      installation.start(),
      installation.start(),
    ]);
  }

  beforeAll(async () => {
    installation = await createInstallation({ engine: 'PostgreSQL' });
    await startBoth();
  });

  it('start and migrate an empty database together', async () => {
    for (const server of [first, second])
      expect((await server.callAs()('GET', '/api/health')).status).toBe(200);
    expect(
      await installation.query('table drizzle.__drizzle_migrations'),
    ).toHaveLength(
      readMigrationFiles({ migrationsFolder: MIGRATIONS_DIR }).length,
    );
  });

  it("show each other's publishing, pausing and removal in the very next search", async () => {
    const owner = await Person.signUp(first);
    const seeker = await Person.signUp(second);
    const { id, photos } = await owner.publishAd();
    expect(await seeker.search()).toEqual([id]);
    expect(await seeker.search({ keywords: 'sunny' })).toEqual([id]);
    expect((await second.callAs()('GET', photos[0]!.url)).status).toBe(200);

    await owner.setStatus({ id, status: 'paused' });
    expect(await seeker.search({ keywords: 'sunny' })).toEqual([]);
    await owner.setStatus({ id, status: 'live' });
    expect(await seeker.call<MapResults>('GET', 'ads/map')).toMatchObject({
      points: [{ id }],
    });

    expect((await installation.run('staff', 'remove-ad', id)).code).toBe(0);
    expect(await seeker.search()).toEqual([]);
    expect(await seeker.through(first).search()).toEqual([]);
  });

  it('never give a stale search while eight people write through both', async () => {
    async function toggleAndLook(writer: number): Promise<void> {
      const [near, far] = writer % 2 === 0 ? [first, second] : [second, first];
      const owner = await Person.signUp(near);
      const seeker = await Person.signUp(far);
      const pence = 700_00 + writer;
      const ownRent = { rentMin: String(pence), rentMax: String(pence) };
      const { id } = await owner.publishAd({
        rent: { pence, period: 'month' },
      });
      for (let round = 0; round < 30; round++) {
        expect(await seeker.search(ownRent)).toEqual([id]);
        await owner.setStatus({ id, status: 'paused' });
        expect(await seeker.search(ownRent)).toEqual([]);
        await owner.setStatus({ id, status: 'live' });
      }
    }
    await Promise.all(Array.from({ length: 8 }, (_, at) => toggleAndLook(at)));
  });

  it("pass messages both ways, even those too large for PostgreSQL's NOTIFY", async () => {
    const owner = await Person.signUp(first);
    const seeker = await Person.signUp(second);
    const { id: conversationId } = await seeker.enquire(
      (await owner.publishAd()).id,
    );
    // JSON spends six bytes on each of these characters.
    const large = `a${'\u0001'.repeat(1998)}z`;
    expect(JSON.stringify(large).length).toBeGreaterThan(8000);

    for (const body of ['Hello', '界'.repeat(2000), large]) {
      await expectDelivery({ from: owner, to: seeker, conversationId, body });
      await expectDelivery({ from: seeker, to: owner, conversationId, body });
    }
  });

  it('share a rate limit, even when asked at once', async () => {
    const { max } = RATE_LIMITS.codesForEmail;
    const replies = await Promise.all(
      [first, second].flatMap((server) =>
        Array.from({ length: max }, () =>
          server.callAs()('POST', '/api/auth/code', {
            email: 'eager@example.com',
          }),
        ),
      ),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([
      ...Array(max).fill(204),
      ...Array(max).fill(429),
    ]);
  });

  it.each([
    ['a sign-out', 'DELETE', 'auth/token'],
    ['a deletion request', 'POST', 'deletion-request'],
  ])('end the token and its socket after %s', async (_, method, path) => {
    const person = await Person.signUp(second);
    const socket = await person.connect();
    await person.through(first).call(method, path);

    await expect(person.search()).rejects.toThrow('unauthorized');
    await waitUntil('the socket ends', () => socket.disconnected);
    await expect(person.connect()).rejects.toThrow('unauthorized');
  });

  it('do each scheduled job once between them', async () => {
    const owner = await Person.signUp(first);
    const seeker = await Person.signUp(second);
    const stale = await owner.publishAd();
    const ageing = await owner.publishAd();
    await seeker.call('POST', 'saved-searches', {
      placeLabel: 'Anywhere',
      criteria: {},
    });
    await owner.publishAd();
    await Promise.all([first.stop(), second.stop()]);
    await installation.query(`
      update ad set updated_at = now() - interval '61 days' where id = '${stale.id}';
      update ad set updated_at = now() - interval '54 days' where id = '${ageing.id}';
      alter database postgres set log_statement = 'all'`);
    await startBoth();

    async function readNotices(person: Person): Promise<string[]> {
      const { notices } = await person
        .through(first)
        .call<Notices>('GET', 'notices');
      return notices.map(({ kind, count }) => `${kind} × ${count}`).sort();
    }
    // PostgreSQL's log shows each time that a server asks for a job's lock.
    const log = join(installation.folder, 'postgres', 'server.log');
    for (const job of ['stale-ads', 'search alerts'])
      await waitUntil(
        `both servers try the job "${job}"`,
        () => readFileSync(log, 'utf8').split(`'job ${job}'`).length > 2,
      );
    await waitUntil(
      'the jobs finish',
      async () =>
        (await readNotices(owner)).length >= 2 &&
        (await readNotices(seeker)).length >= 1,
    );

    // A second run would add to a notice's count.
    expect(await readNotices(owner)).toEqual([
      'ad_expiring × 1',
      'ad_paused × 1',
    ]);
    expect(await readNotices(seeker)).toEqual(['saved_search_match × 1']);
  });
});
