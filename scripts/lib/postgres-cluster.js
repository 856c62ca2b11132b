import { execFileSync } from 'node:child_process';
import { chownSync, existsSync, mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { findFreePort } from './free-port.js';
import { findOnPath } from './paths.js';

const DEBIAN_FOLDER = '/usr/lib/postgresql';

/**
 * The folder of PostgreSQL's server programs, which Debian keeps off the PATH.
 * @returns {string | undefined}
 */
export function findPostgres() {
  const versions = existsSync(DEBIAN_FOLDER) ? readdirSync(DEBIAN_FOLDER) : [];
  const program =
    versions
      .map((version) => path.join(DEBIAN_FOLDER, version, 'bin/pg_ctl'))
      .findLast(existsSync) ?? findOnPath('pg_ctl');
  return program && path.dirname(program);
}

/**
 * PostgreSQL refuses to run as root.
 * @returns {{ uid: number, gid: number } | undefined}
 */
function findUnprivilegedAccount() {
  if (process.getuid?.() !== 0) return undefined;
  return {
    uid: Number(execFileSync('id', ['-u', 'nobody'])),
    gid: Number(execFileSync('id', ['-g', 'nobody'])),
  };
}

/**
 * @typedef {object} PostgresCluster
 * @property {(database: string) => string} urlOf
 * @property {() => void} start
 * @property {(mode?: 'fast' | 'immediate') => void} stop
 */

/**
 * A throw-away server on a free loopback port, not yet started. It keeps what `folder` already holds.
 * @param {{ folder: string, settings?: Record<string, string> }} options
 * @returns {Promise<PostgresCluster>}
 */
export async function createPostgresCluster({ folder, settings = {} }) {
  const programs = findPostgres();
  if (!programs) throw new Error('PostgreSQL is not installed.');
  const account = findUnprivilegedAccount();
  const port = await findFreePort();

  /** @param {string[]} commandLine */
  function runProgram([name = '', ...args]) {
    execFileSync(path.join(programs ?? '', name), ['-D', folder, ...args], {
      ...account,
      cwd: folder,
      stdio: 'pipe',
    });
  }

  if (!existsSync(path.join(folder, 'PG_VERSION'))) {
    mkdirSync(folder, { recursive: true });
    if (account) chownSync(folder, account.uid, account.gid);
    runProgram([
      'initdb',
      '-U',
      'postgres',
      '-A',
      'trust',
      '-E',
      'UTF8',
      '--locale=C',
      '--no-sync',
    ]);
  }
  const options = Object.entries({
    port,
    listen_addresses: '127.0.0.1',
    unix_socket_directories: "''",
    ...settings,
  }).map(([name, value]) => `-c ${name}=${value}`);

  return {
    urlOf: (database) => `postgres://postgres@127.0.0.1:${port}/${database}`,
    start: () =>
      runProgram([
        'pg_ctl',
        '-o',
        options.join(' '),
        '-l',
        'server.log',
        '-t',
        '300',
        'start',
      ]),
    stop: (mode = 'fast') =>
      runProgram(['pg_ctl', '-m', mode, '-t', '300', 'stop']),
  };
}
