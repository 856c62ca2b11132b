import { availableParallelism } from 'node:os';
import sharp from 'sharp';
import {
  dbInsertSampleAds,
  dbInsertSampleProfiles,
} from '../db/functions/samples.ts';
import type { ImageStore } from '../photos/image-store.ts';
import type { StoredImage } from '../photos/image-urls.ts';
import { SAMPLE_ADVERTISERS } from './advertisers.ts';
import type { SampleAd } from './generate-ads.ts';
import { drawPicture, PICTURES } from './pictures/catalogue.ts';

const BATCH_SIZE = 1000;

/** In the order of `PICTURES`. */
export async function storeSamplePictures(
  imageStore: ImageStore,
): Promise<StoredImage[]> {
  const images: StoredImage[] = [];
  const waiting = PICTURES.entries();
  async function work(): Promise<void> {
    for (const [index, picture] of waiting) {
      const bytes = await sharp(Buffer.from(drawPicture(picture)))
        .png({ compressionLevel: 0 })
        .toBuffer();
      images[index] = await imageStore.save({ bytes });
    }
  }
  await Promise.all(
    Array.from({ length: Math.min(4, availableParallelism() + 1) }, work),
  );
  return images;
}

/** Outside a transaction, each batch commits by itself. */
export async function storeSampleAds({
  ads,
  images,
}: {
  ads: Iterable<SampleAd>;
  images: StoredImage[];
}): Promise<void> {
  let batch: SampleAd[] = [];
  async function flush(): Promise<void> {
    await dbInsertSampleAds({
      ads: batch.map(({ row }) => row),
      photos: batch.flatMap(({ row, pictures }) =>
        pictures.map((picture, position) => ({
          adId: row.id,
          position,
          ...images[picture]!,
        })),
      ),
    });
    batch = [];
  }

  await dbInsertSampleProfiles(Object.values(SAMPLE_ADVERTISERS));
  for (const ad of ads) {
    if (batch.push(ad) === BATCH_SIZE) await flush();
  }
  await flush();
}
