import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { deserialize } from 'node:v8';
import type { BasemapLabel, BasemapShape } from '@flatshare/contract';
import { BUNDLED_TABLES_DIR } from '../places/tables/table-files.ts';

export const BASEMAP_FILE = join(BUNDLED_TABLES_DIR, 'basemap.bin');

/** Stands in `sectors` for ground that is only estimated from a town's population. */
export const NO_SECTOR = -1;

/** Postcodes gathered on a grid about 300 m wide, in world coordinates, from north to south. */
export type PostcodeCells = {
  xs: Float32Array;
  ys: Float32Array;
  counts: Float32Array;
  /** The commonest in the cell. Divided by ten, it is the district. */
  sectors: Int32Array;
};

export type SurveyedShape = {
  layer: BasemapShape['layer'];
  minTileZoom: number;
  widthMetres?: number;
  colour?: string;
  /** Each is lng, lat, lng, lat and so on. */
  paths: Float32Array[];
};

export type BasemapTable = {
  cells: PostcodeCells;
  shapes: SurveyedShape[];
  labels: BasemapLabel[];
};

export function loadBasemapTable(): BasemapTable {
  return deserialize(readFileSync(BASEMAP_FILE)) as BasemapTable;
}
