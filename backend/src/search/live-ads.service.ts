import { setImmediate } from 'node:timers/promises';
import { Injectable, type OnApplicationBootstrap } from '@nestjs/common';
import {
  type AdChange,
  type ChangePosition,
  CHANGES_AT_A_TIME,
  dbGetAdChangesAfter,
  dbGetChangeNumber,
} from '../db/functions/search.ts';
import { CardCacheService } from './card-cache.service.ts';
import { AdIndex } from './read-model/ad-index.ts';

/** This server's copy of the live ads. The database is the truth, and the copy catches up with it before any answer. */
@Injectable()
export class LiveAdsService implements OnApplicationBootstrap {
  readonly index = new AdIndex();
  /** Every change up to this one is in the index. */
  changeNumber = 0;
  private position: ChangePosition = {
    changeNumber: 0,
    adId: '00000000-0000-0000-0000-000000000000',
  };
  private reading: Promise<void> | undefined;

  constructor(private readonly cardCache: CardCacheService) {}

  async onApplicationBootstrap(): Promise<void> {
    await this.catchUp(await dbGetChangeNumber());
  }

  /** `wanted` is the change counter, as the caller has just read it. */
  async catchUp(wanted: number): Promise<void> {
    while (this.changeNumber < wanted) {
      await (this.reading ??= this.readChanges(wanted).finally(
        () => (this.reading = undefined),
      ));
    }
  }

  private async readChanges(wanted: number): Promise<void> {
    let changes = await dbGetAdChangesAfter(this.position);
    while (changes.length === CHANGES_AT_A_TIME) {
      // The database gets on with the next page while this one is applied.
      [changes] = await Promise.all([
        dbGetAdChangesAfter(changes.at(-1)!),
        setImmediate(changes).then((page) => this.apply(page)),
      ]);
    }
    this.apply(changes);
    this.changeNumber = Math.max(wanted, this.position.changeNumber);
  }

  private apply(changes: AdChange[]): void {
    for (const { changeNumber, adId, ad } of changes) {
      const edition = this.index.findEdition(adId);
      if (edition) this.cardCache.forget(edition);
      if (ad) this.index.put(ad);
      else this.index.remove(adId);
      this.position = { changeNumber, adId };
    }
  }
}
