import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from '@jest/globals';
import { startTestApp, type TestApp } from './testing/test-app.ts';
import { TEST_DATABASE_URL } from './testing/test-database.ts';

(TEST_DATABASE_URL ? describe : describe.skip)('a production server', () => {
  let app: TestApp;
  beforeAll(async () => {
    app = await startTestApp({
      settings: {
        NODE_ENV: 'production',
        DATA_DIR: mkdtempSync(join(tmpdir(), 'flatshare-production-')),
        SMTP_URL: 'smtp://mail.invalid',
        MAIL_FROM: 'hello@example.com',
        SAMPLE_ADS: '50',
      },
    });
  });
  afterAll(async () => {
    await app.close();
    rmSync(app.env.dataDir, { recursive: true });
  });

  it('has no sample ads', async () => {
    const user = await app.signIn();
    expect((await user.get('/api/ads')).body).toMatchObject({ total: 0 });
  });

  it('refuses test receipts, and says that purchases are unavailable', async () => {
    const user = await app.signIn();
    const receipt = JSON.stringify({
      store: 'test',
      transactionId: randomUUID(),
      productId: 'premium_month',
      purchasedAt: app.clock.now(),
    });
    expect(await user.post('/api/purchases', { receipt })).toMatchObject({
      status: 403,
      body: { code: 'purchases_unavailable' },
    });
    const availability = await user.get('/api/purchases/availability');
    expect(availability.body).toEqual({ isAvailable: false });
  });

  it('insists on HTTPS and opens to no other origin', async () => {
    const { headers } = await app.request.send({
      url: '/api/health',
      headers: { origin: 'http://localhost:8081' },
    });
    expect(headers['strict-transport-security']).toContain('max-age=');
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });
});
