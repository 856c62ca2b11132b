import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { findOnPath, fromRoot } from './paths.js';
import { run, runQuietly, ScriptError } from './processes.js';
import { withProgress } from './progress.js';

const PNPM_VERSION = '12.31.0';
const NODE_PACKAGE = 'node@24.24.0';
const PNPM_FOLDER = fromRoot('.toolchain', `pnpm-${PNPM_VERSION}`);

/**
 * The versions that Expo supports, which the server runs on too.
 * @param {string} version Such as "22.13.0".
 */
export function isSupportedNode(version) {
  const [major = 0, minor = 0] = version.split('.').map(Number);
  return (
    (major === 22 && minor >= 13) || (major === 24 && minor >= 3) || major >= 26
  );
}

/** @param {string} folder */
function putFirstOnPath(folder) {
  process.env.PATH = `${folder}${path.delimiter}${process.env.PATH}`;
}

/** @param {string} command */
function readVersion(command) {
  return runQuietly([command, '--version']).then(
    (output) => output.trim(),
    () => undefined,
  );
}

/**
 * @param {string} folder
 * @param {string} command
 */
async function hasWorking(folder, command) {
  return (await readVersion(path.join(folder, command))) !== undefined;
}

/** The npm that started this script, which on Windows cannot be spawned by name. */
export function npmCommand() {
  const script = process.env.npm_execpath;
  return script?.endsWith('npm-cli.js') ? [process.execPath, script] : ['npm'];
}

/** @param {{ spec: string, folder: string }} options */
async function installWithNpm({ spec, folder }) {
  rmSync(folder, { recursive: true, force: true });
  mkdirSync(folder, { recursive: true });
  writeFileSync(path.join(folder, 'package.json'), '{ "private": true }\n');
  await runQuietly([...npmCommand(), 'install', '--prefix', folder, spec]);
}

/**
 * @param {string} downloads Where to keep a Node, if one has to be fetched.
 * @returns {Promise<string>} The folder that holds a supported Node.
 */
export async function provideNode(downloads) {
  if (isSupportedNode(process.versions.node)) {
    return path.dirname(process.execPath);
  }
  const folder = path.join(downloads, 'node');
  const fromConda = path.join(folder, 'bin');
  const fromNpm = path.join(folder, 'node_modules', 'node', 'bin');
  if (await hasWorking(fromConda, 'node')) return fromConda;
  if (await hasWorking(fromNpm, 'node')) return fromNpm;

  console.error(
    `This needs a newer Node than ${process.version}, and keeps its own in ${downloads}.`,
  );
  return withProgress('Fetching Node 24', async () => {
    if (findOnPath('micromamba')) {
      rmSync(folder, { recursive: true, force: true });
      const create = 'micromamba create -y -c conda-forge nodejs=24 -p';
      await run([...create.split(' '), folder], { isQuiet: true });
      if (await hasWorking(fromConda, 'node')) return fromConda;
    }
    await installWithNpm({ spec: NODE_PACKAGE, folder });
    if (await hasWorking(fromNpm, 'node')) return fromNpm;
    throw new ScriptError(
      'Could not fetch Node 24. Install it yourself, then run this again.',
    );
  });
}

async function providePnpm() {
  const folder = path.join(PNPM_FOLDER, 'node_modules', 'pnpm');
  if (await hasWorking(folder, 'pnpm')) return folder;
  const own = findOnPath('pnpm');
  if (own && (await readVersion(own)) === PNPM_VERSION) {
    return path.dirname(own);
  }
  await withProgress(`Fetching pnpm ${PNPM_VERSION} into .toolchain`, () =>
    installWithNpm({ spec: `pnpm@${PNPM_VERSION}`, folder: PNPM_FOLDER }),
  );
  return folder;
}

/** Makes `node` and `pnpm` the right versions for every command started from here on. */
export async function setUpToolchain() {
  // `npm install --global` and `npm pack --dry-run` hand these down to the installs below.
  for (const name of ['global', 'location', 'prefix', 'dry_run', 'omit']) {
    delete process.env[`npm_config_${name}`];
  }
  process.env.EXPO_NO_TELEMETRY = '1';
  const nodeFolder = await provideNode(fromRoot('.toolchain'));
  putFirstOnPath(await providePnpm());
  putFirstOnPath(nodeFolder);
}
