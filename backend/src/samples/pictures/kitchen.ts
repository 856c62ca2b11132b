import { jars, mug, pendant, shelf } from './decor.ts';
import { chair, door, legsUnder } from './furniture.ts';
import { pickColour, type Scene } from './palettes.ts';
import {
  type Block,
  floorShadow,
  solid,
  standAt,
  standOnFloor,
} from './perspective.ts';
import { floorPlant, flowers, smallPlant } from './plants.ts';
import {
  chequeredFloor,
  courses,
  emptyRoom,
  floorboards,
  LEFT_WALL,
  sunnyWindow,
} from './room.ts';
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
  turned,
  WHITE,
} from './svg.ts';

const WORKTOP = 90;

function crockery(scene: Scene): string {
  const colour = pickColour(scene);
  return repeat(3, (index) =>
    turned(
      `M-10 ${-6 - index * 3}h20q-2 6 -6 6h-8q-4 0 -6 -6`,
      index % 2 ? WHITE : colour,
    ),
  );
}

function mugs(scene: Scene): string {
  return repeat(2, (index) =>
    group(`translate(${index * 13 - 7})`, mug(pickColour(scene))),
  );
}

function cooker({ palette }: Scene): string {
  return [
    plump([0, -86, 62, 78], '#e9e5dc', 1),
    repeat(5, (index) => oval([7 + index * 11, -82, 4.5, 4.5], IRON)),
    plump([7, -60, 48, 38], IRON, 3),
    line('M8 -68H54', BRASS, 2),
    plump([33, -70, 15, 30], palette.accent, 1),
    line('M34 -47H47M34 -44H47', WHITE, 0.8),
  ].join('');
}

function units(scene: Scene): string {
  const { paint, wood, accent, fabric } = scene.palette;
  const run: Block = { x: [LEFT_WALL, 150], y: [8, 86], z: [0, 58] };
  const fronts = [
    door([0, -86, 52, 78], paint),
    group('translate(52)', cooker(scene)),
    repeat(3, (index) => door([114, -86 + index * 26, 66, 26], paint)),
    repeat(2, (index) => door([180 + index * 42, -64, 42, 56], paint)),
    repeat(2, (index) => door([264 + index * 49, -86, 49, 78], paint)),
  ];
  const casserole =
    turned('M-13 -13H13V-3q0 3 -3 3H-10q-3 0 -3 -3Z', fabric) +
    shape('M-14 -13Q0 -21 14 -13Z', shade(fabric, 0.15)) +
    rect([-2.5, -20, 5, 3], IRON, 1);
  const kettle =
    line('M-6 -16Q0 -29 6 -16M7 -7L14 -14', IRON, 1.6) +
    turned('M-10 0Q-11 -18 0 -18Q11 -18 10 0Z', accent);
  return [
    floorShadow(run),
    solid({ ...run, y: [0, 8], z: [0, 52] }, shade(paint, 0.45)),
    solid(run, paint),
    standAt([LEFT_WALL, 0, 58], ...fronts),
    solid(
      { ...run, y: [86, WORKTOP], z: [0, 61] },
      scene.random.pick([wood, '#f0ece4']),
    ),
    solid({ x: [-157, -101], y: [WORKTOP, WORKTOP + 1], z: [8, 54] }, IRON),
    standAt(
      [10, WORKTOP, 10],
      line('M0 0V-26a8 8 0 0 1 16 0v4M-7 0V-6M7 0V-6', BRASS, 2.2),
    ),
    solid({ x: [-28, 48], y: [66, WORKTOP + 1], z: [20, 63] }, WHITE, 5),
    standAt([-132, WORKTOP + 1, 32], casserole),
    standAt([-66, WORKTOP, 26], kettle),
    standAt([-188, WORKTOP, 20], smallPlant(scene)),
    standAt(
      [112, WORKTOP, 6],
      rect([0, -32, 22, 32], shade(wood, 0.12), 5),
      rect([8, -42, 6, 12], shade(wood, 0.12), 3),
    ),
    standAt([98, WORKTOP, 22], jars(scene)),
  ].join('');
}

function fridge(colour: string): string {
  const body: Block = { x: [160, 222], y: [4, 168], z: [4, 60] };
  return (
    floorShadow(body) +
    solid(body, shade(colour, 0.1), 12) +
    standAt(
      [158, 0, 62],
      plump([0, -171, 66, 56], colour, 8),
      plump([0, -114, 66, 110], colour, 6),
      line('M8 -124h16M8 -104h16', '#dfe2e6', 3),
      group('rotate(4)', rect([24, -160, 15, 19], WHITE)),
    )
  );
}

function diningTable(scene: Scene, x: number): string {
  const { wood, fabric } = scene.palette;
  const top: Block = { x: [x - 56, x + 56], y: [68, 72], z: [140, 200] };
  return [
    legsUnder(top, wood),
    solid(top, wood, 4),
    standAt([x, 72, 165], flowers(scene)),
    repeat(2, (index) =>
      standOnFloor(
        { x: x - 28 + index * 56, z: 216, width: 44 },
        group('scale(.88)', chair(fabric)),
      ),
    ),
  ].join('');
}

export function drawKitchen(scene: Scene): string {
  const { palette, random } = scene;
  const hasTable = scene.layout % 2 === 0;
  const tiles = courses(scene, {
    area: [LEFT_WALL, -146, 366, 58],
    size: random.pick([
      [18, 8],
      [11, 11],
    ]),
    colour: random.pick([WHITE, palette.linen]),
    joint: '#d9d2c6',
  });
  const hood =
    shape('M-14 -244H14V-190L36 -166H-36L-14 -190Z', '#ece8e0') +
    shape('M-14 -244H14V-190L36 -166H-36L-14 -190Z', 'url(#turned)') +
    rect([-37, -167, 74, 6], palette.wood, 1) +
    oval([-50, -168, 100, 70], 'url(#glow)');
  const things = [crockery, jars, mugs, smallPlant];
  return [
    emptyRoom(scene, {
      wallCovering: tiles,
      floor: (hasTable ? floorboards : chequeredFloor)(scene),
    }),
    sunnyWindow(scene, { left: -48, width: 112, sill: 112, dressing: 'blind' }),
    standAt([-129, 0, 4], hood),
    standAt([82, 160, 0], shelf(scene, { width: 66, things })),
    standAt([82, 196, 0], shelf(scene, { width: 66, things })),
    standAt([46, 110, 3], smallPlant(scene)),
    units(scene),
    fridge(random.pick([palette.accent, palette.linen])),
    hasTable ? '' : standAt([192, 170, 30], smallPlant(scene)),
    hasTable
      ? diningTable(scene, 118) +
        standAt([156, 196, 170], pendant(palette.fabric))
      : standOnFloor(
          { x: -150, z: 170, width: 44 },
          group('scale(.75)', floorPlant(scene)),
        ),
  ].join('');
}
