import { describe, expect, it } from '@jest/globals';
import { adStatusSchema, canOwnerMove, isRunning } from './ad-status.ts';

describe('status moves', () => {
  it('allows an owner exactly five', () => {
    const allowed = adStatusSchema.options.flatMap((from) =>
      adStatusSchema.options
        .filter((to) => canOwnerMove({ from, to }))
        .map((to) => `${from} > ${to}`),
    );
    expect(allowed).toEqual([
      'draft > live',
      'live > paused',
      'live > let',
      'paused > live',
      'paused > let',
    ]);
  });
});

describe('isRunning', () => {
  it('ends at the recorded instant', () => {
    const until = '2027-03-01T12:00:00.000Z';
    const justBefore = new Date('2027-03-01T11:59:59.999Z');
    expect(isRunning({ until, now: justBefore })).toBe(true);
    expect(isRunning({ until, now: new Date(until) })).toBe(false);
    expect(isRunning({ until: null, now: justBefore })).toBe(false);
  });
});
