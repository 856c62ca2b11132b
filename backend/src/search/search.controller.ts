import {
  type Alternatives,
  alternativesSchema,
  type Criteria,
  criteriaSchema,
  type ListQuery,
  listQuerySchema,
  type MapQuery,
  mapQuerySchema,
  type MapResults,
  mapResultsSchema,
  type RentGuide,
  type RentGuideQuery,
  rentGuideQuerySchema,
  rentGuideSchema,
  resultsPageSchema,
  type SearchSummary,
  searchSummarySchema,
} from '@flatshare/contract';
import { Controller, Get, Header, Query } from '@nestjs/common';
import { CurrentViewer, type Viewer } from '../auth/viewer.ts';
import { Replies } from '../http/replies.ts';
import { SearchService } from './search.service.ts';

@Controller()
export class SearchController {
  constructor(private readonly search: SearchService) {}

  @Get('ads')
  @Header('content-type', 'application/json; charset=utf-8')
  @Replies({ schema: resultsPageSchema })
  list(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: listQuerySchema }) query: ListQuery,
  ): Promise<string> {
    return this.search.listAsJson({ viewer, query });
  }

  @Get('ads/map')
  @Replies({ schema: mapResultsSchema })
  map(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: mapQuerySchema }) query: MapQuery,
  ): Promise<MapResults> {
    return this.search.map({ viewer, query });
  }

  @Get('ads/summary')
  @Replies({ schema: searchSummarySchema })
  summary(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: criteriaSchema }) query: Criteria,
  ): Promise<SearchSummary> {
    return this.search.summary({ viewer, query });
  }

  @Get('ads/alternatives')
  @Replies({ schema: alternativesSchema })
  alternatives(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: criteriaSchema }) query: Criteria,
  ): Promise<Alternatives> {
    return this.search.alternatives({ viewer, query });
  }

  @Get('rent-guide')
  @Replies({ schema: rentGuideSchema })
  rentGuide(
    @Query({ schema: rentGuideQuerySchema }) query: RentGuideQuery,
  ): Promise<RentGuide> {
    return this.search.rentGuide(query);
  }
}
