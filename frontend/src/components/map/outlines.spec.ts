import { criteriaSchema, milesBetween, pointToBbox } from '@flatshare/contract';
import * as fc from 'fast-check';
import { fitCamera, getVisibleBbox } from './camera';
import { outlineArea, trailToPolygon } from './outlines';
import { isInUk } from './uk-outline';

const LEEDS = { lat: 53.8, lng: -1.55 };
const viewport = {
  camera: { center: LEEDS, zoom: 12 },
  size: { width: 390, height: 700 },
};

it('outlines a radius at that distance all round', () => {
  for (const point of outlineArea({
    bbox: pointToBbox(LEEDS),
    radiusMiles: 40,
  })) {
    expect(milesBetween(LEEDS, point)).toBeCloseTo(40, 5);
  }
});

it('frames the visible box with the camera that it came from', () => {
  const camera = fitCamera({
    bbox: getVisibleBbox(viewport),
    size: viewport.size,
  });
  expect(camera.zoom).toBeCloseTo(12, 3);
  expect(milesBetween(camera.center, LEEDS)).toBeLessThan(0.001);
});

describe('trailToPolygon', () => {
  it('simplifies any scribble to a polygon that the server accepts', async () => {
    const pixel = fc.record({
      x: fc.integer({ min: 0, max: 390 }),
      y: fc.integer({ min: 0, max: 700 }),
    });
    await fc.assert(
      fc.property(
        fc.array(pixel, { minLength: 150, maxLength: 600, size: 'max' }),
        (trail) => {
          const polygon = trailToPolygon({ trail, viewport });
          expect(polygon).toBeDefined();
          expect(criteriaSchema.safeParse({ polygon }).error).toBeUndefined();
        },
      ),
      { seed: 7, numRuns: 25, endOnFailure: true },
    );
  });

  it.each([
    ['nothing', []],
    ['a tap', [{ x: 50, y: 50 }]],
    ['a straight line', [50, 100, 150, 200].map((x) => ({ x, y: x }))],
  ])('makes no area of %s', (_, trail) => {
    expect(trailToPolygon({ trail, viewport })).toBeUndefined();
  });
});

it.each([
  ['Scilly', 49.91, -6.31, true],
  ['Lerwick', 60.15, -1.15, true],
  ['Lowestoft', 52.48, 1.76, true],
  ['Dover', 51.13, 1.32, true],
  ['Derry', 55.0, -7.32, true],
  ['Enniskillen', 54.34, -7.64, true],
  ['Newry', 54.18, -6.34, true],
  ['Dublin', 53.35, -6.26, false],
  ['Dundalk', 54.0, -6.4, false],
  ['Letterkenny', 54.95, -7.73, false],
  ['Douglas', 54.15, -4.48, false],
  ['Boulogne', 50.73, 1.61, false],
  ['Manila', 14.6, 121, false],
])('knows whether %s is in the UK', (_, lat, lng, expected) => {
  expect(isInUk({ lat, lng })).toBe(expected);
});
