import type { Criteria } from '@flatshare/contract';
import type { Filter } from './read-model/ad-index.ts';
import type { AdList } from './read-model/ad-list.ts';
import type { AdSet } from './read-model/ad-set.ts';
import {
  anyOf,
  atLeast,
  atMost,
  type ColumnTest,
  has,
} from './read-model/column-test.ts';
import { type Column, COLUMNS, toDayNumber } from './read-model/columns.ts';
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
  except?: AdList;
  /** The ads that hold the criteria's keywords. */
  keywordMatches?: AdSet;
};

type Rule<Value> = (
  value: Value,
  search: { criteria: Criteria; context: SearchContext },
) => (ColumnTest | Region)[];

function oneOf<Option extends string>(
  flags: Record<Option, Column>,
  wanted: Option[],
): ColumnTest[] {
  return [anyOf(wanted.map((option) => flags[option]))];
}

function allOf<Option extends string>(
  flags: Record<Option, Column>,
  wanted: Option[],
): ColumnTest[] {
  return wanted.map((option) => has(flags[option]));
}

/** The one definition of what matches. Lists, the map, counts and alerts all come through it. */
const RULES: {
  [Name in keyof Criteria]-?:
    Rule<NonNullable<Criteria[Name]>> | 'read elsewhere';
} = {
  bbox: (bbox) => [boxRegion(bbox)],
  areas: (areas) => [anyAreaRegion(areas)],
  polygon: (polygon) => [polygonRegion(polygon)],

  type: (type) => oneOf(COLUMNS.type, [type]),
  rentMin: (min) => [atLeast(COLUMNS.rentPcm, min)],
  rentMax: (max) => [atMost(COLUMNS.rentPcm, max)],
  billsIncluded: () => [has(COLUMNS.billsIncluded)],
  moveIn(moveIn, { criteria: { moveInWindowDays: window = 0 }, context }) {
    // Any day that has passed, the seeker's or the ad's, means today.
    const today = toDayNumber(context.now);
    const day = Math.max(today, toDayNumber(moveIn));
    const inTime = atMost(COLUMNS.availableDay, day + window);
    return window && day - window > today
      ? [inTime, atLeast(COLUMNS.availableDay, day - window)]
      : [inTime];
  },
  moveInWindowDays: 'read elsewhere',
  stayMonths: (months) => [
    atMost(COLUMNS.minStayMonths, months),
    atLeast(COLUMNS.maxStayMonths, months),
  ],
  partWeek: (wanted) => (wanted === 'only' ? [has(COLUMNS.partWeek)] : []),

  roomSizes: (sizes) => oneOf(COLUMNS.roomSize, sizes),
  bedroomsMin: (min) => [atLeast(COLUMNS.bedrooms, min)],
  bedroomsMax: (max) => [
    atLeast(COLUMNS.bedrooms, 1),
    atMost(COLUMNS.bedrooms, max),
  ],
  propertyTypes: (types) => oneOf(COLUMNS.propertyType, types),
  furnishings: (furnishings) => oneOf(COLUMNS.furnishing, furnishings),
  amenities: (amenities) => allOf(COLUMNS.amenities, amenities),
  advertiserTypes: (types) => oneOf(COLUMNS.advertiserType, types),
  nearStation: () => [has(COLUMNS.nearStation)],
  keywords: 'read elsewhere',
  canContactNow: (_, { context }) =>
    context.isPremium
      ? []
      : [atMost(COLUMNS.earlyAccessUntil, context.now.getTime())],

  flatmatesMin: (min) => [atLeast(COLUMNS.flatmates, min)],
  flatmatesMax: (max) => [atMost(COLUMNS.flatmates, max)],
  flatmateAgeMin: (min) => [atLeast(COLUMNS.oldestAge, min)],
  flatmateAgeMax: (max) => [atMost(COLUMNS.youngestAge, max)],
  flatmateOccupations: (occupations) => oneOf(COLUMNS.mayHouse, occupations),
  genderMixes: (mixes) => oneOf(COLUMNS.mayHaveMix, mixes),
  noPets: () => [has(COLUMNS.noPets)],
  noSmoking: () => [has(COLUMNS.noSmoking)],
  welcomes: (welcomes) => allOf(COLUMNS.mayWelcome, welcomes),
};

export function listSetCriteria(criteria: Criteria): (keyof Criteria)[] {
  return (Object.keys(criteria) as (keyof Criteria)[]).filter((name) => {
    if (!(name in RULES)) return false;
    const value = criteria[name];
    return Array.isArray(value)
      ? value.length > 0
      : Boolean(value) || value === 0;
  });
}

const FULL_WEEK_ONLY = has(COLUMNS.fullWeek);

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
    onlyAmong: criteria.keywords ? context.keywordMatches : undefined,
    except: context.except,
  };
  for (const name of listSetCriteria(criteria)) {
    const rule = RULES[name] as Rule<unknown> | 'read elsewhere';
    if (rule === 'read elsewhere') continue;
    for (const condition of rule(criteria[name], { criteria, context })) {
      if ('keepPassing' in condition) filter.tests.push(condition);
      else filter.regions.push(condition);
    }
  }
  filter.tests.sort((a, b) => a.cost - b.cost);
  return filter;
}

export function onlyPublishedAfter(filter: Filter, time: Date): Filter {
  return {
    ...filter,
    tests: [atLeast(COLUMNS.publishedAt, time.getTime() + 1), ...filter.tests],
  };
}
