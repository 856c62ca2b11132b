import {
  isInBbox,
  type Nation,
  type Point,
  UK_BBOX,
} from '@flatshare/contract';
import { toPostcodeKey } from '../tables/postcode-key.ts';
import { RowError } from './zip-archive.ts';

export type LocatedPostcode = Point & { key: number; nation: Nation };

/** Takes each row of one file in turn, and gives nothing for a row that is rightly left out. */
export type RowReader = (fields: string[]) => LocatedPostcode | undefined;

const NATION_BY_CODE = new Map<string, Nation>([
  ['E92000001', 'england'],
  ['S92000003', 'scotland'],
  ['W92000004', 'wales'],
  ['N92000002', 'northern_ireland'],
]);

function quote(field: string): string {
  return JSON.stringify(field.slice(0, 40));
}

export function readKey(field: string): number {
  const key = toPostcodeKey(field.replaceAll(' ', '').toUpperCase());
  if (key === undefined)
    throw new RowError(`${quote(field)} is not a postcode.`);
  return key;
}

export function readNation(field: string): Nation {
  const nation = NATION_BY_CODE.get(field.trim());
  if (!nation)
    throw new RowError(`${quote(field)} is not the code of a UK nation.`);
  return nation;
}

export function readNumber(field: string, what: string): number {
  const number = field.trim() ? Number(field) : NaN;
  if (!Number.isFinite(number)) {
    throw new RowError(`the ${what}, ${quote(field)}, is not a number.`);
  }
  return number;
}

export function checkInUk(point: Point): Point {
  if (!isInBbox(point, UK_BBOX)) {
    throw new RowError(
      `latitude ${point.lat}, longitude ${point.lng} is outside the UK.`,
    );
  }
  return point;
}

export function checkLength(fields: string[], expected: number): void {
  if (fields.length >= expected) return;
  throw new RowError(
    `it has ${fields.length} of ${expected} comma-separated columns. The file is truncated, or was saved again by another program.`,
  );
}
