import { joinBboxes, METRES_PER_MILE } from '@flatshare/contract';
import {
  assemblePostcodes,
  measureAreas,
  type NamedPostcodes,
} from '../tables/assemble-postcodes.ts';
import { boxAround } from '../tables/bounds.ts';
import { PointIndex } from '../tables/point-index.ts';
import { PostcodeTable } from '../tables/postcode-table.ts';
import type { DistrictRecord, PlaceRecord } from '../tables/records.ts';
import { BUNDLED_FILES, writeTable } from '../tables/table-files.ts';
import { assignNations } from './assign-nations.ts';
import { describeAreas, type DescribedArea } from './describe-areas.ts';
import { describeRegions } from './describe-regions.ts';
import { describeSpots } from './describe-spots.ts';
import { gatherAreas } from './gather-areas.ts';
import { BT_DISTRICTS } from './read-facts.ts';
import { BUNDLED_IMPRECISION_METRES, readPostcodes } from './read-postcodes.ts';
import { readStations } from './read-stations.ts';
import { readWhosOnFirst } from './read-whos-on-first.ts';

/** Holds a district's centre wherever the offset moves it. */
const CENTRE_MILES = 0.15;

const NORTHERN_IRISH_DISTRICTS = BT_DISTRICTS.map(
  ({ miles, ...district }): DistrictRecord => ({
    ...district,
    nation: 'northern_ireland',
    bbox: boxAround(district, miles),
    imprecisionMetres: Math.round(miles * METRES_PER_MILE),
  }),
);

function widen(place: PlaceRecord, bbox: PlaceRecord['bbox']): void {
  place.bbox = joinBboxes([place.bbox, bbox]);
}

/** Northern Ireland's ads sit at district centres, so each area there must reach one. */
function reachDistrictCentres(areas: DescribedArea[]): void {
  const centres = new PointIndex(NORTHERN_IRISH_DISTRICTS);
  const places = areas
    .map(({ place }) => place)
    .filter(({ nation }) => nation === 'northern_ireland');
  for (const place of places) {
    const [centre] = centres.findNearest({ point: place });
    widen(place, boxAround(centre!, CENTRE_MILES));
  }
  for (const district of NORTHERN_IRISH_DISTRICTS) {
    const place = places.find(({ label }) => label === district.areaName);
    if (!place) throw new Error(`No place is labelled ${district.areaName}.`);
    widen(place, boxAround(district, CENTRE_MILES));
  }
}

function fitAreasToPostcodes({
  areas,
  postcodes,
}: {
  areas: DescribedArea[];
  postcodes: NamedPostcodes;
}): void {
  const boxes = measureAreas(postcodes);
  for (const { place } of areas) {
    widen(place, boxes.get(place.label) ?? place.bbox);
  }
  reachDistrictCentres(areas);

  const placeByArea = new Map(areas.map(({ area, place }) => [area, place]));
  for (const { area, place } of areas) {
    const town = area.town && placeByArea.get(area.town);
    if (town && place.pull > 0) widen(town, place.bbox);
  }
}

/** Thousands of places have equal lists, and the file keeps one object only once. */
function shareLists(places: PlaceRecord[]): PlaceRecord[] {
  const lists = new Map<string, string[]>();
  function share(list: string[]): string[] {
    const key = list.join('|');
    if (!lists.has(key)) lists.set(key, list);
    return lists.get(key)!;
  }
  return places.map((place) => ({
    ...place,
    aliases: share(place.aliases),
    context: share(place.context),
  }));
}

export async function buildTables(): Promise<void> {
  const stations = readStations();
  const wofPlaces = readWhosOnFirst();
  const areas = describeAreas({ areas: gatherAreas(wofPlaces), stations });
  const areaPlaces = areas.map(({ place }) => place);

  const points = readPostcodes();
  assignNations({ points, wofPlaces });
  const named = assemblePostcodes({ points, places: areaPlaces });
  fitAreasToPostcodes({ areas, postcodes: named });

  const postcodes = new PostcodeTable({
    ...named,
    districts: [...named.districts, ...NORTHERN_IRISH_DISTRICTS],
    imprecisionMetres: BUNDLED_IMPRECISION_METRES,
    widenedBounds: new Map(),
  });
  const places = [
    ...areaPlaces,
    ...describeRegions({ areas, districts: named.districts }),
    ...describeSpots({ areas, stations, postcodes }),
  ].sort((first, second) => second.prominence - first.prominence);

  await writeTable({ file: BUNDLED_FILES.postcodes, table: postcodes.columns });
  await writeTable({ file: BUNDLED_FILES.places, table: shareLists(places) });
  await writeTable({ file: BUNDLED_FILES.stations, table: stations });
}
