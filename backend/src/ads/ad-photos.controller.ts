import {
  type Ad,
  adSchema,
  idParamsSchema,
  type Photo,
  type PhotoOrder,
  photoOrderSchema,
  photoParamsSchema,
  photoSchema,
  photoUploadQuerySchema,
} from '@flatshare/contract';
import {
  Body,
  Controller,
  Delete,
  Param,
  Post,
  Put,
  Query,
  Req,
} from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { CurrentViewer, type Viewer } from '../auth/viewer.ts';
import { Replies } from '../http/replies.ts';
import { TakesPhoto } from '../http/takes-photo.ts';
import { toPhoto } from '../photos/image-urls.ts';
import { readUploadedPhoto } from '../photos/read-uploaded-photo.ts';
import { RateLimiter } from '../rate-limiter.ts';
import { toOwnersAd } from './ad-mapping.ts';
import { AdPhotosService } from './ad-photos.service.ts';

@Controller('ads/:id')
export class AdPhotosController {
  constructor(
    private readonly photos: AdPhotosService,
    private readonly limiter: RateLimiter,
  ) {}

  @Post('photos')
  @TakesPhoto()
  @Replies({ status: 201, schema: photoSchema })
  async addPhoto(
    @CurrentViewer() viewer: Viewer,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
    @Query({ schema: photoUploadQuerySchema })
    { photoId }: { photoId?: string },
    @Req() request: FastifyRequest,
  ): Promise<Photo> {
    await this.limiter.consume({ limit: 'uploads', subject: viewer.id });
    const bytes = await readUploadedPhoto(request);
    return toPhoto(
      await this.photos.add({ id, ownerId: viewer.id, photoId, bytes }),
    );
  }

  @Delete('photos/:photoId')
  @Replies({ status: 204 })
  async deletePhoto(
    @CurrentViewer() viewer: Viewer,
    @Param({ schema: photoParamsSchema })
    { id, photoId }: { id: string; photoId: string },
  ): Promise<void> {
    await this.photos.remove({ id, ownerId: viewer.id, photoId });
  }

  @Put('photo-order')
  @Replies({ schema: adSchema })
  async reorderPhotos(
    @CurrentViewer() viewer: Viewer,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
    @Body({ schema: photoOrderSchema }) { photoIds }: PhotoOrder,
  ): Promise<Ad> {
    return toOwnersAd(
      await this.photos.reorder({ id, ownerId: viewer.id, photoIds }),
    );
  }
}
