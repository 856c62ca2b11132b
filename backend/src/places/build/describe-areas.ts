import { isInBbox, milesBetween, type Point } from '@flatshare/contract';
import { boxAround } from '../tables/bounds.ts';
import { PointIndex } from '../tables/point-index.ts';
import type { PlaceRecord, StationRecord } from '../tables/records.ts';
import { toNameKey } from '../tables/words.ts';
import { type Area, extentMiles } from './gather-areas.ts';
import {
  KNOWN_NEIGHBOURHOODS,
  LANDMARKS,
  LONDON_BOROUGHS,
} from './read-facts.ts';
import { GREATER_LONDON } from './whereabouts.ts';

export type DescribedArea = { area: Area; place: PlaceRecord };

const SMALLEST_EXTENT_MILES = 0.5;
const SMALLEST_CITY_WITH_CENTRE = 90_000;
const CITY_IMPORTANCE = 1.1;
const NOTABLE_IMPORTANCE = 0.1;

/** Cities that share their name with another town of some size. */
export const CITIES_WITH_NAMESAKES = new Set(['Newport', 'Bangor']);
/** Nobody speaks of these as having one city centre. */
const CITIES_WITHOUT_CENTRE = new Set(['London', 'Salford', 'Stoke-on-Trent']);
const SHORT_CITY_NAMES = new Map([
  ['Newcastle upon Tyne', 'Newcastle'],
  ['Kingston upon Hull', 'Hull'],
  ['Brighton and Hove', 'Brighton'],
]);

export function shortNameOf({ name }: Area): string {
  return SHORT_CITY_NAMES.get(name) ?? name;
}

function toKeySet(rows: { town: string; names: string[] }[]): Set<string> {
  return new Set(
    rows.flatMap(({ town, names }) =>
      names.map((name) => `${town}|${toNameKey(name)}`),
    ),
  );
}
const KNOWN_KEYS = toKeySet(KNOWN_NEIGHBOURHOODS);
const LANDMARK_KEYS = toKeySet(LANDMARKS);
const CHARTED_TOWNS = new Set(KNOWN_NEIGHBOURHOODS.map(({ town }) => town));

type Standing = Pick<PlaceRecord, 'pull' | 'prominence'>;

function rateNeighbourhood({
  area,
  town,
  hasStation,
}: {
  area: Area;
  town: Area;
  hasStation: boolean;
}): Standing {
  const key = `${town.name}|${toNameKey(area.name)}`;
  // Part of a large city is sought far more than a village of its own size.
  const base = 0.4 * Math.log10(town.population) + area.importance / 2;
  const size = Math.min(area.population, 100_000) / 300_000;
  if (LANDMARK_KEYS.has(key)) return { pull: 0, prominence: base + 1.9 };
  if (KNOWN_KEYS.has(key))
    return { pull: 1.25, prominence: base + size + 2.05 };
  if (area.isSettled || hasStation || area.importance > NOTABLE_IMPORTANCE) {
    return { pull: 1, prominence: base + size + 1.4 };
  }
  return {
    pull: CHARTED_TOWNS.has(town.name) ? 0 : 0.5,
    prominence: base + 0.8,
  };
}

function rateSettlement({
  area,
  hasStation,
}: {
  area: Area;
  hasStation: boolean;
}): Standing {
  const leastPopulation = hasStation ? 2000 : area.isSettled ? 500 : 100;
  const prominence =
    Math.log10(Math.max(area.population, leastPopulation)) +
    (area.cityMiles ? CITY_IMPORTANCE : area.importance);
  if (CHARTED_TOWNS.has(area.name) && area.cityMiles) {
    return { pull: 0, prominence };
  }
  if (!area.isSettled && !hasStation)
    return { pull: area.importance ? 0.9 : 0.5, prominence };
  const pull = Math.min(3, Math.max(1.1, (area.population / 500) ** 0.25));
  return { pull, prominence };
}

function describeCityCentre({ area, place }: DescribedArea): DescribedArea {
  const name = `${shortNameOf(area)} City Centre`;
  return {
    area: { ...area, name, town: area },
    place: {
      ...place,
      name,
      label: name,
      kind: 'neighbourhood',
      bbox: boxAround(area, 0.8),
      aliases: [
        `Central ${shortNameOf(area)}`,
        `${shortNameOf(area)} Centre`,
        `${shortNameOf(area)} Town Centre`,
      ],
      population: 0,
      prominence: place.prominence - 1.5,
      // Edinburgh's centre is its Old Town and New Town.
      pull:
        area.name === 'Edinburgh' ? 0 : place.pull ? place.pull * 1.02 : 1.4,
    },
  };
}

