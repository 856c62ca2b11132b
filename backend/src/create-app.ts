import 'reflect-metadata';
import multipart from '@fastify/multipart';
import { MAX_PHOTO_BYTES } from '@flatshare/contract';
import {
  type DynamicModule,
  StandardSchemaValidationPipe,
} from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import {
  FastifyAdapter,
  type NestFastifyApplication,
} from '@nestjs/platform-fastify';
import type { FastifyReply } from 'fastify';
import { invalidInput } from './api-error.ts';
import { AppModule } from './app.module.ts';
import { Clock } from './clock.ts';
import { CoreModule } from './core.module.ts';
import type { Env } from './env.ts';
import { ErrorFilter, sendError } from './http/error.filter.ts';
import { MAX_JSON_BYTES, REQUEST_TIMEOUT_MS } from './limits.ts';
import { logger } from './logger.ts';
import { SocketAdapter } from './realtime/socket-adapter.ts';

/** The whole server, started but not yet listening. The database must be open. */
export async function createApp({
  env,
  clock = new Clock(),
  extraModules = [],
}: {
  env: Env;
  clock?: Clock;
  extraModules?: DynamicModule['imports'];
}): Promise<NestFastifyApplication> {
  logger.level = env.logLevel;
  const adapter = new FastifyAdapter({
    bodyLimit: MAX_JSON_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    trustProxy: env.trustedProxies.length > 0 && env.trustedProxies,
    skipMiddie: true,
    frameworkErrors: (error: Error, _request: unknown, reply: FastifyReply) =>
      sendError(reply, error),
  });
  adapter.getInstance().decorateRequest('viewer', null);

  const app = await NestFactory.create<NestFastifyApplication>(
    {
      module: AppModule,
      imports: [CoreModule.register({ env, clock }), ...extraModules],
    },
    adapter,
    { logger: ['error', 'warn'], abortOnError: false },
  );
  app.setGlobalPrefix('api');
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({ exceptionFactory: invalidInput }),
  );
  app.useGlobalFilters(new ErrorFilter());
  app.useWebSocketAdapter(new SocketAdapter({ app, env }));
  await app.register(multipart, {
    limits: { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, parts: 11 },
  });

  await app.init();
  await adapter.getInstance().ready();
  return app;
}
