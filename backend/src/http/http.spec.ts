import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { afterAll, beforeAll, describe, expect, it } from '@jest/globals';
import type { OpenAPIObject } from '@nestjs/swagger';
import { MAX_JSON_BYTES, USERS_PER_ADDRESS } from '../limits.ts';
import { startTestApp, type TestApp } from '../testing/test-app.ts';

const SCRIPT = `/app-${'0a'.repeat(16)}.js`;
const SCRIPT_TEXT = 'console.log(1);'.repeat(200);
const REQUESTS_PER_MINUTE = 20;
const JSON_TYPE = { 'content-type': 'application/json' };

let app: TestApp;
let folder: string;
beforeAll(async () => {
  folder = mkdtempSync(join(tmpdir(), 'flatshare-web-'));
  const webDir = join(folder, 'web');
  mkdirSync(join(webDir, '.pnpm'), { recursive: true });
  writeFileSync(join(webDir, 'index.html'), '<title>App</title>');
  writeFileSync(join(webDir, SCRIPT), SCRIPT_TEXT);
  writeFileSync(join(webDir, '.pnpm', 'font.ttf'), 'font');
  writeFileSync(join(folder, 'outside.txt'), 'private');
  app = await startTestApp({
    settings: {
      WEB_DIR: webDir,
      CORS_ORIGINS: 'http://localhost:8081',
      TRUST_PROXY: '10.0.0.0/8',
      REQUESTS_PER_MINUTE: String(REQUESTS_PER_MINUTE),
    },
  });
});
afterAll(async () => {
  await app.close();
  rmSync(folder, { recursive: true });
});

describe('errors', () => {
  it.each([
    ['{"email":', JSON_TYPE, 400, 'bad_request'],
    ['{"__proto__":{"a":1}}', JSON_TYPE, 400, 'bad_request'],
    ['', JSON_TYPE, 400, 'invalid_input'],
    ['[]', JSON_TYPE, 400, 'invalid_input'],
    [
      '['.repeat(100_000) + ']'.repeat(100_000),
      JSON_TYPE,
      400,
      'invalid_input',
    ],
    [`"${'a'.repeat(MAX_JSON_BYTES)}"`, JSON_TYPE, 413, 'too_large'],
    ['<a/>', { 'content-type': 'text/xml' }, 415, 'unsupported_media_type'],
  ])('explains bad body %#', async (payload, headers, status, code) => {
    const url = '/api/auth/code';
    const reply = await app.request.send({
      method: 'POST',
      url,
      payload,
      headers,
    });
    expect(reply).toMatchObject({
      status,
      body: { code, message: expect.any(String) },
    });
  });

  it.each([
    ['GET', '/api/nothing', 404, 'not_found'],
    ['POST', '/api/nothing', 404, 'not_found'],
    ['POST', '/elsewhere', 404, 'not_found'],
    ['GET', '/api/conversations/%E0%A4', 400, 'bad_request'],
    ['GET', '/api/conversations/7', 400, 'invalid_input'],
  ] as const)('explains %s %s', async (method, url, status, code) => {
    const reply = await (await app.signIn()).send({ method, url });
    expect(reply).toMatchObject({ status, body: { code } });
  });

  it('explains a URL too long to read', async () => {
    const reply = await fetch(
      `${await app.listen()}/api/ads?q=${'a'.repeat(17_000)}`,
    );
    expect(reply.status).toBe(431);
    expect(await reply.json()).toMatchObject({ code: 'too_large' });
  });

  it('takes an empty body labelled as JSON where none is needed', async () => {
    const user = await app.signIn();
    const url = '/api/auth/token';
    const reply = await user.send({
      method: 'DELETE',
      url,
      headers: JSON_TYPE,
    });
    expect(reply.status).toBe(204);
  });
});

