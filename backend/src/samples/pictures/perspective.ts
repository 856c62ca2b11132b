import {
  faded,
  group,
  oval,
  repeat,
  shade,
  SHADOW,
  shape,
  tint,
  WIDTH,
} from './svg.ts';

/** Centimetres: right of the back wall's middle, above the floor, out from the back wall. */
export type Spot = [number, number, number];
type Span = [number, number];
export type Block = { x: Span; y: Span; z: Span };

const EYE = { x: 70, y: 140, z: 650 };
const FOCAL_LENGTH = 1540;
const HORIZON = 270;
const VANISHING_X = WIDTH / 2 + (EYE.x * FOCAL_LENGTH) / EYE.z;

function scaleAt(z: number): number {
  return FOCAL_LENGTH / (EYE.z - z);
}

export function project([x, y, z]: Spot): string {
  const across = VANISHING_X + (x - EYE.x) * scaleAt(z);
  const down = HORIZON + (EYE.y - y) * scaleAt(z);
  return `${across.toFixed(1)} ${down.toFixed(1)}`;
}

/** Stands a flat drawing at a spot. It is in centimetres from there, with up negative. */
export function standAt(spot: Spot, ...parts: string[]): string {
  return group(
    `translate(${project(spot)}) scale(${scaleAt(spot[2])})`,
    ...parts,
  );
}

export function outlineOf(corners: Spot[]): string {
  return `M${corners.map(project).join('L')}Z`;
}

export function topOf({ x, y, z }: Block): string {
  return outlineOf([
    [x[0], y[1], z[0]],
    [x[1], y[1], z[0]],
    [x[1], y[1], z[1]],
    [x[0], y[1], z[1]],
  ]);
}

export function frontOf({ x, y, z }: Block): string {
  return outlineOf([
    [x[0], y[0], z[1]],
    [x[1], y[0], z[1]],
    [x[1], y[1], z[1]],
    [x[0], y[1], z[1]],
  ]);
}

/** The side that faces the eye. */
export function sideOf({ x, y, z }: Block): string {
  const near = x[1] < EYE.x ? x[1] : x[0];
  return outlineOf([
    [near, y[0], z[0]],
    [near, y[0], z[1]],
    [near, y[1], z[1]],
    [near, y[1], z[0]],
  ]);
}

export function floorPatch({ x, z }: { x: Span; z: Span }): string {
  return topOf({ x, y: [0, 0], z });
}

/** A solid block. `softness` rounds it off, in pixels, as upholstery is. */
export function solid(block: Block, colour: string, softness = 1): string {
  const faces: [string, string][] = [
    [sideOf(block), shade(colour, 0.13)],
    [frontOf(block), colour],
  ];
  if (block.y[1] < EYE.y) faces.splice(1, 0, [topOf(block), tint(colour, 0.2)]);
  return faces
    .map(
      ([outline, fill]) =>
        `<path d="${outline}" fill="${fill}" stroke="${fill}" stroke-width="${softness}" stroke-linejoin="round"/>`,
    )
    .join('');
}

export function floorShadow({ x, z }: { x: Span; z: Span }): string {
  return faded(
    0.045,
    repeat(8, (step) =>
      shape(
        floorPatch({
          x: [x[0] - step * 2.6, x[1] + step],
          z: [z[0], z[1] + step * 3.4 - 4],
        }),
        SHADOW,
      ),
    ),
  );
}

/** Stands a flat drawing on the floor, over its own shadow. */
export function standOnFloor(
  { x, z, width }: { x: number; z: number; width: number },
  ...parts: string[]
): string {
  const shadow = oval(
    [-width * 0.9, -width * 0.16, width * 1.6, width * 0.36],
    'url(#blot)',
  );
  return standAt([x, 0, z], shadow, ...parts);
}
