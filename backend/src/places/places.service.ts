import type {
  NearbyStation,
  Place,
  Point,
  PostcodeLocation,
} from '@flatshare/contract';
import { Injectable } from '@nestjs/common';
import { Env } from '../env.ts';
import { type AdLocation, toAdLocation } from './ad-location.ts';
import { StationFinder } from './station-finder.ts';
import { loadPostcodeTable } from './tables/postcode-table.ts';
import type { PlaceRecord } from './tables/records.ts';
import { loadPlaces } from './tables/table-files.ts';

@Injectable()
export class PlacesService {
  private readonly postcodes = loadPostcodeTable();
  private readonly stations = new StationFinder();
  private places?: PlaceRecord[];

  constructor(private readonly env: Env) {}

  findPostcode(typed: string): PostcodeLocation | undefined {
    return this.postcodes.find(typed);
  }

  findNearestStations(query: { point: Point; limit: number }): NearbyStation[] {
    return this.stations.findNearest(query);
  }

  locateAd({
    ownerId,
    postcode,
  }: {
    ownerId: string;
    postcode: string;
  }): AdLocation | undefined {
    const location = this.findPostcode(postcode);
    if (!location) return undefined;
    return toAdLocation({
      secret: this.env.offsetSecret,
      ownerId,
      location,
      stations: this.stations,
    });
  }

  suggestPlaces(typed: string): Place[] {
    this.places ??= loadPlaces().sort((a, b) => b.prominence - a.prominence);
    return this.places
      .filter(({ label }) =>
        label.toLowerCase().startsWith(typed.toLowerCase()),
      )
      .slice(0, 8)
      .map(({ label, kind, lat, lng, bbox }) => ({
        label,
        kind,
        lat,
        lng,
        bbox,
      }));
  }
}
