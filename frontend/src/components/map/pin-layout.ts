import { formatPounds } from '@flatshare/contract';

// A marker on a phone is a bitmap of fixed size, so sizes are worked out rather than measured.

/** The whole touch target, of which the pill is the middle. */
export const PIN_HEIGHT = 44;
export const PILL_HEIGHT = 28;
export const PIN_MARGIN = 5;
const PILL_PADDING = 9;
export const BADGE_HEIGHT = 20;
export const BADGE_INSET = 3;

const RENT_CHARACTER_WIDTH = 7.6;
const COUNT_CHARACTER_WIDTH = 6.6;

export type PinText = { count: number; rentPcm: number };

export function formatPinRent(rentPcm: number): string {
  return formatPounds(toWholePounds(rentPcm) * 100);
}

export function formatPinCount(count: number): string {
  if (count < 1000) return String(count);
  if (count < 10_000) return `${Math.floor(count / 100) / 10}k`;
  return `${Math.floor(count / 1000)}k`;
}

export function getBadgeWidth(count: number): number {
  return Math.max(
    BADGE_HEIGHT,
    Math.ceil(formatPinCount(count).length * COUNT_CHARACTER_WIDTH) + 9,
  );
}

export function getPinWidth({ count, rentPcm }: PinText): number {
  // Counting digits avoids Intl, which is slow on Hermes.
  const digits = String(toWholePounds(rentPcm)).length;
  const characters = 1 + digits + (digits > 3 ? 0.5 : 0) + (count > 1 ? 1 : 0);
  const lead =
    count > 1 ? BADGE_INSET + getBadgeWidth(count) + 5 : PILL_PADDING;
  return (
    Math.ceil(characters * RENT_CHARACTER_WIDTH) +
    lead +
    PILL_PADDING +
    2 * PIN_MARGIN
  );
}

function toWholePounds(pence: number): number {
  return Math.round(pence / 100);
}
