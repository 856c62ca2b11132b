import { brotliCompress, constants, gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import compress from '@fastify/compress';
import type { FastifyInstance } from 'fastify';

const ENCODINGS = ['br', 'gzip'] as const;
const SMALLEST_BYTES = 1024;

// At these levels Brotli takes a third of gzip's time, for the same size.
const brotliOptions = { params: { [constants.BROTLI_PARAM_QUALITY]: 1 } };
const zlibOptions = { level: 1 };

/**
 * The plugin compresses text either on the server's one thread or through a pipeline of streams that costs it
 * more still. So JSON goes straight to the thread pool, and the plugin has the files.
 */
export async function compressReplies(fastify: FastifyInstance): Promise<void> {
  fastify.addHook('onSend', ({ headers }, reply, payload, done) => {
    if (typeof payload !== 'string' || payload.length < SMALLEST_BYTES)
      return done();
    const encoding = negotiate(headers['accept-encoding'] ?? '', [
      ...ENCODINGS,
    ]);
    if (!encoding) return done();
    const vary = [reply.getHeader('vary') ?? [], 'accept-encoding'].flat();
    reply.header('content-encoding', encoding).header('vary', vary.join(', '));
    if (encoding === 'br') brotliCompress(payload, brotliOptions, done);
    else gzip(payload, zlibOptions, done);
  });
  await fastify.register(compress, {
    encodings: [...ENCODINGS],
    threshold: SMALLEST_BYTES,
    brotliOptions,
    zlibOptions,
    globalDecompression: false,
  });
}
