import type { Random } from '../random.ts';
import { pickColour, type Scene } from './palettes.ts';
import {
  group,
  line,
  oval,
  rect,
  repeat,
  shade,
  shape,
  tint,
  turned,
  WHITE,
} from './svg.ts';

export const GREENS = ['#2c5e46', '#3a7553', '#4c8a5c', '#6aa368'];

/** Leaves that are drawn later are nearer, and so lighter. */
function greenAt(share: number): string {
  return GREENS[Math.floor(share * GREENS.length)]!;
}

function leaf({
  length,
  width,
  colour,
}: {
  length: number;
  width: number;
  colour: string;
}): string {
  const half = `C${width} ${-length * 0.1} ${width * 0.8} ${-length * 0.75} 0 ${-length}Z`;
  return (
    shape(`M0 0${half}`, tint(colour, 0.1)) +
    group('scale(-1 1)', shape(`M-.2 0${half}`, colour)) +
    line(`M0 0V${-length * 0.85}`, tint(colour, 0.35), length / 70)
  );
}

function broadLeaves(random: Random): string {
  return repeat(11, (index) => {
    const lean = ((index * 7) % 11) - 5;
    const x = lean * 5.2;
    const y = -78 + Math.abs(lean) * 7 + index * 2.2 + random.between(-6, 6);
    const colour = greenAt(index / 11);
    return (
      line(`M0 0Q${x * 0.1} ${y * 0.7} ${x} ${y}`, GREENS[1]!, 1.1) +
      group(
        `translate(${x} ${y}) rotate(${lean * 15})`,
        leaf({ length: random.between(27, 35), width: 17, colour }),
      )
    );
  });
}

function figTree(random: Random): string {
  const leaves = repeat(20, (index) => {
    const height = 30 + ((index * 7) % 20) * 4;
    const turn =
      (index % 2 ? 1 : -1) * (random.between(80, 115) - height * 0.65);
    return group(
      `translate(0 ${-height}) rotate(${turn})`,
      leaf({ length: 29, width: 13, colour: greenAt(index / 20) }),
    );
  });
  return line('M0 0Q3 -50 0 -106', '#6b4a34', 2.2) + leaves;
}

function palm(random: Random): string {
  return repeat(8, (index) => {
    const colour = greenAt(index / 8);
    const lean = (((index * 3) % 8) - 3.5) * 9;
    const height = random.between(100, 125) - Math.abs(lean) - index * 2;
    const leaflets = repeat(22, (at) =>
      group(
        `translate(0 ${-height * (0.42 + at * 0.022)}) rotate(${(at % 2 ? 1 : -1) * (52 - at * 1.8)})`,
        shape('M0 0Q3.4 -10 0 -23Q-2.4 -10 0 0', colour),
      ),
    );
    return group(
      `rotate(${lean})`,
      line(`M0 0V${-height * 0.9}`, colour, 0.9),
      leaflets,
    );
  });
}

export function floorPlant(scene: Scene): string {
  const { random } = scene;
  const pot = random.pick(['#c67b55', WHITE, '#d8bb8a', pickColour(scene)]);
  return (
    group(
      'translate(0 -28)',
      random.pick([broadLeaves, figTree, palm])(random),
    ) +
    turned('M-17 -32H17L14 -5Q13 1 0 1Q-13 1 -14 -5Z', pot) +
    rect([-18, -34, 36, 5], shade(pot, 0.08), 2)
  );
}

export function smallPlant(scene: Scene): string {
  const leaves = repeat(9, (index) =>
    group(
      `translate(0 -9) rotate(${(((index * 4) % 9) - 4) * 15})`,
      leaf({
        length: scene.random.between(13, 21),
        width: 4.5,
        colour: greenAt(index / 9),
      }),
    ),
  );
  return leaves + turned('M-6.5 -11H6.5L5 0H-5Z', pickColour(scene));
}

export function trailingPlant({ random }: Scene): string {
  const strands = repeat(6, (strand) => {
    const x = (strand - 2.5) * 4.2;
    return repeat(random.integer(4, 12), (index) =>
      group(
        `translate(${x + Math.sin(index + strand) * 1.4} ${index * 4.6 - 15}) rotate(${index % 2 ? 130 : 230})`,
        leaf({ length: 6.5, width: 3.8, colour: random.pick(GREENS) }),
      ),
    );
  });
  return turned('M-8 -12H8L6 0H-6Z', WHITE) + strands;
}

export function flowers(scene: Scene): string {
  const { random, palette } = scene;
  const stems = repeat(7, (index) => {
    const x = (index - 3) * 3.8;
    const y = -random.between(25, 35) + Math.abs(x) * 0.4;
    const petals = random.pick([palette.accent, '#f2b5a7', WHITE]);
    return (
      line(`M0 -10Q0 ${y * 0.7} ${x} ${y}`, GREENS[2]!, 0.7) +
      oval([x - 2.8, y - 3, 5.6, 5.6], petals)
    );
  });
  return (
    stems +
    turned(
      'M-2.5 -17H2.5Q2 -12 6 -8Q8 0 3 0H-3Q-8 0 -6 -8Q-2 -12 -2.5 -17',
      palette.paint,
    )
  );
}

/** A mass of leaves around the origin, for trees and hedges. */
export function foliage({
  random,
  radius,
  colour,
}: {
  random: Random;
  radius: number;
  colour: string;
}): string {
  return repeat(3, (layer) => {
    const fill = [shade(colour, 0.2), colour, tint(colour, 0.2)][layer]!;
    const clumps = repeat(22 - layer * 5, (index) => {
      const reach =
        radius * Math.sqrt(random.fraction()) * (0.8 - layer * 0.13);
      const size = radius * random.between(0.4, 0.7) * (1 - layer * 0.27);
      const x = Math.cos(index * 2.4) * reach + layer * radius * 0.1;
      const y = Math.sin(index * 2.4) * reach * 0.85 - layer * radius * 0.12;
      return oval([x - size / 2, y - size / 2, size, size * 0.9], fill);
    });
    return (
      (layer === 0
        ? oval([-radius * 0.7, -radius * 0.6, radius * 1.4, radius * 1.2], fill)
        : '') + clumps
    );
  });
}
