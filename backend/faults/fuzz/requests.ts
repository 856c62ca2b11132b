import { once } from 'node:events';
import { Agent, type IncomingMessage, request } from 'node:http';
import { text } from 'node:stream/consumers';
import { MAX_JSON_BYTES } from '../../src/limits.ts';
import type { Random } from '../../src/samples/random.ts';
import { buildJpeg } from '../../src/testing/image-builders.ts';
import { PATIENCE_MS } from '../harness/wait.ts';
import { buildValue, damage, type Schema } from './values.ts';
import type { World } from './world.ts';

type Operation = {
  parameters?: {
    name: string;
    in: string;
    required: boolean;
    schema: Schema;
  }[];
  requestBody?: { content: Record<string, { schema: Schema } | undefined> };
};
export type OpenApi = { paths: Record<string, Record<string, Operation>> };
export type Route = Operation & { method: string; path: string; name: string };

export type RawRequest = {
  method: string;
  path: string;
  headers: Record<string, string>;
  body: Buffer;
};

type Parts = { path: unknown; query: unknown; json?: unknown };

const JPEG = await buildJpeg();
const BOUNDARY = 'fuzz-boundary';
const agent = new Agent({ keepAlive: true, timeout: PATIENCE_MS });

const BAD_HEADERS: Record<string, string>[] = [
  { authorization: '' },
  { authorization: 'Bearer' },
  { authorization: 'Bearer eyJhbGciOiJub25lIn0.eyJzaWQiOjF9.' },
  { 'content-type': 'text/plain' },
  { 'content-type': 'application/x-www-form-urlencoded' },
  { 'content-type': 'application/json' },
  { 'content-type': 'multipart/form-data' },
  { 'content-type': 'multipart/form-data; boundary=other' },
  { 'content-type': ';;' },
  { 'content-encoding': 'gzip' },
  { 'accept-encoding': 'identity;q=0, nonsense' },
  { range: 'bytes=9-1', 'if-none-match': '"' },
  { 'x-forwarded-for': 'nowhere', origin: 'null' },
  { 'x-padding': 'x'.repeat(17_000) },
];
const BAD_URL_ENDINGS = [
  '%',
  '%ff',
  '%00',
  '/',
  '/x',
  '&a[b]=1',
  '&'.repeat(999),
];

export function listRoutes({ paths }: OpenApi): Route[] {
  return Object.entries(paths).flatMap(([path, operations]) =>
    Object.entries(operations).map(([verb, operation]) => {
      const method = verb.toUpperCase();
      return { ...operation, method, path, name: `${method} ${path}` };
    }),
  );
}

function toParameterSchema(route: Route, place: string): Schema {
  const list = (route.parameters ?? []).filter((one) => one.in === place);
  return {
    type: 'object',
    properties: Object.fromEntries(list.map((one) => [one.name, one.schema])),
    required: list.filter((one) => one.required).map((one) => one.name),
  };
}

function toUrlText(value: unknown): string {
  const isPlain = [value].flat().every((item) => typeof item !== 'object');
  const written = isPlain ? String(value) : JSON.stringify(value);
  return encodeURIComponent(written.toWellFormed());
}

function toUrl(route: Route, { path, query }: Parts): string {
  const pairs = Object.entries(query ?? {})
    .filter(([, value]) => value !== undefined)
    .map(([name, value]) => `${name}=${toUrlText(value)}`);
  const filled = route.path.replace(/{(\w+)}/g, (_, name: string) =>
    toUrlText(Object(path)[name]),
  );
  return pairs.length > 0 ? `${filled}?${pairs.join('&')}` : filled;
}

function toMultipart(bytes: Buffer): Buffer {
  const head = `--${BOUNDARY}\r\ncontent-disposition: form-data; name="photo"; filename="a.jpg"\r\n\r\n`;
  const tail = `\r\n--${BOUNDARY}--\r\n`;
  return Buffer.concat([Buffer.from(head), bytes, Buffer.from(tail)]);
}

function damageBytes(bytes: Buffer, random: Random): Buffer {
  if (random.chance(0.01)) return Buffer.alloc(MAX_JSON_BYTES + 1, ' ');
  if (bytes.length === 0) return Buffer.from(random.pick(['{', 'null', '\0']));
  const at = random.integer(0, bytes.length - 1);
  if (random.chance(0.3)) return bytes.subarray(0, at);
  const copy = Buffer.from(bytes);
  copy[at] = random.integer(0, 255);
  return copy;
}

/** A request that fits the route's description, with one thing wrong if `isBad`. */
export function buildRequest({
  route,
  world,
  random,
  isBad,
}: {
  route: Route;
  world: World;
  random: Random;
  isBad: boolean;
}): RawRequest {
  function build(schema: Schema, hints = world.hints): unknown {
    return buildValue({ schema, name: '', hints, random });
  }
  const content = route.requestBody?.content ?? {};
  const jsonSchema = content['application/json']?.schema;
  const isUpload = 'multipart/form-data' in content;
  const id = world.idsByResource[route.path.split('/')[2] ?? ''];
  const parts: Parts = {
    path: build(toParameterSchema(route, 'path'), { ...world.hints, id }),
    query: build(toParameterSchema(route, 'query')),
    json: jsonSchema && build(jsonSchema),
  };

  const target =
    isBad &&
    random.weighted([
      ['headers', 1],
      ['url', 0.5],
      ['bytes', isUpload ? 10 : 1],
      ['path', route.path.includes('{') ? 2 : 0],
      ['query', route.parameters?.some((one) => one.in === 'query') ? 8 : 0],
      ['json', jsonSchema ? 10 : 0],
    ]);
  if (target === 'path' || target === 'query' || target === 'json')
    parts[target] = damage({ value: parts[target], random });

  const body = isUpload
    ? toMultipart(JPEG)
    : Buffer.from(JSON.stringify(parts.json) ?? '');
  return {
    method: route.method,
    path:
      toUrl(route, parts) +
      (target === 'url' ? random.pick(BAD_URL_ENDINGS) : ''),
    headers: {
      authorization: `Bearer ${world.person.token}`,
      'content-type': isUpload
        ? `multipart/form-data; boundary=${BOUNDARY}`
        : 'application/json',
      ...(target === 'headers' && random.pick(BAD_HEADERS)),
    },
    body: target === 'bytes' ? damageBytes(body, random) : body,
  };
}

/** Through node:http, since fetch would mend or refuse much of what is wrong. */
export async function sendRaw({
  url,
  body,
  headers,
  ...target
}: RawRequest & { url: string }): Promise<{ status: number; text: string }> {
  const sending = request(url, {
    ...target,
    agent,
    headers: { ...headers, 'content-length': body.length },
    signal: AbortSignal.timeout(PATIENCE_MS),
  });
  // A server that refuses early may hang up on the rest of the body, after its answer.
  sending.on('error', () => {}).end(body);
  const [reply] = (await once(sending, 'response')) as [IncomingMessage];
  return { status: Number(reply.statusCode), text: await text(reply) };
}
