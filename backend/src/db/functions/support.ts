import type { NewFeedback, NewReport } from '@flatshare/contract';
import { and, desc, eq, gte } from 'drizzle-orm';
import { getDb, onlyRow } from '../index.ts';
import { profileTable } from '../schema/accounts.ts';
import { adTable } from '../schema/ads.ts';
import { feedbackTable, reportTable } from '../schema/support.ts';
import { IS_PUBLIC_AD } from './ad-cards.ts';

export async function dbInsertFeedback(
  feedback: NewFeedback & { userId: string; createdAt: Date },
): Promise<{ id: string }> {
  return onlyRow(
    await getDb()
      .insert(feedbackTable)
      .values(feedback)
      .returning({ id: feedbackTable.id }),
  );
}

/** Gives the key that it replaced, or undefined if the feedback is not this person's. Needs a transaction. */
export async function dbSwapScreenshot({
  id,
  userId,
  screenshotKey,
}: {
  id: string;
  userId: string;
  screenshotKey: string | null;
}): Promise<string | null | undefined> {
  const isOwn = and(eq(feedbackTable.id, id), eq(feedbackTable.userId, userId));
  const [before] = await getDb()
    .select({ screenshotKey: feedbackTable.screenshotKey })
    .from(feedbackTable)
    .where(isOwn)
    .for('no key update');
  await getDb().update(feedbackTable).set({ screenshotKey }).where(isOwn);
  return before?.screenshotKey;
}

/** Gives nothing unless others can see the ad. Needs a transaction. */
export async function dbInsertReport(
  report: NewReport & { adId: string; reporterId: string; createdAt: Date },
): Promise<{ id: string } | undefined> {
  const [ad] = await getDb()
    .select({ id: adTable.id })
    .from(adTable)
    .where(and(eq(adTable.id, report.adId), IS_PUBLIC_AD))
    .for('key share');
  if (!ad) return undefined;
  return onlyRow(
    await getDb()
      .insert(reportTable)
      .values(report)
      .returning({ id: reportTable.id }),
  );
}

export function dbGetFeedbackSince(since: Date) {
  return getDb()
    .select({
      id: feedbackTable.id,
      createdAt: feedbackTable.createdAt,
      replyTo: profileTable.authSubject,
      category: feedbackTable.category,
      body: feedbackTable.body,
      appVersion: feedbackTable.appVersion,
      screenshotKey: feedbackTable.screenshotKey,
    })
    .from(feedbackTable)
    .innerJoin(profileTable, eq(profileTable.id, feedbackTable.userId))
    .where(gte(feedbackTable.createdAt, since))
    .orderBy(desc(feedbackTable.createdAt));
}

export function dbGetReportsSince(since: Date) {
  return getDb()
    .select({
      id: reportTable.id,
      createdAt: reportTable.createdAt,
      replyTo: profileTable.authSubject,
      reason: reportTable.reason,
      note: reportTable.note,
      ad: { id: adTable.id, title: adTable.title, status: adTable.status },
    })
    .from(reportTable)
    .innerJoin(profileTable, eq(profileTable.id, reportTable.reporterId))
    .leftJoin(adTable, eq(adTable.id, reportTable.adId))
    .where(gte(reportTable.createdAt, since))
    .orderBy(desc(reportTable.createdAt));
}

export async function dbFindScreenshotKey(
  feedbackId: string,
): Promise<string | null> {
  const [feedback] = await getDb()
    .select({ screenshotKey: feedbackTable.screenshotKey })
    .from(feedbackTable)
    .where(eq(feedbackTable.id, feedbackId));
  return feedback?.screenshotKey ?? null;
}

/** Says whether there is such an ad. */
export async function dbRemoveAnyAd(adId: string): Promise<boolean> {
  const removed = await getDb()
    .update(adTable)
    .set({ status: 'removed' })
    .where(eq(adTable.id, adId))
    .returning({ id: adTable.id });
  return removed.length > 0;
}
