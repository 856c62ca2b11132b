import { randomUUID } from 'node:crypto';
import {
  type Ad,
  type AdDetail,
  type Point,
  toQueryParams,
  UK_BBOX,
} from '@flatshare/contract';
import { afterAll, beforeAll, expect, it } from '@jest/globals';
import { dbListOwnAds, dbUpdateOwnAd } from '../db/functions/ads.ts';
import {
  buildAdFields,
  createDraft,
  publishAd,
} from '../testing/ad-builders.ts';
import { buildJpeg } from '../testing/image-builders.ts';
import { listRoutes, type Route } from '../testing/list-routes.ts';
import {
  startTestApp,
  type TestApp,
  type TestUser,
} from '../testing/test-app.ts';
import type { TestClient, TestReply } from '../testing/test-client.ts';

const POSTCODE = 'LS6 1AN';
const UNSEEN_TITLE = 'Nobody else may read this';
const NO_AD = { id: randomUUID(), photos: [] };

type Target = Pick<Ad, 'id' | 'photos'>;

let app: TestApp;
let owner: TestUser;
let publicAds: Ad[];
let unseenAds: Ad[];
let secrets: Record<string, string>;

beforeAll(async () => {
  app = await startTestApp();
  owner = await app.signIn();
  const recipe = {
    user: owner,
    photoCount: 2,
    overrides: { postcode: POSTCODE },
  };
  const unseenRecipe = {
    ...recipe,
    overrides: { postcode: POSTCODE, title: UNSEEN_TITLE },
  };

  publicAds = [];
  for (const status of ['live', 'live', 'paused', 'let']) {
    const ad = await publishAd(recipe);
    await owner.put(`/api/ads/${ad.id}/status`, { status });
    publicAds.push(ad);
  }
  const removed = await publishAd(unseenRecipe);
  await dbUpdateOwnAd({
    id: removed.id,
    ownerId: owner.id,
    changes: { status: 'removed' },
  });
  unseenAds = [await createDraft(unseenRecipe), removed];

  const { body: truePoint } = await owner.get<Point>(
    `/api/postcodes/${POSTCODE}`,
  );
  secrets = {
    postcode: POSTCODE,
    'compact postcode': POSTCODE.replace(' ', ''),
    'true latitude': String(truePoint.lat),
    'true longitude': String(truePoint.lng),
    'e-mail address': owner.email,
    'unseen title': UNSEEN_TITLE,
    ...Object.fromEntries(
      unseenAds.flatMap(({ id, photos }) => [
        [`id ${id}`, id],
        [`photo of ${id}`, String(photos[0]?.url).replace('.jpg', '')],
      ]),
    ),
  };
});
afterAll(() => app.close());

function findSecrets(reply: TestReply): string[] {
  const text = `${JSON.stringify(reply.headers)} ${reply.bytes}`.toLowerCase();
  return Object.entries(secrets)
    .filter(([, secret]) => text.includes(secret.toLowerCase()))
    .map(([name]) => name);
}

// Routes ignore the fields that they do not know, so one query and one body serve them all.
// A new route that needs other input fails the test until that input is added here.

function buildUrl({ path }: Route, ad: Target): string {
  const params: Record<string, string | undefined> = {
    id: ad.id,
    photoId: ad.photos[0]?.id ?? NO_AD.id,
    postcode: 'M1 1AE',
    fileName: `${ad.id}.jpg`,
  };
  const query = toQueryParams({
    ids: [ad.id],
    bbox: UK_BBOX,
    mark: 'saved',
    q: 'Manchester',
    lat: 53.81,
    lng: -1.56,
    type: 'room',
  });
  const filledPath = path.replace(
    /:(\w+)/g,
    (_match, name: string) => params[name] ?? '0',
  );
  return `${filledPath}?${new URLSearchParams(query)}`;
}

