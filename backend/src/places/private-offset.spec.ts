import { MAX_OFFSET_METRES, type Point } from '@flatshare/contract';
import { describe, expect, it } from '@jest/globals';
import { distance } from 'geokdbush';
import { circleRadiusOf, offsetPoint } from './private-offset.ts';
import { loadPostcodeTable } from './tables/postcode-table.ts';

const table = loadPostcodeTable();
const location = table.find('LS6 1AN')!;
const given = { secret: 'a-secret', ownerId: 'an-owner', location };

function metresBetween(from: Point, to: Point): number {
  return 1000 * distance(from.lng, from.lat, to.lng, to.lat);
}

describe('the private offset', () => {
  it('stays within 200 m for 1,000 postcodes from Scilly to Shetland', () => {
    const locations = [
      table.find('TR21 0LP')!,
      table.find('ZE2 9DW')!,
      ...Array.from({ length: 998 }, (_, step) => table.at(step * 1750)),
    ];
    const offsets = locations.map((each) =>
      metresBetween(each, offsetPoint({ ...given, location: each })),
    );

    expect(Math.max(...offsets)).toBeLessThanOrEqual(MAX_OFFSET_METRES);
    expect(Math.max(...offsets)).toBeGreaterThan(190);
  });

  it('reaches as far east as north in Shetland, and fills the disc evenly', () => {
    const shetland = table.find('ZE2 9DW')!;
    const points = Array.from({ length: 2000 }, (_, owner) =>
      offsetPoint({ ...given, ownerId: String(owner), location: shetland }),
    );
    const eastward = points.map(({ lng }) =>
      metresBetween(shetland, { ...shetland, lng }),
    );
    const inInnerQuarter = points.filter(
      (point) => metresBetween(shetland, point) < 100,
    );

    expect(Math.max(...eastward)).toBeGreaterThan(190);
    expect(inInnerQuarter.length / points.length).toBeCloseTo(0.25, 1);
  });

  it('gives one point however the owner types the postcode', () => {
    expect(offsetPoint({ ...given, location: table.find('ls61an')! })).toEqual(
      offsetPoint(given),
    );
  });

  it.each([
    ['owner', { ownerId: 'another-owner' }],
    ['secret', { secret: 'another-secret' }],
    [
      'postcode at the same point',
      { location: { ...location, postcode: 'LS6 1AP' } },
    ],
  ])('gives another point for another %s', (_, change) => {
    expect(offsetPoint({ ...given, ...change })).not.toEqual(
      offsetPoint(given),
    );
  });

  it("widens the circle by the table's imprecision", () => {
    expect(circleRadiusOf(location)).toBe(450);
    expect(circleRadiusOf(table.find('BT7 1NN')!)).toBe(1970);
  });
});
