import * as fc from 'fast-check';
import {
  formatCalendarDate,
  formatMoment,
  formatTimeAgo,
  fromCalendarDate,
  toCalendarDate,
} from './dates';

const now = new Date(2027, 8, 15, 0, 30);

// Jest cannot change the time zone. e2e/room-wanted.spec.ts runs these in three real ones.
it('reads and writes any calendar day unchanged, at local noon', async () => {
  const days = fc
    .date({
      min: new Date('2000-01-01'),
      max: new Date('2099-12-31'),
      noInvalidDate: true,
    })
    .map((date) => date.toISOString().slice(0, 10));
  await fc.assert(
    fc.property(days, (day) => {
      expect(toCalendarDate(fromCalendarDate(day))).toBe(day);
      expect(fromCalendarDate(day).getHours()).toBe(12);
    }),
    { seed: 1 },
  );
});

it.each([
  ['2027-12-31', '31 Dec'],
  ['2028-01-01', '1 Jan 2028'],
])('writes %s as %s', (day, text) => {
  expect(formatCalendarDate({ day, now })).toBe(text);
});

it.each([
  [new Date(2027, 8, 15, 0, 0), '00:00'],
  [new Date(2027, 8, 14, 23, 59), 'Yesterday'],
  [new Date(2027, 8, 13, 23, 59), '13 Sep'],
])('writes the moment %s as %s', (moment, text) => {
  expect(formatMoment({ timestamp: moment.toISOString(), now })).toBe(text);
});

it.each([
  [-120, 'just now'],
  [59, 'just now'],
  [60, '1 minute ago'],
])('writes %i seconds ago as %s', (seconds, text) => {
  const timestamp = new Date(now.getTime() - seconds * 1000).toISOString();
  expect(formatTimeAgo({ timestamp, now })).toBe(text);
});
