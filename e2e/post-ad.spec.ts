import type { MyAds } from '@flatshare/contract';
import {
  addPhotos,
  choose,
  fill,
  goToStep,
  press,
  ROOM_TITLE,
  writeRoomAd,
} from './harness/editor.ts';
import { expect, test } from './harness/test.ts';

test('check 2: a published room is live, and a second account finds it', async ({
  api,
  openApp,
}) => {
  const owner = await api.signUp();
  const page = await openApp({ user: owner, path: '/my-ads' });
  await press(page, 'Post an ad');
  await writeRoomAd(page);
  await page.getByRole('button', { name: 'Publish' }).dblclick();

  await expect(
    page.getByRole('button', { name: `${ROOM_TITLE}, Live` }),
  ).toBeVisible();
  const { ads } = await owner.call<MyAds>('GET', 'ads/mine');
  expect(ads).toMatchObject([
    { status: 'live', rentPcm: 650_00, photos: [{}, {}] },
  ]);

  const seeker = await openApp({ user: await api.signUp() });
  await seeker.getByRole('button', { name: /^Search an area/ }).click();
  await seeker.getByLabel('Town, area, postcode').fill('LS6');
  await seeker.keyboard.press('Enter');
  await seeker.getByRole('button', { name: ROOM_TITLE }).click();
  await expect(
    seeker.getByRole('button', { name: /^Photo 1 of 2/ }),
  ).toBeVisible();
  await expect(
    seeker.getByRole('heading', { name: 'The people' }),
  ).toBeVisible();
  await expect(seeker.getByText('LS6 1AN')).toHaveCount(0);
});

test('check 3: £150 a week is stored and shown as £650 pcm', async ({
  api,
  openApp,
}) => {
  const owner = await api.signUp();
  const page = await openApp({ user: owner, path: '/post' });
  await goToStep(page, 'Rent');
  await choose(page, 'Rent period', 'Per week');
  await fill(page, 'Rent', '150');
  await expect(page.getByText('Shown as £650 pcm')).toBeVisible();

  await press(page, 'Save draft');
  await expect(page.getByTestId('own-ad')).toContainText('£650 pcm');
  await expect
    .poll(() => owner.call<MyAds>('GET', 'ads/mine'))
    .toMatchObject({ ads: [{ rentPcm: 650_00, rentPw: 150_00 }] });
});

test('check 4: an unknown postcode shows the error and disables Next', async ({
  api,
  openApp,
}) => {
  const page = await openApp({ user: await api.signUp(), path: '/post' });
  const next = page.getByRole('button', { name: 'Next' });
  await next.click();
  await fill(page, 'Postcode', 'ZZ9 9ZZ');
  await expect(page.getByText("We couldn't find that postcode.")).toBeVisible();
  await expect(next).toBeDisabled();

  await fill(page, 'Postcode', 'LS6 IAN');
  await expect(page.getByText('We read that as LS6 1AN.')).toBeVisible();
  await expect(next).toBeEnabled();
});

test('a landlord publishes a whole flat in Glasgow', async ({
  api,
  openApp,
}) => {
  const page = await openApp({ user: await api.signUp(), path: '/post' });
  await page.getByRole('radio', { name: 'A whole property' }).click();
  await choose(page, 'Type of property', 'Flat');
  await choose(page, 'Bedrooms', '3');
  await press(page, 'Next');
  await fill(page, 'Postcode', 'G12 8QQ');
  await fill(page, 'Landlord registration number', '123456/260/12345');
  await press(page, 'Next');
  await fill(page, 'Total rent', '£1,350');
  await press(page, 'No deposit');
  await choose(page, 'Are all bills included?', 'Some or none');
  await press(page, 'Next');
  await expect(page.getByText('How many people live there?')).toHaveCount(0);
  await choose(page, 'Council tax band', 'D');
  await press(page, 'Now');
  await goToStep(page, 'Photos');
  await addPhotos(page, 1);
  await fill(page, 'Title', 'Top-floor tenement flat');
  await fill(
    page,
    'Description',
    'Three double bedrooms and a dining kitchen.',
  );

  await press(page, 'Publish');
  await page.getByRole('button', { name: /^Give the EPC band/ }).click();
  await expect(page.getByText('Energy rating (EPC)')).toBeInViewport();
  await choose(page, 'Energy rating (EPC)', 'C');
  await press(page, 'Next');
  await press(page, 'Preview');
  await expect(page.getByText('£450 a bedroom')).toBeVisible();
  await expect(page.getByText('123456/260/12345')).toBeVisible();
  await press(page, 'Publish');
  await expect(
    page.getByRole('button', { name: 'Top-floor tenement flat, Live' }),
  ).toBeVisible();
});
