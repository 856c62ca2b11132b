export const WIDTH = 1200;
export const HEIGHT = 800;

export const SHADOW = '#2b1d2e';
export const WHITE = '#fbf8f2';
export const BRASS = '#c9a25a';
export const IRON = '#33363d';

/** Left, top, width, height. */
export type Area = [number, number, number, number];

export function mix(colours: [string, string], amount: number): string {
  const channels = [1, 3, 5].map((at) => {
    const [from = 0, to = 0] = colours.map((colour) =>
      parseInt(colour.slice(at, at + 2), 16),
    );
    return Math.round(from + (to - from) * amount);
  });
  return `#${Buffer.from(channels).toString('hex')}`;
}

export function shade(colour: string, amount: number): string {
  return mix([colour, SHADOW], amount);
}

export function tint(colour: string, amount: number): string {
  return mix([colour, '#fffdf6'], amount);
}

export function repeat(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function rect([x, y, w, h]: Area, fill: string, radius = 0): string {
  return `<rect x="${x}" y="${y}" width="${w}" height="${h}" rx="${radius}" fill="${fill}"/>`;
}

export function oval([x, y, w, h]: Area, fill: string): string {
  return `<ellipse cx="${x + w / 2}" cy="${y + h / 2}" rx="${w / 2}" ry="${h / 2}" fill="${fill}"/>`;
}

export function shape(outline: string, fill: string): string {
  return `<path d="${outline}" fill="${fill}"/>`;
}

export function line(course: string, colour: string, width = 1): string {
  return `<path d="${course}" fill="none" stroke="${colour}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

export function group(transform: string, ...parts: string[]): string {
  return `<g transform="${transform}">${parts.join('')}</g>`;
}

export function faded(opacity: number, ...parts: string[]): string {
  return `<g fill-opacity="${opacity}" stroke-opacity="${opacity}">${parts.join('')}</g>`;
}

/** Shows only what falls inside the area, whose corner becomes the origin. */
export function cropped([x, y, w, h]: Area, ...parts: string[]): string {
  return `<svg x="${x}" y="${y}" width="${w}" height="${h}">${parts.join('')}</svg>`;
}

/** Something stuffed or rounded: lit from above, darker beneath. */
export function plump(area: Area, fill: string, radius: number): string {
  return rect(area, fill, radius) + rect(area, 'url(#plump)', radius);
}

/** Something turned, like a pot or a lampshade: lit from one side. */
export function turned(outline: string, fill: string): string {
  return shape(outline, fill) + shape(outline, 'url(#turned)');
}

/** The soft shadow of something that hangs on a wall. Layers cost far less than a blur. */
export function dropShadow([x, y, w, h]: Area): string {
  return faded(
    0.035,
    repeat(5, (step) =>
      rect([x - step - 1, y + 1, w + step * 1.3, h + step], SHADOW, step + 1),
    ),
  );
}

/** Offset, colour, opacity. */
type Stop = [number, string, number];

export function gradient(attributes: string, stops: Stop[]): string {
  const tag = attributes.includes('x2') ? 'linearGradient' : 'radialGradient';
  const inner = stops.map(
    ([offset, colour, opacity]) =>
      `<stop offset="${offset}" stop-color="${colour}" stop-opacity="${opacity}"/>`,
  );
  return `<${tag} ${attributes}>${inner.join('')}</${tag}>`;
}

const LIGHTING = [
  gradient('id="plump" x2="0" y2="1"', [
    [0, '#fff', 0.2],
    [0.4, '#fff', 0],
    [0.5, SHADOW, 0],
    [1, SHADOW, 0.2],
  ]),
  gradient('id="turned" x2="1"', [
    [0, SHADOW, 0.24],
    [0.55, SHADOW, 0],
    [0.75, '#fff', 0.18],
    [1, '#fff', 0],
  ]),
  gradient('id="fall" x2="0" y2="1"', [
    [0, SHADOW, 0.28],
    [1, SHADOW, 0],
  ]),
  gradient('id="corner" x2="1"', [
    [0, SHADOW, 0.2],
    [1, SHADOW, 0],
  ]),
  gradient('id="sunbeam" x2="0" y2="1"', [
    [0, '#fff1c9', 0.55],
    [1, '#fff1c9', 0.16],
  ]),
  gradient('id="blot"', [
    [0, SHADOW, 0.4],
    [0.55, SHADOW, 0.22],
    [1, SHADOW, 0],
  ]),
  gradient('id="glow"', [
    [0, '#ffe3a3', 0.75],
    [0.4, '#ffdf9e', 0.26],
    [1, '#ffdf9e', 0],
  ]),
  gradient('id="daylight"', [
    [0, '#fffaf0', 0.5],
    [1, '#fffaf0', 0],
  ]),
].join('');

export function toDocument({
  drawing,
  isMirrored,
}: {
  drawing: string;
  isMirrored: boolean;
}): string {
  const flip = isMirrored ? `matrix(-1 0 0 1 ${WIDTH} 0)` : 'scale(1)';
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}"><defs>${LIGHTING}</defs>${group(flip, drawing)}</svg>`;
}
