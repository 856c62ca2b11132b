import { pickColour, type Scene } from './palettes.ts';
import { flowers, GREENS, smallPlant, trailingPlant } from './plants.ts';
import {
  type Area,
  BRASS,
  cropped,
  dropShadow,
  faded,
  group,
  IRON,
  line,
  oval,
  plump,
  rect,
  repeat,
  shade,
  SHADOW,
  shape,
  tint,
  turned,
  WHITE,
} from './svg.ts';

/** Each fills a square of 100. */
const ARTWORKS: ((scene: Scene) => string)[] = [
  ({ palette }) =>
    oval([44, 20, 30, 30], palette.accent) +
    shape('M0 62Q25 36 55 60T100 52V100H0Z', palette.paint) +
    shape('M0 82Q35 58 62 74T100 70V100H0Z', shade(palette.fabric, 0.1)),
  ({ palette }) =>
    [palette.fabric, palette.accent, palette.paint]
      .map((colour, index) => {
        const radius = 27 - index * 9;
        const arch = `M${50 - radius} 100V52a${radius} ${radius} 0 0 1 ${radius * 2} 0V100`;
        return line(arch, colour, 7.5);
      })
      .join(''),
  ({ palette }) =>
    oval([22, 22, 46, 46], tint(palette.accent, 0.3)) +
    line('M50 92V22', GREENS[0]!, 1.5) +
    repeat(9, (index) =>
      group(
        `translate(50 ${82 - index * 7}) rotate(${index % 2 ? 50 : -50})`,
        shape('M0 0Q9 -12 0 -25Q-9 -12 0 0', GREENS[index % 2]!),
      ),
    ),
  (scene) =>
    repeat(16, (index) =>
      group(
        `translate(${(index % 4) * 25 + 12.5} ${Math.floor(index / 4) * 25 + 12.5}) rotate(${scene.random.integer(0, 3) * 90})`,
        shape('M-12.5 -12.5h25a25 25 0 0 1 -25 25Z', pickColour(scene)),
      ),
    ),
  ({ palette }) =>
    oval([34, 24, 32, 32], palette.accent) +
    repeat(4, (index) =>
      shape(
        `M0 ${54 + index * 11}q10 -7 20 0t20 0t20 0t20 0t20 0V100H0Z`,
        tint('#2f5d7c', 0.6 - index * 0.2),
      ),
    ),
];

/** Frames hung together never repeat a picture. */
export function framedArt(scene: Scene, frames: Area[]): string {
  const { random, palette } = scene;
  const first = random.integer(0, ARTWORKS.length - 1);
  const moulding = random.pick([IRON, palette.wood, BRASS]);
  return repeat(frames.length, (index) => {
    const [x, y, w, h] = frames[index]!;
    const [innerW, innerH] = [w - 11, h - 11];
    const artwork = ARTWORKS[(first + index) % ARTWORKS.length]!;
    return (
      dropShadow([x, y, w, h]) +
      rect([x, y, w, h], moulding) +
      rect([x + 1.6, y + 1.6, w - 3.2, h - 3.2], WHITE) +
      cropped(
        [x + 5.5, y + 5.5, innerW, innerH],
        rect([0, 0, w, h], '#f3e7d3'),
        group(
          `translate(${innerW / 2} ${innerH / 2}) scale(${Math.max(innerW, innerH) / 100}) translate(-50 -50)`,
          artwork(scene),
        ),
      )
    );
  });
}

export function roundMirror(radius: number): string {
  const r = radius - 1.6;
  return (
    oval(
      [-radius - 8, -radius - 2, radius * 2 + 10, radius * 2 + 12],
      'url(#blot)',
    ) +
    oval([-radius, -radius, radius * 2, radius * 2], BRASS) +
    oval([-r, -r, r * 2, r * 2], '#d7e6ea') +
    faded(
      0.5,
      line(`M${-r * 0.6} ${r * 0.2}L${r * 0.2} ${-r * 0.6}`, '#fff', r / 4),
      line(`M${-r * 0.3} ${r * 0.5}L${r * 0.5} ${-r * 0.3}`, '#fff', r / 12),
    )
  );
}

export function books(scene: Scene): string {
  return repeat(6, (index) => {
    const height = scene.random.between(15, 23);
    const x = index * 4 - 12;
    return (
      rect([x, -height, 3.7, height], shade(pickColour(scene), 0.08), 0.5) +
      rect([x + 0.6, 3 - height, 2.5, 1], WHITE)
    );
  });
}

export function bookPile(scene: Scene): string {
  return repeat(3, (index) =>
    rect(
      [index - 11, -3.2 * (index + 1), 22 - index * 2.5, 3],
      pickColour(scene),
      0.8,
    ),
  );
}

