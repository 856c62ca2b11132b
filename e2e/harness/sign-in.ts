import type { Page } from '@playwright/test';
import type { Server } from './server.ts';
import { expect } from './test.ts';

/** Signs in from the Welcome screen, with the code that the server mailed. */
export async function signInThroughWelcome({
  page,
  server,
  email,
}: {
  page: Page;
  server: Server;
  email: string;
}): Promise<void> {
  const earlierCode = server.findCode(email);
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await expect.poll(() => server.findCode(email)).not.toBe(earlierCode);
  await page.getByLabel('Six-digit code').fill(server.findCode(email) ?? '');
  await page.getByRole('button', { name: 'Sign in' }).click();
}
