import { readFileSync } from 'node:fs';
import { parse } from 'csv-parse/sync';
import type { PlaceSuggester } from '../suggestions/place-suggester.ts';
import { toNameKey } from '../tables/words.ts';

/**
 * `expected` is how the right label starts, ignoring case and punctuation, or
 * the whole label if it ends in "$". Semicolons part answers that are equally right.
 */
export type LabelledQuery = { query: string; expected: string };

/** The sets are not compiled, so this names the source folder from either tree. */
const SETS_DIR = new URL('../../../src/places/evaluation/', import.meta.url);

export function readLabelledQueries(
  set: 'tuning' | 'held-out',
): LabelledQuery[] {
  return parse<LabelledQuery>(readFileSync(new URL(`${set}.psv`, SETS_DIR)), {
    delimiter: '|',
    columns: true,
    quote: false,
  });
}

function isRight(label: string, answer: string): boolean {
  if (answer.endsWith('$')) return toNameKey(label) === toNameKey(answer);
  if (/\d/.test(answer)) return label.startsWith(answer);
  return toNameKey(label).startsWith(toNameKey(answer));
}

/** The queries whose first suggestion is wrong, with what came instead. */
export function findMisses({
  suggester,
  queries,
}: {
  suggester: PlaceSuggester;
  queries: LabelledQuery[];
}): (LabelledQuery & { first: string })[] {
  return queries
    .map((labelled) => ({
      ...labelled,
      first: suggester.suggest(labelled.query)[0]?.label ?? '',
    }))
    .filter(
      ({ expected, first }) =>
        !expected.split(';').some((answer) => isRight(first, answer)),
    );
}
