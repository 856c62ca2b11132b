import 'reflect-metadata';
import {
  type DynamicModule,
  StandardSchemaValidationPipe,
} from '@nestjs/common';
import { NestFactory } from '@nestjs/core';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { invalidInput } from './api-error.ts';
import { AppModule } from './app.module.ts';
import { Clock } from './clock.ts';
import { CoreModule } from './core.module.ts';
import type { Env } from './env.ts';
import { API_PREFIX } from './http/api-path.ts';
import { createAdapter } from './http/create-adapter.ts';
import { ErrorFilter } from './http/error.filter.ts';
import { serveOpenApi } from './http/open-api.ts';
import { logger, nestLogger } from './logger.ts';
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
  const adapter = await createAdapter(env);
  const app = await NestFactory.create<NestFastifyApplication>(
    {
      module: AppModule,
      imports: [CoreModule.register({ env, clock }), ...extraModules],
    },
    adapter,
    { logger: nestLogger, abortOnError: false },
  );
  app.setGlobalPrefix(API_PREFIX);
  app.useGlobalPipes(
    new StandardSchemaValidationPipe({ exceptionFactory: invalidInput }),
  );
  app.useGlobalFilters(new ErrorFilter());
  app.useWebSocketAdapter(new SocketAdapter({ app, env }));
  serveOpenApi(app);

  await app.init();
  await adapter.getInstance().ready();
  return app;
}
