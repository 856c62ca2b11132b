import {
  type Bbox,
  milesPerDegreeOfLongitude,
  MILES_PER_DEGREE_OF_LATITUDE,
} from '@flatshare/contract';
import type { SearchableAd } from '../../db/functions/search.ts';
import type { AdList } from './ad-list.ts';
import type { AdSet } from './ad-set.ts';
import { AdTable, BLOCK_CAPACITY } from './ad-table.ts';
import type { ColumnTest } from './column-test.ts';
import { KnownAnswers } from './known-answers.ts';
import { Matches } from './matches.ts';
import { type FixedKey, Ranking } from './ranking.ts';
import { keepInside, type Region } from './regions.ts';

/** An ad must pass every test and lie in every region. */
export type Filter = {
  tests: ColumnTest[];
  regions: Region[];
  onlyAmong?: AdSet;
  except?: AdList;
};

type Split = { axis: 'lat' | 'lng'; at: number; low: Branch; high: Branch };
/** Holds a block's number, or two halves. */
type Branch = { holds: number | Split };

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

/** The live ads. A k-d tree chooses each one's block, and a full block splits at its median. */
export class AdIndex {
  readonly table = new AdTable();
  latestBoostEnd = 0;
  private readonly root: Branch = { holds: this.table.addBlock() };
  private readonly serialById = new Map<string, number>();
  private readonly idBySerial: string[] = [];
  private readonly matches = new Matches(this.table);
  private readonly knownAnswers = new KnownAnswers(this.table);
  private readonly rankings = new Map<string, Ranking>();

  findSerial(id: string): number | undefined {
    return this.serialById.get(id);
  }

  findEdition(id: string): number | undefined {
    const serial = this.serialById.get(id);
    if (serial === undefined) return undefined;
    return this.table.edition[this.table.rowBySerial[serial]!];
  }

  idAt(row: number): string {
    return this.idBySerial[this.table.serialByRow[row]!]!;
  }

  put(ad: SearchableAd): void {
    let serial = this.serialById.get(ad.id);
    if (serial === undefined) {
      serial = this.idBySerial.push(ad.id) - 1;
      this.serialById.set(ad.id, serial);
    } else this.table.remove(serial);
    this.table.add({ block: this.findRoomFor(ad), ad, serial });
    this.latestBoostEnd = Math.max(this.latestBoostEnd, ad.boostedUntil);
  }

  remove(id: string): void {
    const serial = this.serialById.get(id);
    if (serial === undefined) return;
    this.table.remove(serial);
    this.serialById.delete(id);
    this.idBySerial[serial] = '';
  }

  /** The answer holds until the next search or change, so nothing may keep it. */
  search({ tests, regions, onlyAmong, except }: Filter): Matches {
    const { table, matches } = this;
    matches.selectAll(table.findBlocks(overlapOf(regions)));
    except?.dropFrom(matches);
    for (const test of tests) this.knownAnswers.keepPassing(test, matches);
    onlyAmong?.keepMembers(matches);
    for (const region of regions) keepInside(region, matches);
    matches.settle();
    return matches;
  }

  /** One ranking is kept under each name, for as long as it is asked for with the same key. */
  rankBy(name: string, keyOf: FixedKey): Ranking {
    if (this.rankings.get(name)?.keyOf !== keyOf)
      this.rankings.set(name, new Ranking(this.table, keyOf));
    return this.rankings.get(name)!;
  }

  private findRoomFor(ad: SearchableAd): number {
    let branch = this.root;
    for (;;) {
      if (typeof branch.holds === 'number') {
        if (this.table.sizes[branch.holds]! < BLOCK_CAPACITY)
          return branch.holds;
        branch.holds = this.split(branch.holds);
      }
      const { axis, at, low, high } = branch.holds;
      branch = ad[axis] < at ? low : high;
    }
  }

  private split(block: number): Split {
    const { table } = this;
    const [west, south, east, north] = table.readBounds(block, [0, 0, 0, 0]);
    const milesWide = (east - west) * milesPerDegreeOfLongitude(south);
    const milesHigh = (north - south) * MILES_PER_DEGREE_OF_LATITUDE;
    const axis = milesWide > milesHigh ? 'lng' : 'lat';
    const values = table[axis];
    const highRows = table
      .listRows(block)
      .sort((a, b) => values[a]! - values[b]!)
      .slice(BLOCK_CAPACITY / 2);
    const at = values[highRows[0]!]!;
    const high = { holds: table.splitOff(highRows) };
    return { axis, at, low: { holds: block }, high };
  }
}
