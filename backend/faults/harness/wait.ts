import { setTimeout as sleep } from 'node:timers/promises';

/** Only a hang takes this long, however busy the machine. */
export const PATIENCE_MS = 180_000;

export async function waitUntil(
  what: string,
  isMet: () => unknown,
): Promise<void> {
  const deadline = Date.now() + PATIENCE_MS;
  for (let pause = 1; !(await isMet()); pause = Math.min(pause + 0.1, 50)) {
    if (Date.now() > deadline) throw new Error(`Never happened: ${what}`);
    await sleep(pause);
  }
}
