import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import {
  existsSync,
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { pathToFileURL } from 'node:url';
import { promisify } from 'node:util';
import type {
  MapResults,
  PostcodeLocation,
  ResultsPage,
} from '@flatshare/contract';
import { zipSync } from 'fflate';
import { findFreePort } from '../scripts/lib/free-port.js';
import {
  readMailedCode,
  waitUntilHealthy,
} from '../scripts/lib/local-server.js';
import { ROOT } from '../scripts/lib/paths.js';
import { createHttpApi } from './harness/api.ts';

const AROUND_LS6 = 'bbox=-1.6,53.8,-1.53,53.84';
const scratch = mkdtempSync(path.join(tmpdir(), 'flatshare-package-'));
after(() => rmSync(scratch, { recursive: true, force: true }));

/** The Node that the user ran npm with and the certificates that they trust, but none of their settings for the server. */
const USERS_ENV: NodeJS.ProcessEnv = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) =>
        !/^(npm_(?!config_)|NODE_(?!EXTRA_CA_CERTS$)|INIT_CWD$)|^(DATABASE|SMTP)_URL$|(?<!CERT)_DIR$/.test(
          name,
        ),
    ),
  ),
  PATH: [
    path.dirname(process.env.npm_node_execpath ?? process.execPath),
    process.env.PATH,
  ].join(path.delimiter),
  XDG_CACHE_HOME: path.join(scratch, 'cache'),
  HOST: '127.0.0.1',
  SAMPLE_ADS: '0',
};

async function runIn(
  cwd: string,
  [command = '', ...args]: string[],
): Promise<string> {
  const { stdout } = await promisify(execFile)(command, args, {
    cwd,
    env: USERS_ENV,
    maxBuffer: 2 ** 26,
  });
  return stdout;
}

function makeFolder(...parts: string[]): string {
  const folder = path.join(scratch, ...parts);
  mkdirSync(folder, { recursive: true });
  return folder;
}

/** Each gives the path of the installed command. */
const INSTALLERS: Record<string, () => Promise<string>> = {
  async tarball() {
    const [packed, prefix] = [makeFolder('packed'), makeFolder('global')];
    await runIn(ROOT, [
      'npm',
      'pack',
      '--loglevel=error',
      '--pack-destination',
      packed,
    ]);
    const tarball = path.join(packed, readdirSync(packed)[0]!);
    await runIn(packed, [
      'npm',
      'install',
      '--global',
      '--prefix',
      prefix,
      tarball,
    ]);
    return path.join(prefix, 'bin/flatshare-finding');
  },
  async git() {
    const project = makeFolder('project');
    writeFileSync(path.join(project, 'package.json'), '{}');
    await runIn(project, [
      'npm',
      'install',
      `git+${pathToFileURL(path.resolve(ROOT))}`,
    ]);
    return path.join(project, 'node_modules/.bin/flatshare-finding');
  },
};

for (const [source, installCommand] of Object.entries(INSTALLERS)) {
  describe(`flatshare-finding, installed from ${source}`, () => {
    const home = makeFolder('home', source);
    let command: string;
    before(async () => {
      command = await installCommand();
    });

    async function whileServing(
      work: (url: string) => Promise<void>,
    ): Promise<void> {
      const port = await findFreePort();
      const url = `http://127.0.0.1:${port}`;
      const server = spawn(command, {
        cwd: home,
        env: { ...USERS_ENV, PORT: String(port) },
        stdio: ['ignore', 'ignore', 'inherit'],
      });
      const exited = once(server, 'exit');
      try {
        assert.ok(
          await waitUntilHealthy({
            url,
            hasExited: () => server.exitCode !== null,
          }),
        );
        await work(url);
      } finally {
        server.kill();
        await exited;
      }
    }

    function apiAt(url: string): ReturnType<typeof createHttpApi> {
      const outbox = path.join(home, '.data/outbox');
      return createHttpApi({
        url,
        findCode: (email) => readMailedCode({ outbox, email }),
      });
    }

    it('explains itself, and writes nothing while doing so', async () => {
      const help = await runIn(home, [command, '--help']);
      assert.match(help, /staff/);
      assert.match(help, /import-places/);
      assert.equal(existsSync(path.join(home, '.data')), false);
    });

    it('serves the web app', () =>
      whileServing(async (url) => {
        const page = await (await fetch(url)).text();
        const [, script] = /<script src="([^"]+)"/.exec(page) ?? [];
        const response = await fetch(new URL(script!, url));
        assert.match(response.headers.get('content-type') ?? '', /javascript/);
        await response.arrayBuffer();
      }));

    it('shows a posted room to a second account, in the list and on the map', () =>
      whileServing(async (url) => {
        const api = apiAt(url);
        const ad = await api.publishAd({ photoCount: 2 });
        const { call } = await api.signUp();
        const { ads } = await call<ResultsPage>('GET', `ads?${AROUND_LS6}`);
        const { points } = await call<MapResults>(
          'GET',
          `ads/map?${AROUND_LS6}`,
        );
        assert.deepEqual(
          [ads.map(({ id }) => id), points.map(({ id }) => id)],
          [[ad.id], [ad.id]],
        );
        const photo = await fetch(new URL(ad.photos[1]!.url, url));
        assert.equal((await photo.blob()).type, 'image/jpeg');
      }));

    it('shows feedback to staff', async () => {
      await whileServing(async (url) => {
        const { call } = await apiAt(url).signUp({
          email: 'writer@example.com',
        });
        await call('POST', 'feedback', {
          category: 'idea',
          body: 'Please add a filter for pianos.',
        });
      });
      const listing = await runIn(home, [command, 'staff', 'list']);
      assert.match(listing, /writer@example\.com/);
      assert.match(listing, /filter for pianos/);
    });

    it('imports postcodes', async () => {
      const directory =
        'pcds,doterm,lat,long,ctry\nBT7 1NN,,54.5844,-5.934,N92000002\n';
      writeFileSync(
        path.join(home, 'directory.zip'),
        zipSync({ 'Data/ONSPD.csv': Buffer.from(directory) }),
      );
      await runIn(home, [command, 'import-places', 'directory.zip']);
      await whileServing(async (url) => {
        const { call } = await apiAt(url).signUp();
        const found = await call<PostcodeLocation>('GET', 'postcodes/BT71NN');
        assert.equal(found.locationPrecision, 'postcode');
      });
    });
  });
}
