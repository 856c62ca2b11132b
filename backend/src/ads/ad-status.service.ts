import {
  type AdStatus,
  BOOST_DAYS,
  canOwnerMove,
  EARLY_ACCESS_HOURS,
  isRunning,
} from '@flatshare/contract';
import { Injectable } from '@nestjs/common';
import { addHours } from 'date-fns';
import { ApiError } from '../api-error.ts';
import { Clock } from '../clock.ts';
import {
  type AdWithPhotos,
  dbFindOtherBoostedAd,
  type OwnAdKey,
} from '../db/functions/ads.ts';
import { inTransaction } from '../db/index.ts';
import { toAdFields } from './ad-mapping.ts';
import {
  assertFitToPublish,
  conflict,
  lockAdvertiser,
  lockOwnAd,
  recordOwnerAction,
} from './own-ad.ts';

function explainRefusedMove({
  from,
  to,
}: {
  from: AdStatus;
  to: AdStatus;
}): string {
  if (from === 'removed') return 'This ad was removed by our support team.';
  if (to === 'removed') return 'To take an ad down, pause or delete it.';
  if (from === 'let') return 'This ad is marked as let. Relist it instead.';
  if (from === 'draft') return 'Publish this draft first.';
  return 'A published ad cannot become a draft again. Pause it instead.';
}

function assertLive({ status }: AdWithPhotos): void {
  if (status === 'live') return;
  throw conflict({
    code: 'ad_not_live',
    message:
      status === 'paused'
        ? 'This ad is paused. Resume it first.'
        : 'This ad is not live.',
  });
}

@Injectable()
export class AdStatusService {
  constructor(private readonly clock: Clock) {}

  async move({
    status,
    ...key
  }: OwnAdKey & { status: AdStatus }): Promise<AdWithPhotos> {
    return inTransaction(async () => {
      await lockAdvertiser(key.ownerId);
      const ad = await lockOwnAd(key);
      if (ad.status === status && status !== 'removed') return ad;

      const move = { from: ad.status, to: status };
      if (!canOwnerMove(move)) {
        throw conflict({
          code: 'invalid_move',
          message: explainRefusedMove(move),
        });
      }
      if (status === 'live') {
        assertFitToPublish({
          fields: toAdFields(ad),
          nation: ad.nation,
          photoCount: ad.photos.length,
          code: 'incomplete_ad',
        });
      }
      const now = this.clock.now();
      const firstPublication = ad.publishedAt === null && {
        publishedAt: now,
        earlyAccessUntil: addHours(now, EARLY_ACCESS_HOURS),
      };
      return recordOwnerAction({
        ad,
        now,
        changes: { status, ...firstPublication },
      });
    });
  }

  async confirmStillAvailable(key: OwnAdKey): Promise<AdWithPhotos> {
    return inTransaction(async () => {
      const ad = await lockOwnAd(key);
      assertLive(ad);
      return recordOwnerAction({ ad, now: this.clock.now() });
    });
  }

  async boost({
    isPremium,
    ...key
  }: OwnAdKey & { isPremium: boolean }): Promise<AdWithPhotos> {
    return inTransaction(async () => {
      await lockAdvertiser(key.ownerId);
      const ad = await lockOwnAd(key);
      if (!isPremium) {
        throw new ApiError({
          status: 402,
          code: 'premium_required',
          message: 'Upgrade to boost an ad.',
        });
      }
      assertLive(ad);

      const now = this.clock.now();
      if (isRunning({ until: ad.boostedUntil, now })) return ad;
      const other = await dbFindOtherBoostedAd({ ...key, now });
      if (other) {
        throw conflict({
          code: 'boost_in_use',
          message: `You can boost one ad at a time, and “${other.title}” is still boosted.`,
        });
      }
      return recordOwnerAction({
        ad,
        now,
        changes: { boostedUntil: addHours(now, BOOST_DAYS * 24) },
      });
    });
  }
}
