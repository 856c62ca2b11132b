import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import {
  dbFindKeywordMatches,
  dbRecheckKeywords,
} from '../db/functions/search.ts';
import { LiveAdsService } from './live-ads.service.ts';
import { AdSet } from './read-model/ad-set.ts';

type Answer = { ads: AdSet; countWhenFound: number; changeNumber: number };

const MOST_BYTES_KEPT = 32 * 2 ** 20;
const MOST_SEARCHES_KEPT = 2000;
/** Checking one changed ad's text takes the database as long as finding this many matches by its index. */
const RECHECK_COST = 25;

/** Which ads hold some keywords, by the database's full-text search. Paging and panning reuse the answer. */
@Injectable()
export class KeywordMatchesService {
  private readonly cache = new LRUCache<string, Answer>({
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
    let answer = await this.cache.forceFetch(keywords);
    while (answer.changeNumber < wanted)
      answer = await this.cache.forceFetch(keywords, { forceRefresh: true });
    return answer.ads;
  }

  private async refresh({
    keywords,
    known,
  }: {
    keywords: string;
    known: Answer | undefined;
  }): Promise<Answer> {
    const { changeNumber, index } = this.liveAds;
    if (
      !known ||
      (changeNumber - known.changeNumber) * RECHECK_COST > known.countWhenFound
    ) {
      const ids = await dbFindKeywordMatches(keywords);
      return {
        ads: new AdSet(index, ids),
        countWhenFound: ids.length,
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
