import { fromScreen, toScreen, type Viewport } from './camera';
import { getPinWidth, PIN_HEIGHT } from './pin-layout';
import { revealPin } from './reveal-pin';

const viewport: Viewport = {
  camera: { center: { lat: 53.8, lng: -1.55 }, zoom: 14 },
  size: { width: 390, height: 680 },
};
const TEXT = { count: 1, rentPcm: 650_00 };
const HALF_WIDTH = getPinWidth(TEXT) / 2;

it('leaves the map still when the pin is clear of the card', () => {
  const pin = { ...TEXT, ...fromScreen({ x: 195, y: 399 }, viewport) };
  expect(revealPin({ pin, viewport })).toBeUndefined();
});

it.each([
  ['behind the card', { x: 100, y: 600 }, { x: 100, y: 400 }],
  ['at the left edge', { x: 0, y: 200 }, { x: HALF_WIDTH, y: 200 }],
  [
    'in the top right corner',
    { x: 390, y: 0 },
    { x: 390 - HALF_WIDTH, y: PIN_HEIGHT / 2 },
  ],
])('brings a pin %s just into view', (_, from, to) => {
  const pin = { ...TEXT, ...fromScreen(from, viewport) };
  const camera = revealPin({ pin, viewport })!;
  const { x, y } = toScreen(pin, { ...viewport, camera });
  expect(x).toBeCloseTo(to.x);
  expect(y).toBeCloseTo(to.y);
});
