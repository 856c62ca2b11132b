import { randomBytes, randomUUID } from 'node:crypto';
import {
  type Ad,
  type AdFields,
  BLANK_AD_FIELDS,
  type NewAd,
} from '@flatshare/contract';
import { toAnswerColumns } from '../ads/ad-mapping.ts';
import { getDb } from '../db/index.ts';
import {
  adMarkTable,
  adPhotoTable,
  adTable,
  type NewAdRow,
} from '../db/schema/ads.ts';
import { buildJpeg } from './image-builders.ts';
import type { TestReply, TestClient } from './test-client.ts';
import { TEST_START_TIME } from './test-clock.ts';

const INSERT_BATCH_SIZE = 400;

/** A complete room ad: £650 a month at LS6 1AN. */
export function buildAdFields(overrides: Partial<AdFields> = {}): AdFields {
  return {
    ...BLANK_AD_FIELDS,
    postcode: 'LS6 1AN',
    title: 'Bright double room near the park',
    description: 'A sunny room in a friendly house, close to shops and buses.',
    rent: { pence: 650_00, period: 'month' },
    deposit: 0,
    billsIncluded: true,
    availableFrom: '2027-02-01',
    roomSize: 'double',
    bedrooms: 3,
    currentFlatmates: 2,
    ...overrides,
  };
}

/** What turns `buildAdFields` into a complete whole-property ad. */
export const WHOLE_FLAT = {
  type: 'whole_property',
  propertyType: 'flat',
  bedrooms: 2,
  epcBand: 'C',
  councilTaxBand: 'pending',
} satisfies Partial<AdFields>;

function bodyOf<Body>({ status, body }: TestReply<Body>): Body {
  if (status >= 300) throw new Error(`${status}: ${JSON.stringify(body)}`);
  return body;
}

type AdRecipe = { user: TestClient; overrides?: NewAd; photoCount?: number };

/** A draft that is ready to publish, made through the API. */
export async function createDraft({
  user,
  overrides,
  photoCount = 1,
}: AdRecipe): Promise<Ad> {
  const ad = bodyOf(
    await user.post<Ad>('/api/ads', { ...buildAdFields(), ...overrides }),
  );
  const url = `/api/ads/${ad.id}/photos`;
  while (ad.photos.length < photoCount) {
    ad.photos.push(bodyOf(await user.upload(url, await buildJpeg())));
  }
  return ad;
}

/** Through the API, so early access starts at the clock's time. */
export async function publishAd(recipe: AdRecipe): Promise<Ad> {
  const { id } = await createDraft(recipe);
  return bodyOf(
    await recipe.user.put<Ad>(`/api/ads/${id}/status`, { status: 'live' }),
  );
}

/**
 * Writes one live ad for each set of columns straight to the database, and gives their ids.
 * They lie in Leeds, are past early access, and have one photo with no file behind it.
 */
export async function insertLiveAds({
  ownerId,
  ads,
}: {
  ownerId: string;
  ads: Partial<NewAdRow>[];
}): Promise<string[]> {
  const rows = ads.map((columns) => ({
    id: randomUUID(),
    ownerId,
    status: 'live' as const,
    ...toAnswerColumns(buildAdFields()),
    ...(columns.rentPcm && { rentPence: columns.rentPcm }),
    postcode: 'LS6 1AN',
    postcodeDistrict: 'LS6',
    areaName: 'Hyde Park, Leeds',
    nation: 'england' as const,
    lat: 53.813,
    lng: -1.565,
    locationPrecision: 'postcode' as const,
    circleRadiusMetres: 450,
    publishedAt: TEST_START_TIME,
    createdAt: TEST_START_TIME,
    updatedAt: TEST_START_TIME,
    ...columns,
  }));
  for (let start = 0; start < rows.length; start += INSERT_BATCH_SIZE) {
    const batch = rows.slice(start, start + INSERT_BATCH_SIZE);
    await getDb().insert(adTable).values(batch);
    await getDb()
      .insert(adPhotoTable)
      .values(
        batch.map(({ id }) => ({
          adId: id,
          imageKey: randomBytes(16).toString('hex'),
          blurhash: '00A_?w',
          position: 0,
        })),
      );
  }
  return rows.map(({ id }) => id);
}

/** The quick way to a long Saved list. Gives the ads' ids. */
export async function insertMarksOfDeletedAds({
  userId,
  count,
}: {
  userId: string;
  count: number;
}): Promise<string[]> {
  const ids = Array.from({ length: count }, () => randomUUID());
  await getDb()
    .insert(adMarkTable)
    .values(
      ids.map((adId) => ({
        userId,
        adId,
        mark: 'saved' as const,
        createdAt: TEST_START_TIME,
      })),
    );
  return ids;
}
