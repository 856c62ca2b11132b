import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

const POLL_MS = 100;

/**
 * @param {{ url: string, hasExited: () => boolean }} server
 * @returns {Promise<boolean>} False if it exits or takes over two minutes.
 */
export async function waitUntilHealthy({ url, hasExited }) {
  const deadline = Date.now() + 120_000;
  while (!hasExited() && Date.now() < deadline) {
    const response = await fetch(`${url}/api/health`).catch(() => undefined);
    if (response?.ok) return true;
    await sleep(POLL_MS);
  }
  return false;
}

/**
 * The newest sign-in code that was mailed to `email`.
 * @param {{ outbox: string, email: string }} options
 * @returns {string | undefined}
 */
export function readMailedCode({ outbox, email }) {
  return readdirSync(outbox)
    .map((name) => path.join(outbox, name))
    .sort((one, other) => statSync(other).mtimeMs - statSync(one).mtimeMs)
    .map((file) => readFileSync(file, 'utf8'))
    .find((mail) => mail.split(/[\s<>]/).includes(email.trim().toLowerCase()))
    ?.match(/(?<![\w.-])\d{6}(?![\w@-])/)?.[0];
}
