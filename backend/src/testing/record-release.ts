import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { PGlite } from '@electric-sql/pglite';
import type { Conversation, Created } from '@flatshare/contract';
import { NoticesService } from '../notices/notices.service.ts';
import { createDraft, publishAd, WHOLE_FLAT } from './ad-builders.ts';
import { buildRoomWanted } from './conversation-builders.ts';
import { buildJpeg } from './image-builders.ts';
import { startTestApp, type TestApp, type TestUser } from './test-app.ts';

export const RELEASES_DIR = fileURLToPath(new URL('releases', import.meta.url));

/** What a release answered while it held the data in its dump. */
export type ReleaseRecord = {
  /** PGlite cannot open a data folder that another major version of PostgreSQL wrote. */
  embeddedMajorVersion: number;
  replies: { userId: string; url: string; body: Record<string, unknown> }[];
};

const READ_BY_EVERYONE = [
  'profile',
  'ads',
  'ads?keywords=sunny&bbox=-1.7,53.7,-1.4,53.9',
  'ads/mine',
  'marks',
  'marks/ads?mark=saved',
  'saved-searches',
  'conversations',
  'room-wanted/mine',
  'notices',
];

export async function findEmbeddedMajorVersion(db: PGlite): Promise<number> {
  const { rows } = await db.query<{ version: string }>(
    `select current_setting('server_version') as version`,
  );
  return parseInt(rows[0]?.version ?? '');
}

async function addOneOfEverything(
  app: TestApp,
): Promise<{ people: TestUser[]; conversationId: string }> {
  const owner = await app.signIn({ email: 'owner@example.com' });
  const seeker = await app.signIn({ email: 'seeker@example.com' });
  const leaver = await app.signIn({ email: 'leaver@example.com' });
  const room = await publishAd({ user: owner });
  const flat = await publishAd({ user: owner, overrides: WHOLE_FLAT });
  await createDraft({ user: owner, overrides: { title: null }, photoCount: 0 });
  await owner.upload('/api/profile/photo', await buildJpeg());

  const receipt = JSON.stringify({
    store: 'test',
    transactionId: randomUUID(),
    productId: 'premium_month',
    purchasedAt: app.clock.now(),
  });
  await seeker.post('/api/purchases', { receipt });
  await seeker.get(`/api/ads/${room.id}`);
  await seeker.put(`/api/ads/${room.id}/mark`, { mark: 'saved' });
  await seeker.put(`/api/ads/${room.id}/note`, { note: 'Viewing at 6, £££' });
  await seeker.put(`/api/ads/${flat.id}/mark`, { mark: 'hidden' });
  await seeker.post(`/api/ads/${flat.id}/reports`, { reason: 'inaccurate' });
  await seeker.put('/api/room-wanted/mine', buildRoomWanted());
  const search = await seeker.post<Created>('/api/saved-searches', {
    placeLabel: 'Leeds',
    criteria: { areas: buildRoomWanted().areas, rentMax: 700_00 },
  });
  const feedback = await seeker.post<Created>('/api/feedback', {
    category: 'bug',
    body: 'See the screenshot.',
  });
  const screenshotUrl = `/api/feedback/${feedback.body.id}/screenshot`;
  await seeker.upload(screenshotUrl, await buildJpeg());
  const conversation = await seeker.post<Conversation>('/api/conversations', {
    adId: room.id,
    body: "Is it still free? I'm keen 🏠",
  });
  await app.get(NoticesService).send([
    {
      userId: seeker.id,
      kind: 'saved_search_match',
      subjectId: search.body.id,
      subjectLabel: 'Leeds',
      count: 2,
    },
  ]);
  await leaver.post('/api/deletion-request');
  return { people: [owner, seeker], conversationId: conversation.body.id };
}

/** Plain statements, without the commands that only psql understands. */
function dumpAsSql(url: string): string {
  const args = ['--column-inserts', '--no-owner', '--no-privileges', url];
  return execFileSync('pg_dump', args, { encoding: 'utf8' })
    .replace(/^(\\|--( .*)?$).*\n/gm, '')
    .replace(/\n{2,}/g, '\n');
}

export async function recordRelease(version: string): Promise<void> {
  const app = await startTestApp();
  const embedded = await PGlite.create();
  try {
    const { databaseUrl, photoDir } = app.env;
    if (!databaseUrl) throw new Error('Recording needs TEST_DATABASE_URL.');
    const { people, conversationId } = await addOneOfEverything(app);
    const record: ReleaseRecord = {
      embeddedMajorVersion: await findEmbeddedMajorVersion(embedded),
      replies: [],
    };
    const messages = `conversations/${conversationId}/messages`;
    for (const { id: userId, get } of people) {
      for (const path of [...READ_BY_EVERYONE, messages]) {
        const url = `/api/${path}`;
        const { body } = await get<Record<string, unknown>>(url);
        record.replies.push({ userId, url, body });
      }
    }

    const folder = join(RELEASES_DIR, version);
    mkdirSync(folder);
    writeFileSync(join(folder, 'database.sql'), dumpAsSql(databaseUrl));
    writeFileSync(join(folder, 'record.json'), JSON.stringify(record, null, 2));
    cpSync(photoDir, join(folder, 'photos'), { recursive: true });
  } finally {
    await embedded.close();
    await app.close();
  }
}
