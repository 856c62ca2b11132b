import { EventEmitter, once } from 'node:events';
import { afterAll, beforeAll, describe, expect, it } from '@jest/globals';
import { sql } from 'drizzle-orm';
import { describeError } from '../logger.ts';
import { startTestApp, type TestApp } from '../testing/test-app.ts';
import { dbFindProfile, dbUpdateProfile } from './functions/profiles.ts';
import { afterCommit, getDb, inTransaction, withJobLock } from './index.ts';

let app: TestApp;
beforeAll(async () => {
  app = await startTestApp();
});
afterAll(() => app.close());

describe('a transaction', () => {
  it('rolls back what a nested one wrote, and tells no listener', async () => {
    const { id } = await app.signIn({ about: 'Before' });
    const told: string[] = [];
    const failing = inTransaction(async () => {
      await inTransaction(() =>
        dbUpdateProfile({ id, changes: { about: 'After' } }),
      );
      afterCommit(() => told.push('committed'));
      throw new Error('undo');
    });
    await expect(failing).rejects.toThrow('undo');
    expect((await dbFindProfile(id))?.about).toBe('Before');
    expect(told).toEqual([]);
  });

  it('is not used by work that outlives it', async () => {
    const resumed = new EventEmitter();
    const { later } = await inTransaction(async () => ({
      later: once(resumed, 'go').then(() => ({ db: getDb() })),
    }));
    resumed.emit('go');
    expect((await later).db).toBe(getDb());
  });
});

describe('a job lock', () => {
  async function idle(): Promise<void> {}

  it('turns away only the same job', async () => {
    const ran: boolean[] = [];
    await withJobLock({
      name: 'sweep',
      async work() {
        ran.push(await withJobLock({ name: 'sweep', work: idle }));
        ran.push(await withJobLock({ name: 'other', work: idle }));
      },
    });
    expect(ran).toEqual([false, true]);
  });

  it('is freed when the job fails', async () => {
    await expect(
      withJobLock({
        name: 'sweep',
        work: () => Promise.reject(new Error('no')),
      }),
    ).rejects.toThrow('no');
    expect(await withJobLock({ name: 'sweep', work: idle })).toBe(true);
  });
});

it("logs a failed query's code and none of its values", async () => {
  const error = await getDb()
    .execute(sql`select ${'LS6 1AN\n    at private'}::text::uuid`)
    .catch((failure: unknown) => failure);
  const logged = JSON.stringify(describeError(error));
  expect(logged).toContain('22P02');
  expect(logged).not.toMatch(/LS6|at private/);
});

it('says that storage is full when the database reports it', async () => {
  await getDb().execute(
    sql`create function report_full_disk() returns trigger language plpgsql as $$ begin raise disk_full; end $$`,
  );
  await getDb().execute(
    sql`create trigger full_disk before insert on feedback execute function report_full_disk()`,
  );
  const user = await app.signIn();
  const feedback = { category: 'bug', body: 'No room for this.' };
  expect(await user.post('/api/feedback', feedback)).toMatchObject({
    status: 507,
    body: { code: 'storage_full' },
  });
  expect((await user.get('/api/profile')).status).toBe(200);
});
