import { setImmediate } from 'node:timers/promises';
import type { PlaceRecord } from '../tables/records.ts';
import { toNameKey, toPlainWords, toUsualSpelling } from '../tables/words.ts';
import { joinWords, NameIndex, type Posting } from './name-index.ts';
import { PlaceVocabulary } from './place-words.ts';

// A query is read in every way that splits it into a name and words around the
// name. A place scores its prominence, less these penalties. One point is worth
// a tenfold difference in population.
const PENALTY = {
  unfinishedName: 1,
  /** The longer the last word, the likelier it is to be finished. */
  unfinishedPerLetter: 0.15,
  typo: 2.2,
  wordBeforeName: 0.2,
  fillerWord: 0.2,
  /** Enough that a city's own centre comes first, where it has one. */
  centreWord: 1.6,
  wordThatFits: 0.45,
  wordThatDoesNotFit: 8,
  nameWordLeftOut: 0.6,
};
const WHOLE_LABEL_SCORE = 100;
/** With a match this good, a typo is not worth looking for. */
const CONVINCING_SCORE = 2.3;
/** A match this good is worth keeping over the dearer guesses. */
const PLAUSIBLE_SCORE = 1.4;
/** Matches this far behind the best are noise. */
const WIDEST_SCORE_GAP = 4.95;

const PLACES_BETWEEN_PAUSES = 250;
const MOST_WORDS = 10;
const MOST_TYPO_SEARCHES = 4;
const SHORTEST_MISTYPED_NAME = 4;
const SHORTEST_NAME_WITH_TWO_TYPOS = 7;

/** Words that may be typed beside any place. */
const FILLER_WORDS = new Set(
  `uk gb united kingdom britain the of and in near nearby around by at to for
  rent room rooms flat flats flatshare house houseshare share area city town
  village`.split(/\s+/),
);
const CENTRE_WORDS = new Set(['centre', 'downtown']);

type Word = { text: string; readings: string[]; isLast: boolean };
type Split = {
  key: string;
  start: number;
  others: Word[];
  isAtEnd: boolean;
  lastWordLength: number;
};
type Scores = Map<PlaceRecord, number>;

function splitsOf(words: Word[]): Split[] {
  return words.flatMap((_, start) =>
    Array.from({ length: words.length - start }, (__, wordsAfter) => {
      const end = words.length - wordsAfter;
      return {
        key: joinWords(words.slice(start, end).map(({ text }) => text)),
        start,
        others: [...words.slice(0, start), ...words.slice(end)],
        isAtEnd: wordsAfter === 0,
        lastWordLength: words[end - 1]!.text.length,
      };
    }).filter(
      ({ key, others }) => key && !(others.length > 0 && FILLER_WORDS.has(key)),
    ),
  );
}

function fits({ readings, isLast }: Word, placeWord: string): boolean {
  return readings.some((reading) =>
    isLast || reading.length >= 3
      ? placeWord.startsWith(reading)
      : placeWord === reading,
  );
}

function bestOf(scores: Scores): number {
  let best = -Infinity;
  for (const score of scores.values()) best = Math.max(best, score);
  return best;
}

/** Finds named places, as opposed to postcodes. */
export class NameSearch {
  private readonly index = new NameIndex();
  private readonly vocabulary = new PlaceVocabulary();
  private readonly byLabel = new Map<string, PlaceRecord>();

  private constructor() {}

  /** Takes most of a second, so it lets requests through as it goes. */
  static async build(places: PlaceRecord[]): Promise<NameSearch> {
    const search = new NameSearch();
    for (const [rank, place] of places.entries()) {
      if (rank % PLACES_BETWEEN_PAUSES === 0) await setImmediate();
      search.add(place);
    }
    return search;
  }

