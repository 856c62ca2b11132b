import { MAX_PHOTO_BYTES, PHOTO_LONG_EDGE } from '@flatshare/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { t } from '../locales';
import { getPhotoSize } from './photo-files';

/** Both lists are empty if the user backed out. `problems` are sentences to show. */
type PickedPhotos = { photos: { uri: string }[]; problems: string[] };

const JPEG_QUALITY = 0.85;
/** Above a 108-megapixel camera, and below what would exhaust a browser's memory. */
export const MAX_PICKED_MEGAPIXELS = 120;
/** A phone would give these a black ground as JPEG. The server gives them a white one. */
const MAY_BE_TRANSPARENT = ['image/png', 'image/webp', 'image/gif'];

/** Even a small photo is encoded again, which turns HEIC into JPEG and drops GPS tags. */
async function encodeForUpload({
  uri,
  mimeType = '',
}: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: PHOTO_LONG_EDGE,
    maxHeight: PHOTO_LONG_EDGE,
  });
  try {
    const image = await context.renderAsync();
    const saved = await image
      .saveAsync(
        MAY_BE_TRANSPARENT.includes(mimeType)
          ? { format: SaveFormat.PNG }
          : { format: SaveFormat.JPEG, compress: JPEG_QUALITY },
      )
      .finally(() => image.release());
    return saved.uri;
  } finally {
    context.release();
  }
}

/** The limit in bytes is on what is uploaded: a modern camera's own files are often over it. */
async function preparePhoto(
  asset: ImagePicker.ImagePickerAsset,
): Promise<{ uri: string } | { problem: string }> {
  if (asset.width * asset.height > MAX_PICKED_MEGAPIXELS * 1e6) {
    const max = MAX_PICKED_MEGAPIXELS;
    return { problem: t('common.photos.tooManyPixels', { max }) };
  }
  try {
    const uri = await encodeForUpload(asset);
    return (await getPhotoSize(uri)) > MAX_PHOTO_BYTES
      ? { problem: t('common.photos.tooLarge') }
      : { uri };
  } catch {
    return { problem: t('common.photos.unreadable') };
  }
}

async function preparePhotos(
  assets: ImagePicker.ImagePickerAsset[],
): Promise<PickedPhotos> {
  const photos: PickedPhotos['photos'] = [];
  const problems = new Set<string>();
  // One at a time, as a dozen decoded photos would not fit in a phone's memory.
  for (const asset of assets) {
    const prepared = await preparePhoto(asset);
    if ('uri' in prepared) photos.push(prepared);
    else problems.add(prepared.problem);
  }
  return { photos, problems: [...problems] };
}

function reportUnavailable(): PickedPhotos {
  return { photos: [], problems: [t('common.photos.unavailable')] };
}

/** The system's picker needs no permission. */
export function pickPhotos({
  limit,
}: {
  limit: number;
}): Promise<PickedPhotos> {
  return ImagePicker.launchImageLibraryAsync({
    mediaTypes: ['images'],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
    orderedSelection: true,
  }).then(async ({ assets }) => {
    // Browsers, and older Androids, ignore the limit.
    const picked = await preparePhotos(assets?.slice(0, limit) ?? []);
    if (assets && assets.length > limit) {
      picked.problems.push(t('common.photos.tooMany', { count: limit }));
    }
    return picked;
  }, reportUnavailable);
}

export async function takePhoto(): Promise<PickedPhotos> {
  const { granted } = await ImagePicker.requestCameraPermissionsAsync();
  if (!granted) {
    return { photos: [], problems: [t('common.photos.cameraDenied')] };
  }
  return ImagePicker.launchCameraAsync({ mediaTypes: ['images'] }).then(
    ({ assets }) => preparePhotos(assets ?? []),
    reportUnavailable,
  );
}
