import { once } from 'node:events';
import { watch } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { fromRoot } from './lib/paths.js';
import { runScript, STOP_SIGNAL } from './lib/processes.js';
import { build, install, runServer } from './lib/steps.js';

const SOURCES = ['contract/src', 'backend/src', 'frontend/src'];
const SETTLE_MS = 300;

await runScript(async () => {
  await install();
  let round = new AbortController();
  STOP_SIGNAL.addEventListener('abort', () => round.abort());
  for (const folder of SOURCES) {
    watch(fromRoot(folder), { recursive: true, signal: STOP_SIGNAL }, () =>
      round.abort(),
    );
  }

  while (!STOP_SIGNAL.aborted) {
    round = new AbortController();
    const { signal } = round;
    const changed = once(signal, 'abort');
    try {
      await build();
      if (!signal.aborted) await runServer({ signal });
    } catch (error) {
      console.error(error instanceof Error ? error.message : error);
    }
    if (!signal.aborted) console.error('Waiting for a file to change.');
    await changed;
    await sleep(SETTLE_MS);
  }
});
