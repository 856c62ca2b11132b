import { type Bbox, fromWorld, type Point, toWorld } from '@flatshare/contract';

export const MIN_ZOOM = 4.5;
export const MAX_ZOOM = 17;

const SAME_CENTER_PIXELS = 6;
const SAME_ZOOM = 0.06;

export type Size = { width: number; height: number };
export type Pixel = { x: number; y: number };

/** At zoom 0 the world is 256 points wide, and each step doubles it. */
export type Camera = { center: Point; zoom: number };
export type Viewport = { camera: Camera; size: Size };

export function getWorldPixels(zoom: number): number {
  return 256 * 2 ** zoom;
}

export function clampZoom(zoom: number): number {
  return Math.min(MAX_ZOOM, Math.max(MIN_ZOOM, zoom));
}

export function toScreen(point: Point, { camera, size }: Viewport): Pixel {
  const scale = getWorldPixels(camera.zoom);
  const center = toWorld(camera.center);
  const { x, y } = toWorld(point);
  return {
    x: (x - center.x) * scale + size.width / 2,
    y: (y - center.y) * scale + size.height / 2,
  };
}

export function fromScreen({ x, y }: Pixel, { camera, size }: Viewport): Point {
  const scale = getWorldPixels(camera.zoom);
  const center = toWorld(camera.center);
  const { lat, lng } = fromWorld({
    x: center.x + (x - size.width / 2) / scale,
    y: center.y + (y - size.height / 2) / scale,
  });
  return { lat, lng: Math.min(180, Math.max(-180, lng)) };
}

/** Five places is about a metre, and keeps links and cache keys short. */
export function roundDegrees(degrees: number): number {
  return Number(degrees.toFixed(5));
}

export function getVisibleBbox(viewport: Viewport): Bbox {
  const { width, height } = viewport.size;
  const southWest = fromScreen({ x: 0, y: height }, viewport);
  const northEast = fromScreen({ x: width, y: 0 }, viewport);
  return [
    roundDegrees(southWest.lng),
    roundDegrees(southWest.lat),
    roundDegrees(northEast.lng),
    roundDegrees(northEast.lat),
  ];
}

/** The closest camera that shows all of `bbox`, `padding` points clear of each edge. */
export function fitCamera({
  bbox: [west, south, east, north],
  size,
  padding = 0,
  maxZoom = MAX_ZOOM,
}: {
  bbox: Bbox;
  size: Size;
  padding?: number;
  maxZoom?: number;
}): Camera {
  const from = toWorld({ lat: Math.min(85, north), lng: west });
  const to = toWorld({ lat: Math.max(-85, south), lng: east });
  const worldPixels = Math.min(
    Math.max(1, size.width - 2 * padding) / (to.x - from.x),
    Math.max(1, size.height - 2 * padding) / Math.abs(to.y - from.y),
  );
  return {
    center: fromWorld({ x: (from.x + to.x) / 2, y: (from.y + to.y) / 2 }),
    zoom: clampZoom(Math.min(maxZoom, Math.log2(worldPixels / 256))),
  };
}

/** Map libraries round what they are asked to show, which is not the user moving the map. */
export function isSameCamera(first: Camera, second: Camera): boolean {
  const { x, y } = toScreen(first.center, {
    camera: second,
    size: { width: 0, height: 0 },
  });
  return (
    Math.hypot(x, y) < SAME_CENTER_PIXELS &&
    Math.abs(first.zoom - second.zoom) < SAME_ZOOM
  );
}
