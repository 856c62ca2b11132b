import { run, runScript } from './lib/processes.js';
import { buildServer, install } from './lib/steps.js';

await runScript(async () => {
  await install();
  await buildServer();
  return (
    await run(['node', 'backend/dist/cli/main.js', ...process.argv.slice(2)])
  ).code;
});
