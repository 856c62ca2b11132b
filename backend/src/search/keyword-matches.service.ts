import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import {
  dbFindKeywordMatches,
  dbRecheckKeywords,
} from '../db/functions/search.ts';
import { LiveAdsService } from './live-ads.service.ts';

type Matches = { ids: Set<string>; changeNumber: number };

const MOST_IDS_KEPT = 2_000_000;
const MOST_SEARCHES_KEPT = 2000;
/** Past this many changes, asking afresh is cheaper than checking each changed ad. */
const MOST_CHANGES_TO_RECHECK = 2000;

/** Which ads hold some keywords, by the database's full-text search. Paging and panning reuse the answer. */
@Injectable()
export class KeywordMatchesService {
  private readonly cache = new LRUCache<string, Matches>({
    max: MOST_SEARCHES_KEPT,
    maxSize: MOST_IDS_KEPT,
    sizeCalculation: ({ ids }) => ids.size + 1,
    ignoreFetchAbort: true,
    fetchMethod: (keywords, known) => this.refresh({ keywords, known }),
  });

  constructor(private readonly liveAds: LiveAdsService) {}

  /** As of the index's latest change, or later. */
  async find(typed: string): Promise<ReadonlySet<string>> {
    const keywords = typed.toLowerCase();
    const wanted = this.liveAds.changeNumber;
    let matches = await this.cache.forceFetch(keywords);
    while (matches.changeNumber < wanted)
      matches = await this.cache.forceFetch(keywords, { forceRefresh: true });
    return matches.ids;
  }

  private async refresh({
    keywords,
    known,
  }: {
    keywords: string;
    known: Matches | undefined;
  }): Promise<Matches> {
    const { changeNumber, index } = this.liveAds;
    if (!known || changeNumber - known.changeNumber > MOST_CHANGES_TO_RECHECK) {
      // The index's own strings, so that a kept answer holds no copies.
      const ids = (await dbFindKeywordMatches(keywords)).flatMap(
        (id) => index.find(id)?.id ?? [],
      );
      return { ids: new Set(ids), changeNumber };
    }
    for (const { id, isMatch } of await dbRecheckKeywords({
      keywords,
      changedAfter: known.changeNumber,
    })) {
      if (isMatch) known.ids.add(id);
      else known.ids.delete(id);
    }
    return { ids: known.ids, changeNumber };
  }
}
