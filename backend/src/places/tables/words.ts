const SPELLINGS = new Map([
  ['saint', 'st'],
  ['upon', 'on'],
  ['center', 'centre'],
  ['rd', 'road'],
  ['sq', 'square'],
  ['stn', 'station'],
  ['gt', 'great'],
  ['co', 'county'],
]);

/** Lower-case words without accents or punctuation, so that ways of writing one name agree. */
export function toPlainWords(text: string): string[] {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\p{M}\p{Cf}'’‘`]/gu, '')
    .replaceAll('&', ' and ')
    .split(/[^\p{L}\p{N}]+/u)
    .filter(Boolean);
}

export function toUsualSpelling(word: string): string {
  return SPELLINGS.get(word) ?? word;
}

export function toWords(text: string): string[] {
  return toPlainWords(text).map(toUsualSpelling);
}

/** Equal for two spellings of a name: "St. John's Wood" and "saint johnswood". */
export function toNameKey(text: string): string {
  return toWords(text)
    .filter((word) => word !== 'the')
    .join('');
}
