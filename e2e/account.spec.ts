import type { Profile, ResultsPage } from '@flatshare/contract';
import { newEmail } from './harness/api.ts';
import { answerDialog, button, visibleText } from './harness/controls.ts';
import { drawPhoto } from './harness/photos.ts';
import { signInThroughWelcome } from './harness/sign-in.ts';
import { expect, test } from './harness/test.ts';

test('check 1: a first sign-in leads through onboarding to an empty Home', async ({
  openApp,
  server,
}) => {
  const page = await openApp();
  await signInThroughWelcome({ page, server, email: newEmail() });
  await page.getByLabel('Display name').fill('Sam');
  for (const name of ['25-34', 'Student', 'No'])
    await page.getByRole('radio', { name, exact: true }).click();
  await button(page, 'Next').click();
  await page.getByRole('radio', { name: 'I need a place' }).click();
  await button(page, 'Get started').click();

  const emptyState = page.getByText('Start by searching an area.');
  const feedback = button(page, 'Feedback');
  await expect(emptyState).toBeVisible();
  await expect(feedback).toBeVisible();
  expect((await feedback.boundingBox())?.y).toBeGreaterThan(
    (await emptyState.boundingBox())?.y ?? Infinity,
  );
});

test('a link opened while signed out lands after sign-in, and survives a reload', async ({
  api,
  openApp,
  server,
}) => {
  const { email } = await api.signUp();
  const ad = await api.publishAd({
    overrides: { title: 'Attic room with a view' },
  });
  const page = await openApp({ path: `/ads/${ad.id}` });
  await signInThroughWelcome({ page, server, email });
  await expect(
    visibleText(page, 'Attic room with a view').first(),
  ).toBeVisible();
  await page.reload();
  await expect(
    visibleText(page, 'Attic room with a view').first(),
  ).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('check 10: feedback needs ten characters, and is then recorded', async ({
  api,
  openApp,
  server,
}) => {
  const page = await openApp({ user: await api.signUp() });
  await button(page, 'Feedback').click();
  await page.getByLabel('Your feedback').fill('Hello');
  await button(page, 'Send feedback').click();
  await expect(page.getByText('Write at least 10 characters.')).toBeVisible();

  await page.getByLabel('Your feedback').fill('The map is very good');
  const chooser = page.waitForEvent('filechooser');
  await button(page, /Add a screenshot/).click();
  await (await chooser).setFiles(await drawPhoto(0));
  await expect(button(page, 'Remove screenshot')).toBeVisible();
  await button(page, 'Send feedback').click();
  await expect(page.getByRole('status')).toHaveText(
    'Thank you. Your feedback has been sent.',
  );
  expect(
    await server.sql('SELECT body, app_version, screenshot_key FROM feedback'),
  ).toEqual([
    {
      body: 'The map is very good',
      app_version: expect.stringMatching(/^\d+\.\d+\.\d+$/),
      screenshot_key: expect.any(String),
    },
  ]);
});

test('a report is recorded, and its text is not dropped without a question', async ({
  api,
  openApp,
  server,
}) => {
  const ad = await api.publishAd();
  const page = await openApp({
    user: await api.signUp(),
    path: `/ads/${ad.id}/report`,
  });
  await page
    .getByLabel('Anything we should know')
    .fill('Asks for money first.');
  await button(page, 'Back').click();
  await answerDialog(page, 'Keep editing');
  await page.getByRole('radio', { name: 'Scam' }).click();
  await button(page, 'Send report').click();
  await expect(page.getByRole('status')).toContainText('report has been sent');
  expect(await server.sql('SELECT reason, note FROM report')).toEqual([
    { reason: 'scam', note: 'Asks for money first.' },
  ]);
});

test('the profile, its photo and the notification toggles are saved', async ({
  api,
  openApp,
}) => {
  const user = await api.signUp();
  const page = await openApp({ user, path: '/account' });
  await page.getByRole('switch', { name: 'New messages' }).click();
  await page.getByRole('switch', { name: 'going stale' }).click();
  await button(page, 'Edit profile').click();
  await page.getByLabel('Display name').fill('Siân');
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a photo').click();
  await (await chooser).setFiles(await drawPhoto(1));
  await expect(button(page, 'Change photo')).toBeVisible();
  await button(page, 'Save').click();
  await expect(visibleText(page, 'Siân')).toBeVisible();
  expect(await user.call<Profile>('GET', 'profile')).toMatchObject({
    photoUrl: expect.any(String),
    notifications: { messages: false, staleAds: false, savedSearches: true },
  });
});

test('signing out ends the token and leaves nothing personal behind', async ({
  api,
  openApp,
}) => {
  const user = await api.signUp();
  const ad = await api.publishAd();
  await user.call('PUT', `ads/${ad.id}/mark`, { mark: 'saved' });
  const page = await openApp({ user, path: `/ads/${ad.id}` });
  async function readStorage(): Promise<string> {
    return JSON.stringify(await page.context().storageState());
  }
  await expect.poll(readStorage).toContain(ad.id);
  await page.goto('/account');
  await button(page, /^Sign out/).click();
  await answerDialog(page, 'Sign out');
  await expect(page.getByLabel('E-mail address')).toBeVisible();
  for (const personal of [user.token, user.email, ad.id])
    await expect.poll(readStorage).not.toContain(personal);
  await expect(user.call('GET', 'profile')).rejects.toThrow('401');
});

test('check 11: a deletion request signs out and takes the ad out of search', async ({
  api,
  openApp,
  server,
}) => {
  const [owner, seeker] = [await api.signUp(), await api.signUp()];
  await api.publishAd({ owner });
  expect((await seeker.call<ResultsPage>('GET', 'ads')).total).toBe(1);

  const page = await openApp({ user: owner, path: '/account' });
  const otherDevice = await openApp({ user: owner });
  await expect(otherDevice.getByRole('tab', { name: 'Home' })).toBeVisible();
  await button(page, 'Request data deletion').click();
  await answerDialog(page, 'Delete my data');

  await expect(page.getByLabel('E-mail address')).toBeVisible();
  await expect(otherDevice.getByLabel('E-mail address')).toBeVisible();
  expect((await seeker.call<ResultsPage>('GET', 'ads')).total).toBe(0);
  expect(await server.sql('SELECT status FROM deletion_request')).toEqual([
    { status: 'requested' },
  ]);
});
