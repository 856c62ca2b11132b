import { cpSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fromRoot, ROOT } from './lib/paths.js';
import { runQuietly, runScript, ScriptError } from './lib/processes.js';
import { withProgress } from './lib/progress.js';
import { build, install } from './lib/steps.js';

/** What the server reads, beside its dependencies. */
const RUNTIME_PATHS = [
  'backend/package.json',
  'backend/dist',
  'backend/src/db/migrations',
  'backend/place-tables',
  'frontend/dist',
];

/** Sharp is native, so the package names it as a dependency and each machine gets its own. */
const NATIVE_PACKAGES = /^(sharp|@img)$/;
const UNUSED_AT_RUNTIME = /^(\.bin|\.pnpm|@types)$|\.(d\.[cm]?ts|map)$/;

/** npm runs `prepare` when it packs or installs from git, and also on a plain install here. */
function isPlainInstall() {
  const {
    npm_command: command = '',
    npm_config_user_agent: agent = '',
    INIT_CWD = ROOT,
  } = process.env;
  const isRunHere = !path.relative(ROOT, INIT_CWD).startsWith('..');
  return (
    !agent.startsWith('npm/') ||
    (isRunHere && !['pack', 'publish'].includes(command))
  );
}

function assertOneSharp() {
  const [own, backend] = ['package.json', 'backend/package.json'].map(
    (file) =>
      JSON.parse(readFileSync(fromRoot(file), 'utf8')).dependencies.sharp,
  );
  if (own !== backend) {
    throw new ScriptError(
      `package.json needs sharp ${backend}, as the backend has, not ${own}.`,
    );
  }
}

async function assemble() {
  rmSync(fromRoot('release'), { recursive: true, force: true });
  for (const entry of RUNTIME_PATHS) {
    cpSync(fromRoot(entry), fromRoot('release', entry), { recursive: true });
  }
  const staging = mkdtempSync(path.join(tmpdir(), 'flatshare-release-'));
  try {
    const deploy =
      'pnpm --filter @flatshare/backend deploy --prod --config.node-linker=hoisted';
    await runQuietly([...deploy.split(' '), staging]);
    // Copied, because pnpm makes hard links and npm drops those from a tarball.
    cpSync(
      path.join(staging, 'node_modules'),
      fromRoot('release/backend/node_modules'),
      {
        recursive: true,
        filter: (source) =>
          ![NATIVE_PACKAGES, UNUSED_AT_RUNTIME].some((unwanted) =>
            unwanted.test(path.basename(source)),
          ),
      },
    );
  } finally {
    rmSync(staging, { recursive: true, force: true });
  }
}

await runScript(async () => {
  if (process.argv.includes('--if-packing') && isPlainInstall()) return;
  assertOneSharp();
  await install();
  await build();
  await withProgress('Assembling release/', assemble);
});
