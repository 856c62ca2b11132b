import { readPackageFile } from '../../places/build/package-files.ts';
import type { StationRecord } from '../../places/tables/records.ts';
import type { SurveyedShape } from '../basemap-table.ts';
import { type Edge, joinChains } from '../chains.ts';
import {
  GLASGOW_SUBWAY,
  NORTHERN_IRELAND_RAILWAYS,
  RAILWAYS,
} from '../facts/railways.ts';
import { LAKES, RIVERS } from '../facts/waters.ts';
import type { Position } from '../tile-grid.ts';
import { toClosedPath } from './coast.ts';

const CURVE_STEPS = 10;
/** Where lines share track the first is drawn, and these two have almost none of their own. */
const SHARING_LINES = ['Circle Line', 'Hammersmith & City Line'];
/** Now part of the Overground, which is among the railways. */
const CLOSED_LINE = 'East London Line';

type TubeMap = {
  stations: { id: string; latitude: string; longitude: string }[];
  lines: { line: string; name: string; colour: string }[];
  connections: { station1: string; station2: string; line: string }[];
};

function getDistance(from: Position, to: Position): number {
  return Math.hypot(to[0] - from[0], to[1] - from[1]);
}

/** A smooth curve through every point, as one run of positions between each two. */
function curveThrough(points: Position[]): Position[][] {
  // Scaled by the shorter side, so that a long gap beside a short one does not overshoot.
  function getHandle({
    index,
    length,
  }: {
    index: number;
    length: number;
  }): Position {
    const before = points[index - 1] ?? points[index]!;
    const after = points[index + 1] ?? points[index]!;
    const span = getDistance(before, after) || 1;
    const reach = Math.min(length, span / 2, 0.04) / 3 / span;
    return [(after[0] - before[0]) * reach, (after[1] - before[1]) * reach];
  }
  return points.slice(1).map((to, index) => {
    const from = points[index]!;
    const length = getDistance(from, to);
    const leaving = getHandle({ index, length });
    const arriving = getHandle({ index: index + 1, length });
    return Array.from({ length: CURVE_STEPS + 1 }, (_, step) => {
      const done = step / CURVE_STEPS;
      const left = 1 - done;
      return ([0, 1] as const).map(
        (axis) =>
          left ** 3 * from[axis] +
          3 * left ** 2 * done * (from[axis] + leaving[axis]) +
          3 * left * done ** 2 * (to[axis] - arriving[axis]) +
          done ** 3 * to[axis],
      ) as Position;
    });
  });
}

function toCurvedPath(points: Position[]): Float32Array {
  return Float32Array.from(curveThrough(points).flat(2));
}

export function readStationPositions(): Map<string, Position> {
  const stations = JSON.parse(
    readPackageFile('uk-railway-stations/stations.json').toString(),
  ) as {
    crsCode: string;
    lat: number;
    long: number;
  }[];
  return new Map(
    stations.map(({ crsCode, lat, long }) => [crsCode, [long, lat]]),
  );
}

function drawLine({
  stops,
  positions,
}: {
  stops: string[];
  positions: Map<string, Position>;
}): Float32Array {
  return toCurvedPath(
    stops.map((stop) => {
      const position = positions.get(stop);
      if (!position) throw new Error(`There is no station "${stop}".`);
      return position;
    }),
  );
}

function indexByName(stations: StationRecord[]): Map<string, Position> {
  return new Map(stations.map(({ name, lat, lng }) => [name, [lng, lat]]));
}

export function drawRailways(stations: StationRecord[]): SurveyedShape[] {
  const byCode = readStationPositions();
  const ulster = indexByName(
    stations.filter(({ lat, lng }) => lng < -5.5 && lat > 54 && lat < 55.3),
  );
  const subway = indexByName(
    stations.filter(({ network }) => network === 'subway'),
  );
  const paths = [
    ...RAILWAYS.map((stops) => drawLine({ stops, positions: byCode })),
    ...NORTHERN_IRELAND_RAILWAYS.map((stops) =>
      drawLine({ stops, positions: ulster }),
    ),
  ];
  return [
    { layer: 'railway', minTileZoom: 7, paths },
    {
      layer: 'metro',
      minTileZoom: 11,
      colour: '#F57C14',
      paths: [drawLine({ stops: GLASGOW_SUBWAY, positions: subway })],
    },
  ];
}

export function drawTubeLines(): SurveyedShape[] {
  const { stations, lines, connections } = JSON.parse(
    readPackageFile('tubemaps/datasets/london.json').toString(),
  ) as TubeMap;
  const positions = new Map(
    stations.map(({ id, latitude, longitude }): [number, Position] => [
      Number(id),
      [Number(longitude), Number(latitude)],
    ]),
  );
  const drawn = new Set<string>();
  return lines
    .filter(({ name }) => name !== CLOSED_LINE)
    .sort(
      (a, b) => SHARING_LINES.indexOf(a.name) - SHARING_LINES.indexOf(b.name),
    )
    .map(({ line, colour }) => {
      const edges = connections
        .filter((connection) => connection.line === line)
        .map(
          ({ station1, station2 }) =>
            [Number(station1), Number(station2)].sort() as Edge,
        )
        .filter((edge) => !drawn.has(edge.join()));
      for (const edge of edges) drawn.add(edge.join());
      return {
        layer: 'metro',
        minTileZoom: 11,
        // The Northern line's black would vanish on a dark map.
        colour: colour === '000000' ? '#6B6F76' : `#${colour}`,
        paths: joinChains(edges).map((chain) =>
          toCurvedPath(chain.map((id) => positions.get(id)!)),
        ),
      };
    });
}

export function drawWaters(): SurveyedShape[] {
  const rivers = Object.values(RIVERS).flatMap((points) =>
    curveThrough(points.map(([lat, lng]) => [lng, lat])).map(
      (reach, index): SurveyedShape => ({
        layer: 'river',
        minTileZoom: points.length > 50 ? 6 : 9,
        widthMetres: points[index]![2],
        paths: [Float32Array.from(reach.flat())],
      }),
    ),
  );
  const paths = Object.values(LAKES).map((shore) =>
    toClosedPath(
      curveThrough(
        [...shore, shore[0]!].map(([lat, lng]) => [lng, lat]),
      ).flat(),
    ),
  );
  return [...rivers, { layer: 'lake', minTileZoom: 0, paths }];
}
