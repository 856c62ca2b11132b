import { createHmac } from 'node:crypto';
import {
  MAX_OFFSET_METRES,
  METRES_PER_MILE,
  MILES_PER_DEGREE_OF_LATITUDE,
  milesPerDegreeOfLongitude,
  type Point,
  type PostcodeLocation,
} from '@flatshare/contract';
import { roundDegrees } from './tables/bounds.ts';

// Rounding, and the Earth's flattening, together add less than this.
const SLACK_METRES = 2;

/**
 * The point that others see. One owner and postcode always give one point, so
 * that reposting reveals nothing by averaging, and nobody can test a guessed
 * postcode by posting an ad of their own there.
 */
export function offsetPoint({
  secret,
  ownerId,
  location,
}: {
  secret: string;
  ownerId: string;
  location: Point & { postcode: string };
}): Point {
  const digest = createHmac('sha256', secret)
    .update(`${ownerId}|${location.postcode}`)
    .digest();
  const bearing = (digest.readUInt32BE(0) / 2 ** 32) * 2 * Math.PI;
  // The square root spreads points evenly over the disc, not towards its centre.
  const miles =
    (Math.sqrt(digest.readUInt32BE(4) / 2 ** 32) *
      (MAX_OFFSET_METRES - SLACK_METRES)) /
    METRES_PER_MILE;
  return {
    lat: roundDegrees(
      location.lat + (miles * Math.cos(bearing)) / MILES_PER_DEGREE_OF_LATITUDE,
    ),
    lng: roundDegrees(
      location.lng +
        (miles * Math.sin(bearing)) / milesPerDegreeOfLongitude(location.lat),
    ),
  };
}

/** Around the public point, the circle that holds the real place. */
export function circleRadiusOf(location: PostcodeLocation): number {
  return MAX_OFFSET_METRES + location.imprecisionMetres;
}
