import {
  type Ad,
  type AdCopyRequest,
  adCopyRequestSchema,
  type AdEdit,
  adEditSchema,
  adSchema,
  idParamsSchema,
  type MyAds,
  myAdsSchema,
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
  Param,
  Patch,
  Post,
  Put,
} from '@nestjs/common';
import { CurrentViewer, type Viewer } from '../auth/viewer.ts';
import { dbListOwnAds } from '../db/functions/ads.ts';
import { Replies } from '../http/replies.ts';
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
  @Replies({ schema: myAdsSchema })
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
  @Replies({ status: 201, schema: adSchema })
  async createAd(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: newAdSchema }) newAd: NewAd,
  ): Promise<Ad> {
    await this.limiter.consume({ limit: 'newAds', subject: viewer.id });
    return toOwnersAd(await this.editing.create({ ownerId: viewer.id, newAd }));
  }

  @Patch(':id')
  @Replies({ schema: adSchema })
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
  @Replies({ status: 204 })
  async deleteAd(
    @CurrentViewer() viewer: Viewer,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
  ): Promise<void> {
    await this.editing.delete({ id, ownerId: viewer.id });
  }

  @Post(':id/copies')
  @Replies({ status: 201, schema: adSchema })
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
  @Replies({ schema: adSchema })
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
  @Replies({ schema: adSchema })
  async confirmAd(
    @CurrentViewer() viewer: Viewer,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
  ): Promise<Ad> {
    return toOwnersAd(
      await this.statuses.confirmStillAvailable({ id, ownerId: viewer.id }),
    );
  }

  @Post(':id/boost')
  @Replies({ schema: adSchema })
  async boostAd(
    @CurrentViewer() { id: ownerId, isPremium }: Viewer,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
  ): Promise<Ad> {
    return toOwnersAd(await this.statuses.boost({ id, ownerId, isPremium }));
  }
}
