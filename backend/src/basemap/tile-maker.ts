import {
  type BasemapLabel,
  type BasemapShape,
  basemapShapeSchema,
  type BasemapTile,
  fromWorld,
  isInBbox,
  MAX_TILE_ZOOM,
  TILE_EXTENT,
  type TileAddress,
} from '@flatshare/contract';
import type { Feature } from 'geojson';
import GeoJSONVT from 'geojson-vt';
import type { BasemapTable, SurveyedShape } from './basemap-table.ts';
import { traceBuiltUp, traceShore } from './density-shapes.ts';
import { traceBoundaries } from './postcode-boundaries.ts';
import { encodePath, getTileMetres } from './tile-grid.ts';

const PAINT_ORDER = basemapShapeSchema.shape.layer.options;
const SHORE_FROM_TILE_ZOOM = 10;
const BOUNDARIES_FROM_TILE_ZOOM = 11;
/** A tile is shown up to half a step past its own map zoom, which is one more than its tile zoom. */
const ZOOM_REACH = 1.5;
/** The slicer keeps every tile that it cuts, so it starts afresh after this many. */
const MAX_SLICED_TILES = 20_000;

type ShapeTags = Omit<SurveyedShape, 'paths'>;

function toFeatures({ paths, ...tags }: SurveyedShape): Feature[] {
  return paths.map((path) => {
    const line = Array.from({ length: path.length / 2 }, (_, index) => [
      path[2 * index]!,
      path[2 * index + 1]!,
    ]);
    const isArea = tags.layer === 'land' || tags.layer === 'lake';
    return {
      type: 'Feature',
      properties: tags,
      geometry: isArea
        ? { type: 'Polygon', coordinates: [line] }
        : { type: 'LineString', coordinates: line },
    };
  });
}

function hasCoast(shapes: BasemapShape[]): boolean {
  const rings = shapes.find(({ layer }) => layer === 'land')?.paths ?? [];
  const SQUARE_RING_NUMBERS = 10;
  return rings.length !== 1 || rings[0]!.length > SQUARE_RING_NUMBERS;
}

/** Cuts the table into tiles on demand. */
export class TileMaker {
  private readonly table: BasemapTable;
  private slicer: GeoJSONVT | undefined;

  constructor(table: BasemapTable) {
    this.table = table;
  }

  make(address: TileAddress): BasemapTile {
    const source = { cells: this.table.cells, address };
    const surveyed = this.sliceShapes(address);
    const shapes = [...surveyed, ...traceBuiltUp(source)];
    if (address.z >= SHORE_FROM_TILE_ZOOM && hasCoast(surveyed)) {
      shapes.push(traceShore(source));
    }
    if (address.z >= BOUNDARIES_FROM_TILE_ZOOM) {
      shapes.push(...traceBoundaries(source));
    }
    return {
      shapes: shapes
        .filter(({ paths }) => paths.length > 0)
        .sort(
          (a, b) => PAINT_ORDER.indexOf(a.layer) - PAINT_ORDER.indexOf(b.layer),
        ),
      labels: this.findLabels(address),
    };
  }

  private getSlicer(): GeoJSONVT {
    if (this.slicer && this.slicer.tileCoords.length < MAX_SLICED_TILES)
      return this.slicer;
    this.slicer = new GeoJSONVT(
      {
        type: 'FeatureCollection',
        features: this.table.shapes.flatMap(toFeatures),
      },
      {
        maxZoom: MAX_TILE_ZOOM,
        indexMaxZoom: 0,
        extent: TILE_EXTENT,
        buffer: 400,
        tolerance: 2.5,
      },
    );
    return this.slicer;
  }

  private sliceShapes({ z, x, y }: TileAddress): BasemapShape[] {
    const shapes = new Map<string, BasemapShape>();
    for (const feature of this.getSlicer().getTile(z, x, y)?.features ?? []) {
      const { layer, minTileZoom, widthMetres, colour } =
        feature.tags as ShapeTags;
      if (feature.type === 1 || z < minTileZoom) continue;
      const width =
        widthMetres &&
        Math.round((widthMetres / getTileMetres(z)) * TILE_EXTENT);
      const key = [layer, width, colour].join();
      if (!shapes.has(key))
        shapes.set(key, { layer, width, colour, paths: [] });
      shapes.get(key)!.paths.push(...feature.geometry.map(encodePath));
    }
    return [...shapes.values()];
  }

  private findLabels({ z, x, y }: TileAddress): BasemapLabel[] {
    const southWest = fromWorld({ x: x / 2 ** z, y: (y + 1) / 2 ** z });
    const northEast = fromWorld({ x: (x + 1) / 2 ** z, y: y / 2 ** z });
    const closestZoom = z === MAX_TILE_ZOOM ? Infinity : z + ZOOM_REACH;
    return this.table.labels.filter(
      (label) =>
        label.minZoom <= closestZoom &&
        isInBbox(label, [
          southWest.lng,
          southWest.lat,
          northEast.lng,
          northEast.lat,
        ]),
    );
  }
}
