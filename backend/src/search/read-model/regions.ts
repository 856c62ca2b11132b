import {
  type Bbox,
  getAreaBounds,
  getPolygonBounds,
  joinBboxes,
  milesBetween,
  type Point,
  type SearchArea,
} from '@flatshare/contract';
import isInPolygon from 'point-in-polygon-hao';
import { WORDS_PER_BLOCK } from './ad-table.ts';
import type { Matches } from './matches.ts';

type Contains = (lat: number, lng: number) => boolean;

export type Region = {
  bounds: Bbox;
  /** Where a block with these bounds lies. */
  place: (box: Bbox) => 'inside' | 'outside' | 'on_edge';
  /** Tests ads one by one, in a block that the region's edge may cross. */
  trim: (matches: Matches, block: number, box: Bbox) => void;
};

export function keepInside(region: Region, matches: Matches): void {
  const box: Bbox = [NaN, NaN, NaN, NaN];
  matches.blocks = matches.blocks.filter((block) => {
    const place = region.place(matches.table.readBounds(block, box));
    if (place === 'on_edge') region.trim(matches, block, box);
    return place !== 'outside';
  });
}

function touches(a: Bbox, b: Bbox): boolean {
  return a[2] >= b[0] && a[3] >= b[1] && a[0] <= b[2] && a[1] <= b[3];
}

/** For a shape whose test is worth fitting to each block. */
function trimBy(fitTo: (box: Bbox) => Contains): Region['trim'] {
  return (matches, block, box) => {
    const { lat, lng } = matches.table;
    const contains = fitTo(box);
    for (const row of matches.rowsIn(block))
      if (!contains(lat[row]!, lng[row]!)) matches.drop(row);
  };
}

function keepBetween(
  { words }: Matches,
  block: number,
  values: Float64Array,
  min: number,
  max: number,
): void {
  const first = block * WORDS_PER_BLOCK;
  for (let word = first; word < first + WORDS_PER_BLOCK; word++) {
    let outside = 0;
    for (let bits = words[word]!; bits !== 0; bits &= bits - 1) {
      const bit = 31 - Math.clz32(bits & -bits);
      const value = values[word * 32 + bit]!;
      outside |= (+(value < min) | +(value > max)) << bit;
    }
    words[word]! ^= outside;
  }
}

export function boxRegion(bounds: Bbox): Region {
  const [west, south, east, north] = bounds;
  function holdsWidth(box: Bbox): boolean {
    return box[0] >= west && box[2] <= east;
  }
  function holdsHeight(box: Bbox): boolean {
    return box[1] >= south && box[3] <= north;
  }
  return {
    bounds,
    place(box) {
      if (holdsWidth(box) && holdsHeight(box)) return 'inside';
      return touches(bounds, box) ? 'on_edge' : 'outside';
    },
    trim(matches, block, box) {
      const { lat, lng } = matches.table;
      if (!holdsWidth(box)) keepBetween(matches, block, lng, west, east);
      if (!holdsHeight(box)) keepBetween(matches, block, lat, south, north);
    },
  };
}

export function milesToBox(point: Point, box: Bbox): number {
  return milesBetween(point, {
    lat: Math.max(box[1], Math.min(box[3], point.lat)),
    lng: Math.max(box[0], Math.min(box[2], point.lng)),
  });
}

function isInArea(lat: number, lng: number, area: SearchArea): boolean {
  return milesToBox({ lat, lng }, area.bbox) <= area.radiusMiles;
}

export function anyAreaRegion(areas: SearchArea[]): Region {
  const [first] = areas;
  if (areas.length === 1 && first!.radiusMiles === 0)
    return boxRegion(first!.bbox);
  const bounds = areas.map(getAreaBounds);
  function listNear(box: Bbox): SearchArea[] {
    return areas.filter((_, place) => touches(bounds[place]!, box));
  }
  return {
    bounds: joinBboxes(bounds),
    place(box) {
      const near = listNear(box);
      if (near.length === 0) return 'outside';
      const [west, south, east, north] = box;
      // An area is convex, so it holds a box whose corners it holds.
      const isInside = near.some(
        (area) =>
          isInArea(south, west, area) &&
          isInArea(north, east, area) &&
          isInArea(south, east, area) &&
          isInArea(north, west, area),
      );
      return isInside ? 'inside' : 'on_edge';
    },
    trim: trimBy((box) => {
      const near = listNear(box);
      return (lat, lng) => near.some((area) => isInArea(lat, lng, area));
    }),
  };
}

/** Tells whether the line between two corners passes through a box. */
function toEdge(corners: number[]): (box: Bbox) => boolean {
  const [fromLng = 0, fromLat = 0, toLng = 0, toLat = 0] = corners;
  const bounds = getPolygonBounds(corners);
  function sideOf(lat: number, lng: number): number {
    return Math.sign(
      (toLng - fromLng) * (lat - fromLat) - (toLat - fromLat) * (lng - fromLng),
    );
  }
  return (box) => {
    if (!touches(bounds, box)) return false;
    const [west, south, east, north] = box;
    const sides =
      sideOf(south, west) +
      sideOf(south, east) +
      sideOf(north, west) +
      sideOf(north, east);
    return Math.abs(sides) < 4;
  };
}

export function polygonRegion(polygon: number[]): Region {
  const closed = [...polygon, ...polygon.slice(0, 2)];
  const ring = Array.from({ length: closed.length / 2 }, (_, corner) =>
    closed.slice(corner * 2, corner * 2 + 2),
  );
  const edges = ring
    .slice(1)
    .map((corner, index) => toEdge([...ring[index]!, ...corner]));

  /** A corner in the middle of a run to the north of a box, or to its south, makes no difference inside it. */
  function fitTo([, south, , north]: Bbox): Contains {
    const sides = ring.map(([, lat = 0]) => +(lat > north) - +(lat < south));
    const rings = [
      ring.filter((_, corner) => {
        const side = sides[corner];
        return (
          side === 0 || side !== sides[corner - 1] || side !== sides[corner + 1]
        );
      }),
    ];
    return (lat, lng) => isInPolygon([lng, lat], rings) !== false;
  }
  return {
    bounds: getPolygonBounds(polygon),
    place(box) {
      if (edges.some((crosses) => crosses(box))) return 'on_edge';
      return isInPolygon([box[0], box[1]], [ring]) === false
        ? 'outside'
        : 'inside';
    },
    trim: trimBy(fitTo),
  };
}
