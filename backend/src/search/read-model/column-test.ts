import { type AdBlock, findPlanes } from './ad-block.ts';
import type { Column } from './columns.ts';
import { type Selection, WORDS_PER_BLOCK } from './selection.ts';

/** A bound's bits, the most significant first, each spread over a word: 0 or -1. */
type Bound = number[];

/** From `atLeast` up to, and not including, `below`. A missing bound is no limit. */
type Range = {
  column: Column;
  atLeast: Bound | undefined;
  below: Bound | undefined;
};

/** An ad passes when it is in any of the ranges. */
export type ColumnTest = Range[];

function toBound(column: Column, value: number): Bound {
  const bound: Bound = [];
  for (
    let rest = value;
    bound.length < column.bits;
    rest = Math.floor(rest / 2)
  )
    bound.push((0 - (rest & 1)) | 0);
  return bound.reverse();
}

export function between(
  column: Column,
  { min = 0, max = Infinity }: { min?: number; max?: number },
): ColumnTest {
  if (min > Math.min(max, column.largest) || max < 0) return [];
  return [
    {
      column,
      atLeast: min > 0 ? toBound(column, min) : undefined,
      below: max < column.largest ? toBound(column, max + 1) : undefined,
    },
  ];
}

export function equals(column: Column, value: number | boolean): ColumnTest {
  return between(column, { min: Number(value), max: Number(value) });
}

/** Compares 32 ads with the bound at once, a bit at a time, until none is still level with it. */
function keepAtLeast(
  planes: Int32Array,
  start: number,
  bound: Bound,
  candidates: number,
): number {
  let greater = 0;
  let level = candidates;
  for (let bit = 0; bit < bound.length && level !== 0; bit++) {
    const plane = planes[start + bit]!;
    greater |= level & plane & ~bound[bit]!;
    level &= ~(plane ^ bound[bit]!);
  }
  return greater | level;
}

export function applyColumnTest(
  test: ColumnTest,
  { planes }: AdBlock,
  { words }: Selection,
): void {
  for (let word = 0; word < WORDS_PER_BLOCK; word++) {
    const candidates = words[word]!;
    if (candidates === 0) continue;
    let passed = 0;
    for (let index = 0; index < test.length; index++) {
      const { column, atLeast, below } = test[index]!;
      const start = findPlanes(column, word);
      const highEnough = atLeast
        ? keepAtLeast(planes, start, atLeast, candidates)
        : candidates;
      passed |= below
        ? highEnough & ~keepAtLeast(planes, start, below, highEnough)
        : highEnough;
    }
    words[word] = passed;
  }
}
