import {
  existsSync,
  mkdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { fingerprint } from './fingerprint.js';
import { HEAP_FLAGS } from './heap-flags.js';
import { fromRoot, ROOT } from './paths.js';
import { run, runQuietly } from './processes.js';
import { withProgress } from './progress.js';
import { setUpToolchain } from './toolchain.js';

/**
 * @typedef {object} Step
 * @property {string} name
 * @property {string} label
 * @property {string} command
 * @property {string[]} inputs
 * @property {string} output The step runs again if this is missing.
 * @property {unknown} [settings] Whatever else shapes the output.
 */

const WORKSPACES = ['contract', 'backend', 'frontend', 'e2e', 'bench'];

/** @type {Step} */
const DEPENDENCIES = {
  name: 'dependencies',
  label: 'Installing dependencies',
  command: 'pnpm install --frozen-lockfile',
  inputs: [
    'pnpm-lock.yaml',
    'pnpm-workspace.yaml',
    ...WORKSPACES.map((workspace) => `${workspace}/package.json`),
  ],
  output: 'node_modules/.pnpm',
};

/** @type {Step} */
const CONTRACT = {
  name: 'contract',
  label: 'Building the contract',
  command: 'pnpm -C contract build',
  inputs: ['pnpm-lock.yaml', 'tsconfig.base.json', 'contract'],
  output: 'contract/dist/index.js',
};

/** @type {Step} */
const BACKEND = {
  name: 'backend',
  label: 'Building the backend',
  command: 'pnpm -C backend build',
  inputs: [
    ...CONTRACT.inputs,
    'backend/src',
    'backend/package.json',
    'backend/tsconfig.json',
    'backend/tsconfig.build.json',
  ],
  output: 'backend/dist/main.js',
};

/** @type {Step} */
const PLACES = {
  name: 'places',
  label: 'Building the postcode, place and map tables',
  command: 'pnpm -C backend build:places',
  inputs: ['backend/package.json', 'backend/src/places', 'backend/src/basemap'],
  output: 'backend/place-tables/stamp',
};

/** @type {Step} */
const WEB_APP = {
  name: 'web-app',
  label: 'Building the web app',
  command: 'pnpm -C frontend build',
  inputs: ['pnpm-lock.yaml', 'contract', 'frontend'],
  output: 'frontend/dist/index.html',
  settings: Object.entries(process.env)
    .filter(([name]) => name.startsWith('EXPO_PUBLIC_'))
    .sort(),
};

/** @param {Step} step */
async function runIfChanged({ name, label, command, output, ...sources }) {
  const stampFile = fromRoot('.toolchain', 'stamps', name);
  const stamp = fingerprint({ root: ROOT, ...sources });
  const isCurrent =
    existsSync(fromRoot(output)) &&
    existsSync(stampFile) &&
    readFileSync(stampFile, 'utf8') === stamp;
  if (isCurrent) return;

  // Removed first, so that an interrupted step never passes for a finished one.
  rmSync(stampFile, { force: true });
  await withProgress(label, () => runQuietly(command.split(' ')));
  mkdirSync(path.dirname(stampFile), { recursive: true });
  writeFileSync(stampFile, stamp);
}

export async function install() {
  await setUpToolchain();
  await runIfChanged(DEPENDENCIES);
}

export async function buildServer() {
  for (const step of [CONTRACT, BACKEND, PLACES]) await runIfChanged(step);
}

/** The server and, unless the command line has `--no-web`, the web app. */
export async function build() {
  const builds = [buildServer()];
  if (!process.argv.includes('--no-web')) builds.push(runIfChanged(WEB_APP));
  // Waits for both even if one fails, so that a next attempt never overlaps this one.
  await Promise.allSettled(builds);
  await Promise.all(builds);
}

/**
 * Serves, unless `args` name another of the backend's commands.
 * @param {import('./processes.js').RunOptions & { args?: string[] }} [options]
 */
export async function runServer({ args = [], ...options } = {}) {
  const node = [
    'node',
    ...HEAP_FLAGS,
    '--enable-source-maps',
    'backend/dist/main.js',
  ];
  return (await run([...node, ...args], options)).code;
}
