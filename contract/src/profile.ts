import { z } from 'zod';
import { idSchema, textSchema, timestampSchema } from './common.ts';

export const ageBandSchema = z.enum(
  ['18-24', '25-34', '35-44', '45-54', '55+'],
  'Choose your age band.',
);
export type AgeBand = z.infer<typeof ageBandSchema>;

export const AGE_BAND_YEARS: Record<AgeBand, { min: number; max: number }> = {
  '18-24': { min: 18, max: 24 },
  '25-34': { min: 25, max: 34 },
  '35-44': { min: 35, max: 44 },
  '45-54': { min: 45, max: 54 },
  '55+': { min: 55, max: 99 },
};

export const occupationSchema = z.enum(
  ['student', 'professional', 'other'],
  'Choose an occupation.',
);
export type Occupation = z.infer<typeof occupationSchema>;

export const roleSchema = z.enum(
  ['seeker', 'advertiser', 'both'],
  'Choose what brings you here.',
);
export type Role = z.infer<typeof roleSchema>;

export const planSchema = z.enum(['free', 'premium']);
export type Plan = z.infer<typeof planSchema>;

export const profileInputSchema = z.object({
  displayName: textSchema({ min: 2, max: 40 }),
  about: textSchema({ max: 500 }).default(''),
  ageBand: ageBandSchema,
  occupation: occupationSchema,
  smoker: z.boolean('Say whether you smoke.'),
  role: roleSchema.default('both'),
});
export type ProfileInput = z.infer<typeof profileInputSchema>;

export const notificationSettingsSchema = z.object({
  messages: z.boolean(),
  staleAds: z.boolean(),
  savedSearches: z.boolean(),
});
export type NotificationSettings = z.infer<typeof notificationSettingsSchema>;

/** What other users may see of a person. */
export const publicProfileSchema = z.object({
  id: idSchema,
  displayName: z.string(),
  photoUrl: z.string().nullable(),
  about: z.string(),
  ageBand: ageBandSchema.nullable(),
  occupation: occupationSchema.nullable(),
  smoker: z.boolean().nullable(),
  createdAt: timestampSchema,
});
export type PublicProfile = z.infer<typeof publicProfileSchema>;

export const profileSchema = publicProfileSchema.extend({
  email: z.string(),
  /** False from first sign-in until the profile is first saved. */
  isOnboarded: z.boolean(),
  role: roleSchema,
  plan: planSchema,
  premiumUntil: timestampSchema.nullable(),
  notifications: notificationSettingsSchema,
});
export type Profile = z.infer<typeof profileSchema>;

export const deletionReceiptSchema = z.object({
  status: z.enum(['requested', 'done']),
});
export type DeletionReceipt = z.infer<typeof deletionReceiptSchema>;
