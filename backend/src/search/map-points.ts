import {
  getCriteriaBounds,
  type MapPoint,
  type MapQuery,
  type MapResults,
} from '@flatshare/contract';
import { chooseMapGrid, MAX_MAP_POINTS } from './map-grid.ts';
import type { AdBlock, IndexedAd } from './read-model/ad-block.ts';
import type { AdIndex, Filter } from './read-model/ad-index.ts';
import { boxRegion } from './read-model/regions.ts';

type Cell = {
  count: number;
  latSum: number;
  lngSum: number;
  rentPcm: number;
  first: IndexedAd;
};

function toAdPoint({ id, block, slot }: IndexedAd): MapPoint {
  return {
    lat: block.lat.values[slot]!,
    lng: block.lng.values[slot]!,
    count: 1,
    rentPcm: block.rentPcm.values[slot]!,
    id,
  };
}

function toCellPoint({
  count,
  latSum,
  lngSum,
  rentPcm,
  first,
}: Cell): MapPoint {
  if (count === 1) return toAdPoint(first);
  return {
    lat: Math.round((latSum / count) * 1e5) / 1e5,
    lng: Math.round((lngSum / count) * 1e5) / 1e5,
    count,
    rentPcm,
  };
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
  const { cellWidth, cellHeight, firstColumn, firstRow, columns, rows } =
    chooseMapGrid(query.view ?? getCriteriaBounds(query));
  const cells = new Array<Cell | undefined>(columns * rows).fill(undefined);
  const singles: IndexedAd[] = [];
  let seen = 0;

  function addToCell(block: AdBlock, slot: number, weight: number): Cell {
    const lat = block.lat.values[slot]!;
    const lng = block.lng.values[slot]!;
    const place =
      (Math.floor(lat / cellHeight) - firstRow) * columns +
      Math.floor(lng / cellWidth) -
      firstColumn;
    const cell = (cells[place] ??= {
      count: 0,
      latSum: 0,
      lngSum: 0,
      rentPcm: block.rentPcm.values[slot]!,
      first: block.ads[slot]!,
    });
    cell.count += weight;
    cell.latSum += lat * weight;
    cell.lngSum += lng * weight;
    return cell;
  }

  const inView = query.view
    ? { ...filter, regions: [...filter.regions, boxRegion(query.view)] }
    : filter;
  index.scan(inView, (block, matches, count) => {
    seen += count;
    if (seen <= MAX_MAP_POINTS)
      for (const slot of matches.list()) singles.push(block.ads[slot]!);

    // A block smaller than a cell joins one cell whole, where one of its matches stands.
    const isSmall =
      block.lat.max - block.lat.min < cellHeight &&
      block.lng.max - block.lng.min < cellWidth;
    const sharedCell = isSmall
      ? addToCell(block, matches.list(1)[0]!, count)
      : undefined;
    if (sharedCell && sharedCell.rentPcm <= block.rentPcm.min) return;
    const rents = block.rentPcm.values;
    for (const slot of matches.list()) {
      const cell = sharedCell ?? addToCell(block, slot, 1);
      if (rents[slot]! < cell.rentPcm) cell.rentPcm = rents[slot]!;
    }
  });

  return {
    total: query.view ? index.scan(filter) : seen,
    points:
      seen <= MAX_MAP_POINTS
        ? singles.map(toAdPoint)
        : cells.filter((cell) => cell !== undefined).map(toCellPoint),
  };
}
