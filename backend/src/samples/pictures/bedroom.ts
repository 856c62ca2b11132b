import {
  cushion,
  fairyLights,
  framedArt,
  pendant,
  pouffe,
  roundMirror,
  shelf,
} from './decor.ts';
import { bedsideTable, desk, legsUnder } from './furniture.ts';
import type { Scene } from './palettes.ts';
import {
  type Block,
  frontOf,
  project,
  solid,
  standAt,
  standOnFloor,
  topOf,
} from './perspective.ts';
import { floorPlant, smallPlant } from './plants.ts';
import {
  bareBrick,
  emptyRoom,
  floorboards,
  mouldings,
  onWall,
  panelling,
  rug,
  stripes,
  sunnyWindow,
} from './room.ts';
import {
  dropShadow,
  faded,
  group,
  IRON,
  line,
  plump,
  rect,
  repeat,
  shade,
  shape,
  tint,
  WHITE,
} from './svg.ts';

function headboard({ random, palette }: Scene, width: number): string {
  const left = -width / 2 - 5;
  const full = width + 10;
  const flutes = Math.round(full / 20);
  const velvet = shade(random.pick([palette.fabric, palette.linen]), 0.14);
  return random.pick([
    dropShadow([left, -112, full, 100]) +
      repeat(flutes, (index) =>
        plump(
          [left + (index * full) / flutes, -116, full / flutes - 0.3, 100],
          velvet,
          9,
        ),
      ),
    dropShadow([left, -108, full, 100]) +
      rect([left, -110, full, 100], shade(palette.wood, 0.12), 10) +
      plump([left + 6, -104, full - 12, 70], tint(palette.wood, 0.4), 6),
    line(
      `M${left + 3} 0V-100q0 -14 14 -14H${-left - 17}q14 0 14 14V0`,
      IRON,
      2.8,
    ) +
      repeat(flutes, (index) =>
        line(
          `M${left + ((index + 1) * full) / (flutes + 1)} -113V-50`,
          IRON,
          1.4,
        ),
      ),
  ]);
}

function bed(
  scene: Scene,
  { middle, width }: { middle: number; width: number },
): string {
  const { fabric, accent, linen, wood } = scene.palette;
  const [left, right] = [middle - width / 2, middle + width / 2];
  const frame: Block = { x: [left, right], y: [12, 28], z: [6, 190] };
  const duvet: Block = { x: [left, right], y: [26, 52], z: [78, 190] };
  const blanket: Block = {
    x: [left - 1, right + 1],
    y: [21, 53],
    z: [140, 174],
  };
  const pillowCount = width > 120 ? 2 : 1;
  const pillows = repeat(pillowCount, (index) => {
    const x = middle + (index - (pillowCount - 1) / 2) * (width / 2 - 3);
    return (
      standAt([x, 52, 16], plump([-33, -42, 66, 42], shade(linen, 0.05), 10)) +
      standAt([x, 51, 32], plump([-31, -32, 62, 33], WHITE, 11))
    );
  });
  const stitching = repeat(Math.floor(width / 12), (index) => {
    const x = left + 8 + index * 12;
    return line(
      `M${project([x, 54, 92])}L${project([x, 53, 190])}L${project([x, 24, 190])}`,
      tint(fabric, 0.6),
      3,
    );
  });
  const folds = repeat(4, (index) => {
    const x = left + ((index + scene.random.between(0.3, 0.7)) * width) / 4;
    return standAt(
      [x, 23, 191],
      shape('M0 -26Q1 -10 -4 0H3Q3 -14 0 -26', shade(fabric, 0.5)),
    );
  });
  return [
    standAt([middle, 0, 5], headboard(scene, width)),
    legsUnder(frame, wood),
    solid(frame, shade(wood, 0.12), 4),
    solid(
      { x: [left + 3, right - 3], y: [30, 49], z: [10, 100] },
      '#efeae2',
      14,
    ),
    pillows,
    standAt([middle - 17, 50, 48], cushion(scene, accent)),
    standAt(
      [middle + 17, 50, 56],
      group('scale(.85)', cushion(scene, shade(fabric, 0.08))),
    ),
    solid(duvet, fabric, 24),
    scene.random.chance(0.5) ? faded(0.4, stitching) : '',
    faded(
      0.14,
      folds,
      shape(topOf({ ...duvet, z: [90, 112] }), shade(fabric, 0.6)),
    ),
    shape(frontOf({ ...duvet, y: [23, 55] }), 'url(#plump)'),
    drape({ x: [left - 3, right + 3], y: [26, 55], z: [68, 94] }, WHITE),
    drape({ ...blanket, x: [left - 3, right + 3], y: [19, 55.5] }, accent),
  ].join('');
}

