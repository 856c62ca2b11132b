import { type Bbox, joinBboxes, pointToBbox } from '@flatshare/contract';
import {
  type Camera,
  clampZoom,
  fitCamera,
  getVisibleBbox,
  MAX_ZOOM,
  type Viewport,
} from './camera';
import { clusterPins, type Pin } from './cluster-pins';

const CLUSTER_PADDING = 64;
const LEAST_ZOOM_STEP = 1;
const GREATEST_ZOOM_STEP = 3;
/** Phones stop a little short of the zoom that they are asked for. */
const CLOSE_ENOUGH_ZOOM = MAX_ZOOM - 0.3;
/** About one of the server's cells, which is the ground that a weighted point stands for. */
const CELL_SIZE = { width: 36, height: 36 };

/** The ads under a pin: by id or, where the server sent only counts, by the ground they stand on. */
export type Selection = { pinKey: string } & (
  { adIds: string[] } | { bbox: Bbox }
);

/** A tap zooms in, unless no zoom would tell the pin's ads apart. */
export function resolvePinPress({
  pin,
  viewport: { camera, size },
}: {
  pin: Pin;
  viewport: Viewport;
}): { selection: Selection } | { camera: Camera } {
  const { points, key: pinKey } = pin;
  const adIds = [...points]
    .sort((a, b) => a.rentPcm - b.rentPcm)
    .flatMap(({ id }) => id ?? []);
  const knowsEveryAd = adIds.length === pin.count;
  const isClosest = camera.zoom >= CLOSE_ENOUGH_ZOOM;

  if (
    knowsEveryAd &&
    (isClosest || clusterPins({ points, zoom: MAX_ZOOM }).length === 1)
  ) {
    return { selection: { pinKey, adIds } };
  }
  if (isClosest) {
    const cells = points.map((center) =>
      getVisibleBbox({
        camera: { center, zoom: camera.zoom },
        size: CELL_SIZE,
      }),
    );
    return { selection: { pinKey, bbox: joinBboxes(cells) } };
  }
  const fitted = fitCamera({
    bbox: joinBboxes(points.map(pointToBbox)),
    size,
    padding: CLUSTER_PADDING,
    maxZoom:
      camera.zoom +
      (knowsEveryAd ? GREATEST_ZOOM_STEP : GREATEST_ZOOM_STEP - 1),
  });
  return {
    camera: {
      center: fitted.center,
      zoom: clampZoom(Math.max(fitted.zoom, camera.zoom + LEAST_ZOOM_STEP)),
    },
  };
}

export function isPinSelected({
  pin,
  selection,
}: {
  pin: Pin;
  selection: Selection | undefined;
}): boolean {
  if (!selection) return false;
  if (!('adIds' in selection)) return pin.key === selection.pinKey;
  return pin.points.some(({ id }) => id && selection.adIds.includes(id));
}
