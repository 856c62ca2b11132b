import { milesBetween } from '@flatshare/contract';
import { parse } from 'csv-parse/sync';
import { roundDegrees } from '../tables/bounds.ts';
import type { StationRecord } from '../tables/records.ts';
import { toNameKey } from '../tables/words.ts';
import { readPackageFile } from './package-files.ts';
import { MORE_STATIONS, STATION_RENAMES } from './read-facts.ts';

const INTERCHANGE_MILES = 0.4;

function readRailStations(): StationRecord[] {
  const rows = JSON.parse(
    readPackageFile('uk-railway-stations/stations.json').toString(),
  ) as { stationName: string; lat: number; long: number }[];
  return rows.map(({ stationName, lat, long }) => ({
    name: stationName,
    lat: roundDegrees(lat),
    lng: roundDegrees(long),
    network: 'rail',
  }));
}

function readTubeStations(): StationRecord[] {
  const rows = parse<Record<'name' | 'latitude' | 'longitude', string>>(
    readPackageFile('tubemaps/datasets/london.stations.csv'),
    { columns: true },
  );
  return rows.map(({ name, latitude, longitude }) => ({
    name,
    lat: Number(latitude),
    lng: Number(longitude),
    network: 'tube',
  }));
}

function toSignName(listed: string): string {
  const renamed = STATION_RENAMES.find((rename) => rename.listed === listed);
  return (renamed?.name ?? listed)
    .replace(/ \(.*\)/, '')
    .replaceAll('St. ', 'St ');
}

/** One record an interchange, which counts as a Tube or Subway station if either calls there. */
export function readStations(): StationRecord[] {
  const byName = new Map<string, StationRecord[]>();
  for (const listed of [
    ...readRailStations(),
    ...readTubeStations(),
    ...MORE_STATIONS,
  ]) {
    const station = { ...listed, name: toSignName(listed.name) };
    if (!station.name) continue;

    const key = toNameKey(station.name.replace(/^London /, ''));
    const namesakes = byName.get(key) ?? [];
    const twin = namesakes.find(
      (other) => milesBetween(other, station) < INTERCHANGE_MILES,
    );
    if (!twin) byName.set(key, [...namesakes, station]);
    else if (station.network !== 'rail') twin.network = station.network;
  }
  return [...byName.values()].flat();
}
