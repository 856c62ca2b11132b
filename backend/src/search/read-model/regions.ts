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
import type { AdBlock } from './ad-block.ts';

export type Region = {
  bounds: Bbox;
  /** Ads are tested one by one only in a block that the region's edge may cross. */
  place: (block: AdBlock) => 'inside' | 'outside' | 'on_edge';
  contains: (lat: number, lng: number) => boolean;
};

function touches(box: Bbox, { lat, lng }: AdBlock): boolean {
  return (
    lng.max >= box[0] &&
    lat.max >= box[1] &&
    lng.min <= box[2] &&
    lat.min <= box[3]
  );
}

function convexRegion(bounds: Bbox, contains: Region['contains']): Region {
  function place(block: AdBlock): ReturnType<Region['place']> {
    if (!touches(bounds, block)) return 'outside';
    const { lat, lng } = block;
    const holdsCorners =
      contains(lat.min, lng.min) &&
      contains(lat.max, lng.max) &&
      contains(lat.min, lng.max) &&
      contains(lat.max, lng.min);
    return holdsCorners ? 'inside' : 'on_edge';
  }
  return { bounds, place, contains };
}

export function boxRegion(bbox: Bbox): Region {
  const [west, south, east, north] = bbox;
  return convexRegion(
    bbox,
    (lat, lng) => lat >= south && lat <= north && lng >= west && lng <= east,
  );
}

export function milesToBox(point: Point, box: Bbox): number {
  return milesBetween(point, {
    lat: Math.max(box[1], Math.min(box[3], point.lat)),
    lng: Math.max(box[0], Math.min(box[2], point.lng)),
  });
}

function areaRegion(area: SearchArea): Region {
  if (area.radiusMiles === 0) return boxRegion(area.bbox);
  return convexRegion(
    getAreaBounds(area),
    (lat, lng) => milesToBox({ lat, lng }, area.bbox) <= area.radiusMiles,
  );
}

export function anyAreaRegion(areas: SearchArea[]): Region {
  const regions = areas.map(areaRegion);
  if (regions.length === 1) return regions[0]!;
  return {
    bounds: joinBboxes(regions.map(({ bounds }) => bounds)),
    place(block) {
      const places = regions.map((region) => region.place(block));
      if (places.includes('inside')) return 'inside';
      return places.includes('on_edge') ? 'on_edge' : 'outside';
    },
    contains: (lat, lng) => regions.some((region) => region.contains(lat, lng)),
  };
}

/** Tells whether the line between two corners passes through a block's bounds. */
function toEdge(corners: number[]): (block: AdBlock) => boolean {
  const [fromLng = 0, fromLat = 0, toLng = 0, toLat = 0] = corners;
  const bounds = getPolygonBounds(corners);
  function sideOf(lat: number, lng: number): number {
    return Math.sign(
      (toLng - fromLng) * (lat - fromLat) - (toLat - fromLat) * (lng - fromLng),
    );
  }
  return (block) => {
    if (!touches(bounds, block)) return false;
    const { lat, lng } = block;
    const sides =
      sideOf(lat.min, lng.min) +
      sideOf(lat.min, lng.max) +
      sideOf(lat.max, lng.min) +
      sideOf(lat.max, lng.max);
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
  const rings = [ring];

  function contains(lat: number, lng: number): boolean {
    return isInPolygon([lng, lat], rings) !== false;
  }
  return {
    bounds: getPolygonBounds(polygon),
    place(block) {
      if (edges.some((crosses) => crosses(block))) return 'on_edge';
      return contains(block.lat.min, block.lng.min) ? 'inside' : 'outside';
    },
    contains,
  };
}
