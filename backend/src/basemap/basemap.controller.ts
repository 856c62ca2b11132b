import { gunzipSync } from 'node:zlib';
import {
  basemapTileSchema,
  type TileAddress,
  tileAddressSchema,
} from '@flatshare/contract';
import { Controller, Get, Param, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { Public } from '../auth/viewer.ts';
import { Replies } from '../http/replies.ts';
import { BasemapService } from './basemap.service.ts';

const CACHE_SECONDS = 7 * 24 * 60 * 60;

@Controller('basemap')
export class BasemapController {
  constructor(private readonly basemap: BasemapService) {}

  @Get(':z/:x/:y')
  @Public()
  @Replies({ schema: basemapTileSchema })
  sendTile(
    @Param({ schema: tileAddressSchema }) address: TileAddress,
    @Res() reply: FastifyReply,
  ): void {
    const tile = this.basemap.getGzippedTile(address);
    const takesGzip = /\bgzip\b/.test(
      String(reply.request.headers['accept-encoding']),
    );
    reply
      .type('application/json; charset=utf-8')
      .header('cache-control', `public, max-age=${CACHE_SECONDS}`)
      .header('vary', 'accept-encoding');
    if (takesGzip) reply.header('content-encoding', 'gzip');
    reply.send(takesGzip ? tile : gunzipSync(tile));
  }
}
