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
import { dbGetAdCardRows } from '../db/functions/ad-cards.ts';
import { dbFindAdDetail, dbRecordAdView } from '../db/functions/ad-details.ts';
import { Replies } from '../http/replies.ts';
import { PlacesService } from '../places/places.service.ts';
import { toPublicProfile } from '../profiles/public-profile.ts';
import { toAdCard } from './ad-card.ts';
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
    return { ads: (await dbGetAdCardRows({ ids })).map(toAdCard) };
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
    if (!isOwn && !detail.hasViewed) {
      await dbRecordAdView({ id, viewerId: viewer.id });
    }
    const otherRooms = await dbGetAdCardRows({ ids: detail.otherRoomIds });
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
      otherRooms: otherRooms.map(toAdCard),
      note: detail.note ?? '',
      conversationId: detail.conversationId,
    };
  }
}
