import { randomUUID } from 'node:crypto';
import type { Notices } from '@flatshare/contract';
import { afterAll, beforeAll, expect, it } from '@jest/globals';
import { inTransaction } from '../db/index.ts';
import {
  startTestApp,
  type TestApp,
  type TestUser,
} from '../testing/test-app.ts';
import { connectSocket, nextEvent } from '../testing/test-socket.ts';
import { type NewNotice, NoticesService } from './notices.service.ts';

const SUBJECT_ID = randomUUID();

let app: TestApp;
beforeAll(async () => {
  app = await startTestApp();
});
afterAll(() => app.close());

function send(user: TestUser, ...notices: Partial<NewNotice>[]) {
  return app.get(NoticesService).send(
    notices.map((overrides) => ({
      userId: user.id,
      kind: 'saved_search_match',
      subjectId: SUBJECT_ID,
      subjectLabel: 'Leeds',
      count: 1,
      ...overrides,
    })),
  );
}

async function list(user: TestUser) {
  return (await user.get<Notices>('/api/notices')).body.notices;
}

it('adds up counts until the notice is shown, by its own user', async () => {
  const user = await app.signIn();
  await send(user, { count: 2 }, { count: 3 });
  await send(user, {});
  const ids = (await list(user)).map(({ id }) => id);
  await (await app.signIn()).post('/api/notices/shown', { ids });
  expect(await list(user)).toMatchObject([{ count: 6 }]);
  await user.post('/api/notices/shown', { ids });
  expect(await list(user)).toEqual([]);
});

it('keeps a notice that grew after the app fetched it', async () => {
  const user = await app.signIn();
  await send(user, {});
  const ids = (await list(user)).map(({ id }) => id);
  await send(user, {});
  await user.post('/api/notices/shown', { ids });
  expect(await list(user)).toHaveLength(1);
});

it.each([
  [{ notifyStaleAds: false }, ['saved_search_match']],
  [{ notifySavedSearches: false }, ['ad_expiring', 'ad_paused']],
])('obeys %j', async (toggles, kinds) => {
  const user = await app.signIn(toggles);
  await send(user, {}, { kind: 'ad_expiring' }, { kind: 'ad_paused' });
  expect((await list(user)).map(({ kind }) => kind).sort()).toEqual(kinds);
});

it('tells a connected app only of what was committed', async () => {
  const user = await app.signIn();
  const url = await app.listen();
  const socket = await connectSocket({ url, token: user.token });
  const told = nextEvent(socket, 'notice.new');
  const rolledBack = inTransaction(async () => {
    await send(user, { subjectLabel: 'Rolled back' });
    throw new Error('undo');
  });
  await expect(rolledBack).rejects.toThrow('undo');
  await inTransaction(() => send(user, { subjectLabel: 'Kept' }));
  expect(await told).toMatchObject({ subjectLabel: 'Kept', count: 1 });
});
