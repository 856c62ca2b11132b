import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { toAdCard } from '../ads/ad-card.ts';
import { batched } from '../db/batched.ts';
import { dbGetAdCardRows } from '../db/functions/ad-cards.ts';
import type { IndexedAd } from './read-model/ad-block.ts';

export const MOST_CARDS_KEPT = 100_000;

export const readLiveCard = batched(async (ids: readonly string[]) => {
  const rows = await dbGetAdCardRows({ ids: [...new Set(ids)] });
  const liveRows = rows.filter(({ status }) => status === 'live');
  const cards = new Map(
    liveRows.map((row) => [row.id, JSON.stringify(toAdCard(row))]),
  );
  return ids.map((id) => cards.get(id));
});

/** Cards as ready JSON. A changed ad is a new key, so no card is ever out of date. */
@Injectable()
export class CardCacheService {
  private readonly cards = new LRUCache<IndexedAd, string>({
    max: MOST_CARDS_KEPT,
  });

  /** In order, leaving out any ad that stopped being live a moment ago. */
  async find(ads: IndexedAd[]): Promise<string[]> {
    const cards = await Promise.all(
      ads.map((ad) => this.cards.get(ad) ?? this.load(ad)),
    );
    return cards.filter((card) => card !== undefined);
  }

  private async load(ad: IndexedAd): Promise<string | undefined> {
    const card = await readLiveCard(ad.id);
    if (card) this.cards.set(ad, card);
    return card;
  }
}
