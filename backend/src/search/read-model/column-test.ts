import { WORDS_PER_BLOCK } from './ad-table.ts';
import type { Column } from './columns.ts';
import type { Matches } from './matches.ts';

export type ColumnTest = {
  /** The most planes that it reads. Cheap tests go first, and leave dear ones less to do. */
  cost: number;
  /** The same for equal tests. Given only where the answer is worth keeping. */
  name?: string;
  keepPassing: (matches: Matches) => void;
};

export function has({ number }: Column): ColumnTest {
  return {
    cost: 1,
    keepPassing: (matches) => matches.keepAlsoIn(matches.table.planes[number]!),
  };
}

export function anyOf(flags: Column[]): ColumnTest {
  if (flags.length === 1) return has(flags[0]!);
  return {
    cost: flags.length,
    keepPassing({ table, blocks, words }) {
      const planes = flags.map(({ number }) => table.planes[number]!);
      for (const block of blocks) {
        const first = block * WORDS_PER_BLOCK;
        for (let word = first; word < first + WORDS_PER_BLOCK; word++) {
          let passed = 0;
          for (let flag = 0; flag < planes.length; flag++)
            passed |= planes[flag]![word]!;
          words[word]! &= passed;
        }
      }
    },
  };
}

/** The value's bits, the most significant first, each spread over a word: 0 or -1. */
function spreadBits(value: number, bits: number): number[] {
  const spread: number[] = [];
  for (let rest = value; spread.length < bits; rest = Math.floor(rest / 2))
    spread.push((0 - (rest & 1)) | 0);
  return spread.reverse();
}

/** Compares 32 ads with the limit at once, a bit at a time, until none is still level with it. */
function limitTest({
  column,
  limit,
  isUpper,
}: {
  column: Column;
  limit: number;
  isUpper: boolean;
}): ColumnTest {
  return {
    cost: column.bits,
    name: column.isTime ? undefined : `${column.number} ${isUpper} ${limit}`,
    keepPassing({ table, blocks, words }) {
      const { number, bits } = column;
      const planes = table.planes[number]!;
      const spread = spreadBits(limit, bits);
      const flip = isUpper ? -1 : 0;
      for (const block of blocks) {
        const first = block * WORDS_PER_BLOCK;
        for (let word = first; word < first + WORDS_PER_BLOCK; word++) {
          let level = words[word]!;
          let within = 0;
          for (let bit = 0; bit < bits && level !== 0; bit++) {
            const plane = planes[word * bits + bit]!;
            const differing = level & (plane ^ spread[bit]!);
            within |= differing & (plane ^ flip);
            level ^= differing;
          }
          words[word] = within | level;
        }
      }
    },
  };
}

export function atLeast(column: Column, limit: number): ColumnTest {
  if (limit > column.largest) return anyOf([]);
  return limitTest({ column, limit: Math.max(0, limit), isUpper: false });
}

export function atMost(column: Column, limit: number): ColumnTest {
  if (limit < 0) return anyOf([]);
  return limitTest({
    column,
    limit: Math.min(limit, column.largest),
    isUpper: true,
  });
}
