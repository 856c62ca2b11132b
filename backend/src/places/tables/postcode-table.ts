import { nationSchema, type PostcodeLocation } from '@flatshare/contract';
import { fix } from 'postcode';
import { roundDegrees } from './bounds.ts';
import { keyToDistrict, keyToPostcode, toPostcodeKey } from './postcode-key.ts';
import type { DistrictRecord, PostcodeColumns } from './records.ts';
import { loadPostcodeColumns } from './table-files.ts';

// Royal Mail never ends a postcode with these, as they are misread in handwriting.
const UNUSED_UNIT_LETTERS = /[CIKMOV].?$/;

function compactPostcode(typed: string): string {
  return typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{P}\p{Cf}]/gu, '');
}

/** What was typed, then the same with I read as 1 and O as 0, or the reverse. */
function readingsOf(typed: string): string[] {
  const compact = compactPostcode(typed);
  const fixed = fix(compact).replace(' ', '');
  // `fix` leaves the end of the district alone, as either kind of symbol may stand there.
  const district = fixed.slice(0, -3);
  const withDigits =
    district.charAt(0) +
    district.slice(1, 2).replace('0', 'O') +
    district.slice(2).replaceAll('I', '1').replaceAll('O', '0');
  const withOneLetter = district.replace(/^(.)I/, '$11');
  return [
    compact,
    fixed,
    withDigits + fixed.slice(-3),
    withOneLetter.replace(/O$/, '0').replace(/I$/, '1') + fixed.slice(-3),
  ];
}

export class PostcodeTable {
  readonly columns: PostcodeColumns;
  readonly districts: Map<string, DistrictRecord>;

  constructor(columns: PostcodeColumns) {
    this.columns = columns;
    this.districts = new Map(
      columns.districts.map((record) => [record.district, record]),
    );
  }

  get size(): number {
    return this.columns.keys.length;
  }

  /** The postcode at a row from 0 to `size` - 1. */
  at(row: number): PostcodeLocation {
    const { keys, lats, lngs, nations, areas, areaNames } = this.columns;
    const key = keys[row]!;
    return {
      postcode: keyToPostcode(key),
      postcodeDistrict: keyToDistrict(key),
      areaName: areaNames[areas[row]!]!,
      nation: nationSchema.options[nations[row]!]!,
      lat: roundDegrees(lats[row]!),
      lng: roundDegrees(lngs[row]!),
      locationPrecision: 'postcode',
      imprecisionMetres: this.columns.imprecisionMetres,
    };
  }

  /** The first row whose key is at least `key`. */
  firstRowFrom(key: number): number {
    let low = 0;
    let high = this.size;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if (this.columns.keys[middle]! < key) low = middle + 1;
      else high = middle;
    }
    return low;
  }

  find(typed: string): PostcodeLocation | undefined {
    for (const reading of readingsOf(typed)) {
      const location = this.findExact(reading);
      if (location) return location;
    }
    return undefined;
  }

  private findExact(compact: string): PostcodeLocation | undefined {
    const key = toPostcodeKey(compact);
    if (key === undefined) return undefined;

    const row = this.firstRowFrom(key);
    if (this.columns.keys[row] === key) return this.at(row);

    const district = this.districts.get(keyToDistrict(key));
    if (!district?.imprecisionMetres || UNUSED_UNIT_LETTERS.test(compact)) {
      return undefined;
    }
    return {
      postcode: keyToPostcode(key),
      postcodeDistrict: district.district,
      areaName: district.areaName,
      nation: district.nation,
      lat: district.lat,
      lng: district.lng,
      locationPrecision: 'district',
      imprecisionMetres: district.imprecisionMetres,
    };
  }
}

/** The bundled table, unless a file is given. */
export function loadPostcodeTable(file?: string): PostcodeTable {
  return new PostcodeTable(loadPostcodeColumns(file));
}
