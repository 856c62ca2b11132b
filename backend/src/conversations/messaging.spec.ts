import { randomUUID } from 'node:crypto';
import {
  BLOCKED_MESSAGE,
  type InboxPage,
  type MessagesPage,
} from '@flatshare/contract';
import { afterAll, beforeAll, describe, expect, it } from '@jest/globals';
import { dbDeleteSessionsOf } from '../db/functions/sign-in.ts';
import { RATE_LIMITS } from '../limits.ts';
import {
  insertAdOf,
  startConversation,
} from '../testing/conversation-builders.ts';
import {
  startTestApp,
  type TestApp,
  type TestUser,
} from '../testing/test-app.ts';
import {
  connectSocket,
  nextEvent,
  sendOverSocket,
} from '../testing/test-socket.ts';
import { INBOX_PAGE_SIZE } from './conversations.controller.ts';

let app: TestApp;
beforeAll(async () => {
  app = await startTestApp();
});
afterAll(() => app.close());

async function connect({ token }: { token: unknown }) {
  return connectSocket({ url: await app.listen(), token });
}

async function listPositions(user: TestUser, url: string, bounds = {}) {
  const { body } = await user.get<MessagesPage>(`${url}/messages`, bounds);
  return {
    positions: body.messages.map(({ position }) => position),
    hasMore: body.hasMore,
  };
}

