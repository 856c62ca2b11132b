import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { dbGetLiveCardsAsJson } from '../db/functions/ad-cards.ts';

const MOST_CARDS_KEPT = 150_000;

/** Cards as ready JSON, kept under a key that changes with the ad, so that none is ever out of date. The benchmark's peers use text keys. */
@Injectable()
export class CardCacheService {
  private readonly cards = new LRUCache<number | string, string>({
    max: MOST_CARDS_KEPT,
  });

  /** In order, leaving out any ad that stopped being live a moment ago. The callbacks are called at once. */
  async find<Ad>({
    ads,
    keyOf,
    idOf,
  }: {
    ads: Ad[];
    keyOf: (ad: Ad) => number | string;
    idOf: (ad: Ad) => string;
  }): Promise<string[]> {
    const keys = ads.map(keyOf);
    const cards = keys.map((key) => this.cards.get(key));
    if (cards.includes(undefined)) {
      const ids = ads.map((ad, place) => (cards[place] ? '' : idOf(ad)));
      const loaded = await dbGetLiveCardsAsJson(ids.filter((id) => id !== ''));
      ids.forEach((id, place) => {
        const card = loaded.get(id);
        if (card) this.cards.set(keys[place]!, (cards[place] = card));
      });
    }
    return cards.filter((card) => card !== undefined);
  }

  /** Only frees memory. */
  forget(key: number): void {
    this.cards.delete(key);
  }
}
