import { Controller, Get, Param, Res } from '@nestjs/common';
import type { FastifyReply } from 'fastify';
import { notFound } from '../api-error.ts';
import { Public } from '../auth/viewer.ts';
import { ImageStore } from './image-store.ts';

const IMAGE_HEADERS = {
  'content-type': 'image/jpeg',
  'cache-control': 'public, max-age=31536000, immutable',
  'x-content-type-options': 'nosniff',
  'cross-origin-resource-policy': 'cross-origin',
};

@Controller('images')
export class ImagesController {
  constructor(private readonly images: ImageStore) {}

  /** Needs no token, so that image caches can fetch it. The name is 128 random bits. */
  @Public()
  @Get(':fileName')
  async getImage(
    @Param('fileName') fileName: string,
    @Res() reply: FastifyReply,
  ): Promise<void> {
    const bytes = await this.images.readPublicFile(fileName);
    if (!bytes) throw notFound();
    await reply.headers(IMAGE_HEADERS).send(bytes);
  }
}
