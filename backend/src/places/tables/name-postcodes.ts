import {
  MILES_PER_DEGREE_OF_LATITUDE,
  nationSchema,
  type Point,
} from '@flatshare/contract';
import { builtUpMiles } from './bounds.ts';
import { PointIndex } from './point-index.ts';
import { KEYS_PER_DISTRICT, KEYS_PER_POSTAL_AREA } from './postcode-key.ts';
import type { PlaceRecord, PostcodePoints } from './records.ts';

const CELL_DEGREES = { lat: 0.012, lng: 0.02 };
const CANDIDATES_PER_CELL = 12;

// Postal boundaries follow rivers, parks and railways, as people's sense of an
// area does, so a place across one counts as further away than it is.
const OTHER_DISTRICT_STRETCH = 1.4;
const OTHER_POSTAL_AREA_STRETCH = 2;
const OTHER_NATION_STRETCH = 3;

const SMALLEST_RADIUS_MILES = 0.8;

type Candidate = Point & {
  index: number;
  pull: number;
  nation: number;
  /** In degrees of latitude, as all distances here are. */
  builtUpRadius: number;
  /** The postcode nearest to it, and its squared distance. */
  homeKey: number;
  homeGap: number;
};

function stretchBetween(key: number, otherKey: number): number {
  if (
    Math.floor(key / KEYS_PER_DISTRICT) ===
    Math.floor(otherKey / KEYS_PER_DISTRICT)
  ) {
    return 1;
  }
  return Math.floor(key / KEYS_PER_POSTAL_AREA) ===
    Math.floor(otherKey / KEYS_PER_POSTAL_AREA)
    ? OTHER_DISTRICT_STRETCH
    : OTHER_POSTAL_AREA_STRETCH;
}

/** A town draws in postcodes as far as it is built up, and no further. */
function pulledDistance(
  distance: number,
  { pull, builtUpRadius }: Candidate,
): number {
  if (pull < 1 || distance < builtUpRadius) return distance / pull;
  return builtUpRadius / pull + distance - builtUpRadius;
}

type Cell = { candidates: Candidate[]; lngScale: number };

/** Postcodes in one cell of a grid share one search for the places near them. */
function findCells({
  points: { lats, lngs },
  candidates,
}: {
  points: PostcodePoints;
  candidates: Candidate[];
}): Cell[] {
  const index = new PointIndex(candidates);
  const cells = new Map<number, Cell>();
  return Array.from(lats, (lat, row) => {
    const north = Math.round(lat / CELL_DEGREES.lat);
    const east = Math.round(lngs[row]! / CELL_DEGREES.lng);
    const id = north * 10_000 + east;
    const cell = cells.get(id) ?? {
      candidates: index.findNearest({
        point: { lat: north * CELL_DEGREES.lat, lng: east * CELL_DEGREES.lng },
        limit: CANDIDATES_PER_CELL,
      }),
      lngScale: Math.cos((north * CELL_DEGREES.lat * Math.PI) / 180),
    };
    cells.set(id, cell);
    return cell;
  });
}

/** For each postcode, the index in `places` of the one that names its area. */
export function namePostcodes({
  points,
  places,
}: {
  points: PostcodePoints;
  places: PlaceRecord[];
}): Uint16Array {
  const { keys, lats, lngs, nations } = points;
  const cells = findCells({
    points,
    candidates: places.map(({ lat, lng, pull, nation, population }, index) => ({
      lat,
      lng,
      pull,
      index,
      nation: nationSchema.options.indexOf(nation),
      builtUpRadius:
        Math.max(SMALLEST_RADIUS_MILES, builtUpMiles(population)) /
        MILES_PER_DEGREE_OF_LATITUDE,
      homeKey: 0,
      homeGap: Infinity,
    })),
  });
  function squaredGap(row: number, { lat, lng }: Candidate): number {
    const east = (lngs[row]! - lng) * cells[row]!.lngScale;
    const north = lats[row]! - lat;
    return east * east + north * north;
  }

  for (let row = 0; row < keys.length; row++) {
    for (const candidate of cells[row]!.candidates) {
      const gap = squaredGap(row, candidate);
      if (gap >= candidate.homeGap) continue;
      candidate.homeGap = gap;
      candidate.homeKey = keys[row]!;
    }
  }

  const areas = new Uint16Array(keys.length);
  for (let row = 0; row < keys.length; row++) {
    let least = Infinity;
    for (const candidate of cells[row]!.candidates) {
      const cost =
        pulledDistance(Math.sqrt(squaredGap(row, candidate)), candidate) *
        stretchBetween(keys[row]!, candidate.homeKey) *
        (nations[row] === candidate.nation ? 1 : OTHER_NATION_STRETCH);
      if (cost >= least) continue;
      least = cost;
      areas[row] = candidate.index;
    }
  }
  return areas;
}
