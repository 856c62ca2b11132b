import { randomUUID } from 'node:crypto';
import type {
  Ad,
  NewAd,
  Profile,
  ProfileInput,
  TestReceipt,
  TokenReply,
} from '@flatshare/contract';
import { drawPhoto } from './photos.ts';
import type { Server } from './server.ts';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Calls a path under /api, and throws unless it succeeds. */
type Call = <Reply = unknown>(
  method: Method,
  path: string,
  body?: unknown,
) => Promise<Reply>;

export type User = { id: string; email: string; token: string; call: Call };

type HttpApi = {
  /** A new, onboarded account. */
  signUp(overrides?: Partial<ProfileInput> & { email?: string }): Promise<User>;
  /** A live ad, by default a £650 room at LS6 1AN from a new account. */
  publishAd(options?: {
    owner?: User;
    overrides?: NewAd;
    photoCount?: number;
  }): Promise<Ad>;
  makePremium(user: User): Promise<void>;
};

export type Api = HttpApi & {
  /** Moves an ad's history back. The default is just enough to end early access. */
  ageAd(options: { adId: string; hours?: number }): Promise<void>;
};

const PROFILE: ProfileInput = {
  displayName: 'Test user',
  about: '',
  ageBand: '25-34',
  occupation: 'professional',
  smoker: false,
  role: 'both',
};

const ROOM: NewAd = {
  type: 'room',
  postcode: 'LS6 1AN',
  title: 'Bright double room near the park',
  description: 'A bright double room in a friendly house, close to the shops.',
  rent: { pence: 650_00, period: 'month' },
  deposit: 0,
  billsIncluded: true,
  availableFrom: '2026-09-01',
  roomSize: 'double',
  bedrooms: 3,
  currentFlatmates: 2,
};

export function newEmail(): string {
  return `user-${randomUUID().slice(0, 8)}@example.com`;
}

function createCall({ url, token }: { url: string; token?: string }): Call {
  return async (method, path, body) => {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api/${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const text = await response.text();
    if (!response.ok) {
      throw new Error(`${method} ${path} gave ${response.status}: ${text}`);
    }
    return text ? JSON.parse(text) : undefined;
  };
}

export function createHttpApi(
  server: Pick<Server, 'url' | 'findCode'>,
): HttpApi {
  const callSignedOut = createCall(server);

  const api: HttpApi = {
    async signUp({ email = newEmail(), ...overrides } = {}) {
      await callSignedOut('POST', 'auth/code', { email });
      const { token } = await callSignedOut<TokenReply>('POST', 'auth/token', {
        email,
        code: server.findCode(email),
      });
      const call = createCall({ url: server.url, token });
      const { id } = await call<Profile>('PUT', 'profile', {
        ...PROFILE,
        ...overrides,
      });
      return { id, email, token, call };
    },

    async publishAd({ owner, overrides, photoCount = 1 } = {}) {
      const { call } = owner ?? (await api.signUp());
      const { id } = await call<Ad>('POST', 'ads', { ...ROOM, ...overrides });
      for (let index = 0; index < photoCount; index++) {
        const { name, mimeType, buffer } = await drawPhoto(index);
        const form = new FormData();
        form.set('photo', new File([buffer], name, { type: mimeType }));
        await call('POST', `ads/${id}/photos`, form);
      }
      return call<Ad>('PUT', `ads/${id}/status`, { status: 'live' });
    },

    async makePremium({ call }) {
      const receipt: TestReceipt = {
        store: 'test',
        transactionId: randomUUID(),
        productId: 'premium_month',
        purchasedAt: new Date().toISOString(),
      };
      await call('POST', 'purchases', { receipt: JSON.stringify(receipt) });
    },
  };
  return api;
}

export function createApi(server: Server): Api {
  return {
    ...createHttpApi(server),
    async ageAd({ adId, hours = 73 }) {
      await server.sql(
        `UPDATE ad SET
           created_at = created_at - $2::interval,
           updated_at = updated_at - $2::interval,
           published_at = published_at - $2::interval,
           early_access_until = early_access_until - $2::interval
         WHERE id = $1`,
        [adId, `${hours} hours`],
      );
    },
  };
}
