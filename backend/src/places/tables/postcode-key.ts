// A postcode packs into 32 bits, in an order that keeps each district's and
// each sector's postcodes side by side.

const SYMBOLS = ' 0123456789ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const LETTERS = 26;
const CODE_OF_A = 65;
const DISTRICT_PARTS = /^([A-Z])([A-Z]?)(\d)([A-Z\d]?)$/;

export const KEYS_PER_SECTOR = LETTERS * LETTERS;
export const KEYS_PER_DISTRICT = 10 * KEYS_PER_SECTOR;
export const KEYS_PER_POSTAL_AREA = 10 * SYMBOLS.length * KEYS_PER_DISTRICT;

function letterIndex(letter: string): number {
  return letter.charCodeAt(0) - CODE_OF_A;
}

function letterAt(index: number): string {
  return String.fromCharCode(CODE_OF_A + index);
}

/** The lowest key in a district such as "LS6", or undefined if it is misshapen. */
export function toDistrictKey(district: string): number | undefined {
  const parts = DISTRICT_PARTS.exec(district);
  if (!parts) return undefined;

  const [, first = '', second = '', digit, last = ''] = parts;
  const area =
    letterIndex(first) * (LETTERS + 1) + (second ? letterIndex(second) + 1 : 0);
  const number = Number(digit) * SYMBOLS.length + SYMBOLS.indexOf(last || ' ');
  return area * KEYS_PER_POSTAL_AREA + number * KEYS_PER_DISTRICT;
}

/** Takes capitals without spaces, such as "LS61AN". */
export function toPostcodeKey(compact: string): number | undefined {
  const inward = compact.slice(-3);
  const districtKey = toDistrictKey(compact.slice(0, -3));
  if (districtKey === undefined || !/^\d[A-Z]{2}$/.test(inward)) {
    return undefined;
  }
  return (
    districtKey +
    Number(inward.charAt(0)) * KEYS_PER_SECTOR +
    letterIndex(inward.charAt(1)) * LETTERS +
    letterIndex(inward.charAt(2))
  );
}

export function keyToDistrict(key: number): string {
  const area = Math.floor(key / KEYS_PER_POSTAL_AREA);
  const number = Math.floor((key % KEYS_PER_POSTAL_AREA) / KEYS_PER_DISTRICT);
  const second = area % (LETTERS + 1);
  return (
    letterAt(Math.floor(area / (LETTERS + 1))) +
    (second ? letterAt(second - 1) : '') +
    Math.floor(number / SYMBOLS.length) +
    SYMBOLS.charAt(number % SYMBOLS.length).trim()
  );
}

export function keyToPostcode(key: number): string {
  const sector = Math.floor((key % KEYS_PER_DISTRICT) / KEYS_PER_SECTOR);
  const unit = key % KEYS_PER_SECTOR;
  const letters =
    letterAt(Math.floor(unit / LETTERS)) + letterAt(unit % LETTERS);
  return `${keyToDistrict(key)} ${sector}${letters}`;
}
