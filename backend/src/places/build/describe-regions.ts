import { type Bbox, joinBboxes } from '@flatshare/contract';
import { allowForOffset, roundDegrees } from '../tables/bounds.ts';
import type { DistrictRecord, PlaceRecord } from '../tables/records.ts';
import type { DescribedArea } from './describe-areas.ts';
import { LONDON_BOROUGHS, LONDON_PARTS } from './read-facts.ts';
import { GREATER_LONDON } from './whereabouts.ts';

const FEWEST_PLACES_IN_COUNTY = 5;

function describeRegion(
  region: Pick<PlaceRecord, 'name' | 'kind' | 'nation' | 'prominence'> &
    Partial<PlaceRecord> & { boxes: Bbox[] },
): PlaceRecord {
  const { boxes, ...fields } = region;
  const bbox = joinBboxes(boxes);
  return {
    label: region.name,
    lat: roundDegrees((bbox[1] + bbox[3]) / 2),
    lng: roundDegrees((bbox[0] + bbox[2]) / 2),
    bbox,
    aliases: [],
    context: [],
    population: 0,
    pull: 0,
    ...fields,
  };
}

/** London's boroughs and compass parts, and counties. */
export function describeRegions({
  areas,
  districts,
}: {
  areas: DescribedArea[];
  districts: DistrictRecord[];
}): PlaceRecord[] {
  const boroughs = LONDON_BOROUGHS.map(({ name, bbox }) =>
    describeRegion({
      name,
      label: name === 'City of London' ? name : `${name}, London borough`,
      kind: 'borough',
      nation: 'england',
      aliases: name === 'City of London' ? ['Square Mile'] : [],
      context: [GREATER_LONDON, 'Royal Borough Council City'],
      prominence: 5.5,
      boxes: [allowForOffset(bbox)],
    }),
  );

  const parts = LONDON_PARTS.map(({ name, postalAreas }) => {
    const pattern = new RegExp(
      `^(${postalAreas.map((start) => start + (/\d/.test(start) ? '[A-Z]' : '\\d')).join('|')})`,
    );
    return describeRegion({
      name,
      kind: 'region',
      nation: 'england',
      prominence: 5.3,
      boxes: districts
        .filter(({ district }) => pattern.test(district))
        .map(({ bbox }) => bbox),
    });
  });

  const townNames = new Set(
    areas
      .filter(
        ({ area }) => area.population > 20_000 || area.name === area.county,
      )
      .map(({ area }) => area.name),
  );
  const counties = [...Map.groupBy(areas, ({ area }) => area.county)]
    .filter(
      ([name, members]) =>
        members.length >= FEWEST_PLACES_IN_COUNTY &&
        name !== GREATER_LONDON &&
        !townNames.has(name),
    )
    .map(([name, members]) =>
      describeRegion({
        name,
        kind: 'region',
        nation: members[0]!.place.nation,
        context: ['County'],
        prominence: 4.6,
        boxes: members.map(({ place }) => place.bbox),
      }),
    );
  return [...boroughs, ...parts, ...counties];
}
