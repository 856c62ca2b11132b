import { PHOTO_LONG_EDGE } from '@flatshare/contract';
import { encode as encodeBlurhash } from 'blurhash';
import pLimit from 'p-limit';
import sharp, { type Sharp } from 'sharp';
import { ApiError } from '../api-error.ts';

export const MAX_PHOTO_MEGAPIXELS = 65;
const THUMBNAIL_WIDTH = 720;
const BLUR_SAMPLE_EDGE = 24;

/** Node's pool has four threads, and every compressed reply needs one. Photos must not fill it. */
const inTurn = pLimit(2);

const ACCEPTED_SIGNATURES = [
  Buffer.from('ffd8ff', 'hex'),
  Buffer.from('89504e470d0a1a0a', 'hex'),
];

export type PreparedImage = {
  full: Buffer;
  thumbnail: Buffer;
  blurhash: string;
};

export function refusePhoto({
  status,
  code,
  message,
}: {
  status: number;
  code: string;
  message: string;
}): ApiError {
  return new ApiError({ status, code, message, fields: { photo: message } });
}

function refuseDamagedPhoto(): never {
  throw refusePhoto({
    status: 400,
    code: 'damaged_photo',
    message: 'That photo is damaged or incomplete. Try another.',
  });
}

/** Judged by the first bytes, so that no other decoder ever sees an upload. */
function assertJpegOrPng(bytes: Buffer): void {
  const isAccepted = ACCEPTED_SIGNATURES.some((signature) =>
    bytes.subarray(0, signature.length).equals(signature),
  );
  if (isAccepted) return;
  const isHeic = /^ftyp(hei|hev|mif1)/.test(bytes.toString('latin1', 4, 12));
  throw refusePhoto({
    status: 415,
    code: 'unsupported_photo',
    message: isHeic
      ? 'That is a HEIC photo. Save it as JPEG or PNG and try again.'
      : 'A photo must be a JPEG or a PNG.',
  });
}

/** Reads only the header: a small file can unpack to gigabytes. */
async function assertWithinPixelLimit(bytes: Buffer): Promise<void> {
  const { width, height } = await sharp(bytes, {
    limitInputPixels: false,
    failOn: 'error',
  })
    .metadata()
    .catch(refuseDamagedPhoto);
  if (width * height <= MAX_PHOTO_MEGAPIXELS * 1e6) return;
  throw refusePhoto({
    status: 413,
    code: 'photo_too_large',
    message: `A photo can have at most ${MAX_PHOTO_MEGAPIXELS} megapixels.`,
  });
}

/** Everything is encoded afresh from bare pixels, so no metadata can come through. */
export async function prepareImage(bytes: Buffer): Promise<PreparedImage> {
  assertJpegOrPng(bytes);
  await assertWithinPixelLimit(bytes);

  // Some phones write JPEGs that decode well but raise warnings.
  const { data, info } = await inTurn(() =>
    sharp(bytes, { failOn: 'error' })
      .autoOrient()
      .resize(PHOTO_LONG_EDGE, PHOTO_LONG_EDGE, {
        fit: 'inside',
        withoutEnlargement: true,
      })
      .flatten({ background: '#ffffff' })
      .toColourspace('srgb')
      .raw()
      .toBuffer({ resolveWithObject: true }),
  ).catch(refuseDamagedPhoto);
  const pixels = sharp(data, {
    raw: { width: info.width, height: info.height, channels: info.channels },
  });

  function encode(output: Sharp): Promise<Buffer> {
    return inTurn(() => output.toBuffer());
  }

  const [full, thumbnail, blurSample] = await Promise.all([
    encode(pixels.clone().jpeg({ quality: 82, progressive: true })),
    encode(
      pixels
        .clone()
        .resize({ width: THUMBNAIL_WIDTH, withoutEnlargement: true })
        .jpeg({ quality: 76, progressive: true }),
    ),
    encode(
      pixels
        .clone()
        .resize(BLUR_SAMPLE_EDGE, BLUR_SAMPLE_EDGE, { fit: 'fill' })
        .ensureAlpha()
        .raw(),
    ),
  ]);
  const blurhash = encodeBlurhash(
    new Uint8ClampedArray(blurSample),
    BLUR_SAMPLE_EDGE,
    BLUR_SAMPLE_EDGE,
    4,
    3,
  );
  return { full, thumbnail, blurhash };
}
