import {
  type Notices,
  noticesSchema,
  type ShownNotices,
  shownNoticesSchema,
} from '@flatshare/contract';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { CurrentViewer, type Viewer } from '../auth/viewer.ts';
import { dbDeleteNotices, dbGetNotices } from '../db/functions/notices.ts';
import { Replies } from '../http/replies.ts';
import { toNotice } from './notices.service.ts';

/** As many as one `POST shown` takes. */
const NOTICES_PER_REPLY = 200;

@Controller('notices')
export class NoticesController {
  @Get()
  @Replies({ schema: noticesSchema })
  async list(@CurrentViewer() viewer: Viewer): Promise<Notices> {
    const rows = await dbGetNotices({
      userId: viewer.id,
      limit: NOTICES_PER_REPLY,
    });
    return { notices: rows.map(toNotice) };
  }

  @Post('shown')
  @Replies({ status: 204 })
  markShown(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: shownNoticesSchema }) { ids }: ShownNotices,
  ): Promise<void> {
    return dbDeleteNotices({ userId: viewer.id, ids });
  }
}
