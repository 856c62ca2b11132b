import { Module } from '@nestjs/common';
import { CardCacheService } from './card-cache.service.ts';
import { KeywordMatchesService } from './keyword-matches.service.ts';
import { LiveAdsService } from './live-ads.service.ts';
import { SavedSearchesController } from './saved-searches.controller.ts';
import { SearchAlertsScheduler } from './search-alerts.scheduler.ts';
import { SearchController } from './search.controller.ts';
import { SearchService } from './search.service.ts';
import { UnwantedAdsService } from './unwanted-ads.service.ts';

@Module({
  controllers: [SearchController, SavedSearchesController],
  providers: [
    LiveAdsService,
    KeywordMatchesService,
    UnwantedAdsService,
    CardCacheService,
    SearchService,
    SearchAlertsScheduler,
  ],
})
export class SearchModule {}
