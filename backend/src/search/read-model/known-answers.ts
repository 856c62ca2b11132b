import { LRUCache } from 'lru-cache';
import type { AdTable } from './ad-table.ts';
import type { ColumnTest } from './column-test.ts';
import { Matches } from './matches.ts';
import { withRoomFor } from './with-room-for.ts';

/** Over fewer blocks than this, running a test is as quick as finding its answer. */
export const FEWEST_BLOCKS = 16;
const MOST_ANSWERS_KEPT = 200;

type Answer = { passing: Matches; versions: Float64Array };

/** Which ads passed the tests that many people ask for, kept for each block until it changes. */
export class KnownAnswers {
  private readonly answers = new LRUCache<string, Answer>({
    max: MOST_ANSWERS_KEPT,
    memoMethod: () => ({
      passing: new Matches(this.table),
      versions: new Float64Array(0),
    }),
  });

  constructor(private readonly table: AdTable) {}

  keepPassing(test: ColumnTest, matches: Matches): void {
    const { blocks } = matches;
    if (!test.name || blocks.length < FEWEST_BLOCKS)
      return test.keepPassing(matches);

    const answer = this.answers.memo(test.name);
    const current = this.table.versions;
    const versions = withRoomFor(answer.versions, current.length);
    answer.versions = versions;
    const changed = blocks.filter(
      (block) => versions[block] !== current[block],
    );
    if (changed.length > 0) {
      answer.passing.selectAll(changed);
      test.keepPassing(answer.passing);
      for (const block of changed) versions[block] = current[block]!;
    }
    matches.keepAlsoIn(answer.passing.words);
  }
}
