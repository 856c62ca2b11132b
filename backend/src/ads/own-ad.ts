import { isDeepStrictEqual } from 'node:util';
import {
  type AdFields,
  type AdProblems,
  findAdProblems,
  findMissingAnswers,
  isOpenToChanges,
  type Nation,
} from '@flatshare/contract';
import { ApiError, notFound, notSignedIn } from '../api-error.ts';
import {
  type AdChanges,
  type AdWithPhotos,
  dbLockOwnAd,
  dbUpdateOwnAd,
  type OwnAdKey,
} from '../db/functions/ads.ts';
import { dbLockProfile } from '../db/functions/profiles.ts';
import { dbWithdrawStaleNotices } from '../db/functions/stale-ads.ts';

export function conflict(problem: { code: string; message: string }): ApiError {
  return new ApiError({ status: 409, ...problem });
}

/** For rules that span a person's ads, and so that none appears after their deletion request. Take it before an ad's lock. */
export async function lockAdvertiser(ownerId: string): Promise<void> {
  if (!(await dbLockProfile(ownerId))) throw notSignedIn();
}

/** Inside a transaction. Another's ad is as absent as one that never existed. */
export async function lockOwnAd(key: OwnAdKey): Promise<AdWithPhotos> {
  const ad = await dbLockOwnAd(key);
  if (!ad) throw notFound();
  return ad;
}

export function assertOpenToChanges({ status }: AdWithPhotos): void {
  if (isOpenToChanges(status)) return;
  throw conflict({
    code: 'ad_closed',
    message:
      status === 'let'
        ? 'This ad is marked as let. Relist it to make changes.'
        : 'This ad was removed by our support team, so it cannot be changed.',
  });
}

export function refuseAnswers({
  code,
  problems,
}: {
  code: 'invalid_ad' | 'incomplete_ad';
  problems: AdProblems;
}): ApiError {
  return new ApiError({
    status: 400,
    code,
    message: Object.values(problems).join(' '),
    fields: problems,
  });
}

type Answers = { fields: AdFields; nation: Nation | null };

export function assertValidAnswers(answers: Answers): void {
  const problems = findAdProblems(answers);
  if (Object.keys(problems).length === 0) return;
  throw refuseAnswers({ code: 'invalid_ad', problems });
}

export function assertFitToPublish({
  code,
  ...ad
}: Answers & {
  photoCount: number;
  code: 'invalid_ad' | 'incomplete_ad';
}): void {
  const problems = { ...findAdProblems(ad), ...findMissingAnswers(ad) };
  if (Object.keys(problems).length === 0) return;
  throw refuseAnswers({ code, problems });
}

/** The one place that moves `updatedAt`, which starts the 60 days afresh. The ad must be locked. */
export async function recordOwnerAction({
  ad,
  now,
  changes = {},
}: {
  ad: AdWithPhotos;
  now: Date;
  changes?: AdChanges;
}): Promise<AdWithPhotos> {
  if (ad.staleWarnedAt) await dbWithdrawStaleNotices({ ads: [ad] });
  const differing = Object.entries(changes).filter(
    ([name, value]) => !isDeepStrictEqual(value, ad[name as keyof AdChanges]),
  );
  const updated = await dbUpdateOwnAd({
    id: ad.id,
    ownerId: ad.ownerId,
    changes: {
      ...Object.fromEntries(differing),
      updatedAt: now,
      staleWarnedAt: null,
    },
  });
  if (!updated) throw notFound();
  return updated;
}
