import type { AdStatus, NewFeedback, NewReport } from '@flatshare/contract';
import {
  dbFindScreenshotKey,
  dbGetFeedbackSince,
  dbGetReportsSince,
  dbRemoveAnyAd,
} from '../db/functions/support.ts';
import { dumpDatabase } from '../db/index.ts';

type Sent = { id: string; createdAt: string; replyTo: string | null };
export type SupportList = {
  feedback: (Sent & NewFeedback & { hasScreenshot: boolean })[];
  reports: (Sent &
    NewReport & {
      ad: { id: string; title: string | null; status: AdStatus } | null;
    })[];
};

async function listSupportSince(time: string): Promise<SupportList> {
  const since = new Date(time);
  const feedback = await dbGetFeedbackSince(since);
  const reports = await dbGetReportsSince(since);
  return {
    feedback: feedback.map(({ screenshotKey, ...item }) => ({
      ...item,
      createdAt: item.createdAt.toISOString(),
      hasScreenshot: screenshotKey !== null,
    })),
    reports: reports.map((report) => ({
      ...report,
      createdAt: report.createdAt.toISOString(),
    })),
  };
}

/** What commands ask of the database. Each takes a string and gives JSON, so that a running server can do it for them. */
export const TASKS = {
  listSupportSince,
  findScreenshotKey: dbFindScreenshotKey,
  removeAd: dbRemoveAnyAd,
  dumpDatabase,
};
export type TaskName = keyof typeof TASKS;
export type TaskResult<Name extends TaskName> = Awaited<
  ReturnType<(typeof TASKS)[Name]>
>;
