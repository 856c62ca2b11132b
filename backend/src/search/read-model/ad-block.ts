import type { SearchableAd } from '../../db/functions/search.ts';
import { ALL_COLUMNS, type Column, countPlanes } from './columns.ts';
import { BLOCK_CAPACITY, WORDS_PER_BLOCK } from './selection.ts';

/** Where a live ad is kept. Any change to the ad makes a new one of these. */
export type IndexedAd = { readonly id: string; block: AdBlock; slot: number };

/** A number that sorting or the map reads whole, with bounds that let a search skip the block. */
class Measure {
  readonly values = new Float64Array(BLOCK_CAPACITY);
  min = Infinity;
  max = -Infinity;

  constructor(readonly read: (ad: SearchableAd) => number) {}

  set(slot: number, value: number): void {
    this.values[slot] = value;
    this.min = Math.min(this.min, value);
    this.max = Math.max(this.max, value);
  }

  tighten(size: number): void {
    this.min = Infinity;
    this.max = -Infinity;
    for (let slot = 0; slot < size; slot++) this.set(slot, this.values[slot]!);
  }
}

/** Where a column's planes for 32 neighbouring slots start, the most significant first. */
export function findPlanes(column: Column, word: number): number {
  return column.firstPlane * WORDS_PER_BLOCK + word * column.bits;
}

/** Neighbouring ads, packed from slot 0 with no gaps. */
export class AdBlock {
  readonly ads: IndexedAd[] = [];
  readonly planes = new Int32Array(countPlanes() * WORDS_PER_BLOCK);
  readonly lat = new Measure((ad) => ad.lat);
  readonly lng = new Measure((ad) => ad.lng);
  readonly rentPcm = new Measure((ad) => ad.rentPcm);
  readonly publishedAt = new Measure((ad) => ad.publishedAt);
  readonly boostedUntil = new Measure((ad) => ad.boostedUntil);
  readonly publishedAtIfBoosted = new Measure((ad) =>
    ad.boostedUntil ? ad.publishedAt : 0,
  );
  private readonly measures = [
    this.lat,
    this.lng,
    this.rentPcm,
    this.publishedAt,
    this.boostedUntil,
    this.publishedAtIfBoosted,
  ];

  add(ad: SearchableAd): IndexedAd {
    const slot = this.ads.length;
    for (const measure of this.measures) measure.set(slot, measure.read(ad));
    for (const column of ALL_COLUMNS) {
      const start = findPlanes(column, slot >> 5);
      let rest = Math.max(0, Math.min(column.read(ad), column.largest));
      for (let bit = column.bits - 1; bit >= 0; bit--) {
        this.setBit(start + bit, slot, rest & 1);
        rest = Math.floor(rest / 2);
      }
    }
    const indexed = { id: ad.id, block: this, slot };
    this.ads.push(indexed);
    return indexed;
  }

  remove({ slot }: IndexedAd): void {
    const last = this.ads.pop()!;
    if (slot < this.ads.length) this.moveIn(last, slot);
    for (const measure of this.measures) measure.tighten(this.ads.length);
  }

  /** Takes over an ad from another slot or block, which is not told. */
  moveIn(ad: IndexedAd, slot = this.ads.length): void {
    const { block: from, slot: fromSlot } = ad;
    this.measures.forEach((measure, index) =>
      measure.set(slot, from.measures[index]!.values[fromSlot]!),
    );
    for (const column of ALL_COLUMNS) {
      const source = findPlanes(column, fromSlot >> 5);
      const target = findPlanes(column, slot >> 5);
      for (let bit = 0; bit < column.bits; bit++) {
        this.setBit(
          target + bit,
          slot,
          (from.planes[source + bit]! >>> fromSlot) & 1,
        );
      }
    }
    ad.block = this;
    ad.slot = slot;
    this.ads[slot] = ad;
  }

  private setBit(plane: number, slot: number, bit: number): void {
    this.planes[plane] = (this.planes[plane]! & ~(1 << slot)) | (bit << slot);
  }
}
