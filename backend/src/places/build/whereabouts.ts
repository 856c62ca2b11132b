import type { Nation, Point } from '@flatshare/contract';
import { findCommonest } from '../tables/assemble-postcodes.ts';
import { PointIndex } from '../tables/point-index.ts';
import { BT_DISTRICTS, CITIES, COUNTIES } from './read-facts.ts';
import type { GeoNamesPlace } from './read-geonames.ts';
import type { WofPlace } from './read-whos-on-first.ts';

export type Whereabouts = { nation: Nation; county: string; council: string };

export const GREATER_LONDON = 'Greater London';

const COUNTY_BY_COUNCIL = new Map(
  COUNTIES.flatMap(({ county, councils }) =>
    councils.map((council) => [council, county] as const),
  ),
);

/** Northern Ireland's councils cut across the counties that people name. */
const BT_COUNTIES = new PointIndex(
  BT_DISTRICTS.flatMap(({ areaName, lat, lng }) => {
    const county =
      CITIES.find(({ name }) => areaName.endsWith(name))?.county ??
      /County .*/.exec(areaName)?.[0];
    return county ? { county, lat, lng } : [];
  }),
);

export function createWhereaboutsFinder(
  wofPlaces: WofPlace[],
): (point: Point & { nation?: Nation }) => Whereabouts {
  const regions = new Set(
    wofPlaces.filter(({ type }) => type === 'region').map(({ name }) => name),
  );
  const index = new PointIndex(
    wofPlaces.flatMap(({ type, lat, lng, nation, parents }) => {
      if (type !== 'locality' && type !== 'neighbourhood') return [];
      if (parents.borough && parents.locality?.name === 'London') {
        const council = parents.borough.name;
        return { lat, lng, nation: 'england', council, county: GREATER_LONDON };
      }
      if (!nation || !parents.council || !parents.region) return [];
      // The file gives a council that is its own region a neighbour as its parent.
      const council = parents.council.name;
      const region = regions.has(council) ? council : parents.region.name;
      const county = COUNTY_BY_COUNCIL.get(region) ?? region;
      return { lat, lng, nation, council, county };
    }) as (Point & Whereabouts)[],
  );
  return function findWhereabouts(point) {
    const { nation, council, county } = index.findNearest({
      point,
      where: (near) => near.nation === (point.nation ?? near.nation),
    })[0]!;
    if (nation !== 'northern_ireland') return { nation, council, county };
    return {
      nation,
      council,
      county: BT_COUNTIES.findNearest({ point })[0]!.county,
    };
  };
}

/** Near a boundary the nearest place may be over it, so GeoNames' own codes decide, by majority. */
export function voteOnCounties({
  geoNames,
  findWhereabouts,
}: {
  geoNames: GeoNamesPlace[];
  findWhereabouts: (point: Point) => Whereabouts;
}): Map<string, string> {
  const votes = new Map<string, string[]>();
  for (const place of geoNames) {
    if (!place.councilCode || place.nation === 'northern_ireland') continue;
    const counties = votes.get(place.councilCode) ?? [];
    counties.push(findWhereabouts(place).county);
    votes.set(place.councilCode, counties);
  }
  return new Map(
    [...votes].map(([code, counties]) => [code, findCommonest(counties)]),
  );
}
