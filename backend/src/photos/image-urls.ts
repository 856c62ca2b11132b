import type { Photo } from '@flatshare/contract';

export function imageFileName(key: string): string {
  return `${key}.jpg`;
}

export function thumbnailFileName(key: string): string {
  return `${key}-small.jpg`;
}

export function imageUrl(key: string): string {
  return `/api/images/${imageFileName(key)}`;
}

export function thumbnailUrl(key: string): string {
  return `/api/images/${thumbnailFileName(key)}`;
}

export type StoredImage = { imageKey: string; blurhash: string };
export type StoredPhoto = StoredImage & { id: string };

export function toPhoto({ id, imageKey, blurhash }: StoredPhoto): Photo {
  return {
    id,
    url: imageUrl(imageKey),
    thumbnailUrl: thumbnailUrl(imageKey),
    blurhash,
  };
}
