import { randomUUID } from 'node:crypto';
import { basename } from 'node:path';
import type { Created } from '@flatshare/contract';
import { afterAll, beforeAll, expect, it } from '@jest/globals';
import {
  dbGetFeedbackSince,
  dbGetReportsSince,
} from '../db/functions/support.ts';
import { insertAdOf } from '../testing/conversation-builders.ts';
import { buildJpeg } from '../testing/image-builders.ts';
import { listFiles } from '../testing/stored-files.ts';
import { startTestApp, type TestApp } from '../testing/test-app.ts';

const FEEDBACK = { category: 'bug', body: 'The map is upside down.' };

let app: TestApp;
beforeAll(async () => {
  app = await startTestApp();
});
afterAll(() => app.close());

it.each([
  [9, 400],
  [10, 201],
  [2000, 201],
  [2001, 400],
])('answers feedback of %i characters with %i', async (length, status) => {
  const user = await app.signIn();
  const body = 'a'.repeat(length);
  const reply = await user.post('/api/feedback', { ...FEEDBACK, body });
  expect(reply.status).toBe(status);
});

it('records feedback with the app version and the address to reply to', async () => {
  const user = await app.signIn();
  await user.post('/api/feedback', { ...FEEDBACK, appVersion: '1.2.3' });
  expect(await dbGetFeedbackSince(app.clock.now())).toContainEqual(
    expect.objectContaining({
      ...FEEDBACK,
      appVersion: '1.2.3',
      replyTo: user.email,
    }),
  );
});

it('keeps one screenshot, from the author only, and never serves it', async () => {
  const user = await app.signIn();
  const { id } = (await user.post<Created>('/api/feedback', FEEDBACK)).body;
  const url = `/api/feedback/${id}/screenshot`;
  const image = await buildJpeg();
  expect((await user.upload(url, image)).status).toBe(204);
  expect((await user.upload(url, image)).status).toBe(204);
  expect((await (await app.signIn()).upload(url, image)).status).toBe(404);

  const [file = '', ...others] = listFiles(app.env.photoDir);
  expect(others).toEqual([]);
  expect((await user.get(`/api/images/${basename(file)}`)).status).toBe(404);
});

it('keeps a report after the ad is deleted', async () => {
  const owner = await app.signIn();
  const reporter = await app.signIn();
  const adId = await insertAdOf(owner);
  const report = { reason: 'scam', note: 'Asked for money up front.' };
  expect((await reporter.post(`/api/ads/${adId}/reports`, report)).status).toBe(
    201,
  );
  await owner.delete(`/api/ads/${adId}`);
  expect(await dbGetReportsSince(app.clock.now())).toMatchObject([
    { ...report, replyTo: reporter.email, ad: null },
  ]);
});

it('takes no report about a draft or an unknown ad', async () => {
  const draftId = await insertAdOf(await app.signIn(), { status: 'draft' });
  const user = await app.signIn();
  for (const id of [draftId, randomUUID()]) {
    const reply = await user.post(`/api/ads/${id}/reports`, {
      reason: 'other',
    });
    expect(reply.status).toBe(404);
  }
});
