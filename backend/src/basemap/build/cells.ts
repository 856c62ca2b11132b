import {
  milesBetween,
  METRES_PER_MILE,
  type Point,
  toWorld,
} from '@flatshare/contract';
import {
  KEYS_PER_SECTOR,
  toDistrictKey,
} from '../../places/tables/postcode-key.ts';
import type {
  PlaceRecord,
  PostcodeColumns,
} from '../../places/tables/records.ts';
import { NO_SECTOR, type PostcodeCells } from '../basemap-table.ts';

// The grid on which the bundled postcodes already lie.
const LAT_STEP = 90 / 32767;
const LNG_STEP = 180 / 32767;
const CELL_KM2 = 0.11;

/** More than this in one cell are a sorting office's PO boxes. */
const MOST_POSTCODES = 110;
const PEOPLE_PER_POSTCODE = 30;
const PEOPLE_PER_KM2 = 4200;
const NEIGHBOURHOOD_PEOPLE = 2500;
const HAMLET_PEOPLE = 250;
/** One for all, as nothing says where its districts meet. */
const NORTHERN_IRELAND_SECTOR = toDistrictKey('BT1')! / KEYS_PER_SECTOR;

type Cell = Point & { count: number; sector: number; sectorCount: number };

class CellGrid {
  readonly cells = new Map<number, Cell>();

  at({ lat, lng }: Point): Cell {
    const row = Math.round(lat / LAT_STEP);
    const column = Math.round(lng / LNG_STEP);
    const key = row * 4096 + column;
    const cell = this.cells.get(key) ?? {
      lat: row * LAT_STEP,
      lng: column * LNG_STEP,
      count: 0,
      sector: NO_SECTOR,
      sectorCount: 0,
    };
    this.cells.set(key, cell);
    return cell;
  }
}

function addPostcodes({
  grid,
  postcodes: { keys, lats, lngs },
}: {
  grid: CellGrid;
  postcodes: PostcodeColumns;
}): void {
  const tally = new Map<Cell, number>();
  for (let row = 0; row < keys.length; row++) {
    const cell = grid.at({ lat: lats[row]!, lng: lngs[row]! });
    cell.count++;
    tally.set(cell, (tally.get(cell) ?? 0) + 1);
    // Keys are sorted, so a sector's postcodes come together.
    const sector = Math.floor(keys[row]! / KEYS_PER_SECTOR);
    if (sector === Math.floor((keys[row + 1] ?? -1) / KEYS_PER_SECTOR))
      continue;
    for (const [counted, sectorCount] of tally) {
      const isLeading =
        sectorCount > counted.sectorCount && sectorCount <= MOST_POSTCODES;
      if (isLeading || counted.sector === NO_SECTOR) {
        Object.assign(counted, {
          sector,
          sectorCount: isLeading ? sectorCount : 0,
        });
      }
    }
    tally.clear();
  }
}

/** A fixed ripple around 1, without which every town would be a perfect disc. */
function getRoughness({ lat, lng }: Point): number {
  const ripple =
    Math.sin(lat * 310 + 2 * Math.sin(lng * 130)) +
    Math.sin(lng * 210 + 2 * Math.sin(lat * 170));
  return Math.exp(0.45 * ripple);
}

/** Northern Ireland has no open postcodes, so a place's people are spread in a mound around it. */
function addTown({
  grid,
  place,
}: {
  grid: CellGrid;
  place: PlaceRecord;
}): void {
  const people =
    place.population ||
    (place.kind === 'neighbourhood' ? NEIGHBOURHOOD_PEOPLE : HAMLET_PEOPLE);
  const spreadKm = Math.max(
    0.2,
    Math.sqrt(people / PEOPLE_PER_KM2 / (2 * Math.PI)) * 0.7,
  );
  const peak =
    ((people / PEOPLE_PER_POSTCODE) * CELL_KM2) / (2 * Math.PI * spreadKm ** 2);
  const reach = Math.ceil((spreadKm * 2.6) / 0.3);
  for (let north = -reach; north <= reach; north++) {
    for (let east = -reach; east <= reach; east++) {
      const cell = grid.at({
        lat: place.lat + north * LAT_STEP,
        lng: place.lng + east * LNG_STEP,
      });
      const km = (milesBetween(place, cell) * METRES_PER_MILE) / 1000;
      cell.count +=
        peak * Math.exp(-(km ** 2) / (2 * spreadKm ** 2)) * getRoughness(cell);
    }
  }
}

export function gatherCells({
  postcodes,
  places,
}: {
  postcodes: PostcodeColumns;
  places: PlaceRecord[];
}): PostcodeCells {
  const grid = new CellGrid();
  addPostcodes({ grid, postcodes });
  for (const place of places) {
    const isLivedIn = place.pull > 0 || place.population > 0;
    if (place.nation === 'northern_ireland' && isLivedIn)
      addTown({ grid, place });
  }
  // Ads there stand around a district's centre, so that must be land too.
  const districtCentres = postcodes.districts
    .filter(({ imprecisionMetres }) => imprecisionMetres)
    .map(({ lat, lng }) => ({
      lat,
      lng,
      count: 1,
      sector: NORTHERN_IRELAND_SECTOR,
    }));
  const cells = [...grid.cells.values(), ...districtCentres]
    .filter(({ count }) => count > 0.2)
    .sort((a, b) => b.lat - a.lat);
  return {
    xs: Float32Array.from(cells, (cell) => toWorld(cell).x),
    ys: Float32Array.from(cells, (cell) => toWorld(cell).y),
    counts: Float32Array.from(cells, ({ count }) =>
      Math.min(MOST_POSTCODES, count),
    ),
    sectors: Int32Array.from(cells, ({ sector }) => sector),
  };
}
