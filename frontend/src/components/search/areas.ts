import {
  MAX_AREAS,
  MAX_RADIUS_MILES,
  type Point,
  pointToBbox,
  type SearchArea,
} from '@flatshare/contract';

const RADII_IN_MILES = [0.5, 1, 2, 3, 5, 10, 20, MAX_RADIUS_MILES];
const NEARBY_MILES = 2;

/** A station or a postcode, as against a town, which has a size of its own. */
export function isSpot({
  bbox: [west, south, east, north],
}: SearchArea): boolean {
  return west === east && south === north;
}

export function listRadii(area: SearchArea): number[] {
  const radii = [area.radiusMiles, ...RADII_IN_MILES];
  if (!isSpot(area)) radii.push(0);
  return [...new Set(radii)].sort((one, other) => one - other);
}

export function toAreaAround(spot: Point & { label: string }): SearchArea {
  return {
    label: spot.label,
    bbox: pointToBbox(spot),
    radiusMiles: NEARBY_MILES,
  };
}

/** An area that is there already keeps its radius, and a full list stays as it is. */
export function addArea(areas: SearchArea[], area: SearchArea): SearchArea[] {
  const isThere = areas.some(({ label }) => label === area.label);
  return isThere || areas.length >= MAX_AREAS ? areas : [...areas, area];
}
