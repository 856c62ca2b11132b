import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import type { Searcher } from '../auth/viewer.ts';
import { LiveAdsService } from './live-ads.service.ts';
import { AdList } from './read-model/ad-list.ts';

const MOST_VIEWERS_KEPT = 10_000;
const MOST_CHARACTERS_KEPT = 16 * 2 ** 20;

/** Each viewer's hidden and own ads. They are read for every search, and looked up in the index only when they differ from last time. */
@Injectable()
export class UnwantedAdsService {
  private readonly lists = new LRUCache<
    string,
    { joinedIds: string; ads: AdList }
  >({
    max: MOST_VIEWERS_KEPT,
    maxSize: MOST_CHARACTERS_KEPT,
    sizeCalculation: ({ joinedIds }) => joinedIds.length,
  });

  constructor(private readonly liveAds: LiveAdsService) {}

  toList({
    id: viewerId,
    unwantedIds: joinedIds,
  }: Searcher): AdList | undefined {
    if (joinedIds === '') return undefined;
    const known = this.lists.get(viewerId);
    if (known?.joinedIds === joinedIds) return known.ads;
    const ads = new AdList(this.liveAds.index, joinedIds.split(','));
    this.lists.set(viewerId, { joinedIds, ads });
    return ads;
  }
}
