import { z } from 'zod';
import { idSchema } from './common.ts';

export const MAX_PHOTOS_PER_AD = 12;
export const MAX_PHOTO_BYTES = 10 * 1024 * 1024;
export const PHOTO_LONG_EDGE = 1600;

export const photoSchema = z.object({
  id: idSchema,
  /** A path on the API's server, as `thumbnailUrl` is. */
  url: z.string(),
  thumbnailUrl: z.string(),
  blurhash: z.string(),
});
export type Photo = z.infer<typeof photoSchema>;

export const photoUploadQuerySchema = z.object({
  /** Chosen by the client, so that a repeated upload makes one photo. */
  photoId: idSchema.optional(),
});

export const photoParamsSchema = z.object({ id: idSchema, photoId: idSchema });

export const photoOrderSchema = z.object({
  /** Every photo of the ad, the cover first. */
  photoIds: z.array(idSchema).max(MAX_PHOTOS_PER_AD),
});
export type PhotoOrder = z.infer<typeof photoOrderSchema>;
