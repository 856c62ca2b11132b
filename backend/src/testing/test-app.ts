import { randomUUID } from 'node:crypto';
import type { Type } from '@nestjs/common';
import type { NestFastifyApplication } from '@nestjs/platform-fastify';
import { addYears } from 'date-fns';
import { SessionsService } from '../auth/sessions.service.ts';
import { createApp } from '../create-app.ts';
import {
  dbFindOrCreateProfile,
  dbUpdateProfile,
  type ProfileChanges,
} from '../db/functions/profiles.ts';
import { closeDatabase, openDatabase } from '../db/index.ts';
import { Env, type EnvSource } from '../env.ts';
import { loadBlankDump } from './blank-dump.ts';
import { createTestClient, type TestClient } from './test-client.ts';
import { TestClock } from './test-clock.ts';
import { createTestDatabase } from './test-database.ts';

export type TestUser = TestClient & {
  id: string;
  email: string;
  token: string;
};

export type SignInOverrides = ProfileChanges & {
  email?: string;
  /** For a year from the clock's time. */
  isPremium?: boolean;
};

export type TestApp = {
  env: Env;
  clock: TestClock;
  /** Sends no token. */
  request: TestClient;
  /** A new, onboarded user; or another session, given an `email` used before. */
  signIn(overrides?: SignInOverrides): Promise<TestUser>;
  /** A provider, such as a scheduler. Jobs never run by themselves in tests. */
  get<Provider>(type: Type<Provider>): Provider;
  /** Opens a loopback port, for sockets, and gives its URL. */
  listen(): Promise<string>;
  nest: NestFastifyApplication;
  close(): Promise<void>;
};

/** The real server on an empty database: in-memory PGlite, or PostgreSQL with `TEST_DATABASE_URL`. One at a time in a file. */
export async function startTestApp({
  settings,
}: { settings?: EnvSource } = {}): Promise<TestApp> {
  const database = await createTestDatabase();
  const env = new Env({
    DATA_DIR: 'memory',
    DATABASE_URL: database?.url,
    SAMPLE_ADS: '0',
    LOG_LEVEL: process.env.LOG_LEVEL ?? 'silent',
    JWT_SECRET: 'a-token-secret-that-is-only-for-tests',
    OFFSET_SECRET: 'an-offset-secret-that-is-only-for-tests',
    ...settings,
  });
  const clock = new TestClock();
  await openDatabase(env, {
    memoryDump: env.databaseUrl ? undefined : await loadBlankDump(),
  });
  const app = await createApp({ env, clock });
  let listening: Promise<string> | undefined;

  async function signIn({
    email = `${randomUUID()}@example.com`,
    isPremium = false,
    ...overrides
  }: SignInOverrides = {}): Promise<TestUser> {
    const now = clock.now();
    const { id } = await dbFindOrCreateProfile({ email, now });
    const changes: ProfileChanges = {
      displayName: 'Test User',
      ageBand: '25-34',
      occupation: 'professional',
      smoker: false,
      ...(isPremium && { plan: 'premium', premiumUntil: addYears(now, 1) }),
      ...overrides,
    };
    await dbUpdateProfile({ id, changes });
    const token = await app.get(SessionsService).start(id);
    return { ...createTestClient({ app, token }), id, email, token };
  }

  return {
    env,
    clock,
    request: createTestClient({ app }),
    signIn,
    get: (type) => app.get(type),
    listen: () =>
      (listening ??= app.listen(0, '127.0.0.1').then(() => app.getUrl())),
    nest: app,
    async close() {
      await app.close();
      await closeDatabase();
      await database?.drop();
      env.removeTemporaryFolders();
    },
  };
}
