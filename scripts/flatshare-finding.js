#!/usr/bin/env node
import { homedir } from 'node:os';
import path from 'node:path';
import { HEAP_FLAGS } from './lib/heap-flags.js';
import { fromRoot } from './lib/paths.js';
import { run, runScript } from './lib/processes.js';
import { provideNode } from './lib/toolchain.js';

await runScript(async () => {
  // The package's own folder may be read-only.
  const cache = process.env.XDG_CACHE_HOME || path.join(homedir(), '.cache');
  const nodeFolder = await provideNode(path.join(cache, 'flatshare-finding'));
  const { code } = await run(
    [
      path.join(nodeFolder, 'node'),
      ...HEAP_FLAGS,
      fromRoot('release/backend/dist/main.js'),
      ...process.argv.slice(2),
    ],
    { cwd: process.cwd() },
  );
  return code;
});
