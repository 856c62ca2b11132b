import { milesBetween, type Point } from '@flatshare/contract';
import { builtUpMiles } from '../tables/bounds.ts';
import { PointIndex } from '../tables/point-index.ts';
import { toNameKey } from '../tables/words.ts';
import { CITIES, CORRECTIONS, NEIGHBOURHOODS } from './read-facts.ts';
import { readGeoNames } from './read-geonames.ts';
import type { WofPlace } from './read-whos-on-first.ts';
import {
  createWhereaboutsFinder,
  GREATER_LONDON,
  voteOnCounties,
  type Whereabouts,
} from './whereabouts.ts';

/** A city, town, village or neighbourhood, from all the sources that list it. */
export type Area = Point &
  Whereabouts & {
    name: string;
    aliases: string[];
    population: number;
    importance: number;
    /** Listed by GeoNames or by us, which a farm or a field is not. */
    isSettled: boolean;
    /** Set for official cities. */
    cityMiles?: number;
    /** The town that it is part of. */
    town?: Area;
  };

const IMPORTANCE_OF_A_TOWN = 0.25;
const SAME_PLACE_MILES = 2.5;
const SMALLEST_TOWN_WITH_PARTS = 15_000;

/** Civil parishes and map labels that name no one place. */
const NOT_A_PLACE =
  /[,(/\d]| (and|with|&|cum) .* |-with-| with | (Rural|Without|Within|Community|ED|ICD|Gd)$|City Centre|^The Centre$|Science Park|Research|Commerical|Retail District/i;

const CORRECTION_BY_NAME = new Map(
  CORRECTIONS.map((correction) => [toNameKey(correction.name), correction]),
);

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
  const geoNames = readGeoNames();
  const countyByCode = voteOnCounties({ geoNames, findWhereabouts });
  for (const { councilCode, isPartOfTown, ...place } of geoNames) {
    const listing = correct({ ...place, isSettled: true });
    if (!listing) continue;
    const area = enter(listing);
    if (!area.cityMiles)
      area.county = countyByCode.get(councilCode) ?? area.county;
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
