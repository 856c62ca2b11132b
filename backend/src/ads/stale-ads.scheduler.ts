import {
  type NoticeKind,
  STALE_AFTER_DAYS,
  STALE_WARNING_DAYS,
} from '@flatshare/contract';
import { Injectable } from '@nestjs/common';
import { Cron, CronExpression, Timeout } from '@nestjs/schedule';
import { subHours } from 'date-fns';
import { Clock } from '../clock.ts';
import {
  dbFlagExpiringAds,
  dbPauseStaleAds,
  dbWithdrawStaleNotices,
} from '../db/functions/stale-ads.ts';
import { inTransaction, withJobLock } from '../db/index.ts';
import {
  NoticesService,
  restAfterNotices,
} from '../notices/notices.service.ts';

/** Small enough that the commit does not hold up other writes to ads. */
export const STALE_BATCH_SIZE = 500;
const START_DELAY_MS = 5000;

@Injectable()
export class StaleAdsScheduler {
  constructor(
    private readonly clock: Clock,
    private readonly notices: NoticesService,
  ) {}

  @Timeout(START_DELAY_MS)
  async catchUpAfterDowntime(): Promise<void> {
    await this.run();
  }

  @Cron(CronExpression.EVERY_HOUR)
  async run(): Promise<void> {
    await withJobLock({
      name: 'stale-ads',
      work: async () => {
        // Pausing comes first, so that an ad already past its time gets one notice and not two.
        await this.sweep({
          afterDays: STALE_AFTER_DAYS,
          update: dbPauseStaleAds,
          kind: 'ad_paused',
        });
        await this.sweep({
          afterDays: STALE_AFTER_DAYS - STALE_WARNING_DAYS,
          update: dbFlagExpiringAds,
          kind: 'ad_expiring',
        });
      },
    });
  }

  /** Each batch commits with its notices, so a crash neither loses nor repeats one. */
  private async sweep({
    afterDays,
    update,
    kind,
  }: {
    afterDays: number;
    update: typeof dbPauseStaleAds;
    kind: NoticeKind;
  }): Promise<void> {
    const now = this.clock.now();
    const untouchedSince = subHours(now, afterDays * 24);
    for (;;) {
      const updatedCount = await inTransaction(async () => {
        const ads = await update({
          untouchedSince,
          now,
          limit: STALE_BATCH_SIZE,
        });
        await dbWithdrawStaleNotices({ ads });
        await this.notices.send(
          ads.map((ad) => ({
            userId: ad.ownerId,
            kind,
            subjectId: ad.id,
            subjectLabel: ad.title ?? '',
            count: 1,
          })),
        );
        return ads.length;
      });
      if (updatedCount < STALE_BATCH_SIZE) return;
      await restAfterNotices(updatedCount);
    }
  }
}