/** The labels that an area could take, from the plainest to the most exact. */
function labelsFor(area: Area, nearbyTown: Area | undefined): string[] {
  const { name, town, county, council } = area;
  if (area.cityMiles && !CITIES_WITH_NAMESAKES.has(name)) return [name];
  if (!town) {
    const labels = [name === county ? name : `${name}, ${county}`];
    return nearbyTown
      ? [...labels, `${name}, near ${nearbyTown.name}`]
      : labels;
  }
  const townName = shortNameOf(town);
  const namesItsTown = new RegExp(`\\b${townName}\\b`);
  return [
    namesItsTown.test(name) && townName !== 'London'
      ? name
      : `${name}, ${townName}`,
    `${name}, ${county === GREATER_LONDON ? council : county}`,
  ];
}

/** Labels, ranks and first bounds. No two share a label. */
export function describeAreas({
  areas,
  stations,
}: {
  areas: Area[];
  stations: StationRecord[];
}): DescribedArea[] {
  const stationIndex = new PointIndex(stations);
  const towns = new PointIndex(
    areas.filter(({ population, town }) => population >= 8000 && !town),
  );
  const cities = areas.filter(
    ({ population, town }) => population >= SMALLEST_CITY_WITH_CENTRE && !town,
  );
  function findCitiesAround(point: Point): string[] {
    return cities
      .filter(
        (city) =>
          Math.abs(city.lat - point.lat) < 0.3 &&
          milesBetween(city, point) < extentMiles(city) + 4,
      )
      .map(({ name }) => name);
  }

  const rated = areas.map((area) => {
    const { town } = area;
    const hasStation = stationIndex
      .findNearest({ point: area, limit: 5, withinMiles: 1 })
      .some(({ name }) => toNameKey(name) === toNameKey(area.name));
    if (!town) return { area, ...rateSettlement({ area, hasStation }) };
    return { area, ...rateNeighbourhood({ area, town, hasStation }) };
  });

  const takenLabels = new Set<string>();
  const described = rated
    .sort((first, second) => second.prominence - first.prominence)
    .flatMap(({ area, pull, prominence }): DescribedArea | [] => {
      const { name, aliases, lat, lng, nation, population, town } = area;
      const [nearbyTown] = towns.findNearest({
        point: area,
        where: (other) => other !== area,
      });
      const label = labelsFor(area, nearbyTown).find(
        (candidate) => !takenLabels.has(toNameKey(candidate)),
      );
      if (!label) return [];
      takenLabels.add(toNameKey(label));

      const context = [
        area.county,
        area.county === GREATER_LONDON ? '' : area.council,
        town?.name ?? nearbyTown?.name ?? '',
        ...findCitiesAround(area),
        ...LONDON_BOROUGHS.filter(({ bbox }) => isInBbox(area, bbox)).flatMap(
          (borough) => [borough.name, borough.postalCounty],
        ),
      ];
      const miles = town
        ? Math.min(extentMiles(area), pull > 1 ? 0.8 : 0.6)
        : extentMiles(area);
      const place: PlaceRecord = {
        label,
        kind: town ? 'neighbourhood' : area.cityMiles ? 'city' : 'town',
        lat,
        lng,
        bbox: boxAround(area, Math.max(SMALLEST_EXTENT_MILES, miles)),
        name: shortNameOf(area),
        aliases: shortNameOf(area) === name ? aliases : [name, ...aliases],
        context: [...new Set(context)].filter(Boolean),
        nation,
        // GeoNames' figures for parts of a town are often a whole borough's.
        population: town ? Math.min(population, 60_000) : population,
        prominence,
        pull,
      };
      return { area, place };
    });

  const centres = described
    .filter(
      ({ area }) =>
        area.cityMiles &&
        area.population >= SMALLEST_CITY_WITH_CENTRE &&
        !CITIES_WITHOUT_CENTRE.has(area.name),
    )
    .map(describeCityCentre);
  return [...described, ...centres];
}
