import { randomUUID } from 'node:crypto';
import type {
  Ad,
  ApiErrorBody,
  Conversation,
  Message,
  NewAd,
  Photo,
  ProfileInput,
  ResultsPage,
  TestReceipt,
} from '@flatshare/contract';
import { buildAdFields } from '../../src/testing/ad-builders.ts';
import { buildJpeg } from '../../src/testing/image-builders.ts';
import {
  type ServerProcess,
  toPhotoFormData,
} from '../../src/testing/server-process.ts';
import {
  connectSocket,
  type TestSocket,
} from '../../src/testing/test-socket.ts';
import { PATIENCE_MS } from './wait.ts';

const PROFILE: ProfileInput = {
  displayName: 'Test user',
  about: '',
  ageBand: '25-34',
  occupation: 'professional',
  smoker: false,
  role: 'both',
};

/** The server answered, and said no. */
export class Refusal extends Error {
  readonly code: string;

  constructor(body: ApiErrorBody) {
    super(JSON.stringify(body));
    this.code = body.code;
  }
}

export function buildReceipt(): { receipt: string } {
  const receipt: TestReceipt = {
    store: 'test',
    transactionId: randomUUID(),
    productId: 'premium_month',
    purchasedAt: new Date().toISOString(),
  };
  return { receipt: JSON.stringify(receipt) };
}

/** Someone signed in, talking to one server. Whatever does not succeed throws. */
export class Person {
  private socket: TestSocket | undefined;

  constructor(
    readonly server: ServerProcess,
    readonly token: string,
  ) {}

  /** Premium, so that early access is never in the way. */
  static async signUp(
    server: ServerProcess,
    email = `${randomUUID()}@example.com`,
  ): Promise<Person> {
    const person = new Person(server, await server.signIn(email));
    await person.call('PUT', 'profile', PROFILE);
    await person.call('POST', 'purchases', buildReceipt());
    return person;
  }

  through(server: ServerProcess): Person {
    return new Person(server, this.token);
  }

  async call<Body>(method: string, path: string, body?: object): Promise<Body> {
    const send = this.server.callAs(this.token);
    const reply = await send(method, `/api/${path}`, body);
    if (reply.status >= 300) throw new Refusal(reply.body as ApiErrorBody);
    return reply.body as Body;
  }

  async upload<Body = Photo>(path: string): Promise<Body> {
    return this.call('POST', path, toPhotoFormData(await buildJpeg()));
  }

  createAd(overrides?: NewAd): Promise<Ad> {
    return this.call('POST', 'ads', { ...buildAdFields(), ...overrides });
  }

  setStatus({ id, status }: Pick<Ad, 'id' | 'status'>): Promise<Ad> {
    return this.call('PUT', `ads/${id}/status`, { status });
  }

  async publishAd(overrides?: NewAd): Promise<Ad> {
    const { id } = await this.createAd(overrides);
    await this.upload(`ads/${id}/photos`);
    return this.setStatus({ id, status: 'live' });
  }

  enquire(adId: string): Promise<Conversation> {
    return this.call('POST', 'conversations', { adId, body: 'Is it free?' });
  }

  /** The ids on every page. */
  async search(criteria: Record<string, string> = {}): Promise<string[]> {
    const ids: string[] = [];
    const query = new URLSearchParams(criteria);
    for (;;) {
      const page = await this.call<ResultsPage>('GET', `ads?${query}`);
      ids.push(...page.ads.map(({ id }) => id));
      if (!page.nextCursor) return ids;
      query.set('cursor', page.nextCursor);
    }
  }

  /** Connects again if the last socket has dropped, as the app does. */
  async connect(): Promise<TestSocket> {
    if (!this.socket?.connected)
      this.socket = await connectSocket({
        url: this.server.url,
        token: this.token,
      });
    return this.socket;
  }

  async say(message: {
    conversationId: string;
    body: string;
  }): Promise<Message> {
    const socket = await this.connect();
    const result = await socket
      .timeout(PATIENCE_MS)
      .emitWithAck('message.send', message);
    if ('error' in result) throw new Refusal(result.error);
    return result.message;
  }
}
