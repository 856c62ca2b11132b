import {
  type Ad,
  type AdFields,
  BLANK_AD_FIELDS,
  type Photo,
} from '@flatshare/contract';
import { type AdForm, type AdLocation, toAdForm } from '../utils/ad-form';
import { createBlankDraft, type Draft } from '../utils/draft';

export const OWNER_ID = '00000000-0000-4000-8000-00000000000a';
export const DRAFT_ID = '00000000-0000-4000-8000-0000000000d1';

export const HEADINGLEY: AdLocation = {
  postcode: 'LS6 1AN',
  postcodeDistrict: 'LS6',
  areaName: 'Headingley',
  nation: 'england',
  lat: 53.8153,
  lng: -1.5657,
  locationPrecision: 'postcode',
};

export const ROOM_FIELDS: AdFields = {
  ...BLANK_AD_FIELDS,
  postcode: HEADINGLEY.postcode,
  title: 'Bright double near the park',
  description: 'A bright double room in a calm house near the park.',
  rent: { pence: 650_00, period: 'month' },
  deposit: 650_00,
  billsIncluded: true,
  availableFrom: '2027-09-01',
  currentFlatmates: 2,
};

export function buildPhoto(id: string): Photo {
  const url = `/api/images/${id}`;
  return { id, url, thumbnailUrl: url, blurhash: 'LEHV6nWB2yk8' };
}

export function buildOwnAd(overrides: Partial<Ad> = {}): Ad {
  return {
    ...ROOM_FIELDS,
    ...HEADINGLEY,
    id: DRAFT_ID,
    status: 'draft',
    version: 1,
    rentPcm: 650_00,
    rentPw: null,
    circleRadiusMetres: 250,
    photos: [],
    publishedAt: null,
    updatedAt: '2027-01-05T12:00:00.000Z',
    earlyAccessUntil: null,
    boostedUntil: null,
    isSample: false,
    ...overrides,
  };
}

/** A complete room that the server has yet to hear of. */
export function buildDraft({
  form,
  location = HEADINGLEY,
  ...overrides
}: Partial<Omit<Draft, 'form'>> & {
  form?: Partial<AdForm>;
  location?: AdLocation;
} = {}): Draft {
  return {
    ...createBlankDraft({ id: DRAFT_ID, ownerId: OWNER_ID, now: 0 }),
    form: { ...toAdForm(ROOM_FIELDS), ...form },
    lookup: { typed: HEADINGLEY.postcode, location },
    ...overrides,
  };
}
