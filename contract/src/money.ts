import { z } from 'zod';
import type { Nation } from './places.ts';

export const MIN_RENT_PCM = 100_00;
export const MAX_RENT_PCM = 10_000_00;

export const penceSchema = z
  .int('Give the amount in whole pence.')
  .min(0, 'An amount cannot be negative.')
  .max(1_000_000_00, 'That amount is too large.');

export const rentPeriodSchema = z.enum(['week', 'month']);
export type RentPeriod = z.infer<typeof rentPeriodSchema>;

export type Rent = { pence: number; period: RentPeriod };

export function toMonthlyPence({ pence, period }: Rent): number {
  return period === 'month' ? pence : Math.round((pence * 52) / 12);
}

export function toWeeklyPence({ pence, period }: Rent): number {
  return period === 'week' ? pence : Math.round((pence * 12) / 52);
}

export const rentSchema = z
  .object({ pence: penceSchema, period: rentPeriodSchema })
  .refine(
    (rent) =>
      toMonthlyPence(rent) >= MIN_RENT_PCM &&
      toMonthlyPence(rent) <= MAX_RENT_PCM,
    'Rent must be from £100 to £10,000 a month.',
  );

/** Worked from the rent as entered: converting first would refuse £500 on £100 a week. */
export function getDepositCap({
  rent,
  nation,
}: {
  rent: Rent;
  nation: Nation | null;
}): number {
  const isWeekly = rent.period === 'week';
  const fiveWeeks = isWeekly
    ? rent.pence * 5
    : Math.floor((rent.pence * 60) / 52);
  if (nation !== 'northern_ireland') return fiveWeeks;
  const oneMonth = isWeekly ? Math.floor((rent.pence * 30) / 7) : rent.pence;
  return Math.min(fiveWeeks, oneMonth);
}

const WHOLE_POUNDS = new Intl.NumberFormat('en-GB', {
  maximumFractionDigits: 0,
});
const POUNDS_AND_PENCE = new Intl.NumberFormat('en-GB', {
  minimumFractionDigits: 2,
  maximumFractionDigits: 2,
});

/** "£650" or "£1,250.50". */
export function formatPounds(pence: number): string {
  return `£${(pence % 100 === 0 ? WHOLE_POUNDS : POUNDS_AND_PENCE).format(pence / 100)}`;
}

export type TypedMoney =
  { pence: number; period?: RentPeriod } | { problem: string };

const WEEKLY_SUFFIX = /(p\.?\/?w\.?|(\/|per|a)\s*(week|wk|w)|weekly)$/;
const MONTHLY_SUFFIX =
  /(p\.?c\.?m\.?|p\.?\/?m\.?|(\/|per|a)\s*(calendar month|month|mo|m)|monthly)$/;
const AMOUNT = /^(\d+|[1-9]\d{0,2}(?:[, ]\d{3})+)(?:\.(\d{0,2}))?$/;

/** Reads an amount as people type it, and never guesses at an ambiguous one. */
export function parseTypedMoney(typed: string): TypedMoney {
  if (typed.length > 40)
    return { problem: 'That is too long to be an amount.' };
  const text = typed.toLowerCase().replace(/\s+/g, ' ').trim();
  const period = WEEKLY_SUFFIX.test(text)
    ? 'week'
    : MONTHLY_SUFFIX.test(text)
      ? 'month'
      : undefined;
  const amount = text
    .replace(period === 'week' ? WEEKLY_SUFFIX : MONTHLY_SUFFIX, '')
    .replace(/^(£|gbp)|(£|gbp) ?$/, '')
    .trim();

  const [, pounds, pennies = ''] = AMOUNT.exec(amount) ?? [];
  if (pounds === undefined) return { problem: explainUnreadableAmount(amount) };
  const pence =
    Number(pounds.replace(/\D/g, '')) * 100 + Number(pennies.padEnd(2, '0'));
  if (!penceSchema.safeParse(pence).success)
    return { problem: 'That amount is too large.' };
  return period ? { pence, period } : { pence };
}

function explainUnreadableAmount(amount: string): string {
  if (amount === '') return 'Enter an amount.';
  if (/^[-−]/.test(amount)) return 'An amount cannot be negative.';
  const strayCharacter = /[^\d., ]/u.exec(amount)?.[0];
  if (strayCharacter)
    return `“${strayCharacter}” is not a digit. Enter pounds, such as 650.`;
  return 'Use a full stop before the pence and commas only between thousands, such as 1,250.50.';
}
