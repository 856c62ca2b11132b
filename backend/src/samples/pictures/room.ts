import { drawView } from './outdoors.ts';
import type { Scene } from './palettes.ts';
import {
  floorPatch,
  outlineOf,
  project,
  sideOf,
  standAt,
  topOf,
} from './perspective.ts';
import {
  type Area,
  cropped,
  dropShadow,
  faded,
  HEIGHT,
  IRON,
  line,
  mix,
  oval,
  rect,
  repeat,
  shade,
  shape,
  tint,
  WHITE,
  WIDTH,
} from './svg.ts';

export const LEFT_WALL = -212;
const RIGHT_EDGE = 260;
const SPAN = RIGHT_EDGE - LEFT_WALL;
const CEILING = 244;
const DEPTH = 300;

/** Draws on the back wall, in centimetres from the middle of its foot. */
export function onWall(...parts: string[]): string {
  return standAt([0, 0, 0], ...parts);
}

/** Staggered bricks or tiles, each in a slightly different tone. */
export function courses(
  { random }: Pick<Scene, 'random'>,
  {
    area,
    size: [w, h],
    colour,
    joint,
  }: { area: Area; size: [number, number]; colour: string; joint: string },
): string {
  const pieces = repeat(Math.ceil(area[3] / h), (row) =>
    repeat(Math.ceil(area[2] / w) + 1, (column) =>
      rect(
        [(column - (row % 2) / 2) * w, row * h, w * 0.96, h * 0.9],
        random.pick([shade, tint])(colour, random.between(0, 0.09)),
      ),
    ),
  );
  return cropped(area, rect([0, 0, area[2], area[3]], joint), pieces);
}

export function panelling({ palette: { paint } }: Scene): string {
  return (
    rect([LEFT_WALL, -128, SPAN, 128], paint) +
    repeat(32, (index) =>
      rect([LEFT_WALL + index * 15, -128, 0.8, 128], shade(paint, 0.14)),
    ) +
    rect([LEFT_WALL, -128, SPAN, 7], 'url(#fall)') +
    rect([LEFT_WALL, -132, SPAN, 4.5], tint(paint, 0.15))
  );
}

export function stripes({ palette: { wall, paint } }: Scene): string {
  return repeat(24, (index) =>
    rect(
      [LEFT_WALL + index * 20, -CEILING, 9, CEILING],
      mix([wall, paint], 0.3),
    ),
  );
}

export function mouldings({ palette: { wall } }: Scene): string {
  return repeat(6, (index) => {
    const x = LEFT_WALL + 12 + index * 78;
    const frames = `M${x} -222h64v130h-64ZM${x} -78h64v52h-64Z`;
    return (
      line(frames, shade(wall, 0.13), 2.4) + line(frames, tint(wall, 0.16), 1.1)
    );
  });
}

export function bareBrick(scene: Scene): string {
  return courses(scene, {
    area: [LEFT_WALL, -CEILING, SPAN, CEILING],
    size: [24, 8.5],
    colour: '#bd7658',
    joint: '#d3ad94',
  });
}

export function floorboards({ random, palette: { wood } }: Scene): string {
  return repeat(30, (index) => {
    const x: [number, number] = [
      LEFT_WALL + index * 16,
      LEFT_WALL + index * 16 + 15.6,
    ];
    const joint = random.between(30, 220);
    return (
      shape(
        floorPatch({ x, z: [0, joint] }),
        tint(wood, random.between(0, 0.16)),
      ) +
      shape(
        floorPatch({ x, z: [joint + 0.8, DEPTH] }),
        tint(wood, random.between(0, 0.16)),
      )
    );
  });
}

export function chequeredFloor({ palette: { paint } }: Scene): string {
  return repeat(16 * 10, (index) => {
    const [column, row] = [index % 16, Math.floor(index / 16)];
    const [x, z] = [LEFT_WALL + column * 30, row * 30];
    return shape(
      floorPatch({ x: [x, x + 29.8], z: [z, z + 29.8] }),
      (column + row) % 2 ? '#f1ebdf' : tint(paint, 0.3),
    );
  });
}

