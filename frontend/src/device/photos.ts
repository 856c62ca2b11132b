import { MAX_PHOTO_BYTES, PHOTO_LONG_EDGE } from '@flatshare/contract';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { t } from '../locales';
import { getPhotoSize } from './photo-files';

export { discardKeptPhoto, findKeptPhoto, keepPhoto } from './photo-files';

/** Both lists are empty if the user backed out. `problems` are sentences to show. */
export type PickedPhotos = { photos: { uri: string }[]; problems: string[] };

const JPEG_QUALITY = 0.85;

/** Even a small photo is encoded again, which turns HEIC into JPEG and drops GPS tags. */
async function encodeForUpload(uri: string): Promise<string> {
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: PHOTO_LONG_EDGE,
    maxHeight: PHOTO_LONG_EDGE,
  });
  try {
    let image = await context.renderAsync();
    // Only the web has `extent`. Without it a browser makes transparency black.
    if (context.extent) {
      const { width, height } = image;
      image.release();
      image = await context
        .extent({ width, height, backgroundColor: 'white' })
        .renderAsync();
    }
    const saved = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
    image.release();
    return saved.uri;
  } finally {
    context.release();
  }
}

async function preparePhotos(
  assets: ImagePicker.ImagePickerAsset[],
): Promise<PickedPhotos> {
  const photos: PickedPhotos['photos'] = [];
  const problems = new Set<string>();
  // One at a time, as a dozen decoded photos would not fit in a phone's memory.
  for (const { uri } of assets) {
    try {
      if ((await getPhotoSize(uri)) > MAX_PHOTO_BYTES) {
        problems.add(t('common.photos.tooLarge'));
      } else {
        photos.push({ uri: await encodeForUpload(uri) });
      }
    } catch {
      problems.add(t('common.photos.unreadable'));
    }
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
