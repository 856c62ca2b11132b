import { Injectable, type OnModuleInit } from '@nestjs/common';
import { Clock } from '../clock.ts';
import { dbAnalyseAds, dbHasAnyProfile } from '../db/functions/samples.ts';
import { inTransaction, withJobLock } from '../db/index.ts';
import { Env } from '../env.ts';
import { ImageStore } from '../photos/image-store.ts';
import { generateSampleAds } from './generate-ads.ts';
import { storeSampleAds, storeSamplePictures } from './store-samples.ts';

@Injectable()
export class SamplesService implements OnModuleInit {
  constructor(
    private readonly env: Env,
    private readonly clock: Clock,
    private readonly imageStore: ImageStore,
  ) {}

  async onModuleInit(): Promise<void> {
    if (this.env.sampleAds === 0) return;
    await withJobLock({
      name: 'sample-ads',
      work: () => this.fillNewDatabase(),
    });
  }

  /** A database is new while nobody has an account in it, sample advertisers included. */
  private async fillNewDatabase(): Promise<void> {
    if (await dbHasAnyProfile()) return;
    const { sampleAds: count, offsetSecret, logLevel } = this.env;
    if (logLevel !== 'silent') {
      console.log(
        `Adding ${count.toLocaleString('en-GB')} sample ads to the new database…`,
      );
    }
    const images = await storeSamplePictures(this.imageStore);
    const ads = generateSampleAds({
      count,
      offsetSecret,
      now: this.clock.now(),
    });
    await inTransaction(() => storeSampleAds({ ads, images }));
    await dbAnalyseAds();
    // Drops the pictures that no ad happened to take.
    await this.imageStore.remove(images.map(({ imageKey }) => imageKey));
  }
}
