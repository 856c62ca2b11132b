export const BLOCK_CAPACITY = 512;
export const WORDS_PER_BLOCK = BLOCK_CAPACITY / 32;

/** Some of one block's slots, as one bit each. */
export class Selection {
  readonly words = new Int32Array(WORDS_PER_BLOCK);
  private readonly slots = new Uint16Array(BLOCK_CAPACITY);

  selectFirst(count: number): void {
    for (let word = 0; word < WORDS_PER_BLOCK; word++) {
      const left = count - word * 32;
      this.words[word] = left >= 32 ? -1 : left > 0 ? ~(-1 << left) : 0;
    }
  }

  drop(slot: number): void {
    this.words[slot >> 5]! &= ~(1 << slot);
  }

  count(): number {
    let total = 0;
    for (let word = 0; word < WORDS_PER_BLOCK; word++) {
      let bits = this.words[word]!;
      bits -= (bits >>> 1) & 0x55555555;
      bits = (bits & 0x33333333) + ((bits >>> 2) & 0x33333333);
      total += Math.imul((bits + (bits >>> 4)) & 0x0f0f0f0f, 0x01010101) >>> 24;
    }
    return total;
  }

  /** The selected slots in order, up to `limit`. The next call overwrites them. */
  list(limit = BLOCK_CAPACITY): Uint16Array {
    let length = 0;
    for (let word = 0; word < WORDS_PER_BLOCK && length < limit; word++) {
      for (
        let bits = this.words[word]!;
        bits !== 0 && length < limit;
        bits &= bits - 1
      ) {
        this.slots[length++] = word * 32 + 31 - Math.clz32(bits & -bits);
      }
    }
    return this.slots.subarray(0, length);
  }
}
