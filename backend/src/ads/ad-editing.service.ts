import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import {
  type AdCopyRequest,
  type AdEdit,
  type AdFields,
  BLANK_AD_FIELDS,
  canCopyAd,
  copyAdFields,
  MAX_ADS_PER_USER,
  type NewAd,
  POSTCODE_NOT_FOUND_MESSAGE,
  settleAdFields,
} from '@flatshare/contract';
import { Injectable } from '@nestjs/common';
import { notFound } from '../api-error.ts';
import { Clock } from '../clock.ts';
import { dbInsertAdPhotos } from '../db/functions/ad-photos.ts';
import {
  type AdWithPhotos,
  dbCountOwnAds,
  dbDeleteOwnAd,
  dbFindOwnAd,
  dbInsertAd,
  type OwnAdKey,
} from '../db/functions/ads.ts';
import { dbWithdrawStaleNotices } from '../db/functions/stale-ads.ts';
import { inTransaction } from '../db/index.ts';
import { ImageStore } from '../photos/image-store.ts';
import type { StoredImage } from '../photos/image-urls.ts';
import { PlacesService } from '../places/places.service.ts';
import { type AdLocation, NO_LOCATION, pickLocation } from './ad-location.ts';
import { toAdFields, toAnswerColumns } from './ad-mapping.ts';
import {
  assertFitToPublish,
  assertOpenToChanges,
  assertValidAnswers,
  conflict,
  lockAdvertiser,
  lockOwnAd,
  recordOwnerAction,
  refuseAnswers,
} from './own-ad.ts';

type DraftContent = {
  fields: AdFields;
  location: AdLocation;
  images: StoredImage[];
};

@Injectable()
export class AdEditingService {
  constructor(
    private readonly places: PlacesService,
    private readonly images: ImageStore,
    private readonly clock: Clock,
  ) {}

  async create({
    ownerId,
    newAd: { id, ...answers },
  }: {
    ownerId: string;
    newAd: NewAd;
  }): Promise<AdWithPhotos> {
    return this.createDraftOnce({
      id,
      ownerId,
      getContent: async () => {
        const fields = settleAdFields({ ...BLANK_AD_FIELDS, ...answers });
        const location = this.locate({ ownerId, postcode: fields.postcode });
        assertValidAnswers({ fields, nation: location.nation });
        return { fields, location, images: [] };
      },
    });
  }

  async copy({
    request: { id, purpose },
    ...key
  }: OwnAdKey & { request: AdCopyRequest }): Promise<AdWithPhotos> {
    return this.createDraftOnce({
      id,
      ownerId: key.ownerId,
      getContent: async () => {
        // The lock keeps the original's images in use until the copy names them too.
        const original = await lockOwnAd(key);
        if (!canCopyAd({ ad: original, purpose })) {
          throw conflict({
            code: 'cannot_copy',
            message:
              purpose === 'relist'
                ? 'Only an ad that is marked as let can be relisted.'
                : 'Another room can be added only from a room ad that has not been removed.',
          });
        }
        return {
          fields: copyAdFields({ fields: toAdFields(original), purpose }),
          location: pickLocation(original),
          images: purpose === 'relist' ? original.photos : [],
        };
      },
    });
  }

  async edit({
    edit: { version, ...answers },
    ...key
  }: OwnAdKey & { edit: AdEdit }): Promise<AdWithPhotos> {
    return inTransaction(async () => {
      const ad = await lockOwnAd(key);
      assertOpenToChanges(ad);

      const location = this.relocate({ ad, postcode: answers.postcode });
      const before = toAdFields(ad);
      const fields = settleAdFields({
        ...before,
        ...answers,
        postcode: location.postcode,
      });
      const now = this.clock.now();
      // This is also what a retry looks like after its first answer was lost.
      if (isDeepStrictEqual(fields, before)) {
        return recordOwnerAction({ ad, now });
      }
      if (version !== undefined && version !== ad.version) {
        throw conflict({
          code: 'stale_edit',
          message: 'This ad has been changed elsewhere since you opened it.',
        });
      }

      const { nation } = location;
      if (ad.status === 'draft') {
        assertValidAnswers({ fields, nation });
      } else {
        const photoCount = ad.photos.length;
        assertFitToPublish({ fields, nation, photoCount, code: 'invalid_ad' });
      }
      return recordOwnerAction({
        ad,
        now,
        changes: {
          ...toAnswerColumns(fields),
          ...location,
          version: ad.version + 1,
        },
      });
    });
  }

  async delete(key: OwnAdKey): Promise<void> {
    const { photos } = await inTransaction(async () => {
      const ad = await lockOwnAd(key);
      await dbWithdrawStaleNotices({ ads: [ad] });
      await dbDeleteOwnAd(key);
      return ad;
    });
    await this.images.remove(photos.map(({ imageKey }) => imageKey));
  }

  /** A repeat of a request gets the ad that the first one made. */
  private async createDraftOnce({
    id = randomUUID(),
    ownerId,
    getContent,
  }: {
    id?: string;
    ownerId: string;
    getContent: () => Promise<DraftContent>;
  }): Promise<AdWithPhotos> {
    return inTransaction(async () => {
      await lockAdvertiser(ownerId);
      const existing = await dbFindOwnAd({ id, ownerId });
      if (existing) return existing;

      const { fields, location, images } = await getContent();
      if ((await dbCountOwnAds({ ownerId })) >= MAX_ADS_PER_USER) {
        throw conflict({
          code: 'too_many_ads',
          message: `An account can hold ${MAX_ADS_PER_USER} ads. Delete some old ones first.`,
        });
      }
      const now = this.clock.now();
      const ad = await dbInsertAd({
        id,
        ownerId,
        ...toAnswerColumns(fields),
        ...location,
        createdAt: now,
        updatedAt: now,
      });
      if (!ad) throw notFound();

      const photos = images.map(({ imageKey, blurhash }, position) => ({
        id: randomUUID(),
        adId: id,
        imageKey,
        blurhash,
        position,
      }));
      await dbInsertAdPhotos({ photos });
      return { ...ad, photos };
    });
  }

  private locate({
    ownerId,
    postcode,
  }: {
    ownerId: string;
    postcode: string | null;
  }): AdLocation {
    if (postcode === null) return NO_LOCATION;
    const location = this.places.locateAd({ ownerId, postcode });
    if (location) return location;
    throw refuseAnswers({
      code: 'invalid_ad',
      problems: { postcode: POSTCODE_NOT_FOUND_MESSAGE },
    });
  }

  /** The same postcode keeps its point even if the table or the secret has changed: two points would narrow it down. */
  private relocate({
    ad,
    postcode,
  }: {
    ad: AdWithPhotos;
    postcode: string | null | undefined;
  }): AdLocation {
    if (postcode === undefined || postcode === ad.postcode) {
      return pickLocation(ad);
    }
    const location = this.locate({ ownerId: ad.ownerId, postcode });
    return location.postcode === ad.postcode ? pickLocation(ad) : location;
  }
}
