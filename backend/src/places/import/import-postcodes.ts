import { type Bbox, joinBboxes } from '@flatshare/contract';
import {
  assemblePostcodes,
  measureAreas,
  type NamedPostcodes,
} from '../tables/assemble-postcodes.ts';
import type { DistrictRecord, PlaceRecord } from '../tables/records.ts';
import {
  importedPostcodesFile,
  loadPlaces,
  loadPostcodeColumns,
  writeTable,
} from '../tables/table-files.ts';
import { readOfficialZip, type Report } from './read-official-zip.ts';

/** An official point is exact, but stands for a whole postcode, which is about 15 homes. */
const IMPORTED_IMPRECISION_METRES = 50;
const LEAST_USUAL_COVERAGE = 0.9;

// Ads posted before an import keep their points, so bounds only ever grow.

function mergeDistricts({
  bundled,
  imported,
}: Record<'bundled' | 'imported', DistrictRecord[]>): DistrictRecord[] {
  const districts = new Map(bundled.map((record) => [record.district, record]));
  for (const record of imported) {
    const earlier = districts.get(record.district) ?? record;
    districts.set(record.district, {
      ...record,
      bbox: joinBboxes([record.bbox, earlier.bbox]),
    });
  }
  return [...districts.values()];
}

function widenBounds({
  places,
  postcodes,
}: {
  places: PlaceRecord[];
  postcodes: NamedPostcodes;
}): Map<string, Bbox> {
  const boxes = measureAreas(postcodes);
  return new Map(
    places.flatMap(({ label, bbox }) => {
      const widened = joinBboxes([bbox, boxes.get(label) ?? bbox]);
      return widened.some((edge, side) => edge !== bbox[side])
        ? [[label, widened]]
        : [];
    }),
  );
}

/** Puts an official table in `dataDir`, where servers find it, or throws and changes nothing. */
export async function importPostcodes({
  file,
  dataDir,
  report,
}: {
  file: string;
  dataDir: string;
  report: Report;
}): Promise<void> {
  const points = await readOfficialZip({ file, report });

  report('Naming areas…');
  const places = loadPlaces();
  const bundled = loadPostcodeColumns();
  const postcodes = assemblePostcodes({ points, places });
  const districts = mergeDistricts({
    bundled: bundled.districts,
    imported: postcodes.districts,
  });
  const tableFile = importedPostcodesFile(dataDir);
  await writeTable({
    file: tableFile,
    table: {
      ...postcodes,
      districts,
      imprecisionMetres: IMPORTED_IMPRECISION_METRES,
      widenedBounds: widenBounds({ places, postcodes }),
    },
  });

  const count = points.keys.length;
  report(
    `Imported ${count.toLocaleString('en-GB')} postcodes. A running server uses them at once.`,
  );
  if (districts.some(({ imprecisionMetres }) => imprecisionMetres)) {
    report(
      'Northern Ireland stays at district level where the file has no postcodes for it.',
    );
  }
  if (count < LEAST_USUAL_COVERAGE * bundled.keys.length) {
    report(
      `Warning: the bundled table has ${bundled.keys.length.toLocaleString('en-GB')}. Postcodes missing from this file are now refused.`,
    );
  }
  report(`To go back to the bundled table, delete ${tableFile}.`);
}
