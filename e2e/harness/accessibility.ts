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
  const { violations } = await new AxeBuilder({ page })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}

/** Checks what is on screen with axe, and the size of its controls. It looks again while something is still fading in. */
export async function expectAccessible(page: Page): Promise<void> {
  await expect
    .poll(async () => [
      ...(await findViolations(page)),
      ...(await findSmallControls(page)),
    ])
    .toEqual([]);
}
