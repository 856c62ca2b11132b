import { type AdCard, adCardSchema, type AdDetail } from '@flatshare/contract';

/** An ad that was never published has no card. */
export function toCard(ad: AdDetail): AdCard | undefined {
  return adCardSchema.safeParse({
    ...ad,
    cover: ad.photos[0] ?? null,
    photoCount: ad.photos.length,
    nearestStation: ad.stations[0] ?? null,
  }).data;
}
