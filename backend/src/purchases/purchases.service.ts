import type { Profile } from '@flatshare/contract';
import { Injectable } from '@nestjs/common';
import { max } from 'date-fns';
import { ApiError, notSignedIn } from '../api-error.ts';
import { Clock } from '../clock.ts';
import { dbLockProfile, dbUpdateProfile } from '../db/functions/profiles.ts';
import { dbRecordPurchase } from '../db/functions/purchases.ts';
import { inTransaction } from '../db/index.ts';
import { toOwnProfile } from '../profiles/own-profile.ts';
import { RateLimiter } from '../rate-limiter.ts';
import { ReceiptValidator } from './receipt-validator.ts';

@Injectable()
export class PurchasesService {
  constructor(
    private readonly clock: Clock,
    private readonly limiter: RateLimiter,
    private readonly validator: ReceiptValidator,
  ) {}

  /** Buying and restoring are the same call: the plan runs to the latest expiry among the person's receipts. */
  async redeem({
    userId,
    receipt,
  }: {
    userId: string;
    receipt: string;
  }): Promise<Profile> {
    await this.limiter.consume({ limit: 'receipts', subject: userId });
    const now = this.clock.now();
    const valid = await this.validator.validate({ receipt, now });

    const row = await inTransaction(async () => {
      const profile = await dbLockProfile(userId);
      if (!profile) throw notSignedIn();
      if (valid.expiresAt <= now) return profile;

      const purchase = await dbRecordPurchase({ ...valid, userId });
      if (purchase.userId !== userId)
        throw new ApiError({
          status: 409,
          code: 'receipt_in_use',
          message: 'That purchase belongs to another account.',
        });
      if (purchase.expiresAt <= now) return profile;
      const premiumUntil = max([
        purchase.expiresAt,
        profile.premiumUntil ?? now,
      ]);
      return dbUpdateProfile({
        id: userId,
        changes: { plan: 'premium', premiumUntil },
      });
    });
    return toOwnProfile({ row, now });
  }
}
