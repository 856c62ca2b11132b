import {
  type Bbox,
  milesPerDegreeOfLongitude,
  MILES_PER_DEGREE_OF_LATITUDE,
} from '@flatshare/contract';
import type { SearchableAd } from '../../db/functions/search.ts';
import { AdBlock, type IndexedAd } from './ad-block.ts';
import { applyColumnTest, type ColumnTest } from './column-test.ts';
import type { Region } from './regions.ts';
import { BLOCK_CAPACITY, Selection } from './selection.ts';

/** An ad must pass every test and lie in every region. */
export type Filter = {
  tests: ColumnTest[];
  regions: Region[];
  onlyIds?: ReadonlySet<string>;
  exceptIds: readonly string[];
};

/** Called for each block with a match. The selection is reused, so nothing may keep it. */
export type MatchVisitor = (
  block: AdBlock,
  matches: Selection,
  count: number,
) => void;

type Split = { axis: 'lat' | 'lng'; at: number; low: Branch; high: Branch };
type Branch = { holds: AdBlock | Split };

function splitBlock(block: AdBlock): Split {
  const milesWide =
    (block.lng.max - block.lng.min) * milesPerDegreeOfLongitude(block.lat.min);
  const milesHigh =
    (block.lat.max - block.lat.min) * MILES_PER_DEGREE_OF_LATITUDE;
  const axis = milesWide > milesHigh ? 'lng' : 'lat';
  const { values } = block[axis];
  const ads = block.ads.toSorted((a, b) => values[a.slot]! - values[b.slot]!);
  const middle = ads.length / 2;
  const at = values[ads[middle]!.slot]!;
  const [low, high] = [new AdBlock(), new AdBlock()];
  ads.forEach((ad, rank) => (rank < middle ? low : high).moveIn(ad));
  return { axis, at, low: { holds: low }, high: { holds: high } };
}

function overlapOf(regions: Region[]): Bbox {
  return regions.reduce<Bbox>(
    (overlap, { bounds }) => [
      Math.max(overlap[0], bounds[0]),
      Math.max(overlap[1], bounds[1]),
      Math.min(overlap[2], bounds[2]),
      Math.min(overlap[3], bounds[3]),
    ],
    [-180, -90, 180, 90],
  );
}

/** The live ads, in a k-d tree whose leaves are blocks. A full block splits at its median. */
export class AdIndex {
  private readonly root: Branch = { holds: new AdBlock() };
  private readonly adsById = new Map<string, IndexedAd>();
  private readonly matches = new Selection();
  latestBoostEnd = 0;

  find(id: string): IndexedAd | undefined {
    return this.adsById.get(id);
  }

  put(ad: SearchableAd): void {
    this.remove(ad.id);
    this.adsById.set(ad.id, this.findRoomFor(ad).add(ad));
    this.latestBoostEnd = Math.max(this.latestBoostEnd, ad.boostedUntil);
  }

  remove(id: string): void {
    const ad = this.adsById.get(id);
    ad?.block.remove(ad);
    this.adsById.delete(id);
  }

  /** Visits the matching ads, and returns how many there are. */
  scan(filter: Filter, visit?: MatchVisitor): number {
    const excepted = Map.groupBy(
      filter.exceptIds.flatMap((id) => this.find(id) ?? []),
      (ad) => ad.block,
    );
    let total = 0;
    for (const block of this.findBlocks(overlapOf(filter.regions))) {
      const count = this.selectMatches({
        block,
        filter,
        excepted: excepted.get(block),
      });
      if (count > 0) visit?.(block, this.matches, count);
      total += count;
    }
    return total;
  }

  private selectMatches({
    block,
    filter,
    excepted,
  }: {
    block: AdBlock;
    filter: Filter;
    excepted: IndexedAd[] | undefined;
  }): number {
    const { matches } = this;
    const crossing: Region[] = [];
    for (const region of filter.regions) {
      const place = region.place(block);
      if (place === 'outside') return 0;
      if (place === 'on_edge') crossing.push(region);
    }
    matches.selectFirst(block.ads.length);
    excepted?.forEach((ad) => matches.drop(ad.slot));
    for (const test of filter.tests) applyColumnTest(test, block, matches);

    const { onlyIds } = filter;
    if (onlyIds) {
      for (const slot of matches.list())
        if (!onlyIds.has(block.ads[slot]!.id)) matches.drop(slot);
    }
    const [lats, lngs] = [block.lat.values, block.lng.values];
    for (const { contains } of crossing) {
      for (const slot of matches.list())
        if (!contains(lats[slot]!, lngs[slot]!)) matches.drop(slot);
    }
    return matches.count();
  }

  private findBlocks([west, south, east, north]: Bbox): AdBlock[] {
    const blocks: AdBlock[] = [];
    const waiting = [this.root];
    while (waiting.length > 0) {
      const { holds } = waiting.pop()!;
      if (holds instanceof AdBlock) {
        if (holds.ads.length > 0) blocks.push(holds);
        continue;
      }
      if ((holds.axis === 'lat' ? south : west) <= holds.at)
        waiting.push(holds.low);
      if ((holds.axis === 'lat' ? north : east) >= holds.at)
        waiting.push(holds.high);
    }
    return blocks;
  }

  private findRoomFor(ad: SearchableAd): AdBlock {
    let branch = this.root;
    for (;;) {
      if (branch.holds instanceof AdBlock) {
        if (branch.holds.ads.length < BLOCK_CAPACITY) return branch.holds;
        branch.holds = splitBlock(branch.holds);
      }
      branch =
        ad[branch.holds.axis] < branch.holds.at
          ? branch.holds.low
          : branch.holds.high;
    }
  }
}
