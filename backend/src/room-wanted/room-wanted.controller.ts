import {
  getAreaBounds,
  type MyRoomWanted,
  myRoomWantedSchema,
  type RoomsWantedPage,
  roomsWantedPageSchema,
  type RoomsWantedQuery,
  roomsWantedQuerySchema,
  type RoomWanted,
  type RoomWantedInput,
  roomWantedInputSchema,
} from '@flatshare/contract';
import { Body, Controller, Delete, Get, Put, Query } from '@nestjs/common';
import { CurrentViewer, type Viewer } from '../auth/viewer.ts';
import { Clock } from '../clock.ts';
import {
  dbDeleteRoomWantedOf,
  dbFindRoomWantedOf,
  dbGetRoomsWanted,
  dbUpsertRoomWanted,
  type RoomWantedWithSeeker,
} from '../db/functions/room-wanted.ts';
import { Replies } from '../http/replies.ts';
import { loadNewestFirstPage } from '../newest-first-page.ts';
import { toPublicProfile } from '../profiles/public-profile.ts';

export const ROOMS_WANTED_PAGE_SIZE = 20;

function toRoomWanted({ post, seeker }: RoomWantedWithSeeker): RoomWanted {
  return {
    id: post.id,
    areas: post.areas,
    budgetPcm: post.budgetPcm,
    moveIn: post.moveIn,
    stayMonths: post.stayMonths,
    text: post.text,
    seeker: toPublicProfile(seeker),
    updatedAt: post.updatedAt.toISOString(),
  };
}

@Controller('room-wanted')
export class RoomWantedController {
  constructor(private readonly clock: Clock) {}

  @Get()
  @Replies({ schema: roomsWantedPageSchema })
  async browse(
    @CurrentViewer() viewer: Viewer,
    @Query({ schema: roomsWantedQuerySchema })
    { bbox, cursor }: RoomsWantedQuery,
  ): Promise<RoomsWantedPage> {
    const { rows, nextCursor } = await loadNewestFirstPage({
      cursor,
      size: ROOMS_WANTED_PAGE_SIZE,
      load: (range) =>
        dbGetRoomsWanted({ viewerId: viewer.id, bbox, ...range }),
      positionOf: ({ post }) => ({ time: post.updatedAt, id: post.id }),
    });
    return { items: rows.map(toRoomWanted), nextCursor };
  }

  @Get('mine')
  @Replies({ schema: myRoomWantedSchema })
  async getMine(@CurrentViewer() viewer: Viewer): Promise<MyRoomWanted> {
    const row = await dbFindRoomWantedOf(viewer.id);
    return { roomWanted: row ? toRoomWanted(row) : null };
  }

  @Put('mine')
  @Replies({ schema: myRoomWantedSchema })
  async saveMine(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: roomWantedInputSchema }) input: RoomWantedInput,
  ): Promise<MyRoomWanted> {
    await dbUpsertRoomWanted({
      ...input,
      userId: viewer.id,
      reach: input.areas.map(getAreaBounds),
      updatedAt: this.clock.now(),
    });
    return this.getMine(viewer);
  }

  @Delete('mine')
  @Replies({ status: 204 })
  withdrawMine(@CurrentViewer() viewer: Viewer): Promise<void> {
    return dbDeleteRoomWantedOf(viewer.id);
  }
}
