import {
  type BasemapShape,
  MAX_OFFSET_METRES,
  type TileAddress,
} from '@flatshare/contract';
import { blur2 } from 'd3-array';
import { contours } from 'd3-contour';
import { NO_SECTOR, type PostcodeCells } from './basemap-table.ts';
import { TileGrid } from './tile-grid.ts';

/** Postcodes a square kilometre: from scattered houses, through suburbs, to city centres. */
const BUILT_UP_LEVELS = [20, 48, 120, 210, 350, 560];
/** Just enough to melt the postcodes' own grid away. */
const TOWN_BLUR_METRES = 165;
const SHORE_BLUR_METRES = 130;
const SHORE_REACH_METRES = MAX_OFFSET_METRES + 40;
const SMALLEST_RING_POINTS = 7;

type TileSource = { cells: PostcodeCells; address: TileAddress };

/** Weight a square kilometre, spread by a near-Gaussian blur. */
function spreadWeights({
  grid,
  cells,
  blurMetres,
  weigh,
}: {
  grid: TileGrid;
  cells: PostcodeCells;
  blurMetres: number;
  weigh: (cell: number) => number;
}): number[] {
  const { side, squareMetres } = grid;
  const data = new Array<number>(side * side).fill(0);
  const squaresPerKm2 = (1000 / squareMetres) ** 2;
  grid.forEachCell(cells, (cell, column, row) => {
    const weight = weigh(cell) * squaresPerKm2;
    const left = Math.floor(column - 0.5);
    const top = Math.floor(row - 0.5);
    const across = column - 0.5 - left;
    const down = row - 0.5 - top;
    const index = top * side + left;
    data[index]! += weight * (1 - across) * (1 - down);
    data[index + 1]! += weight * across * (1 - down);
    data[index + side]! += weight * (1 - across) * down;
    data[index + side + 1]! += weight * across * down;
  });
  // d3's three box passes of radius r have a variance of r(r + 1).
  const radius = Math.sqrt((blurMetres / squareMetres) ** 2 + 0.25) - 0.5;
  blur2({ data, width: side }, Math.max(0.35, radius));
  return data;
}

function traceLevel({
  grid,
  field,
  level,
}: {
  grid: TileGrid;
  field: number[];
  level: number;
}): number[][] {
  return contours()
    .size([grid.side, grid.side])
    .contour(field, level)
    .coordinates.flat()
    .filter((ring) => ring.length >= SMALLEST_RING_POINTS)
    .map((ring) => grid.toPath(ring));
}

export function traceBuiltUp({ cells, address }: TileSource): BasemapShape[] {
  const grid = new TileGrid({
    address,
    squares: address.z < 10 ? 200 : 128,
    marginMetres: 3 * TOWN_BLUR_METRES,
  });
  const field = spreadWeights({
    grid,
    cells,
    blurMetres: TOWN_BLUR_METRES,
    weigh: (cell) => cells.counts[cell]!,
  });
  // A coarse square averages a town with its fields, so far out the levels are lower.
  const dilution = Math.min(1, (400 / grid.squareMetres) ** 0.4);
  return BUILT_UP_LEVELS.map((density, level) => ({
    layer: 'built_up',
    level,
    paths: traceLevel({ grid, field, level: density * dilution }),
  }));
}

/** Land around every postcode, as far as a pin can be offset, since the coast is only good to 300 m. */
export function traceShore({ cells, address }: TileSource): BasemapShape {
  const grid = new TileGrid({
    address,
    squares: 160,
    marginMetres: 4 * SHORE_BLUR_METRES,
  });
  const field = spreadWeights({
    grid,
    cells,
    blurMetres: SHORE_BLUR_METRES,
    weigh: (cell) => Number(cells.sectors[cell] !== NO_SECTOR),
  });
  const variance = SHORE_BLUR_METRES ** 2;
  const lonePeak = 1e6 / (2 * Math.PI * variance);
  const level =
    lonePeak * Math.exp(-(SHORE_REACH_METRES ** 2) / (2 * variance));
  return { layer: 'shore', paths: traceLevel({ grid, field, level }) };
}
