import { Injectable } from '@nestjs/common';
import { Cron, CronExpression } from '@nestjs/schedule';
import { subSeconds } from 'date-fns';
import { Clock } from '../clock.ts';
import {
  dbFindOldestSavedSearchTime,
  dbGetAlertProgress,
  dbGetSearchesToAlert,
  dbSetAlertProgress,
} from '../db/functions/saved-searches.ts';
import {
  dbGetAdsToAnnounce,
  dbGetChangeNumber,
  dbMatchKeywordsAmong,
} from '../db/functions/search.ts';
import { withJobLock } from '../db/index.ts';
import type { SavedSearchRow } from '../db/schema/search.ts';
import {
  type NewNotice,
  NoticesService,
  restAfterNotices,
} from '../notices/notices.service.ts';
import { onlyPublishedAfter, toFilter } from './criteria-filter.ts';
import { LiveAdsService } from './live-ads.service.ts';
import { AdIndex } from './read-model/ad-index.ts';
import { AdList } from './read-model/ad-list.ts';
import { AdSet } from './read-model/ad-set.ts';
import { atLeast, atMost } from './read-model/column-test.ts';
import { COLUMNS } from './read-model/columns.ts';

/** An ad's time of publication is taken before its transaction commits. This lets it land. */
export const SETTLING_SECONDS = 10;
const SEARCHES_AT_A_TIME = 1000;

type NewAds = {
  ids: string[];
  index: AdIndex;
  exceptIdsByUser: Map<string, string[]>;
};

/** Runs every saved search over just the newly published ads, and leaves a notice for each that finds some. */
@Injectable()
export class SearchAlertsScheduler {
  constructor(
    private readonly clock: Clock,
    private readonly liveAds: LiveAdsService,
    private readonly notices: NoticesService,
  ) {}

  @Cron(CronExpression.EVERY_30_SECONDS)
  async run(): Promise<void> {
    await withJobLock({ name: 'search alerts', work: () => this.alert() });
  }

  private async alert(): Promise<void> {
    const until = subSeconds(this.clock.now(), SETTLING_SECONDS);
    const after =
      (await dbGetAlertProgress()) ??
      (await dbFindOldestSavedSearchTime()) ??
      until;
    if (after > until) return;
    const newAds = await this.findNewAds({ after, until });

    for (let afterId: string | undefined; newAds.ids.length > 0;) {
      const searches = await dbGetSearchesToAlert({
        afterId,
        limit: SEARCHES_AT_A_TIME,
      });
      const notices = await this.match({ searches, newAds });
      await this.notices.send(notices);
      await restAfterNotices(notices.length);
      if (searches.length < SEARCHES_AT_A_TIME) break;
      afterId = searches.at(-1)?.id;
    }
    await dbSetAlertProgress(until);
  }

  private async findNewAds({
    after,
    until,
  }: {
    after: Date;
    until: Date;
  }): Promise<NewAds> {
    await this.liveAds.catchUp(await dbGetChangeNumber());
    const newAds: NewAds = {
      ids: [],
      index: new AdIndex(),
      exceptIdsByUser: new Map(),
    };
    const isNew = [
      atLeast(COLUMNS.publishedAt, after.getTime() + 1),
      atMost(COLUMNS.publishedAt, until.getTime()),
    ];
    const { index } = this.liveAds;
    newAds.ids = index
      .search({ tests: isNew, regions: [] })
      .listRows()
      .map((row) => index.idAt(row));

    for (const { ad, exceptUserIds } of await dbGetAdsToAnnounce(newAds.ids)) {
      newAds.index.put(ad);
      for (const userId of exceptUserIds) {
        const exceptIds = newAds.exceptIdsByUser.get(userId) ?? [];
        exceptIds.push(ad.id);
        newAds.exceptIdsByUser.set(userId, exceptIds);
      }
    }
    return newAds;
  }

  private async match({
    searches,
    newAds,
  }: {
    searches: SavedSearchRow[];
    newAds: NewAds;
  }): Promise<NewNotice[]> {
    const now = this.clock.now();
    const keywordSearches = new Set(
      searches.flatMap(({ criteria }) => criteria.keywords ?? []),
    );
    const keywordMatches = await dbMatchKeywordsAmong({
      searches: [...keywordSearches],
      ids: newAds.ids,
    });

    return searches.flatMap(
      ({ id, userId, placeLabel, criteria, lastLookedAt }) => {
        const context = {
          now,
          // A new ad is always in early access, so "can contact now" would otherwise never alert.
          isPremium: true,
          except: new AdList(
            newAds.index,
            newAds.exceptIdsByUser.get(userId) ?? [],
          ),
          keywordMatches: new AdSet(
            newAds.index,
            keywordMatches.get(criteria.keywords ?? '') ?? [],
          ),
        };
        const { total: count } = newAds.index.search(
          onlyPublishedAfter(toFilter({ criteria, context }), lastLookedAt),
        );
        return count > 0
          ? {
              userId,
              kind: 'saved_search_match',
              subjectId: id,
              subjectLabel: placeLabel,
              count,
            }
          : [];
      },
    );
  }
}
