import { runScript } from './lib/processes.js';
import { build, install } from './lib/steps.js';

await runScript(async () => {
  await install();
  await build();
});
