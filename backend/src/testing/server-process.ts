import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import type { TokenReply } from '@flatshare/contract';
import type { EnvSource } from '../env.ts';
import { listMailTo } from '../mail/outbox.ts';

// These run the built command, so run `npm run build -- --no-web` after changing the source.
const ENTRY = fileURLToPath(new URL('../../dist/main.js', import.meta.url));

export type Finished = { code: number | null; output: string };
export type Call = <Body>(
  method: string,
  path: string,
  body?: object,
) => Promise<{ status: number; body: Body }>;

export type ServerProcess = {
  url: string;
  pid: number;
  finished: Promise<Finished>;
  readOutput(): string;
  callAs(token?: string): Call;
  /** Through the outbox. Gives the token. */
  signIn(email: string): Promise<string>;
  stop(signal?: NodeJS.Signals): Promise<Finished>;
};

const running = new Set<ChildProcess>();

function launch({ args, settings }: { args: string[]; settings: EnvSource }) {
  const child = spawn(process.execPath, [ENTRY, ...args], {
    cwd: tmpdir(),
    env: { PATH: process.env.PATH, PORT: '0', SAMPLE_ADS: '0', ...settings },
  });
  running.add(child);
  let output = '';
  for (const stream of [child.stdout, child.stderr])
    stream.on('data', (chunk) => (output += chunk));
  const finished = once(child, 'close').then(([code]): Finished => {
    running.delete(child);
    return { code, output };
  });
  return { child, finished, readOutput: () => output };
}

export function runCommand(command: {
  args: string[];
  settings: EnvSource;
}): Promise<Finished> {
  return launch(command).finished;
}

/** For `afterEach`, so that a failed test leaves nothing running. */
export async function killLeftovers(): Promise<void> {
  const exits = [...running].map((child) => once(child, 'close'));
  for (const child of running) child.kill('SIGKILL');
  await Promise.all(exits);
}

function createCall({ url, token }: { url: string; token?: string }): Call {
  return async (method, path, body) => {
    const isForm = body instanceof FormData;
    const reply = await fetch(url + path, {
      method,
      body: isForm ? body : JSON.stringify(body),
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(!isForm && { 'content-type': 'application/json' }),
      },
    });
    const isJson = reply.headers.get('content-type')?.includes('json');
    const text = await reply.text();
    return { status: reply.status, body: isJson ? JSON.parse(text) : text };
  };
}

export function toPhotoFormData(bytes: Buffer): FormData {
  const form = new FormData();
  form.set('photo', new Blob([new Uint8Array(bytes)]), 'photo.jpg');
  return form;
}

/** A real server process on a free loopback port. */
export async function startServer(settings: EnvSource): Promise<ServerProcess> {
  const { child, finished, readOutput } = launch({ args: [], settings });
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function lookForAddress() {
      const address = /http:\/\/127\.0\.0\.1:\d+/.exec(readOutput())?.[0];
      if (!address) return;
      child.stdout.off('data', lookForAddress);
      resolve(address);
    });
    void finished.then(({ output }) => reject(new Error(output)));
  });

  return {
    url,
    pid: Number(child.pid),
    finished,
    readOutput,
    callAs: (token) => createCall({ url, token }),
    async signIn(email) {
      const call = createCall({ url });
      await call('POST', '/api/auth/code', { email });
      const outboxDir = join(settings.DATA_DIR ?? '', 'outbox');
      const mailPath = (await listMailTo({ outboxDir, email })).at(-1) ?? '';
      const code = /\d{6}$/m.exec(await readFile(mailPath, 'utf8'))?.[0];
      const body = { email, code };
      return (await call<TokenReply>('POST', '/api/auth/token', body)).body
        .token;
    },
    stop(signal = 'SIGTERM') {
      child.kill(signal);
      return finished;
    },
  };
}
