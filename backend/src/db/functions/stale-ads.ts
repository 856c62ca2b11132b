import type { NoticeKind } from '@flatshare/contract';
import { and, eq, inArray, isNull, lt, type SQL, sql } from 'drizzle-orm';
import { getDb } from '../index.ts';
import { type AdRow, adTable } from '../schema/ads.ts';
import { noticeTable } from '../schema/contact.ts';
import type { AdChanges } from './ads.ts';

export type StaleAd = Pick<AdRow, 'id' | 'ownerId' | 'title'>;
type StaleBatch = { untouchedSince: Date; now: Date; limit: number };

/** Skips an ad that its owner is changing right now, and samples, which nobody could confirm. */
async function updateUntouchedAds({
  untouchedSince,
  limit,
  condition,
  changes,
}: StaleBatch & { condition?: SQL; changes: AdChanges }): Promise<StaleAd[]> {
  const batch = getDb()
    .select({ id: adTable.id })
    .from(adTable)
    .where(
      and(
        sql`${adTable.status} = 'live'`,
        lt(adTable.updatedAt, untouchedSince),
        eq(adTable.isSample, false),
        condition,
      ),
    )
    .limit(limit)
    .for('no key update', { skipLocked: true });
  return getDb()
    .update(adTable)
    .set(changes)
    .where(sql`${adTable.id} = any(array(${batch}))`)
    .returning({
      id: adTable.id,
      ownerId: adTable.ownerId,
      title: adTable.title,
    });
}

export async function dbPauseStaleAds(batch: StaleBatch): Promise<StaleAd[]> {
  return updateUntouchedAds({
    ...batch,
    changes: { status: 'paused', staleWarnedAt: batch.now },
  });
}

export async function dbFlagExpiringAds(batch: StaleBatch): Promise<StaleAd[]> {
  return updateUntouchedAds({
    ...batch,
    condition: isNull(adTable.staleWarnedAt),
    changes: { staleWarnedAt: batch.now },
  });
}

const STALE_NOTICE_KINDS: NoticeKind[] = ['ad_expiring', 'ad_paused'];

/** Takes back the notices about these ads that have not been shown yet. */
export async function dbWithdrawStaleNotices({
  ads,
}: {
  ads: StaleAd[];
}): Promise<void> {
  if (ads.length === 0) return;
  await getDb()
    .delete(noticeTable)
    .where(
      and(
        inArray(noticeTable.kind, STALE_NOTICE_KINDS),
        sql`(${noticeTable.userId}, ${noticeTable.subjectId}) in (select * from unnest(
          ${sql.param(ads.map((ad) => ad.ownerId))}::uuid[],
          ${sql.param(ads.map((ad) => ad.id))}::uuid[]))`,
      ),
    );
}
