import {
  type Bbox,
  getCriteriaBounds,
  type MapPoint,
  type MapQuery,
  type MapResults,
} from '@flatshare/contract';
import { chooseMapGrid, type MapGrid, MAX_MAP_POINTS } from './map-grid.ts';
import type { AdIndex, Filter } from './read-model/ad-index.ts';
import type { Matches } from './read-model/matches.ts';
import { boxRegion } from './read-model/regions.ts';

type Cells = Record<
  'counts' | 'latSums' | 'lngSums' | 'lowestRents' | 'lastRows',
  Float64Array
>;

function toAdPoint(index: AdIndex, row: number): MapPoint {
  const { lat, lng, rentPcm } = index.table;
  return {
    lat: lat[row]!,
    lng: lng[row]!,
    count: 1,
    rentPcm: rentPcm[row]!,
    id: index.idAt(row),
  };
}

function sumByCell(matches: Matches, grid: MapGrid): Cells {
  const { cellWidth, cellHeight, firstColumn, firstRow, columns, rows } = grid;
  const { lat, lng, rentPcm } = matches.table;
  const counts = new Float64Array(columns * rows);
  const latSums = counts.slice();
  const lngSums = counts.slice();
  const lastRows = counts.slice();
  const lowestRents = counts.slice().fill(Infinity);

  function addToCell(row: number, weight: number): number {
    const cell =
      (Math.floor(lat[row]! / cellHeight) - firstRow) * columns +
      Math.floor(lng[row]! / cellWidth) -
      firstColumn;
    counts[cell]! += weight;
    latSums[cell]! += lat[row]! * weight;
    lngSums[cell]! += lng[row]! * weight;
    lastRows[cell] = row;
    return cell;
  }

  const box: Bbox = [NaN, NaN, NaN, NaN];
  for (const block of matches.blocks) {
    const found = matches.rowsIn(block);
    const [west, south, east, north] = matches.table.readBounds(block, box);
    // A block smaller than a cell joins one cell whole, where one of its matches stands.
    const isSmall = north - south < cellHeight && east - west < cellWidth;
    const sharedCell = isSmall ? addToCell(found[0]!, found.length) : -1;
    for (const row of found) {
      const cell = isSmall ? sharedCell : addToCell(row, 1);
      if (rentPcm[row]! < lowestRents[cell]!) lowestRents[cell] = rentPcm[row]!;
    }
  }
  return { counts, latSums, lngSums, lowestRents, lastRows };
}

function toCellPoints(index: AdIndex, cells: Cells): MapPoint[] {
  const points: MapPoint[] = [];
  cells.counts.forEach((count, cell) => {
    if (count === 1) points.push(toAdPoint(index, cells.lastRows[cell]!));
    if (count > 1)
      points.push({
        lat: Math.round((cells.latSums[cell]! / count) * 1e5) / 1e5,
        lng: Math.round((cells.lngSums[cell]! / count) * 1e5) / 1e5,
        count,
        rentPcm: cells.lowestRents[cell]!,
      });
  });
  return points;
}

/** Every ad in view when there are few, and otherwise one weighted point for each cell of a grid. */
export function findMapPoints({
  index,
  filter,
  query,
}: {
  index: AdIndex;
  filter: Filter;
  query: MapQuery;
}): MapResults {
  const { view } = query;
  const total = view && index.search(filter).total;
  const inView = index.search(
    view
      ? { ...filter, regions: [...filter.regions, boxRegion(view)] }
      : filter,
  );
  return {
    total: total ?? inView.total,
    points:
      inView.total <= MAX_MAP_POINTS
        ? inView.listRows().map((row) => toAdPoint(index, row))
        : toCellPoints(
            index,
            sumByCell(inView, chooseMapGrid(view ?? getCriteriaBounds(query))),
          ),
  };
}
