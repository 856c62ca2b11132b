import { constants, copyFile } from 'node:fs/promises';
import { resolve } from 'node:path';
import { subHours } from 'date-fns';
import type { Env } from '../env.ts';
import { OperatorError } from '../operator-error.ts';
import { imagePath } from '../photos/image-store.ts';
import { runTask } from './run-task.ts';
import type { SupportList } from './tasks.ts';

const NO_ADDRESS = 'nobody (they asked for deletion)';

/** Users wrote this text, and control characters in it could drive the terminal. */
function toPrintable(text: string): string {
  return text.replace(/[^\P{Cc}\n]|\p{Bidi_Control}/gu, '\uFFFD');
}

function oneLine(text: string): string {
  return text.replaceAll('\n', ' ');
}

function quote(text: string): string {
  return text && text.replace(/^/gm, '  > ');
}

function formatFeedback(item: SupportList['feedback'][number]): string[] {
  return [
    `Feedback ${item.id} (${item.category}), ${item.createdAt}`,
    `  Reply to: ${item.replyTo ?? NO_ADDRESS}`,
    item.appVersion && `  App version: ${oneLine(item.appVersion)}`,
    item.hasScreenshot ? '  Has a screenshot' : '',
    quote(item.body),
  ];
}

function formatReport({
  ad,
  ...item
}: SupportList['reports'][number]): string[] {
  return [
    `Report ${item.id} (${item.reason}), ${item.createdAt}`,
    `  Reply to: ${item.replyTo ?? NO_ADDRESS}`,
    ad
      ? `  Ad: ${ad.id} (${ad.status}) ${oneLine(ad.title ?? '')}`
      : '  Ad: since deleted',
    quote(item.note),
  ];
}

export async function listSupport({
  env,
  days,
  isJson,
}: {
  env: Env;
  days: number;
  isJson: boolean;
}): Promise<string> {
  const list = await runTask({
    env,
    name: 'listSupportSince',
    argument: subHours(new Date(), days * 24).toISOString(),
  });
  if (isJson) return JSON.stringify(list, null, 2);
  const entries = [
    ...list.reports.map(formatReport),
    ...list.feedback.map(formatFeedback),
  ];
  if (entries.length === 0)
    return `No feedback or reports in the last ${days} days.`;
  return toPrintable(
    entries.map((lines) => lines.filter(Boolean).join('\n')).join('\n\n'),
  );
}

export async function exportScreenshot({
  env,
  feedbackId,
  file = `${feedbackId}.jpg`,
}: {
  env: Env;
  feedbackId: string;
  file?: string;
}): Promise<string> {
  const key = await runTask({
    env,
    name: 'findScreenshotKey',
    argument: feedbackId,
  });
  if (!key)
    throw new OperatorError('No feedback with that id has a screenshot.');
  const source = imagePath({ photoDir: env.photoDir, key });
  await copyFile(source, file, constants.COPYFILE_EXCL);
  return `Saved ${resolve(file)}`;
}

export async function removeAd({
  env,
  adId,
}: {
  env: Env;
  adId: string;
}): Promise<string> {
  if (!(await runTask({ env, name: 'removeAd', argument: adId })))
    throw new OperatorError('There is no ad with that id.');
  return `Removed ad ${adId}.`;
}
