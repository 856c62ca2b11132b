import { randomUUID } from 'node:crypto';
import type {
  Ad,
  ApiErrorBody,
  MarkedIds,
  Message,
  MessagesPage,
} from '@flatshare/contract';
import { expect } from '@jest/globals';
import type { ServerProcess } from '../../src/testing/server-process.ts';
import { Person, Refusal } from './people.ts';
import { waitUntil } from './wait.ts';

const WRITER_COUNT = 4;
const EDIT = { title: 'Edited along with its deposit', deposit: 100_00 };

/** Throws unless the server still holds one write that was acknowledged. */
export type Check = (server: ServerProcess) => Promise<void>;

type Cast = { owner: Person; seeker: Person };

export type Load = {
  /** One for each acknowledged write, in order. */
  checks: Check[];
  /** An error code for each failed write, or `no_answer`. */
  failures: string[];
  waitForWrites(count: number): Promise<void>;
  waitForFailures(count: number): Promise<void>;
  stop(): Promise<void>;
};

/** An ad's life, from draft to conversation. It yields a check as each write is acknowledged. */
async function* advertise({ owner, seeker }: Cast): AsyncGenerator<Check> {
  const { id } = await owner.createAd();
  function readAd(server: ServerProcess): Promise<Ad> {
    return owner.through(server).call('GET', `ads/${id}`);
  }
  yield async (server) => expect(await readAd(server)).toMatchObject({ id });

  for (let count = 0; count < 2; count++) {
    const photo = await owner.upload(`ads/${id}/photos`);
    yield async (server) => {
      expect((await readAd(server)).photos).toContainEqual(photo);
      expect((await server.callAs()('GET', photo.url)).status).toBe(200);
    };
  }

  await owner.setStatus({ id, status: 'live' });
  yield async (server) => expect((await readAd(server)).status).toBe('live');

  await owner.call('PATCH', `ads/${id}`, EDIT);
  yield async (server) => expect(await readAd(server)).toMatchObject(EDIT);

  await seeker.call('PUT', `ads/${id}/mark`, { mark: 'saved' });
  yield async (server) => {
    const marks = await seeker.through(server).call<MarkedIds>('GET', 'marks');
    expect(marks.saved).toContain(id);
  };

  const { id: conversationId, lastMessage } = await seeker.enquire(id);
  function checkMessage(message: Message | null): Check {
    return async (server) => {
      const { messages } = await owner
        .through(server)
        .call<MessagesPage>('GET', `conversations/${conversationId}/messages`);
      expect(messages).toContainEqual(message);
    };
  }
  yield checkMessage(lastMessage);
  yield checkMessage(await seeker.say({ conversationId, body: randomUUID() }));
}

function toFailureCode(error: unknown): string {
  if (error instanceof Refusal) return error.code;
  // A socket that was turned away carries the refusal as its data.
  return (error as { data?: ApiErrorBody }).data?.code ?? 'no_answer';
}

/** New people who write without a pause. After a failure each starts a new ad, so no retry hides damage. */
export async function startLoad(server: ServerProcess): Promise<Load> {
  const owner = await Person.signUp(server);
  const seekers = await Promise.all(
    Array.from({ length: WRITER_COUNT }, () => Person.signUp(server)),
  );
  const checks: Check[] = [];
  const failures: string[] = [];
  let isStopping = false;

  async function write(seeker: Person): Promise<void> {
    while (!isStopping) {
      try {
        for await (const check of advertise({ owner, seeker })) {
          checks.push(check);
          if (isStopping) return;
        }
      } catch (error) {
        failures.push(toFailureCode(error));
      }
    }
  }
  const writers = seekers.map(write);
  void server.finished.then(() => (isStopping = true));

  async function stop(): Promise<void> {
    isStopping = true;
    await Promise.all(writers);
  }

  async function waitForMore(list: unknown[], count: number): Promise<void> {
    const wanted = list.length + count;
    try {
      await waitUntil('more answers', () => list.length >= wanted);
    } catch (cause) {
      throw new Error(`Stuck. Failures: ${[...new Set(failures)]}`, { cause });
    }
  }

  return {
    checks,
    failures,
    waitForWrites: (count) => waitForMore(checks, count),
    waitForFailures: (count) => waitForMore(failures, count),
    stop,
  };
}
