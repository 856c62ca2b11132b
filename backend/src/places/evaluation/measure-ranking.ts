import { PlaceSuggester } from '../suggestions/place-suggester.ts';
import { loadPostcodeTable } from '../tables/postcode-table.ts';
import { findMisses, readLabelledQueries } from './labelled-queries.ts';

const suggester = await PlaceSuggester.build(loadPostcodeTable());

for (const set of ['tuning', 'held-out'] as const) {
  const queries = readLabelledQueries(set);
  const misses = findMisses({ suggester, queries });
  console.log(
    `Right place first, ${set}: ${queries.length - misses.length} of ${queries.length}`,
  );
  for (const { query, first } of misses)
    console.log(`  "${query}" gave "${first}"`);
}
