import { isInBbox, type Place } from '@flatshare/contract';
import type { PostcodeTable } from '../tables/postcode-table.ts';
import type { PlaceRecord } from '../tables/records.ts';
import { loadPlaces } from '../tables/table-files.ts';
import { toPlainWords } from '../tables/words.ts';
import { NameSearch } from './name-search.ts';
import { describePostcode, PostcodeSearch } from './postcode-search.ts';

export const MOST_SUGGESTIONS = 8;

const POSTCODE_START = /^[A-Z]{1,2}\d/;

/** Answers the search bar, from names and postcodes together. */
export class PlaceSuggester {
  private readonly table: PostcodeTable;
  private readonly names: NameSearch;
  private readonly postcodes: PostcodeSearch;
  private readonly largestCities: PlaceRecord[];

  private constructor({
    table,
    places,
    names,
  }: {
    table: PostcodeTable;
    /** In order of prominence. */
    places: PlaceRecord[];
    names: NameSearch;
  }) {
    this.table = table;
    this.names = names;
    this.postcodes = new PostcodeSearch(table);
    this.largestCities = places.slice(0, MOST_SUGGESTIONS);
  }

  static async build(table: PostcodeTable): Promise<PlaceSuggester> {
    const places = loadPlaces();
    const names = await NameSearch.build(places);
    return new PlaceSuggester({ table, places, names });
  }

  /** Best first. Before anything is typed, the largest cities. */
  suggest(typed: string): Place[] {
    if (!typed.trim()) return this.describe(this.largestCities);

    const words = toPlainWords(typed).map((word) => word.toUpperCase());
    const places =
      this.findWholePostcode(words) ??
      this.findPartOfPostcode(words) ??
      this.findNames(typed, words);
    return places.slice(0, MOST_SUGGESTIONS);
  }

  /** Anywhere in the text, so that a pasted address works. */
  private findWholePostcode(words: string[]): Place[] | undefined {
    const runs = [
      words.join(''),
      ...words.flatMap((word, index) => [
        word + (words[index + 1] ?? ''),
        word,
      ]),
    ];
    for (const run of runs) {
      // Without a digit, a word such as "Siosa" would be corrected into a postcode.
      const location = /\d/.test(run) && this.table.find(run);
      if (location) return [describePostcode(location)];
    }
    return undefined;
  }

  private findPartOfPostcode(words: string[]): Place[] | undefined {
    const index = words.findIndex((word) => POSTCODE_START.test(word));
    if (index === -1) return undefined;

    const length = /^\d/.test(words[index + 1] ?? '') ? 2 : 1;
    const found = this.postcodes.find(words.slice(index, index + length));
    const [best] = found;
    if (!best) return undefined;

    // "Hyde Park LS6" means that Hyde Park, but "Leeds LS6" means the district.
    const others = words.toSpliced(index, length).join(' ');
    const named = this.names
      .find(others)
      .slice(0, MOST_SUGGESTIONS)
      .find((place) => isInBbox(place, best.bbox));
    if (!named || named.kind === 'city') return found;
    return index === 0
      ? [best, ...this.describe([named])]
      : [...this.describe([named]), best];
  }

  private findNames(typed: string, words: string[]): Place[] {
    const places = this.describe(
      this.names.find(typed).slice(0, MOST_SUGGESTIONS),
    );
    const [word = ''] = words;
    // "LS" and "SW" begin no names, only districts.
    const isPostalArea = words.length === 1 && word.length === 2;
    return isPostalArea ? [...places, ...this.postcodes.find(words)] : places;
  }

  private describe(records: PlaceRecord[]): Place[] {
    return records.map(({ label, kind, lat, lng, bbox, radiusMiles }) => ({
      label,
      kind,
      lat,
      lng,
      bbox: this.table.columns.widenedBounds.get(label) ?? bbox,
      radiusMiles,
    }));
  }
}
