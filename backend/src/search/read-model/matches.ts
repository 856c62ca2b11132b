import { type AdTable, BLOCK_CAPACITY, WORDS_PER_BLOCK } from './ad-table.ts';
import { withRoomFor } from './with-room-for.ts';

/** Some of a table's rows, as one bit each. Only the bits of `blocks` mean anything. */
export class Matches {
  words = new Int32Array(0);
  blocks: number[] = [];
  total = 0;
  private readonly rows = new Int32Array(BLOCK_CAPACITY);

  constructor(readonly table: AdTable) {}

  selectAll(blocks: number[]): void {
    const { sizes } = this.table;
    const words = withRoomFor(this.words, sizes.length * WORDS_PER_BLOCK);
    for (const block of blocks) {
      for (let word = 0; word < WORDS_PER_BLOCK; word++) {
        const left = sizes[block]! - word * 32;
        words[block * WORDS_PER_BLOCK + word] =
          left >= 32 ? -1 : left > 0 ? ~(-1 << left) : 0;
      }
    }
    this.words = words;
    this.blocks = blocks;
  }

  has(row: number): boolean {
    return (this.words[row >> 5]! & (1 << row)) !== 0;
  }

  /** `oneIfSo` is a number, because a branch that goes either way at random is slow. */
  drop(row: number, oneIfSo = 1): void {
    this.words[row >> 5]! &= ~(oneIfSo << row);
  }

  /** `others` is laid out like `words`. */
  keepAlsoIn(others: Int32Array): void {
    const { blocks, words } = this;
    for (const block of blocks) {
      const first = block * WORDS_PER_BLOCK;
      for (let word = first; word < first + WORDS_PER_BLOCK; word++)
        words[word]! &= others[word]!;
    }
  }

  /** Counts the rows, and forgets the blocks that have none. */
  settle(): void {
    this.total = 0;
    this.blocks = this.blocks.filter((block) => {
      const count = this.countIn(block);
      this.total += count;
      return count > 0;
    });
  }

  countIn(block: number): number {
    const { words } = this;
    const first = block * WORDS_PER_BLOCK;
    let count = 0;
    for (let word = first; word < first + WORDS_PER_BLOCK; word++) {
      let bits = words[word]!;
      bits = (bits - ((bits >>> 1) & 0x55555555)) | 0;
      bits = (bits & 0x33333333) + ((bits >>> 2) & 0x33333333);
      count += Math.imul((bits + (bits >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
    }
    return count;
  }

  /** The next call overwrites them. */
  rowsIn(block: number): Int32Array {
    const { words, rows } = this;
    const first = block * WORDS_PER_BLOCK;
    let length = 0;
    for (let word = first; word < first + WORDS_PER_BLOCK; word++) {
      for (let bits = words[word]!; bits !== 0; bits &= bits - 1)
        rows[length++] = word * 32 + 31 - Math.clz32(bits & -bits);
    }
    return rows.subarray(0, length);
  }

  /** For answers known to be few. */
  listRows(): number[] {
    return this.blocks.flatMap((block) => Array.from(this.rowsIn(block)));
  }
}
