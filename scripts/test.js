import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { findBrowser, NO_BROWSER_ADVICE } from './lib/browser.js';
import { fromRoot } from './lib/paths.js';
import { createPostgresCluster, findPostgres } from './lib/postgres-cluster.js';
import { run, runScript, ScriptError, STOP_SIGNAL } from './lib/processes.js';
import { formatElapsed } from './lib/progress.js';
import { build, buildServer, install } from './lib/steps.js';
import { readJestReport, readPlaywrightReport, tally } from './lib/tally.js';

/** @typedef {import('./lib/tally.js').Result} Result */

/**
 * @typedef {object} Stage
 * @property {string} name
 * @property {string} title
 * @property {string} command
 * @property {string[]} [args]
 * @property {NodeJS.ProcessEnv} [env]
 * @property {(report: never) => Result[]} [readReport] Without one, the stage counts as one test.
 * @property {() => Promise<void>} [prepare]
 * @property {string | false} [obstacle] Why it cannot run here.
 */

const REPORT_FILE = fromRoot('.toolchain', 'test-report.json');
const JEST = {
  // A test that times out can leave a connection open, and Jest would wait on it for ever.
  args: ['--forceExit', '--json', `--outputFile=${REPORT_FILE}`],
  readReport: readJestReport,
};
const BACKEND = {
  ...JEST,
  command: 'pnpm -C backend test',
  prepare: buildServer,
};

const wantedNames = process.argv
  .slice(2)
  .filter((argument) => argument !== '--all');
const mustRunAll = process.argv.includes('--all');

async function providePostgres() {
  if (process.env.TEST_DATABASE_URL) return;
  const folder = mkdtempSync(path.join(tmpdir(), 'flatshare-postgres-'));
  const cluster = await createPostgresCluster({
    folder,
    settings: { fsync: 'off', max_connections: '300' },
  });
  cluster.start();
  process.on('exit', () => {
    cluster.stop('immediate');
    rmSync(folder, { recursive: true, force: true });
  });
  process.env.TEST_DATABASE_URL = cluster.urlOf('postgres');
}

/** @type {Stage[]} */
const STAGES = [
  { name: 'format', title: 'Formatting', command: 'pnpm format:check' },
  { name: 'lint', title: 'Lint', command: 'pnpm lint' },
  { name: 'types', title: 'Types', command: 'pnpm types' },
  {
    name: 'scripts',
    title: 'Script tests',
    command: 'node --test scripts/lib/*.spec.js',
  },
  {
    ...JEST,
    name: 'contract',
    title: 'Contract tests',
    command: 'pnpm -C contract test',
  },
  {
    ...BACKEND,
    name: 'backend',
    title: 'Backend tests on PGlite',
    env: { TEST_DATABASE_URL: undefined },
  },
  {
    ...BACKEND,
    name: 'postgres',
    title: 'Backend tests on PostgreSQL',
    prepare: () => buildServer().then(providePostgres),
    obstacle:
      !process.env.TEST_DATABASE_URL &&
      !findPostgres() &&
      'PostgreSQL is not installed, and TEST_DATABASE_URL is not set',
  },
  {
    ...BACKEND,
    name: 'faults',
    title: 'Faults and several servers',
    command: 'pnpm -C backend test:faults',
  },
  {
    ...JEST,
    name: 'app',
    title: 'App tests, as iOS and as Android',
    command: 'pnpm -C frontend test',
  },
  {
    name: 'phones',
    title: 'The iOS and Android bundles',
    command: 'pnpm -C frontend build:phones',
  },
  {
    name: 'browser',
    title: 'Browser tests',
    command: 'pnpm -C e2e test --reporter=list,json',
    env: { PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT_FILE },
    readReport: readPlaywrightReport,
    prepare: build,
    obstacle: !findBrowser() && NO_BROWSER_ADVICE,
  },
  {
    name: 'package',
    title: 'Installing from a tarball and from git',
    command: 'node --test e2e/installed-package.ts',
    obstacle:
      !mustRunAll &&
      !wantedNames.includes('package') &&
      'it takes minutes; run "npm test -- package"',
  },
];

/**
 * @param {Stage} stage
 * @returns {Promise<Result[]>}
 */
async function runStage({
  title,
  command,
  args = [],
  env,
  readReport,
  prepare,
  obstacle,
}) {
  if (obstacle) return [{ name: `${title}: ${obstacle}`, outcome: 'skipped' }];
  console.log(`\n━━ ${title}`);
  const startedAt = Date.now();
  await prepare?.();
  rmSync(REPORT_FILE, { force: true });
  const { code } = await run([...command.split(' '), ...args], { env });
  console.log(
    `━━ ${title}: ${code === 0 ? 'done' : 'FAILED'} in ${formatElapsed(startedAt)}`,
  );

  if (!readReport || !existsSync(REPORT_FILE)) {
    return [
      { name: title, outcome: code === 0 && !readReport ? 'passed' : 'failed' },
    ];
  }
  const results = readReport(
    /** @type {never} */ (JSON.parse(readFileSync(REPORT_FILE, 'utf8'))),
  );
  const isFailureUnexplained = code !== 0 && tally(results).failed.length === 0;
  return isFailureUnexplained
    ? [...results, { name: title, outcome: 'failed' }]
    : results;
}

await runScript(async () => {
  const names = STAGES.map(({ name }) => name);
  const unknown = wantedNames.find((name) => !names.includes(name));
  if (unknown)
    throw new ScriptError(
      `There is no stage "${unknown}". Choose from: ${names.join(', ')}.`,
    );

  await install();
  mkdirSync(path.dirname(REPORT_FILE), { recursive: true });
  /** @type {Result[]} */
  const results = [];
  for (const stage of STAGES) {
    if (wantedNames.length > 0 && !wantedNames.includes(stage.name)) continue;
    try {
      results.push(...(await runStage(stage)));
    } catch (error) {
      if (STOP_SIGNAL.aborted || !(error instanceof ScriptError)) throw error;
      console.log(error.message);
      results.push({ name: `${stage.title}: the build`, outcome: 'failed' });
    }
  }

  const { passed, failed, skipped } = tally(results);
  const failures = mustRunAll ? [...failed, ...skipped] : failed;
  console.log();
  for (const name of skipped)
    console.log(
      `${mustRunAll ? 'Failed, as it was skipped' : 'Skipped'}: ${name}`,
    );
  for (const name of failed) console.log(`Failed: ${name}`);
  console.log(`${passed.length} passed, ${failures.length} failed`);
  return failures.length > 0 ? 1 : 0;
});
