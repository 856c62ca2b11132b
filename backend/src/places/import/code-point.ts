import { basename } from 'node:path';
import proj4 from 'proj4';
import type { Entry } from 'yauzl';
import { OperatorError } from '../../operator-error.ts';
import {
  checkInUk,
  checkLength,
  type LocatedPostcode,
  readKey,
  readNation,
  readNumber,
} from './row-fields.ts';
import type { ZipArchive } from './zip-archive.ts';

const COLUMNS = 10;
const QUALITY_WITHOUT_LOCATION = 90;

/** EPSG:27700, with Ordnance Survey's datum shift, which is good to a few metres. */
const NATIONAL_GRID = proj4(
  '+proj=tmerc +lat_0=49 +lon_0=-2 +k=0.9996012717 +x_0=400000 +y_0=-100000 +ellps=airy +towgs84=446.448,-125.157,542.06,0.15,0.247,0.842,-20.489 +units=m',
  'WGS84',
);

export function findCodePointFiles(entries: Entry[]): Entry[] {
  return entries.filter(({ fileName }) =>
    /(^|\/)Data\/CSV\/[a-z]{1,2}\.csv$/i.test(fileName),
  );
}

export function readCodePointRow(
  fields: string[],
): LocatedPostcode | undefined {
  checkLength(fields, COLUMNS);
  const [
    postcode = '',
    quality = '',
    easting = '',
    northing = '',
    nation = '',
  ] = fields;
  const key = readKey(postcode);
  if (readNumber(quality, 'quality') === QUALITY_WITHOUT_LOCATION)
    return undefined;

  const { x: lng, y: lat } = NATIONAL_GRID.forward({
    x: readNumber(easting, 'easting'),
    y: readNumber(northing, 'northing'),
  });
  return { key, ...checkInUk({ lat, lng }), nation: readNation(nation) };
}

/** The publisher lists each postal area's row count, which shows a file that is missing or cut short. */
export async function checkCodePointCounts({
  archive,
  rowsByFile,
}: {
  archive: ZipArchive;
  rowsByFile: Map<string, number>;
}): Promise<void> {
  const entry = archive.entries.find(({ fileName }) =>
    /(^|\/)Doc\/metadata\.txt$/i.test(fileName),
  );
  if (!entry) return;

  const rowsByArea = new Map(
    [...rowsByFile].map(([file, rows]) => [
      basename(file.toUpperCase(), '.CSV'),
      rows,
    ]),
  );
  const shortfalls: string[] = [];
  await archive.readRows({
    entry,
    onRow([line = '']) {
      const [, area, listed] = /^\s*([A-Z]{1,2})\s+(\d+)\s*$/.exec(line) ?? [];
      const rows = rowsByArea.get(area ?? '') ?? 0;
      if (rows < Number(listed))
        shortfalls.push(`${area} has ${rows} of its ${listed} postcodes`);
    },
  });
  if (shortfalls.length === 0) return;
  const more =
    shortfalls.length > 1
      ? `, and ${shortfalls.length - 1} more postal areas fall short`
      : '';
  throw new OperatorError(
    `The zip is incomplete: ${shortfalls[0]}${more}. Download it again.`,
  );
}
