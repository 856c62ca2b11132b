import type { AdIndex } from './ad-index.ts';
import type { Matches } from './matches.ts';

/** A few ads, live or not. It remembers their serial numbers, so using it again spares looking up each id. */
export class AdList {
  private readonly serials: Int32Array;

  constructor(
    private readonly index: AdIndex,
    private readonly ids: readonly string[],
  ) {
    this.serials = new Int32Array(ids.length).fill(-1);
  }

  dropFrom(matches: Matches): void {
    const { serials } = this;
    const { rowBySerial } = matches.table;
    for (let place = 0; place < serials.length; place++) {
      let serial = serials[place]!;
      if (serial < 0 || rowBySerial[serial]! < 0)
        serial = serials[place] = this.index.findSerial(this.ids[place]!) ?? -1;
      if (serial >= 0) matches.drop(rowBySerial[serial]!);
    }
  }
}
