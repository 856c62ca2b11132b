import {
  type Criteria,
  MAX_RENT_PCM,
  pointToBbox,
  type RentGuide,
  type RentGuideQuery,
  type SearchSummary,
} from '@flatshare/contract';
import { type SearchContext, toFilter } from './criteria-filter.ts';
import type { AdIndex } from './read-model/ad-index.ts';
import { AdList } from './read-model/ad-list.ts';
import type { Matches } from './read-model/matches.ts';

type Search = { index: AdIndex; criteria: Criteria; context: SearchContext };

const BAR_COUNT = 40;
const FINEST_STEP = 25_00;
const STEPS = [FINEST_STEP, 50_00, 100_00];
const COARSEST_STEP = MAX_RENT_PCM / BAR_COUNT;
const SHARE_BEFORE_LAST_BAR = 0.95;

function countByRent(matches: Matches): Uint32Array {
  const counts = new Uint32Array(MAX_RENT_PCM / FINEST_STEP + 1);
  const { rentPcm } = matches.table;
  for (const block of matches.blocks) {
    for (const row of matches.rowsIn(block))
      counts[
        Math.floor(Math.min(rentPcm[row]!, MAX_RENT_PCM) / FINEST_STEP)
      ]!++;
  }
  return counts;
}

export function summarise({ index, criteria, context }: Search): SearchSummary {
  const atAnyRent = index.search(
    toFilter({
      criteria: { ...criteria, rentMin: undefined, rentMax: undefined },
      context,
    }),
  );
  const counted = atAnyRent.total;
  const fineCounts = countByRent(atAnyRent);

  function toHistogram(stepPence: number): SearchSummary['histogram'] {
    const counts = new Array<number>(BAR_COUNT).fill(0);
    fineCounts.forEach(
      (count, bar) =>
        (counts[
          Math.min(BAR_COUNT - 1, Math.floor((bar * FINEST_STEP) / stepPence))
        ]! += count),
    );
    return { stepPence, counts };
  }
  const histogram = STEPS.map(toHistogram).find(
    ({ counts }) => counted - counts.at(-1)! >= counted * SHARE_BEFORE_LAST_BAR,
  );
  return {
    total: index.search(toFilter({ criteria, context })).total,
    histogram: histogram ?? toHistogram(COARSEST_STEP),
  };
}

const GUIDE_RADII_MILES = [1, 2, 3, 5];
export const FEWEST_ADS_FOR_GUIDE = 8;

function findQuantile(sorted: Float64Array, share: number): number {
  const place = (sorted.length - 1) * share;
  const [below, above] = [
    sorted[Math.floor(place)]!,
    sorted[Math.ceil(place)]!,
  ];
  return Math.round(below + (above - below) * (place % 1));
}

/** Rooms compare with rooms of their size, and whole properties with those of as many bedrooms. */
export function findRentGuide({
  index,
  query,
  now,
}: {
  index: AdIndex;
  query: RentGuideQuery;
  now: Date;
}): RentGuide {
  const { type, roomSize, bedrooms, exceptAdId } = query;
  const similar: Criteria =
    type === 'room'
      ? { type, roomSizes: roomSize && [roomSize] }
      : { type, bedroomsMin: bedrooms, bedroomsMax: bedrooms };
  const context = {
    now,
    isPremium: false,
    except: new AdList(index, exceptAdId ? [exceptAdId] : []),
  };

  for (const radiusMiles of GUIDE_RADII_MILES) {
    const criteria = {
      ...similar,
      areas: [{ label: '', bbox: pointToBbox(query), radiusMiles }],
    };
    const matches = index.search(toFilter({ criteria, context }));
    if (matches.total < FEWEST_ADS_FOR_GUIDE) continue;
    const sorted = Float64Array.from(
      matches.listRows(),
      (row) => index.table.rentPcm[row]!,
    ).sort();
    return {
      guide: {
        count: matches.total,
        radiusMiles,
        lowerQuartilePcm: findQuantile(sorted, 0.25),
        medianPcm: findQuantile(sorted, 0.5),
        upperQuartilePcm: findQuantile(sorted, 0.75),
      },
    };
  }
  return { guide: null };
}
