import { z } from 'zod';

/** In lower case, as the database gives ids back, so that they also compare as text. */
export const idSchema = z.uuid().toLowerCase();
export const idParamsSchema = z.object({ id: idSchema });

/** A day with no time or zone, so that it reads the same everywhere. */
export const calendarDateSchema = z.iso
  .date('Give a real date, as YYYY-MM-DD.')
  .refine(
    (date) => date >= '2000-01-01' && date <= '2099-12-31',
    'Give a date between 2000 and 2099.',
  );

export const timestampSchema = z.iso.datetime();

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE_CHARACTER = /[\0\p{Surrogate}]/u;

export function textSchema({
  min = 0,
  max,
}: {
  min?: number;
  max: number;
}): z.ZodString {
  return z
    .string()
    .trim()
    .min(
      min,
      min === 1 ? 'This cannot be empty.' : `Write at least ${min} characters.`,
    )
    .max(max, `Write at most ${max} characters.`)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      'This holds a character that we cannot store.',
    );
}

export function wholeNumberSchema({
  min,
  max,
}: {
  min: number;
  max: number;
}): z.ZodInt {
  return z.int(`Give a whole number from ${min} to ${max}.`).min(min).max(max);
}

export const cursorSchema = z.string().max(200);

export const apiErrorSchema = z.object({
  code: z.string(),
  message: z.string(),
  fields: z.record(z.string(), z.string()).optional(),
});
export type ApiErrorBody = z.infer<typeof apiErrorSchema>;
