import type { Ad, MyAds } from '@flatshare/contract';
import {
  addPhotos,
  fill,
  goToStep,
  press,
  ROOM_TITLE,
  writeRoomAd,
} from './harness/editor.ts';
import { expect, test } from './harness/test.ts';

test('a draft comes back after a reload, with half-typed text and unsent photos', async ({
  api,
  openApp,
}) => {
  const owner = await api.signUp();
  const page = await openApp({ user: owner, path: '/post' });
  await page.route('**/photos?*', (route) =>
    route.fulfill({
      status: 400,
      json: { code: 'refused', message: 'Refused.' },
    }),
  );
  await goToStep(page, 'Photos');
  await fill(page, 'Title', 'Sunny');
  await addPhotos(page, 2);
  await expect(
    page.getByRole('button', { name: 'Retry photo 2' }),
  ).toBeVisible();

  await page.reload();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue(
    'Sunny',
  );
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(2);
  await expect(
    page.getByRole('button', { name: 'Retry photo 2' }),
  ).toBeVisible();

  await page.unrouteAll();
  await press(page, 'Retry photo 1');
  await press(page, 'Retry photo 2');
  await expect
    .poll(() => owner.call<MyAds>('GET', 'ads/mine'))
    .toMatchObject({ ads: [{ title: null, photos: [{}, {}] }] });
});

test('a draft written offline syncs once, by itself', async ({
  api,
  openApp,
}) => {
  const owner = await api.signUp();
  const page = await openApp({ user: owner, path: '/my-ads' });
  await expect(page.getByText('Have a room or a home to let?')).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline.")).toBeVisible();
  await press(page, 'Post an ad');
  await writeRoomAd(page);
  await expect(page.getByRole('button', { name: 'Publish' })).toBeDisabled();
  await press(page, 'Save draft');
  const card = page.getByTestId('own-ad');
  await expect(card).toContainText('Saved on this phone');

  await page.context().setOffline(false);
  await expect(card.getByText('Saved', { exact: true })).toBeVisible();
  expect(await owner.call<MyAds>('GET', 'ads/mine')).toMatchObject({
    ads: [
      {
        status: 'draft',
        title: ROOM_TITLE,
        postcode: 'LS6 1AN',
        photos: [{}, {}],
      },
    ],
  });
});

test('edits of a live ad wait for Save, and a stale copy asks first', async ({
  api,
  openApp,
}) => {
  const owner = await api.signUp();
  const { id } = await api.publishAd({ owner });
  const page = await openApp({ user: owner, path: '/my-ads' });
  await press(page, 'Edit');
  await goToStep(page, 'Photos');
  await fill(page, 'Title', 'Written on this phone');
  await press(page, 'Back');
  await expect(page.getByTestId('own-ad')).toContainText(
    'Changes not public yet',
  );

  await owner.call('PATCH', `ads/${id}`, { title: 'Written on another phone' });
  await press(page, 'Continue');
  await expect(
    page.getByText('This ad was changed on another device'),
  ).toBeVisible();
  expect(await owner.call<Ad>('GET', `ads/${id}`)).toMatchObject({
    title: 'Written on another phone',
  });

  await press(page, 'Keep this phone’s');
  await press(page, 'Save changes');
  await expect(
    page.getByRole('button', { name: 'Written on this phone, Live' }),
  ).toBeVisible();
});
