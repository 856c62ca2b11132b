import { z } from 'zod';
import { idSchema, timestampSchema } from './common.ts';

export const noticeKindSchema = z.enum([
  'ad_expiring',
  'ad_paused',
  'saved_search_match',
]);
export type NoticeKind = z.infer<typeof noticeKindSchema>;

/** Waits on the server until the app has shown it. */
export const noticeSchema = z.object({
  id: idSchema,
  kind: noticeKindSchema,
  /** The id, and the title or label, of the ad or saved search. */
  subjectId: idSchema,
  subjectLabel: z.string(),
  /** How many new ads matched a saved search. */
  count: z.int(),
  createdAt: timestampSchema,
});
export type Notice = z.infer<typeof noticeSchema>;

export const noticesSchema = z.object({ notices: z.array(noticeSchema) });
export type Notices = z.infer<typeof noticesSchema>;

export const shownNoticesSchema = z.object({
  ids: z.array(idSchema).min(1).max(200),
});
export type ShownNotices = z.infer<typeof shownNoticesSchema>;
