import { defineConfig } from '@playwright/test';
import { findBrowser, NO_BROWSER_ADVICE } from '../scripts/lib/browser.js';

const executablePath = findBrowser();
if (!executablePath) throw new Error(`Cannot run: ${NO_BROWSER_ADVICE}.`);

export default defineConfig({
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: process.env.CI ? 2 : 1,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath,
    },
  },
});
