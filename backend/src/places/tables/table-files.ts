import { existsSync, readFileSync } from 'node:fs';
import { mkdir } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { deserialize, serialize } from 'node:v8';
import writeFileAtomic from 'write-file-atomic';
import type { PlaceRecord, PostcodeColumns, StationRecord } from './records.ts';

export const BUNDLED_TABLES_DIR = fileURLToPath(
  new URL('../../../place-tables/', import.meta.url),
);

export const BUNDLED_FILES = {
  postcodes: join(BUNDLED_TABLES_DIR, 'postcodes.bin'),
  places: join(BUNDLED_TABLES_DIR, 'places.bin'),
  stations: join(BUNDLED_TABLES_DIR, 'stations.bin'),
};

export function importedPostcodesFile(dataDir: string): string {
  return join(dataDir, 'imported-postcodes.bin');
}

/** Readers see the old file or the new one, never part of one. */
export async function writeTable({
  file,
  table,
}: {
  file: string;
  table: PostcodeColumns | PlaceRecord[] | StationRecord[];
}): Promise<void> {
  await mkdir(dirname(file), { recursive: true });
  await writeFileAtomic(file, serialize(table));
}

function readTable<Table>(file: string): Table {
  if (!existsSync(file)) {
    throw new Error(`${file} is missing. Run "pnpm -C backend build:places".`);
  }
  return deserialize(readFileSync(file)) as Table;
}

export function loadPostcodeColumns(
  file = BUNDLED_FILES.postcodes,
): PostcodeColumns {
  const columns = readTable<PostcodeColumns>(file);
  // Some columns come back as views of the file's bytes, and would keep them all in memory.
  return {
    ...columns,
    keys: columns.keys.slice(),
    lats: columns.lats.slice(),
    lngs: columns.lngs.slice(),
    nations: columns.nations.slice(),
    areas: columns.areas.slice(),
  };
}

/** Every named place. Postcode districts are in the postcode table. */
export function loadPlaces(): PlaceRecord[] {
  return readTable(BUNDLED_FILES.places);
}

export function loadStations(): StationRecord[] {
  return readTable(BUNDLED_FILES.stations);
}
