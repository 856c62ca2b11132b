import { z } from 'zod';
import type { Point } from './geo.ts';
import { numberParam } from './query-string.ts';

/** Web Mercator, from 0 to 1 rightwards and downwards. */
export type WorldPoint = { x: number; y: number };

export function toWorld({ lat, lng }: Point): WorldPoint {
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan((lat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

export function fromWorld({ x, y }: WorldPoint): Point {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lng: (x - 0.5) * 360,
  };
}

export function getWorldWidthMetres(lat: number): number {
  return 40_075_016.7 * Math.cos((lat * Math.PI) / 180);
}

/** Tiles are drawn 512 pixels wide, so tile zoom 12 is map zoom 13. Closer views enlarge those. */
export const MAX_TILE_ZOOM = 12;
export const TILE_EXTENT = 4096;

const tileIndexSchema = numberParam(z.int().min(0));

export const tileAddressSchema = z
  .object({
    z: numberParam(z.int().min(0).max(MAX_TILE_ZOOM)),
    x: tileIndexSchema,
    y: tileIndexSchema,
  })
  .superRefine((address, context) => {
    for (const axis of ['x', 'y'] as const) {
      if (address[axis] < 2 ** address.z) continue;
      context.addIssue({
        code: 'custom',
        path: [axis],
        message: 'There is no such tile at this zoom.',
      });
    }
  });
export type TileAddress = z.infer<typeof tileAddressSchema>;

export const basemapShapeSchema = z.object({
  layer: z.enum([
    'land',
    'shore',
    'built_up',
    'sector',
    'district',
    'lake',
    'river',
    'railway',
    'metro',
  ]),
  /** Each is x, y, x, y and so on, in tile units. Every pair but the first is a step from the one before. */
  paths: z.array(z.array(z.int())),
  /** How dense a built-up area is, from 0 up. */
  level: z.int().optional(),
  /** A river's width, in tile units. */
  width: z.number().optional(),
  /** A metro line's own colour. */
  colour: z.string().optional(),
});
export type BasemapShape = z.infer<typeof basemapShapeSchema>;

export const basemapLabelSchema = z.object({
  name: z.string(),
  kind: z.enum([
    'country',
    'water',
    'city',
    'town',
    'neighbourhood',
    'park',
    'station',
    'metro_station',
    'university',
    'hospital',
    'postcode',
  ]),
  lat: z.number(),
  lng: z.number(),
  /** The map zoom from which it shows. Where two collide, the lower stays. */
  minZoom: z.number(),
});
export type BasemapLabel = z.infer<typeof basemapLabelSchema>;

export const basemapTileSchema = z.object({
  /** In the order that they are painted. */
  shapes: z.array(basemapShapeSchema),
  labels: z.array(basemapLabelSchema),
});
export type BasemapTile = z.infer<typeof basemapTileSchema>;
