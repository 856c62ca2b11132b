import {
  bookPile,
  floorLamp,
  framedArt,
  mug,
  pendant,
  pouffe,
  roundMirror,
  shelf,
} from './decor.ts';
import { door, sofa } from './furniture.ts';
import type { Scene } from './palettes.ts';
import { solid, standAt, standOnFloor } from './perspective.ts';
import { floorPlant, flowers, smallPlant } from './plants.ts';
import {
  bareBrick,
  emptyRoom,
  floorboards,
  mouldings,
  onWall,
  panelling,
  rug,
  sunnyWindow,
} from './room.ts';
import {
  group,
  IRON,
  line,
  oval,
  rect,
  repeat,
  shade,
  shape,
  tint,
  WHITE,
} from './svg.ts';

function coffeeTable(scene: Scene, x: number): string {
  const { wood, accent } = scene.palette;
  return standOnFloor(
    { x, z: 182, width: 84 },
    line('M-28 -32L-36 2M28 -32L36 2M2 -32V-7', shade(wood, 0.4), 3),
    oval([-48, -41, 96, 19], shade(wood, 0.25)),
    oval([-48, -44, 96, 19], wood),
    group('translate(-20 -33)', bookPile(scene)),
    group('translate(32 -35)', flowers(scene)),
    group('translate(8 -31) scale(.8)', mug(accent)),
  );
}

function sofaUnderPictures(scene: Scene): string {
  const { fabric, paint } = scene.palette;
  return [
    sunnyWindow(scene, {
      left: 108,
      width: 108,
      sill: 72,
      dressing: 'curtains',
    }),
    onWall(
      framedArt(scene, [
        [-132, -196, 42, 54],
        [-83, -212, 58, 74],
        [-18, -208, 44, 34],
        [-18, -168, 34, 32],
      ]),
    ),
    rug(scene, { x: [-150, 100], z: [84, 228] }),
    standOnFloor({ x: -182, z: 34, width: 40 }, floorLamp(scene)),
    sofa(scene, { middle: -48, back: 8, seats: 3, colour: fabric }),
    standOnFloor({ x: 178, z: 80, width: 44 }, floorPlant(scene)),
    coffeeTable(scene, -30),
    standOnFloor({ x: 96, z: 186, width: 54 }, pouffe(paint)),
  ].join('');
}

function fireplace(scene: Scene): string {
  const flames = repeat(3, (index) =>
    group(
      `translate(0 -12) scale(${1 - index * 0.28})`,
      shape(
        'M-15 0Q-22 -14 -11 -25Q-9 -17 -5 -18Q-6 -30 3 -39Q3 -26 10 -21Q12 -24 13 -27Q22 -12 15 0Z',
        ['#e8703a', '#f6a840', '#ffe29a'][index]!,
      ),
    ),
  );
  return [
    rect([-56, -108, 112, 108], '#f1ece2'),
    rect([-56, -106, 112, 10], 'url(#fall)'),
    rect([-63, -113, 126, 7], WHITE, 1.5),
    rect([-41, -88, 82, 88], scene.palette.paint),
    shape('M-29 0V-50a29 29 0 0 1 58 0V0Z', '#26222a'),
    oval([-48, -70, 96, 90], 'url(#glow)'),
    flames,
    line('M-21 -10H21M-19 -4H19M-14 -14V0M0 -14V0M14 -14V0', IRON, 2.4),
    group('translate(-44 -113)', smallPlant(scene)),
    group('translate(44 -113)', bookPile(scene)),
    group('translate(0 -168)', roundMirror(36)),
  ].join('');
}

function fireside(scene: Scene): string {
  const { fabric, accent, paint } = scene.palette;
  return [
    sunnyWindow(scene, { left: 112, width: 100, sill: 84, dressing: 'blind' }),
    repeat(3, (index) =>
      standAt([-200, 122 + index * 38, 0], shelf(scene, { width: 116 })),
    ),
    solid({ x: [-204, -84], y: [0, 78], z: [0, 30] }, paint),
    standAt(
      [-204, 0, 30],
      repeat(3, (index) => door([index * 40, -76, 40, 68], paint)),
    ),
    solid({ x: [-72, 72], y: [0, 244], z: [0, 22] }, tint(paint, 0.12)),
    standAt([0, 0, 22], fireplace(scene)),
    rug(scene, { x: [-120, 130], z: [90, 228] }),
    standOnFloor({ x: 212, z: 40, width: 44 }, floorPlant(scene)),
    sofa(scene, { middle: -122, back: 70, seats: 1, colour: fabric }),
    sofa(scene, { middle: 138, back: 70, seats: 1, colour: accent }),
    coffeeTable(scene, 14),
  ].join('');
}

function sofaWithAView(scene: Scene): string {
  const { fabric, accent } = scene.palette;
  return [
    sunnyWindow(scene, { left: -92, width: 270, sill: 50, dressing: 'steel' }),
    onWall(framedArt(scene, [[-186, -200, 62, 82]])),
    rug(scene, { x: [-110, 160], z: [100, 230] }),
    standOnFloor({ x: 208, z: 36, width: 40 }, floorLamp(scene)),
    standOnFloor({ x: -140, z: 56, width: 44 }, floorPlant(scene)),
    sofa(scene, { middle: 36, back: 26, seats: 3, colour: fabric }),
    coffeeTable(scene, 44),
    standOnFloor({ x: -82, z: 180, width: 54 }, pouffe(accent)),
    standAt([40, 200, 130], pendant(accent)),
  ].join('');
}

const LAYOUTS = [sofaUnderPictures, fireside, sofaWithAView];

export function drawLivingRoom(scene: Scene): string {
  const layout = LAYOUTS[scene.layout % LAYOUTS.length]!;
  const covering = scene.random.pick([
    layout === sofaWithAView ? bareBrick : panelling,
    mouldings,
    () => '',
  ]);
  return (
    emptyRoom(scene, {
      wallCovering: covering(scene),
      floor: floorboards(scene),
    }) + layout(scene)
  );
}