/** Cloth laid across the bed, which hangs down the side nearest the eye. */
function drape({ x, y, z }: Block, colour: string): string {
  const hang = `M${project([x[1], y[1], z[0]])}L${project([x[1] + 1, y[0], z[0]])}L${project([x[1] + 1, y[0], z[1]])}L${project([x[1], y[1], z[1]])}Z`;
  const top = topOf({ x, y, z });
  return (
    (x[1] < 60
      ? line(hang, shade(colour, 0.15), 6) + shape(hang, shade(colour, 0.15))
      : '') +
    line(top, colour, 7) +
    shape(top, colour)
  );
}

function aboveTheBed(scene: Scene): string {
  return scene.random.pick([
    () =>
      framedArt(scene, [
        [-52, -205, 48, 62],
        [4, -205, 48, 62],
      ]),
    () => framedArt(scene, [[-48, -208, 96, 66]]),
    () =>
      framedArt(scene, [
        [-68, -194, 40, 50],
        [-21, -210, 44, 66],
        [30, -186, 38, 42],
      ]),
    () =>
      group(
        'translate(-60 -168)',
        shelf(scene, { width: 120, isTrailing: true }),
      ),
    () => group('translate(0 -176)', roundMirror(33)),
  ])();
}

function bedBesideWindow(scene: Scene): string {
  return [
    sunnyWindow(scene, {
      left: 112,
      width: 104,
      sill: 78,
      dressing: 'curtains',
    }),
    standAt([-58, 0, 0], aboveTheBed(scene)),
    rug(scene, { x: [-175, 85], z: [85, 226] }),
    bedsideTable(scene, -168),
    bedsideTable(scene, 54),
    bed(scene, { middle: -58, width: 156 }),
    standOnFloor({ x: 186, z: 96, width: 44 }, floorPlant(scene)),
    scene.random.chance(0.5)
      ? standOnFloor({ x: 112, z: 190, width: 54 }, pouffe(scene.palette.paint))
      : '',
  ].join('');
}

function studyBedroom(scene: Scene): string {
  return [
    sunnyWindow(scene, { left: 52, width: 132, sill: 98, dressing: 'blind' }),
    standAt([-98, 0, 0], group('translate(0 6)', aboveTheBed(scene))),
    standAt([-200, 232, 0], fairyLights(220)),
    rug(scene, { x: [-20, 150], z: [120, 222] }),
    bedsideTable(scene, -6),
    desk(scene, 56),
    bed(scene, { middle: -100, width: 112 }),
    standOnFloor({ x: 208, z: 70, width: 44 }, floorPlant(scene)),
  ].join('');
}

function bedBetweenWindows(scene: Scene): string {
  const dressing = scene.random.pick(['blind', 'steel'] as const);
  return [
    sunnyWindow(scene, { left: 112, width: 76, sill: 104, dressing }),
    sunnyWindow(scene, { left: -186, width: 76, sill: 104, dressing }),
    onWall(aboveTheBed(scene)),
    rug(scene, { x: [-130, 140], z: [80, 228] }),
    bedsideTable(scene, -118),
    bedsideTable(scene, 120),
    bed(scene, { middle: 0, width: 166 }),
    standAt([170, 102, 2], smallPlant(scene)),
    standOnFloor({ x: -160, z: 110, width: 44 }, floorPlant(scene)),
    standOnFloor({ x: 176, z: 120, width: 54 }, pouffe(scene.palette.accent)),
  ].join('');
}

function bedByGlassWall(scene: Scene): string {
  return [
    sunnyWindow(scene, { left: 44, width: 190, sill: 14, dressing: 'steel' }),
    standAt([-100, 0, 0], aboveTheBed(scene)),
    rug(scene, { x: [-190, 50], z: [100, 226] }),
    bedsideTable(scene, 6),
    bed(scene, { middle: -102, width: 152 }),
    standOnFloor({ x: 196, z: 60, width: 44 }, floorPlant(scene)),
    standOnFloor({ x: 108, z: 130, width: 54 }, pouffe(scene.palette.accent)),
    standAt([100, 196, 110], pendant(scene.palette.accent)),
  ].join('');
}

const LAYOUTS = [bedBesideWindow, bedBetweenWindows, bedByGlassWall];

function drawWalls(scene: Scene, { isLoft }: { isLoft: boolean }): string {
  const covering = scene.random.pick([
    panelling,
    panelling,
    stripes,
    mouldings,
    isLoft ? bareBrick : () => '',
  ]);
  return emptyRoom(scene, {
    wallCovering: covering(scene),
    floor: floorboards(scene),
  });
}

export function drawBedroom(scene: Scene): string {
  const layout = LAYOUTS[scene.layout % LAYOUTS.length]!;
  return (
    drawWalls(scene, { isLoft: layout === bedByGlassWall }) + layout(scene)
  );
}

export function drawSingleBedroom(scene: Scene): string {
  return drawWalls(scene, { isLoft: false }) + studyBedroom(scene);
}
