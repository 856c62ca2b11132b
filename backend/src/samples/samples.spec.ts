import { type AdDetail, type ResultsPage, UK_BBOX } from '@flatshare/contract';
import {
  afterEach,
  beforeEach,
  describe,
  expect,
  it,
  jest,
} from '@jest/globals';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { Clock } from '../clock.ts';
import { getDb } from '../db/index.ts';
import { ImageStore } from '../photos/image-store.ts';
import { startTestApp, type TestApp } from '../testing/test-app.ts';
import { SamplesService } from './samples.service.ts';

describe('filling a database with samples', () => {
  let app: TestApp;

  beforeEach(async () => {
    app = await startTestApp();
  });

  afterEach(() => app.close());

  /** What a server does as it starts on this database. */
  function start(sampleAds: number): Promise<void> {
    const env = Object.assign(Object.create(app.env), { sampleAds });
    return new SamplesService(
      env,
      app.get(Clock),
      app.get(ImageStore),
    ).onModuleInit();
  }

  async function countRows(table: 'ad' | 'profile'): Promise<number> {
    const { rows } = await getDb().execute(
      sql`select 1 from ${sql.identifier(table)}`,
    );
    return rows.length;
  }

  it('gives a new one labelled ads with pictures, once', async () => {
    await start(30);
    await start(40);

    const seeker = await app.signIn();
    const { body: page } = await seeker.get<ResultsPage>('/api/ads', {
      bbox: UK_BBOX,
      partWeek: 'include',
    });
    expect(page.total).toBe(30);
    const { body: ad } = await seeker.get<AdDetail>(
      `/api/ads/${page.ads[0]!.id}`,
    );
    expect(ad.isSample).toBe(true);
    expect(ad.advertiser.displayName).toMatch(/^Sample /);
    const { bytes } = await app.request.get(ad.photos[0]!.url);
    expect(await sharp(bytes).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1200,
      height: 800,
    });
  });

  it('leaves alone one that somebody has signed in to', async () => {
    await app.signIn();
    await start(30);
    expect(await countRows('ad')).toBe(0);
  });

  it('leaves it new if the filling is cut short', async () => {
    jest
      .spyOn(app.get(ImageStore), 'save')
      .mockResolvedValue({ imageKey: 'key', blurhash: 'blur' });
    await getDb().execute(sql`alter table ad_photo add check (position = 0)`);

    await expect(start(30)).rejects.toThrow();
    expect([await countRows('ad'), await countRows('profile')]).toEqual([0, 0]);
  });
});
