import {
  type Criteria,
  MAX_POLYGON_POINTS,
  MILES_PER_DEGREE_OF_LATITUDE,
  milesPerDegreeOfLongitude,
  type Point,
  type SearchArea,
} from '@flatshare/contract';
import simplify from 'simplify-js';
import { fromScreen, type Pixel, roundDegrees, type Viewport } from './camera';

const STEPS_PER_CORNER = 18;
const FINEST_TOLERANCE_PIXELS = 1.5;
const SMALLEST_DRAWING_PIXELS = 24;

/** A box with its corners rounded by the radius, which for a box of no size is a circle. */
export function outlineArea({
  bbox: [west, south, east, north],
  radiusMiles,
}: Omit<SearchArea, 'label'>): Point[] {
  const corners = [
    { lat: north, lng: east },
    { lat: south, lng: east },
    { lat: south, lng: west },
    { lat: north, lng: west },
  ];
  if (radiusMiles === 0) return corners;
  return corners.flatMap((corner, quarter) =>
    Array.from({ length: STEPS_PER_CORNER + 1 }, (_, step) => {
      const bearing = ((quarter + step / STEPS_PER_CORNER) * Math.PI) / 2;
      const milesNorth = Math.cos(bearing) * radiusMiles;
      const milesEast = Math.sin(bearing) * radiusMiles;
      const lat = corner.lat + milesNorth / MILES_PER_DEGREE_OF_LATITUDE;
      const middleLat = (lat + corner.lat) / 2;
      return {
        lat,
        lng: corner.lng + milesEast / milesPerDegreeOfLongitude(middleLat),
      };
    }),
  );
}

export function outlineSearch({
  areas = [],
  polygon,
}: Pick<Criteria, 'areas' | 'polygon'>): Point[][] {
  const outlines = areas.map(outlineArea);
  if (!polygon) return outlines;
  const corners = polygon.flatMap((lng, index) =>
    index % 2 === 0 ? [{ lng, lat: polygon[index + 1] ?? 0 }] : [],
  );
  return [...outlines, corners];
}

/** A finger's trail as the search's polygon, or undefined for a tap or a line. */
export function trailToPolygon({
  trail,
  viewport,
}: {
  trail: Pixel[];
  viewport: Viewport;
}): number[] | undefined {
  let tolerance = FINEST_TOLERANCE_PIXELS;
  let corners = simplify(trail, tolerance, true);
  while (corners.length > MAX_POLYGON_POINTS) {
    // Small steps, as one large one can flatten a scribble to a line.
    tolerance *= 1.1;
    corners = simplify(corners, tolerance, true);
  }
  if (getSweptArea(corners) < SMALLEST_DRAWING_PIXELS ** 2) return undefined;
  return corners.flatMap((corner) => {
    const { lat, lng } = fromScreen(corner, viewport);
    return [roundDegrees(lng), roundDegrees(lat)];
  });
}

/** Unsigned, so that the two loops of a figure of eight do not cancel out. */
function getSweptArea([start, ...corners]: Pixel[]): number {
  if (!start) return 0;
  return corners.reduce((area, corner, index) => {
    const previous = corners[index - 1] ?? start;
    const twice =
      (corner.x - start.x) * (previous.y - start.y) -
      (corner.y - start.y) * (previous.x - start.x);
    return area + Math.abs(twice) / 2;
  }, 0);
}
