import { cushion, mug, tableLamp } from './decor.ts';
import type { Scene } from './palettes.ts';
import {
  type Block,
  floorShadow,
  solid,
  standAt,
  standOnFloor,
} from './perspective.ts';
import { smallPlant } from './plants.ts';
import {
  BRASS,
  group,
  IRON,
  line,
  oval,
  plump,
  rect,
  repeat,
  shade,
  shape,
  tint,
} from './svg.ts';

/** Four legs and a shadow for whatever fills the block. */
export function legsUnder(block: Block, colour: string): string {
  const { x, y, z } = block;
  const leg = shape(`M-2.2 ${-y[0]}h4.4L1.3 0h-2.6Z`, shade(colour, 0.3));
  return (
    floorShadow(block) +
    repeat(4, (index) =>
      standAt(
        [index % 2 ? x[1] - 5 : x[0] + 5, 0, index < 2 ? z[0] + 4 : z[1] - 3],
        leg,
      ),
    )
  );
}

export function bedsideTable(scene: Scene, x: number): string {
  const { wood } = scene.palette;
  const block: Block = { x: [x - 20, x + 20], y: [20, 52], z: [3, 38] };
  const drawers = repeat(
    2,
    (index) =>
      rect([-17.5, -49.5 + index * 14, 35, 13], shade(wood, 0.1), 1) +
      oval([-1.5, -44.5 + index * 14, 3, 3], IRON),
  );
  return (
    legsUnder(block, wood) +
    solid(block, wood, 3) +
    standAt([x, 0, 38], drawers) +
    standAt([x, 52, 20], tableLamp(scene))
  );
}

export function chair(colour: string): string {
  return (
    line(
      'M-14 -44L-20 0M14 -44L20 0M-9 -44L-12 -7M9 -44L12 -7',
      '#8a6240',
      2.4,
    ) +
    plump([-22, -49, 44, 7], shade(colour, 0.12), 3.5) +
    plump([-20, -84, 40, 38], colour, 13)
  );
}

export function desk(scene: Scene, left: number): string {
  const { wood, accent } = scene.palette;
  const top: Block = { x: [left, left + 112], y: [70, 74], z: [4, 58] };
  const laptop =
    rect([-16, -22, 32, 21], IRON, 1.5) +
    plump([-14.6, -20.6, 29.2, 18], '#a9d2ec', 0.5) +
    shape('M-16 -1.5H16L19 1H-19Z', '#cfd2d6');
  return [
    legsUnder(top, wood),
    solid(top, tint(wood, 0.1), 3),
    standAt([left + 48, 74, 30], laptop),
    standAt([left + 18, 74, 38], mug(accent)),
    standAt([left + 95, 74, 24], smallPlant(scene)),
    standOnFloor({ x: left + 62, z: 92, width: 46 }, chair(accent)),
  ].join('');
}

/** With one seat, it is an armchair. */
export function sofa(
  scene: Scene,
  {
    middle,
    back,
    seats,
    colour,
  }: { middle: number; back: number; seats: number; colour: string },
): string {
  const { wood, accent, linen, paint } = scene.palette;
  const [left, right] = [middle - seats * 30, middle + seats * 30];
  const front = back + 82;
  const base: Block = {
    x: [left - 13, right + 13],
    y: [15, 29],
    z: [back, front],
  };
  function arm(x: number): string {
    return solid(
      { x: [x - 5, x + 5], y: [19, 58], z: [back + 6, front] },
      shade(colour, 0.05),
      20,
    );
  }
  const backCushions = repeat(seats, (index) =>
    group(
      `translate(${index * 60})`,
      plump([0.4, -90, 59.2, 52], colour, 9),
      repeat(2, (at) =>
        oval([18 + at * 21, -72, 2.4, 2.4], shade(colour, 0.25)),
      ),
    ),
  );
  const seatCushions = repeat(seats, (index) =>
    solid(
      {
        x: [left + index * 60 + 3, left + index * 60 + 57],
        y: [32, 42],
        z: [back + 22, front],
      },
      colour,
      14,
    ),
  );
  const scatter =
    seats === 1
      ? standAt([middle, 44, back + 36], cushion(scene, linen))
      : standAt([left + 46, 44, back + 30], cushion(scene, linen)) +
        standAt([left + 20, 44, back + 38], cushion(scene, accent)) +
        standAt([right - 22, 44, back + 36], cushion(scene, tint(paint, 0.2)));
  return [
    legsUnder(base, wood),
    standAt(
      [left, 0, back + 6],
      plump([-9, -82, seats * 60 + 18, 62], shade(colour, 0.18), 9),
    ),
    solid(base, shade(colour, 0.16), 8),
    standAt([left, 0, back + 20], backCushions),
    seatCushions,
    scatter,
    arm(left - 9),
    arm(right + 9),
  ].join('');
}

/** A cupboard door or drawer front, with its knob. */
export function door(
  [x, y, w, h]: [number, number, number, number],
  colour: string,
): string {
  return (
    rect([x, y, w, h], shade(colour, 0.25)) +
    rect([x + 0.5, y + 0.5, w - 1, h - 1], colour, 0.6) +
    rect([x + 5, y + 5, w - 10, h - 10], shade(colour, 0.08)) +
    rect([x + w / 2 - 6, y + 2, 12, 1.6], BRASS, 0.8)
  );
}
