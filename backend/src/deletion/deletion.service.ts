import { Injectable } from '@nestjs/common';
import { subHours } from 'date-fns';
import { notSignedIn } from '../api-error.ts';
import { Clock } from '../clock.ts';
import {
  dbDeleteSavedSearchesOf,
  dbErasePerson,
  dbGetImageKeysOf,
  dbGetUserIdsToErase,
  dbInsertDeletionRequest,
  dbRemoveAdsOf,
} from '../db/functions/deletion.ts';
import { dbLockProfile, dbUpdateProfile } from '../db/functions/profiles.ts';
import { dbDeletePurchasesOf } from '../db/functions/purchases.ts';
import { dbDeleteRoomWantedOf } from '../db/functions/room-wanted.ts';
import {
  dbDeleteSessionsOf,
  dbDeleteSignInCode,
} from '../db/functions/sign-in.ts';
import { inTransaction } from '../db/index.ts';
import { Env } from '../env.ts';
import { ERASURE_AFTER_DAYS } from '../limits.ts';
import { logger } from '../logger.ts';
import { removeMailTo } from '../mail/outbox.ts';
import { ImageStore } from '../photos/image-store.ts';
import { RealtimeService } from '../realtime/realtime.service.ts';

@Injectable()
export class DeletionService {
  constructor(
    private readonly env: Env,
    private readonly clock: Clock,
    private readonly images: ImageStore,
    private readonly realtime: RealtimeService,
  ) {}

  /** Hides the person, forgets their address and ends their sessions. */
  request(userId: string): Promise<void> {
    return inTransaction(async () => {
      const email = (await dbLockProfile(userId))?.authSubject;
      if (!email) throw notSignedIn();
      const now = this.clock.now();

      await dbRemoveAdsOf(userId);
      await dbDeleteRoomWantedOf(userId);
      await dbDeleteSavedSearchesOf(userId);
      // Frees a paid plan to be restored on a new account.
      await dbDeletePurchasesOf(userId);
      await dbDeleteSessionsOf(userId);
      await dbDeleteSignInCode(email);
      await dbInsertDeletionRequest({ userId, now });
      await dbUpdateProfile({
        id: userId,
        changes: { authSubject: null, deletionRequestedAt: now },
      });
      await removeMailTo({ outboxDir: this.env.outboxDir, email });
      this.realtime.disconnectUser(userId);
    });
  }

  /** One person's failure holds up nobody else, and the next run tries them again. */
  async eraseDue(): Promise<void> {
    const requestedBy = subHours(this.clock.now(), ERASURE_AFTER_DAYS * 24);
    for (const userId of await dbGetUserIdsToErase(requestedBy))
      await this.erase(userId).catch((error: unknown) =>
        logger.error({ error }, 'erasure failed'),
      );
  }

  private async erase(userId: string): Promise<void> {
    const imageKeys = await inTransaction(async () => {
      const keys = await dbGetImageKeysOf(userId);
      await dbErasePerson(userId);
      return keys;
    });
    await this.images.remove(imageKeys);
  }
}
