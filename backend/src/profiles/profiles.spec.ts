import { type Profile, profileSchema } from '@flatshare/contract';
import { afterAll, beforeAll, expect, it } from '@jest/globals';
import { buildJpeg } from '../testing/image-builders.ts';
import { listFiles } from '../testing/stored-files.ts';
import { startTestApp, type TestApp } from '../testing/test-app.ts';

const INPUT = {
  displayName: 'Siân 🏠',
  about: "<b>'; --</b>",
  ageBand: '25-34',
  occupation: 'student',
  smoker: false,
  role: 'seeker',
};

let app: TestApp;
beforeAll(async () => {
  app = await startTestApp();
});
afterAll(() => app.close());

it('finishes onboarding on the first save, and ignores fields that are not the user’s to set', async () => {
  const user = await app.signIn({ displayName: '' });
  const premiumUntil = '2099-01-01T00:00:00Z';
  await user.put('/api/profile', { ...INPUT, plan: 'premium', premiumUntil });
  const { body } = await user.get('/api/profile');
  expect(profileSchema.parse(body)).toEqual(body);
  expect(body).toMatchObject({ ...INPUT, isOnboarded: true, plan: 'free' });
});

it.each([
  ['displayName', 'a', 400],
  ['displayName', 'ab', 200],
  ['displayName', 'a'.repeat(40), 200],
  ['displayName', 'a'.repeat(41), 400],
  ['about', 'a'.repeat(500), 200],
  ['about', 'a'.repeat(501), 400],
  ['about', 'a\0', 400],
  ['ageBand', '17', 400],
])('checks %s (case %#)', async (field, value, status) => {
  const user = await app.signIn();
  const reply = await user.put<{ fields?: object }>('/api/profile', {
    ...INPUT,
    [field]: value,
  });
  expect(reply.status).toBe(status);
  expect(Object.keys(reply.body.fields ?? {})).toEqual(
    status === 400 ? [field] : [],
  );
});

it('stores the notification toggles', async () => {
  const user = await app.signIn();
  const notifications = {
    messages: false,
    staleAds: true,
    savedSearches: false,
  };
  await user.put('/api/profile/notifications', notifications);
  expect((await user.get('/api/profile')).body).toMatchObject({
    notifications,
  });
});

it('serves the latest photo and keeps no file of earlier ones', async () => {
  const user = await app.signIn();
  const photo = await buildJpeg();
  await Promise.all([1, 2].map(() => user.upload('/api/profile/photo', photo)));
  const refused = await user.upload('/api/profile/photo', Buffer.from('text'));
  expect(refused.body).toHaveProperty('fields.photo');

  const { photoUrl } = (await user.get<Profile>('/api/profile')).body;
  expect((await app.request.get(photoUrl ?? '')).status).toBe(200);
  expect(listFiles(app.env.photoDir)).toHaveLength(2);

  const removed = await user.delete<Profile>('/api/profile/photo');
  expect(removed.body.photoUrl).toBeNull();
  expect(listFiles(app.env.photoDir)).toEqual([]);
});
