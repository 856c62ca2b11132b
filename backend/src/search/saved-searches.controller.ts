import {
  idParamsSchema,
  MAX_SAVED_SEARCHES,
  type NewSavedSearch,
  newSavedSearchSchema,
  type SavedSearch,
  type SavedSearchEdit,
  savedSearchEditSchema,
  type SavedSearches,
  savedSearchesSchema,
  savedSearchSchema,
} from '@flatshare/contract';
import {
  Body,
  Controller,
  Delete,
  Get,
  Param,
  Patch,
  Post,
} from '@nestjs/common';
import { ApiError, notFound, notSignedIn } from '../api-error.ts';
import {
  CurrentSearcher,
  CurrentViewer,
  type Searcher,
  type Viewer,
} from '../auth/viewer.ts';
import { Clock } from '../clock.ts';
import {
  dbCountSavedSearches,
  dbDeleteSavedSearch,
  dbFindSameSearch,
  dbGetSavedSearches,
  dbInsertSavedSearch,
  dbUpdateSavedSearch,
  dbWithdrawSearchNotice,
} from '../db/functions/saved-searches.ts';
import { dbLockProfile } from '../db/functions/profiles.ts';
import { inTransaction } from '../db/index.ts';
import type { SavedSearchRow } from '../db/schema/search.ts';
import { Replies } from '../http/replies.ts';
import { SearchService } from './search.service.ts';

@Controller('saved-searches')
export class SavedSearchesController {
  constructor(
    private readonly clock: Clock,
    private readonly search: SearchService,
  ) {}

  @Get()
  @Replies({ schema: savedSearchesSchema })
  async list(@CurrentSearcher() viewer: Searcher): Promise<SavedSearches> {
    const rows = await dbGetSavedSearches(viewer.id);
    return { searches: await this.search.withNewCounts({ viewer, rows }) };
  }

  @Post()
  @Replies({ status: 201, schema: savedSearchSchema })
  async save(
    @CurrentSearcher() viewer: Searcher,
    @Body({ schema: newSavedSearchSchema }) search: NewSavedSearch,
  ): Promise<SavedSearch> {
    const userId = viewer.id;
    const row = await inTransaction(async () => {
      if (!(await dbLockProfile(userId))) throw notSignedIn();
      const same = await dbFindSameSearch({
        userId,
        criteria: search.criteria,
      });
      if (same) return same;
      if ((await dbCountSavedSearches(userId)) >= MAX_SAVED_SEARCHES) {
        throw new ApiError({
          status: 409,
          code: 'too_many_saved_searches',
          message: `You can keep ${MAX_SAVED_SEARCHES} saved searches. Delete one first.`,
        });
      }
      return dbInsertSavedSearch({ ...search, userId, now: this.clock.now() });
    });
    return this.present({ viewer, row });
  }

  @Patch(':id')
  @Replies({ schema: savedSearchSchema })
  async edit(
    @CurrentSearcher() viewer: Searcher,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
    @Body({ schema: savedSearchEditSchema })
    { notify, looked }: SavedSearchEdit,
  ): Promise<SavedSearch> {
    const changes = { notify, lastLookedAt: looked && this.clock.now() };
    const own = { id, userId: viewer.id };
    const row = await inTransaction(async () => {
      if (looked || notify === false) await dbWithdrawSearchNotice(own);
      return dbUpdateSavedSearch({ ...own, changes });
    });
    if (!row) throw notFound();
    return this.present({ viewer, row });
  }

  @Delete(':id')
  @Replies({ status: 204 })
  async delete(
    @CurrentViewer() viewer: Viewer,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
  ): Promise<void> {
    const own = { id, userId: viewer.id };
    await inTransaction(async () => {
      if (!(await dbDeleteSavedSearch(own))) throw notFound();
      await dbWithdrawSearchNotice(own);
    });
  }

  private async present({
    viewer,
    row,
  }: {
    viewer: Searcher;
    row: SavedSearchRow;
  }): Promise<SavedSearch> {
    const [search] = await this.search.withNewCounts({ viewer, rows: [row] });
    return search!;
  }
}
