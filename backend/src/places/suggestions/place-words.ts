import SearchableMap from 'minisearch/SearchableMap';
import type { PlaceRecord } from '../tables/records.ts';
import { toWords } from '../tables/words.ts';
import { GENERIC_WORDS } from './name-index.ts';

const SHORTEST_MISTYPED_WORD = 5;

/** Short forms that are not simply the start of the word. */
const ABBREVIATIONS = new Map([
  ['hants', 'hampshire'],
  ['herts', 'hertfordshire'],
  ['berks', 'berkshire'],
  ['bucks', 'buckinghamshire'],
  ['beds', 'bedfordshire'],
  ['cambs', 'cambridgeshire'],
  ['lancs', 'lancashire'],
  ['lincs', 'lincolnshire'],
  ['leics', 'leicestershire'],
  ['notts', 'nottinghamshire'],
  ['northants', 'northamptonshire'],
  ['oxon', 'oxfordshire'],
  ['staffs', 'staffordshire'],
  ['wilts', 'wiltshire'],
  ['worcs', 'worcestershire'],
  ['glos', 'gloucestershire'],
  ['ni', 'northern'],
  ['iow', 'wight'],
]);

export type PlaceWords = {
  /** Every word that may stand beside the place's name. */
  all: string[];
  /** The words that set its name apart. */
  distinctive: string[];
};

/** The words that narrow a name down: "leeds" in "headingley leeds", "uni" in "leeds uni". */
export class PlaceVocabulary {
  private readonly wordsByPhrase = new Map<string, string[]>();
  private readonly wordsByPlace = new Map<PlaceRecord, PlaceWords>();
  private readonly words = new SearchableMap<true>();

  add({ context, nation, name, radiusMiles }: PlaceRecord): void {
    for (const phrase of context) this.learn(phrase);
    this.learn(nation);
    if (radiusMiles) this.learn(name);
  }

  wordsOf(place: PlaceRecord): PlaceWords {
    const known = this.wordsByPlace.get(place);
    if (known) return known;

    const own = toWords(place.name);
    const words = {
      all: own.concat(
        ...[...place.context, place.nation].map((phrase) => this.learn(phrase)),
      ),
      distinctive: own.filter((word) => !GENERIC_WORDS.has(word)),
    };
    this.wordsByPlace.set(place, words);
    return words;
  }

  /** The word itself, and what it may be short for. */
  expand(word: string): string[] {
    const full = ABBREVIATIONS.get(word);
    return full ? [word, full] : [word];
  }

  /** The known words that an unknown one may be a slip for. */
  respell(word: string): string[] {
    if (word.length < SHORTEST_MISTYPED_WORD || this.words.has(word)) return [];
    return [...this.words.fuzzyGet(word, word.length > 6 ? 2 : 1).keys()];
  }

  private learn(phrase: string): string[] {
    const known = this.wordsByPhrase.get(phrase);
    if (known) return known;

    const words = toWords(phrase);
    this.wordsByPhrase.set(phrase, words);
    for (const word of words) this.words.set(word, true);
    return words;
  }
}
