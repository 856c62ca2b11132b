import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { loadLocalSecrets } from './local-secrets.ts';
import { OperatorError } from './operator-error.ts';

const BUNDLED_WEB_DIR = fileURLToPath(
  new URL('../../frontend/dist', import.meta.url),
);
const PRODUCTION_REQUESTS_PER_MINUTE = 6000;
const LOCAL_SAMPLE_ADS = 5000;

function countSchema({
  min = 0,
  max,
}: {
  min?: number;
  max: number;
}): z.ZodType<number> {
  const problem = `must be a whole number from ${min} to ${max}`;
  return z.coerce.number(problem).int().min(min).max(max);
}

function listSchema<Item>(item: z.ZodType<Item, string>): z.ZodType<Item[]> {
  return z
    .string()
    .transform((text) => text.split(',').map((part) => part.trim()))
    .pipe(z.array(item))
    .default([]);
}

const secretSchema = z
  .string()
  .refine(
    (secret) => secret.length >= 32 && new Set(secret).size >= 8,
    'must be at least 32 random characters, as from `openssl rand -hex 32`',
  );

const settingsSchema = z.object({
  NODE_ENV: z.string().optional(),
  PORT: countSchema({ max: 65_535 }).default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z.string().default('.data'),
  PHOTO_DIR: z.string().optional(),
  OUTBOX_DIR: z.string().optional(),
  WEB_DIR: z.string().default(BUNDLED_WEB_DIR),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  DATABASE_POOL_SIZE: countSchema({ min: 2, max: 500 }).default(10),
  SMTP_URL: z
    .url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' })
    .optional(),
  MAIL_FROM: z.string().includes('@', 'must hold an address').optional(),
  JWT_SECRET: secretSchema.optional(),
  OFFSET_SECRET: secretSchema.optional(),
  SAMPLE_ADS: countSchema({ max: 10_000_000 }).default(LOCAL_SAMPLE_ADS),
  REQUESTS_PER_MINUTE: countSchema({ max: 100_000_000 }).optional(),
  TRUST_PROXY: listSchema(
    z.union(
      [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
      'must list the addresses or CIDR ranges of your proxies',
    ),
  ),
  CORS_ORIGINS: listSchema(
    z
      .string()
      .regex(
        /^https?:\/\/[^/*\s]+$/,
        'must list origins, such as https://app.example.com',
      ),
  ),
  LOG_LEVEL: z
    .enum(
      ['debug', 'info', 'warn', 'error', 'silent'],
      'must be debug, info, warn, error or silent',
    )
    .optional(),
});
type Settings = z.infer<typeof settingsSchema>;

export type EnvSource = Record<string, string | undefined>;

const NEEDED_IN_PRODUCTION = {
  DATABASE_URL: 'the address of a PostgreSQL database',
  SMTP_URL: 'the address of a mail server',
  MAIL_FROM: 'the sender of sign-in mail',
  JWT_SECRET: 'a random secret that signs tokens',
  OFFSET_SECRET: "a random secret that hides ads' true locations",
};

function findProductionProblems(given: EnvSource): string[] {
  if (given.NODE_ENV !== 'production') return [];
  const problems = Object.entries(NEEDED_IN_PRODUCTION)
    .filter(([name]) => given[name] === undefined)
    .map(([name, purpose]) => `${name} is needed in production: ${purpose}`);
  if (given.DATA_DIR === 'memory')
    problems.push('DATA_DIR cannot be "memory" in production');
  return problems;
}

function parseSettings(source: EnvSource): Settings {
  const given = Object.fromEntries(
    Object.entries(source).filter(([, value]) => value?.trim()),
  );
  const { data, error } = settingsSchema.safeParse(given);
  const problems = [
    ...(error?.issues ?? []).map(
      (issue) => `${String(issue.path[0])} ${issue.message}`,
    ),
    ...findProductionProblems(given),
  ];
  if (data && problems.length === 0) return data;
  throw new OperatorError(
    ['These settings need attention:', ...new Set(problems)].join('\n  '),
  );
}

/** Every setting, checked once. Building one creates the data folder and the local secrets. */
export class Env {
  readonly isProduction: boolean;
  /** `DATA_DIR=memory`: the embedded database is in memory and the folders are temporary. */
  readonly isInMemory: boolean;
  readonly port: number;
  readonly host: string;
  readonly dataDir: string;
  readonly photoDir: string;
  readonly outboxDir: string;
  readonly webDir: string;
  readonly databaseUrl: string | undefined;
  readonly databasePoolSize: number;
  readonly smtpUrl: string | undefined;
  readonly mailFrom: string;
  readonly jwtSecret: string;
  readonly offsetSecret: string;
  /** Always 0 in production. */
  readonly sampleAds: number;
  /** For each user on each server; 0 for no limit. */
  readonly requestsPerMinute: number;
  readonly trustedProxies: string[];
  readonly corsOrigins: string[];
  readonly logLevel: string;

  constructor(source: EnvSource = process.env) {
    const settings = parseSettings(source);
    this.isProduction = settings.NODE_ENV === 'production';
    this.isInMemory = settings.DATA_DIR === 'memory';
    this.port = settings.PORT;
    this.host = settings.HOST;

    this.dataDir = this.isInMemory
      ? mkdtempSync(join(tmpdir(), 'flatshare-'))
      : resolve(settings.DATA_DIR);
    mkdirSync(this.dataDir, { recursive: true, mode: 0o700 });
    this.photoDir = resolve(settings.PHOTO_DIR ?? join(this.dataDir, 'photos'));
    this.outboxDir = resolve(
      settings.OUTBOX_DIR ?? join(this.dataDir, 'outbox'),
    );
    this.webDir = resolve(settings.WEB_DIR);

    this.databaseUrl = settings.DATABASE_URL;
    this.databasePoolSize = settings.DATABASE_POOL_SIZE;
    this.smtpUrl = settings.SMTP_URL;
    this.mailFrom =
      settings.MAIL_FROM ?? 'Flatshare Finding <no-reply@localhost>';
    this.jwtSecret =
      settings.JWT_SECRET ?? loadLocalSecrets(this.dataDir).jwtSecret;
    this.offsetSecret =
      settings.OFFSET_SECRET ?? loadLocalSecrets(this.dataDir).offsetSecret;

    this.sampleAds = this.isProduction ? 0 : settings.SAMPLE_ADS;
    this.requestsPerMinute =
      settings.REQUESTS_PER_MINUTE ??
      (this.isProduction ? PRODUCTION_REQUESTS_PER_MINUTE : 0);
    this.trustedProxies = settings.TRUST_PROXY;
    this.corsOrigins = settings.CORS_ORIGINS;
    this.logLevel = settings.LOG_LEVEL ?? (this.isProduction ? 'info' : 'warn');
  }

  removeTemporaryFolders(): void {
    if (this.isInMemory) rmSync(this.dataDir, { recursive: true, force: true });
  }
}
