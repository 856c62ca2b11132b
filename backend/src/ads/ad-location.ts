import type { AdRow } from '../db/schema/ads.ts';

/** The columns that follow from the postcode. */
export const NO_LOCATION = {
  postcode: null,
  postcodeDistrict: null,
  areaName: null,
  nation: null,
  lat: null,
  lng: null,
  locationPrecision: null,
  circleRadiusMetres: null,
  stationName: null,
  stationMiles: null,
};

export type AdLocation = Pick<AdRow, keyof typeof NO_LOCATION>;

export function pickLocation(ad: AdRow): AdLocation {
  const names = Object.keys(NO_LOCATION) as (keyof AdLocation)[];
  return Object.fromEntries(
    names.map((name) => [name, ad[name]]),
  ) as AdLocation;
}
