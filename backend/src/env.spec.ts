import { mkdtempSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterEach, beforeEach, describe, expect, it } from '@jest/globals';
import { Env } from './env.ts';
import { listFiles } from './testing/stored-files.ts';

const PRODUCTION = {
  NODE_ENV: 'production',
  DATABASE_URL: 'postgres://127.0.0.1/flatshare',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'hello@example.com',
  JWT_SECRET: '0123456789abcdef'.repeat(2),
  OFFSET_SECRET: 'fedcba9876543210'.repeat(2),
};

let DATA_DIR: string;
beforeEach(() => {
  DATA_DIR = mkdtempSync(join(tmpdir(), 'flatshare-env-'));
});
afterEach(() => rmSync(DATA_DIR, { recursive: true }));

describe('locally', () => {
  it('needs no settings, and reads a blank one as unset', () => {
    expect(new Env({ DATA_DIR, PORT: '', SMTP_URL: ' ' })).toMatchObject({
      port: 3000,
      host: '127.0.0.1',
      sampleAds: 5000,
      smtpUrl: undefined,
    });
  });

  it('makes private secrets once and keeps them', () => {
    const { jwtSecret, offsetSecret } = new Env({ DATA_DIR });
    expect(jwtSecret).not.toBe(offsetSecret);
    expect(new Env({ DATA_DIR })).toMatchObject({ jwtSecret, offsetSecret });
    const modes = listFiles(DATA_DIR).map(
      (file) => statSync(file).mode & 0o777,
    );
    expect(modes).toEqual([0o600]);
  });

  it('does not replace damaged secrets unasked', () => {
    writeFileSync(join(DATA_DIR, 'secrets.json'), '{');
    expect(() => new Env({ DATA_DIR })).toThrow('secrets.json is damaged');
  });

  it.each([
    ['PORT', '65536'],
    ['PORT', 'http'],
    ['SAMPLE_ADS', '-1'],
    ['DATABASE_URL', 'mysql://127.0.0.1/x'],
    ['SMTP_URL', 'mail.example.com'],
    ['TRUST_PROXY', 'true'],
    ['CORS_ORIGINS', '*'],
  ])('names %s when it is %s', (name, value) => {
    expect(() => new Env({ DATA_DIR, [name]: value })).toThrow(`${name} must`);
  });
});

describe('in production', () => {
  it('names everything that is missing at once', () => {
    expect(() => new Env({ DATA_DIR, NODE_ENV: 'production' })).toThrow(
      /DATABASE_URL.*SMTP_URL.*MAIL_FROM.*JWT_SECRET.*OFFSET_SECRET/s,
    );
  });

  it.each([
    ['JWT_SECRET', PRODUCTION.JWT_SECRET.slice(1)],
    ['OFFSET_SECRET', 'x'.repeat(64)],
    ['DATA_DIR', 'memory'],
  ])('refuses an unfit %s', (name, value) => {
    expect(() => new Env({ ...PRODUCTION, DATA_DIR, [name]: value })).toThrow(
      name,
    );
  });

  it('has no sample ads, limits requests, and writes no secret to disk', () => {
    const env = new Env({ ...PRODUCTION, DATA_DIR, SAMPLE_ADS: '100' });
    expect(env).toMatchObject({ sampleAds: 0, requestsPerMinute: 6000 });
    expect(listFiles(DATA_DIR)).toEqual([]);
  });
});
