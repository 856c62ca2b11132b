export type RateLimit = {
  /** How many are allowed in each window. */
  max: number;
  windowMinutes: number;
  /** What there were too many of, for the refusal. */
  noun: string;
};

const HOUR = 60;
const DAY = 24 * HOUR;

/**
 * Counted in the database, so they hold across servers. Those for a network address are high
 * because a hall of residence shares one; guessing codes is bounded for each e-mail address.
 */
export const RATE_LIMITS = {
  codesForEmail: { max: 10, windowMinutes: 15, noun: 'sign-in codes' },
  dailyCodesForEmail: { max: 50, windowMinutes: DAY, noun: 'sign-in codes' },
  codesForAddress: { max: 5000, windowMinutes: HOUR, noun: 'sign-in codes' },
  triesForAddress: { max: 10_000, windowMinutes: HOUR, noun: 'sign-in tries' },
  messages: { max: 120, windowMinutes: 1, noun: 'messages' },
  newAds: { max: 1000, windowMinutes: DAY, noun: 'new ads' },
  uploads: { max: 2000, windowMinutes: HOUR, noun: 'uploads' },
  feedback: { max: 50, windowMinutes: DAY, noun: 'feedback messages' },
  reports: { max: 100, windowMinutes: DAY, noun: 'reports' },
  receipts: { max: 100, windowMinutes: HOUR, noun: 'purchase checks' },
} satisfies Record<string, RateLimit>;
export type RateLimitName = keyof typeof RATE_LIMITS;

/** Requests without a token (photos, map data) are counted by network address, at this multiple of a user's limit. */
export const USERS_PER_ADDRESS = 20;

export const MAX_JSON_BYTES = 256 * 1024;
export const MAX_SOCKET_PACKET_BYTES = 64 * 1024;
/** Long enough for a 10 MB photo on a poor mobile link. */
export const REQUEST_TIMEOUT_MS = 5 * 60_000;

export const SIGN_IN_CODE_MINUTES = 10;
export const SIGN_IN_CODE_TRIES = 5;
export const SESSION_DAYS = 365;
export const ERASURE_AFTER_DAYS = 21;
