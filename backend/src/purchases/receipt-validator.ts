import {
  jsonParam,
  type ProductId,
  testReceiptSchema,
} from '@flatshare/contract';
import { addHours, min } from 'date-fns';
import { ApiError } from '../api-error.ts';

export type ValidReceipt = {
  productId: ProductId;
  storeTransactionId: string;
  expiresAt: Date;
};

/** To sell through a store, implement this against its server API and provide it in `PurchasesModule`. */
export abstract class ReceiptValidator {
  abstract readonly isAvailable: boolean;
  /** Rejects with an `ApiError` unless the store vouches for the receipt. */
  abstract validate(proof: {
    receipt: string;
    now: Date;
  }): Promise<ValidReceipt>;
}

/** Production, until a store's validator takes its place. */
export class NoStoreValidator extends ReceiptValidator {
  readonly isAvailable = false;

  async validate(): Promise<never> {
    throw new ApiError({
      status: 403,
      code: 'purchases_unavailable',
      message: 'Purchases are unavailable at the moment.',
    });
  }
}

const TEST_PLAN_DAYS: Record<ProductId, number> = {
  premium_week: 7,
  premium_month: 30,
};

/** Believes the receipts that the app's local `Billing` writes, so it is for local use only. */
export class TestReceiptValidator extends ReceiptValidator {
  readonly isAvailable = true;

  async validate({
    receipt,
    now,
  }: {
    receipt: string;
    now: Date;
  }): Promise<ValidReceipt> {
    const { data } = jsonParam(testReceiptSchema).safeParse(receipt);
    if (!data)
      throw new ApiError({
        status: 400,
        code: 'invalid_receipt',
        message: "We couldn't confirm that purchase.",
      });
    // A phone's clock can be ahead of ours.
    const startsAt = min([data.purchasedAt, now]);
    return {
      productId: data.productId,
      storeTransactionId: `test:${data.transactionId}`,
      expiresAt: addHours(startsAt, 24 * TEST_PLAN_DAYS[data.productId]),
    };
  }
}
