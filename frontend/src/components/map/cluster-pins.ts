import {
  fromWorld,
  type MapPoint,
  type Point,
  toWorld,
} from '@flatshare/contract';
import Supercluster from 'supercluster';
import { getWorldPixels } from './camera';
import { getPinWidth, PIN_HEIGHT } from './pin-layout';

/** Wide enough, on a busy map, to leave the ground showing between pins. */
const BUSY_RADIUS = 68;
const QUIET_RADIUS = 36;
const BUSY_FROM_POINTS = 30;

export type Pin = Point & {
  key: string;
  count: number;
  /** The lowest among its ads. */
  rentPcm: number;
  /** Set when the pin is one ad. */
  adId: string | undefined;
  points: MapPoint[];
};

/** A pin's box, in pixels from the corner of the world. */
type Group = {
  x: number;
  y: number;
  width: number;
  count: number;
  rentPcm: number;
  points: MapPoint[];
};

/** Gathers the server's points into pins whose boxes do not overlap at `zoom`. */
export function clusterPins({
  points,
  zoom,
}: {
  points: MapPoint[];
  zoom: number;
}): Pin[] {
  const scale = getWorldPixels(zoom);
  const groups = gatherNeighbours({ points, zoom }).map((members) =>
    toGroup({ members, scale }),
  );
  return mergeOverlaps(groups).map((group) => toPin({ group, scale }));
}

function gatherNeighbours({
  points,
  zoom,
}: {
  points: MapPoint[];
  zoom: number;
}): MapPoint[][] {
  const level = Math.floor(zoom);
  const radius = points.length < BUSY_FROM_POINTS ? QUIET_RADIUS : BUSY_RADIUS;
  // Only the level on screen is built: each reply is shown at one zoom.
  const index = new Supercluster<MapPoint, { members: MapPoint[] }>({
    minZoom: level,
    maxZoom: level,
    radius,
    extent: getWorldPixels(zoom - level),
    nodeSize: 16,
    map: (point) => ({ members: [point] }),
    reduce: (cluster, { members }) => void cluster.members.push(...members),
  });
  // The first point of a cluster claims those around it. Heaviest first centres clusters
  // on towns, and a fixed order keeps them steady as the map pans.
  const ordered = [...points].sort(
    (a, b) => b.count - a.count || a.lat - b.lat || a.lng - b.lng,
  );
  index.load(
    ordered.map((point) => ({
      type: 'Feature',
      properties: point,
      geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
    })),
  );
  return index
    .getClusters([-180, -90, 180, 90], level)
    .map(({ properties }) =>
      'members' in properties ? properties.members : [properties],
    );
}

function toGroup({
  members,
  scale,
}: {
  members: MapPoint[];
  scale: number;
}): Group {
  let count = 0;
  let rentPcm = Infinity;
  for (const point of members) {
    count += point.count;
    rentPcm = Math.min(rentPcm, point.rentPcm);
  }
  const { x, y } = toWorld(findAnchor({ members, count }));
  const width = getPinWidth({ count, rentPcm });
  return { x: x * scale, y: y * scale, width, count, rentPcm, points: members };
}

/** The member nearest the weighted middle. The middle itself can be out in a bay. */
function findAnchor({
  members,
  count,
}: {
  members: MapPoint[];
  count: number;
}): Point {
  const middle = { lat: 0, lng: 0 };
  for (const point of members) {
    middle.lat += (point.lat * point.count) / count;
    middle.lng += (point.lng * point.count) / count;
  }
  let anchor: Point = middle;
  let shortest = Infinity;
  for (const point of members) {
    const distance =
      (point.lat - middle.lat) ** 2 + (point.lng - middle.lng) ** 2;
    if (distance / point.count >= shortest) continue;
    anchor = point;
    shortest = distance / point.count;
  }
  return anchor;
}

/**
 * Supercluster keeps neighbours together but not clusters apart, and knows nothing of pin widths.
 * A merged pin is wider than either half, so it is checked again.
 */
function mergeOverlaps(groups: Group[]): Group[] {
  const placed: Group[] = [];
  const waiting = [...groups].reverse();
  for (let group = waiting.pop(); group; group = waiting.pop()) {
    const other = takeOverlapping({ placed, group });
    if (!other) {
      placed.push(group);
      continue;
    }
    const { x, y } = other.count >= group.count ? other : group;
    const count = other.count + group.count;
    const rentPcm = Math.min(other.rentPcm, group.rentPcm);
    const width = getPinWidth({ count, rentPcm });
    const points = other.points.concat(group.points);
    waiting.push({ x, y, width, count, rentPcm, points });
  }
  return placed;
}

function takeOverlapping({
  placed,
  group,
}: {
  placed: Group[];
  group: Group;
}): Group | undefined {
  const index = placed.findIndex(
    ({ x, y, width }) =>
      Math.abs(y - group.y) < PIN_HEIGHT &&
      Math.abs(x - group.x) < (width + group.width) / 2,
  );
  return index < 0 ? undefined : placed.splice(index, 1)[0];
}

function toPin({ group, scale }: { group: Group; scale: number }): Pin {
  const { count, rentPcm, points } = group;
  const { lat, lng } = fromWorld({ x: group.x / scale, y: group.y / scale });
  const adId = count === 1 ? points[0]?.id : undefined;
  const key = adId ?? `${lat.toFixed(6)},${lng.toFixed(6)}`;
  return { key, lat, lng, count, rentPcm, adId, points };
}
