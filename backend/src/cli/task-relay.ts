import { timingSafeEqual } from 'node:crypto';
import { readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fastify } from 'fastify';
import { generateSecret } from '../local-secrets.ts';
import { OperatorError } from '../operator-error.ts';
import { type TaskName, TASKS } from './tasks.ts';

// Only one process may open the embedded database, so commands hand their work to the server that
// has it. The relay listens on loopback, apart from the API, and serves whoever can read its file.

type RelayAddress = { url: string; key: string };
type RelayedTask = { name: TaskName; argument: string };

function addressFileIn(dataDir: string): string {
  return join(dataDir, 'relay.json');
}

function isSameKey(given: unknown, key: string): boolean {
  const bytes = Buffer.from(String(given));
  return (
    bytes.length === key.length && timingSafeEqual(bytes, Buffer.from(key))
  );
}

/** Returns the function that stops it. */
export async function startTaskRelay(
  dataDir: string,
): Promise<() => Promise<void>> {
  const key = generateSecret();
  const relay = fastify();
  relay.addHook('onRequest', async (request, reply) => {
    if (!isSameKey(request.headers.authorization, key))
      return reply.status(401).send({ message: 'That is not the key.' });
  });
  relay.post<{ Body: RelayedTask }>('/', async ({ body }) => ({
    result: await TASKS[body.name](body.argument),
  }));

  const url = await relay.listen({ host: '127.0.0.1', port: 0 });
  const address: RelayAddress = { url, key };
  const path = addressFileIn(dataDir);
  await writeFile(path, JSON.stringify(address), { mode: 0o600 });
  return async () => {
    await rm(path, { force: true });
    await relay.close();
  };
}

async function post(dataDir: string, task: RelayedTask): Promise<Response> {
  const text = await readFile(addressFileIn(dataDir), 'utf8');
  const { url, key } = JSON.parse(text) as RelayAddress;
  return fetch(url, {
    method: 'POST',
    headers: { authorization: key, 'content-type': 'application/json' },
    body: JSON.stringify(task),
  });
}

export async function relayTask({
  dataDir,
  ...task
}: RelayedTask & { dataDir: string }): Promise<unknown> {
  const reply = await post(dataDir, task).catch(() => {
    throw new OperatorError(
      `Another process is using ${dataDir} and is not answering yet. Try again in a moment.`,
    );
  });
  const body = (await reply.json()) as { result?: unknown; message?: string };
  if (!reply.ok)
    throw new OperatorError(`The server could not do it: ${body.message}`);
  return body.result;
}
