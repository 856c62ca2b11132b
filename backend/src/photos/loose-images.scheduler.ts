import { Injectable } from '@nestjs/common';
import { Cron, CronExpression, Timeout } from '@nestjs/schedule';
import {
  dbDeleteLooseImages,
  dbGetLooseImages,
} from '../db/functions/images.ts';
import { withJobLock } from '../db/index.ts';
import { ImageStore } from './image-store.ts';

/** Far longer than any upload takes between writing its files and committing its row. */
export const LOOSE_IMAGE_HOURS = 24;
const BATCH_SIZE = 1000;
const START_DELAY_MS = 5000;

/**
 * Deletes the files that a crash left unused. It follows the database's own list and never reads
 * the folder, so an empty or wrong database cannot take a real photo for an unused one.
 */
@Injectable()
export class LooseImagesScheduler {
  constructor(private readonly images: ImageStore) {}

  @Timeout(START_DELAY_MS)
  async catchUpAfterDowntime(): Promise<void> {
    await this.run();
  }

  @Cron(CronExpression.EVERY_HOUR)
  async run(): Promise<void> {
    await withJobLock({ name: 'loose-images', work: () => this.sweep() });
  }

  private async sweep(): Promise<void> {
    for (let afterId = 0; ;) {
      const batch = await dbGetLooseImages({
        olderThanHours: LOOSE_IMAGE_HOURS,
        afterId,
        limit: BATCH_SIZE,
      });
      const last = batch.at(-1);
      if (!last) return;
      const stuckKeys = await this.images.remove(
        batch.map(({ imageKey }) => imageKey),
      );
      await dbDeleteLooseImages(
        batch
          .filter(({ imageKey }) => !stuckKeys.has(imageKey))
          .map(({ id }) => id),
      );
      afterId = last.id;
    }
  }
}
