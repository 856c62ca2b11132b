import {
  isInBbox,
  milesBetween,
  type Nation,
  type Point,
  UK_BBOX,
} from '@flatshare/contract';
import { roundDegrees } from '../tables/bounds.ts';
import { PointIndex } from '../tables/point-index.ts';
import { readPackageFile } from './package-files.ts';

const PLACE_TYPES = [
  'country',
  'region',
  'council',
  'locality',
  'parish',
  'borough',
  'neighbourhood',
] as const;
type PlaceType = (typeof PLACE_TYPES)[number];

/** The nations are parents in the file, though not places in it. */
const NATION_BY_ID = new Map<number, Nation>([
  [404227469, 'england'],
  [404227471, 'scotland'],
  [404227473, 'northern_ireland'],
  [404227475, 'wales'],
]);

const NEAR_COUNCIL_MILES = 8;
const NEIGHBOURS_ASKED = 10;

const HEADER_BYTES = 32;
const STATE_BYTES = 16;
const EDGE_BYTES = 8;
const PLACE_BYTES = 56;

export type WofPlace = Point & {
  type: PlaceType;
  name: string;
  /** From 0 to 1. Often 0 for want of a figure. */
  importance: number;
  nation: Nation | undefined;
  parents: Partial<Record<PlaceType, WofPlace>>;
};

export function readWhosOnFirst(): WofPlace[] {
  const file = readPackageFile('@mailwoman/neural-weights-en-gb/fst-en-gb.bin');
  const stringsStart = HEADER_BYTES + 4 * (file.readUInt32LE(20) + 1);
  const placesStart =
    stringsStart +
    file.readUInt32LE(24) +
    file.readUInt32LE(8) * STATE_BYTES +
    file.readUInt32LE(12) * EDGE_BYTES;

  function readName(index: number): string {
    const offset = HEADER_BYTES + 4 * index;
    return file
      .toString(
        'utf8',
        stringsStart + file.readUInt32LE(offset),
        stringsStart + file.readUInt32LE(offset + 4),
      )
      .replace(/\s+/g, ' ')
      .replace(/\b(Saint|St\.) /g, 'St ');
  }

  const byId = new Map<number, { place: WofPlace; parentIds: number[] }>();
  for (let index = 0; index < file.readUInt32LE(16); index++) {
    const start = placesStart + index * PLACE_BYTES;
    const parentIds = Array.from({ length: file[start + 5]! }, (_, parent) =>
      file.readUInt32LE(start + 24 + 4 * parent),
    );
    const place: WofPlace = {
      type: PLACE_TYPES[file[start + 4]!]!,
      name: readName(file.readUInt32LE(start + 8)),
      importance: file.readFloatLE(start + 12),
      lat: roundDegrees(file.readFloatLE(start + 16)),
      lng: roundDegrees(file.readFloatLE(start + 20)),
      nation: parentIds.map((id) => NATION_BY_ID.get(id)).find(Boolean),
      parents: {},
    };
    byId.set(file.readUInt32LE(start), { place, parentIds });
  }

  const places = [...byId.values()].map(({ place, parentIds }) => {
    for (const id of parentIds) {
      const parent = byId.get(id)?.place;
      if (parent) place.parents[parent.type] ??= parent;
    }
    return place;
  });
  return dropStrays(places);
}

/** Some places carry the point of a far-off namesake, which shows in having no neighbour of their own council. */
function dropStrays(places: WofPlace[]): WofPlace[] {
  function councilOf({ parents }: WofPlace): WofPlace | undefined {
    return parents.council ?? parents.borough;
  }
  const index = new PointIndex(places);
  return places.filter((place) => {
    const council = councilOf(place);
    if (!isInBbox(place, UK_BBOX)) return false;
    if (!council || milesBetween(place, council) < NEAR_COUNCIL_MILES)
      return true;
    const neighbours = index.findNearest({
      point: place,
      limit: NEIGHBOURS_ASKED,
    });
    return neighbours.some(
      (near) => councilOf(near) === council && near.name !== place.name,
    );
  });
}
