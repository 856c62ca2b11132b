/** An open end is undefined. */
export type Range = { min?: number; max?: number };
export type Band = Range & { label: string };

/** One band a number, and the last for all above it: 1, 2, 3, 4, 5+. */
export function countBands({ from, to }: { from: number; to: number }): Band[] {
  return Array.from({ length: to - from + 1 }, (_, index) => {
    const count = from + index;
    return count === to
      ? { label: `${count}+`, min: count }
      : { label: `${count}`, min: count, max: count };
  });
}

export function isBandChosen(band: Band, { min, max }: Range): boolean {
  if (min === undefined && max === undefined) return false;
  return (
    (band.max ?? Infinity) >= (min ?? 0) && (band.min ?? 0) <= (max ?? Infinity)
  );
}

/** The chosen bands stay one unbroken run: a tap outside extends it, and a tap on an end trims it. */
export function toggleBand({
  bands,
  range,
  tapped,
}: {
  bands: Band[];
  range: Range;
  tapped: number;
}): Range {
  const chosen = bands.map((band) => isBandChosen(band, range));
  const [first, last] = getToggledRun({
    first: chosen.indexOf(true),
    last: chosen.lastIndexOf(true),
    tapped,
  });
  return first > last ? {} : { min: bands[first]?.min, max: bands[last]?.max };
}

function getToggledRun({
  first,
  last,
  tapped,
}: Record<'first' | 'last' | 'tapped', number>): [number, number] {
  if (tapped === first) return [first + 1, last];
  if (tapped === last) return [first, last - 1];
  if (first === -1 || (first < tapped && tapped < last))
    return [tapped, tapped];
  return [Math.min(first, tapped), Math.max(last, tapped)];
}
