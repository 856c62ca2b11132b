import type { MyRoomWanted } from '@flatshare/contract';
import type { Page } from '@playwright/test';
import { answerDialog, button, visibleText } from './harness/controls.ts';
import { expect, test } from './harness/test.ts';

async function pickPlace(page: Page, name: string): Promise<void> {
  const field = page.getByRole('dialog').getByRole('textbox');
  await field.fill(name);
  await field.press('Enter');
  await expect(page.getByRole('dialog')).toBeHidden();
}

test('a room wanted is posted, found by area on the same day in any time zone, answered and withdrawn', async ({
  api,
  openApp,
}) => {
  const seeker = await api.signUp({ displayName: 'Asha' });
  const owner = await api.signUp({ displayName: 'Ben' });
  await api.publishAd({
    owner,
    overrides: { title: 'Attic room with a view' },
  });

  const asha = await openApp({
    user: seeker,
    path: '/room-wanted',
    timezoneId: 'Asia/Manila',
  });
  await button(asha, 'Add an area').click();
  await pickPlace(asha, 'Leeds');
  await asha.getByLabel('Monthly budget').fill('150pw');
  await asha.getByLabel('Moving from').fill('2099-09-01');
  await asha
    .getByLabel('What are you looking for?')
    .fill('A quiet double with a desk.');
  await button(asha, 'Post room wanted').click();
  await expect(asha.getByRole('status')).toContainText('can now see');

  const inLondon = await openApp({ user: owner, path: '/rooms-wanted' });
  await expect(inLondon.getByText('From 1 Sep 2099')).toBeVisible();
  await inLondon.close();
  const ben = await openApp({
    user: owner,
    path: '/rooms-wanted',
    timezoneId: 'America/Toronto',
  });
  await button(ben, 'Anywhere in the UK').click();
  await pickPlace(ben, 'Cardiff');
  await expect(ben.getByText('Nobody is looking here yet')).toBeVisible();
  await button(ben, /^Cardiff/).click();
  await pickPlace(ben, 'Headingley');
  await expect(ben.getByText('Up to £650 pcm')).toBeVisible();
  await expect(ben.getByText('From 1 Sep 2099')).toBeVisible();

  await button(ben, 'Message Asha').click();
  await button(ben, /^Attic room/).click();
  await ben.getByLabel('Write a message').fill('Mine has a desk.');
  await button(ben, 'Send').click();
  await button(asha.getByRole('status'), 'Open').click();
  await expect(visibleText(asha, 'Mine has a desk.')).toBeVisible();

  await asha.goto('/room-wanted');
  await expect(asha.getByLabel('Moving from')).toHaveValue('2099-09-01');
  await button(asha, 'Withdraw').click();
  await answerDialog(asha, 'Withdraw');
  await expect(asha.getByRole('status')).toContainText('withdrawn');
  expect(await seeker.call<MyRoomWanted>('GET', 'room-wanted/mine')).toEqual({
    roomWanted: null,
  });
});
