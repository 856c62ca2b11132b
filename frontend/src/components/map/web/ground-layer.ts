import {
  type BasemapLabel,
  MAX_TILE_ZOOM,
  type TileAddress,
} from '@flatshare/contract';
import * as L from 'leaflet';
import { fetchBasemapTile } from '../../../fetch/map';
import type { MapColors } from '../../../styles/map-colors';
import { paintTile, TILE_PIXELS } from './paint-tile';

/** Tiles overlap by this much, or seams would show between them at fractional zooms. */
const BLEED_PIXELS = 2;
const RETRY_MS = 5000;

/** Land, water, towns and lines, painted on canvas tiles from our own server's shapes. */
export class GroundLayer extends L.GridLayer {
  readonly colors: MapColors;
  private readonly labelsByTile = new Map<HTMLElement, BasemapLabel[]>();

  constructor(colors: MapColors) {
    super({
      tileSize: TILE_PIXELS,
      noWrap: true,
      keepBuffer: 1,
      updateWhenIdle: false,
      updateWhenZooming: false,
    });
    this.colors = colors;
    this.on('tileunload', ({ tile }) => this.labelsByTile.delete(tile));
  }

  getLabels(): BasemapLabel[] {
    return [...new Set(this.labelsByTile.values())].flat();
  }

  protected override createTile(
    coords: L.Coords,
    done: L.DoneCallback,
  ): HTMLElement {
    const holder = document.createElement('div');
    void this.fillTile({ holder, coords, done });
    return holder;
  }

  private async fillTile(request: {
    holder: HTMLElement;
    coords: L.Coords;
    done: L.DoneCallback;
  }): Promise<void> {
    const { holder, coords, done } = request;
    const enlargement = 2 ** Math.max(0, coords.z - 1 - MAX_TILE_ZOOM);
    const address: TileAddress = {
      z: Math.min(coords.z - 1, MAX_TILE_ZOOM),
      x: Math.floor(coords.x / enlargement),
      y: Math.floor(coords.y / enlargement),
    };
    const tile = await fetchBasemapTile(address).catch(() => undefined);
    if (!holder.isConnected) return;
    if (!tile) {
      setTimeout(() => void this.fillTile(request), RETRY_MS);
      return;
    }

    const side = TILE_PIXELS + BLEED_PIXELS;
    const density = Math.min(2, Math.max(1.5, window.devicePixelRatio));
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = side * density;
    canvas.style.cssText = `position:absolute;width:${side}px;height:${side}px`;
    const context = canvas.getContext('2d');
    if (!context) return;
    context.scale(density, density);
    context.translate(
      -(coords.x % enlargement) * TILE_PIXELS,
      -(coords.y % enlargement) * TILE_PIXELS,
    );
    paintTile({
      context,
      shapes: tile.shapes,
      colors: this.colors,
      zoom: coords.z,
      enlargement,
    });
    holder.append(canvas);
    this.labelsByTile.set(holder, tile.labels);
    done(undefined, holder);
  }
}
