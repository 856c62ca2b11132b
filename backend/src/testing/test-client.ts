import { toQueryParams } from '@flatshare/contract';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';

export type TestReply<Body = unknown> = {
  status: number;
  /** Parsed, if the reply is JSON. */
  body: Body;
  headers: LightMyRequestResponse['headers'];
  bytes: Buffer;
};

export type TestClient = {
  send<Body = unknown>(options: InjectOptions): Promise<TestReply<Body>>;
  get<Body = unknown>(url: string, query?: object): Promise<TestReply<Body>>;
  post<Body = unknown>(url: string, json?: object): Promise<TestReply<Body>>;
  put<Body = unknown>(url: string, json?: object): Promise<TestReply<Body>>;
  patch<Body = unknown>(url: string, json?: object): Promise<TestReply<Body>>;
  delete<Body = unknown>(url: string): Promise<TestReply<Body>>;
  /** Posts the bytes as the multipart field `photo`. */
  upload<Body = unknown>(
    url: string,
    bytes: Uint8Array,
  ): Promise<TestReply<Body>>;
};

const BOUNDARY = 'test-boundary-5f0c2a9e';

function toPhotoForm(bytes: Uint8Array): Buffer {
  return Buffer.concat([
    Buffer.from(
      `--${BOUNDARY}\r\nContent-Disposition: form-data; name="photo"; filename="photo.jpg"\r\nContent-Type: image/jpeg\r\n\r\n`,
    ),
    bytes,
    Buffer.from(`\r\n--${BOUNDARY}--\r\n`),
  ]);
}

export function createTestClient({
  app,
  token,
}: {
  app: NestFastifyApplication;
  token?: string;
}): TestClient {
  async function send<Body>(options: InjectOptions): Promise<TestReply<Body>> {
    const reply = await app.inject({
      ...options,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...options.headers,
      },
    });
    const isJson =
      String(reply.headers['content-type']).includes('json') &&
      !reply.headers['content-encoding'];
    return {
      status: reply.statusCode,
      body: (isJson ? JSON.parse(reply.body) : undefined) as Body,
      headers: reply.headers,
      bytes: reply.rawPayload,
    };
  }

  return {
    send,
    get: (url, query) => send({ url, query: query && toQueryParams(query) }),
    post: (url, payload) => send({ method: 'POST', url, payload }),
    put: (url, payload) => send({ method: 'PUT', url, payload }),
    patch: (url, payload) => send({ method: 'PATCH', url, payload }),
    delete: (url) => send({ method: 'DELETE', url }),
    upload: (url, bytes) =>
      send({
        method: 'POST',
        url,
        payload: toPhotoForm(bytes),
        headers: {
          'content-type': `multipart/form-data; boundary=${BOUNDARY}`,
        },
      }),
  };
}
