import type { Bbox } from '@flatshare/contract';
import type { SearchableAd } from '../../db/functions/search.ts';
import { ALL_COLUMNS } from './columns.ts';
import { withRoomFor } from './with-room-for.ts';

export const BLOCK_CAPACITY = 1024;
export const WORDS_PER_BLOCK = BLOCK_CAPACITY / 32;

const MEASURES = [
  'lat',
  'lng',
  'rentPcm',
  'publishedAt',
  'boostedUntil',
] as const;
const NUMBERS = [...MEASURES, 'edition'] as const;

function blockOf(row: number): number {
  return Math.floor(row / BLOCK_CAPACITY);
}

/**
 * The live ads by row. A block is a run of rows that holds neighbouring ads, packed from its start.
 * Each field is one array for all blocks, because a search mostly waits for memory and few arrays make few waits.
 */
export class AdTable {
  lat = new Float64Array(0);
  lng = new Float64Array(0);
  rentPcm = new Float64Array(0);
  publishedAt = new Float64Array(0);
  boostedUntil = new Float64Array(0);
  /** New with every change to an ad, and never used for another. */
  edition = new Float64Array(0);
  /** For each column. Every 32 rows have `bits` words in a run, the most significant first. */
  planes = ALL_COLUMNS.map(() => new Int32Array(0));

  /**
   * An ad keeps its serial number for as long as it stays live, whatever row it moves to.
   * No number is used twice, which `AdList` and `AdSet` rely on. Each costs about 16 bytes until the server restarts.
   */
  serialByRow = new Uint32Array(0);
  /** -1 once the ad has gone. */
  rowBySerial = new Int32Array(0);

  readonly sizes: number[] = [];
  /** Moves with each change to the block. */
  readonly versions: number[] = [];
  /** West, south, east and north for each block in turn. */
  private readonly bounds: number[] = [];
  private editionCount = 0;

  addBlock(): number {
    const blocks = this.sizes.push(0);
    this.versions.push(0);
    this.bounds.push(Infinity, Infinity, -Infinity, -Infinity);
    const rows = blocks * BLOCK_CAPACITY;
    for (const name of NUMBERS) this[name] = withRoomFor(this[name], rows);
    this.serialByRow = withRoomFor(this.serialByRow, rows);
    this.planes = ALL_COLUMNS.map(({ number, bits }) =>
      withRoomFor(this.planes[number]!, (rows / 32) * bits),
    );
    return blocks - 1;
  }

  /** Fills `box` and returns it, so that a search of many blocks makes no garbage. */
  readBounds(block: number, box: Bbox): Bbox {
    for (let side = 0; side < 4; side++)
      box[side] = this.bounds[block * 4 + side]!;
    return box;
  }

  /** The blocks with an ad that may be in the box. */
  findBlocks([west, south, east, north]: Bbox): number[] {
    const { bounds } = this;
    const blocks: number[] = [];
    for (let at = 0; at < bounds.length; at += 4) {
      if (
        bounds[at + 1]! <= north &&
        bounds[at + 3]! >= south &&
        bounds[at]! <= east &&
        bounds[at + 2]! >= west
      )
        blocks.push(at / 4);
    }
    return blocks;
  }

  listRows(block: number): number[] {
    return Array.from(
      { length: this.sizes[block]! },
      (_, slot) => block * BLOCK_CAPACITY + slot,
    );
  }

  add({
    block,
    ad,
    serial,
  }: {
    block: number;
    ad: SearchableAd;
    serial: number;
  }): void {
    const row = this.takeRow(block);
    for (const name of MEASURES) this[name][row] = ad[name];
    this.edition[row] = ++this.editionCount;
    for (const { number, bits, largest, read } of ALL_COLUMNS) {
      const planes = this.planes[number]!;
      let rest = Math.max(0, Math.min(read(ad), largest));
      for (let bit = bits - 1; bit >= 0; bit--) {
        setBit(planes, (row >> 5) * bits + bit, row, rest & 1);
        rest = Math.floor(rest / 2);
      }
    }
    this.rowBySerial = withRoomFor(this.rowBySerial, serial + 1);
    this.link(row, serial);
    this.stretchBounds(row);
  }

  remove(serial: number): void {
    const row = this.rowBySerial[serial]!;
    this.rowBySerial[serial] = -1;
    this.freeRow(row);
    this.tightenBounds(blockOf(row));
  }

  /** Moves some of one block's ads to a new block, and returns it. */
  splitOff(rows: number[]): number {
    const block = this.addBlock();
    // From the end, so that filling a gap moves no row that is still to go.
    for (const row of rows.toSorted((a, b) => b - a)) {
      this.copyRow(row, this.takeRow(block));
      this.freeRow(row);
    }
    this.tightenBounds(blockOf(rows[0]!));
    this.tightenBounds(block);
    return block;
  }

  private takeRow(block: number): number {
    this.versions[block]!++;
    return block * BLOCK_CAPACITY + this.sizes[block]!++;
  }

  private freeRow(row: number): void {
    const block = blockOf(row);
    this.versions[block]!++;
    const last = block * BLOCK_CAPACITY + --this.sizes[block]!;
    if (row < last) this.copyRow(last, row);
  }

  private copyRow(from: number, to: number): void {
    for (const name of NUMBERS) this[name][to] = this[name][from]!;
    for (const { number, bits } of ALL_COLUMNS) {
      const planes = this.planes[number]!;
      for (let bit = 0; bit < bits; bit++) {
        const value = (planes[(from >> 5) * bits + bit]! >>> from) & 1;
        setBit(planes, (to >> 5) * bits + bit, to, value);
      }
    }
    this.link(to, this.serialByRow[from]!);
  }

  private link(row: number, serial: number): void {
    this.serialByRow[row] = serial;
    this.rowBySerial[serial] = row;
  }

  private stretchBounds(row: number): void {
    const { bounds } = this;
    const at = blockOf(row) * 4;
    bounds[at] = Math.min(bounds[at]!, this.lng[row]!);
    bounds[at + 1] = Math.min(bounds[at + 1]!, this.lat[row]!);
    bounds[at + 2] = Math.max(bounds[at + 2]!, this.lng[row]!);
    bounds[at + 3] = Math.max(bounds[at + 3]!, this.lat[row]!);
  }

  private tightenBounds(block: number): void {
    this.bounds.splice(block * 4, 4, Infinity, Infinity, -Infinity, -Infinity);
    for (let slot = 0; slot < this.sizes[block]!; slot++)
      this.stretchBounds(block * BLOCK_CAPACITY + slot);
  }
}

function setBit(
  words: Int32Array,
  word: number,
  row: number,
  bit: number,
): void {
  words[word] = (words[word]! & ~(1 << row)) | (bit << row);
}
