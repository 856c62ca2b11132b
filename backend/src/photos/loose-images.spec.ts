import { mkdirSync, rmdirSync, rmSync, writeFileSync } from 'node:fs';
import type { Created } from '@flatshare/contract';
import { afterAll, beforeAll, expect, it } from '@jest/globals';
import { getTableName, sql } from 'drizzle-orm';
import { IMAGE_KEY_COLUMNS } from '../db/functions/images.ts';
import { getDb } from '../db/index.ts';
import { createDraft, publishAd } from '../testing/ad-builders.ts';
import { buildJpeg } from '../testing/image-builders.ts';
import { listFiles } from '../testing/stored-files.ts';
import { startTestApp, type TestApp } from '../testing/test-app.ts';
import { imagePath, ImageStore } from './image-store.ts';
import {
  LOOSE_IMAGE_HOURS,
  LooseImagesScheduler,
} from './loose-images.scheduler.ts';
import { toPartialPath } from './write-durably.ts';

let app: TestApp;
beforeAll(async () => {
  app = await startTestApp();
});
afterAll(() => app.close());

function storedFiles(): string[] {
  return listFiles(app.env.photoDir);
}

async function sweepAfter(hours = LOOSE_IMAGE_HOURS + 1): Promise<void> {
  await getDb().execute(
    sql`update loose_image set created_at = now() - make_interval(hours => ${hours})`,
  );
  await app.get(LooseImagesScheduler).run();
}

/** What a crash just before the commit leaves. Gives the full-size file's path. */
async function abandonUpload(): Promise<string> {
  const { imageKey } = await app
    .get(ImageStore)
    .save({ bytes: await buildJpeg() });
  return imagePath({ photoDir: app.env.photoDir, key: imageKey });
}

async function uploadEachKind(): Promise<string> {
  const user = await app.signIn();
  await createDraft({ user });
  await user.upload('/api/profile/photo', await buildJpeg());
  const { body } = await user.post<Created>('/api/feedback', {
    category: 'bug',
    body: 'See the screenshot.',
  });
  await user.upload(`/api/feedback/${body.id}/screenshot`, await buildJpeg());
  return user.id;
}

it('spares an upload that may still be under way, and deletes it after a day', async () => {
  const before = storedFiles();
  writeFileSync(toPartialPath(await abandonUpload()), 'half a photo');

  await sweepAfter(LOOSE_IMAGE_HOURS - 1);
  expect(storedFiles()).toHaveLength(before.length + 3);
  await sweepAfter();
  expect(storedFiles()).toEqual(before);
});

it('keeps each kind of image while a row names it, and no longer', async () => {
  const before = storedFiles();
  const userId = await uploadEachKind();
  await sweepAfter();
  expect(storedFiles()).toHaveLength(before.length + 5);
  expect((await getDb().execute(sql`table loose_image`)).rows).toEqual([]);

  // As if the server had died between the commit and deleting the files.
  await getDb().execute(
    sql`update profile set photo_key = null where id = ${userId}`,
  );
  await sweepAfter();
  expect(storedFiles()).toHaveLength(before.length + 3);
  await getDb().execute(sql`delete from profile where id = ${userId}`);
  await sweepAfter();
  expect(storedFiles()).toEqual(before);
});

it('keeps a photo that a copy of a deleted ad still shows', async () => {
  const user = await app.signIn();
  const { id, photos } = await publishAd({ user });
  await user.put(`/api/ads/${id}/status`, { status: 'let' });
  await user.post(`/api/ads/${id}/copies`, { purpose: 'relist' });
  await user.delete(`/api/ads/${id}`);

  await sweepAfter();
  expect((await app.request.get(photos[0]!.url)).status).toBe(200);
});

it('tries again a file that it could not delete, and goes on to the rest', async () => {
  const before = storedFiles();
  const stuckPath = await abandonUpload();
  await abandonUpload();
  rmSync(stuckPath);
  mkdirSync(stuckPath);

  await sweepAfter();
  expect(storedFiles()).toHaveLength(before.length + 1);
  rmdirSync(stuckPath);
  await sweepAfter();
  expect(storedFiles()).toEqual(before);
});

it('knows every column that names an image', async () => {
  const { rows } = await getDb().execute<{ name: string }>(sql`
    select table_name as name from information_schema.columns
    where table_schema = 'public' and column_name like '%\\_key' and table_name <> 'loose_image'`);
  expect(rows.map(({ name }) => name).sort()).toEqual(
    IMAGE_KEY_COLUMNS.map(({ table }) => getTableName(table)).sort(),
  );
});

it('touches nothing in a photo folder that belongs to another database', async () => {
  await uploadEachKind();
  const { photoDir } = app.env;
  const realPhotos = storedFiles();
  await getDb().execute(sql`truncate profile, loose_image cascade`);

  await sweepAfter();
  await abandonUpload();
  await sweepAfter();
  expect(listFiles(photoDir)).toEqual(realPhotos);
});