export function emptyRoom(
  { palette: { wall, wood } }: Scene,
  { wallCovering, floor }: { wallCovering: string; floor: string },
): string {
  const x: [number, number] = [LEFT_WALL, LEFT_WALL];
  const z: [number, number] = [0, DEPTH];
  const across: [number, number] = [LEFT_WALL, RIGHT_EDGE];
  return [
    rect([0, 0, WIDTH, HEIGHT], shade(wood, 0.2)),
    floor,
    shape(floorPatch({ x: across, z: [0, 70] }), 'url(#fall)'),
    onWall(
      rect([LEFT_WALL, -CEILING, SPAN, CEILING], wall),
      wallCovering,
      rect([LEFT_WALL, -11, SPAN, 11], '#efe9de'),
      rect([LEFT_WALL, -CEILING, 150, CEILING], 'url(#corner)'),
      faded(0.55, rect([LEFT_WALL, -CEILING, SPAN, 46], 'url(#fall)')),
      rect([LEFT_WALL, -CEILING, SPAN, 6], '#f4efe6'),
    ),
    shape(topOf({ x: across, y: [0, CEILING], z }), '#e6e0d6'),
    shape(sideOf({ x, y: [0, CEILING], z }), tint(wall, 0.1)),
    shape(sideOf({ x, y: [0, 11], z }), WHITE),
    shape(sideOf({ x, y: [CEILING - 6, CEILING], z }), WHITE),
  ].join('');
}

function curtain([x, y, w, h]: Area, colour: string): string {
  return (
    dropShadow([x, y, w, h]) +
    repeat(4, (index) => {
      const fold: Area = [x + (index * w) / 4, y, w / 4 + 0.3, h + (index % 2)];
      return rect(fold, colour, 2) + faded(0.55, rect(fold, 'url(#turned)', 2));
    })
  );
}

export type Opening = {
  left: number;
  width: number;
  sill: number;
  dressing: 'curtains' | 'blind' | 'steel';
};

const WINDOW_HEAD = 216;

/** A window with its view, and the sun that it lets fall on the floor. */
export function sunnyWindow(
  { random, palette }: Scene,
  { left, width, sill, dressing }: Opening,
): string {
  const [top, height] = [-WINDOW_HEAD, WINDOW_HEAD - sill];
  const columns = Math.max(2, Math.round(width / 52));
  const pane = width / columns;
  const frame = dressing === 'steel' ? IRON : WHITE;
  const surround: Area = [left - 5, top - 5, width + 10, height + 10];
  const cloth = random.pick([
    palette.linen,
    tint(palette.accent, 0.25),
    palette.linen,
  ]);
  const dressings = {
    steel: '',
    blind: repeat(3, (index) =>
      rect(
        [left - 6, top + 6 - index * 7, width + 12, 12],
        shade(cloth, 0.1 - index * 0.05),
        2,
      ),
    ),
    curtains:
      line(`M${left - 29} ${top - 11}h${width + 58}`, IRON, 1.6) +
      curtain([left - 25, top - 13, 30, WINDOW_HEAD + 8], cloth) +
      curtain([left + width - 5, top - 13, 30, WINDOW_HEAD + 8], cloth),
  };
  const sunlight = repeat(columns * 2, (index) => {
    const x = left + (index % columns) * pane;
    const near = index < columns ? 36 : 142;
    const [from, to] = [x - near * 0.5, x - (near + 98) * 0.5];
    return shape(
      outlineOf([
        [from, 0, near],
        [from + pane - 5, 0, near],
        [to + pane - 5, 0, near + 98],
        [to, 0, near + 98],
      ]),
      'url(#sunbeam)',
    );
  });
  return (
    onWall(
      oval([left - 130, top - 70, width + 260, height + 170], 'url(#daylight)'),
      dropShadow(surround),
      rect(surround, frame),
      cropped([left, top, width, height], drawView({ random, width, height })),
      faded(0.6, rect([left, top, width, 8], 'url(#fall)')),
      repeat(columns - 1, (index) =>
        rect([left + (index + 1) * pane - 1, top, 2, height], frame),
      ),
      rect([left, top + height * 0.46, width, 3], frame),
      rect([left - 8, 6 - sill, width + 16, 8], 'url(#fall)'),
      rect([left - 9, 2 - sill, width + 18, 4.5], WHITE, 1),
      dressings[dressing],
    ) + sunlight
  );
}

export function rug(
  { random, palette }: Scene,
  {
    x: [left, right],
    z: [back, front],
  }: { x: [number, number]; z: [number, number] },
): string {
  const thread = random.pick([palette.paint, palette.accent]);
  function inset(by: number): string {
    return floorPatch({
      x: [left + by, right - by],
      z: [back + by, front - by],
    });
  }
  const step = (right - left - 36) / 14;
  const zigzags = repeat(5, (row) => {
    const z = back + 26 + (row * (front - back - 66)) / 4;
    const course = repeat(
      15,
      (index) =>
        `${index ? 'L' : 'M'}${project([left + 18 + index * step, 0, z + ((index + row) % 2) * 16])}`,
    );
    return line(course, thread, 2.5);
  });
  return (
    line(inset(0), shade(palette.linen, 0.2), 5) +
    shape(inset(0), palette.linen) +
    faded(0.7, line(inset(8), thread, 5)) +
    faded(0.5, random.chance(0.6) ? zigzags : shape(inset(20), thread))
  );
}
