import { MAX_PHOTO_BYTES } from '@flatshare/contract';
import type { FastifyRequest } from 'fastify';
import { refusePhoto } from './prepare-image.ts';

async function readFirstFile(
  request: FastifyRequest,
): Promise<Buffer | undefined> {
  const part = await request.file();
  const bytes = await part?.toBuffer();
  return part?.fieldname === 'photo' ? bytes : undefined;
}

/** The bytes of the multipart field `photo`. Its name and declared type are ignored. */
export async function readUploadedPhoto(
  request: FastifyRequest,
): Promise<Buffer> {
  const bytes = await readFirstFile(request).catch(
    (error: NodeJS.ErrnoException) => {
      // Any other failure here is a malformed or broken-off request.
      if (error.code !== 'FST_REQ_FILE_TOO_LARGE') return undefined;
      throw refusePhoto({
        status: 413,
        code: 'photo_too_large',
        message: `A photo can be at most ${MAX_PHOTO_BYTES / 1024 ** 2} MB.`,
      });
    },
  );
  if (bytes) return bytes;
  throw refusePhoto({
    status: 400,
    code: 'photo_missing',
    message: 'Send one file, in the multipart field “photo”.',
  });
}
