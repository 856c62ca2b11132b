import { readFile } from 'node:fs/promises';
import type { Profile, TokenReply } from '@flatshare/contract';
import { afterAll, beforeAll, describe, expect, it, jest } from '@jest/globals';
import { addDays } from 'date-fns';
import { getDb } from '../db/index.ts';
import { signInCodeTable } from '../db/schema/accounts.ts';
import { RATE_LIMITS, SESSION_DAYS } from '../limits.ts';
import { listMailTo } from '../mail/outbox.ts';
import { startTestApp, type TestApp } from '../testing/test-app.ts';
import { createTestClient } from '../testing/test-client.ts';

let app: TestApp;
beforeAll(async () => {
  app = await startTestApp();
});
afterAll(() => app.close());

async function requestCode(email: string): Promise<string> {
  const reply = await app.request.post('/api/auth/code', { email });
  expect([reply.status, reply.bytes.length]).toEqual([204, 0]);
  const paths = await listMailTo({
    outboxDir: app.env.outboxDir,
    email: email.trim().toLowerCase(),
  });
  const mail = await readFile(paths.at(-1) ?? '', 'utf8');
  return /code is (\d{6})/.exec(mail)?.[1] ?? '';
}

function redeem(email: string, code: string) {
  return app.request.post<TokenReply>('/api/auth/token', { email, code });
}

function otherCode(code: string): string {
  return code === '000000' ? '000001' : '000000';
}

async function signInByMail(email: string): Promise<Profile> {
  const { token } = (await redeem(email, await requestCode(email))).body;
  const client = createTestClient({ app: app.nest, token });
  return (await client.get<Profile>('/api/profile')).body;
}

describe('signing in', () => {
  it('makes an account that still needs onboarding', async () => {
    expect(await signInByMail('new@example.com')).toMatchObject({
      email: 'new@example.com',
      isOnboarded: false,
      plan: 'free',
    });
  });

  it('ignores case and surrounding spaces in the address', async () => {
    const first = await signInByMail('same@example.com');
    expect((await signInByMail('  Same@Example.COM ')).id).toBe(first.id);
  });

  it('stores no readable code', async () => {
    const code = await requestCode('hashed@example.com');
    const rows = await getDb().select().from(signInCodeTable);
    expect(rows.flatMap(Object.values)).not.toContain(code);
  });

  it('lets one of several simultaneous uses of a code through', async () => {
    const code = await requestCode('once@example.com');
    const replies = await Promise.all(
      [1, 2, 3].map(() => redeem('once@example.com', code)),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  });

  it.each([
    [599, 200],
    [600, 400],
  ])('after %i seconds answers %i', async (seconds, status) => {
    const code = await requestCode('slow@example.com');
    app.clock.advance({ seconds });
    expect((await redeem('slow@example.com', code)).status).toBe(status);
  });

  it.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong tries answers %i', async (wrongTries, status) => {
    const email = 'guess@example.com';
    const code = await requestCode(email);
    await Promise.all(
      Array.from({ length: wrongTries }, () => redeem(email, otherCode(code))),
    );
    expect((await redeem(email, code)).status).toBe(status);
  });

  it("refuses one address's code for another", async () => {
    const code = await requestCode('mine@example.com');
    expect((await redeem('theirs@example.com', code)).body).toMatchObject({
      code: 'invalid_code',
      fields: { code: expect.any(String) },
    });
  });

  it('limits codes for one address until the window ends', async () => {
    const email = 'eager@example.com';
    const { max, windowMinutes } = RATE_LIMITS.codesForEmail;
    for (let sent = 0; sent < max; sent++) await requestCode(email);
    expect(await app.request.post('/api/auth/code', { email })).toMatchObject({
      status: 429,
      headers: { 'retry-after': '900' },
      body: { message: 'Too many sign-in codes. Try again in 15 minutes.' },
    });
    await requestCode('neighbour@example.com');
    app.clock.advance({ minutes: windowMinutes });
    await requestCode(email);
  });
});

describe('tokens', () => {
  it.each([undefined, 'nonsense', 'a.b.c'])('refuses %s', async (token) => {
    const client = createTestClient({ app: app.nest, token });
    expect(await client.get('/api/profile')).toMatchObject({
      status: 401,
      body: { code: 'unauthorized' },
    });
  });

  it('tells simultaneous callers apart', async () => {
    const [first, gone, last] = [
      await app.signIn(),
      await app.signIn(),
      await app.signIn(),
    ];
    await gone.delete('/api/auth/token');
    const replies = await Promise.all(
      [last, gone, first, last].map((user) =>
        user.get<Profile>('/api/profile'),
      ),
    );
    expect(replies.map(({ body }) => body.id)).toEqual([
      last.id,
      undefined,
      first.id,
      last.id,
    ]);
  });

  it.each(['/api/profile', '/api/ads'])(
    'refuses a token at %s once it expires, though it worked before',
    async (url) => {
      const user = await app.signIn();
      expect((await user.get(url)).status).toBe(200);
      const later = addDays(Date.now(), SESSION_DAYS + 1).getTime();
      const clock = jest.spyOn(Date, 'now').mockReturnValue(later);
      const { status } = await user.get(url).finally(() => clock.mockRestore());
      expect(status).toBe(401);
    },
  );

  it('ends only the session that signs out', async () => {
    const phone = await app.signIn();
    const laptop = await app.signIn({ email: phone.email });
    expect((await phone.delete('/api/auth/token')).status).toBe(204);
    expect((await phone.get('/api/profile')).status).toBe(401);
    expect((await phone.get('/api/ads')).status).toBe(401);
    expect((await laptop.get('/api/profile')).status).toBe(200);
  });
});
