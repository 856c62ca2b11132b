import { z } from 'zod';
import { idSchema, textSchema } from './common.ts';

export const PREMIUM_PRODUCT_IDS = ['premium_week', 'premium_month'] as const;
export const productIdSchema = z.enum(PREMIUM_PRODUCT_IDS);
export type ProductId = z.infer<typeof productIdSchema>;

export const receiptSubmissionSchema = z.object({
  receipt: textSchema({ min: 1, max: 20_000 }),
});
export type ReceiptSubmission = z.infer<typeof receiptSubmissionSchema>;

/** What the local `Billing` grants, as JSON. Production refuses it. */
export const testReceiptSchema = z.object({
  store: z.literal('test'),
  transactionId: idSchema,
  productId: productIdSchema,
  purchasedAt: z.iso.datetime(),
});
export type TestReceipt = z.infer<typeof testReceiptSchema>;

export const purchaseAvailabilitySchema = z.object({
  isAvailable: z.boolean(),
});
export type PurchaseAvailability = z.infer<typeof purchaseAvailabilitySchema>;
