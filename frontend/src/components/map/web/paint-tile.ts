import { type BasemapShape, TILE_EXTENT } from '@flatshare/contract';
import type { MapColors } from '../../../styles/map-colors';

export const TILE_PIXELS = 512;

type Stroke = {
  colour: string;
  width: number;
  dash?: number[];
  alpha?: number;
};

/** Traced from a grid, so their corners are rounded off. The rest are surveyed. */
const TRACED_LAYERS: BasemapShape['layer'][] = [
  'shore',
  'built_up',
  'sector',
  'district',
];

function toPath({
  shape,
  scale,
}: {
  shape: BasemapShape;
  scale: number;
}): Path2D {
  const isRounded = TRACED_LAYERS.includes(shape.layer);
  const path = new Path2D();
  for (const steps of shape.paths) {
    let x = steps[0]! * scale;
    let y = steps[1]! * scale;
    path.moveTo(x, y);
    for (let index = 2; index < steps.length; index += 2) {
      const stepX = steps[index]! * scale;
      const stepY = steps[index + 1]! * scale;
      if (isRounded) path.quadraticCurveTo(x, y, x + stepX / 2, y + stepY / 2);
      else path.lineTo(x + stepX, y + stepY);
      x += stepX;
      y += stepY;
    }
    path.lineTo(x, y);
  }
  return path;
}

function getFill({
  shape,
  colors,
}: {
  shape: BasemapShape;
  colors: MapColors;
}): string | undefined {
  if (shape.layer === 'land' || shape.layer === 'shore') return colors.land;
  if (shape.layer === 'built_up') return colors.builtUp[shape.level ?? 0];
  return shape.layer === 'lake' ? colors.water : undefined;
}

function getStrokes({
  shape,
  colors,
  zoom,
  scale,
}: {
  shape: BasemapShape;
  colors: MapColors;
  zoom: number;
  scale: number;
}): Stroke[] {
  const weight = 1.3 ** (zoom - 13);
  switch (shape.layer) {
    case 'sector':
      return [{ colour: colors.sectorLine, width: 1.1 * weight }];
    case 'district':
      return [
        { colour: colors.districtCasing, width: 2 * weight + 1, alpha: 0.6 },
        { colour: colors.districtLine, width: 2 * weight },
      ];
    case 'river':
      return [
        {
          colour: colors.water,
          width: Math.max((shape.width ?? 0) * scale, 1 + weight),
        },
      ];
    case 'railway':
      if (zoom < 13)
        return [{ colour: colors.railway, width: 0.4 + weight, alpha: 0.7 }];
      return [
        { colour: colors.railway, width: 2.2 * weight },
        {
          colour: colors.halo,
          width: weight,
          dash: [6 * weight, 6 * weight],
        },
      ];
    case 'metro':
      return [
        {
          colour: shape.colour ?? colors.railway,
          width: 1.7 * weight,
          alpha: 0.6,
        },
      ];
    default:
      return [];
  }
}

export function paintTile({
  context,
  shapes,
  colors,
  zoom,
  enlargement,
}: {
  context: CanvasRenderingContext2D;
  shapes: BasemapShape[];
  colors: MapColors;
  zoom: number;
  enlargement: number;
}): void {
  const scale = (TILE_PIXELS * enlargement) / TILE_EXTENT;
  context.lineJoin = 'round';
  for (const shape of shapes) {
    // The sea is left clear until last, so that towns and boundaries stop at the coast.
    const staysOnLand = ['built_up', 'sector', 'district'].includes(
      shape.layer,
    );
    context.globalCompositeOperation = staysOnLand
      ? 'source-atop'
      : 'source-over';
    const path = toPath({ shape, scale });
    const fill = getFill({ shape, colors });
    if (fill) {
      context.fillStyle = fill;
      context.fill(path, 'evenodd');
    }
    for (const stroke of getStrokes({ shape, colors, zoom, scale })) {
      context.strokeStyle = stroke.colour;
      context.lineWidth = stroke.width;
      context.lineCap = stroke.dash ? 'butt' : 'round';
      context.globalAlpha = stroke.alpha ?? 1;
      context.setLineDash(stroke.dash ?? []);
      context.stroke(path);
    }
    context.globalAlpha = 1;
  }
  context.resetTransform();
  context.globalCompositeOperation = 'destination-over';
  context.fillStyle = colors.water;
  context.fillRect(0, 0, context.canvas.width, context.canvas.height);
}
