import type { Locator } from '@playwright/test';
import { expectAccessible } from './harness/accessibility.ts';
import { button } from './harness/controls.ts';
import { expect, test } from './harness/test.ts';

for (const colorScheme of ['light', 'dark'] as const) {
  test(`a seeker's screens are accessible in ${colorScheme}`, async ({
    api,
    openApp,
  }) => {
    test.slow();
    const owner = await api.signUp();
    await api.publishAd({ owner, photoCount: 2 });
    await api.publishAd({ owner, photoCount: 2 });
    const page = await openApp({ user: await api.signUp(), colorScheme });
    async function check(landmark: Locator): Promise<void> {
      await expect(landmark).toBeVisible();
      await expectAccessible(page);
    }

    await check(button(page, 'Leeds'));
    await button(page, 'Leeds').click();
    await button(page, 'Save').first().click();
    await check(button(page, 'Remove from saved'));

    await button(page, 'Filters').click();
    await check(page.getByTestId('rent-slider'));
    await page.getByRole('radio', { name: 'The people' }).click();
    await check(page.getByRole('switch', { name: 'Suits me' }));
    await button(page, 'Back').click();

    await button(page, /^Change area/).click();
    await check(page.getByRole('radio', { name: '+ 40 mi' }));

    await page.goto('/search?view=map&bbox=-1.62,53.78,-1.5,53.85');
    await button(page, /^2 ads from/).click();
    await check(button(page, 'Hide'));

    await page.goto('/saved');
    await check(page.getByTestId('ad-card'));
    await page.getByTestId('ad-card').click();
    await check(page.getByText('The people'));
    await button(page, /photo 1 of 2/i).click();
    await check(button(page, 'Close'));
  });
}
