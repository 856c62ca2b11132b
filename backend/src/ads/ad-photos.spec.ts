import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';
import type { Ad, Photo } from '@flatshare/contract';
import { afterAll, beforeAll, beforeEach, expect, it } from '@jest/globals';
import { createDraft, publishAd } from '../testing/ad-builders.ts';
import { buildJpeg } from '../testing/image-builders.ts';
import {
  startTestApp,
  type TestApp,
  type TestUser,
} from '../testing/test-app.ts';

let app: TestApp;
let user: TestUser;
let jpeg: Buffer;

beforeAll(async () => {
  app = await startTestApp();
  jpeg = await buildJpeg();
});
beforeEach(async () => {
  user = await app.signIn();
});
afterAll(() => app.close());

async function listPhotos(id: string): Promise<Photo[]> {
  return (await user.get<Ad>(`/api/ads/${id}`)).body.photos;
}

function countFiles(): number {
  return readdirSync(app.env.photoDir, {
    recursive: true,
    withFileTypes: true,
  }).filter((entry) => entry.isFile()).length;
}

it('makes one photo of a repeated upload, with no spare files', async () => {
  const { id } = await createDraft({ user });
  const filesBefore = countFiles();
  const url = `/api/ads/${id}/photos?photoId=${randomUUID().toUpperCase()}`;
  const replies = await Promise.all([
    user.upload(url, jpeg),
    user.upload(url, jpeg),
  ]);
  replies.push(await user.upload(url, jpeg));

  const [, ...added] = await listPhotos(id);
  expect(replies.map(({ body }) => [body])).toEqual([added, added, added]);
  expect(countFiles()).toBe(filesBefore + 2);
});

it('does not take over a photo of another ad by its id', async () => {
  const { photos } = await createDraft({ user: await app.signIn() });
  const { id } = await createDraft({ user, photoCount: 0 });
  const { status } = await user.upload(
    `/api/ads/${id}/photos?photoId=${photos[0]?.id}`,
    jpeg,
  );
  expect(status).toBe(404);
  expect(
    (await user.delete(`/api/ads/${id}/photos/${photos[0]?.id}`)).status,
  ).toBe(404);
});

it('stops at twelve when uploads arrive together', async () => {
  const { id } = await createDraft({ user, photoCount: 10 });
  const filesBefore = countFiles();
  const replies = await Promise.all(
    [1, 2, 3, 4].map(() => user.upload(`/api/ads/${id}/photos`, jpeg)),
  );
  expect(replies.map(({ status }) => status).sort()).toEqual([
    201, 201, 409, 409,
  ]);
  expect(await listPhotos(id)).toHaveLength(12);
  expect(countFiles()).toBe(filesBefore + 4);
});

it.each([
  ['draft', 0],
  ['live', 1],
  ['paused', 1],
])(
  'leaves a %s ad %i when all its photos are deleted together',
  async (status, left) => {
    const { id, photos } = await (status === 'draft' ? createDraft : publishAd)(
      { user, photoCount: 4 },
    );
    await user.put(`/api/ads/${id}/status`, { status });
    await Promise.all(
      photos.map((photo) => user.delete(`/api/ads/${id}/photos/${photo.id}`)),
    );
    expect(await listPhotos(id)).toHaveLength(left);
  },
);

it('never publishes an ad whose only photo is being deleted', async () => {
  const { id, photos } = await createDraft({ user });
  const replies = await Promise.all([
    user.delete(`/api/ads/${id}/photos/${photos[0]?.id}`),
    user.put(`/api/ads/${id}/status`, { status: 'live' }),
  ]);
  expect(replies.filter(({ status }) => status < 300)).toHaveLength(1);
});

it('keeps the order through a new cover, a deletion and an upload', async () => {
  const { id, photos } = await publishAd({ user, photoCount: 3 });
  const [first, second, third] = photos;
  const url = `/api/ads/${id}`;
  const { body } = await user.put(`${url}/photo-order`, {
    photoIds: [third?.id, first?.id, second?.id],
  });
  expect(body).toMatchObject({ photos: [third, first, second], version: 1 });
  expect((await user.get('/api/ads/cards', { ids: [id] })).body).toMatchObject({
    ads: [{ cover: third, photoCount: 3 }],
  });

  await user.delete(`${url}/photos/${third?.id}`);
  const fourth = (await user.upload(`${url}/photos`, jpeg)).body;
  expect(await listPhotos(id)).toEqual([first, second, fourth]);
});

it('refuses an order that does not list each photo once', async () => {
  const { id, photos } = await createDraft({ user, photoCount: 2 });
  const first = photos[0]?.id;
  for (const photoIds of [[first], [first, first], [first, randomUUID()]]) {
    expect(
      (await user.put(`/api/ads/${id}/photo-order`, { photoIds })).status,
    ).toBe(409);
  }
});

it('deletes an image only with the last ad that shows it', async () => {
  const { id, photos } = await publishAd({ user });
  await user.put(`/api/ads/${id}/status`, { status: 'let' });
  const { body: copy } = await user.post<Ad>(`/api/ads/${id}/copies`, {
    purpose: 'relist',
  });
  const urls = photos.flatMap(({ url, thumbnailUrl }) => [url, thumbnailUrl]);
  async function fetchStatuses(): Promise<number[]> {
    const replies = await Promise.all(urls.map((url) => app.request.get(url)));
    return replies.map(({ status }) => status);
  }

  await user.delete(`/api/ads/${id}`);
  expect(await fetchStatuses()).toEqual([200, 200]);
  await user.delete(`/api/ads/${copy.id}/photos/${copy.photos[0]?.id}`);
  expect(await fetchStatuses()).toEqual([404, 404]);
});
