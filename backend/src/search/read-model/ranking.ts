import { type AdTable, BLOCK_CAPACITY } from './ad-table.ts';
import { withRoomFor } from './with-room-for.ts';

/** A place in an order that depends on the ad alone. The lowest comes first. */
export type FixedKey = (table: AdTable, row: number) => number;

/** Each block's ads in rising order of a key, worked out when first wanted and after a change. */
export class Ranking {
  /** Laid out like the table's rows. Each is a row's distance from the start of its block. */
  slots = new Uint16Array(0);
  private readonly lowestKeys: number[] = [];
  private readonly sizes: number[] = [];
  private readonly versions: number[] = [];

  constructor(
    readonly table: AdTable,
    readonly keyOf: FixedKey,
  ) {}

  /** Also brings the block's `slots` up to date. */
  findLowestKey(block: number): number {
    if (this.versions[block] !== this.table.versions[block]) this.sort(block);
    return this.lowestKeys[block]!;
  }

  private sort(block: number): void {
    const { table } = this;
    while (this.versions.length <= block) {
      this.versions.push(-1);
      this.sizes.push(0);
      this.lowestKeys.push(Infinity);
    }
    const first = block * BLOCK_CAPACITY;
    const [oldSize, size] = [this.sizes[block]!, table.sizes[block]!];
    this.slots = withRoomFor(this.slots, first + BLOCK_CAPACITY);

    // Starting from the old order leaves the sort next to nothing to do.
    const slots: number[] = [];
    for (const slot of this.slots.subarray(first, first + oldSize))
      if (slot < size) slots.push(slot);
    while (slots.length < size) slots.push(slots.length);
    const keys = new Float64Array(size);
    for (let slot = 0; slot < size; slot++)
      keys[slot] = this.keyOf(table, first + slot);
    slots.sort((a, b) => Math.sign(keys[a]! - keys[b]!));

    this.slots.set(slots, first);
    this.lowestKeys[block] = keys[slots[0]!]!;
    this.sizes[block] = size;
    this.versions[block] = table.versions[block]!;
  }
}
