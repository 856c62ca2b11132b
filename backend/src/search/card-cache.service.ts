import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { toAdCard } from '../ads/ad-card.ts';
import { dbGetAdCardRows } from '../db/functions/ad-cards.ts';
import type { IndexedAd } from './read-model/ad-block.ts';

export const MOST_CARDS_KEPT = 100_000;

/** Cards as ready JSON. A changed ad is a new key, so no card is ever out of date. */
@Injectable()
export class CardCacheService {
  private readonly cards = new LRUCache<IndexedAd, string>({
    max: MOST_CARDS_KEPT,
  });

  /** In order, leaving out any ad that stopped being live a moment ago. */
  async find(ads: IndexedAd[]): Promise<string[]> {
    const cards = ads.map((ad) => this.cards.get(ad));
    const missingIds = ads
      .filter((_, place) => cards[place] === undefined)
      .map(({ id }) => id);
    for (const row of missingIds.length > 0
      ? await dbGetAdCardRows({ ids: missingIds })
      : []) {
      const card = toAdCard(row);
      if (card.status !== 'live') continue;
      const place = ads.findIndex(({ id }) => id === card.id);
      cards[place] = JSON.stringify(card);
      this.cards.set(ads[place]!, cards[place]);
    }
    return cards.filter((card) => card !== undefined);
  }
}
