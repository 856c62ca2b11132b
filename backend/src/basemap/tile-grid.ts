import {
  getWorldWidthMetres,
  type TileAddress,
  TILE_EXTENT,
} from '@flatshare/contract';
import type { PostcodeCells } from './basemap-table.ts';
import { bisectLeft } from 'd3-array';

/** One latitude for all tiles, so that neighbours agree along their edges. */
const WORLD_METRES = getWorldWidthMetres(53);

export type Position = [number, number];

export function getTileMetres(z: number): number {
  return WORLD_METRES / 2 ** z;
}

/** Whole tile units, each pair after the first a step from the last, as the contract has it. */
export function encodePath(positions: Position[]): number[] {
  const steps: number[] = [];
  let [lastX, lastY] = [0, 0];
  for (const position of positions) {
    const x = Math.round(position[0]);
    const y = Math.round(position[1]);
    if (steps.length > 0 && x === lastX && y === lastY) continue;
    steps.push(x - lastX, y - lastY);
    [lastX, lastY] = [x, y];
  }
  return steps;
}

/** A square raster over a tile and a margin around it, lined up with its neighbours' rasters. */
export class TileGrid {
  /** Squares along a side, margins included. */
  readonly side: number;
  readonly squareMetres: number;
  private readonly address: TileAddress;
  private readonly squares: number;
  private readonly margin: number;

  constructor({
    address,
    squares,
    marginMetres,
  }: {
    address: TileAddress;
    squares: number;
    marginMetres: number;
  }) {
    this.address = address;
    this.squares = squares;
    this.squareMetres = getTileMetres(address.z) / squares;
    this.margin = Math.ceil(marginMetres / this.squareMetres) + 8;
    this.side = squares + 2 * this.margin;
  }

  /** Visits the cells that lie on the grid, with where they lie, in squares from its corner. */
  forEachCell(
    { xs, ys }: PostcodeCells,
    visit: (cell: number, column: number, row: number) => void,
  ): void {
    const scale = 2 ** this.address.z * this.squares;
    const left = this.address.x * this.squares - this.margin;
    const top = this.address.y * this.squares - this.margin;
    const end = bisectLeft(ys, (top + this.side - 1) / scale);
    for (let cell = bisectLeft(ys, (top + 1) / scale); cell < end; cell++) {
      const column = xs[cell]! * scale - left;
      if (column < 1 || column >= this.side - 1) continue;
      visit(cell, column, ys[cell]! * scale - top);
    }
  }

  toPath(positions: number[][]): number[] {
    const unit = TILE_EXTENT / this.squares;
    return encodePath(
      positions.map(([column = 0, row = 0]) => [
        (column - this.margin) * unit,
        (row - this.margin) * unit,
      ]),
    );
  }
}
