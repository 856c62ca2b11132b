import { randomUUID } from 'node:crypto';
import {
  BLOCKED_MESSAGE,
  type Conversation,
  conversationSchema,
  type InboxPage,
} from '@flatshare/contract';
import { afterAll, beforeAll, describe, expect, it } from '@jest/globals';
import { insertLiveAds, publishAd } from '../testing/ad-builders.ts';
import {
  insertAdOf,
  startConversation,
} from '../testing/conversation-builders.ts';
import {
  startTestApp,
  type TestApp,
  type TestUser,
} from '../testing/test-app.ts';

let app: TestApp;
beforeAll(async () => {
  app = await startTestApp();
});
afterAll(() => app.close());

function write(user: TestUser, adId: string | undefined, extra = {}) {
  return user.post<Conversation>('/api/conversations', {
    adId,
    body: 'Hello',
    ...extra,
  });
}

describe('starting a conversation', () => {
  it('shows each side the ad, the other person and the message as typed', async () => {
    const owner = await app.signIn({ displayName: 'Owner' });
    const seeker = await app.signIn({ displayName: 'Seeker' });
    const body = "<script>'; -- %_\\ 🏠 Ŵ مرحبا";
    const reply = await write(seeker, await insertAdOf(owner), { body });

    expect(reply.status).toBe(201);
    expect(conversationSchema.parse(reply.body)).toEqual(reply.body);
    expect(reply.body).toMatchObject({
      ad: { status: 'live', thumbnailUrl: expect.stringContaining('/images/') },
      otherPerson: { displayName: 'Owner' },
      lastMessage: { body, position: 1, senderId: seeker.id },
      unreadCount: 0,
    });
    expect((await owner.get('/api/conversations')).body).toMatchObject({
      conversations: [{ otherPerson: { id: seeker.id }, unreadCount: 1 }],
      unreadTotal: 1,
    });
  });

  it('works with a sample advertiser', async () => {
    const adId = await insertAdOf(await app.signIn({ isSample: true }));
    expect((await write(await app.signIn(), adId)).status).toBe(201);
  });

  it('makes one conversation from simultaneous first messages', async () => {
    const seeker = await app.signIn();
    const adId = await insertAdOf(await app.signIn());
    await Promise.all([1, 2, 3, 4].map(() => write(seeker, adId)));
    const { body } = await seeker.get<InboxPage>('/api/conversations');
    expect(body.conversations).toMatchObject([
      { lastMessage: { position: 4 } },
    ]);
  });

  it('makes one message from a repeated request', async () => {
    const seeker = await app.signIn();
    const adId = await insertAdOf(await app.signIn());
    const retry = { clientId: randomUUID() };
    const replies = await Promise.all(
      [1, 2].map(() => write(seeker, adId, retry)),
    );
    expect(replies.map(({ body }) => body.lastMessage?.position)).toEqual([
      1, 1,
    ]);
  });

  it('refuses your own ad', async () => {
    const owner = await app.signIn();
    expect(await write(owner, await insertAdOf(owner))).toMatchObject({
      status: 400,
      body: { code: 'own_ad' },
    });
  });

  it.each([
    ['paused', 409],
    ['let', 409],
    ['draft', 404],
    ['removed', 404],
  ] as const)('answers a %s ad with %i', async (status, expected) => {
    const adId = await insertAdOf(await app.signIn(), { status });
    expect((await write(await app.signIn(), adId)).status).toBe(expected);
  });

  it('goes on after the ad is let, and stays readable after it is deleted', async () => {
    const { owner, seeker, adId, url } = await startConversation(app);
    await owner.put(`/api/ads/${adId}/status`, { status: 'let' });
    expect((await write(seeker, adId)).status).toBe(201);
    await owner.delete(`/api/ads/${adId}`);
    expect((await seeker.get(url)).body).toMatchObject({
      ad: null,
      lastMessage: { position: 2 },
    });
  });
});

