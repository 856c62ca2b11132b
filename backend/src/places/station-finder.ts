import {
  milesBetween,
  type NearbyStation,
  type Point,
} from '@flatshare/contract';
import { PointIndex } from './tables/point-index.ts';
import type { StationRecord } from './tables/records.ts';
import { loadStations } from './tables/table-files.ts';

const STATION_REACH_MILES = 3;

export class StationFinder {
  private readonly index: PointIndex<StationRecord>;

  constructor(stations: StationRecord[] = loadStations()) {
    this.index = new PointIndex(stations);
  }

  /** The stations within reach, nearest first. */
  findNearest({
    point,
    limit,
  }: {
    point: Point;
    limit: number;
  }): NearbyStation[] {
    return this.index
      .findNearest({ point, limit, withinMiles: STATION_REACH_MILES })
      .map((station) => ({
        name: station.name,
        miles: Math.round(milesBetween(point, station) * 100) / 100,
      }));
  }
}
