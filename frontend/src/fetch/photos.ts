import type { Photo } from '@flatshare/contract';
import { useQueries } from '@tanstack/react-query';
import { findKeptPhoto } from '../device/photo-files';
import type { DraftPhoto } from '../utils/draft';
import { deleteIfPresent } from './ads';
import { api, postPhoto, toServerUrl } from './client';

type PhotoKey = { adId: string; photoId: string };

export function uploadAdPhoto({
  adId,
  photoId,
  ...upload
}: PhotoKey & {
  uri: string;
  onProgress: (fraction: number) => void;
}): Promise<Photo> {
  return postPhoto({
    ...upload,
    path: `ads/${adId}/photos`,
    params: { photoId },
  });
}

export function deleteAdPhoto({ adId, photoId }: PhotoKey): Promise<void> {
  return deleteIfPresent(`ads/${adId}/photos/${photoId}`);
}

export async function orderAdPhotos({
  adId,
  photoIds,
}: {
  adId: string;
  photoIds: string[];
}): Promise<void> {
  await api.put(`ads/${adId}/photo-order`, { photoIds });
}

/** A photo ready to draw. It has no address while its file is being found. */
export type Picture = {
  id: string;
  uri?: string;
  thumbnailUri?: string;
  blurhash?: string;
};

export function toPicture(photo: Photo): Picture {
  return {
    id: photo.id,
    uri: toServerUrl(photo.url),
    thumbnailUri: toServerUrl(photo.thumbnailUrl),
    blurhash: photo.blurhash,
  };
}

/** Prefers the phone's own file, which shows at once and offline. */
export function useDraftPictures(photos: DraftPhoto[]): Picture[] {
  const files = useQueries({
    queries: photos.map(({ id, isOnPhone }) => ({
      queryKey: ['kept-photo', id],
      queryFn: () => findKeptPhoto(id),
      enabled: isOnPhone,
      networkMode: 'always' as const,
      staleTime: Infinity,
    })),
  });
  return photos.map(({ id, isOnPhone, uploaded }, index) => {
    const uri = isOnPhone ? files[index]?.data : null;
    if (uri) return { id, uri, thumbnailUri: uri };
    return uploaded ? toPicture(uploaded) : { id };
  });
}
