import type { MapPoint } from '@flatshare/contract';
import * as fc from 'fast-check';
import {
  type Camera,
  fromScreen,
  MAX_ZOOM,
  MIN_ZOOM,
  toScreen,
} from './camera';
import { clusterPins } from './cluster-pins';
import { formatPinCount, getPinWidth, PIN_HEIGHT } from './pin-layout';

const SIZE = { width: 390, height: 700 };
const LEEDS = { lat: 53.8, lng: -1.55 };
const RUNS = { seed: 20270106, numRuns: 80, endOnFailure: true };

/** Points anywhere on a screen, some of them in tight knots. */
const scenes = fc
  .record({
    zoom: fc.double({ min: MIN_ZOOM, max: MAX_ZOOM, noNaN: true }),
    lat: fc.double({ min: 50, max: 60.8, noNaN: true }),
    spread: fc.constantFrom(1, 0.3, 0.01),
    spots: fc.array(
      fc.record({
        x: fc.integer({ min: 0, max: SIZE.width }),
        y: fc.integer({ min: 0, max: SIZE.height }),
        count: fc.oneof(fc.constant(1), fc.integer({ min: 2, max: 300_000 })),
        rentPcm: fc.integer({ min: 100_00, max: 10_000_00 }),
      }),
      { maxLength: 400, size: 'max' },
    ),
  })
  .map(({ zoom, lat, spread, spots }) => {
    const camera: Camera = { center: { lat, lng: -2 }, zoom };
    const points = spots.map(({ x, y, ...figures }, index): MapPoint => ({
      ...fromScreen({ x: x * spread, y: y * spread }, { camera, size: SIZE }),
      ...figures,
      id: figures.count === 1 ? `ad-${index}` : undefined,
    }));
    return { camera, points };
  });

describe('clusterPins', () => {
  it('never lets two pins overlap, at any zoom', async () => {
    await fc.assert(
      fc.property(scenes, ({ camera, points }) => {
        const boxes = clusterPins({ points, zoom: camera.zoom }).map((pin) => ({
          ...toScreen(pin, { camera, size: SIZE }),
          width: getPinWidth(pin),
        }));
        const overlapping = boxes.filter((box, index) =>
          boxes
            .slice(0, index)
            .some(
              (other) =>
                Math.abs(box.x - other.x) <
                  (box.width + other.width) / 2 - 0.01 &&
                Math.abs(box.y - other.y) < PIN_HEIGHT - 0.01,
            ),
        );
        expect(overlapping).toEqual([]);
      }),
      RUNS,
    );
  });

  it('puts each point under one pin, which adds their counts and shows the lowest rent', async () => {
    await fc.assert(
      fc.property(scenes, ({ camera, points }) => {
        const pins = clusterPins({ points, zoom: camera.zoom });
        const gathered = pins.flatMap((pin) => pin.points);
        expect(gathered).toHaveLength(points.length);
        expect(new Set(gathered).size).toBe(points.length);
        expect(new Set(pins.map(({ key }) => key)).size).toBe(pins.length);
        for (const pin of pins) {
          expect(pin.count).toBe(
            pin.points.reduce((sum, { count }) => sum + count, 0),
          );
          expect(pin.rentPcm).toBe(
            Math.min(...pin.points.map(({ rentPcm }) => rentPcm)),
          );
        }
      }),
      RUNS,
    );
  });

  it('stands each pin on one of its own points', async () => {
    await fc.assert(
      fc.property(scenes, ({ camera, points }) =>
        clusterPins({ points, zoom: camera.zoom }).every((pin) =>
          pin.points.some(
            ({ lat, lng }) => Math.hypot(lat - pin.lat, lng - pin.lng) < 1e-9,
          ),
        ),
      ),
      RUNS,
    );
  });

  it('parts two neighbours as the map closes in', () => {
    const points = [
      { ...LEEDS, count: 1, rentPcm: 650_00, id: 'south' },
      { ...LEEDS, lat: 53.803, count: 1, rentPcm: 500_00, id: 'north' },
    ];
    expect(clusterPins({ points, zoom: 11 })).toMatchObject([
      { count: 2, rentPcm: 500_00, adId: undefined },
    ]);
    expect(
      clusterPins({ points, zoom: 15 })
        .map(({ adId }) => adId)
        .sort(),
    ).toEqual(['north', 'south']);
  });
});

it.each([
  [999, '999'],
  [1000, '1k'],
  [9999, '9.9k'],
  [10_000, '10k'],
  [333_333, '333k'],
])('writes a count of %i as %s', (count, text) => {
  expect(formatPinCount(count)).toBe(text);
});
