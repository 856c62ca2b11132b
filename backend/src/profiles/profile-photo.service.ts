import { Injectable } from '@nestjs/common';
import { notSignedIn } from '../api-error.ts';
import { dbLockProfile, dbUpdateProfile } from '../db/functions/profiles.ts';
import { ImageStore } from '../photos/image-store.ts';
import { replaceImage } from '../photos/replace-image.ts';

@Injectable()
export class ProfilePhotoService {
  constructor(private readonly images: ImageStore) {}

  /** Without `bytes`, leaves the profile with no photo. */
  async replace({
    userId,
    bytes,
  }: {
    userId: string;
    bytes?: Buffer;
  }): Promise<void> {
    await replaceImage({
      images: this.images,
      upload: bytes && { bytes },
      async swapKey(photoKey) {
        const profile = await dbLockProfile(userId);
        if (!profile) throw notSignedIn();
        await dbUpdateProfile({ id: userId, changes: { photoKey } });
        return profile.photoKey;
      },
    });
  }
}
