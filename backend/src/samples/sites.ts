import type { PostcodeLocation } from '@flatshare/contract';
import { PointIndex } from '../places/tables/point-index.ts';
import { keyToDistrict } from '../places/tables/postcode-key.ts';
import type { PostcodeTable } from '../places/tables/postcode-table.ts';
import { loadPlaces } from '../places/tables/table-files.ts';
import { describeMarket, type Market } from './markets.ts';
import type { Random } from './random.ts';

export type Neighbourhood = Market & { isNearCampus: boolean };
export type Site = Neighbourhood & { location: PostcodeLocation };

type District = Neighbourhood & { name: string; rows: number[] };

const CAMPUS_MILES = 1.5;
const UNIT_LETTERS = [...'ABDEFGHJLNPQRSTUWXYZ'];

// A postcode holds about 38 people wherever it is, so counting them weighs by population.
// Only every seventh is kept, which still leaves a quarter of a million addresses.
const ROW_STRIDE = 7;
/** Northern Ireland's 80 districts have no single postcodes, and about 24,000 people each. */
const UNLISTED_DISTRICT_ROWS = 24_000 / 38 / ROW_STRIDE;

/** People share far more in cities, and more again beside a university. */
function weightOf({ rows, urbanity, isNearCampus }: District): number {
  const population = rows.length || UNLISTED_DISTRICT_ROWS;
  return population * (1 + urbanity * 13) * (isNearCampus ? 1.6 : 1);
}

function listDistricts(postcodes: PostcodeTable): District[] {
  const campuses = new PointIndex(
    loadPlaces().filter(({ kind }) => kind === 'university'),
  );
  const districts = new Map<string, District>();
  for (const [name, point] of postcodes.districts) {
    const nearby = campuses.findNearest({ point, withinMiles: CAMPUS_MILES });
    districts.set(name, {
      ...describeMarket(point),
      isNearCampus: nearby.length > 0,
      name,
      rows: [],
    });
  }
  for (let row = 0; row < postcodes.size; row += ROW_STRIDE) {
    districts.get(keyToDistrict(postcodes.columns.keys[row]!))?.rows.push(row);
  }
  return [...districts.values()].filter(
    ({ name, rows }) =>
      rows.length > 0 || postcodes.districts.get(name)?.imprecisionMetres,
  );
}

/** Holds each district as many times as its weight, so that one draw picks fairly. */
function toTickets(districts: District[]): District[] {
  return districts.flatMap((district) =>
    Array<District>(Math.ceil(weightOf(district) / 4)).fill(district),
  );
}

export function createSitePicker({
  postcodes,
  londonShare,
}: {
  postcodes: PostcodeTable;
  /** By default London gets what its population earns. */
  londonShare?: number;
}): (random: Random) => Site {
  const tickets = toTickets(listDistricts(postcodes));
  const inLondon = tickets.filter(({ isLondon }) => isLondon);
  const elsewhere = tickets.filter(({ isLondon }) => !isLondon);
  const share = londonShare ?? inLondon.length / tickets.length;

  return (random) => {
    const { name, rows, roomRent, urbanity, isLondon, isNearCampus } =
      random.pick(random.chance(share) ? inLondon : elsewhere);
    const location =
      rows.length > 0
        ? postcodes.at(random.pick(rows))
        : postcodes.find(
            `${name} 1${random.pick(UNIT_LETTERS)}${random.pick(UNIT_LETTERS)}`,
          )!;
    return { location, roomRent, urbanity, isLondon, isNearCampus };
  };
}
