import { run, runScript } from './lib/processes.js';
import { buildEverything, buildServer, install } from './lib/steps.js';

await runScript(async () => {
  await install();
  await (process.argv.includes('--no-web') ? buildServer() : buildEverything());
  const server = await run([
    'node',
    '--enable-source-maps',
    'backend/dist/main.js',
  ]);
  return server.code;
});
