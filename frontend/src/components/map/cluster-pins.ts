import {
  fromWorld,
  type MapPoint,
  type Point,
  toWorld,
} from '@flatshare/contract';
import Supercluster from 'supercluster';
import { getWorldPixels, type Pixel } from './camera';
import { getPinWidth, PIN_HEIGHT } from './pin-layout';

const NEIGHBOUR_PIXELS = 30;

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
  const neighbourhoods = gatherNeighbours({ points, zoom }).map((members) =>
    toGroup({ members, at: toPixel({ point: findAnchor(members), scale }) }),
  );
  const balanced = shareOut({
    points,
    groups: mergeOverlaps(neighbourhoods),
    scale,
  });
  return mergeOverlaps(balanced).map((group) => toPin({ group, scale }));
}

function gatherNeighbours({
  points,
  zoom,
}: {
  points: MapPoint[];
  zoom: number;
}): MapPoint[][] {
  const level = Math.floor(zoom);

  // Only the level on screen is built: each reply is shown at one zoom.
  const index = new Supercluster<MapPoint, { members: MapPoint[] }>({
    minZoom: level,
    maxZoom: level,
    radius: NEIGHBOUR_PIXELS,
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

function toPixel({ point, scale }: { point: Point; scale: number }): Pixel {
  const { x, y } = toWorld(point);
  return { x: x * scale, y: y * scale };
}

function toGroup({ members, at }: { members: MapPoint[]; at: Pixel }): Group {
  let count = 0;
  let rentPcm = Infinity;
  for (const point of members) {
    count += point.count;
    rentPcm = Math.min(rentPcm, point.rentPcm);
  }

  const width = getPinWidth({ count, rentPcm });
  return { x: at.x, y: at.y, width, count, rentPcm, points: members };
}

/** The member nearest the weighted middle. The middle itself can be out in a bay. */
function findAnchor(members: MapPoint[]): Point {
  if (members.length === 1) return members[0]!;
  const count = members.reduce((sum, point) => sum + point.count, 0);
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

/** Merging heaps a city onto its busiest pin, so each point then goes to the pin nearest to it. */
function shareOut({
  points,
  groups,
  scale,
}: {
  points: MapPoint[];
  groups: Group[];
  scale: number;
}): Group[] {
  const shares = groups.map((): MapPoint[] => []);
  for (const point of points) {
    const { x, y } = toPixel({ point, scale });
    let nearest = 0;
    let shortest = Infinity;
    for (let index = 0; index < groups.length; index++) {
      const across = groups[index]!.x - x;
      const down = groups[index]!.y - y;
      const distance = across * across + down * down;
      if (distance >= shortest) continue;
      nearest = index;
      shortest = distance;
    }
    shares[nearest]!.push(point);
  }
  return groups.map((at, index) => toGroup({ members: shares[index]!, at }));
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
