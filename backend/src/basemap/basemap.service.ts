import { gzipSync } from 'node:zlib';
import type { TileAddress } from '@flatshare/contract';
import { Injectable } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { loadBasemapTable } from './basemap-table.ts';
import { TileMaker } from './tile-maker.ts';

const CACHE_BYTES = 16 * 1024 * 1024;
const ENTRY_OVERHEAD_BYTES = 300;

@Injectable()
export class BasemapService {
  /** Made at the first request, so a server that only phones use never loads the table. */
  private maker: TileMaker | undefined;
  private readonly tiles = new LRUCache<string, Buffer>({
    maxSize: CACHE_BYTES,
    sizeCalculation: (bytes) => bytes.length + ENTRY_OVERHEAD_BYTES,
  });

  getGzippedTile(address: TileAddress): Buffer {
    const key = `${address.z}/${address.x}/${address.y}`;
    const cached = this.tiles.get(key);
    if (cached) return cached;
    this.maker ??= new TileMaker(loadBasemapTable());
    // Copied, as zlib's result is a view of a much larger buffer.
    const tile = Buffer.from(
      Uint8Array.from(gzipSync(JSON.stringify(this.maker.make(address))))
        .buffer,
    );
    this.tiles.set(key, tile);
    return tile;
  }
}
