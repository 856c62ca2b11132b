import { milesBetween, type Nation, type Point } from '@flatshare/contract';
import { builtUpMiles } from '../tables/bounds.ts';
import { PointIndex } from '../tables/point-index.ts';
import { toNameKey } from '../tables/words.ts';
import {
  BT_DISTRICTS,
  CITIES,
  CORRECTIONS,
  COUNTIES,
  NEIGHBOURHOODS,
} from './read-facts.ts';
import { readGeoNames } from './read-geonames.ts';
import type { WofPlace } from './read-whos-on-first.ts';

/** A city, town, village or neighbourhood, from all the sources that list it. */
export type Area = Point & {
  name: string;
  aliases: string[];
  nation: Nation;
  county: string;
  council: string;
  population: number;
  importance: number;
  /** Listed by GeoNames or by us, which a farm or a field is not. */
  isSettled: boolean;
  /** Set for official cities. */
  cityMiles?: number;
  /** The town that it is part of. */
  town?: Area;
};

export const GREATER_LONDON = 'Greater London';

const IMPORTANCE_OF_A_TOWN = 0.25;
const SAME_PLACE_MILES = 2.5;
const SMALLEST_TOWN_WITH_PARTS = 15_000;

/** Civil parishes and map labels that name no one place. */
const NOT_A_PLACE =
  /[,(/\d]| (and|with|&|cum) .* |-with-| with | (Rural|Without|Within|Community|ED|ICD|Gd)$|City Centre|^The Centre$|Science Park|Research|Commerical|Retail District/i;

const COUNTY_BY_COUNCIL = new Map(
  COUNTIES.flatMap(({ county, councils }) =>
    councils.map((council) => [council, county] as const),
  ),
);
const CORRECTION_BY_NAME = new Map(
  CORRECTIONS.map((correction) => [toNameKey(correction.name), correction]),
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

type Whereabouts = Pick<Area, 'nation' | 'county' | 'council'>;

function createWhereaboutsFinder(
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

export function extentMiles(area: Area): number {
  return area.cityMiles ?? builtUpMiles(area.population);
}

/** Keeps one area for each name and neighbourhood: the first listing gives its point. */
class AreaRegister {
  readonly areas: Area[] = [];
  private readonly byName = new Map<string, Area[]>();

  find(name: string, near: Point, reach = 1): Area | undefined {
    return this.byName
      .get(toNameKey(name))
      ?.find(
        (area) =>
          milesBetween(area, near) <
          reach * Math.max(SAME_PLACE_MILES, extentMiles(area)),
      );
  }

  add(area: Area): Area {
    this.areas.push(area);
    for (const key of [area.name, ...area.aliases].map(toNameKey)) {
      this.byName.set(key, [...(this.byName.get(key) ?? []), area]);
    }
    return area;
  }
}

type Listing = Point & Partial<Area> & { name: string };

function correct(listing: Listing): Listing | undefined {
  const correction = CORRECTION_BY_NAME.get(toNameKey(listing.name));
  if (!correction) return NOT_A_PLACE.test(listing.name) ? undefined : listing;
  if (correction.thousands === '0') return undefined;

  // The wrong populations are all large; a small namesake keeps its own.
  const population = Math.min(
    listing.population ?? 0,
    Number(correction.thousands || Infinity) * 1000,
  );
  return {
    ...listing,
    name: correction.rename || listing.name,
    aliases: correction.aliases,
    population,
  };
}

export function gatherAreas(wofPlaces: WofPlace[]): Area[] {
  const findWhereabouts = createWhereaboutsFinder(wofPlaces);
  const register = new AreaRegister();

  function enter(listing: Listing, reach = 1): Area {
    const known = register.find(listing.name, listing, reach);
    if (known) {
      known.importance = Math.max(known.importance, listing.importance ?? 0);
      known.population ||= listing.population ?? 0;
      return known;
    }
    const { nation, ...rest } = listing;
    return register.add({
      aliases: [],
      population: 0,
      importance: 0,
      isSettled: false,
      ...findWhereabouts({ ...listing, nation }),
      ...rest,
    });
  }

  for (const { thousands, miles, ...city } of CITIES) {
    register.add({
      ...findWhereabouts(city),
      ...city,
      population: thousands * 1000,
      importance: 0,
      isSettled: true,
      cityMiles: miles,
    });
  }
  const london = register.areas[0]!;

  const partsOfTowns = new Set<Area>();
  const townNames = new Map<Area, string>();
  for (const { town, ...neighbourhood } of NEIGHBOURHOODS) {
    townNames.set(enter({ ...neighbourhood, isSettled: true }), town);
  }
  for (const { isInLondon, isPartOfTown, ...place } of readGeoNames()) {
    const listing = correct({ ...place, isSettled: true });
    if (!listing) continue;
    const area = enter(listing);
    if (isInLondon) area.county = GREATER_LONDON;
    if (isPartOfTown) partsOfTowns.add(area);
  }
  for (const {
    type,
    name,
    lat,
    lng,
    nation,
    importance,
    parents,
  } of wofPlaces) {
    if (type !== 'locality' && type !== 'neighbourhood') continue;
    const listing = correct({ name, lat, lng, nation, importance });
    if (!listing) continue;
    // A town's point here is often the middle of its district, miles from the town.
    const isTown = type === 'locality' && importance >= IMPORTANCE_OF_A_TOWN;
    const area = enter(listing, isTown ? 6 : type === 'locality' ? 1.6 : 1);
    if (type !== 'neighbourhood') continue;
    partsOfTowns.add(area);
    if (parents.locality && !townNames.has(area)) {
      townNames.set(area, parents.locality.name);
    }
  }

  for (const area of register.areas) {
    // GeoNames lacks some towns, such as Beeston. Their importance hints at their size.
    if (area.importance < IMPORTANCE_OF_A_TOWN || partsOfTowns.has(area))
      continue;
    area.population ||= Math.round(
      Math.min(30_000, 10 ** (2.7 + 4 * area.importance)),
    );
    area.isSettled = true;
  }

  const towns = new PointIndex(
    register.areas.filter(
      (area) =>
        area.population >= SMALLEST_TOWN_WITH_PARTS &&
        area.county !== GREATER_LONDON,
    ),
  );
  function findTown(area: Area): Area | undefined {
    if (area.cityMiles) return undefined;
    if (area.county === GREATER_LONDON) return london;

    function canHold(town: Area): boolean {
      if (area.population >= SMALLEST_TOWN_WITH_PARTS && !town.cityMiles)
        return false;
      return (
        town.population >=
        Math.max(SMALLEST_TOWN_WITH_PARTS, 3 * area.population)
      );
    }
    const named = register.find(townNames.get(area) ?? '', area, 2);
    if (named && named !== london && canHold(named)) return named;
    if (area.isSettled && area.population > 8000 && !partsOfTowns.has(area)) {
      return undefined;
    }
    const reach = partsOfTowns.has(area) ? 1.1 : 0.8;
    return towns
      .findNearest({ point: area, limit: 3, withinMiles: 6 })
      .find(
        (town) =>
          canHold(town) &&
          town.council === area.council &&
          milesBetween(town, area) < reach * extentMiles(town),
      );
  }
  for (const area of register.areas) area.town = findTown(area);
  for (const area of register.areas) area.town = area.town?.town ?? area.town;
  // An island group or a county is sometimes listed as if it were a village.
  return register.areas.filter(
    ({ name, county, isSettled }) => isSettled || name !== county,
  );
}
