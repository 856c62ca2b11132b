import {
  type AdCards,
  adCardsSchema,
  type AdDetail,
  adDetailSchema,
  cardsQuerySchema,
  idParamsSchema,
} from '@flatshare/contract';
import { Controller, Get, Param, Query } from '@nestjs/common';
import { notFound } from '../api-error.ts';
import { CurrentViewer, type Viewer } from '../auth/viewer.ts';
import { dbGetAdCards } from '../db/functions/ad-cards.ts';
import { dbFindAdDetail, dbRecordAdView } from '../db/functions/ad-details.ts';
import { Replies } from '../http/replies.ts';
import { PlacesService } from '../places/places.service.ts';
import { toPublicProfile } from '../profiles/public-profile.ts';
import { toOwnersAd, toPublicAd } from './ad-mapping.ts';

const STATIONS_SHOWN = 3;

@Controller('ads')
export class AdsController {
  constructor(private readonly places: PlacesService) {}

  @Get('cards')
  @Replies({ schema: adCardsSchema })
  async getCards(
    @Query({ schema: cardsQuerySchema }) { ids }: { ids: string[] },
  ): Promise<AdCards> {
    return { ads: await dbGetAdCards({ ids }) };
  }

  @Get(':id')
  @Replies({ schema: adDetailSchema })
  async getAd(
    @CurrentViewer() viewer: Viewer,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
  ): Promise<AdDetail> {
    const detail = await dbFindAdDetail({ id, viewerId: viewer.id });
    if (!detail) throw notFound();

    const { ad } = detail;
    const isOwn = ad.ownerId === viewer.id;
    const [otherRooms] = await Promise.all([
      dbGetAdCards({ ids: detail.otherRoomIds }),
      isOwn || detail.hasViewed || dbRecordAdView({ id, viewerId: viewer.id }),
    ]);
    // From the centre of a whole district, a distance would mislead.
    const isPlaced = ad.locationPrecision === 'postcode';
    return {
      ...(isOwn ? toOwnersAd(ad) : toPublicAd(ad)),
      isOwn,
      advertiser: toPublicProfile(detail.advertiser),
      stations:
        isPlaced && ad.lat !== null && ad.lng !== null
          ? this.places.findNearestStations({
              point: { lat: ad.lat, lng: ad.lng },
              limit: STATIONS_SHOWN,
            })
          : [],
      otherRooms,
      note: detail.note ?? '',
      conversationId: detail.conversationId,
    };
  }
}
