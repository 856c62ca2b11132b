import { type Nation, nationSchema, type Point } from '@flatshare/contract';
import type { PostcodePoints } from './records.ts';

/** Twice what the UK has. With a key's 31 bits, a row still fits a float exactly. */
const MOST_ROWS = 2 ** 22;

/** Gathers postcodes in any order, in typed arrays, as there are millions. */
export class PostcodeCollector {
  /** A key and its row share one float, so that a plain numeric sort orders both. */
  private readonly keyedRows = new Float64Array(MOST_ROWS);
  private readonly lats = new Float32Array(MOST_ROWS);
  private readonly lngs = new Float32Array(MOST_ROWS);
  private readonly nations = new Uint8Array(MOST_ROWS);
  count = 0;

  add({
    key,
    lat,
    lng,
    nation,
  }: Point & { key: number; nation: Nation }): void {
    if (this.count === MOST_ROWS) {
      throw new RangeError('There are more postcodes than the UK has.');
    }
    const row = this.count++;
    this.keyedRows[row] = key * MOST_ROWS + row;
    this.lats[row] = lat;
    this.lngs[row] = lng;
    this.nations[row] = nationSchema.options.indexOf(nation);
  }

  /** Sorted, with the first of any repeated postcode. */
  finish(): PostcodePoints {
    function keyOf(keyedRow: number): number {
      return Math.floor(keyedRow / MOST_ROWS);
    }
    const sorted = this.keyedRows
      .subarray(0, this.count)
      .sort()
      .filter(
        (keyedRow, index, all) =>
          index === 0 || keyOf(keyedRow) !== keyOf(all[index - 1]!),
      );
    const points: PostcodePoints = {
      keys: new Uint32Array(sorted.length),
      lats: new Float32Array(sorted.length),
      lngs: new Float32Array(sorted.length),
      nations: new Uint8Array(sorted.length),
    };
    sorted.forEach((keyedRow, index) => {
      const row = keyedRow % MOST_ROWS;
      points.keys[index] = keyOf(keyedRow);
      points.lats[index] = this.lats[row]!;
      points.lngs[index] = this.lngs[row]!;
      points.nations[index] = this.nations[row]!;
    });
    return points;
  }
}
