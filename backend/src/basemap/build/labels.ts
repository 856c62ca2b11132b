import type { BasemapLabel, Point } from '@flatshare/contract';
import { median } from 'd3-array';
import {
  KEYS_PER_SECTOR,
  keyToPostcode,
} from '../../places/tables/postcode-key.ts';
import type {
  PlaceRecord,
  PostcodeColumns,
  StationRecord,
} from '../../places/tables/records.ts';
import { NAMES } from '../facts/names.ts';

const DISTRICT_ZOOM = 12.4;
const SECTOR_ZOOM = 14.2;
const FEWEST_SECTOR_POSTCODES = 40;

function toLabel({
  name,
  kind,
  lat,
  lng,
  minZoom,
}: BasemapLabel): BasemapLabel {
  return {
    name,
    kind,
    lat: Number(lat.toFixed(5)),
    lng: Number(lng.toFixed(5)),
    minZoom: Number(minZoom.toFixed(2)),
  };
}

function labelPlace(place: PlaceRecord): BasemapLabel | [] {
  const { kind, prominence, population } = place;
  if (kind === 'university' || kind === 'hospital')
    return { ...place, kind, minZoom: 12.9 };
  // Landmarks and other names that nobody gives as their address.
  if (place.pull === 0 && population === 0) return [];
  if (kind === 'city' || kind === 'town') {
    // A place ten times the size shows a little over two steps further out.
    const size = population
      ? Math.log10(population) + (kind === 'city' ? 0.3 : 0)
      : prominence;
    return { ...place, kind, minZoom: Math.min(12.6, 18.4 - 2.2 * size) };
  }
  if (kind !== 'neighbourhood') return [];
  return { ...place, kind, minZoom: Math.max(9.6, 15.9 - 1.25 * prominence) };
}

function labelStation(station: StationRecord): BasemapLabel {
  return station.network === 'rail'
    ? { ...station, kind: 'station', minZoom: 12.2 }
    : { ...station, kind: 'metro_station', minZoom: 12.7 };
}

function labelSectors({ keys, lats, lngs }: PostcodeColumns): BasemapLabel[] {
  const labels: BasemapLabel[] = [];
  let start = 0;
  keys.forEach((key, row) => {
    const next = keys[row + 1] ?? -1;
    if (
      Math.floor(key / KEYS_PER_SECTOR) === Math.floor(next / KEYS_PER_SECTOR)
    )
      return;
    const sectorLats = lats.subarray(start, row + 1);
    const sectorLngs = lngs.subarray(start, row + 1);
    start = row + 1;
    if (sectorLats.length < FEWEST_SECTOR_POSTCODES) return;
    const middle: Point = {
      lat: median(sectorLats)!,
      lng: median(sectorLngs)!,
    };
    // A sector of PO boxes has most of its postcodes at one spot.
    const atMiddle = sectorLats.filter(
      (lat, index) => lat === middle.lat && sectorLngs[index] === middle.lng,
    );
    if (atMiddle.length > sectorLats.length * 0.7) return;
    labels.push({
      ...middle,
      name: keyToPostcode(key).slice(0, -2),
      kind: 'postcode',
      minZoom: SECTOR_ZOOM,
    });
  });
  return labels;
}

export function gatherLabels({
  postcodes,
  places,
  stations,
}: {
  postcodes: PostcodeColumns;
  places: PlaceRecord[];
  stations: StationRecord[];
}): BasemapLabel[] {
  const written = Object.entries(NAMES).flatMap(([kind, names]) =>
    names.map(([name, lat, lng, minZoom]) => ({
      name,
      kind: kind as BasemapLabel['kind'],
      lat,
      lng,
      minZoom,
    })),
  );
  const sectors = labelSectors(postcodes);
  const livedIn = new Set(sectors.map(({ name }) => name.slice(0, -2)));
  const districts = postcodes.districts
    .filter(
      ({ district, imprecisionMetres }) =>
        imprecisionMetres || livedIn.has(district),
    )
    .map((record): BasemapLabel => ({
      ...record,
      name: record.district,
      kind: 'postcode',
      minZoom: DISTRICT_ZOOM,
    }));
  return [
    ...written,
    ...places.flatMap(labelPlace),
    ...stations.map(labelStation),
    ...districts,
    ...sectors,
  ].map(toLabel);
}