function buildBody(ad: Target): object {
  return {
    ...buildAdFields({ postcode: 'M1 1AE', title: 'Written by a stranger' }),
    id: ad.id,
    adId: ad.id,
    ids: [ad.id],
    ownerId: owner.id,
    userId: owner.id,
    photoIds: ad.photos.map(({ id }) => id).reverse(),
    status: 'paused',
    purpose: 'another_room',
    mark: 'saved',
    note: 'A note',
    body: 'Is the room still free?',
    position: 1,
    blocked: true,
    reason: 'scam',
    category: 'other',
    email: 'stranger@example.com',
    code: '000000',
    displayName: 'Stranger',
    ageBand: '25-34',
    occupation: 'other',
    smoker: false,
    messages: true,
    staleAds: true,
    savedSearches: true,
    placeLabel: 'Everywhere',
    criteria: { bbox: UK_BBOX },
    areas: [{ label: 'Everywhere', bbox: UK_BBOX }],
    budgetPcm: 700_00,
    moveIn: '2027-02-01',
    stayMonths: null,
    text: 'Looking for a room',
    receipt: 'not a receipt',
  };
}

async function callRoute({
  caller,
  route,
  ad,
}: {
  caller: TestClient;
  route: Route;
  ad: Target;
}): Promise<TestReply> {
  const url = buildUrl(route, ad);
  if (route.method === 'POST' && /\/(photos?|screenshot)$/.test(route.path)) {
    return caller.upload(url, await buildJpeg());
  }
  const hasBody = route.method !== 'GET' && route.method !== 'DELETE';
  return caller.send({
    method: route.method,
    url,
    payload: hasBody ? buildBody(ad) : undefined,
  });
}

/** Someone who has saved the public ads and written about one, so that their lists are not empty. */
async function signInStranger(): Promise<TestUser> {
  const stranger = await app.signIn({ isPremium: true });
  for (const { id } of publicAds) {
    await stranger.put(`/api/ads/${id}/mark`, { mark: 'saved' });
  }
  await stranger.post('/api/conversations', {
    adId: publicAds[0]?.id,
    body: 'Hello',
  });
  return stranger;
}

it('would notice a leak', async () => {
  const draft = await owner.get<AdDetail>(`/api/ads/${unseenAds[0]?.id}`);
  expect(findSecrets(draft)).toEqual(
    expect.arrayContaining(['postcode', 'unseen title']),
  );
  expect(findSecrets(await owner.get('/api/profile'))).toEqual([
    'e-mail address',
  ]);
  expect(findSecrets(await owner.get(`/api/postcodes/${POSTCODE}`))).toContain(
    'true latitude',
  );
});

it('shows a stranger no secret on any route, and lets them change no ad', async () => {
  const routes = listRoutes(app.nest);
  expect(routes).toContainEqual({ method: 'PATCH', path: '/api/ads/:id' });
  const adsBefore = await dbListOwnAds({ ownerId: owner.id });
  const faults: string[] = [];

  for (const route of routes) {
    const name = `${route.method} ${route.path}`;
    // One for each route, since some routes end the session.
    const stranger = await signInStranger();
    const statuses = new Map<Target, number>();
    for (const ad of [NO_AD, ...unseenAds, ...publicAds]) {
      for (const caller of [app.request, stranger]) {
        const reply = await callRoute({ caller, route, ad });
        faults.push(
          ...findSecrets(reply).map((secret) => `${name} shows the ${secret}`),
        );
        if (reply.status >= 500) faults.push(`${name} fails`);
        if (caller !== stranger) continue;
        statuses.set(ad, reply.status);
        if (reply.bytes.includes('"invalid_input"'))
          faults.push(`${name} was not reached: ${reply.bytes}`);
      }
    }
    const tellsUnseenFromAbsent = unseenAds.some(
      (ad) => statuses.get(ad) !== statuses.get(NO_AD),
    );
    if (route.path.includes(':id') && tellsUnseenFromAbsent) {
      faults.push(`${name} shows that an unseen ad exists`);
    }
  }

  expect([...new Set(faults)]).toEqual([]);
  const interest = {
    views: expect.any(Number),
    saves: expect.any(Number),
    enquiries: expect.any(Number),
  };
  expect(await dbListOwnAds({ ownerId: owner.id })).toEqual(
    adsBefore.map((ad) => ({ ...ad, ...interest })),
  );
  for (const { url } of [...publicAds, ...unseenAds].flatMap(
    ({ photos }) => photos,
  )) {
    expect((await app.request.get(url)).status).toBe(200);
  }
}, 180_000);
