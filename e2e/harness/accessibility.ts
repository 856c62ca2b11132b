import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

const TOUCH_TARGET = 44;
const CONTROLS =
  'button, input, textarea, [role=button], [role=radio], [role=checkbox], [role=switch], [role=tab]';

function findSmallControls(page: Page): Promise<string[]> {
  return page
    .locator(CONTROLS)
    .filter({ visible: true })
    .evaluateAll(
      (controls: HTMLElement[], least) =>
        controls
          .filter((it) => Math.min(it.offsetWidth, it.offsetHeight) < least)
          .map((it) => `small: ${it.ariaLabel ?? it.textContent}`),
      TOUCH_TARGET,
    );
}

async function findViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}

/** Runs axe in light and dark, and measures the controls. It looks again while something is still fading in. */
export async function expectAccessible(page: Page): Promise<void> {
  const message = `at ${page.url()}`;
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await expect.poll(() => findViolations(page), { message }).toEqual([]);
  }
  await expect.poll(() => findSmallControls(page), { message }).toEqual([]);
}
