import {
  differenceInCalendarDays,
  differenceInMinutes,
  format,
  formatDistanceStrict,
  isSameYear,
  parseISO,
} from 'date-fns';
import { t } from '../locales';

/** The day that the device's own calendar shows, as YYYY-MM-DD. */
export function toCalendarDate(date: Date): string {
  return format(date, 'yyyy-MM-dd');
}

/** Local noon: `new Date(day)` is UTC midnight, which is the day before in Toronto. */
export function fromCalendarDate(day: string): Date {
  return parseISO(`${day}T12:00`);
}

function formatDay({ date, now }: { date: Date; now: Date }): string {
  return format(date, isSameYear(date, now) ? 'd MMM' : 'd MMM yyyy');
}

/** "1 Sep", with the year unless it is this one. */
export function formatCalendarDate({
  day,
  now,
}: {
  day: string;
  now: Date;
}): string {
  return formatDay({ date: fromCalendarDate(day), now });
}

type Moment = { timestamp: string; now: Date };

export function formatClockTime(timestamp: string): string {
  return format(timestamp, 'HH:mm');
}

/** "Today", "Yesterday" or "1 Sep". */
export function formatRecentDay({ timestamp, now }: Moment): string {
  const daysAgo = differenceInCalendarDays(now, timestamp);
  if (daysAgo === 0) return t('common.time.today');
  if (daysAgo === 1) return t('common.time.yesterday');
  return formatDay({ date: new Date(timestamp), now });
}

/** The time if it was today, and otherwise the day. */
export function formatMoment({ timestamp, now }: Moment): string {
  return differenceInCalendarDays(now, timestamp) === 0
    ? formatClockTime(timestamp)
    : formatRecentDay({ timestamp, now });
}

export function formatTimeAgo({ timestamp, now }: Moment): string {
  if (differenceInMinutes(now, timestamp) < 1) return t('common.time.justNow');
  return formatDistanceStrict(timestamp, now, { addSuffix: true });
}

/** "Sat 9 Jan, 18:30". */
export function formatDeadline(timestamp: string): string {
  return format(timestamp, 'EEE d MMM, HH:mm');
}
