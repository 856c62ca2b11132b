import type { Criteria } from '@flatshare/contract';
import type { Filter } from './read-model/ad-index.ts';
import { between, type ColumnTest, equals } from './read-model/column-test.ts';
import {
  type ChoiceColumn,
  COLUMNS,
  toDayNumber,
} from './read-model/columns.ts';
import {
  anyAreaRegion,
  boxRegion,
  polygonRegion,
  type Region,
} from './read-model/regions.ts';

/** Who is searching and when, and what only the database knows of them. */
export type SearchContext = {
  now: Date;
  isPremium: boolean;
  /** The viewer's hidden and own ads. */
  exceptIds: readonly string[];
  /** The ads that hold the criteria's keywords. */
  keywordMatches?: ReadonlySet<string>;
};

type Rule<Value> = (
  value: Value,
  search: { criteria: Criteria; context: SearchContext },
) => (ColumnTest | Region)[];

function oneOf<Option>(
  column: ChoiceColumn<Option>,
  wanted: Option[],
): ColumnTest {
  return wanted.flatMap((option) =>
    equals(column, column.options.indexOf(option) + 1),
  );
}

/** The one definition of what matches. Lists, the map, counts and alerts all come through it. */
const RULES: {
  [Name in keyof Criteria]-?:
    Rule<NonNullable<Criteria[Name]>> | 'read elsewhere';
} = {
  bbox: (bbox) => [boxRegion(bbox)],
  areas: (areas) => [anyAreaRegion(areas)],
  polygon: (polygon) => [polygonRegion(polygon)],

  type: (type) => [oneOf(COLUMNS.type, [type])],
  rentMin: (min) => [between(COLUMNS.rentPcm, { min })],
  rentMax: (max) => [between(COLUMNS.rentPcm, { max })],
  billsIncluded: () => [equals(COLUMNS.billsIncluded, true)],
  moveIn(moveIn, { criteria: { moveInWindowDays: window }, context }) {
    // Any day that has passed, the seeker's or the ad's, means today.
    const today = toDayNumber(context.now);
    const day = Math.max(today, toDayNumber(moveIn));
    const min = window && day - window > today ? day - window : 0;
    return [between(COLUMNS.availableDay, { min, max: day + (window ?? 0) })];
  },
  moveInWindowDays: 'read elsewhere',
  stayMonths: (months) => [
    between(COLUMNS.minStayMonths, { max: months }),
    between(COLUMNS.maxStayMonths, { min: months }),
  ],
  partWeek: (wanted) =>
    wanted === 'only' ? [equals(COLUMNS.partWeek, true)] : [],

  roomSizes: (sizes) => [oneOf(COLUMNS.roomSize, sizes)],
  bedroomsMin: (min) => [between(COLUMNS.bedrooms, { min })],
  bedroomsMax: (max) => [between(COLUMNS.bedrooms, { min: 1, max })],
  propertyTypes: (types) => [oneOf(COLUMNS.propertyType, types)],
  furnishings: (furnishings) => [oneOf(COLUMNS.furnishing, furnishings)],
  amenities: (amenities) =>
    amenities.map((amenity) => equals(COLUMNS.amenities[amenity], true)),
  advertiserTypes: (types) => [oneOf(COLUMNS.advertiserType, types)],
  nearStation: () => [equals(COLUMNS.nearStation, true)],
  keywords: 'read elsewhere',
  canContactNow: (_, { context }) =>
    context.isPremium
      ? []
      : [between(COLUMNS.earlyAccessUntil, { max: context.now.getTime() })],

  flatmatesMin: (min) => [between(COLUMNS.flatmates, { min })],
  flatmatesMax: (max) => [between(COLUMNS.flatmates, { max })],
  flatmateAgeMin: (min) => [between(COLUMNS.oldestAge, { min })],
  flatmateAgeMax: (max) => [between(COLUMNS.youngestAge, { max })],
  flatmateOccupations: (occupations) => [
    occupations.flatMap((occupation) =>
      equals(COLUMNS.mayHouse[occupation], true),
    ),
  ],
  genderMixes: (mixes) => [
    [...equals(COLUMNS.genderMix, 0), ...oneOf(COLUMNS.genderMix, mixes)],
  ],
  noPets: () => [equals(COLUMNS.hasPets, false)],
  noSmoking: () => [equals(COLUMNS.hasSmoking, false)],
  welcomes: (welcomes) =>
    welcomes.map((who) => equals(COLUMNS.mayWelcome[who], true)),
};

const CRITERION_NAMES = Object.keys(RULES) as (keyof Criteria)[];

export function listSetCriteria(criteria: Criteria): (keyof Criteria)[] {
  return CRITERION_NAMES.filter((name) => {
    const value = criteria[name];
    return Array.isArray(value)
      ? value.length > 0
      : Boolean(value) || value === 0;
  });
}

const FULL_WEEK_ONLY = equals(COLUMNS.partWeek, false);

export function toFilter({
  criteria,
  context,
}: {
  criteria: Criteria;
  context: SearchContext;
}): Filter {
  const filter: Filter = {
    tests: criteria.partWeek ? [] : [FULL_WEEK_ONLY],
    regions: [],
    onlyIds: criteria.keywords ? context.keywordMatches : undefined,
    exceptIds: context.exceptIds,
  };
  for (const name of listSetCriteria(criteria)) {
    const rule = RULES[name] as Rule<unknown> | 'read elsewhere';
    if (rule === 'read elsewhere') continue;
    for (const condition of rule(criteria[name], { criteria, context })) {
      if (Array.isArray(condition)) filter.tests.push(condition);
      else filter.regions.push(condition);
    }
  }
  return filter;
}

export function onlyPublishedAfter(filter: Filter, time: Date): Filter {
  return {
    ...filter,
    tests: [
      between(COLUMNS.publishedAt, { min: time.getTime() + 1 }),
      ...filter.tests,
    ],
  };
}
