import { METRES_PER_MILE, type Point } from '@flatshare/contract';
import { around } from 'geokdbush';
import KDBush from 'kdbush';

export class PointIndex<Item extends Point> {
  private readonly items: Item[];
  private readonly tree: KDBush;

  constructor(items: Item[]) {
    this.items = items;
    this.tree = new KDBush(items.length, 16);
    for (const { lat, lng } of items) this.tree.add(lng, lat);
    this.tree.finish();
  }

  /** Nearest first. */
  findNearest({
    point,
    limit = 1,
    withinMiles = Infinity,
    where,
  }: {
    point: Point;
    limit?: number;
    withinMiles?: number;
    where?: (item: Item) => boolean;
  }): Item[] {
    return around(
      this.tree,
      point.lng,
      point.lat,
      limit,
      (withinMiles * METRES_PER_MILE) / 1000,
      where && ((index): boolean => where(this.items[index]!)),
    ).map((index) => this.items[index]!);
  }
}
