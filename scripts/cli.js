import { runScript } from './lib/processes.js';
import { buildServer, install, runServer } from './lib/steps.js';

await runScript(async () => {
  await install();
  await buildServer();
  return runServer({ args: process.argv.slice(2) });
});
