import type {
  Created,
  MessagesPage,
  ResultsPage,
  RoomsWantedPage,
} from '@flatshare/contract';
import { afterEach, beforeEach, expect, it } from '@jest/globals';
import { sql } from 'drizzle-orm';
import { getDb } from '../db/index.ts';
import { deletionRequestTable } from '../db/schema/accounts.ts';
import { conversationTable } from '../db/schema/contact.ts';
import { publishAd } from '../testing/ad-builders.ts';
import {
  buildRoomWanted,
  insertAdOf,
  startConversation,
} from '../testing/conversation-builders.ts';
import { buildJpeg } from '../testing/image-builders.ts';
import { listFiles } from '../testing/stored-files.ts';
import { startTestApp, type TestApp } from '../testing/test-app.ts';
import {
  connectSocket,
  nextEvent,
  sendOverSocket,
} from '../testing/test-socket.ts';
import { ExpiryScheduler } from './expiry.scheduler.ts';

/** In everything that the leaver writes. */
const TRACE = 'Zebedee';

let app: TestApp;
beforeEach(async () => {
  app = await startTestApp();
});
afterEach(() => app.close());

/** A person who has used every feature, and someone who stays. */
async function buildFullAccount() {
  const stayer = await app.signIn({ isPremium: true });
  const stayerAdId = await insertAdOf(stayer);
  const email = `${TRACE.toLowerCase()}@example.com`;
  const leaver = await app.signIn({ email, displayName: TRACE, about: TRACE });
  const text = `Written by ${TRACE}`;
  const image = await buildJpeg();

  const overrides = { title: text, postcode: 'SW1A 1AA' };
  const ad = await publishAd({ user: leaver, overrides });
  const feedback = await leaver.post<Created>('/api/feedback', {
    category: 'idea',
    body: text,
  });
  const stayerAd = `/api/ads/${stayerAdId}`;
  const replies = [
    await app.request.post('/api/auth/code', { email }),
    await leaver.upload('/api/profile/photo', image),
    await leaver.upload(`/api/feedback/${feedback.body.id}/screenshot`, image),
    await leaver.put('/api/room-wanted/mine', buildRoomWanted({ text })),
    await leaver.get(stayerAd),
    await leaver.put(`${stayerAd}/mark`, { mark: 'saved' }),
    await leaver.put(`${stayerAd}/note`, { note: text }),
    await leaver.post(`${stayerAd}/reports`, { reason: 'other', note: text }),
    await leaver.post('/api/saved-searches', {
      placeLabel: text,
      criteria: {},
      notify: true,
    }),
    await stayer.put(`/api/ads/${ad.id}/mark`, { mark: 'saved' }),
  ];
  expect(replies.filter(({ status }) => status >= 300)).toEqual([]);

  const { body } = await stayer.post<Created>('/api/conversations', {
    adId: ad.id,
    body: 'Is it free?',
  });
  const socket = await connectSocket({ url: await app.listen(), ...leaver });
  await sendOverSocket(socket, { conversationId: body.id, body: text });
  return { leaver, stayer, ad, socket, url: `/api/conversations/${body.id}` };
}

async function readEveryTable(): Promise<string> {
  const { rows: tables } = await getDb().execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public'`,
  );
  const contents = [];
  for (const { name } of tables) {
    const { rows } = await getDb().execute(
      sql`select whole::text from ${sql.identifier(name)} as whole`,
    );
    contents.push(rows);
  }
  return JSON.stringify(contents).toLowerCase();
}

it('hides the person at once, and ends their tokens and sockets', async () => {
  const { leaver, stayer, ad, socket, url } = await buildFullAccount();
  const otherDevice = await app.signIn({ email: leaver.email });
  expect((await stayer.get<ResultsPage>('/api/ads')).body.total).toBe(1);

  const ended = nextEvent(socket, 'disconnect');
  const reply = await leaver.post('/api/deletion-request');
  expect(reply.body).toEqual({ status: 'requested' });
  await ended;

  expect((await leaver.get('/api/profile')).status).toBe(401);
  expect((await otherDevice.get('/api/profile')).status).toBe(401);
  expect((await stayer.get<ResultsPage>('/api/ads')).body.total).toBe(0);
  expect((await stayer.get(`/api/ads/${ad.id}`)).status).toBe(404);
  const wanted = await stayer.get<RoomsWantedPage>('/api/room-wanted');
  expect(wanted.body.items).toEqual([]);
  expect((await stayer.get(url)).body).toMatchObject({
    ad: null,
    otherPerson: null,
  });
  const message = { adId: ad.id, body: 'Hello?' };
  expect((await stayer.post('/api/conversations', message)).status).toBe(403);

  const returning = await app.signIn({ email: leaver.email });
  expect(returning.id).not.toBe(leaver.id);
  expect((await returning.get('/api/ads/mine')).body).toEqual({ ads: [] });
});

it('erases everything at 21 days, and the other inbox still opens', async () => {
  const { leaver, stayer, url } = await buildFullAccount();
  await leaver.post('/api/deletion-request');

  app.clock.advance({ days: 21, seconds: -1 });
  await app.get(ExpiryScheduler).run();
  expect(await readEveryTable()).toContain(leaver.id);
  expect(listFiles(app.env.dataDir)).not.toEqual([]);

  app.clock.advance({ seconds: 1 });
  await app.get(ExpiryScheduler).run();
  const tables = await readEveryTable();
  for (const trace of [leaver.id, TRACE, 'SW1A 1AA'])
    expect(tables).not.toContain(trace.toLowerCase());
  expect(listFiles(app.env.dataDir)).toEqual([]);
  expect(await getDb().select().from(deletionRequestTable)).toMatchObject([
    { status: 'done', userId: null },
  ]);

  expect((await stayer.get('/api/conversations')).body).toMatchObject({
    conversations: [
      { otherPerson: null, lastMessage: { body: 'Is it free?' } },
    ],
    unreadTotal: 0,
  });
  const thread = await stayer.get<MessagesPage>(`${url}/messages`);
  expect(thread.body.messages).toHaveLength(1);
});

it('drops a conversation once both people are erased', async () => {
  const { owner, seeker } = await startConversation(app);
  await owner.post('/api/deletion-request');
  await seeker.post('/api/deletion-request');
  app.clock.advance({ days: 21 });
  await app.get(ExpiryScheduler).run();
  expect(await getDb().$count(conversationTable)).toBe(0);
});
