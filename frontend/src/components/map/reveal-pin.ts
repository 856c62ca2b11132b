import type { Point } from '@flatshare/contract';
import { type Camera, fromScreen, toScreen, type Viewport } from './camera';
import { getPinWidth, PIN_HEIGHT, type PinText } from './pin-layout';

/** How much of the bottom of the map the card and its buttons cover. */
const CARD_CLEARANCE = 280;

/** The smallest move that shows the whole pin above its card, if one is needed. */
export function revealPin({
  pin,
  viewport,
}: {
  pin: Point & PinText;
  viewport: Viewport;
}): Camera | undefined {
  const { width, height } = viewport.size;
  const { x, y } = toScreen(pin, viewport);
  const halfWidth = getPinWidth(pin) / 2;
  const lowest = Math.max(height / 3, height - CARD_CLEARANCE);
  const right = x - Math.max(halfWidth, Math.min(x, width - halfWidth));
  const down = y - Math.max(PIN_HEIGHT / 2, Math.min(y, lowest));
  if (right === 0 && down === 0) return undefined;
  const middle = { x: width / 2 + right, y: height / 2 + down };
  return { ...viewport.camera, center: fromScreen(middle, viewport) };
}
