import {
  isInBbox,
  joinBboxes,
  milesBetween,
  type Place,
  placeSchema,
} from '@flatshare/contract';
import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import {
  findMisses,
  readLabelledQueries,
} from '../evaluation/labelled-queries.ts';
import { offsetPoint } from '../private-offset.ts';
import { loadPostcodeTable } from '../tables/postcode-table.ts';
import { loadPlaces } from '../tables/table-files.ts';
import { MOST_SUGGESTIONS, PlaceSuggester } from './place-suggester.ts';

const table = loadPostcodeTable();
const places = loadPlaces();
const suggester = await PlaceSuggester.build(table);

function first(typed: string): Place {
  return suggester.suggest(typed)[0]!;
}

function holds(typed: string, postcode: string): boolean {
  return isInBbox(table.find(postcode)!, first(typed).bbox);
}

describe('ranking', () => {
  it.each(['tuning', 'held-out'] as const)(
    'puts the right place first for 97%% of the %s queries',
    (set) => {
      const queries = readLabelledQueries(set);

      expect(queries.length).toBeGreaterThan(300);
      expect(findMisses({ suggester, queries }).length).toBeLessThanOrEqual(
        0.03 * queries.length,
      );
    },
  );

  it('gives no two places one label', () => {
    expect(new Set(places.map(({ label }) => label)).size).toBe(places.length);
  });
});

describe('bounds', () => {
  it('make London all of London, and no more', () => {
    const edges = ['UB8 3PH', 'RM14 2TU', 'EN2 6LD', 'CR5 2NH'];

    expect(edges.filter((postcode) => !holds('London', postcode))).toEqual([]);
    expect(holds('London', 'GU2 7XH')).toBe(false);
    expect(holds('London', 'AL10 9AB')).toBe(false);
  });

  it('make Headingley only part of Leeds', () => {
    expect(holds('Headingley', 'LS6 3AB')).toBe(true);
    expect(holds('Headingley', 'LS1 4DY')).toBe(false);
    expect(holds('Leeds', 'LS1 4DY')).toBe(true);
    expect(holds('Leeds', 'BD7 1DP')).toBe(false);
  });

  it('make EC1 all of EC1A to EC1Y', () => {
    const parts = [...'AMNPRVY'].map((letter) => first(`EC1${letter}`).bbox);

    expect(first('EC1').bbox).toEqual(joinBboxes(parts));
  });

  it("let a Belfast neighbourhood reach its district's ads", () => {
    expect(
      holds('Stranmillis', 'BT9 5AB') || holds('Stranmillis', 'BT7 1NN'),
    ).toBe(true);
    expect(holds('Belfast', 'BT15 3AB')).toBe(true);
  });

  it.each([
    'Leeds station',
    'UCL',
    "St Thomas' Hospital",
    'LS6 1AN',
    'BT7 1NN',
  ])('give %s a radius, and a box that covers it', (typed) => {
    const { radiusMiles, bbox, lat, lng } = first(typed);
    const [west, south, east, north] = bbox;
    const edges = [
      { lat, lng: west },
      { lat, lng: east },
      { lat: south, lng },
      { lat: north, lng },
    ];

    expect(radiusMiles).toBeGreaterThanOrEqual(1);
    for (const edge of edges)
      expect(milesBetween({ lat, lng }, edge)).toBeGreaterThanOrEqual(
        radiusMiles!,
      );
  });

  it('hold every ad under its own area name and district', () => {
    // Each area's and district's outermost postcodes stand for the rest.
    const { lats, lngs, areas } = table.columns;
    const outermost = new Map<number, number[]>();
    areas.forEach((area, row) => {
      const rows = outermost.get(area) ?? [row, row, row, row];
      if (lngs[row]! < lngs[rows[0]!]!) rows[0] = row;
      if (lats[row]! < lats[rows[1]!]!) rows[1] = row;
      if (lngs[row]! > lngs[rows[2]!]!) rows[2] = row;
      if (lats[row]! > lats[rows[3]!]!) rows[3] = row;
      outermost.set(area, rows);
    });
    const locations = [
      ...[...outermost.values()].flat().map((row) => table.at(row)),
      ...[...table.districts.keys()]
        .filter((district) => district.startsWith('BT'))
        .map((district) => table.find(`${district} 1AA`)!),
    ];

    const boxes = new Map<string, Place['bbox']>();
    const strays = locations.filter((location) => {
      const point = offsetPoint({
        secret: 'a-secret',
        ownerId: 'an-owner',
        location,
      });
      return [location.areaName, location.postcodeDistrict].some((typed) => {
        if (!boxes.has(typed)) boxes.set(typed, first(typed).bbox);
        return !isInBbox(point, boxes.get(typed)!);
      });
    });

    expect(locations.length).toBeGreaterThan(80_000);
    expect(strays.slice(0, 20)).toEqual([]);
  });
});

describe('any text', () => {
  const placeArbitrary = fc.constantFrom(...places.slice(0, 3000));
  const fragmentArbitrary = fc.oneof(
    fc.string({ unit: 'grapheme', maxLength: 8 }),
    fc.stringMatching(/^[A-Za-z]{1,2}\d[A-Z\d]? ?\d?[A-Z]{0,2}$/),
    fc.constantFrom(
      'the',
      'st',
      'uni',
      'station',
      'constructor',
      '__proto__',
      '&',
      ',',
      'LS6',
      '1',
    ),
    fc
      .tuple(placeArbitrary, fc.nat(15))
      .map(([{ label }, length]) => label.slice(0, length)),
  );

  it('gives a short list of distinct, well-formed places', async () => {
    await fc.assert(
      fc.property(
        fc.array(fragmentArbitrary, { maxLength: 12 }),
        (fragments) => {
          const found = suggester.suggest(fragments.join(' '));

          expect(found.length).toBeLessThanOrEqual(MOST_SUGGESTIONS);
          expect(new Set(found.map(({ label }) => label)).size).toBe(
            found.length,
          );
          for (const place of found)
            expect(isInBbox(placeSchema.parse(place), place.bbox)).toBe(true);
        },
      ),
      { seed: 3, numRuns: 1500 },
    );
  });

  it('finds a place by its label, whatever the case and punctuation', async () => {
    await fc.assert(
      fc.property(
        placeArbitrary,
        fc.constantFrom('  ', '-', ', ', '\u00a0'),
        ({ label }, gap) => {
          expect(
            first(` ${label.toUpperCase().replaceAll(' ', gap)}. `).label,
          ).toBe(label);
        },
      ),
      { seed: 4, numRuns: 500 },
    );
  });
});
