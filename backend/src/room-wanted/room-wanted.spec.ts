import type {
  Bbox,
  Conversation,
  MyRoomWanted,
  RoomsWantedPage,
  RoomWantedInput,
} from '@flatshare/contract';
import { afterAll, beforeAll, expect, it } from '@jest/globals';
import { publishAd } from '../testing/ad-builders.ts';
import {
  buildRoomWanted,
  insertAdOf,
  startConversation,
} from '../testing/conversation-builders.ts';
import {
  startTestApp,
  type TestApp,
  type TestUser,
} from '../testing/test-app.ts';
import { ROOMS_WANTED_PAGE_SIZE } from './room-wanted.controller.ts';

const MINE = '/api/room-wanted/mine';

let app: TestApp;
beforeAll(async () => {
  app = await startTestApp();
});
afterAll(() => app.close());

async function post(user: TestUser, overrides?: Partial<RoomWantedInput>) {
  const reply = await user.put<MyRoomWanted>(MINE, buildRoomWanted(overrides));
  return reply.body.roomWanted?.id;
}

async function browse(
  user: TestUser,
  query: { bbox?: Bbox; cursor?: unknown } = {},
) {
  const { body } = await user.get<RoomsWantedPage>('/api/room-wanted', query);
  return { ids: body.items.map(({ id }) => id), cursor: body.nextCursor };
}

it('keeps one for each person, to edit and withdraw', async () => {
  const seeker = await app.signIn();
  const id = await post(seeker);
  await post(seeker, { budgetPcm: 700_00 });
  expect((await seeker.get(MINE)).body).toMatchObject({
    roomWanted: { ...buildRoomWanted({ budgetPcm: 700_00 }), id },
  });
  expect((await seeker.delete(MINE)).status).toBe(204);
  expect((await seeker.get(MINE)).body).toEqual({ roomWanted: null });
});

it('names each field that is wrong', async () => {
  const input = buildRoomWanted({ areas: [], budgetPcm: 99_99 });
  expect((await (await app.signIn()).put(MINE, input)).body).toMatchObject({
    fields: { areas: 'Add at least one area.', budgetPcm: expect.any(String) },
  });
});

it('is found under any of its areas, radius included', async () => {
  const id = await post(await app.signIn(), {
    areas: [
      { label: 'Cardiff', bbox: [-3.3, 51.4, -3.1, 51.5], radiusMiles: 0 },
      { label: 'Perth', bbox: [-3.4, 56, -3.4, 56], radiusMiles: 7 },
    ],
  });
  const advertiser = await app.signIn();
  for (const [bbox, ids] of [
    [[-3.1, 51.5, -3, 51.6], [id]],
    [[-3.09, 51.5, -3, 51.6], []],
    [[-3.5, 56.1, -3.3, 56.2], [id]],
    [[-3.5, 56.11, -3.3, 56.2], []],
  ] as [Bbox, unknown[]][])
    expect((await browse(advertiser, { bbox })).ids).toEqual(ids);
});

it('is hidden from its author and across a block', async () => {
  const { owner, seeker, url } = await startConversation(app);
  const id = await post(seeker);
  expect((await browse(seeker)).ids).not.toContain(id);
  expect((await browse(owner)).ids).toContain(id);
  await seeker.put(`${url}/block`, { blocked: true });
  expect((await browse(owner)).ids).not.toContain(id);
});

it('pages without repeats', async () => {
  const bbox: Bbox = [-6, 54.5, -5.9, 54.6];
  const areas = [{ label: 'Belfast', bbox, radiusMiles: 0 }];
  const ids = [];
  while (ids.length <= ROOMS_WANTED_PAGE_SIZE)
    ids.push(await post(await app.signIn(), { areas }));
  const advertiser = await app.signIn();
  const first = await browse(advertiser, { bbox });
  const second = await browse(advertiser, { bbox, cursor: first.cursor });
  expect([...first.ids, ...second.ids].sort()).toEqual(ids.sort());
  expect(second.cursor).toBeNull();
});

it('can be answered about your own live ad only, and a free seeker can reply at once', async () => {
  const seeker = await app.signIn();
  const owner = await app.signIn();
  const roomWantedId = await post(seeker);
  function answer(adId: string) {
    const opening = { adId, roomWantedId, body: 'I have a room.' };
    return owner.post<Conversation>('/api/conversations', opening);
  }
  const othersAdId = await insertAdOf(await app.signIn());
  expect((await answer(othersAdId)).status).toBe(404);
  const pausedId = await insertAdOf(owner, { status: 'paused' });
  expect((await answer(pausedId)).status).toBe(409);

  const { id: adId } = await publishAd({ user: owner });
  const { body: opened } = await answer(adId);
  expect(opened.otherPerson?.id).toBe(seeker.id);
  const reply = await seeker.post('/api/conversations', { adId, body: 'Yes' });
  expect(reply.body).toMatchObject({ id: opened.id });
});
