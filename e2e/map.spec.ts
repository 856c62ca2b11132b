import type { Locator, Page } from '@playwright/test';
import { button } from './harness/controls.ts';
import { swipeLeft } from './harness/swipe.ts';
import { expect, test } from './harness/test.ts';

const LEEDS_MAP = '/search?view=map&bbox=-1.62,53.78,-1.5,53.85';

function pins(page: Page): Locator {
  return page.getByTestId('map-surface').getByRole('button');
}

function shownCard(page: Page): Locator {
  return page.locator('[data-testid="map-card"]:not([aria-hidden="true"])');
}

function monthly(pounds: number) {
  return { rent: { pence: pounds * 100, period: 'month' } } as const;
}

async function drag({
  page,
  through,
}: {
  page: Page;
  through: [number, number][];
}): Promise<void> {
  const [start, ...rest] = through;
  await page.mouse.move(...start!);
  await page.mouse.down();
  for (const [x, y] of rest) await page.mouse.move(x, y, { steps: 6 });
  await page.mouse.up();
}

async function findMiddle(locator: Locator): Promise<[number, number]> {
  const box = (await locator.boundingBox())!;
  return [box.x + box.width / 2, box.y + box.height / 2];
}

test('check 5: an ad saved from the map is in Saved, and stays so after a restart', async ({
  api,
  openApp,
}) => {
  const ad = await api.publishAd();
  const user = await api.signUp();
  const page = await openApp({ user, path: LEEDS_MAP });

  await button(page, '£650 a month').click();
  const saved = page.waitForResponse(`**/ads/${ad.id}/mark`);
  await button(page, 'Save').click();
  await expect(button(page, '£650 a month, saved')).toBeVisible();
  await saved;

  const restarted = await openApp({ user, path: LEEDS_MAP });
  await button(restarted, '£650 a month, saved').click();
  await expect(button(restarted, 'Remove from saved')).toBeVisible();
  await restarted.goto('/saved');
  await expect(restarted.getByTestId('ad-card')).toContainText('£650');
});

test('check 6: an ad hidden from the map leaves the map and the list, until unhidden', async ({
  api,
  openApp,
}) => {
  const ad = await api.publishAd();
  const page = await openApp({ user: await api.signUp(), path: LEEDS_MAP });

  await button(page, '£650 a month').click();
  const hidden = page.waitForResponse(`**/ads/${ad.id}/mark`);
  await button(page, 'Hide').click();
  await expect(pins(page)).toHaveCount(0);
  await expect(button(page, 'Undo')).toBeVisible();
  await hidden;
  await page.getByRole('radio', { name: 'List' }).click();
  await expect(page.getByTestId('results-total')).toHaveText('No ads');
  await expect(page.getByTestId('ad-card')).toHaveCount(0);

  await page.goto('/saved');
  await page.getByRole('radio', { name: 'Hidden' }).click();
  await expect(page.getByTestId('ad-card')).toContainText('£650');
  const unhidden = page.waitForResponse(`**/ads/${ad.id}/mark`);
  await button(page, 'Unhide').click();
  await unhidden;
  await page.goto(LEEDS_MAP);
  await expect(button(page, '£650 a month')).toBeVisible();
});

test('check 12: with location denied nothing prompts, and a searched city centres the map', async ({
  api,
  openApp,
}) => {
  await api.publishAd({ overrides: { postcode: 'M1 1AE' } });
  const page = await openApp({ user: await api.signUp(), permissions: [] });
  let prompts = 0;
  await page.exposeFunction('countPrompt', () => prompts++);
  await page.addInitScript(
    'navigator.geolocation.getCurrentPosition = () => countPrompt()',
  );
  await page.goto(LEEDS_MAP);
  expect(
    await page.evaluate(
      'navigator.permissions.query({ name: "geolocation" }).then(({ state }) => state)',
    ),
  ).toBe('denied');

  await expect(page.locator('[data-label="Leeds"]').first()).toBeAttached();
  await expect(button(page, 'Draw an area')).toBeVisible();
  await expect(button(page, 'Use my location')).toHaveCount(0);

  await button(page, /^Change area/).click();
  const field = page.getByRole('textbox', { name: /Town, area, postcode/ });
  await field.fill('Manchester');
  await field.press('Enter');
  await expect(button(page, '£650 a month')).toBeInViewport();
  await expect(
    page.locator('[data-label="Manchester"] canvas').first(),
  ).toBeInViewport();
  expect(prompts).toBe(0);
});

test('"Use my location" searches around the user', async ({ api, openApp }) => {
  await api.publishAd();
  const page = await openApp({
    user: await api.signUp(),
    path: '/search?view=map&bbox=-0.2,51.4,0,51.6',
    permissions: ['geolocation'],
    geolocation: { latitude: 53.815, longitude: -1.565 },
  });
  await button(page, 'Use my location').click();
  await expect(
    page.getByRole('img', { name: 'Your location' }),
  ).toBeInViewport();
  await expect(page.getByTestId('results-total')).toHaveText('1 ad');
});

