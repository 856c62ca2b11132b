import { milesBetween, type PlaceKind, type Point } from '@flatshare/contract';
import { boxAround } from '../tables/bounds.ts';
import { PointIndex } from '../tables/point-index.ts';
import type { PostcodeTable } from '../tables/postcode-table.ts';
import type { PlaceRecord, StationRecord } from '../tables/records.ts';
import { toNameKey } from '../tables/words.ts';
import {
  CITIES_WITH_NAMESAKES,
  type DescribedArea,
  shortNameOf,
} from './describe-areas.ts';
import { type Area, extentMiles } from './gather-areas.ts';
import { HOSPITALS, UNIVERSITIES } from './read-facts.ts';

const SMALLEST_TOWN = 15_000;
const TOWN_EDGE_MILES = 0.5;
const RADIUS_MILES = { station: 1, university: 2, hospital: 2 };

type Spot = Point &
  Pick<PlaceRecord, 'name' | 'aliases' | 'context' | 'prominence'> & {
    kind: Extract<PlaceKind, keyof typeof RADIUS_MILES>;
  };

const NETWORK_WORDS = {
  rail: [],
  tube: ['Tube Underground DLR'],
  subway: ['Subway Underground'],
};

function toStationSpot({ name, network, lat, lng }: StationRecord): Spot {
  const isTerminus =
    /^London (?!Road|Fields|City)| (Central|Piccadilly|New Street|Lime Street|Temple Meads|Waverley)$/.test(
      name,
    );
  const shortName = name.replace(/^London (?!Road|Fields|Bridge|City)/, '');
  return {
    kind: 'station',
    name,
    lat,
    lng,
    aliases: shortName === name ? [] : [shortName],
    context: [
      'Station Rail Railway Train Overground Metro',
      ...NETWORK_WORDS[network],
    ],
    prominence: 1 + (isTerminus ? 0.5 : 0) + (network === 'rail' ? 0 : 0.2),
  };
}

function locateSite(where: string, postcodes: PostcodeTable): Point {
  if (where.includes(',')) {
    const [lat, lng] = where.split(',').map(Number);
    return { lat: lat!, lng: lng! };
  }
  const location = postcodes.find(where);
  if (!location) throw new Error(`The postcode table has no ${where}.`);
  return { lat: location.lat, lng: location.lng };
}

function labelSpot({ title, town }: { title: string; town: Area }): string {
  const townName = shortNameOf(town);
  const isLarge = town.population >= SMALLEST_TOWN;
  const namesTown = toNameKey(title).includes(toNameKey(townName));
  if (isLarge && !namesTown) return `${title}, ${townName}`;
  const isPlain = isLarge
    ? !CITIES_WITH_NAMESAKES.has(townName)
    : title.includes(town.county);
  return isPlain ? title : `${title}, ${town.county}`;
}

/** Stations, campuses and hospitals. */
export function describeSpots({
  areas,
  stations,
  postcodes,
}: {
  areas: DescribedArea[];
  stations: StationRecord[];
  postcodes: PostcodeTable;
}): PlaceRecord[] {
  const surroundings = new PointIndex(
    areas
      .filter(({ place, area }) => place.pull >= 1 || area.cityMiles)
      .map(({ area, place }) => ({
        lat: area.lat,
        lng: area.lng,
        area,
        place,
      })),
  );
  const towns = new PointIndex(
    areas
      .map(({ area }) => area)
      .filter(({ population, town }) => population >= SMALLEST_TOWN && !town),
  );
  const sites = [
    {
      kind: 'university',
      rows: UNIVERSITIES,
      words: 'University Campus College',
    },
    { kind: 'hospital', rows: HOSPITALS, words: 'Hospital Infirmary NHS' },
  ] as const;
  const spots: Spot[] = [
    ...stations.map(toStationSpot),
    ...sites.flatMap(({ kind, rows, words }) =>
      rows.map(({ name, where, aliases }, index) => ({
        kind,
        name,
        aliases,
        ...locateSite(where, postcodes),
        context: [words],
        // The tables list a town's main site before its others.
        prominence: 1.7 - index / 1000,
      })),
    ),
  ];

  const takenLabels = new Set<string>();
  return spots.map((spot) => {
    const { area, place } = surroundings.findNearest({ point: spot })[0]!;
    const town =
      area.town ??
      towns
        .findNearest({ point: spot, limit: 3 })
        .find(
          (near) =>
            milesBetween(near, spot) < extentMiles(near) + TOWN_EDGE_MILES,
        ) ??
      area;
    const title = spot.kind === 'station' ? `${spot.name} station` : spot.name;
    const label = [
      labelSpot({ title, town }),
      `${title}, ${area.county}`,
      `${title}, ${area.name}`,
    ].find((candidate) => !takenLabels.has(candidate))!;
    takenLabels.add(label);

    const radiusMiles = RADIUS_MILES[spot.kind];
    return {
      ...spot,
      label,
      radiusMiles,
      bbox: boxAround(spot, radiusMiles),
      context: [
        ...new Set([...spot.context, town.name, area.name, ...place.context]),
      ],
      nation: area.nation,
      population: 0,
      prominence:
        spot.prominence +
        0.4 *
          Math.log10(
            Math.max(town.population, spot.kind === 'station' ? 100 : 200_000),
          ),
      pull: 0,
    };
  });
}
