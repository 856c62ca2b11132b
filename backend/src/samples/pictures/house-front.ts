import { drawSky } from './outdoors.ts';
import type { Scene } from './palettes.ts';
import { foliage } from './plants.ts';
import { courses } from './room.ts';
import {
  type Area,
  BRASS,
  faded,
  group,
  HEIGHT,
  IRON,
  line,
  oval,
  plump,
  rect,
  repeat,
  shade,
  shape,
  tint,
  WHITE,
  WIDTH,
} from './svg.ts';

const GROUND = 700;
const HOUSE_WIDTH = 430;
const STONE = '#efe7d6';
const SLATE = '#566073';
const BRICKS = ['#b9644a', '#d3ae78', '#a85a48', '#c9946a'];
const RENDERS = ['#f2c9bd', '#bcd8dc', '#f4e0a5', '#c5dbbf', '#d5cbe6'];
const DOORS = ['#27496d', '#c2453a', '#2f6b5c', '#e6b23f', '#33363d'];

function glazing({ random }: Scene, [x, y, w, h]: Area): string {
  return [
    rect([x - 5, y - 5, w + 10, h + 10], WHITE),
    plump([x, y, w, h], random.chance(0.35) ? '#f8d88f' : '#6f93ae', 0),
    faded(
      0.7,
      shape(
        `M${x} ${y}h${w * 0.32}q0 ${h * 0.5} ${-w * 0.32} ${h * 0.8}ZM${x + w} ${y}h${-w * 0.32}q0 ${h * 0.5} ${w * 0.32} ${h * 0.8}Z`,
        WHITE,
      ),
    ),
    rect([x, y, w, 16], 'url(#fall)'),
    line(`M${x} ${y + h / 2}h${w}M${x + w / 2} ${y}v${h}`, WHITE, 3.5),
  ].join('');
}

function windowBox({ random, palette }: Scene, [x, y, w]: Area): string {
  const blooms = repeat(26, (index) =>
    oval(
      [
        x - 4 + random.between(0, w - 4),
        y - random.between(6, 19),
        index < 16 ? 15 : 8,
        index < 16 ? 13 : 8,
      ],
      index < 16
        ? random.pick(['#4c8a5c', '#6aa368'])
        : random.pick([palette.accent, '#e8728a', WHITE]),
    ),
  );
  return blooms + rect([x - 2, y - 1, w + 4, 13], IRON, 2);
}

function sashWindow(scene: Scene, [x, y, w, h]: Area): string {
  return [
    shape(`M${x - 14} ${y - 24}h${w + 28}l-6 20h${-w - 16}Z`, STONE),
    glazing(scene, [x, y, w, h]),
    rect([x - 10, y + h + 12, w + 20, 14], 'url(#fall)'),
    rect([x - 12, y + h + 4, w + 24, 9], STONE),
    scene.random.chance(0.5) ? windowBox(scene, [x, y + h - 6, w, 0]) : '',
  ].join('');
}

function frontDoor({ random }: Scene): string {
  const colour = random.pick(DOORS);
  return [
    shape('M-58 0V-178a58 58 0 0 1 116 0V0Z', STONE),
    shape('M-42 -180a42 42 0 0 1 84 0Z', '#f8d88f'),
    line('M0 -180V-222M0 -180L-30 -210M0 -180L30 -210', STONE, 3),
    plump([-42, -174, 84, 160], colour, 0),
    repeat(4, (index) =>
      rect(
        [-32 + (index % 2) * 36, index < 2 ? -162 : -80, 28, 56],
        shade(colour, 0.2),
        2,
      ),
    ),
    rect([-13, -98, 26, 7], BRASS, 2),
    oval([28, -99, 8, 8], BRASS),
    rect([-62, -16, 124, 9], tint(STONE, 0.3)),
    rect([-70, -8, 140, 9], shade(STONE, 0.1)),
  ].join('');
}

function terracedHouse(
  scene: Scene,
  { colour, isBrick }: { colour: string; isBrick: boolean },
): string {
  const wall: Area = [0, -500, HOUSE_WIDTH, 500];
  return [
    repeat(3, (index) => rect([-24 + index * 18, -654, 12, 24], '#c9805a', 2)),
    rect([-32, -634, 64, 60], shade(colour, 0.15)),
    courses(scene, {
      area: [0, -592, HOUSE_WIDTH, 94],
      size: [30, 15],
      colour: SLATE,
      joint: shade(SLATE, 0.25),
    }),
    isBrick
      ? courses(scene, {
          area: wall,
          size: [27, 11],
          colour,
          joint: tint(colour, 0.25),
        })
      : rect(wall, colour),
    rect([0, -492, HOUSE_WIDTH, 40], 'url(#fall)'),
    rect([0, -504, HOUSE_WIDTH, 13], WHITE),
    rect([0, -272, HOUSE_WIDTH, 8], STONE),
    repeat(3, (index) => sashWindow(scene, [52 + index * 128, -428, 68, 116])),
    rect([150, -226, 40, 226], 'url(#corner)'),
    rect([178, -222, 222, 222], STONE),
    shape('M168 -220L196 -256H382L410 -220Z', SLATE),
    rect([178, -220, 222, 18], 'url(#fall)'),
    glazing(scene, [192, -196, 36, 124]),
    glazing(scene, [246, -196, 86, 124]),
    glazing(scene, [350, -196, 36, 124]),
    faded(0.7, rect([178, -220, 58, 220], 'url(#corner)')),
    group('translate(90)', frontDoor(scene)),
    rect([-3, -492, 6, 492], IRON),
    repeat(5, (index) =>
      group(
        `translate(${200 + index * 50} -30)`,
        foliage({ random: scene.random, radius: 38, colour: '#5b9460' }),
      ),
    ),
    line(
      `M170 -44H${HOUSE_WIDTH}${repeat(19, (index) => `M${170 + index * 14} -54V4`)}`,
      IRON,
      2.5,
    ),
  ].join('');
}

