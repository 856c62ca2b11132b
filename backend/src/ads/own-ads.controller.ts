import {
  type Ad,
  type AdCopyRequest,
  adCopyRequestSchema,
  type AdEdit,
  adEditSchema,
  idParamsSchema,
  type MyAds,
  type NewAd,
  newAdSchema,
  type StatusChange,
  statusChangeSchema,
} from '@flatshare/contract';
import {
  Body,
  Controller,
  Delete,
  Get,
  HttpCode,
  Param,
  Patch,
  Post,
  Put,
} from '@nestjs/common';
import { CurrentViewer, type Viewer } from '../auth/viewer.ts';
import { dbListOwnAds } from '../db/functions/ads.ts';
import { RateLimiter } from '../rate-limiter.ts';
import { AdEditingService } from './ad-editing.service.ts';
import { toOwnersAd } from './ad-mapping.ts';
import { AdStatusService } from './ad-status.service.ts';

@Controller('ads')
export class OwnAdsController {
  constructor(
    private readonly editing: AdEditingService,
    private readonly statuses: AdStatusService,
    private readonly limiter: RateLimiter,
  ) {}

  @Get('mine')
  async listMyAds(@CurrentViewer() viewer: Viewer): Promise<MyAds> {
    const rows = await dbListOwnAds({ ownerId: viewer.id });
    return {
      ads: rows.map((row) => ({
        ...toOwnersAd(row),
        views: row.views,
        saves: row.saves,
        enquiries: row.enquiries,
      })),
    };
  }

  @Post()
  async createAd(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: newAdSchema }) newAd: NewAd,
  ): Promise<Ad> {
    await this.limiter.consume({ limit: 'newAds', subject: viewer.id });
    return toOwnersAd(await this.editing.create({ ownerId: viewer.id, newAd }));
  }

  @Patch(':id')
  async editAd(
    @CurrentViewer() viewer: Viewer,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
    @Body({ schema: adEditSchema }) edit: AdEdit,
  ): Promise<Ad> {
    return toOwnersAd(
      await this.editing.edit({ id, ownerId: viewer.id, edit }),
    );
  }

  @Delete(':id')
  @HttpCode(204)
  async deleteAd(
    @CurrentViewer() viewer: Viewer,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
  ): Promise<void> {
    await this.editing.delete({ id, ownerId: viewer.id });
  }

  @Post(':id/copies')
  async copyAd(
    @CurrentViewer() viewer: Viewer,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
    @Body({ schema: adCopyRequestSchema }) request: AdCopyRequest,
  ): Promise<Ad> {
    await this.limiter.consume({ limit: 'newAds', subject: viewer.id });
    return toOwnersAd(
      await this.editing.copy({ id, ownerId: viewer.id, request }),
    );
  }

  @Put(':id/status')
  async moveAd(
    @CurrentViewer() viewer: Viewer,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
    @Body({ schema: statusChangeSchema }) { status }: StatusChange,
  ): Promise<Ad> {
    return toOwnersAd(
      await this.statuses.move({ id, ownerId: viewer.id, status }),
    );
  }

  @Post(':id/confirmation')
  @HttpCode(200)
  async confirmAd(
    @CurrentViewer() viewer: Viewer,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
  ): Promise<Ad> {
    return toOwnersAd(
      await this.statuses.confirmStillAvailable({ id, ownerId: viewer.id }),
    );
  }

  @Post(':id/boost')
  @HttpCode(200)
  async boostAd(
    @CurrentViewer() { id: ownerId, isPremium }: Viewer,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
  ): Promise<Ad> {
    return toOwnersAd(await this.statuses.boost({ id, ownerId, isPremium }));
  }
}
