import type { Conversation, ResultsPage } from '@flatshare/contract';
import type { Page } from '@playwright/test';
import type { Api, User } from './harness/api.ts';
import { answerDialog, button, visibleText } from './harness/controls.ts';
import { expect, test } from './harness/test.ts';

const QUESTION = 'Is the room still free?';
const BANNER = "You're offline.";

async function startTalking(
  api: Api,
): Promise<{ seeker: User; owner: User; adId: string; path: string }> {
  const seeker = await api.signUp({ displayName: 'Asha' });
  const owner = await api.signUp({ displayName: 'Ben' });
  const { id: adId } = await api.publishAd({
    owner,
    overrides: { title: 'Attic room with a view' },
  });
  await api.ageAd({ adId });
  const { id } = await seeker.call<Conversation>('POST', 'conversations', {
    adId,
    body: 'Hello',
  });
  return { seeker, owner, adId, path: `/thread/${id}` };
}

async function send(page: Page, text: string): Promise<void> {
  await page.getByLabel('Write a message').fill(text);
  await button(page, 'Send').click();
}

test('check 7: a new ad sends a free user to Upgrade, and a premium user can write', async ({
  api,
  openApp,
  server,
}) => {
  const { id: adId } = await api.publishAd();
  await api.ageAd({ adId, hours: 1 });
  const page = await openApp({
    user: await api.signUp(),
    path: `/ads/${adId}`,
  });
  await button(page, 'Message').click();
  await expect(page.getByRole('heading', { name: 'Upgrade' })).toBeVisible();

  await button(page, /^Get Premium/).click();
  await button(page, 'Message').click();
  await send(page, QUESTION);
  await expect(page).toHaveURL(/\/thread\/[\w-]+$/);
  await expect(visibleText(page, QUESTION)).toBeVisible();
  expect(await server.sql('SELECT body FROM message')).toEqual([
    { body: QUESTION },
  ]);
});

test.describe('with sample ads', () => {
  test.use({ sampleAds: 20 });

  test('writing to one says that nobody will reply, after a reload too', async ({
    api,
    openApp,
  }) => {
    const user = await api.signUp();
    const { ads } = await user.call<ResultsPage>(
      'GET',
      'ads?canContactNow=true',
    );
    const page = await openApp({ user, path: `/ads/${ads[0]?.id}` });
    await button(page, 'Message').click();
    await expect(page).toHaveURL(/thread/);
    await page.reload();
    await expect(page.getByText('Nobody will reply')).toBeVisible();
    await send(page, QUESTION);
    await expect(
      page.getByText('Nobody reads its messages').last(),
    ).toBeVisible();
  });
});

test('check 8: a message reaches the other browser within 3 seconds', async ({
  api,
  openApp,
}) => {
  const { seeker, owner, path } = await startTalking(api);
  const asha = await openApp({ user: seeker, path });
  const ben = await openApp({ user: owner });
  await ben.getByRole('tab', { name: 'Messages, 1 unread' }).click();
  await button(ben, /^Asha.*1 unread$/).click();
  await expect(button(ben, 'Block')).toBeVisible();

  await send(asha, QUESTION);
  await expect(visibleText(ben, QUESTION)).toBeVisible({ timeout: 3000 });
  await button(ben, 'Back').click();
  await expect(
    ben.getByRole('tab', { name: 'Messages', exact: true }),
  ).toBeVisible();
});

test('blocking closes the thread for the other person at once, until it is lifted', async ({
  api,
  openApp,
}) => {
  const { seeker, owner, path } = await startTalking(api);
  const asha = await openApp({ user: seeker, path });
  const ben = await openApp({ user: owner, path });
  await button(ben, 'Block').click();
  await answerDialog(ben, 'Block');
  await expect(asha.getByText("You can't message this user.")).toBeVisible();
  await button(ben, 'Unblock').click();
  await expect(asha.getByLabel('Write a message')).toBeVisible();
});

test('a drop before the acknowledgement leaves one copy, and what was missed arrives', async ({
  api,
  openApp,
  server,
}) => {
  const { seeker, adId, owner, path } = await startTalking(api);
  const ben = await openApp({ user: owner });
  let isDown = false;
  await ben.routeWebSocket(/\/api\/socket/, (browserSide) => {
    if (isDown) return browserSide.close();
    browserSide.connectToServer().onMessage((frame) => {
      isDown ||= String(frame).includes('Yes it is');
      if (isDown) void browserSide.close();
      else browserSide.send(frame);
    });
  });
  await ben.goto(path);
  await send(ben, 'Yes it is');
  await expect(ben.getByText('Not sent.')).toBeVisible();
  await seeker.call('POST', 'conversations', { adId, body: 'Can I view it?' });

  await ben.routeWebSocket(
    /\/api\/socket/,
    (browserSide) => void browserSide.connectToServer(),
  );
  await expect(visibleText(ben, 'Can I view it?')).toBeVisible({
    timeout: 40_000,
  });
  await expect(visibleText(ben, 'Yes it is')).toHaveCount(1);
  await expect(ben.getByText('Not sent.')).toBeHidden();
  expect(await server.sql('SELECT 1 FROM message')).toHaveLength(3);
});

test('check 9: offline, Saved shows from the cache and nothing can be sent', async ({
  api,
  openApp,
}) => {
  const { seeker, adId } = await startTalking(api);
  await seeker.call('PUT', `ads/${adId}/mark`, { mark: 'saved' });
  const page = await openApp({ user: seeker });
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState()))
    .toContain('Attic room');

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Saved' }).click();
  await expect(page.getByText(BANNER)).toBeVisible();
  await expect(button(page, /Attic room with a view/).first()).toBeVisible();
  await page.getByRole('tab', { name: 'Messages' }).click();
  await button(page, /^Ben/).click();
  await page.getByLabel('Write a message').fill(QUESTION);
  await expect(button(page, 'Send')).toBeDisabled();

  await page.context().setOffline(false);
  await expect(page.getByText(BANNER)).toBeHidden();
  await button(page, 'Send').click();
  await expect
    .poll(async () => JSON.stringify(await seeker.call('GET', 'conversations')))
    .toContain(QUESTION);
});

test('with the server unreachable, a cold start stays signed in and shows Saved', async ({
  api,
  openApp,
}) => {
  const { seeker, adId } = await startTalking(api);
  await seeker.call('PUT', `ads/${adId}/mark`, { mark: 'saved' });
  const page = await openApp({ user: seeker, path: '/saved' });
  await expect
    .poll(async () => JSON.stringify(await page.context().storageState()))
    .toContain('Attic room');

  await page.route('**/api/**', (route) => route.abort());
  await page.routeWebSocket(/\/api\/socket/, (socket) => socket.close());
  await page.reload();
  await expect(page.getByText(BANNER)).toBeVisible();
  await expect(button(page, /Attic room with a view/).first()).toBeVisible();

  await page.unroute('**/api/**');
  await expect(page.getByText(BANNER)).toBeHidden();
});
