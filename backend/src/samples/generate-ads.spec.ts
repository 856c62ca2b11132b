import {
  adFieldsSchema,
  findAdProblems,
  findMissingAnswers,
  findWordingWarnings,
  MAX_OFFSET_METRES,
  METRES_PER_MILE,
  milesBetween,
  nationSchema,
  settleAdFields,
} from '@flatshare/contract';
import { describe, expect, it } from '@jest/globals';
import { toAdFields } from '../ads/ad-mapping.ts';
import type { AdRow } from '../db/schema/ads.ts';
import { loadPostcodeTable } from '../places/tables/postcode-table.ts';
import {
  generateSampleAds,
  type SampleAd,
  type SampleOptions,
} from './generate-ads.ts';
import { SAMPLE_NOTE } from './wording.ts';

const NOW = new Date('2027-01-11T12:00:00Z');
const CHARING_CROSS = { lat: 51.508, lng: -0.128 };

function generate(overrides: Partial<SampleOptions>): SampleAd[] {
  return [
    ...generateSampleAds({
      count: 5000,
      now: NOW,
      offsetSecret: 'secret',
      ...overrides,
    }),
  ];
}

function pointOf({ lat, lng }: AdRow) {
  return { lat: lat!, lng: lng! };
}

function isInLondon(row: AdRow): boolean {
  return milesBetween(pointOf(row), CHARING_CROSS) < 13;
}

function shareOf(rows: AdRow[], isCounted: (row: AdRow) => boolean): number {
  return rows.filter(isCounted).length / rows.length;
}

describe('sample ads', () => {
  const ads = generate({});
  const rows = ads.map(({ row }) => row);

  it('could each have been published through the API', () => {
    const faults = ads.flatMap(({ row, pictures }) => {
      const fields = adFieldsSchema.parse(toAdFields(row));
      const ad = { fields, nation: row.nation, photoCount: pictures.length };
      const isSettled =
        JSON.stringify(settleAdFields(fields)) === JSON.stringify(fields);
      return [
        ...Object.values({ ...findAdProblems(ad), ...findMissingAnswers(ad) }),
        ...findWordingWarnings(`${row.title}. ${row.description}`),
        ...(isSettled ? [] : ['holds an answer that does not apply']),
      ].map((fault) => `${row.title}: ${fault}`);
    });
    expect(faults).toEqual([]);
  });

  it('say that they are samples', () => {
    expect(
      shareOf(
        rows,
        (row) => row.isSample && row.description!.endsWith(SAMPLE_NOTE),
      ),
    ).toBe(1);
  });

  it('stand within the offset of a real postcode, in all four nations', () => {
    const postcodes = loadPostcodeTable();
    const metres = rows.map(
      (row) =>
        milesBetween(postcodes.find(row.postcode!)!, pointOf(row)) *
        METRES_PER_MILE,
    );
    expect(Math.max(...metres)).toBeLessThanOrEqual(MAX_OFFSET_METRES);
    for (const nation of nationSchema.options) {
      expect(shareOf(rows, (row) => row.nation === nation)).toBeGreaterThan(
        0.015,
      );
    }
    expect(shareOf(rows, (row) => row.nation === 'england')).toBeGreaterThan(
      0.75,
    );
  });

  it('vary in every answer', () => {
    const answers = rows.map(toAdFields);
    const unvaried = adFieldsSchema
      .keyof()
      .options.filter(
        (name) =>
          new Set(answers.map((fields) => JSON.stringify(fields[name]))).size <
          2,
      );
    expect(unvaried).toEqual([]);
    expect(new Set(rows.map(({ id }) => id)).size).toBe(rows.length);
    expect(new Set(rows.map(({ title }) => title)).size).toBeGreaterThan(2000);
  });

  it('ask more for a room in London than in Wales', () => {
    const rooms = rows.filter(({ type }) => type === 'room');
    function isDear({ rentPcm }: AdRow): boolean {
      return rentPcm! > 700_00;
    }
    expect(shareOf(rooms.filter(isInLondon), isDear)).toBeGreaterThan(0.7);
    expect(
      shareOf(
        rooms.filter(({ nation }) => nation === 'wales'),
        isDear,
      ),
    ).toBeLessThan(0.15);
  });

  it('come free over nine months, and in September for students', () => {
    function isInSeptember({ availableFrom }: AdRow): boolean {
      return availableFrom!.startsWith('2027-09');
    }
    const months = new Set(rows.map((row) => row.availableFrom!.slice(0, 7)));
    const studentHouses = rows.filter(
      ({ flatmateOccupations }) => (flatmateOccupations?.student ?? 0) > 1,
    );
    expect(months.size).toBe(11);
    expect(shareOf(studentHouses, isInSeptember)).toBeGreaterThan(0.45);
    expect(shareOf(rows, isInSeptember)).toBeLessThan(0.2);
  });

  it('are mostly open to all, with a few in early access or boosted', () => {
    expect(shareOf(rows, (row) => row.publishedAt! < NOW)).toBe(1);
    expect(shareOf(rows, (row) => row.earlyAccessUntil! > NOW)).toBeCloseTo(
      0.1,
      1,
    );
    expect(shareOf(rows, (row) => row.boostedUntil !== null)).toBeCloseTo(
      0.003,
      2,
    );
  });

  it('repeat for one seed and differ for another', () => {
    expect(generate({ count: 20 })).toEqual(ads.slice(0, 20));
    expect(generate({ count: 20, seed: 2 })).not.toEqual(ads.slice(0, 20));
  });

  it('can put a third in London', () => {
    const crowded = generate({ count: 3000, londonShare: 1 / 3 });
    expect(
      shareOf(
        crowded.map(({ row }) => row),
        isInLondon,
      ),
    ).toBeCloseTo(1 / 3, 1);
  });
});
