import type { PostcodeLocation } from '@flatshare/contract';
import { circleRadiusOf, offsetPoint } from './private-offset.ts';
import type { StationFinder } from './station-finder.ts';

/** An ad row's location columns. `lat` and `lng` are the public point. */
export type AdLocation = Omit<PostcodeLocation, 'imprecisionMetres'> & {
  circleRadiusMetres: number;
  stationName: string | null;
  stationMiles: number | null;
};

export function toAdLocation({
  secret,
  ownerId,
  location,
  stations,
}: {
  secret: string;
  ownerId: string;
  location: PostcodeLocation;
  stations: StationFinder;
}): AdLocation {
  const point = offsetPoint({ secret, ownerId, location });
  // A distance from the centre of a whole district would say nothing of the home.
  const [station] =
    location.locationPrecision === 'postcode'
      ? stations.findNearest({ point, limit: 1 })
      : [];
  return {
    postcode: location.postcode,
    postcodeDistrict: location.postcodeDistrict,
    areaName: location.areaName,
    nation: location.nation,
    ...point,
    locationPrecision: location.locationPrecision,
    circleRadiusMetres: circleRadiusOf(location),
    stationName: station?.name ?? null,
    stationMiles: station?.miles ?? null,
  };
}
