import {
  idParamsSchema,
  type KeptMark,
  type MarkChange,
  markChangeSchema,
  type MarkedAdsPage,
  markedAdsPageSchema,
  type MarkedAdsQuery,
  markedAdsQuerySchema,
  type MarkedIds,
  markedIdsSchema,
  MAX_MARKS_OF_A_KIND,
  type NoteChange,
  noteChangeSchema,
} from '@flatshare/contract';
import { Body, Controller, Get, Param, Put, Query } from '@nestjs/common';
import { notFound } from '../api-error.ts';
import { CurrentViewer, type Viewer } from '../auth/viewer.ts';
import { Clock } from '../clock.ts';
import { dbGetAdCards } from '../db/functions/ad-cards.ts';
import {
  dbClearMark,
  dbCountMarksBeside,
  dbListMarkedIds,
  dbListMarks,
  dbSetMark,
  dbSetSavedAdNote,
} from '../db/functions/marks.ts';
import { Replies } from '../http/replies.ts';
import { loadNewestFirstPage } from '../newest-first-page.ts';
import { conflict } from './own-ad.ts';

const PAGE_SIZE = 50;

@Controller()
export class MarksController {
  constructor(private readonly clock: Clock) {}

  @Put('ads/:id/mark')
  @Replies({ status: 204 })
  async setMark(
    @CurrentViewer() { id: userId }: Viewer,
    @Param({ schema: idParamsSchema }) { id: adId }: { id: string },
    @Body({ schema: markChangeSchema }) { mark }: MarkChange,
  ): Promise<void> {
    if (mark === 'none') return dbClearMark({ userId, adId });

    const otherCount = await dbCountMarksBeside({ userId, adId, mark });
    if (otherCount === undefined) throw notFound();
    if (otherCount >= MAX_MARKS_OF_A_KIND) {
      throw conflict({
        code: 'too_many_marks',
        message: `You have ${MAX_MARKS_OF_A_KIND} ${mark} ads, which is the most. Clear some first.`,
      });
    }
    await dbSetMark({ userId, adId, mark, now: this.clock.now() });
  }

  @Put('ads/:id/note')
  @Replies({ status: 204 })
  async setNote(
    @CurrentViewer() { id: userId }: Viewer,
    @Param({ schema: idParamsSchema }) { id: adId }: { id: string },
    @Body({ schema: noteChangeSchema }) { note }: NoteChange,
  ): Promise<void> {
    if (await dbSetSavedAdNote({ userId, adId, note })) return;
    throw conflict({
      code: 'not_saved',
      message: 'Save this ad to keep a note on it.',
    });
  }

  @Get('marks')
  @Replies({ schema: markedIdsSchema })
  async listMarkedIds(@CurrentViewer() viewer: Viewer): Promise<MarkedIds> {
    const ids: Record<KeptMark, string[]> = { saved: [], hidden: [] };
    for (const { adId, mark } of await dbListMarkedIds({ userId: viewer.id })) {
      ids[mark].push(adId);
    }
    return ids;
  }

  @Get('marks/ads')
  @Replies({ schema: markedAdsPageSchema })
  async listMarkedAds(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: markedAdsQuerySchema }) { mark, cursor }: MarkedAdsQuery,
  ): Promise<MarkedAdsPage> {
    const { rows: marks, nextCursor } = await loadNewestFirstPage({
      cursor,
      size: PAGE_SIZE,
      load: (range) => dbListMarks({ userId: viewer.id, mark, ...range }),
      positionOf: ({ createdAt, adId }) => ({ time: createdAt, id: adId }),
    });
    const cards = await dbGetAdCards({ ids: marks.map(({ adId }) => adId) });
    const cardById = new Map(cards.map((card) => [card.id, card]));
    return {
      items: marks.map(({ adId, note }) => ({
        adId,
        note,
        ad: cardById.get(adId) ?? null,
      })),
      nextCursor,
    };
  }
}
