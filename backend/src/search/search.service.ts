import type {
  Alternatives,
  Criteria,
  ListQuery,
  MapQuery,
  MapResults,
  RentGuide,
  RentGuideQuery,
  SavedSearch,
  SearchSummary,
} from '@flatshare/contract';
import { Injectable } from '@nestjs/common';
import type { Searcher } from '../auth/viewer.ts';
import { Clock } from '../clock.ts';
import { dbGetChangeNumber } from '../db/functions/search.ts';
import type { SavedSearchRow } from '../db/schema/search.ts';
import { findAlternatives } from './alternatives.ts';
import { CardCacheService } from './card-cache.service.ts';
import {
  onlyPublishedAfter,
  type SearchContext,
  toFilter,
} from './criteria-filter.ts';
import { KeywordMatchesService } from './keyword-matches.service.ts';
import { LiveAdsService } from './live-ads.service.ts';
import { findMapPoints } from './map-points.ts';
import type { AdIndex } from './read-model/ad-index.ts';
import { findRentGuide, summarise } from './rents.ts';
import { findPage, writePage } from './results-page.ts';
import { UnwantedAdsService } from './unwanted-ads.service.ts';

type Asked<Query> = { viewer: Searcher; query: Query };

@Injectable()
export class SearchService {
  private readonly index: AdIndex;

  constructor(
    private readonly clock: Clock,
    private readonly liveAds: LiveAdsService,
    private readonly keywordMatches: KeywordMatchesService,
    private readonly unwantedAds: UnwantedAdsService,
    private readonly cardCache: CardCacheService,
  ) {
    this.index = liveAds.index;
  }

  /** A `ResultsPage`, as JSON. */
  async listAsJson({ viewer, query }: Asked<ListQuery>): Promise<string> {
    const context = await this.prepare({ viewer, query });
    const filter = toFilter({ criteria: query, context });
    const { total, rows, nextCursor } = findPage({
      index: this.index,
      filter,
      query,
      now: context.now,
    });
    const cards = await this.cardCache.find({
      ads: rows,
      keyOf: (row) => this.index.table.edition[row]!,
      idOf: (row) => this.index.idAt(row),
    });
    return writePage({ total, cards, nextCursor });
  }

  async map({ viewer, query }: Asked<MapQuery>): Promise<MapResults> {
    const context = await this.prepare({ viewer, query });
    return findMapPoints({
      index: this.index,
      filter: toFilter({ criteria: query, context }),
      query,
    });
  }

  async summary({ viewer, query }: Asked<Criteria>): Promise<SearchSummary> {
    const context = await this.prepare({ viewer, query });
    return summarise({ index: this.index, criteria: query, context });
  }

  async alternatives({
    viewer,
    query,
  }: Asked<Criteria>): Promise<Alternatives> {
    const context = await this.prepare({ viewer, query });
    const count = (criteria: Criteria): number =>
      this.index.search(toFilter({ criteria, context })).total;
    return { alternatives: findAlternatives({ criteria: query, count }) };
  }

  async rentGuide(query: RentGuideQuery): Promise<RentGuide> {
    await this.liveAds.catchUp(await dbGetChangeNumber());
    return findRentGuide({ index: this.index, query, now: this.clock.now() });
  }

  async withNewCounts({
    viewer,
    rows,
  }: {
    viewer: Searcher;
    rows: SavedSearchRow[];
  }): Promise<SavedSearch[]> {
    const shared = await this.prepare({ viewer, query: {} });
    const searches: SavedSearch[] = [];
    for (const { id, placeLabel, criteria, notify, lastLookedAt } of rows) {
      const context = await this.addKeywordMatches({
        context: shared,
        criteria,
      });
      const { total: newCount } = this.index.search(
        onlyPublishedAfter(toFilter({ criteria, context }), lastLookedAt),
      );
      searches.push({
        id,
        placeLabel,
        criteria,
        notify,
        lastLookedAt: lastLookedAt.toISOString(),
        newCount,
      });
    }
    return searches;
  }

  private async prepare({
    viewer,
    query,
  }: Asked<Criteria>): Promise<SearchContext> {
    await this.liveAds.catchUp(viewer.changeNumber);
    const context = {
      now: this.clock.now(),
      isPremium: viewer.isPremium,
      except: this.unwantedAds.toList(viewer),
    };
    return this.addKeywordMatches({ context, criteria: query });
  }

  private async addKeywordMatches({
    context,
    criteria: { keywords },
  }: {
    context: SearchContext;
    criteria: Criteria;
  }): Promise<SearchContext> {
    return keywords
      ? { ...context, keywordMatches: await this.keywordMatches.find(keywords) }
      : context;
  }
}
