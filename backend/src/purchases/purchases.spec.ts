import { randomUUID } from 'node:crypto';
import type { Profile, TestReceipt } from '@flatshare/contract';
import { afterAll, beforeAll, beforeEach, expect, it } from '@jest/globals';
import { dbFindProfile } from '../db/functions/profiles.ts';
import { ExpiryScheduler } from '../deletion/expiry.scheduler.ts';
import {
  startTestApp,
  type TestApp,
  type TestUser,
} from '../testing/test-app.ts';
import { TEST_START_TIME } from '../testing/test-clock.ts';

const A_WEEK_ON = '2027-01-18T12:00:00.000Z';

let app: TestApp;
beforeAll(async () => {
  app = await startTestApp();
});
beforeEach(() => app.clock.set(TEST_START_TIME));
afterAll(() => app.close());

function buildReceipt(overrides: Partial<TestReceipt> = {}): string {
  return JSON.stringify({
    store: 'test',
    transactionId: randomUUID(),
    productId: 'premium_week',
    purchasedAt: TEST_START_TIME.toISOString(),
    ...overrides,
  });
}

function redeem(user: TestUser, receipt: string) {
  return user.post<Profile>('/api/purchases', { receipt });
}

it('grants premium until the receipt expires, and no longer', async () => {
  const user = await app.signIn();
  expect((await redeem(user, buildReceipt())).body).toMatchObject({
    plan: 'premium',
    premiumUntil: A_WEEK_ON,
  });
  app.clock.advance({ days: 7, seconds: -1 });
  await app.get(ExpiryScheduler).run();
  expect((await user.get<Profile>('/api/profile')).body.plan).toBe('premium');
  app.clock.advance({ seconds: 1 });
  expect((await user.get<Profile>('/api/profile')).body.plan).toBe('free');
  await app.get(ExpiryScheduler).run();
  expect((await dbFindProfile(user.id))?.plan).toBe('free');
});

it('adds no time on a restore, even of a receipt dated in the future', async () => {
  const user = await app.signIn();
  const receipt = buildReceipt({ purchasedAt: '2030-01-01T00:00:00Z' });
  await redeem(user, receipt);
  app.clock.advance({ days: 3 });
  expect((await redeem(user, receipt)).body.premiumUntil).toBe(A_WEEK_ON);
  app.clock.advance({ days: 4 });
  expect((await redeem(user, receipt)).body.plan).toBe('free');
});

it('never shortens a plan', async () => {
  const user = await app.signIn();
  await redeem(user, buildReceipt({ productId: 'premium_month' }));
  expect((await redeem(user, buildReceipt())).body.premiumUntil).toBe(
    '2027-02-10T12:00:00.000Z',
  );
});

it('grants nothing for an expired receipt', async () => {
  const receipt = buildReceipt({ purchasedAt: '0000-01-01T00:00:00Z' });
  expect((await redeem(await app.signIn(), receipt)).body.plan).toBe('free');
});

it('serves one account with a receipt, even when two race', async () => {
  const receipt = buildReceipt();
  const users = [await app.signIn(), await app.signIn()];
  const replies = await Promise.all(users.map((user) => redeem(user, receipt)));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
});

it('lets a plan follow its buyer to a new account after deletion', async () => {
  const receipt = buildReceipt();
  const before = await app.signIn();
  await redeem(before, receipt);
  await before.post('/api/deletion-request');
  expect((await redeem(await app.signIn(), receipt)).body.plan).toBe('premium');
});

it.each(['not json', '{}', 'null'])('refuses the receipt %s', async (text) => {
  expect(await redeem(await app.signIn(), text)).toMatchObject({
    status: 400,
    body: { code: 'invalid_receipt' },
  });
});
