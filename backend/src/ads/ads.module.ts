import { Module } from '@nestjs/common';
import { PhotosModule } from '../photos/photos.module.ts';
import { PlacesModule } from '../places/places.module.ts';
import { AdEditingService } from './ad-editing.service.ts';
import { AdPhotosController } from './ad-photos.controller.ts';
import { AdPhotosService } from './ad-photos.service.ts';
import { AdStatusService } from './ad-status.service.ts';
import { AdsController } from './ads.controller.ts';
import { MarksController } from './marks.controller.ts';
import { OwnAdsController } from './own-ads.controller.ts';
import { StaleAdsScheduler } from './stale-ads.scheduler.ts';

@Module({
  imports: [PhotosModule, PlacesModule],
  controllers: [
    AdsController,
    OwnAdsController,
    AdPhotosController,
    MarksController,
  ],
  providers: [
    AdEditingService,
    AdStatusService,
    AdPhotosService,
    StaleAdsScheduler,
  ],
})
export class AdsModule {}
