import { isRunning, type Profile } from '@flatshare/contract';
import { notSignedIn } from '../api-error.ts';
import type { ProfileRow } from '../db/schema/accounts.ts';
import { toPublicProfile } from './public-profile.ts';

export function toOwnProfile({
  row,
  now,
}: {
  /** Missing if a deletion request overtook this one. */
  row: ProfileRow | undefined;
  now: Date;
}): Profile {
  if (!row?.authSubject) throw notSignedIn();
  const isPremium = isRunning({ until: row.premiumUntil, now });
  return {
    ...toPublicProfile(row),
    email: row.authSubject,
    isOnboarded: row.displayName !== '',
    role: row.role,
    plan: isPremium ? 'premium' : 'free',
    premiumUntil: row.premiumUntil?.toISOString() ?? null,
    notifications: {
      messages: row.notifyMessages,
      staleAds: row.notifyStaleAds,
      savedSearches: row.notifySavedSearches,
    },
  };
}