describe('early access', () => {
  it('admits only premium members until 72 hours have passed', async () => {
    const { id } = await publishAd({ user: await app.signIn() });
    const free = await app.signIn();
    app.clock.advance({ hours: 72, seconds: -1 });
    expect(await write(free, id)).toMatchObject({
      status: 402,
      body: { code: 'early_access' },
    });
    const premium = await app.signIn({ isPremium: true });
    expect((await write(premium, id)).status).toBe(201);
    app.clock.advance({ seconds: 1 });
    expect((await write(free, id)).status).toBe(201);
  });

  it('lets a conversation go on after the plan ends', async () => {
    const owner = await app.signIn();
    const first = await publishAd({ user: owner });
    const second = await publishAd({ user: owner });
    const premiumUntil = new Date(app.clock.now().getTime() + 1000);
    const seeker = await app.signIn({ plan: 'premium', premiumUntil });
    await write(seeker, first.id);
    app.clock.advance({ seconds: 1 });
    expect((await write(seeker, first.id)).status).toBe(201);
    expect((await write(seeker, second.id)).status).toBe(402);
  });
});

describe('the daily limit', () => {
  it('lets exactly 30 of 35 simultaneous starts through, over a rolling day', async () => {
    const seeker = await app.signIn();
    const [spareId, ...adIds] = await insertLiveAds({
      ownerId: (await app.signIn()).id,
      ads: Array.from({ length: 36 }, () => ({})),
    });
    const replies = await Promise.all(adIds.map((id) => write(seeker, id)));
    const started = replies.filter(({ status }) => status === 201);
    expect(started).toHaveLength(30);
    expect(replies.filter(({ status }) => status === 429)).toHaveLength(5);

    app.clock.advance({ hours: 24, seconds: -1 });
    expect((await write(seeker, started[0]?.body.ad?.id)).status).toBe(201);
    expect((await write(seeker, spareId)).status).toBe(429);
    app.clock.advance({ seconds: 1 });
    expect((await write(seeker, spareId)).status).toBe(201);
  });
});

describe('blocking', () => {
  it("covers the blocker's other ads and conversations, until it is lifted", async () => {
    const { owner, seeker, adId, url } = await startConversation(app);
    const discussedId = await insertAdOf(owner);
    const freshId = await insertAdOf(owner);
    await write(seeker, discussedId);

    const blocked = await owner.put(`${url}/block`, { blocked: true });
    expect(blocked.body).toMatchObject({ blockedBy: owner.id });
    for (const id of [adId, discussedId, freshId])
      expect(await write(seeker, id)).toMatchObject({
        status: 403,
        body: { code: 'blocked', message: BLOCKED_MESSAGE },
      });
    expect((await write(await app.signIn(), adId)).status).toBe(201);

    await owner.put(`${url}/block`, { blocked: false });
    for (const id of [adId, discussedId, freshId])
      expect((await write(seeker, id)).status).toBe(201);
  });

  it('cannot be lifted or taken over by the blocked person', async () => {
    const { owner, seeker, url } = await startConversation(app);
    await owner.put(`${url}/block`, { blocked: true });
    await seeker.put(`${url}/block`, { blocked: true });
    const reply = await seeker.put(`${url}/block`, { blocked: false });
    expect(reply.body).toMatchObject({ blockedBy: owner.id });
  });

  it.each(['first', 'second'])(
    'stays while either of two blocks does, when the %s is lifted',
    async (lifted) => {
      const { owner, seeker, adId, url } = await startConversation(app);
      for (const user of [owner, seeker, owner]) {
        const reply = await user.put(`${url}/block`, { blocked: true });
        expect(reply.body).toMatchObject({ blockedBy: user.id });
      }

      const [lifter, keeper] =
        lifted === 'first' ? [owner, seeker] : [seeker, owner];
      const reply = await lifter.put(`${url}/block`, { blocked: false });
      expect(reply.body).toMatchObject({ blockedBy: keeper.id });
      expect((await write(seeker, adId)).status).toBe(403);

      await keeper.put(`${url}/block`, { blocked: false });
      expect((await write(seeker, adId)).status).toBe(201);
    },
  );

  it('leaves no conversation open when it races new ones', async () => {
    const { owner, seeker, url } = await startConversation(app);
    const adIds = await insertLiveAds({ ownerId: owner.id, ads: [{}, {}, {}] });
    await Promise.all([
      ...adIds.map((id) => write(seeker, id)),
      owner.put(`${url}/block`, { blocked: true }),
    ]);
    const { body } = await owner.get<InboxPage>('/api/conversations');
    const blockers = body.conversations.map(({ blockedBy }) => blockedBy);
    expect(new Set(blockers)).toEqual(new Set([owner.id]));
  });
});
