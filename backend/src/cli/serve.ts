import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { ScheduleModule } from '@nestjs/schedule';
import { createApp } from '../create-app.ts';
import { closeDatabase, openDatabase } from '../db/index.ts';
import type { Env } from '../env.ts';
import { logger } from '../logger.ts';
import { OperatorError } from '../operator-error.ts';
import { startTaskRelay } from './task-relay.ts';

/** Inside the 30 seconds that container platforms usually allow before they kill. */
const DRAIN_TIMEOUT_MS = 25_000;

async function listen({
  app,
  env,
}: {
  app: NestFastifyApplication;
  env: Env;
}): Promise<string> {
  try {
    await app.listen(env.port, env.host);
    return await app.getUrl();
  } catch (error) {
    const { code } = error as NodeJS.ErrnoException;
    const reason = code === 'EADDRINUSE' ? 'it is in use' : code;
    throw new OperatorError(
      `Cannot listen on ${env.host}:${env.port} (${reason}). Set another PORT or HOST.`,
    );
  }
}

function announce({ env, url }: { env: Env; url: string }): void {
  if (env.isProduction) return logger.info({ url }, 'ready');
  const whereCodeGoes = env.smtpUrl
    ? 'The code is sent through SMTP_URL.'
    : `The code is printed here and saved in ${env.outboxDir}`;
  console.log(
    `\nFlatshare Finding is ready at ${url}\nSign in with any e-mail address. ${whereCodeGoes}\n`,
  );
}

/** The listeners stay, since a wrapper script and the terminal may each pass on the same Ctrl-C. */
function waitForStopSignal(): Promise<unknown> {
  return new Promise((resolve) => {
    process.on('SIGTERM', resolve).on('SIGINT', resolve);
  });
}

/** Runs until SIGTERM or SIGINT, then lets the requests under way finish. */
export async function serve(env: Env): Promise<void> {
  process.on('unhandledRejection', (error) =>
    logger.error({ error }, 'unhandled failure'),
  );
  await openDatabase(env);
  const needsRelay = !env.databaseUrl && !env.isInMemory;
  const stopRelay = needsRelay ? await startTaskRelay(env.dataDir) : undefined;
  try {
    const app = await createApp({
      env,
      extraModules: [ScheduleModule.forRoot()],
    });
    const url = await listen({ app, env });
    const stopSignal = waitForStopSignal();
    announce({ env, url });
    await stopSignal;

    logger.info('draining');
    setTimeout(() => {
      logger.error('stopped with requests unfinished');
      process.exit(1);
    }, DRAIN_TIMEOUT_MS).unref();
    await app.close();
  } finally {
    await stopRelay?.();
    await closeDatabase();
  }
}
