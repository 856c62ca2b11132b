import type { AdIndex } from './ad-index.ts';
import type { Matches } from './matches.ts';
import { withRoomFor } from './with-room-for.ts';

/** Many of one index's ads, as a bit for each serial number. An ad that leaves and returns must be set again. */
export class AdSet {
  private words = new Int32Array(0);

  constructor(
    private readonly index: AdIndex,
    ids: readonly string[],
  ) {
    for (const id of ids) this.set(id, true);
  }

  get byteLength(): number {
    return this.words.byteLength;
  }

  /** Does nothing for an ad that the index lacks. */
  set(id: string, isMember: boolean): void {
    const serial = this.index.findSerial(id);
    if (serial === undefined) return;
    const word = serial >>> 5;
    this.words = withRoomFor(this.words, word + 1);
    if (isMember) this.words[word]! |= 1 << serial;
    else this.words[word]! &= ~(1 << serial);
  }

  keepMembers(matches: Matches): void {
    const { words } = this;
    const { serialByRow } = matches.table;
    for (const block of matches.blocks) {
      for (const row of matches.rowsIn(block)) {
        const serial = serialByRow[row]!;
        matches.drop(row, ~((words[serial >>> 5] ?? 0) >>> serial) & 1);
      }
    }
  }
}