test('a tap reaches all three ads at one point, and hiding one leaves two', async ({
  api,
  openApp,
}) => {
  const owner = await api.signUp();
  for (const pounds of [500, 600, 700])
    await api.publishAd({ owner, overrides: monthly(pounds) });
  const page = await openApp({ user: await api.signUp(), path: LEEDS_MAP });
  const card = shownCard(page);

  await button(page, '3 ads from £500 a month').click();
  await expect(card).toContainText('£500');
  for (const rent of ['£600', '£700']) {
    await button(page, 'Next ad').click();
    await expect(card).toContainText(rent);
  }
  await expect(page.getByText('3 of 3 here')).toBeVisible();

  await button(page, 'Hide').click();
  await expect(button(page, '2 ads from £500 a month')).toBeVisible();
  await expect(page.getByText('2 of 2 here')).toBeVisible();
  await expect(page.getByTestId('results-total')).toHaveText('2 ads');
  await button(page, 'Undo').click();
  await expect(button(page, '3 ads from £500 a month')).toBeVisible();
});

test('a finger swipes through the ads at one point, and opens the one in view', async ({
  api,
  openApp,
}) => {
  const owner = await api.signUp();
  await api.publishAd({ owner, overrides: monthly(500) });
  const dearer = await api.publishAd({ owner, overrides: monthly(600) });
  const page = await openApp({ user: await api.signUp(), path: LEEDS_MAP });
  await button(page, '2 ads from £500 a month').tap();
  await expect(shownCard(page)).toContainText('£500');

  await swipeLeft(shownCard(page));
  await expect(page.getByText('2 of 2 here')).toBeVisible();
  await shownCard(page).tap();
  await expect(page).toHaveURL(`/ads/${dearer.id}`);
});

test('a drawn area keeps only the ads inside it, on the map and in the list', async ({
  api,
  openApp,
}) => {
  await api.publishAd();
  await api.publishAd({ overrides: { postcode: 'LS9 8AA', ...monthly(480) } });
  const page = await openApp({ user: await api.signUp(), path: LEEDS_MAP });
  await expect(pins(page)).toHaveCount(2);
  const [x, y] = await findMiddle(button(page, '£650 a month'));

  await button(page, 'Draw an area').click();
  await drag({
    page,
    through: [
      [x - 50, y - 40],
      [x + 50, y - 50],
      [x + 40, y + 40],
      [x - 40, y + 50],
    ],
  });

  await expect(button(page, 'Change area: Drawn area')).toBeVisible();
  await expect(pins(page)).toHaveText(['£650']);
  await page.getByRole('radio', { name: 'List' }).click();
  await expect(page.getByTestId('ad-card')).toHaveCount(1);
});

test('dragging from a pin pans without opening it, and the keyboard opens it', async ({
  api,
  openApp,
}) => {
  await api.publishAd();
  const page = await openApp({ user: await api.signUp(), path: LEEDS_MAP });
  const pin = button(page, '£650 a month');
  const [x, y] = await findMiddle(pin);
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + 30, y + 10, { steps: 4 });
  // Resting before letting go, so that the map does not glide on.
  await page.waitForTimeout(200);
  await page.mouse.up();
  await expect(page).not.toHaveURL(/bbox=-1\.62(,|%2C)/);
  await expect(button(page, 'Close the card')).toHaveCount(0);

  await pin.press('Enter');
  await expect(button(page, 'Close the card')).toBeVisible();
});

test.describe('with sample ads', () => {
  test.use({ sampleAds: 1000 });

  test('clusters add up to the total from the whole UK down, and only our server is called', async ({
    api,
    openApp,
    server,
  }) => {
    const page = await openApp({ user: await api.signUp() });
    const origins = new Set<string>();
    page.on('request', (request) => origins.add(new URL(request.url()).origin));
    await page.goto('/search?view=map&bbox=-9,49,2.5,61');

    async function readCounts(): Promise<number[]> {
      const labels = await pins(page)
        .getByRole('img')
        .evaluateAll((all) =>
          all.map((pin) => pin.getAttribute('aria-label') ?? ''),
        );
      return labels.map((label) => parseInt(label) || 1);
    }

    async function countUnpinned(): Promise<number> {
      const total = await page.getByTestId('results-total').innerText();
      const pinned = (await readCounts()).reduce(
        (sum, count) => sum + count,
        0,
      );
      return parseInt(total.replace(',', '')) - pinned;
    }

    for (let tap = 0; tap < 2; tap++) {
      await expect.poll(countUnpinned).toBe(0);
      const total = await page.getByTestId('results-total').innerText();
      const largest = Math.max(...(await readCounts()));
      await button(page, new RegExp(`^${largest} ads from`))
        .first()
        .dispatchEvent('click');
      await expect(page.getByTestId('results-total')).not.toHaveText(total);
    }
    await expect.poll(countUnpinned).toBe(0);
    expect([...origins].filter((origin) => origin !== 'null')).toEqual([
      server.url,
    ]);
  });
});
