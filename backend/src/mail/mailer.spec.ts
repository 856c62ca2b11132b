import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, expect, it } from '@jest/globals';
import { SMTPServer } from 'smtp-server';
import { listFiles } from '../testing/stored-files.ts';
import { startTestApp, type TestApp } from '../testing/test-app.ts';

const received: string[] = [];
const smtp = new SMTPServer({
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  allowInsecureAuth: true,
  onAuth: ({ username, password }, _session, done) =>
    password === 'p@ss' ? done(null, { user: username }) : done(new Error()),
  onRcptTo: ({ address }, _session, done) =>
    done(address.startsWith('nobody') ? new Error('No such user') : null),
  async onData(stream, _session, done) {
    received.push(await text(stream));
    done();
  },
});

let app: TestApp;
beforeAll(async () => {
  await new Promise<void>((resolve) => smtp.listen(0, '127.0.0.1', resolve));
  const { port } = smtp.server.address() as AddressInfo;
  app = await startTestApp({
    settings: {
      SMTP_URL: `smtp://mailer:p%40ss@127.0.0.1:${port}`,
      MAIL_FROM: 'Flatshare Finding <hello@example.com>',
    },
  });
});
afterAll(() => app.close());

function askForCode(email: string) {
  return app.request.post('/api/auth/code', { email });
}

it('sends a working code through SMTP, and writes no outbox', async () => {
  const email = 'reader@example.com';
  expect((await askForCode(email)).status).toBe(204);
  const [mail = ''] = received;
  expect(mail).toContain(`To: ${email}`);
  expect(mail).toContain('From: Flatshare Finding <hello@example.com>');
  const code = /code is (\d{6})/.exec(mail)?.[1];
  const reply = await app.request.post('/api/auth/token', { email, code });
  expect(reply.status).toBe(200);
  expect(listFiles(app.env.outboxDir)).toEqual([]);
});

it('points at the address when the mail server refuses it', async () => {
  expect(await askForCode('nobody@example.com')).toMatchObject({
    status: 400,
    body: { code: 'undeliverable', fields: { email: expect.any(String) } },
  });
});

it('says so when the mail server is down', async () => {
  await new Promise<void>((resolve) => smtp.close(resolve));
  expect(await askForCode('reader@example.com')).toMatchObject({
    status: 503,
    body: { code: 'mail_unavailable' },
  });
});
