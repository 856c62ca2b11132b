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
import { z } from 'zod';
import { CurrentSearcher, type Searcher } from '../auth/viewer.ts';
import { Replies } from '../http/replies.ts';
import { SearchService } from './search.service.ts';

@Controller()
export class SearchController {
  constructor(private readonly search: SearchService) {}

  @Get('ads')
  @Header('content-type', 'application/json; charset=utf-8')
  @Replies({ schema: resultsPageSchema })
  list(
    @CurrentSearcher() viewer: Searcher,
    @Query({ schema: z.compile(listQuerySchema) }) query: ListQuery,
  ): Promise<string> {
    return this.search.listAsJson({ viewer, query });
  }

  @Get('ads/map')
  @Replies({ schema: mapResultsSchema })
  map(
    @CurrentSearcher() viewer: Searcher,
    @Query({ schema: z.compile(mapQuerySchema) }) query: MapQuery,
  ): Promise<MapResults> {
    return this.search.map({ viewer, query });
  }

  @Get('ads/summary')
  @Replies({ schema: searchSummarySchema })
  summary(
    @CurrentSearcher() viewer: Searcher,
    @Query({ schema: criteriaSchema }) query: Criteria,
  ): Promise<SearchSummary> {
    return this.search.summary({ viewer, query });
  }

  @Get('ads/alternatives')
  @Replies({ schema: alternativesSchema })
  alternatives(
    @CurrentSearcher() viewer: Searcher,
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
