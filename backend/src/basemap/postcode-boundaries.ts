import type { BasemapShape, TileAddress } from '@flatshare/contract';
import { mean } from 'd3-array';
import { NO_SECTOR, type PostcodeCells } from './basemap-table.ts';
import { type Edge, joinChains, listNeighbours } from './chains.ts';
import { type Position, TileGrid } from './tile-grid.ts';

const REACH_METRES = 620;
const SMOOTHING_PASSES = 7;
const SECTORS_PER_DISTRICT = 10;
const SECTORS_FROM_TILE_ZOOM = 12;

type Vote = { column: number; row: number; weight: number };

function toDistrict(sector: number): number {
  return Math.floor(sector / SECTORS_PER_DISTRICT);
}

/** Gives each square to the area with the most postcodes near it. */
function claimSquares({
  grid: { side, squareMetres },
  votesByArea,
}: {
  grid: TileGrid;
  votesByArea: Map<number, Vote[]>;
}): Int32Array {
  const owners = new Int32Array(side * side).fill(NO_SECTOR);
  const best = new Float32Array(side * side);
  const tally = new Float32Array(side * side);
  const reach = REACH_METRES / squareMetres;
  for (const [area, votes] of votesByArea) {
    const touched: number[] = [];
    for (const { column, row, weight } of votes) {
      const right = Math.min(side, column + reach);
      const bottom = Math.min(side, row + reach);
      for (let y = Math.max(0, Math.floor(row - reach)); y < bottom; y++) {
        for (let x = Math.max(0, Math.floor(column - reach)); x < right; x++) {
          const nearness =
            1 - ((x + 0.5 - column) ** 2 + (y + 0.5 - row) ** 2) / reach ** 2;
          if (nearness <= 0) continue;
          if (tally[y * side + x] === 0) touched.push(y * side + x);
          tally[y * side + x]! += weight * nearness ** 3;
        }
      }
    }
    for (const square of touched) {
      if (tally[square]! > best[square]!) {
        best[square] = tally[square]!;
        owners[square] = area;
      }
      tally[square] = 0;
    }
  }
  return owners;
}

/** The sides that part two areas. A square's number is also that of its top left corner. */
function findEdges({
  owners,
  side,
}: {
  owners: Int32Array;
  side: number;
}): Record<'sector' | 'district', Edge[]> {
  const edges = { sector: [] as Edge[], district: [] as Edge[] };
  for (let row = 1; row < side - 1; row++) {
    for (let square = row * side + 1; square < (row + 1) * side - 1; square++) {
      const owner = owners[square]!;
      if (owner === NO_SECTOR) continue;
      for (const back of [1, side]) {
        const other = owners[square - back]!;
        if (other === owner || other === NO_SECTOR) continue;
        const layer =
          toDistrict(other) === toDistrict(owner) ? 'sector' : 'district';
        edges[layer].push([square, square + (back === 1 ? side : 1)]);
      }
    }
  }
  return edges;
}

/** Draws each corner towards its neighbours, which turns stairs into curves and keeps junctions joined. */
function smoothCorners({
  edges,
  side,
}: {
  edges: Edge[];
  side: number;
}): Map<number, Position> {
  const neighbours = listNeighbours(edges);
  let positions = new Map<number, Position>(
    [...neighbours.keys()].map((corner) => [
      corner,
      [corner % side, Math.floor(corner / side)],
    ]),
  );
  for (let pass = 0; pass < SMOOTHING_PASSES; pass++) {
    const before = positions;
    positions = new Map();
    for (const [corner, others] of neighbours) {
      const around = [corner, ...others].map((node) => before.get(node)!);
      positions.set(corner, [
        mean(around, ([x]) => x)!,
        mean(around, ([, y]) => y)!,
      ]);
    }
  }
  return positions;
}

/** Approximate edges of postcode districts and, close in, of sectors. */
export function traceBoundaries({
  cells,
  address,
}: {
  cells: PostcodeCells;
  address: TileAddress;
}): BasemapShape[] {
  const hasSectors = address.z >= SECTORS_FROM_TILE_ZOOM;
  const grid = new TileGrid({
    address,
    squares: hasSectors ? 72 : 128,
    marginMetres: REACH_METRES,
  });
  const votesByArea = new Map<number, Vote[]>();
  grid.forEachCell(cells, (cell, column, row) => {
    const sector = cells.sectors[cell]!;
    if (sector === NO_SECTOR) return;
    const area = hasSectors
      ? sector
      : toDistrict(sector) * SECTORS_PER_DISTRICT;
    if (!votesByArea.has(area)) votesByArea.set(area, []);
    votesByArea
      .get(area)!
      .push({ column, row, weight: Math.sqrt(cells.counts[cell]!) });
  });
  const { side } = grid;
  const edges = findEdges({
    owners: claimSquares({ grid, votesByArea }),
    side,
  });
  const positions = smoothCorners({
    edges: [...edges.sector, ...edges.district],
    side,
  });
  return (['sector', 'district'] as const).map((layer) => ({
    layer,
    paths: joinChains(edges[layer]).map((chain) =>
      grid.toPath(chain.map((corner) => positions.get(corner)!)),
    ),
  }));
}
