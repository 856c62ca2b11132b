import { z } from 'zod';
import { adCardSchema } from './ads.ts';
import { cursorSchema, idSchema, textSchema } from './common.ts';

/** So many saved ads, and so many hidden ones. */
export const MAX_MARKS_OF_A_KIND = 5000;

export const markSchema = z.enum(['saved', 'hidden', 'none']);
export type Mark = z.infer<typeof markSchema>;

export const keptMarkSchema = markSchema.exclude(['none']);
export type KeptMark = z.infer<typeof keptMarkSchema>;

export const markChangeSchema = z.object({ mark: markSchema });
export type MarkChange = z.infer<typeof markChangeSchema>;

export const noteChangeSchema = z.object({ note: textSchema({ max: 1000 }) });
export type NoteChange = z.infer<typeof noteChangeSchema>;

export const markedIdsSchema = z.object({
  saved: z.array(idSchema),
  hidden: z.array(idSchema),
});
export type MarkedIds = z.infer<typeof markedIdsSchema>;

export const markedAdsQuerySchema = z.object({
  mark: keptMarkSchema,
  cursor: cursorSchema.optional(),
});
export type MarkedAdsQuery = z.infer<typeof markedAdsQuerySchema>;

export const markedAdSchema = z.object({
  adId: idSchema,
  note: z.string(),
  /** Null once the ad is removed or deleted. */
  ad: adCardSchema.nullable(),
});
export type MarkedAd = z.infer<typeof markedAdSchema>;

export const markedAdsPageSchema = z.object({
  items: z.array(markedAdSchema),
  nextCursor: z.string().nullable(),
});
export type MarkedAdsPage = z.infer<typeof markedAdsPageSchema>;
