import {
  joinBboxes,
  METRES_PER_MILE,
  type Place,
  type PostcodeLocation,
} from '@flatshare/contract';
import { findCommonest } from '../tables/assemble-postcodes.ts';
import { boxAround, measureRows, type RowRange } from '../tables/bounds.ts';
import {
  KEYS_PER_SECTOR,
  toDistrictKey,
  toPostcodeKey,
} from '../tables/postcode-key.ts';
import type { PostcodeTable } from '../tables/postcode-table.ts';
import type { DistrictRecord } from '../tables/records.ts';

const POSTCODE_RADIUS_MILES = 1;
const MOST_POSTCODES_LISTED = 7;

/** A sector's digit, and as much of the unit as has been typed. */
const INWARD_START = /^\d[A-Z]{0,2}$/;
const SUBDIVIDED = /^[A-Z]+\d(?=[A-Z]$)/;

function describeDistrict({
  district,
  areaName,
  lat,
  lng,
  bbox,
}: DistrictRecord): Place {
  return {
    label: `${district}, ${areaName}`,
    kind: 'postcode_district',
    lat,
    lng,
    bbox,
  };
}

/** EC1, which Royal Mail has split into EC1A to EC1Y. */
function joinSubdistricts(
  district: string,
  parts: DistrictRecord[],
): DistrictRecord {
  const bbox = joinBboxes(parts.map((part) => part.bbox));
  return {
    ...parts[Math.floor(parts.length / 2)]!,
    district,
    areaName: 'Central London',
    bbox,
  };
}

export function describePostcode(location: PostcodeLocation): Place {
  const { postcode, areaName, lat, lng, imprecisionMetres } = location;
  const radiusMiles = Math.max(
    POSTCODE_RADIUS_MILES,
    Math.ceil(imprecisionMetres / METRES_PER_MILE),
  );
  return {
    label: `${postcode}, ${areaName}`,
    kind: 'postcode',
    lat,
    lng,
    bbox: boxAround(location, radiusMiles),
    radiusMiles,
  };
}

/** Finds districts, sectors and postcodes from as much of one as has been typed. */
export class PostcodeSearch {
  private readonly table: PostcodeTable;
  /** In the order that people count them: E1, E1W, E2, E10. */
  private readonly districts: Map<string, DistrictRecord>;

  constructor(table: PostcodeTable) {
    this.table = table;
    const records = [...table.districts.values()];
    const parents = new Set(
      records.flatMap(({ district }) => SUBDIVIDED.exec(district)?.[0] ?? []),
    );
    const joined = [...parents]
      .filter((parent) => !table.districts.has(parent))
      .map((parent) =>
        joinSubdistricts(
          parent,
          records.filter(
            ({ district }) => SUBDIVIDED.exec(district)?.[0] === parent,
          ),
        ),
      );
    const { compare } = new Intl.Collator('en', { numeric: true });
    this.districts = new Map(
      [...records, ...joined]
        .sort((first, second) => compare(first.district, second.district))
        .map((record) => [record.district, record]),
    );
  }

  /** Takes one word in capitals, or two where a space marks the end of the district. */
  find([first = '', second]: string[]): Place[] {
    if (second !== undefined) return this.findWithin(first, second);

    const places: Place[] = [];
    for (const [district, record] of this.districts) {
      if (district.startsWith(first)) places.push(describeDistrict(record));
    }
    for (const length of [4, 3, 2]) {
      places.push(
        ...this.findWithin(first.slice(0, length), first.slice(length)),
      );
    }
    return places;
  }

  private findWithin(district: string, inward: string): Place[] {
    const record = this.districts.get(district);
    if (!record || !INWARD_START.test(inward)) return [];

    const { keys, areas, areaNames } = this.table.columns;
    const sectorKey =
      toDistrictKey(district)! + Number(inward[0]) * KEYS_PER_SECTOR;
    const rows = this.rowsBetween(sectorKey, sectorKey + KEYS_PER_SECTOR - 1);
    if (rows.start === rows.end) return [describeDistrict(record)];

    const areaName =
      areaNames[findCommonest(areas.subarray(rows.start, rows.end))];
    const sector: Place = {
      label: `${district} ${inward[0]}, ${areaName}`,
      kind: 'postcode_sector',
      ...measureRows(this.table.columns, rows),
    };
    if (inward.length !== 2) return [sector, describeDistrict(record)];

    const { start, end } = this.rowsBetween(
      toPostcodeKey(`${district}${inward}A`)!,
      toPostcodeKey(`${district}${inward}Z`)!,
    );
    const postcodes = Array.from(
      keys.subarray(start, Math.min(end, start + MOST_POSTCODES_LISTED)),
      (_, index) => describePostcode(this.table.at(start + index)),
    );
    return [sector, ...postcodes];
  }

  private rowsBetween(firstKey: number, lastKey: number): RowRange {
    return {
      start: this.table.firstRowFrom(firstKey),
      end: this.table.firstRowFrom(lastKey + 1),
    };
  }
}
