import { existsSync, readdirSync, readFileSync } from 'node:fs';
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
  if (!existsSync(outbox)) return undefined;
  return readdirSync(outbox)
    .sort()
    .map((name) => readFileSync(path.join(outbox, name), 'utf8'))
    .findLast((mail) => mail.startsWith(`To: ${email.trim().toLowerCase()}\n`))
    ?.match(/code is (\d{6})/)?.[1];
}
