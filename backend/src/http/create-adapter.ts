import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import { MAX_PHOTO_BYTES } from '@flatshare/contract';
import { FastifyAdapter } from '@nestjs/platform-fastify';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { Env } from '../env.ts';
import { MAX_JSON_BYTES, REQUEST_TIMEOUT_MS } from '../limits.ts';
import { logger } from '../logger.ts';
import { compressReplies } from './compression.ts';
import { sendError, sendParserError } from './error.filter.ts';
import { addSecurityHeaders } from './security-headers.ts';
import { serveWebApp } from './web-app.ts';

/** The route's pattern stands in for the URL, which can hold a postcode or a search. */
function logRequests(fastify: FastifyInstance): void {
  fastify.addHook('onResponse', (request, reply, done) => {
    logger.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        status: reply.statusCode,
        ms: Math.round(reply.elapsedTime),
      },
      'request',
    );
    done();
  });
}

/** Many clients label every request as JSON, and Fastify refuses an empty body with that label. */
function acceptEmptyBodies(fastify: FastifyInstance): void {
  fastify.addHook('onRequest', ({ headers }, _reply, done) => {
    const hasBody =
      Number(headers['content-length']) > 0 || headers['transfer-encoding'];
    if (!hasBody) delete headers['content-type'];
    done();
  });
}

/** Fastify, with everything that happens around the routes. */
export async function createAdapter(env: Env): Promise<FastifyAdapter> {
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: env.trustedProxies.length > 0 && env.trustedProxies,
    skipMiddie: true,
    // A request that reaches an open connection during shutdown is still served.
    return503OnClosing: false,
    clientErrorHandler: sendParserError,
    frameworkErrors: (error: Error, _request: unknown, reply: FastifyReply) =>
      sendError(reply, error),
  });
  const fastify = adapter.getInstance<FastifyInstance>();
  fastify.decorateRequest('viewer', null);

  addSecurityHeaders({ fastify, env });
  acceptEmptyBodies(fastify);
  if (logger.isLevelEnabled('info')) logRequests(fastify);
  if (env.corsOrigins.length > 0)
    await fastify.register(cors, {
      origin: env.corsOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      maxAge: 3600,
    });
  await compressReplies(fastify);
  await fastify.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, parts: 11 },
  });
  await serveWebApp({ fastify, webDir: env.webDir });
  return adapter;
}
