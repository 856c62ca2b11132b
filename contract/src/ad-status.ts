import { z } from 'zod';

export const adStatusSchema = z.enum([
  'draft',
  'live',
  'paused',
  'let',
  'removed',
]);
export type AdStatus = z.infer<typeof adStatusSchema>;

export const statusChangeSchema = z.object({ status: adStatusSchema });
export type StatusChange = z.infer<typeof statusChangeSchema>;

export const EARLY_ACCESS_HOURS = 72;
export const BOOST_DAYS = 7;
export const STALE_AFTER_DAYS = 60;
export const STALE_WARNING_DAYS = 7;

/** Only staff remove an ad, and nothing leaves `let` or `removed`. */
const OWNER_MOVES: Record<AdStatus, AdStatus[]> = {
  draft: ['live'],
  live: ['paused', 'let'],
  paused: ['live', 'let'],
  let: [],
  removed: [],
};

export function canOwnerMove({
  from,
  to,
}: {
  from: AdStatus;
  to: AdStatus;
}): boolean {
  return OWNER_MOVES[from].includes(to);
}

/** The ads that anyone may read. Search shows only the live ones. */
export const PUBLIC_AD_STATUSES: AdStatus[] = ['live', 'paused', 'let'];

export function isOpenToChanges(status: AdStatus): boolean {
  return status !== 'let' && status !== 'removed';
}

/** Whether a boost, early access or a plan that ends at `until` still runs. */
export function isRunning({
  until,
  now,
}: {
  until: string | Date | null;
  now: Date;
}): boolean {
  return until !== null && now < new Date(until);
}
