import type { Locator, Page } from '@playwright/test';
import { expectAccessible } from './harness/accessibility.ts';
import { newEmail } from './harness/api.ts';
import { button } from './harness/controls.ts';
import { goToStep, press, writeRoomAd } from './harness/editor.ts';
import { expect, test } from './harness/test.ts';

async function check(landmark: Locator): Promise<void> {
  await expect(landmark).toBeVisible();
  await expectAccessible(landmark.page());
}

function heading(page: Page, name: string): Locator {
  return page.getByRole('heading', { name, exact: true });
}

test.describe('accessible in light and dark, at 320 wide', () => {
  const look = { viewport: { width: 320, height: 640 } };

  test('signing in, posting and My ads', async ({ openApp, server }) => {
    test.slow();
    const page = await openApp({ ...look, path: '/my-ads' });
    const email = newEmail();
    await check(page.getByLabel('E-mail address'));
    await page.getByLabel('E-mail address').fill(email);
    await press(page, 'Send me a code');
    await check(page.getByLabel('Six-digit code'));
    await page.getByLabel('Six-digit code').fill(server.findCode(email) ?? '');
    await press(page, 'Sign in');
    await press(page, 'Next');
    await check(page.getByText('Choose your age band.'));
    await page.getByLabel('Display name').fill('Sam');
    for (const name of ['25-34', 'Student', 'No'])
      await page.getByRole('radio', { name, exact: true }).click();
    await press(page, 'Next');
    await check(button(page, 'Get started'));
    await press(page, 'Get started');

    await check(page.getByText('Have a room or a home to let?'));
    await press(page, 'Post an ad');
    await goToStep(page, 'Photos');
    await press(page, 'Publish');
    await check(page.getByRole('dialog'));
    await button(page.getByRole('dialog'), 'Close').click();
    await goToStep(page, 'Type');
    await writeRoomAd(page);
    for (const step of ['Type', 'Where', 'Rent', 'Details', 'Photos']) {
      await goToStep(page, step);
      await expectAccessible(page);
    }
    await press(page, 'Preview');
    await check(button(page, 'Keep editing'));
    await press(page, 'Publish');
    await check(page.getByTestId('own-ad'));
    await button(page, /^More actions/).click();
    await check(page.getByRole('dialog'));
    await button(page, /^Delete/).click();
    await check(page.getByRole('alertdialog'));
  });

  test('messages, forms and the account', async ({ api, openApp }) => {
    test.slow();
    const [user, seeker] = [await api.signUp(), await api.signUp()];
    const own = await api.publishAd({ owner: user });
    const other = await api.publishAd();
    await api.ageAd({ adId: own.id });
    await seeker.call('POST', 'conversations', { adId: own.id, body: 'Hi' });
    await seeker.call('PUT', 'room-wanted/mine', {
      areas: [{ label: 'Leeds', bbox: [-1.7, 53.7, -1.4, 53.9] }],
      budgetPcm: 700_00,
      moveIn: '2026-09-01',
      stayMonths: 12,
      text: 'A quiet double room, please.',
    });

    const page = await openApp({ ...look, user, path: '/messages' });
    await check(button(page, /^Test user/));
    await button(page, /^Test user/).click();
    await check(page.getByText('Today'));
    for (const [path, landmark] of [
      [`/thread?adId=${other.id}`, button(page, /^Bright double room/)],
      [`/upgrade?adId=${other.id}`, page.getByText(/^That ad is new/)],
      [`/ads/${other.id}/report`, button(page, 'Send report')],
      ['/feedback', button(page, 'Send feedback')],
      ['/room-wanted', button(page, 'Post room wanted')],
      ['/rooms-wanted', button(page, 'Message Test')],
      ['/account/profile', heading(page, 'Edit profile')],
      ['/account/data-sources', heading(page, 'Data sources')],
      ['/account', heading(page, 'Account')],
    ] as const) {
      await page.goto(path);
      await check(landmark);
    }
    await page.context().setOffline(true);
    await check(page.getByText("You're offline."));
  });
});
