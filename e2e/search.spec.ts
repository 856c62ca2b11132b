import type { MarkedIds, ResultsPage } from '@flatshare/contract';
import type { Locator, Page } from '@playwright/test';
import { button } from './harness/controls.ts';
import { expect, test } from './harness/test.ts';

const LEEDS = '/search?bbox=-1.7,53.7,-1.4,53.9';

function total(page: Page): Locator {
  return page.getByTestId('results-total');
}

function cards(page: Page): Locator {
  return page.getByTestId('ad-card').filter({ visible: true });
}

async function pickPlace(page: Page, typed: string): Promise<void> {
  await page.getByRole('textbox').fill(typed);
  await page.keyboard.press('Enter');
}

test('filters by a weekly limit, shows it as a chip, and offers a way out of no results', async ({
  api,
  openApp,
}) => {
  await api.publishAd({
    overrides: { rent: { pence: 160_00, period: 'week' } },
  });
  await api.publishAd({
    overrides: { rent: { pence: 675_00, period: 'month' } },
  });
  const page = await openApp({ user: await api.signUp() });
  await button(page, /^Search an area/).click();
  await pickPlace(page, 'leeds');
  await expect(total(page)).toHaveText('2 ads');

  await button(page, 'Filters').click();
  const maximum = page.getByRole('textbox', { name: /Maximum/ });
  await maximum.fill('65o');
  await expect(page.getByText('“o” is not a digit')).toBeVisible();
  await maximum.fill('680');
  await button(page, 'Show 1 ad').click();
  await expect(cards(page)).toHaveText([/£675/]);

  await button(page, 'Remove Up to £680 pcm').click();
  await expect(total(page)).toHaveText('2 ads');

  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: 'pw' }).click();
  await maximum.fill('150');
  await expect(page.getByText('£650 pcm')).toBeVisible();
  await button(page, 'No ads match').click();
  await button(page, /^Up to £156 pw\s*1 ad$/).click();
  await expect(cards(page)).toHaveText([/£675.*about £156 pw/]);
});

test('"Suits me" drops a household at odds with the profile, and keeps one that does not say', async ({
  api,
  openApp,
}) => {
  await api.publishAd({
    overrides: { title: 'A room with smokers', smokingOk: true },
  });
  await api.publishAd({ overrides: { title: 'A room that does not say' } });
  const page = await openApp({ user: await api.signUp(), path: LEEDS });
  await button(page, 'Filters').click();
  await page.getByRole('radio', { name: 'The people' }).click();
  await page.getByRole('switch', { name: 'Suits me' }).click();
  await button(page, 'Show 1 ad').click();

  await expect(cards(page)).toHaveText([/does not say/]);
});

test('searches two areas, and sorts by the distance from my place', async ({
  api,
  openApp,
}) => {
  await api.publishAd({
    overrides: { title: 'A room in York', postcode: 'YO1 7HH' },
  });
  await api.publishAd({ overrides: { title: 'A room in Leeds' } });
  await api.publishAd({
    overrides: { title: 'A room in Belfast', postcode: 'BT7 1NN' },
  });
  const page = await openApp({ user: await api.signUp() });
  await button(page, 'Leeds').click();
  await button(page, /^Change area/).click();
  await button(page, /Add another area/).click();
  await pickPlace(page, 'york');
  await button(page, 'Show 2 ads').click();
  await expect(cards(page)).toHaveText([/in Leeds/, /in York/]);

  await button(page, 'Sort: Newest').click();
  await button(page, /^Nearest/).click();
  await pickPlace(page, 'university of york');
  await expect(cards(page).filter({ hasText: 'in York' })).toContainText(
    /\d mi straight-line from University of York/,
  );
  await expect(cards(page)).toHaveText([/in York/, /in Leeds/]);
});

