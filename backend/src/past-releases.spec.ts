import {
  cpSync,
  mkdtempSync,
  readdirSync,
  readFileSync,
  rmSync,
} from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import type { ResultsPage } from '@flatshare/contract';
import { afterAll, beforeAll, describe, expect, it } from '@jest/globals';
import { sql } from 'drizzle-orm';
import { SessionsService } from './auth/sessions.service.ts';
import { getDb } from './db/index.ts';
import { withOwnConnection } from './db/postgres.ts';
import { LooseImagesScheduler } from './photos/loose-images.scheduler.ts';
import { publishAd } from './testing/ad-builders.ts';
import {
  findEmbeddedMajorVersion,
  recordRelease,
  type ReleaseRecord,
  RELEASES_DIR,
} from './testing/record-release.ts';
import { listFiles } from './testing/stored-files.ts';
import { startTestApp, type TestApp } from './testing/test-app.ts';
import { createTestClient } from './testing/test-client.ts';
import {
  createTestDatabase,
  type TestDatabase,
} from './testing/test-database.ts';

const { RECORD_RELEASE } = process.env;
if (RECORD_RELEASE)
  it(`records release ${RECORD_RELEASE}`, () => recordRelease(RECORD_RELEASE));

describe.each(readdirSync(RELEASES_DIR))(
  'the data of release %s',
  (version) => {
    const folder = join(RELEASES_DIR, version);
    const dump = readFileSync(join(folder, 'database.sql'), 'utf8');
    const record: ReleaseRecord = JSON.parse(
      readFileSync(join(folder, 'record.json'), 'utf8'),
    );
    let dataDir: string;
    let database: TestDatabase | undefined;
    let app: TestApp;

    async function loadIntoEmbedded(): Promise<void> {
      const embedded = await PGlite.create(join(dataDir, 'database'));
      await embedded.exec(dump);
      const majorVersion = await findEmbeddedMajorVersion(embedded);
      await embedded.close();
      expect(majorVersion).toBe(record.embeddedMajorVersion);
    }

    beforeAll(async () => {
      dataDir = mkdtempSync(join(tmpdir(), 'flatshare-release-'));
      cpSync(join(folder, 'photos'), join(dataDir, 'photos'), {
        recursive: true,
      });
      database = await createTestDatabase();
      const url = database?.url;
      await (url
        ? withOwnConnection({ url, work: (client) => client.query(dump) })
        : loadIntoEmbedded());
      app = await startTestApp({
        settings: { DATA_DIR: dataDir, DATABASE_URL: url },
      });
    }, 300_000);

    afterAll(async () => {
      await app.close();
      await database?.drop();
      rmSync(dataDir, { recursive: true });
    });

    it('keeps every row through the migrations', async () => {
      const inserts = dump.match(/(?<=^INSERT INTO public\.)\w+/gm) ?? [];
      expect(inserts).toContain('feedback');
      for (const table of new Set(inserts)) {
        const { rows } = await getDb().execute(
          sql`table ${sql.identifier(table)}`,
        );
        expect([table, rows.length]).toEqual([
          table,
          inserts.filter((name) => name === table).length,
        ]);
      }
    });

    it('gives the answers that it gave then', async () => {
      for (const { userId, url, body } of record.replies) {
        const token = await app.get(SessionsService).start(userId);
        const reply = await createTestClient({ app: app.nest, token }).get(url);
        expect({ url, ...reply }).toMatchObject({ url, status: 200, body });
      }
    });

    it('keeps its photos through a sweep, and serves them', async () => {
      await getDb().execute(sql`update loose_image set created_at = 'epoch'`);
      await app.get(LooseImagesScheduler).run();
      expect(listFiles(app.env.photoDir)).toHaveLength(
        listFiles(join(folder, 'photos')).length,
      );

      const urls = JSON.stringify(record).match(/\/api\/images\/[^"]+/g) ?? [];
      expect(urls).not.toEqual([]);
      for (const url of new Set(urls))
        expect((await app.request.get(url)).status).toBe(200);
    });

    it('takes a new ad beside the old ones', async () => {
      const user = await app.signIn({ email: 'owner@example.com' });
      await publishAd({ user });
      const seeker = await app.signIn();
      expect((await seeker.get<ResultsPage>('/api/ads')).body.total).toBe(3);
    });
  },
);
