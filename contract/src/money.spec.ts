import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import {
  formatPounds,
  getDepositCap,
  parseTypedMoney,
  type Rent,
  rentPeriodSchema,
  rentSchema,
  toMonthlyPence,
  toWeeklyPence,
} from './money.ts';

fc.configureGlobal({ seed: 650, numRuns: 500 });

const anyPence = fc.integer({ min: 0, max: 1_000_000_00 });
const anyRent: fc.Arbitrary<Rent> = fc.record({
  pence: fc.integer({ min: 20_00, max: 10_000_00 }),
  period: fc.constantFrom(...rentPeriodSchema.options),
});

describe('rent', () => {
  it.each([
    [150_00, 650_00],
    [160_00, 693_33],
    [170_00, 736_67],
  ])('makes %i pence a week %i a month', (pence, monthly) => {
    expect(toMonthlyPence({ pence, period: 'week' })).toBe(monthly);
  });

  it.each<[number, Rent['period'], boolean]>([
    [99_99, 'month', false],
    [100_00, 'month', true],
    [10_000_00, 'month', true],
    [10_000_01, 'month', false],
    [23_07, 'week', false],
    [23_08, 'week', true],
    [2307_69, 'week', true],
    [2307_70, 'week', false],
    [650_00.5, 'month', false],
  ])('%d pence a %s is allowed: %s', (pence, period, isAllowed) => {
    expect(rentSchema.safeParse({ pence, period }).success).toBe(isAllowed);
  });

  it('converts to the nearest penny, and back to the weekly entry', async () => {
    await fc.assert(
      fc.property(anyPence, (pence) => {
        const monthly = toMonthlyPence({ pence, period: 'week' });
        expect(Math.abs(monthly * 12 - pence * 52)).toBeLessThanOrEqual(6);
        expect(toWeeklyPence({ pence: monthly, period: 'month' })).toBe(pence);
      }),
    );
  });
});

describe('the deposit cap', () => {
  it.each([
    [100_00, 'week', 'england', 500_00],
    [600_00, 'month', 'england', 692_30],
    [600_00, 'month', 'northern_ireland', 600_00],
    [100_00, 'week', 'northern_ireland', 428_57],
  ] as const)('on %i a %s in %s is %i', (pence, period, nation, cap) => {
    expect(getDepositCap({ rent: { pence, period }, nation })).toBe(cap);
  });

  it('is the most whole pence within five weeks of rent', async () => {
    await fc.assert(
      fc.property(
        anyRent,
        fc.constantFrom('england', 'scotland', 'wales', null),
        (rent, nation) => {
          const yearly = rent.pence * (rent.period === 'week' ? 52 : 12);
          const cap = getDepositCap({ rent, nation });
          expect(Number.isInteger(cap)).toBe(true);
          expect(cap * 52).toBeLessThanOrEqual(yearly * 5);
          expect((cap + 1) * 52).toBeGreaterThan(yearly * 5);
        },
      ),
    );
  });

  it('is lower in Northern Ireland, and never above a month there', async () => {
    await fc.assert(
      fc.property(anyRent, (rent) => {
        const cap = getDepositCap({ rent, nation: 'northern_ireland' });
        expect(cap).toBeLessThan(getDepositCap({ rent, nation: 'wales' }));
        expect(cap).toBeLessThanOrEqual(toMonthlyPence(rent));
      }),
    );
  });
});

describe('money as typed', () => {
  it.each([
    ['£1,250.50', { pence: 1250_50 }],
    ['650.30', { pence: 650_30 }],
    ['650.3', { pence: 650_30 }],
    ['650.', { pence: 650_00 }],
    [' £ 1\u00a0250 ', { pence: 1250_00 }],
    ['0', { pence: 0 }],
    ['1250 pcm', { pence: 1250_00, period: 'month' }],
    ['£650 per calendar month', { pence: 650_00, period: 'month' }],
    ['150pw', { pence: 150_00, period: 'week' }],
    ['£150 P/W', { pence: 150_00, period: 'week' }],
    ['150 a week', { pence: 150_00, period: 'week' }],
  ])('reads “%s”', (typed, money) => {
    expect(parseTypedMoney(typed)).toEqual(money);
  });

  it.each([
    ['1.250,50', 'full stop before the pence'],
    ['650,50', 'full stop before the pence'],
    ['1.250', 'full stop before the pence'],
    ['65o', '“o” is not a digit'],
    ['1e3', '“e” is not a digit'],
    ['€650', '“€” is not a digit'],
    ['50p', '“p” is not a digit'],
    ['150 pppw', '“p” is not a digit'],
    ['-5', 'negative'],
    ['£-5', 'negative'],
    ['pcm', 'Enter an amount'],
    ['1000000.01', 'too large'],
    ['9'.repeat(41), 'too long'],
  ])('refuses “%s”, naming the cause', (typed, cause) => {
    expect(parseTypedMoney(typed)).toEqual({
      problem: expect.stringContaining(cause),
    });
  });

  it('reads back whatever it writes', async () => {
    await fc.assert(
      fc.property(anyPence, (pence) => {
        expect(parseTypedMoney(formatPounds(pence))).toEqual({ pence });
        expect(parseTypedMoney(`${formatPounds(pence)} pw`)).toEqual({
          pence,
          period: 'week',
        });
      }),
    );
  });

  it('gives either a reason or the very digits that were typed', async () => {
    const nearMoney = fc.string({
      unit: fc.constantFrom(...'01234567890159,,.. £-o', 'pw', 'pcm', '000'),
      maxLength: 8,
    });
    await fc.assert(
      fc.property(
        fc.oneof(nearMoney, fc.string({ unit: 'binary' })),
        (typed) => {
          const money = parseTypedMoney(typed);
          if ('problem' in money) return money.problem.length > 0;
          const pounds = Number(
            typed.replace(/[^\d.]/g, '').replace(/\.+$/, ''),
          );
          return (
            money.pence === Math.round(pounds * 100) && !/[-o]/.test(typed)
          );
        },
      ),
      { numRuns: 20_000 },
    );
  });
});
