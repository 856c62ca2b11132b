import type { Locator, Page } from '@playwright/test';

export function button(scope: Page | Locator, name: string | RegExp): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function visibleText(page: Page, text: string): Locator {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function answerDialog(page: Page, name: string): Promise<void> {
  await button(page.getByRole('alertdialog'), name).click();
}
