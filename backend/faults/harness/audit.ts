import { expect } from '@jest/globals';
import sharp from 'sharp';
import { imagePath } from '../../src/photos/image-store.ts';
import type { ServerProcess } from '../../src/testing/server-process.ts';
import type { Installation } from './installation.ts';
import type { Check } from './load.ts';
import { Person } from './people.ts';

const FIND_HALF_WRITTEN = `
  select 'a live ad without a photo or a date' as fault, id from ad
  where status = 'live'
    and (published_at is null or not exists (select from ad_photo where ad_id = ad.id))
  union all
  select 'an ad that search was never told of', id from ad
  where not exists (select from ad_change where ad_id = ad.id)
  union all
  select 'half an edit', id from ad where (version > 1) <> (deposit > 0)
  union all
  select 'a gap among the photos', ad_id from ad_photo
  group by ad_id having max(position) <> count(*) - 1
  union all
  select 'a conversation that miscounts its messages', id from conversation
  where last_position = 0
    or last_position <> (select count(*) from message where conversation_id = conversation.id)`;

/** Both files of each ad photo. */
export async function listNamedFiles({
  query,
  photoDir,
}: Installation): Promise<string[]> {
  const rows = await query<{ key: string }>(
    'select distinct image_key as key from ad_photo',
  );
  return rows
    .map(({ key }) => imagePath({ photoDir, key }))
    .flatMap((path) => [path, path.replace(/\.jpg$/, '-small.jpg')])
    .sort();
}

/** Nothing acknowledged is lost, nothing is half-written, and search agrees with the database. It stops the server. */
export async function audit({
  installation,
  server,
  checks,
}: {
  installation: Installation;
  server: ServerProcess;
  checks: Check[];
}): Promise<void> {
  for (const check of checks) await check(server);
  const foundIds = await (await Person.signUp(server)).search();
  expect((await server.stop()).code).toBe(0);

  const liveAds = await installation.query<{ id: string }>(
    `select id from ad where status = 'live'`,
  );
  expect(foundIds.sort()).toEqual(liveAds.map(({ id }) => id).sort());
  expect(await installation.query(FIND_HALF_WRITTEN)).toEqual([]);
  // Decoding fails on a file that is missing or cut short.
  for (const path of await listNamedFiles(installation))
    await sharp(path).raw().toBuffer();
}
