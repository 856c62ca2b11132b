import { MAX_PHOTO_BYTES } from '@flatshare/contract';
import type { FastifyRequest } from 'fastify';
import { refusePhoto } from './prepare-image.ts';

/** A failure while reading means a malformed or broken-off request. */
function treatAsMissing(): undefined {
  return undefined;
}

/** The bytes of the multipart field `photo`. Its name and declared type are ignored. */
export async function readUploadedPhoto(
  request: FastifyRequest,
): Promise<Buffer> {
  const part = await request.file().catch(treatAsMissing);
  const bytes = await part?.toBuffer().catch(treatAsMissing);
  // toBuffer's own error is not enough: it raises none when the limit falls between two chunks.
  if (part?.file.truncated) {
    throw refusePhoto({
      status: 413,
      code: 'photo_too_large',
      message: `A photo can be at most ${MAX_PHOTO_BYTES / 1024 ** 2} MB.`,
    });
  }
  if (bytes && part?.fieldname === 'photo') return bytes;
  throw refusePhoto({
    status: 400,
    code: 'photo_missing',
    message: 'Send one file, in the multipart field “photo”.',
  });
}
