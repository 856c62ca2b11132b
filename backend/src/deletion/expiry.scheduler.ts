import { Injectable } from '@nestjs/common';
import { Cron, CronExpression, Timeout } from '@nestjs/schedule';
import { subHours } from 'date-fns';
import { Clock } from '../clock.ts';
import { dbEndExpiredPlans } from '../db/functions/purchases.ts';
import { dbDeleteFinishedWindows } from '../db/functions/rate-limits.ts';
import {
  dbDeleteExpiredSignInCodes,
  dbDeleteSessionsStartedBy,
} from '../db/functions/sign-in.ts';
import { withJobLock } from '../db/index.ts';
import { SESSION_DAYS } from '../limits.ts';
import { DeletionService } from './deletion.service.ts';

const START_DELAY_MS = 5000;

/** Clears away whatever has had its time. Requests check expiry themselves, so a late run grants nothing. */
@Injectable()
export class ExpiryScheduler {
  constructor(
    private readonly clock: Clock,
    private readonly deletion: DeletionService,
  ) {}

  @Timeout(START_DELAY_MS)
  async catchUpAfterDowntime(): Promise<void> {
    await this.run();
  }

  @Cron(CronExpression.EVERY_HOUR)
  async run(): Promise<void> {
    await withJobLock({
      name: 'expiry',
      work: async () => {
        const now = this.clock.now();
        await this.deletion.eraseDue();
        await dbEndExpiredPlans(now);
        await dbDeleteExpiredSignInCodes(now);
        await dbDeleteSessionsStartedBy(subHours(now, SESSION_DAYS * 24));
        await dbDeleteFinishedWindows(now);
      },
    });
  }
}
