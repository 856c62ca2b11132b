import { globSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { serialize } from 'node:v8';
import writeFileAtomic from 'write-file-atomic';
import {
  BUNDLED_FILES,
  loadPlaces,
  loadPostcodeColumns,
  loadStations,
} from '../../places/tables/table-files.ts';
import { BASEMAP_FILE, type BasemapTable } from '../basemap-table.ts';
import { gatherCells } from './cells.ts';
import { readCoast } from './coast.ts';
import { gatherLabels } from './labels.ts';
import { drawRailways, drawTubeLines, drawWaters } from './lines.ts';

function getModifiedAt(file: string): number {
  return statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;
}

function buildTable(): BasemapTable {
  const sources = {
    postcodes: loadPostcodeColumns(),
    places: loadPlaces(),
    stations: loadStations(),
  };
  return {
    shapes: [
      readCoast(),
      ...drawWaters(),
      ...drawRailways(sources.stations),
      ...drawTubeLines(),
    ],
    cells: gatherCells(sources),
    labels: gatherLabels(sources),
  };
}

const inputs = [
  ...Object.values(BUNDLED_FILES),
  ...globSync(join(import.meta.dirname, '../{build,facts}/*.ts')),
];

if (inputs.some((file) => getModifiedAt(file) >= getModifiedAt(BASEMAP_FILE))) {
  console.log('Building the web map…');
  await writeFileAtomic(BASEMAP_FILE, serialize(buildTable()));
}
