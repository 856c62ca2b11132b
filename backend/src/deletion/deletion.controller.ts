import {
  type DeletionReceipt,
  deletionReceiptSchema,
} from '@flatshare/contract';
import { Controller, Post } from '@nestjs/common';
import { CurrentViewer, type Viewer } from '../auth/viewer.ts';
import { Replies } from '../http/replies.ts';
import { DeletionService } from './deletion.service.ts';

@Controller('deletion-request')
export class DeletionController {
  constructor(private readonly deletion: DeletionService) {}

  @Post()
  @Replies({ status: 201, schema: deletionReceiptSchema })
  async request(@CurrentViewer() viewer: Viewer): Promise<DeletionReceipt> {
    await this.deletion.request(viewer.id);
    return { status: 'requested' };
  }
}
