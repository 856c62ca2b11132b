import { framedArt, jars, pendant, roundMirror } from './decor.ts';
import { door, legsUnder } from './furniture.ts';
import type { Scene } from './palettes.ts';
import { type Block, solid, standAt, standOnFloor } from './perspective.ts';
import { floorPlant, smallPlant, trailingPlant } from './plants.ts';
import {
  chequeredFloor,
  courses,
  emptyRoom,
  LEFT_WALL,
  onWall,
  rug,
  sunnyWindow,
} from './room.ts';
import {
  BRASS,
  group,
  line,
  oval,
  plump,
  rect,
  repeat,
  shape,
  tint,
  turned,
  WHITE,
} from './svg.ts';

function towel(colour: string): string {
  return (
    plump([-14, 0, 28, 40], colour, 2.5) +
    line('M-13 31H13M-13 34.5H13', WHITE, 1)
  );
}

function rollTopBath({ random, palette }: Scene): string {
  const tub = 'M-86 -62H86Q82 -12 54 -11H-54Q-82 -12 -86 -62Z';
  return [
    line('M0 -60V-92a9 9 0 0 1 18 0v5M-8 -74H8', BRASS, 2.6),
    line('M-50 -14Q-52 -4 -59 -1M50 -14Q52 -4 59 -1', BRASS, 6),
    turned(tub, random.pick([WHITE, palette.fabric])),
    shape(tub, 'url(#plump)'),
    oval([-91, -73, 182, 22], '#fff'),
    oval([-82, -70, 164, 14], '#cfe4e8'),
    repeat(14, (index) =>
      oval([-66 + index * 6, random.between(-73, -67), 11, 9], '#fff'),
    ),
    group('translate(48 -57)', towel(palette.accent)),
  ].join('');
}

function washstand(scene: Scene): string {
  const { wood } = scene.palette;
  const cabinet: Block = { x: [-178, -78], y: [24, 78], z: [2, 48] };
  return [
    standAt([-128, 166, 0], roundMirror(36)),
    legsUnder(cabinet, wood),
    solid(cabinet, wood),
    standAt(
      [-178, 0, 48],
      repeat(2, (index) => door([0, -78 + index * 27, 100, 27], wood)),
    ),
    solid({ x: [-180, -76], y: [78, 81], z: [0, 50] }, WHITE),
    standAt(
      [-128, 81, 26],
      line('M0 0V-26q0 -6 7 -6t7 6', BRASS, 2.2),
      turned('M-24 -14H24Q22 0 10 0H-10Q-22 0 -24 -14', '#fff'),
    ),
    standAt([-166, 81, 22], smallPlant(scene)),
    standAt([-90, 81, 26], group('scale(.7)', jars(scene))),
  ].join('');
}

export function drawBathroom(scene: Scene): string {
  const { palette, random } = scene;
  const tiles =
    courses(scene, {
      area: [LEFT_WALL, -124, 480, 124],
      size: random.pick([
        [20, 9],
        [13, 13],
      ]),
      colour: palette.paint,
      joint: tint(palette.paint, 0.5),
    }) + rect([LEFT_WALL, -127, 480, 4], WHITE);
  return [
    emptyRoom(scene, { wallCovering: tiles, floor: chequeredFloor(scene) }),
    sunnyWindow(scene, { left: 34, width: 112, sill: 112, dressing: 'blind' }),
    onWall(framedArt(scene, [[174, -202, 46, 58]])),
    standAt([-42, 104, 2], line('M-20 2H20', BRASS, 2), towel(palette.linen)),
    standAt(
      [2, 196, 20],
      line('M-7 -12L0 -50L7 -12', palette.wood, 0.7),
      trailingPlant(scene),
    ),
    standAt([-66, 184, 20], group('scale(.7)', pendant(BRASS))),
    washstand(scene),
    rug(scene, { x: [10, 140], z: [130, 206] }),
    standOnFloor({ x: 214, z: 40, width: 44 }, floorPlant(scene)),
    standOnFloor({ x: 84, z: 84, width: 130 }, rollTopBath(scene)),
  ].join('');
}