function range(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

describe('the socket', () => {
  it.each([undefined, 'nonsense', { a: 1 }])('refuses token %j', (token) =>
    expect(connect({ token })).rejects.toMatchObject({
      message: 'unauthorized',
    }),
  );

  it('stores a message, then delivers it to the two people only', async () => {
    const { owner, seeker, conversationId, url } = await startConversation(app);
    const stranger = await connect(await app.signIn());
    const overheard: unknown[] = [];
    stranger.onAny((event) => overheard.push(event));
    const sender = await connect(owner);
    const sockets = [sender, await connect(seeker)];
    const deliveries = sockets.map((socket) =>
      nextEvent(socket, 'message.new'),
    );

    // As JSON this is too large for NOTIFY, so on PostgreSQL it needs the attachments table.
    const body = '\u0001'.repeat(2000);
    const result = await sendOverSocket(sender, { conversationId, body });
    const stored = await seeker.get<MessagesPage>(`${url}/messages`);
    const message = stored.body.messages[1];
    expect(message).toMatchObject({ body, senderId: owner.id });
    expect(result).toEqual({ message });
    expect(await Promise.all(deliveries)).toEqual([message, message]);

    expect(
      await sendOverSocket(stranger, { conversationId, body: 'Hello' }),
    ).toMatchObject({ error: { code: 'not_found' } });
    expect(overheard).toEqual([]);
  });

  it('keeps one copy when a send is retried on a new socket, even past a block', async () => {
    const { owner, seeker, conversationId, url } = await startConversation(app);
    const message = { conversationId, body: 'Hi', clientId: randomUUID() };
    const first = await sendOverSocket(await connect(seeker), message);
    await owner.put(`${url}/block`, { blocked: true });
    expect(await sendOverSocket(await connect(seeker), message)).toEqual(first);
    expect((await listPositions(owner, url)).positions).toEqual([1, 2]);
  });

  it("refuses another conversation's client id, and leaves no gap", async () => {
    const { owner, seeker, conversationId, url } = await startConversation(app);
    const clientId = randomUUID();
    const adId = await insertAdOf(owner);
    await seeker.post('/api/conversations', { adId, body: 'Hi', clientId });
    const socket = await connect(seeker);
    expect(
      await sendOverSocket(socket, { conversationId, body: 'Hi', clientId }),
    ).toMatchObject({ error: { code: 'client_id_reused' } });
    await sendOverSocket(socket, { conversationId, body: 'Hi' });
    expect((await listPositions(owner, url)).positions).toEqual([1, 2]);
  });

  it('tells both sides of a block, and then refuses both', async () => {
    const { owner, seeker, conversationId, url } = await startConversation(app);
    const sockets = [await connect(owner), await connect(seeker)];
    const told = sockets.map((s) => nextEvent(s, 'conversation.blocked'));
    await seeker.put(`${url}/block`, { blocked: true });
    const change = { conversationId, blockedBy: seeker.id };
    expect(await Promise.all(told)).toEqual([change, change]);
    for (const socket of sockets)
      expect(
        await sendOverSocket(socket, { conversationId, body: 'Hi' }),
      ).toEqual({ error: { code: 'blocked', message: BLOCKED_MESSAGE } });
  });

  it('answers bad input with a reason and stays open', async () => {
    const { seeker, conversationId } = await startConversation(app);
    const socket = await connect(seeker);
    const bodies = ['', '  ', 'a'.repeat(2001), 'a\0b', '\ud800', 7];
    for (const payload of [
      null,
      'text',
      [],
      Buffer.from('bytes'),
      { conversationId: 'x', body: 'Hi' },
      ...bodies.map((body) => ({ conversationId, body })),
    ])
      expect(await sendOverSocket(socket, payload)).toMatchObject({
        error: { code: 'invalid_input' },
      });
    expect(
      await sendOverSocket(socket, { conversationId, body: 'a'.repeat(2000) }),
    ).toMatchObject({ message: { position: 2 } });
  });

  it('limits messages a minute', async () => {
    const { owner, conversationId } = await startConversation(app);
    const socket = await connect(owner);
    const message = { conversationId, body: 'Hi' };
    const results = await Promise.all(
      range(0, RATE_LIMITS.messages.max).map(() =>
        sendOverSocket(socket, message),
      ),
    );
    expect(results.filter((result) => 'error' in result)).toMatchObject([
      { error: { code: 'rate_limited' } },
    ]);
    app.clock.advance({ minutes: 1 });
    expect(await sendOverSocket(socket, message)).toHaveProperty('message');
  });

  it("ends on sign-out, and leaves the person's other device", async () => {
    const { seeker, conversationId } = await startConversation(app);
    const phone = await connect(seeker);
    const laptop = await connect(await app.signIn({ email: seeker.email }));
    const ended = nextEvent(phone, 'disconnect');
    await seeker.delete('/api/auth/token');
    await ended;
    await expect(connect(seeker)).rejects.toThrow('unauthorized');
    expect(
      await sendOverSocket(laptop, { conversationId, body: 'Hi' }),
    ).toHaveProperty('message');
  });

  it('refuses to send once the session is gone, though no order to disconnect came', async () => {
    const { seeker, conversationId } = await startConversation(app);
    const socket = await connect(seeker);
    await sendOverSocket(socket, { conversationId, body: 'Hi' });
    await dbDeleteSessionsOf(seeker.id);
    expect(
      await sendOverSocket(socket, { conversationId, body: 'Hi' }),
    ).toMatchObject({ error: { code: 'unauthorized' } });
  });
});

describe('a thread', () => {
  it('numbers simultaneous messages without gaps, in each order of sending, and pages both ways', async () => {
    const { owner, seeker, conversationId, url } = await startConversation(app);
    const sockets = [await connect(owner), await connect(seeker)];
    await Promise.all(
      sockets.flatMap((socket) =>
        range(1, 30).map((turn) =>
          sendOverSocket(socket, { conversationId, body: String(turn) }),
        ),
      ),
    );

    for (const [bounds, positions, hasMore] of [
      [{}, range(12, 61), true],
      [{ before: 12 }, range(1, 11), false],
      [{ after: 10 }, range(11, 60), true],
      [{ after: 11 }, range(12, 61), false],
    ] as const)
      expect(await listPositions(owner, url, bounds)).toEqual({
        positions,
        hasMore,
      });
    const { body } = await owner.get<MessagesPage>(`${url}/messages`);
    const turns = body.messages
      .filter(({ senderId }) => senderId === owner.id)
      .map((message) => Number(message.body));
    expect(turns).toEqual(range(31 - turns.length, 30));
  });

  it("marks only the other person's messages read, up to a position", async () => {
    const { owner, seeker, adId, url } = await startConversation(app);
    await seeker.post('/api/conversations', { adId, body: 'Second' });
    await seeker.put(`${url}/read`, { position: 2 });
    expect((await owner.get(url)).body).toMatchObject({ unreadCount: 2 });
    await owner.put(`${url}/read`, { position: 1 });
    expect((await owner.get(url)).body).toMatchObject({ unreadCount: 1 });
  });

  it('does not exist for anyone else', async () => {
    const { url } = await startConversation(app);
    const stranger = await app.signIn();
    const replies = await Promise.all([
      stranger.get(url),
      stranger.get(`${url}/messages`),
      stranger.put(`${url}/read`, { position: 1 }),
      stranger.put(`${url}/block`, { blocked: true }),
    ]);
    expect(replies.map(({ status }) => status)).toEqual([404, 404, 404, 404]);
  });
});

describe('the inbox', () => {
  it('pages through every conversation once, latest first', async () => {
    const owner = await app.signIn();
    const adId = await insertAdOf(owner);
    const total = INBOX_PAGE_SIZE + 3;
    for (const turn of range(1, total)) {
      if (turn === total) app.clock.advance({ seconds: 1 });
      const seeker = await app.signIn();
      await seeker.post('/api/conversations', { adId, body: String(turn) });
    }
    const first = (await owner.get<InboxPage>('/api/conversations')).body;
    const { body: second } = await owner.get<InboxPage>('/api/conversations', {
      cursor: first.nextCursor,
    });
    const bodies = [...first.conversations, ...second.conversations].map(
      ({ lastMessage }) => Number(lastMessage?.body),
    );
    expect(bodies[0]).toBe(total);
    expect(bodies.sort((a, b) => a - b)).toEqual(range(1, total));
    expect(second).toMatchObject({ unreadTotal: total, nextCursor: null });
    const garbled = await owner.get('/api/conversations', { cursor: 'x' });
    expect(garbled.status).toBe(400);
  });
});
