import { findOnPath, isExecutable } from './paths.js';

const COMMANDS = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
  'chrome',
];
const MACOS_APPS = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

export const NO_BROWSER_ADVICE =
  'no Chromium or Chrome was found; install one, or set CHROME_PATH to it';

/** @returns {string | undefined} */
export function findBrowser() {
  return (
    process.env.CHROME_PATH ||
    (COMMANDS.map(findOnPath).find(Boolean) ?? MACOS_APPS.find(isExecutable))
  );
}
