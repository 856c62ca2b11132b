import type { AdCard } from '@flatshare/contract';
import { buildAdCard } from '../../testing/search-builders';
import { getEarlyContactEnd, getFacts, listBadges } from './card-content';
import {
  describeAvailability,
  describeHousehold,
  describeMiles,
  describeRentDetail,
  describeType,
} from './card-text';

type Case = [Partial<AdCard>, string];

const now = new Date(2027, 0, 11, 12);

function shift(milliseconds: number): string {
  return new Date(now.getTime() + milliseconds).toISOString();
}

it.each<Case>([
  [{}, ''],
  [{ rentPw: 150_00 }, '£150 pw'],
  [{ type: 'whole_property', bedrooms: 1 }, ''],
  [
    { type: 'whole_property', bedrooms: 3, rentPcm: 1300_00, rentPw: 300_00 },
    '£300 pw · £433 a bedroom',
  ],
])('details the rent of %j as "%s"', (ad, text) => {
  expect(describeRentDetail(buildAdCard(ad))).toBe(text);
});

it('gives a weekly figure for a monthly rent to someone who counts in weeks', () => {
  expect(describeRentDetail(buildAdCard({ rentPcm: 675_00 }), 'week')).toBe(
    'about £156 pw',
  );
});

it.each<Case>([
  [{ roomSize: 'ensuite' }, 'En-suite room'],
  [{ roomSize: null, partWeek: true }, 'Room, part week'],
  [{ type: 'whole_property', propertyType: 'studio', bedrooms: 1 }, 'Studio'],
  [{ type: 'whole_property', propertyType: 'flat', bedrooms: 2 }, '2-bed flat'],
  [{ type: 'whole_property' }, '3-bed property'],
])('names %j as "%s"', (ad, text) => {
  expect(describeType(buildAdCard(ad))).toBe(text);
});

it.each<Case>([
  [{ currentFlatmates: null }, ''],
  [{ pets: false, smokingOk: false, genderMix: 'mixed' }, '2 flatmates'],
  [
    { currentFlatmates: 0, flatmateAgeMin: 30, genderMix: 'male' },
    'No flatmates yet',
  ],
  [
    { flatmateOccupations: { student: 1, professional: 1, other: 0 } },
    '1 student, 1 professional',
  ],
  [
    { flatmateOccupations: { student: 1, professional: 0, other: 0 } },
    '2 flatmates',
  ],
  [
    {
      currentFlatmates: 1,
      flatmateAgeMin: 40,
      flatmateAgeMax: 40,
      genderMix: 'female',
    },
    '1 flatmate · aged 40 · a woman',
  ],
  [
    { flatmateAgeMin: 19, flatmateAgeMax: 22, genderMix: 'male', pets: true },
    '2 flatmates · aged 19–22 · all men · pets',
  ],
])('sums up the household %j as "%s"', (ad, text) => {
  expect(describeHousehold(buildAdCard(ad))).toBe(text);
});

it.each([
  ['2027-01-11', 'Available now'],
  ['2027-01-12', 'Available 12 Jan'],
])('reads %s as "%s"', (availableFrom, text) => {
  expect(describeAvailability({ availableFrom }, now)).toBe(text);
});

it.each([
  [0.09, 'under 0.1 mi'],
  [0.1, '0.1 mi'],
  [9.94, '9.9 mi'],
  [9.96, '10 mi'],
])('writes %d miles as "%s"', (miles, text) => {
  expect(describeMiles(miles)).toBe(text);
});

const WEEK = 7 * 24 * 3600_000;

it.each<[Partial<AdCard>, { isSeen?: boolean; newSince?: string }, string[]]>([
  [{ publishedAt: shift(1 - WEEK) }, {}, ['New']],
  [{ publishedAt: shift(-WEEK) }, {}, []],
  [{ publishedAt: shift(-1) }, { isSeen: true }, ['Seen']],
  [{ publishedAt: shift(-2) }, { newSince: shift(-1) }, []],
  [{ boostedUntil: shift(1), isSample: true }, {}, ['Boosted', 'Sample']],
  [{ boostedUntil: shift(0) }, {}, []],
  [{ status: 'let', boostedUntil: shift(1) }, { isSeen: true }, ['Let']],
])(
  'marks %j, viewed as %j, with %j',
  (ad, { isSeen = false, newSince }, labels) => {
    const badges = listBadges({ ad: buildAdCard(ad), isSeen, newSince, now });
    expect(badges.map(({ label }) => label)).toEqual(labels);
  },
);

it.each([
  [shift(1), shift(1)],
  [shift(0), null],
])(
  'shows early contact that ends at %s only while it runs',
  (earlyAccessUntil, end) => {
    expect(
      getEarlyContactEnd({ ad: buildAdCard({ earlyAccessUntil }), now }),
    ).toBe(end);
  },
);

it.each([
  ['postcode', '6.9 mi straight-line from Work'],
  ['district', 'About 6.9 mi straight-line from Work'],
] as const)('labels a distance from a %s', (locationPrecision, text) => {
  const ad = buildAdCard({ locationPrecision });
  const myPlace = { label: 'Work, Leeds', lat: ad.lat + 0.1, lng: ad.lng };
  expect(getFacts({ ad, myPlace, now }).distance?.text).toBe(text);
});