describe('the web app', () => {
  it.each(['/', '/ad/123', '/search?bbox=-1.5,53.8', '/apiary'])(
    'serves its page at %s, to be revalidated',
    async (url) => {
      const { status, bytes, headers } = await app.request.get(url);
      expect([status, String(bytes)]).toEqual([200, '<title>App</title>']);
      expect(headers['cache-control']).toBe('no-cache');
      expect(headers['content-security-policy']).toContain(
        "default-src 'self'",
      );
    },
  );

  it('compresses a hashed file and lets it be kept', async () => {
    const { bytes, headers } = await app.request.send({
      url: SCRIPT,
      headers: { 'accept-encoding': 'gzip, deflate, br' },
    });
    expect(String(brotliDecompressSync(bytes))).toBe(SCRIPT_TEXT);
    expect(headers['cache-control']).toContain('immutable');
  });

  it('serves fonts from dotted folders', async () => {
    expect((await app.request.get('/.pnpm/font.ttf')).status).toBe(200);
  });

  it.each([
    '/missing.js',
    '/..%2Foutside.txt',
    '/%2e%2e/outside.txt',
    '/a%00.js',
  ])('has nothing at %s', async (url) => {
    const { status, body } = await app.request.get(url);
    expect([400, 403, 404]).toContain(status);
    expect(body).toHaveProperty('code');
  });
});

describe('the API', () => {
  it('forbids caching and sniffing', async () => {
    expect((await app.request.get('/api/health')).headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  });

  it.each([
    ['http://localhost:8081', 'http://localhost:8081'],
    ['https://elsewhere.example', undefined],
  ])('answers the origin %s with %s', async (origin, allowed) => {
    const reply = await app.request.send({
      url: '/api/health',
      headers: { origin },
    });
    expect(reply.headers['access-control-allow-origin']).toBe(allowed);
  });

  it.each([
    ['gzip, deflate, br', 'br', brotliDecompressSync],
    ['br;q=0, GZIP', 'gzip', gunzipSync],
    ['identity', undefined, (bytes) => bytes],
  ])(
    'answers a client that accepts %s with %s',
    async (accepted, encoding, decode) => {
      const { bytes, headers } = await app.request.send({
        url: '/api/openapi.json',
        headers: { 'accept-encoding': accepted },
      });
      expect(headers['content-encoding']).toBe(encoding);
      expect(headers.vary).toBe(
        encoding ? 'Origin, accept-encoding' : 'Origin',
      );
      expect(JSON.parse(String(decode(bytes))).openapi).toBe('3.1.0');
    },
  );

  it('describes itself from the contract, compressed', async () => {
    const { bytes } = await app.request.send({
      url: '/api/openapi.json',
      headers: { 'accept-encoding': 'gzip' },
    });
    const { paths }: OpenAPIObject = JSON.parse(String(gunzipSync(bytes)));
    const saveProfile = paths['/api/profile']?.put;
    expect(JSON.stringify(saveProfile?.requestBody)).toContain('"25-34"');
    expect(JSON.stringify(saveProfile?.responses[200])).toContain(
      'isOnboarded',
    );
    expect(paths['/api/auth/code']?.post?.security).toEqual([{}]);
    for (const path of ['/api/ads', '/api/ads/map', '/api/room-wanted'])
      expect(paths[path]?.get?.parameters).toContainEqual(
        expect.objectContaining({ name: 'bbox', in: 'query' }),
      );
  });

  it("limits each user's requests apart", async () => {
    const user = await app.signIn();
    const replies = await Promise.all(
      Array.from({ length: REQUESTS_PER_MINUTE + 1 }, () =>
        user.get('/api/profile'),
      ),
    );
    expect(replies.filter(({ status }) => status !== 200)).toMatchObject([
      { status: 429, body: { code: 'rate_limited' } },
    ]);
    expect((await (await app.signIn()).get('/api/profile')).status).toBe(200);
  });

  it('believes a forwarded address only from a listed proxy', async () => {
    async function ping(remoteAddress: string, forwarded: string) {
      const headers = { 'x-forwarded-for': forwarded };
      const url = '/api/health';
      return (await app.request.send({ url, remoteAddress, headers })).status;
    }
    for (let sent = 0; sent < REQUESTS_PER_MINUTE * USERS_PER_ADDRESS; sent++)
      await ping('10.0.0.1', '192.0.2.1');
    expect(await ping('10.0.0.1', '192.0.2.1')).toBe(429);
    expect(await ping('10.0.0.1', '192.0.2.2')).toBe(200);
    expect(await ping('192.0.2.1', '192.0.2.2')).toBe(429);
  });
});
