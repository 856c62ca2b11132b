import type { Random } from '../random.ts';
import { foliage } from './plants.ts';
import {
  faded,
  gradient,
  group,
  mix,
  oval,
  rect,
  repeat,
  shade,
  shape,
} from './svg.ts';

type Outlook = { random: Random; width: number; height: number };
type Distance = Outlook & { haze: string };

const SKIES = [
  { id: 'noon', top: '#7dbbe8', haze: '#e3f2f4' },
  { id: 'morning', top: '#9ccbe6', haze: '#fdf0d2' },
  { id: 'evening', top: '#92a9dc', haze: '#ffd3a8' },
];

export function drawSky({ random, width, height }: Outlook): {
  drawing: string;
  haze: string;
} {
  const { id, top, haze } = random.pick(SKIES);
  const colours = gradient(`id="${id}" x2="0" y2="1"`, [
    [0, top, 1],
    [0.7, haze, 1],
  ]);
  const clouds = repeat(3, (index) =>
    group(
      `translate(${width * (index / 3 + random.between(0, 0.2))} ${height * random.between(0.08, 0.3)}) scale(${(height / 150) * random.between(0.6, 1.1)})`,
      shape(
        'M0 0a5 5 0 0 1 5 -6a8 8 0 0 1 15 -3a6 6 0 0 1 9 3a4 4 0 0 1 4 6Z',
        '#fff',
      ),
    ),
  );
  const drawing =
    colours + rect([0, 0, width, height], `url(#${id})`) + faded(0.8, clouds);
  return { drawing, haze };
}

function treetops({ random, width, height }: Outlook): string {
  return repeat(Math.ceil(width / 45) + 1, (index) =>
    group(
      `translate(${index * 45} ${height - random.between(-6, 14)})`,
      foliage({
        random,
        radius: random.between(18, 28),
        colour: random.pick(['#6fa566', '#8db86a', '#5b9468']),
      }),
    ),
  );
}

function skyline({ random, width, height, haze }: Distance): string {
  return repeat(3, (row) =>
    repeat(Math.ceil(width / 15), (index) => {
      const x = index * 16 - row * 5;
      const top = height * (random.between(0.3, 0.62) + row * 0.14);
      const colour = mix(['#56729a', haze], 0.62 - row * 0.24);
      const lights = repeat(row * 9, (at) =>
        random.chance(0.6)
          ? rect(
              [x + 2 + (at % 3) * 4, top + 3 + Math.floor(at / 3) * 5, 2, 2.4],
              haze,
            )
          : '',
      );
      return rect([x, top, random.between(14, 17), height], colour) + lights;
    }),
  );
}

function rooftops(distance: Distance): string {
  const { random, width, height, haze } = distance;
  const houses = repeat(2, (row) =>
    repeat(Math.ceil(width / 30) + 1, (index) => {
      const fade = 0.55 - row * 0.4;
      const brick = mix([random.pick(['#b9654a', '#c98a5e']), haze], fade);
      return group(
        `translate(${index * 30 - row * 14} ${height * (0.6 + row * 0.14) + random.between(-3, 3)})`,
        rect([20, -17, 5, 12], shade(brick, 0.1)),
        rect([0, 0, 30.5, height], brick),
        shape('M-1 1L5 -11H26L32 1Z', mix(['#4d566b', haze], fade)),
        repeat(2, (at) => rect([6 + at * 12, 5, 6, 9], haze)),
      );
    }),
  );
  return houses + treetops({ ...distance, height: height + 8 });
}

function hills(distance: Distance): string {
  const { random, width, height, haze } = distance;
  const slopes = repeat(3, (row) => {
    const [left, right] = [0, 1].map(
      () => height * (random.between(0.5, 0.62) + row * 0.1),
    );
    return shape(
      `M0 ${left}Q${width * 0.25} ${left! - 16} ${width / 2} ${(left! + right!) / 2}T${width} ${right}V${height}H0Z`,
      mix(['#6aa265', haze], 0.6 - row * 0.25),
    );
  });
  const sun = oval([width * 0.5, height * 0.28, 20, 20], '#fff6d8');
  return sun + slopes + treetops(distance);
}

/** What a window looks out on, from its top left corner. */
export function drawView(outlook: Outlook): string {
  const { drawing, haze } = drawSky(outlook);
  const land = outlook.random.pick([skyline, rooftops, rooftops, hills]);
  return drawing + land({ ...outlook, haze });
}
