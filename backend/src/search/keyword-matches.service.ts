import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import {
  dbFindKeywordMatches,
  dbRecheckKeywords,
} from '../db/functions/search.ts';
import { LiveAdsService } from './live-ads.service.ts';
import { AdSet } from './read-model/ad-set.ts';

type Matches = { ads: AdSet; firstCount: number; changeNumber: number };

const MOST_BYTES_KEPT = 32 * 2 ** 20;
const MOST_SEARCHES_KEPT = 2000;
/** Checking one changed ad's text takes the database as long as finding this many matches by its index. */
const RECHECK_COST = 25;

/** Which ads hold some keywords, by the database's full-text search. Paging and panning reuse the answer. */
@Injectable()
export class KeywordMatchesService {
  private readonly cache = new LRUCache<string, Matches>({
    max: MOST_SEARCHES_KEPT,
    maxSize: MOST_BYTES_KEPT,
    sizeCalculation: ({ ads }) => ads.byteLength + 1,
    ignoreFetchAbort: true,
    fetchMethod: (keywords, known) => this.refresh({ keywords, known }),
  });

  constructor(private readonly liveAds: LiveAdsService) {}

  /** As of the index's latest change, or later. */
  async find(typed: string): Promise<AdSet> {
    const keywords = typed.toLowerCase();
    const wanted = this.liveAds.changeNumber;
    let matches = await this.cache.forceFetch(keywords);
    while (matches.changeNumber < wanted)
      matches = await this.cache.forceFetch(keywords, { forceRefresh: true });
    return matches.ads;
  }

  private async refresh({
    keywords,
    known,
  }: {
    keywords: string;
    known: Matches | undefined;
  }): Promise<Matches> {
    const { changeNumber, index } = this.liveAds;
    if (
      !known ||
      (changeNumber - known.changeNumber) * RECHECK_COST > known.firstCount
    ) {
      const ids = await dbFindKeywordMatches(keywords);
      return {
        ads: new AdSet(index, ids),
        firstCount: ids.length,
        changeNumber,
      };
    }
    for (const { id, isMatch } of await dbRecheckKeywords({
      keywords,
      changedAfter: known.changeNumber,
    }))
      known.ads.set(id, isMatch === true);
    return { ...known, changeNumber };
  }
}
