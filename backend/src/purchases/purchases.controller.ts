import {
  type Profile,
  profileSchema,
  type PurchaseAvailability,
  purchaseAvailabilitySchema,
  type ReceiptSubmission,
  receiptSubmissionSchema,
} from '@flatshare/contract';
import { Body, Controller, Get, Post } from '@nestjs/common';
import { CurrentViewer, type Viewer } from '../auth/viewer.ts';
import { Replies } from '../http/replies.ts';
import { PurchasesService } from './purchases.service.ts';
import { ReceiptValidator } from './receipt-validator.ts';

@Controller('purchases')
export class PurchasesController {
  constructor(
    private readonly purchases: PurchasesService,
    private readonly validator: ReceiptValidator,
  ) {}

  @Get('availability')
  @Replies({ schema: purchaseAvailabilitySchema })
  getAvailability(): PurchaseAvailability {
    return { isAvailable: this.validator.isAvailable };
  }

  @Post()
  @Replies({ schema: profileSchema })
  redeem(
    @CurrentViewer() viewer: Viewer,
    @Body({ schema: receiptSubmissionSchema }) { receipt }: ReceiptSubmission,
  ): Promise<Profile> {
    return this.purchases.redeem({ userId: viewer.id, receipt });
  }
}
