import {
  placeQuerySchema,
  type PlaceSuggestions,
  POSTCODE_NOT_FOUND_MESSAGE,
  type PostcodeLocation,
  postcodeLocationSchema,
  postcodeParamsSchema,
  placeSuggestionsSchema,
} from '@flatshare/contract';
import { Controller, Get, Param, Query } from '@nestjs/common';
import { ApiError } from '../api-error.ts';
import { Replies } from '../http/replies.ts';
import { PlacesService } from './places.service.ts';

@Controller()
export class PlacesController {
  constructor(private readonly places: PlacesService) {}

  @Get('postcodes/:postcode')
  @Replies({ schema: postcodeLocationSchema })
  findPostcode(
    @Param({ schema: postcodeParamsSchema }) { postcode }: { postcode: string },
  ): PostcodeLocation {
    const location = this.places.findPostcode(postcode);
    if (location) return location;
    throw new ApiError({
      status: 404,
      code: 'postcode_not_found',
      message: POSTCODE_NOT_FOUND_MESSAGE,
    });
  }

  @Get('places')
  @Replies({ schema: placeSuggestionsSchema })
  async suggestPlaces(
    @Query({ schema: placeQuerySchema }) { q }: { q: string },
  ): Promise<PlaceSuggestions> {
    return { places: await this.places.suggestPlaces(q) };
  }
}
