/** Landmarks are SVG paths on a canvas of 120 by 64, standing on its bottom edge. */
export type City = {
  name: string;
  /** Filled. */
  solid: string;
  /** Stroked. */
  lines: string;
};

function circle({ x, y, r }: Record<'x' | 'y' | 'r', number>): string {
  return `M${x - r} ${y}a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0z`;
}

export const ROOFTOPS =
  'M0 64V46l7-6 7 6v-9h12v12l8-6 8 6v-7h10v-8h11v14l8-6 8 6V38h13v9l7-6 7 6v-4h14v21z';

export const CITIES: City[] = [
  {
    // The Elizabeth Tower and the London Eye
    name: 'London',
    solid: `M10 64V50h4l2-6 2 6h6l2-6 2 6h6V33h-2V21h2l6-15 6 15h2v12h-2v31z${circle({ x: 40, y: 27, r: 3.5 })}${circle({ x: 84, y: 36, r: 2.5 })}`,
    lines: `${circle({ x: 84, y: 36, r: 21 })}M63 36h42M84 15v42M69 21l30 30M99 21L69 51M75 64l9-28 9 28`,
  },
  {
    // The Town Hall and Beetham Tower
    name: 'Manchester',
    solid: `M12 64V47l5-9 5 9h14V27l6-19 6 19v20h14l5-9 5 9v17z${circle({ x: 42, y: 32, r: 3 })}M88 64V40h-4V14h18v50zM87 20h12v2H87zM87 26h12v2H87zM87 32h12v2H87z`,
    lines: 'M101 14V6',
  },
  {
    // The Library, the BT Tower and the Rotunda
    name: 'Birmingham',
    solid: `M10 64V50h4V40h6v-8h18v8h6v10h4v14z${circle({ x: 21, y: 51, r: 3.5 })}${circle({ x: 29, y: 46, r: 3.5 })}${circle({ x: 37, y: 51, r: 3.5 })}M59 64V26h-2v-4h2v-3h-2v-4h2v-4h8v4h2v4h-2v3h2v4h-2v38zM80 64V27q13-6 26 0v37zM83 33h20v2H83zM83 40h20v2H83zM83 47h20v2H83zM83 54h20v2H83z`,
    lines: 'M63 11V5',
  },
  {
    // The Town Hall
    name: 'Leeds',
    solid: `M20 64V42h29V28h3c0-8 3-13 8-15 5 2 8 7 8 15h3v14h29v22zM28 48h4v13h-4zM38 48h4v13h-4zM48 48h4v13h-4zM58 48h4v13h-4zM68 48h4v13h-4zM78 48h4v13h-4zM88 48h4v13h-4z${circle({ x: 60, y: 34, r: 3 })}`,
    lines: 'M60 13V6',
  },
  {
    // Clifton Suspension Bridge and a balloon
    name: 'Bristol',
    solid:
      'M0 64V49h18l2-22h8l2 22 8 15zM120 64V49h-18l-2-22h-8l-2 22-8 15zM60 6c11 0 11 12 3 19h-6c-8-7-8-19 3-19zM58 27h4v3h-4z',
    lines:
      'M0 44l22-15q38 30 76 0l22 15M28 49h64M40 39v10M50 43v6M60 44v5M70 43v6M80 39v10',
  },
  {
    // The Armadillo and the Finnieston Crane
    name: 'Glasgow',
    solid:
      'M8 64q2-14 14-19l-1 6q5-12 17-16l-2 9q8-13 22-14L52 64zM82 14h12v5H82z',
    lines:
      'M62 19h50v6H62zM62 25l6-6 6 6 6-6 6 6 6-6 6 6 6-6 6 6M83 25v39M95 25v39M83 25l12 13-12 13 12 13M95 25L83 38l12 13-12 13M67 25v10',
  },
  {
    // The Castle and the Scott Monument
    name: 'Edinburgh',
    solid:
      'M0 64l12-18V32h4v3h4v-3h4v3h4V21h4v3h4v-3h4v9h6l6-6 6 6h4v4h4v-2h4v14l14 18zM32 29h4v6h-4zM50 34h4v5h-4zM90 64V46l2-6 3 4 2-16 4-20 4 20 2 16 3-4 2 6v18h-7v-8l-4-6-4 6v8z',
    lines: 'M34 21V10l8 3-8 3',
  },
  {
    // The castle's clock tower and the stadium
    name: 'Cardiff',
    solid: `M6 64V50h4v3h4v-3h4V25h-2l9-16 9 16h-2v25h4v3h4v-3h4v14z${circle({ x: 25, y: 31, r: 3.5 })}M57 64l-3-18q29-11 58 0l-3 18zM62 52h42v3H62z`,
    lines: 'M59 46L50 22l26 19M107 46l9-24-26 19',
  },
  {
    // The shipyard's two gantry cranes
    name: 'Belfast',
    solid:
      'M12 16h62v8H12zM66 24h6l-2 40h-3zM36 12h12v4H36zM78 32h34v6H78zM106 38h4l-1 26h-2z',
    lines: 'M10 64l8-40 8 40M42 24v12M77 64l5-26 5 26M95 38v7',
  },
];