function terrace(scene: Scene): string {
  const isBrick = scene.layout % 3 !== 2;
  const brick = BRICKS[scene.layout % BRICKS.length]!;
  return repeat(3, (index) => {
    const colour = isBrick
      ? brick
      : RENDERS[(scene.layout + index) % RENDERS.length]!;
    return group(
      `translate(${index * HOUSE_WIDTH - 60} ${GROUND})`,
      terracedHouse(scene, { colour, isBrick }),
    );
  });
}

function blockOfFlats(scene: Scene): string {
  const colour = scene.random.pick(BRICKS);
  const homes = repeat(15, (index) => {
    const [column, floor] = [index % 5, Math.floor(index / 5)];
    const [x, y] = [46 + column * 164, -548 + floor * 184];
    if (index === 12)
      return group(`translate(${x + 48}) scale(.8)`, frontDoor(scene));
    if (column % 2 === 0 || floor === 2)
      return sashWindow(scene, [x + 8, y + 6, 80, 108]);
    return [
      glazing(scene, [x - 8, y, 112, 138]),
      group(
        `translate(${x + 100} ${y + 104})`,
        foliage({ random: scene.random, radius: 24, colour: '#5b9460' }),
      ),
      line(
        `M${x - 26} ${y + 88}h148${repeat(13, (bar) => `M${x - 26 + bar * 12.3} ${y + 88}v52`)}`,
        IRON,
        2.5,
      ),
      rect([x - 28, y + 146, 152, 22], 'url(#fall)'),
      rect([x - 30, y + 138, 156, 10], STONE),
    ].join('');
  });
  return group(
    `translate(178 ${GROUND})`,
    repeat(8, (index) =>
      rect(
        [index * 170 - 220, -scene.random.between(240, 460), 150, 460],
        '#bccbdb',
      ),
    ),
    courses(scene, {
      area: [0, -600, 844, 600],
      size: [27, 11],
      colour,
      joint: tint(colour, 0.25),
    }),
    rect([0, -596, 844, 36], 'url(#fall)'),
    rect([-12, -612, 868, 18], STONE),
    homes,
    repeat(12, (index) =>
      group(
        `translate(${index * 60 + (index < 6 ? 20 : 164)} -16)`,
        foliage({ random: scene.random, radius: 36, colour: '#5b9460' }),
      ),
    ),
  );
}

function streetTree({ random }: Scene, x: number): string {
  const colour = random.pick(['#6fa566', '#86b25f', '#eaa9b4', '#dfa04a']);
  return group(
    `translate(${x} ${GROUND + 42})`,
    oval([-170, -18, 300, 40], 'url(#blot)'),
    shape('M-14 0Q-6 -140 -10 -300H10Q6 -140 14 0Z', '#5d4636'),
    line('M0 -210L-52 -320M0 -240L50 -340', '#5d4636', 9),
    repeat(4, (index) =>
      group(
        `translate(${[0, -70, 70, 0][index]} ${[-470, -380, -385, -360][index]})`,
        foliage({ random, radius: 98, colour }),
      ),
    ),
  );
}

function bicycle(colour: string): string {
  return (
    line(
      'M-72 -28a28 28 0 1 0 56 0a28 28 0 1 0 -56 0M16 -28a28 28 0 1 0 56 0a28 28 0 1 0 -56 0M-30 -82h18M28 -84l-4 -8h14',
      IRON,
      4,
    ) +
    line(
      'M-44 -28L-18 -70H32L-6 -28ZM-6 -28L-21 -79M44 -28L28 -84',
      colour,
      4.5,
    )
  );
}

function street(scene: Scene, buildings: string): string {
  return [
    drawSky({ random: scene.random, width: WIDTH, height: HEIGHT * 0.6 })
      .drawing,
    rect([0, HEIGHT * 0.59, WIDTH, 240], '#dfe6e2'),
    buildings,
    rect([0, GROUND, WIDTH, 62], '#ddd6ca'),
    repeat(14, (index) =>
      line(`M${index * 92} ${GROUND + 2}l${(index - 7) * 5} 58`, '#c8c0b3', 2),
    ),
    rect([0, GROUND, WIDTH, 22], 'url(#fall)'),
    rect([0, GROUND + 60, WIDTH, 10], '#b9b3aa'),
    rect([0, GROUND + 70, WIDTH, 40], '#6e727c'),
    group(`translate(760 ${GROUND + 26})`, bicycle(scene.palette.accent)),
    streetTree(scene, 90),
    streetTree(scene, 1170),
  ].join('');
}

export function drawHouseFront(scene: Scene): string {
  return street(scene, terrace(scene));
}

export function drawBlockOfFlats(scene: Scene): string {
  return street(scene, blockOfFlats(scene));
}
