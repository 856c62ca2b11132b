import SearchableMap from 'minisearch/SearchableMap';
import type { PlaceRecord } from '../tables/records.ts';
import { toWords } from '../tables/words.ts';

/** A place, as one of its names leads to it. */
export type Posting = {
  place: PlaceRecord;
  /** Its prominence, less what this name falls short of its own. */
  score: number;
  /** Set where the key is only one word of the name. */
  isOneWord: boolean;
  isAlias: boolean;
};

export type TypoMatch = { postings: Posting[]; edits: number };

const COMPLETIONS_KEPT = 60;

/** Places from this prominence up can be found by any word of their name, and through two typos. */
const WELL_KNOWN = 4.2;
/** Places from this prominence up can be found through a typo before their name is complete. */
const FAMOUS = 5.2;
const SHORTEST_MISTYPED_START = 5;

const SHORT_FORM_PENALTY = 0.5;
const ONE_WORD_PENALTY = { spot: 0.5, area: 1.8 };
const UNFINISHED_PENALTY = 1;
/** Else "le" would offer Liverpool, for Lerpwl. */
const UNFINISHED_ALIAS_PENALTY = 1.2;

/** Words that say what a place is, not which. */
export const GENERIC_WORDS = new Set(
  'the of and on university hospital station city centre'.split(' '),
);
const LINKING_WORDS = new Set('on under le in by super next'.split(' '));

export function joinWords(words: string[]): string {
  return words.filter((word) => word !== 'the').join('');
}

function append(
  map: SearchableMap<Posting[]>,
  key: string,
  posting: Posting,
): void {
  const postings = map.get(key);
  if (postings) postings.push(posting);
  else map.set(key, [posting]);
}

/** "Stratford" for Stratford-upon-Avon. */
function shortFormOf(words: string[]): string | undefined {
  const link = words.findIndex((word) => LINKING_WORDS.has(word));
  return link > 0 ? joinWords(words.slice(0, link)) : undefined;
}

function swapsOf(key: string): string[] {
  return Array.from(
    { length: key.length - 1 },
    (_, at) => key.slice(0, at) + key[at + 1] + key[at] + key.slice(at + 2),
  );
}

/** Places by name, with spaces left out: whole, begun or mistyped. */
export class NameIndex {
  private readonly names = new SearchableMap<Posting[]>();
  /** Two typos cost too much to seek among all the names. */
  private readonly wellKnownNames = new SearchableMap<Posting[]>();
  private readonly famousStarts = new SearchableMap<Posting[]>();
  /** Only starts with many completions are kept, so the names bound its size. */
  private readonly completions = new Map<string, Posting[]>();

  findWhole(key: string): Posting[] {
    return this.names.get(key) ?? [];
  }

  /** The best of the names that begin so. */
  findCompletions(start: string): Posting[] {
    const known = this.completions.get(start);
    if (known) return known;

    const postings = [...this.names.atPrefix(start).values()]
      .flat()
      .map((posting) =>
        posting.isAlias
          ? { ...posting, score: posting.score - UNFINISHED_ALIAS_PENALTY }
          : posting,
      );
    if (postings.length <= COMPLETIONS_KEPT) return postings;

    const best = postings
      .sort((first, second) => second.score - first.score)
      .slice(0, COMPLETIONS_KEPT);
    this.completions.set(start, best);
    return best;
  }

  /** Names one slip away. Two letters swapped count as one slip. */
  findWithOneTypo(key: string): TypoMatch[] {
    return [
      ...swapsOf(key).flatMap((swap) => [
        this.findWhole(swap),
        this.famousStarts.get(swap) ?? [],
      ]),
      ...[this.names, this.famousStarts].flatMap((map) =>
        [...map.fuzzyGet(key, 1).values()].map(([postings]) => postings),
      ),
    ].map((postings) => ({ postings, edits: 1 }));
  }

  findWithTwoTypos(key: string): TypoMatch[] {
    return [...this.wellKnownNames.fuzzyGet(key, 2).values()].map(
      ([postings, edits]) => ({ postings, edits }),
    );
  }

  /** Add every place before the first search, as completions are kept. */
  add(place: PlaceRecord): void {
    const { prominence } = place;
    const whole: Posting = {
      place,
      score: prominence,
      isOneWord: false,
      isAlias: false,
    };
    const words = toWords(place.name);
    const keys = [words, ...place.aliases.map(toWords)].map(joinWords);
    for (const key of new Set(keys)) {
      const posting = key === keys[0] ? whole : { ...whole, isAlias: true };
      append(this.names, key, posting);
      if (prominence >= WELL_KNOWN) append(this.wellKnownNames, key, posting);
    }

    const shortForm = shortFormOf(words);
    if (shortForm && !keys.includes(shortForm) && place.kind !== 'city') {
      const score = prominence - SHORT_FORM_PENALTY;
      append(this.names, shortForm, { ...whole, score });
    }

    if (prominence >= FAMOUS) {
      const key = keys[0]!;
      const begun = { ...whole, score: prominence - UNFINISHED_PENALTY };
      for (let end = SHORTEST_MISTYPED_START; end < key.length; end++) {
        append(this.famousStarts, key.slice(0, end), begun);
      }
    }

    if (words.length > 1 && (place.radiusMiles || prominence >= WELL_KNOWN)) {
      const score =
        prominence - ONE_WORD_PENALTY[place.radiusMiles ? 'spot' : 'area'];
      for (const word of new Set(words)) {
        if (GENERIC_WORDS.has(word) || word.length < 3) continue;
        append(this.names, word, { ...whole, score, isOneWord: true });
      }
    }
  }
}
