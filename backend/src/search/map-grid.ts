import type { Bbox } from '@flatshare/contract';

export const MAX_MAP_POINTS = 300;

// Makes a cell about square at the latitudes of the UK.
const CELL_WIDTH_TO_HEIGHT = 1.7;
const LEVELS_PER_DOUBLING = 2;
const FINEST_LEVEL = -40;

export type MapGrid = {
  cellWidth: number;
  cellHeight: number;
  firstColumn: number;
  firstRow: number;
  columns: number;
  rows: number;
};

/** The finest grid with few enough cells in view. Its lines are fixed to the world, so panning keeps them. */
export function chooseMapGrid([west, south, east, north]: Bbox): MapGrid {
  const idealHeight = Math.sqrt(
    ((east - west) * (north - south)) / CELL_WIDTH_TO_HEIGHT / MAX_MAP_POINTS,
  );
  for (
    let level = Math.max(
      FINEST_LEVEL,
      Math.floor(Math.log2(idealHeight) * LEVELS_PER_DOUBLING),
    );
    ;
    level++
  ) {
    const cellHeight = 2 ** (level / LEVELS_PER_DOUBLING);
    const cellWidth = cellHeight * CELL_WIDTH_TO_HEIGHT;
    const firstColumn = Math.floor(west / cellWidth);
    const firstRow = Math.floor(south / cellHeight);
    const columns = Math.floor(east / cellWidth) - firstColumn + 1;
    const rows = Math.floor(north / cellHeight) - firstRow + 1;
    if (columns * rows <= MAX_MAP_POINTS)
      return { cellWidth, cellHeight, firstColumn, firstRow, columns, rows };
  }
}
