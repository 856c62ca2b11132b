import { inspect } from 'node:util';
import { apiErrorSchema, outgoingMessageSchema } from '@flatshare/contract';
import { beforeAll, expect, it } from '@jest/globals';
import type { Socket } from 'socket.io-client';
import { z } from 'zod';
import { MAX_SOCKET_PACKET_BYTES } from '../src/limits.ts';
import { Random } from '../src/samples/random.ts';
import type { ServerProcess } from '../src/testing/server-process.ts';
import { connectSocket } from '../src/testing/test-socket.ts';
import {
  buildRequest,
  listRoutes,
  type OpenApi,
  type RawRequest,
  type Route,
  sendRaw,
} from './fuzz/requests.ts';
import { buildValue, damage, type Schema } from './fuzz/values.ts';
import { buildWorld } from './fuzz/world.ts';
import {
  createInstallation,
  describeOnEachEngine,
} from './harness/installation.ts';
import { PATIENCE_MS } from './harness/wait.ts';

const SEED = Number(process.env.FUZZ_SEED ?? 1);
/** Each has new people and ads, since requests that succeed use them up. */
const WORLD_COUNT = 20;
const BAD_REQUESTS_PER_WORLD = 500;
const GOOD_REQUESTS_PER_WORLD = 200;
const BAD_EVENT_COUNT = 2000;
const REQUESTS_AT_ONCE = 4;

const SESSION_ENDINGS = [
  'DELETE /api/auth/token',
  'POST /api/deletion-request',
];
/** Nobody can guess a mailed code. */
const NEVER_SUCCEEDS = ['POST /api/auth/token'];
const BAD_PACKETS = [
  '',
  '9',
  '2',
  '2[',
  '2{}',
  '2[1]',
  '20[]',
  '3',
  '0/x,',
  '51-["a",{"_placeholder":true,"num":9}]',
];

function isErrorBody(body: unknown): boolean {
  return apiErrorSchema.strict().safeParse(body).success;
}

function isClearAnswer(reply: { status: number; text: string }): boolean {
  if (reply.status < 400) return true;
  const isJson = reply.text.startsWith('{');
  return reply.status < 500 && isJson && isErrorBody(JSON.parse(reply.text));
}

function describeCase(details: object): string {
  return inspect(details, { depth: 5, maxStringLength: 400 });
}

/** Routes with more inputs get more requests. Deletions get few, or little would be left to aim at. */
function weigh(route: Route): number {
  if (SESSION_ENDINGS.includes(route.name)) return 0;
  if (route.method === 'DELETE') return 0.5;
  const inputs = JSON.stringify([route.parameters, route.requestBody]);
  return Math.sqrt(inputs.split('"type"').length);
}

describeOnEachEngine(`bad input from seed ${SEED}`, (engine) => {
  let server: ServerProcess;
  beforeAll(async () => {
    server = await (await createInstallation({ engine })).start();
  });

  it(`gives a clear answer to ${WORLD_COUNT * BAD_REQUESTS_PER_WORLD} bad requests, on every route`, async () => {
    const random = new Random(SEED);
    const { body } = await server.callAs()<OpenApi>('GET', '/api/openapi.json');
    const routes = listRoutes(body);
    const weights = routes.map((route) => [route, weigh(route)] as const);
    const unreached = new Set(routes.map(({ name }) => name));
    const firstFaults = new Map<string, string>();

    async function send(route: Route, request: RawRequest): Promise<void> {
      const reply = await sendRaw({ ...request, url: server.url }).catch(
        (error: Error) => ({ status: 599, text: error.message }),
      );
      if (reply.status < 300) unreached.delete(route.name);
      const kind = `${reply.status} from ${route.name}`;
      if (isClearAnswer(reply) || firstFaults.has(kind)) return;
      const sent = { ...request, body: request.body.toString() };
      firstFaults.set(kind, describeCase({ ...sent, reply }));
    }

    for (let round = 0; round < WORLD_COUNT; round++) {
      const world = await buildWorld(server);
      const badShare =
        BAD_REQUESTS_PER_WORLD /
        (BAD_REQUESTS_PER_WORLD + GOOD_REQUESTS_PER_WORLD);
      const plan: [Route, RawRequest][] = [];
      function add(route: Route, isBad: boolean): void {
        plan.push([route, buildRequest({ route, world, random, isBad })]);
      }
      for (let badCount = 0; badCount < BAD_REQUESTS_PER_WORLD;) {
        const isBad = random.chance(badShare);
        add(random.weighted(weights), isBad);
        if (isBad) badCount++;
      }
      // The session ends while the last of its requests are still under way.
      const ending = SESSION_ENDINGS[round % SESSION_ENDINGS.length];
      add(
        routes.find(({ name }) => name === ending)!,
        false,
      );
      for (let count = 0; count < 10; count++)
        add(random.weighted(weights), false);

      const waiting = plan.values();
      await Promise.all(
        Array.from({ length: REQUESTS_AT_ONCE }, async () => {
          for (const [route, request] of waiting) await send(route, request);
        }),
      );
    }

    expect([...firstFaults.values()]).toEqual([]);
    expect([...unreached]).toEqual(NEVER_SUCCEEDS);
  });

  it(`gives a clear answer to ${BAD_EVENT_COUNT} bad socket events`, async () => {
    const random = new Random(SEED);
    const schema = z.toJSONSchema(outgoingMessageSchema) as Schema;
    const { person, hints } = await buildWorld(server);
    const socket = (await person.connect()) as Socket;
    const faults: string[] = [];

    for (let count = 0; count < BAD_EVENT_COUNT; count++) {
      const value = buildValue({ schema, name: '', hints, random });
      const payload = random.chance(0.02)
        ? Buffer.from('bytes')
        : damage({ value, random });
      // Neither of these is answered, and neither may hold up the event after it.
      if (random.chance(0.1))
        socket.emit(
          random.pick(['message.send', 'error', '__proto__']),
          payload,
        );
      if (random.chance(0.02)) socket.emit('message.send');

      const result = await socket
        .timeout(PATIENCE_MS)
        .emitWithAck('message.send', payload);
      const isClear =
        result.message ??
        (isErrorBody(result.error) && result.error.code !== 'internal_error');
      if (!isClear) faults.push(describeCase({ payload, result }));
    }
    expect(faults).toEqual([]);
  });

  it('turns away bad tokens and packets, and still serves', async () => {
    const random = new Random(SEED);
    const { person } = await buildWorld(server);
    for (let count = 0; count < 100; count++) {
      const token = damage({ value: person.token, random });
      if (token === person.token) continue;
      await expect(
        connectSocket({ url: server.url, token }),
      ).rejects.toMatchObject({ data: { code: 'unauthorized' } });
    }

    const oversized = `2["${'x'.repeat(MAX_SOCKET_PACKET_BYTES)}"]`;
    for (const packet of [...BAD_PACKETS, oversized, Buffer.from('bytes')]) {
      const socket = await connectSocket({
        url: server.url,
        token: person.token,
      });
      socket.io.engine.write(packet);
      // An answer or a hang-up: either shows that the packet has been read.
      await (socket as Socket).emitWithAck('message.send', {}).catch(() => {});
      socket.close();
    }

    expect(await person.search()).not.toEqual([]);
    const { code, output } = await server.stop();
    expect(code).toBe(0);
    expect(output.match(/^{"level":"error".*/gm)).toBeNull();
  });
});
