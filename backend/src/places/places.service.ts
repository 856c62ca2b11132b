import { statSync } from 'node:fs';
import type {
  NearbyStation,
  Place,
  Point,
  PostcodeLocation,
} from '@flatshare/contract';
import { Injectable } from '@nestjs/common';
import { Timeout } from '@nestjs/schedule';
import { Env } from '../env.ts';
import { type AdLocation, toAdLocation } from './ad-location.ts';
import { StationFinder } from './station-finder.ts';
import { PlaceSuggester } from './suggestions/place-suggester.ts';
import {
  loadPostcodeTable,
  type PostcodeTable,
} from './tables/postcode-table.ts';
import { importedPostcodesFile } from './tables/table-files.ts';

const WARM_UP_DELAY_MS = 250;

type Loaded = {
  /** Undefined for the bundled table. */
  importedAt: number | undefined;
  table: PostcodeTable;
  suggester?: Promise<PlaceSuggester>;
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

  async suggestPlaces(typed: string): Promise<Place[]> {
    return (await this.loadSuggester()).suggest(typed);
  }

  /** A timer, so that the server is ready without waiting for it. */
  @Timeout(WARM_UP_DELAY_MS)
  async warmUp(): Promise<void> {
    await this.loadSuggester();
  }

  private loadSuggester(): Promise<PlaceSuggester> {
    const loaded = this.load();
    return (loaded.suggester ??= PlaceSuggester.build(loaded.table));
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