  /** Best first. */
  find(typed: string): PlaceRecord[] {
    const plainWords = toPlainWords(typed).slice(0, MOST_WORDS);
    const words = plainWords.map(toUsualSpelling).map((text, index) => ({
      text,
      readings: this.vocabulary.expand(text),
      isLast: index === plainWords.length - 1,
    }));
    const splits = splitsOf(words);
    const scores: Scores = new Map();
    this.matchAsTyped({ scores, splits });

    const labelled = this.byLabel.get(toNameKey(typed));
    if (!labelled && bestOf(scores) < CONVINCING_SCORE) {
      this.matchWithTypos({ scores, splits, words });
    }

    const lowest = bestOf(scores) - WIDEST_SCORE_GAP;
    // An ad's area name is a label, and must lead to that very area.
    if (labelled) scores.set(labelled, WHOLE_LABEL_SCORE);
    return [...scores]
      .filter(([, score]) => score > lowest)
      .sort((first, second) => second[1] - first[1])
      .map(([place]) => place);
  }

  private add(place: PlaceRecord): void {
    this.index.add(place);
    this.vocabulary.add(place);
    const key = toNameKey(place.label);
    if (!this.byLabel.has(key)) this.byLabel.set(key, place);
  }

  private matchAsTyped({
    scores,
    splits,
  }: {
    scores: Scores;
    splits: Split[];
  }): void {
    for (const split of splits) {
      const { key, isAtEnd, lastWordLength } = split;
      this.score({ scores, split, postings: this.index.findWhole(key) });
      if (!isAtEnd) continue;
      this.score({
        scores,
        split,
        postings: this.index.findCompletions(key),
        penalty:
          PENALTY.unfinishedName +
          PENALTY.unfinishedPerLetter * Math.min(lastWordLength, 7),
      });
    }
  }

  private matchWithTypos({
    scores,
    splits,
    words,
  }: {
    scores: Scores;
    splits: Split[];
    words: Word[];
  }): void {
    const mistypable = splits
      .filter(({ key }) => key.length >= SHORTEST_MISTYPED_NAME)
      .filter(
        ({ start, isAtEnd }) =>
          isAtEnd ||
          words.slice(0, start).every(({ text }) => FILLER_WORDS.has(text)),
      )
      .slice(0, MOST_TYPO_SEARCHES);
    for (const split of mistypable) {
      for (const { postings } of this.index.findWithOneTypo(split.key)) {
        this.score({ scores, split, postings, penalty: PENALTY.typo });
      }
    }
    if (bestOf(scores) >= PLAUSIBLE_SCORE) return;

    if (words.length > 1) {
      for (const word of words.slice(0, MOST_TYPO_SEARCHES)) {
        word.readings.push(...this.vocabulary.respell(word.text));
      }
      this.matchAsTyped({ scores, splits });
      if (bestOf(scores) >= PLAUSIBLE_SCORE) return;
    }

    for (const split of mistypable.slice(0, 2)) {
      if (split.key.length < SHORTEST_NAME_WITH_TWO_TYPOS) continue;
      for (const { postings, edits } of this.index.findWithTwoTypos(
        split.key,
      )) {
        this.score({
          scores,
          split,
          postings,
          penalty: (PENALTY.typo * (edits + 1)) / 2,
        });
      }
    }
  }

  private score({
    scores,
    split,
    postings,
    penalty = 0,
  }: {
    scores: Scores;
    split: Split;
    postings: Posting[];
    penalty?: number;
  }): void {
    for (const posting of postings) {
      const score = posting.score - penalty - this.misfit(posting, split);
      if (score > (scores.get(posting.place) ?? -Infinity)) {
        scores.set(posting.place, score);
      }
    }
  }

  /** How badly the rest of the query suits a place whose name matched. */
  private misfit(
    { place, isOneWord }: Posting,
    { others, start }: Split,
  ): number {
    if (others.length === 0 && !isOneWord) return 0;

    const { all, distinctive } = this.vocabulary.wordsOf(place);
    let penalty = start > 0 ? PENALTY.wordBeforeName : 0;
    for (const word of others) {
      if (CENTRE_WORDS.has(word.text)) penalty += PENALTY.centreWord;
      else if (FILLER_WORDS.has(word.text)) penalty += PENALTY.fillerWord;
      else if (all.some((own) => fits(word, own)))
        penalty += PENALTY.wordThatFits;
      else penalty += PENALTY.wordThatDoesNotFit;
    }
    if (!isOneWord) return penalty;

    const leftOut = distinctive.filter(
      (own) => !others.some((word) => fits(word, own)),
    ).length;
    return penalty + PENALTY.nameWordLeftOut * Math.max(0, leftOut - 1);
  }
}
