import type { Page } from '@playwright/test';
import { answerDialog, button } from './harness/controls.ts';
import { addPhotos, choose, fill, press } from './harness/editor.ts';
import { expect, test } from './harness/test.ts';

async function pickFromMenu(page: Page, action: string): Promise<void> {
  await page.getByRole('button', { name: /^More actions/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

test('an owner pauses, resumes, lets, deletes and relists', async ({
  api,
  openApp,
}) => {
  const owner = await api.signUp();
  const { title } = await api.publishAd({ owner });
  const page = await openApp({ user: owner, path: '/my-ads' });
  const letAd = page.getByRole('button', { name: `${title}, Let` });

  await press(page, 'Pause');
  await expect(
    page.getByRole('button', { name: `${title}, Paused` }),
  ).toBeVisible();
  await press(page, 'Resume');
  await expect(
    page.getByRole('button', { name: `${title}, Live` }),
  ).toBeVisible();
  await pickFromMenu(page, 'Mark let');
  await answerDialog(page, 'Mark let');
  await expect(letAd).toBeVisible();

  await press(page, 'Relist');
  await expect(page.getByRole('textbox', { name: 'Rent' })).toHaveValue('650');
  await press(page, 'Save draft');
  await pickFromMenu(page, 'Delete');
  await answerDialog(page, 'Delete');
  await expect(letAd).toHaveCount(0);
  await expect(
    page.getByRole('button', { name: `${title}, Draft` }),
  ).toBeVisible();
});

test('an ad near its pause is confirmed in one tap, and Boost needs premium', async ({
  api,
  openApp,
}) => {
  const owner = await api.signUp();
  const { id } = await api.publishAd({ owner });
  await api.ageAd({ adId: id, hours: 55 * 24 });
  const page = await openApp({ user: owner, path: '/my-ads' });
  await expect(page.getByText('Pauses in 5 days')).toBeVisible();
  await press(page, 'Still available');
  await expect(page.getByText('Pauses in 5 days')).toHaveCount(0);

  await pickFromMenu(page, 'Boost');
  await expect(page).toHaveURL(/upgrade$/);
  await api.makePremium(owner);
  const upgraded = await openApp({ user: owner, path: '/my-ads' });
  await pickFromMenu(upgraded, 'Boost');
  await answerDialog(upgraded, 'Boost');
  await expect(upgraded.getByTestId('own-ad')).toContainText('Boosted');
});

test('a second room starts from the first, and each ad then shows the other', async ({
  api,
  openApp,
}) => {
  const owner = await api.signUp();
  const first = await api.publishAd({ owner });
  const page = await openApp({ user: owner, path: '/my-ads' });
  await pickFromMenu(page, 'Add another room');
  await fill(page, 'Rent', '480');
  await press(page, 'No deposit');
  await press(page, 'Next');
  await choose(page, 'Room size', 'Single');
  await press(page, 'Now');
  await press(page, 'Next');
  await addPhotos(page, 1);
  await fill(page, 'Title', 'Snug single at the back');
  await press(page, 'Publish');
  await button(page, /^Snug single at the back, Live/).click();
  await expect(page.getByText('Other rooms in')).toBeVisible();

  const seeker = await api.signUp();
  expect(await seeker.call('GET', `ads/${first.id}`)).toMatchObject({
    otherRooms: [{ title: 'Snug single at the back', rentPcm: 480_00 }],
  });
});

test('Share copies a link that opens the ad for someone else', async ({
  api,
  openApp,
}) => {
  const owner = await api.signUp();
  const { title } = await api.publishAd({ owner });
  const page = await openApp({
    user: owner,
    path: '/my-ads',
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  // Chrome has a share sheet on some systems, and a test cannot answer it.
  await page.evaluate(() =>
    Reflect.deleteProperty(Navigator.prototype, 'share'),
  );
  await pickFromMenu(page, 'Share');
  await expect(page.getByRole('status')).toContainText('copied');
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const friend = await openApp({ user: await api.signUp(), path: link });
  await expect(friend.getByText(String(title))).toBeVisible();
});
