import type { Pixel, Size } from '../camera';
import { type LabelText, SYMBOL_PIXELS } from './paint-label';

/** The room kept between one name and the next. */
const NAME_GAP = 10;
const HALF_PIN = 16;
const LARGE_NAME_HEIGHT = 21;

/** Centred on x and y. */
type Box = Pixel & Size;

function isClear({
  box,
  of,
  gap = 0,
}: {
  box: Box;
  of: Box[];
  gap?: number;
}): boolean {
  return of.every(
    (other) =>
      Math.abs(box.x - other.x) >= (box.width + other.width) / 2 + gap ||
      Math.abs(box.y - other.y) >= (box.height + other.height) / 2 + gap,
  );
}

/** Where a name may stand, from its point, best first. */
function listOffsets({ width, height, style }: LabelText): Pixel[] {
  if (!style.hasSymbol) {
    const clearOfPin = height / 2 + HALF_PIN + 1;
    const steps = [0, height / 2, height / 2 + HALF_PIN / 2, clearOfPin];
    // A city is large enough for its name to move further and still be on it.
    if (style.color === 'cityText' && height > LARGE_NAME_HEIGHT)
      steps.push(clearOfPin + 12, clearOfPin + 24, clearOfPin + 36);
    return steps.flatMap((y) => [
      { x: 0, y },
      { x: 0, y: -y },
    ]);
  }
  const beside = (width + SYMBOL_PIXELS) / 2;
  const below = (height + SYMBOL_PIXELS) / 2;
  return [
    { x: beside, y: 0 },
    { x: -beside, y: 0 },
    { x: 0, y: below },
    { x: 0, y: -below },
  ];
}

/** Finds room for labels one at a time, so the most important must come first. */
export class LabelPlacer {
  private readonly obstacles: Box[];
  private readonly names: Box[] = [];

  constructor(pins: Box[]) {
    this.obstacles = [...pins];
  }

  /** With no `offset`, there is room for the symbol and not for the name. */
  place({
    at,
    text,
  }: {
    at: Pixel;
    text: LabelText;
  }): { offset?: Pixel } | undefined {
    const { obstacles, names } = this;
    const { width, height, style } = text;
    const symbol = {
      x: at.x,
      y: at.y,
      width: SYMBOL_PIXELS,
      height: SYMBOL_PIXELS,
    };
    if (
      style.hasSymbol &&
      !isClear({ box: symbol, of: [...obstacles, ...names] })
    )
      return undefined;

    function toBox({ x, y }: Pixel): Box {
      return { x: at.x + x, y: at.y + y, width, height };
    }
    const offset = listOffsets(text).find(
      (candidate) =>
        isClear({ box: toBox(candidate), of: obstacles }) &&
        isClear({
          box: toBox(candidate),
          of: names,
          gap: style.hasSymbol ? NAME_GAP / 2 : NAME_GAP,
        }),
    );
    if (offset) names.push(toBox(offset));
    if (style.hasSymbol) obstacles.push(symbol);
    return offset || style.hasSymbol ? { offset } : undefined;
  }
}
