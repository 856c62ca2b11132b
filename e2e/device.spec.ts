import type { MyAds } from '@flatshare/contract';
import sharp from 'sharp';
import { fill, goToStep, press } from './harness/editor.ts';
import { expect, test } from './harness/test.ts';

test("two tabs keep each other's drafts", async ({ api, openApp }) => {
  const first = await openApp({ user: await api.signUp(), path: '/post' });
  // With no copy on the server, only the browser's storage can keep them.
  await first.context().route('**/api/ads', (route) => route.abort());
  await goToStep(first, 'Photos');
  const second = await first.context().newPage();
  await second.goto('/post');
  await goToStep(second, 'Photos');
  await fill(second, 'Title', 'Written in the second tab');
  await expect(second.getByText('Saved on this phone')).toBeVisible();
  await fill(first, 'Title', 'Written in the first tab');

  await second.goto('/my-ads');
  await expect(second.getByTestId('own-ad')).toContainText([
    'Written in the first tab',
    'Written in the second tab',
  ]);
});

test('a photo over 10 MB is resized and taken, and a transparent one gets a white ground', async ({
  api,
  openApp,
}) => {
  const owner = await api.signUp();
  const page = await openApp({ user: owner, path: '/post' });
  const clear = { r: 0, g: 0, b: 0, alpha: 0 };
  const buffer = await sharp({
    create: { width: 2400, height: 1200, channels: 4, background: clear },
  })
    .png({ compressionLevel: 0 })
    .toBuffer();
  expect(buffer.length).toBeGreaterThan(10 * 1024 * 1024);

  await goToStep(page, 'Photos');
  const chooser = page.waitForEvent('filechooser');
  await press(page, 'Add photos');
  await (
    await chooser
  ).setFiles({
    name: 'plan.png',
    mimeType: 'image/png',
    buffer: Buffer.from(buffer),
  });
  async function findPhotoUrl(): Promise<string | undefined> {
    const { ads } = await owner.call<MyAds>('GET', 'ads/mine');
    return ads[0]?.photos[0]?.url;
  }
  await expect.poll(findPhotoUrl).toBeDefined();

  const served = await page.request.get((await findPhotoUrl()) ?? '');
  const { data, info } = await sharp(await served.body())
    .raw()
    .toBuffer({ resolveWithObject: true });
  expect(info).toMatchObject({ width: 1600, height: 800 });
  expect([...data.subarray(0, 3)]).toEqual([255, 255, 255]);
});

test('the inbox and a thread show after a restart with no server', async ({
  api,
  openApp,
}) => {
  const [owner, seeker] = [await api.signUp(), await api.signUp()];
  const { id: adId } = await api.publishAd({ owner });
  await api.makePremium(seeker);
  const body = 'Is the room still free?';
  await seeker.call('POST', 'conversations', { adId, body });
  const page = await openApp({ user: owner, path: '/messages' });
  const row = page.getByRole('button', { name: body });
  await row.click();
  await expect
    .poll(() => page.evaluate(`localStorage.getItem('offline-queries')`))
    .toContain('hasOlder');

  await page.route('**/api/**', (route) => route.abort());
  await page.routeWebSocket(/socket/, (socket) => socket.close());
  await page.goto('/messages');
  await expect(page.getByText("You're offline.")).toBeVisible();
  await row.click();
  await expect(page.getByText(body).filter({ visible: true })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Send' })).toBeDisabled();
});
