import { button, visibleText } from './harness/controls.ts';
import { swipeLeft } from './harness/swipe.ts';
import { expect, test } from './harness/test.ts';

test('photos swipe on the ad, and again at full screen from the same one', async ({
  api,
  openApp,
}) => {
  const { id } = await api.publishAd({ photoCount: 3 });
  const page = await openApp({ user: await api.signUp(), path: `/ads/${id}` });

  await swipeLeft(button(page, /photo 1 of 3/i));
  await expect(visibleText(page, '2 / 3')).toBeVisible();
  await button(page, /photo 2 of 3/i).click();
  await expect(button(page, 'Close')).toBeVisible();
  await swipeLeft(page.getByRole('img', { name: /photo 2 of 3/i }));
  await expect(visibleText(page, '3 / 3')).toBeVisible();
});

test('an ad says how far it is from my place', async ({ api, openApp }) => {
  await api.publishAd();
  const page = await openApp({ user: await api.signUp(), path: '/search' });
  await button(page, 'Sort: Newest').click();
  await button(page, /^Nearest/).click();
  await page.getByRole('textbox').fill('university of leeds');
  await page.keyboard.press('Enter');
  await page.getByTestId('ad-card').click();

  await expect(page.getByText('Where it is')).toBeVisible();
  await expect(
    page
      .getByText(/^0\.\d mi straight-line from University of Leeds$/)
      .filter({ visible: true }),
  ).toBeVisible();
});
