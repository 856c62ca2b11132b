import { statSync } from 'node:fs';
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
import { PlaceSuggester } from './suggestions/place-suggester.ts';
import {
  loadPostcodeTable,
  type PostcodeTable,
} from './tables/postcode-table.ts';
import { importedPostcodesFile, loadPlaces } from './tables/table-files.ts';

type Loaded = {
  /** Undefined for the bundled table. */
  importedAt: number | undefined;
  table: PostcodeTable;
  suggester?: PlaceSuggester;
};

@Injectable()
export class PlacesService {
  private readonly stations = new StationFinder();
  private loaded?: Loaded;

  constructor(private readonly env: Env) {}

  findPostcode(typed: string): PostcodeLocation | undefined {
    return this.load().table.find(typed);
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
    const loaded = this.load();
    loaded.suggester ??= new PlaceSuggester({
      table: loaded.table,
      places: loadPlaces(),
    });
    return loaded.suggester.suggest(typed);
  }

  /** Looks at the file on each use, which takes microseconds, so that an import needs no restart. */
  private load(): Loaded {
    const file = importedPostcodesFile(this.env.dataDir);
    const importedAt = statSync(file, { throwIfNoEntry: false })?.mtimeMs;
    if (!this.loaded || this.loaded.importedAt !== importedAt) {
      const table = loadPostcodeTable(
        importedAt === undefined ? undefined : file,
      );
      this.loaded = { importedAt, table };
    }
    return this.loaded;
  }
}
