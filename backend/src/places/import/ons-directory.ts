import type { Entry } from 'yauzl';
import {
  checkInUk,
  checkLength,
  readKey,
  readNation,
  readNumber,
  type RowReader,
} from './row-fields.ts';
import { RowError } from './zip-archive.ts';

const LATITUDE_WITHOUT_LOCATION = 99.999999;
/** The Channel Islands and the Isle of Man. */
const OUTSIDE_UK = new Set(['L93000001', 'M83000003']);
/** Girobank's, which follows no rule and is nobody's home. */
const IRREGULAR_POSTCODE = 'GIR 0AA';

/** The zip holds the directory twice: whole, and again in a folder, split by postal area. */
export function findOnsFiles(entries: Entry[]): Entry[] {
  const whole = entries.filter(({ fileName }) =>
    /(^|\/)Data\/[^./][^/]*\.csv$/i.test(fileName),
  );
  if (whole.length > 0) return whole;
  return entries.filter(({ fileName }) =>
    /(^|\/)Data\/multi_csv\/[^./][^/]*\.csv$/i.test(fileName),
  );
}

type Columns = Record<
  'postcode' | 'ended' | 'lat' | 'lng' | 'nation' | 'count',
  number
>;

function readHeader(fields: string[]): Columns {
  const names = fields.map((field) =>
    field
      .trim()
      .toLowerCase()
      .replace(/^ctry\d\dcd$/, 'ctry'),
  );
  function find(name: string): number {
    if (names.includes(name)) return names.indexOf(name);
    throw new RowError(
      `the header has no "${name}" column, so this is not the ONS Postcode Directory as published.`,
    );
  }
  return {
    postcode: find('pcds'),
    ended: find('doterm'),
    lat: find('lat'),
    lng: find('long'),
    nation: find('ctry'),
    count: names.findLastIndex(Boolean) + 1,
  };
}

export function createOnsRowReader(): RowReader {
  let columns: Columns | undefined;
  return function readOnsRow(fields) {
    if (!columns) {
      columns = readHeader(fields);
      return undefined;
    }
    checkLength(fields, columns.count);
    const postcode = fields[columns.postcode]!;
    const nation = fields[columns.nation]!;
    const hasEnded = fields[columns.ended]!.trim() !== '';
    if (
      hasEnded ||
      OUTSIDE_UK.has(nation.trim()) ||
      postcode === IRREGULAR_POSTCODE
    )
      return undefined;

    const lat = readNumber(fields[columns.lat]!, 'latitude');
    if (lat >= LATITUDE_WITHOUT_LOCATION) return undefined;
    const lng = readNumber(fields[columns.lng]!, 'longitude');
    return {
      key: readKey(postcode),
      ...checkInUk({ lat, lng }),
      nation: readNation(nation),
    };
  };
}
