import type { Random } from '../random.ts';

export type Palette = {
  wall: string;
  /** A second paint, for panelling, cupboards and tiles. */
  paint: string;
  /** Bedding and sofas. */
  fabric: string;
  accent: string;
  /** Curtains, rugs and other quiet cloth. */
  linen: string;
  wood: string;
};

export type Scene = { random: Random; palette: Palette; layout: number };

const OAK = '#cfa06c';
const ASH = '#e0c39a';
const WALNUT = '#9c6a45';

function toPalette(wood: string, colours: string): Palette {
  const [wall = '', paint = '', fabric = '', accent = '', linen = ''] =
    colours.split(' ');
  return { wall, paint, fabric, accent, linen, wood };
}

export const PALETTES = [
  toPalette(OAK, '#ece6d6 #8fa58a #c8704c #e6b655 #f1e6d0'),
  toPalette(OAK, '#35566e #2a465b #e3a93e #d9735a #e9e0cf'),
  toPalette(ASH, '#f3dcd0 #dc9f8b #3f6f66 #e2a84b #faf0e4'),
  toPalette(WALNUT, '#d5e3e6 #6f98ab #2f4a6b #e58f5c #f4eee2'),
  toPalette(OAK, '#4d6f5e #3c5a4b #e7b3a0 #d9a441 #efe6d3'),
  toPalette(WALNUT, '#f5ead3 #e2b04f #39707d #cf6a4c #fbf4e6'),
  toPalette(ASH, '#f1efea #b9c6cc #6d8bab #e0a458 #e4dccd'),
  toPalette(OAK, '#d98e6b #bd6f4e #f0dfc2 #47695f #f6ead8'),
  toPalette(ASH, '#e5dfec #a597c0 #5c5487 #ecb86a #f7f1e8'),
  toPalette(WALNUT, '#dbe7d8 #5f8f7c #e5c05c #c5604b #f6f1e2'),
  toPalette(OAK, '#efe3d3 #a8584a #7d8f5c #e3b15a #f8f0e1'),
  toPalette(ASH, '#7fb0ae #4f8a8b #ee8f70 #f2cc70 #f7efe0'),
  toPalette(WALNUT, '#f4efe6 #3e5670 #b5533f #d9ae5f #e9dfcc'),
];

export function pickColour({ random, palette }: Scene): string {
  const { paint, fabric, accent, linen } = palette;
  return random.pick([paint, fabric, accent, accent, linen]);
}
