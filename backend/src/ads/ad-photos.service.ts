import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { MAX_PHOTOS_PER_AD } from '@flatshare/contract';
import { Injectable } from '@nestjs/common';
import { ApiError, notFound } from '../api-error.ts';
import { Clock } from '../clock.ts';
import {
  dbDeleteAdPhoto,
  dbInsertAdPhotos,
  dbOrderAdPhotos,
} from '../db/functions/ad-photos.ts';
import {
  type AdWithPhotos,
  dbFindOwnAd,
  type OwnAdKey,
} from '../db/functions/ads.ts';
import { inTransaction } from '../db/index.ts';
import { ImageStore } from '../photos/image-store.ts';
import type { StoredPhoto } from '../photos/image-urls.ts';
import {
  assertOpenToChanges,
  conflict,
  lockOwnAd,
  recordOwnerAction,
} from './own-ad.ts';

function findPhoto(ad: AdWithPhotos, photoId: string): StoredPhoto | undefined {
  return ad.photos.find(({ id }) => id === photoId.toLowerCase());
}

function assertRoomForPhoto(ad: AdWithPhotos): void {
  assertOpenToChanges(ad);
  if (ad.photos.length < MAX_PHOTOS_PER_AD) return;
  throw conflict({
    code: 'too_many_photos',
    message: `An ad can have at most ${MAX_PHOTOS_PER_AD} photos.`,
  });
}

@Injectable()
export class AdPhotosService {
  constructor(
    private readonly images: ImageStore,
    private readonly clock: Clock,
  ) {}

  async add({
    photoId = randomUUID(),
    bytes,
    ...key
  }: OwnAdKey & { photoId?: string; bytes: Buffer }): Promise<StoredPhoto> {
    // Checked once here to spare the work on the image, and again under the lock.
    const ad = await dbFindOwnAd(key);
    if (!ad) throw notFound();
    const earlierUpload = findPhoto(ad, photoId);
    if (earlierUpload) return earlierUpload;
    assertRoomForPhoto(ad);

    const image = await this.images.save({ bytes });
    try {
      const photo = await this.attach({
        key,
        photo: { id: photoId.toLowerCase(), ...image },
      });
      if (photo.imageKey !== image.imageKey)
        await this.images.remove([image.imageKey]);
      return photo;
    } catch (error) {
      // After any failure but a refusal the commit may yet land, so the files wait for the sweep.
      if (error instanceof ApiError) await this.images.remove([image.imageKey]);
      throw error;
    }
  }

  async remove({
    photoId,
    ...key
  }: OwnAdKey & { photoId: string }): Promise<void> {
    const { imageKey } = await inTransaction(async () => {
      const ad = await lockOwnAd(key);
      const photo = findPhoto(ad, photoId);
      if (!photo) throw notFound();
      assertOpenToChanges(ad);
      if (ad.status !== 'draft' && ad.photos.length === 1) {
        throw conflict({
          code: 'last_photo',
          message: 'A published ad needs a photo. Add another one first.',
        });
      }
      await dbDeleteAdPhoto({ adId: ad.id, photoId });
      await dbOrderAdPhotos({
        adId: ad.id,
        photoIds: ad.photos.map(({ id }) => id).filter((id) => id !== photo.id),
      });
      await recordOwnerAction({ ad, now: this.clock.now() });
      return photo;
    });
    await this.images.remove([imageKey]);
  }

  async reorder({
    photoIds,
    ...key
  }: OwnAdKey & { photoIds: string[] }): Promise<AdWithPhotos> {
    return inTransaction(async () => {
      const ad = await lockOwnAd(key);
      assertOpenToChanges(ad);
      const listsEveryPhotoOnce = isDeepStrictEqual(
        photoIds.map((id) => id.toLowerCase()).sort(),
        ad.photos.map(({ id }) => id).sort(),
      );
      if (!listsEveryPhotoOnce) {
        throw conflict({
          code: 'stale_photos',
          message:
            'The photos of this ad have changed. Reload it and try again.',
        });
      }
      await dbOrderAdPhotos({ adId: ad.id, photoIds });
      return recordOwnerAction({ ad, now: this.clock.now() });
    });
  }

  private async attach({
    key,
    photo,
  }: {
    key: OwnAdKey;
    photo: StoredPhoto;
  }): Promise<StoredPhoto> {
    return inTransaction(async () => {
      const ad = await lockOwnAd(key);
      const earlierUpload = findPhoto(ad, photo.id);
      if (earlierUpload) return earlierUpload;
      assertRoomForPhoto(ad);

      const insertedCount = await dbInsertAdPhotos({
        photos: [{ ...photo, adId: ad.id, position: ad.photos.length }],
      });
      if (insertedCount === 0) throw notFound();
      await recordOwnerAction({ ad, now: this.clock.now() });
      return photo;
    });
  }
}
