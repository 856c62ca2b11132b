import {
  type Created,
  createdSchema,
  idParamsSchema,
  type NewFeedback,
  newFeedbackSchema,
  type NewReport,
  newReportSchema,
} from '@flatshare/contract';
import { Body, Controller, Param, Post, Req } from '@nestjs/common';
import type { FastifyRequest } from 'fastify';
import { notFound } from '../api-error.ts';
import { CurrentViewer, type Viewer } from '../auth/viewer.ts';
import { Clock } from '../clock.ts';
import {
  dbInsertFeedback,
  dbInsertReport,
  dbSwapScreenshot,
} from '../db/functions/support.ts';
import { inTransaction } from '../db/index.ts';
import { Replies } from '../http/replies.ts';
import { TakesPhoto } from '../http/takes-photo.ts';
import { ImageStore } from '../photos/image-store.ts';
import { readUploadedPhoto } from '../photos/read-uploaded-photo.ts';
import { replaceImage } from '../photos/replace-image.ts';
import { RateLimiter } from '../rate-limiter.ts';

@Controller()
export class SupportController {
  constructor(
    private readonly clock: Clock,
    private readonly limiter: RateLimiter,
    private readonly images: ImageStore,
  ) {}

  @Post('feedback')
  @Replies({ status: 201, schema: createdSchema })
  async sendFeedback(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: newFeedbackSchema }) feedback: NewFeedback,
  ): Promise<Created> {
    await this.limiter.consume({ limit: 'feedback', subject: viewer.id });
    return dbInsertFeedback({
      ...feedback,
      userId: viewer.id,
      createdAt: this.clock.now(),
    });
  }

  @Post('feedback/:id/screenshot')
  @TakesPhoto()
  @Replies({ status: 204 })
  async attachScreenshot(
    @CurrentViewer() { id: userId }: Viewer,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
    @Req() request: FastifyRequest,
  ): Promise<void> {
    await this.limiter.consume({ limit: 'uploads', subject: userId });
    await replaceImage({
      images: this.images,
      upload: { bytes: await readUploadedPhoto(request), isPrivate: true },
      async swapKey(screenshotKey) {
        const replaced = await dbSwapScreenshot({ id, userId, screenshotKey });
        if (replaced === undefined) throw notFound();
        return replaced;
      },
    });
  }

  @Post('ads/:id/reports')
  @Replies({ status: 201, schema: createdSchema })
  async reportAd(
    @CurrentViewer() viewer: Viewer,
    @Param({ schema: idParamsSchema }) { id }: { id: string },
    @Body({ schema: newReportSchema }) report: NewReport,
  ): Promise<Created> {
    await this.limiter.consume({ limit: 'reports', subject: viewer.id });
    const created = await inTransaction(() =>
      dbInsertReport({
        ...report,
        adId: id,
        reporterId: viewer.id,
        createdAt: this.clock.now(),
      }),
    );
    if (!created) throw notFound();
    return created;
  }
}
