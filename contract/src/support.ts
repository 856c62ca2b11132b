import { z } from 'zod';
import { idSchema, textSchema } from './common.ts';

export const feedbackCategorySchema = z.enum(
  ['bug', 'idea', 'other'],
  'Choose a category.',
);
export type FeedbackCategory = z.infer<typeof feedbackCategorySchema>;

export const newFeedbackSchema = z.object({
  category: feedbackCategorySchema,
  body: textSchema({ min: 10, max: 2000 }),
  appVersion: textSchema({ max: 40 }).default(''),
});
export type NewFeedback = z.infer<typeof newFeedbackSchema>;

export const reportReasonSchema = z.enum(
  ['scam', 'inaccurate', 'offensive', 'other'],
  'Choose a reason.',
);
export type ReportReason = z.infer<typeof reportReasonSchema>;

export const newReportSchema = z.object({
  reason: reportReasonSchema,
  note: textSchema({ max: 2000 }).default(''),
});
export type NewReport = z.infer<typeof newReportSchema>;

export const createdSchema = z.object({ id: idSchema });
export type Created = z.infer<typeof createdSchema>;
