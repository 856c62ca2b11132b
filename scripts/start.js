import { runScript } from './lib/processes.js';
import { build, install, runServer } from './lib/steps.js';

await runScript(async () => {
  await install();
  await build();
  return runServer();
});
