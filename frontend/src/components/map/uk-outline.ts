import type { Point } from '@flatshare/contract';
import isInPolygon from 'point-in-polygon';

/**
 * A loose line through the sea around the UK, as lng, lat. It leaves out France, the Channel
 * Islands and the Isle of Man, and follows the Irish border to within a few miles.
 */
// prettier-ignore
const UK_OUTLINE = [
  [-6.8, 49.7], [-1, 50.3], [1.2, 50.8], [1.7, 51.2], [2.2, 52.7], [-0.3, 61.1], [-2.5, 61.1],
  [-9, 58], [-7.5, 55.9], [-6.6, 55.35], [-6.96, 55.2], [-7.26, 55.07], [-7.39, 55.02],
  [-7.47, 54.84], [-7.56, 54.74], [-7.92, 54.7], [-7.72, 54.61], [-8.18, 54.47], [-7.87, 54.29],
  [-7.85, 54.21], [-7.61, 54.13], [-7.3, 54.11], [-7.24, 54.21], [-7.15, 54.23], [-7.19, 54.34],
  [-7.03, 54.42], [-6.86, 54.33], [-6.8, 54.21], [-6.65, 54.18], [-6.66, 54.05], [-6.36, 54.06],
  [-6.3, 54.11], [-6.05, 54], [-5.2, 54.2], [-4.8, 54.5], [-4.1, 54.5], [-4.1, 53.8],
  [-5.2, 53.5], [-5.8, 51.8],
];

export function isInUk({ lat, lng }: Point): boolean {
  return isInPolygon([lng, lat], UK_OUTLINE);
}