test('a shared link restores the whole search for someone else', async ({
  api,
  openApp,
}) => {
  await api.publishAd();
  await api.publishAd({ overrides: { billsIncluded: false } });
  const sender = await openApp({
    user: await api.signUp(),
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await button(sender, 'Leeds').click();
  await button(sender, 'Bills included').click();
  await button(sender, 'Sort: Newest').click();
  await button(sender, 'Lowest rent').click();
  await button(sender, 'Share this search').click();
  await expect(sender.getByText('Link copied.')).toBeVisible();
  const path = await sender.evaluate<string>('navigator.clipboard.readText()');

  const page = await openApp({ user: await api.signUp(), path });
  await expect(total(page)).toHaveText('1 ad');
  for (const name of [
    /^Change area: Leeds/,
    'Remove Bills included',
    'Sort: Lowest rent',
  ]) {
    await expect(button(page, name)).toBeVisible();
  }

  await page.goto('/search?bbox=nonsense');
  await expect(page.getByText('That link is damaged')).toBeVisible();
  await expect(total(page)).toHaveText('2 ads');
});

test('a saved search counts new ads until it is opened, and can be silenced and deleted', async ({
  api,
  openApp,
}) => {
  await api.publishAd();
  const page = await openApp({ user: await api.signUp() });
  await button(page, 'Leeds').click();
  await button(page, 'Save this search').click();
  await expect(button(page, 'Remove this saved search')).toBeVisible();
  await api.publishAd({ overrides: { title: 'Published since then' } });
  await button(page, 'Back').click();

  await page.getByText('1 new').click();
  await expect(cards(page)).toHaveCount(2);
  await expect(
    cards(page).filter({ has: page.getByText('New', { exact: true }) }),
  ).toHaveText([/Published since then/]);
  await button(page, 'Back').click();
  await expect(page.getByText('1 new')).toBeHidden();

  const silenced = page.waitForResponse(
    (reply) => reply.request().postData() === '{"notify":false}',
  );
  await page.getByRole('switch').click();
  await silenced;
  await page.reload();
  await expect(page.getByRole('switch')).not.toBeChecked();
  await button(page, /^Delete saved search/).click();
  await button(page, 'Delete').click();
  await expect(page.getByText('Saved searches')).toBeHidden();
});

test('a refused hide rolls back, and rapid taps on a slow link end as the last one', async ({
  api,
  openApp,
}) => {
  const { id } = await api.publishAd();
  const user = await api.signUp();
  const page = await openApp({ user, path: LEEDS });
  await page.route('**/mark', (route) => route.fulfill({ status: 500 }), {
    times: 1,
  });
  await button(page, 'Hide').click();
  await expect(page.getByText("We couldn't hide that ad.")).toBeVisible();
  await expect(total(page)).toHaveText('1 ad');

  const link = Promise.withResolvers<void>();
  await page.route('**/mark', (route) =>
    link.promise.then(() => route.continue()),
  );
  await button(page, 'Save').click();
  await button(page, 'Hide').click();
  await expect(total(page)).toHaveText('No ads');
  await button(page, 'Undo').click();
  link.resolve();

  await expect(button(page, 'Remove from saved')).toBeVisible();
  await expect
    .poll(() => user.call<MarkedIds>('GET', 'marks'))
    .toEqual({ saved: [id], hidden: [] });
  await expect(total(page)).toHaveText('1 ad');
});

test('saved and recent ads show after a cold start with no server', async ({
  api,
  openApp,
}) => {
  await api.publishAd();
  const page = await openApp({ user: await api.signUp(), path: LEEDS });
  const saving = page.waitForResponse('**/mark');
  await button(page, 'Save').click();
  await saving;
  await cards(page).click();
  await expect(page.getByText('The people')).toBeVisible();
  await page.waitForFunction(
    'localStorage["offline-queries"]?.includes("isOnboarded")',
  );

  await page.route('**/api/**', (route) => route.abort());
  await page.goto('/');
  await expect(page.getByText("You're offline.")).toBeVisible();
  await expect(cards(page)).toHaveText([/£650/]);
  await page.goto('/saved');
  await expect(cards(page)).toHaveText([/Bright double room/]);
  await expect(button(page, 'Remove from saved')).toBeDisabled();
  await cards(page).click();
  await page.reload();
  await expect(page.getByText('The people')).toBeVisible();
  await expect(button(page, 'Message')).toBeDisabled();
});

test.describe('among many ads', () => {
  test.use({ sampleAds: 70 });

  test('pages to the last ad, and keeps its place behind an ad and the map', async ({
    api,
    openApp,
  }) => {
    const user = await api.signUp();
    const expected = await user.call<ResultsPage>('GET', 'ads');
    const page = await openApp({ user, path: '/search' });
    await expect(total(page)).toHaveText(`${expected.total} ads`);

    const end = page.getByText(`That's all ${expected.total} ads.`);
    await cards(page).first().hover();
    await expect(async () => {
      await page.mouse.wheel(0, 4000);
      await expect(end).toBeInViewport({ timeout: 300 });
    }).toPass();

    await page.mouse.click(150, 500);
    await expect(page).toHaveURL(/\/ads\//);
    await button(page, 'Back').click();
    await expect(end).toBeInViewport();
    const opened = cards(page).filter({ hasText: 'Seen' });
    await expect(opened).toBeInViewport();

    await page.getByRole('radio', { name: 'Map' }).click();
    await expect(page.getByTestId('search-map')).toBeVisible();
    await page.getByRole('radio', { name: 'List' }).click();
    await expect(opened).toBeInViewport();
  });
});
