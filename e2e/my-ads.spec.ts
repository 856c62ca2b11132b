import type { Page } from '@playwright/test';
import { press } from './harness/editor.ts';
import { expect, test } from './harness/test.ts';

async function pickFromMenu(page: Page, action: string): Promise<void> {
  await page.getByRole('button', { name: /^More actions/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: action }).click();
}

function confirm(page: Page, action: string): Promise<void> {
  return page
    .getByRole('alertdialog')
    .getByRole('button', { name: action })
    .click();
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
  await confirm(page, 'Mark let');
  await expect(letAd).toBeVisible();

  await press(page, 'Relist');
  await expect(page.getByRole('textbox', { name: 'Rent' })).toHaveValue('650');
  await press(page, 'Save draft');
  await pickFromMenu(page, 'Delete');
  await confirm(page, 'Delete');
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
  await confirm(upgraded, 'Boost');
  await expect(upgraded.getByTestId('own-ad')).toContainText('Boosted');
});
