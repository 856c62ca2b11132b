import {
  adTypeSchema,
  advertiserTypeSchema,
  amenitySchema,
  type Bbox,
  type Criteria,
  criteriaSchema,
  furnishingSchema,
  genderMixSchema,
  occupationSchema,
  propertyTypeSchema,
  roomSizeSchema,
  welcomeSchema,
} from '@flatshare/contract';
import * as fc from 'fast-check';
import type { NewAdRow } from '../db/schema/ads.ts';
import { TEST_START_TIME } from './test-clock.ts';

const HOUR_MS = 3_600_000;
const WORDS = ['garden', 'quiet', 'piano', 'vegan', 'attic'];
const CENTRES = [
  [-0.12, 51.5],
  [-1.56, 53.81],
  [-1.15, 60.15],
] as const;

function whole(min: number, max: number): fc.Arbitrary<number> {
  return fc.noBias(fc.integer({ min, max }));
}

function orNull<Value>(
  arbitrary: fc.Arbitrary<Value>,
): fc.Arbitrary<Value | null> {
  return fc.option(arbitrary, { freq: 3 });
}

function oneOf<Value>({ options }: { options: Value[] }): fc.Arbitrary<Value> {
  return fc.constantFrom(...options);
}

function hoursFromStart(min: number, max: number): fc.Arbitrary<Date> {
  return whole(min, max).map(
    (hours) => new Date(TEST_START_TIME.getTime() + hours * HOUR_MS),
  );
}

// Few distinct values, so that ties and exact boundaries are common.
const rent = whole(4, 40).chain((step) =>
  fc.constantFrom(step * 25_00, step * 25_00 + 1),
);
const day = hoursFromStart(-24 * 20, 24 * 60).map((time) =>
  time.toISOString().slice(0, 10),
);

export const spot = fc
  .tuple(
    fc.constantFrom(...CENTRES),
    whole(-300, 300),
    whole(-200, 200),
    fc.constantFrom(1e-3, 1e-3, 1e-4, 0),
  )
  .map(([[lng, lat], east, north, scale]): [number, number] => [
    Number((lng + east * scale).toFixed(5)),
    Number((lat + north * scale).toFixed(5)),
  ]);

export const box = fc
  .tuple(spot, fc.constantFrom(0, 0.01, 0.1, 0.3, 5))
  .map(([[lng, lat], reach]): Bbox => [
    lng - reach,
    lat - reach,
    lng + reach,
    lat + reach,
  ]);

export const adColumns: fc.Arbitrary<Partial<NewAdRow>> = fc
  .record({
    spot,
    type: oneOf(adTypeSchema),
    title: fc
      .subarray(WORDS, { maxLength: 3 })
      .map((words) => `Room: ${words.join(' ')}`),
    rentPcm: rent,
    billsIncluded: fc.boolean(),
    availableFrom: day,
    minStayMonths: whole(1, 8),
    maxStayMonths: orNull(whole(8, 14)),
    partWeek: whole(0, 9).map((roll) => roll === 0),
    roomSize: orNull(oneOf(roomSizeSchema)),
    bedrooms: orNull(whole(1, 10)),
    propertyType: orNull(oneOf(propertyTypeSchema)),
    furnishing: orNull(oneOf(furnishingSchema)),
    amenities: fc.subarray([...amenitySchema.options]),
    advertiserType: orNull(oneOf(advertiserTypeSchema)),
    stationMiles: orNull(fc.constantFrom(0.1, 0.5, 0.51, 2)),
    currentFlatmates: orNull(whole(0, 6)),
    flatmateAgeMin: orNull(whole(18, 30)),
    flatmateAgeMax: orNull(whole(30, 45)),
    flatmateOccupations: orNull(
      fc.record(
        { student: whole(0, 2), professional: whole(0, 2), other: whole(0, 1) },
        { noNullPrototype: true },
      ),
    ),
    genderMix: orNull(oneOf(genderMixSchema)),
    pets: orNull(fc.boolean()),
    smokingOk: orNull(fc.boolean()),
    couplesWelcome: orNull(fc.boolean()),
    petsWelcome: orNull(fc.boolean()),
    smokersWelcome: orNull(fc.boolean()),
    studentsWelcome: orNull(fc.boolean()),
    publishedAt: hoursFromStart(-300, 0),
    earlyAccessUntil: orNull(hoursFromStart(-5, 5)),
    boostedUntil: whole(0, 19).chain((roll) =>
      roll === 0 ? hoursFromStart(-20, 100) : fc.constant(null),
    ),
  })
  .map(({ spot: [lng, lat], ...columns }) => ({ ...columns, lat, lng }));

function someOf<Value>({
  options,
}: {
  options: Value[];
}): fc.Arbitrary<Value[]> {
  return fc.subarray(options, { maxLength: 2 });
}

// Off the ads' grid, as an ad exactly on an edge may fall either side of it.
const polygon = spot.chain(([lng, lat]) =>
  fc
    .array(fc.tuple(whole(-400, 400), whole(-400, 400)), {
      minLength: 3,
      maxLength: 8,
    })
    .map((corners) =>
      corners.flatMap(([east, north], corner) => [
        lng + east * 1e-3 + (corner + 1) * 1.37e-7,
        lat + north * 1e-3 + 3.11e-7,
      ]),
    ),
);

const CRITERIA: { [Name in keyof Criteria]-?: fc.Arbitrary<Criteria[Name]> } = {
  bbox: box,
  areas: fc.array(
    fc.record({
      label: fc.constant(''),
      bbox: box,
      radiusMiles: fc.constantFrom(0, 0.5, 3, 10, 40),
    }),
    { maxLength: 5 },
  ),
  polygon,
  type: oneOf(adTypeSchema),
  rentMin: rent,
  rentMax: rent,
  billsIncluded: fc.boolean(),
  moveIn: day,
  moveInWindowDays: whole(1, 20),
  stayMonths: whole(1, 16),
  partWeek: fc.constantFrom('include', 'only'),
  roomSizes: someOf(roomSizeSchema),
  bedroomsMin: whole(1, 10),
  bedroomsMax: whole(1, 10),
  propertyTypes: someOf(propertyTypeSchema),
  furnishings: someOf(furnishingSchema),
  amenities: someOf(amenitySchema),
  advertiserTypes: someOf(advertiserTypeSchema),
  nearStation: fc.boolean(),
  keywords: someOf({ options: WORDS }).map((words) => words.join(' ')),
  canContactNow: fc.boolean(),
  flatmatesMin: whole(0, 6),
  flatmatesMax: whole(0, 6),
  flatmateAgeMin: whole(18, 50),
  flatmateAgeMax: whole(18, 50),
  flatmateOccupations: someOf(occupationSchema),
  genderMixes: someOf(genderMixSchema),
  noPets: fc.boolean(),
  noSmoking: fc.boolean(),
  welcomes: someOf(welcomeSchema),
};

/** A place, if any, and a few filters, so that most searches find something. */
export const criteria: fc.Arbitrary<Criteria> = fc
  .tuple(
    fc.constantFrom<(keyof Criteria)[]>(
      [],
      ['bbox'],
      ['areas'],
      ['polygon'],
      ['moveIn', 'moveInWindowDays'],
      ['keywords'],
    ),
    fc.subarray(Object.keys(CRITERIA) as (keyof Criteria)[], { maxLength: 4 }),
  )
  .chain((names) =>
    fc.record(
      Object.fromEntries(
        names
          .flat()
          .map((name) => [name, CRITERIA[name] as fc.Arbitrary<unknown>]),
      ),
    ),
  )
  .filter((fields) => criteriaSchema.safeParse(fields).success);