export function jars(scene: Scene): string {
  return repeat(3, (index) => {
    const [x, height] = [index * 9 - 13, 18 - index * 3.5];
    return (
      turned(`M${x} 0v${-height}h8v${height}Z`, pickColour(scene)) +
      rect([x + 0.5, -height - 2, 7, 2], scene.palette.wood, 0.8)
    );
  });
}

export function mug(colour: string): string {
  return (
    line('M4 -7q4.5 2 0 5', colour, 1.2) +
    turned('M-4 -9h8v7q0 2 -2 2h-4q-2 0 -2 -2Z', colour)
  );
}

const ORNAMENTS = [books, smallPlant, bookPile, books, flowers, jars];

/** Runs to the right of the origin. */
export function shelf(
  scene: Scene,
  {
    width,
    isTrailing = false,
    things = ORNAMENTS,
  }: { width: number; isTrailing?: boolean; things?: typeof ORNAMENTS },
): string {
  const count = Math.floor(width / 29);
  const first = scene.random.integer(0, things.length - 1);
  return (
    rect([0, 3, width, 9], 'url(#fall)') +
    rect([0, 0, width, 3.4], scene.palette.wood, 0.8) +
    repeat(count, (index) => {
      const draw =
        isTrailing && index === 0
          ? trailingPlant
          : things[(first + index) % things.length]!;
      return group(
        `translate(${((index + 0.5) * width) / count})`,
        draw(scene),
      );
    })
  );
}

export function tableLamp({ palette }: Scene): string {
  return (
    oval([-62, -96, 124, 124], 'url(#glow)') +
    rect([-1, -28, 2, 10], BRASS) +
    turned('M-4 0Q-13 -11 -3 -22H3Q13 -11 4 0Z', palette.accent) +
    shape('M-10 -46H10L15 -26H-15Z', '#fff2cf')
  );
}

export function floorLamp({ palette }: Scene): string {
  return (
    oval([-85, -225, 170, 170], 'url(#glow)') +
    line('M-19 0L0 -124L19 0M0 -124L3 -5', shade(palette.wood, 0.25), 2.2) +
    shape('M-17 -154H17L22 -122H-22Z', '#fff2cf')
  );
}

/** Hangs from the ceiling down to the origin. */
export function pendant(colour: string): string {
  return (
    oval([-50, -38, 100, 100], 'url(#glow)') +
    line('M0 -18V-140', IRON, 0.7) +
    oval([-4.5, -4, 9, 9], '#fff6d6') +
    rect([-2, -21, 4, 6], BRASS, 1) +
    turned('M-17 0a17 16 0 0 1 34 0Z', colour)
  );
}

/** A string of bulbs that runs to the right of the origin. */
export function fairyLights(width: number): string {
  const swag = width / 2;
  const bulbs = repeat(16, (index) => {
    const along = ((index % 8) + 0.5) / 8;
    const x = (Math.floor(index / 8) + along) * swag;
    const y = 56 * along * (1 - along) + 2;
    return (
      oval([x - 9, y - 9, 18, 18], 'url(#glow)') +
      oval([x - 1.6, y - 1.8, 3.2, 3.8], '#fff4cc')
    );
  });
  const cord = `M0 0${`q${swag / 2} 28 ${swag} 0`.repeat(2)}`;
  return faded(0.6, line(cord, IRON, 0.5)) + bulbs;
}

export function cushion(scene: Scene, colour: string): string {
  const outline =
    'M-19 -36Q0 -32 19 -36Q16 -18 19 0Q0 -2 -19 0Q-16 -18 -19 -36';
  const pattern = scene.random.pick([
    '',
    repeat(4, (index) => line(`M${index * 7 - 10.5} -32V-3`, WHITE, 1.4)),
    line('M0 -29L11 -18L0 -7L-11 -18ZM0 -22L4 -18L0 -14L-4 -18Z', WHITE, 1.4),
  ]);
  return group(
    `rotate(${scene.random.between(-7, 7)})`,
    faded(0.13, group('translate(-2 1.5)', shape(outline, SHADOW))),
    line(outline, colour, 2.5),
    shape(outline, colour),
    faded(0.6, pattern),
    shape(outline, 'url(#plump)'),
  );
}

export function pouffe(colour: string): string {
  return (
    plump([-26, -32, 52, 34], colour, 15) +
    repeat(5, (index) => {
      const x = (index - 2) * 9;
      return line(
        `M${x * 0.6} -30Q${x * 1.5} -15 ${x * 0.8} 0`,
        shade(colour, 0.14),
        0.8,
      );
    })
  );
}
