import { isInBbox, UK_BBOX } from '@flatshare/contract';
import { describe, expect, it } from '@jest/globals';
import * as fc from 'fast-check';
import { keyToPostcode, toPostcodeKey } from './postcode-key.ts';
import { loadPostcodeTable } from './postcode-table.ts';

const table = loadPostcodeTable();
const rowArbitrary = fc.nat(table.size - 1);

describe('the bundled postcode table', () => {
  it("holds all of Great Britain, and Northern Ireland's 80 districts", () => {
    const districtLevel = table.columns.districts.filter(
      (each) => each.imprecisionMetres,
    );

    expect(table.size).toBe(1_746_976);
    expect(districtLevel).toHaveLength(80);
  });

  it('finds any of its postcodes, in any case and spacing, inside the UK', async () => {
    await fc.assert(
      fc.property(
        rowArbitrary,
        fc.constantFrom('', '  ', '-', '\u00a0'),
        (row, gap) => {
          const location = table.at(row);

          expect(
            table.find(location.postcode.toLowerCase().replace(' ', gap)),
          ).toEqual(location);
          expect(isInBbox(location, UK_BBOX)).toBe(true);
        },
      ),
      { seed: 1, numRuns: 1000 },
    );
  });

  it('packs every well-formed postcode into 31 bits, and back', async () => {
    await fc.assert(
      fc.property(
        fc.stringMatching(/^[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}$/),
        (postcode) => {
          const key = toPostcodeKey(postcode.replace(' ', ''))!;

          expect(keyToPostcode(key)).toBe(postcode);
          expect(key).toBeLessThan(2 ** 31);
        },
      ),
      { seed: 2, numRuns: 1000, examples: [['ZZ9Z 9ZZ'], ['A0 0AA']] },
    );
  });

  it.each([
    ['LS6 3AB', 'Headingley, Leeds'],
    ['LS1 4DY', 'Leeds City Centre'],
    ['SW1A 1AA', 'Victoria, London'],
    ['SW9 8HE', 'Brixton, London'],
    ['N4 2DH', 'Finsbury Park, London'],
    ['SW18 2PU', 'Wandsworth, London'],
    ['LS8 2HH', 'Roundhay, Leeds'],
    ['M20 3BN', 'Withington, Manchester'],
    ['FY8 5LB', 'Lytham, Lytham St Annes'],
    ['M15 6SE', 'Hulme, Manchester'],
    ['B29 6NA', 'Selly Oak, Birmingham'],
    ['EH6 6QW', 'Leith, Edinburgh'],
    ['CF24 4HZ', 'Cathays, Cardiff'],
    ['KY16 9AJ', 'St Andrews, Fife'],
    ['ZE1 0LL', 'Lerwick, Shetland'],
  ])('calls the area of %s "%s"', (postcode, areaName) => {
    expect(table.find(postcode)?.areaName).toBe(areaName);
  });

  it.each([
    ['TD15 1BN', 'Berwick-upon-Tweed', 'england'],
    ['TD12 4AE', 'Coldstream', 'scotland'],
    ['TD12 4UH', 'Cornhill-on-Tweed', 'england'],
    ['DG16 5EA', 'Gretna', 'scotland'],
    ['CH1 2HJ', 'Chester', 'england'],
    ['CH7 1AA', 'Mold', 'wales'],
    ['SY11 1PZ', 'Oswestry', 'england'],
    ['SY21 7JQ', 'Welshpool', 'wales'],
    ['LD8 2AD', 'Presteigne', 'wales'],
    ['HR3 5DG', 'Hay-on-Wye', 'wales'],
    ['NP16 5LL', 'Chepstow', 'wales'],
    ['NP16 7AA', 'Sedbury', 'england'],
  ])('puts %s, in %s, in %s', (postcode, _, nation) => {
    expect(table.find(postcode)?.nation).toBe(nation);
  });
});
