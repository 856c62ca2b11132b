import {
  type AdStatus,
  canCopyAd,
  canOwnerMove,
  isOpenToChanges,
  isRunning,
  type MyAd,
  STALE_AFTER_DAYS,
  STALE_WARNING_DAYS,
} from '@flatshare/contract';
import { addHours, differenceInHours } from 'date-fns';
import {
  type Draft,
  hasWorkOnlyOnPhone,
  isBlankDraft,
} from '../../utils/draft';

/** One row of My ads: what the server holds, the phone's working copy, or both. */
export type OwnAd = { id: string; status: AdStatus } & (
  { ad: MyAd; draft: Draft | undefined } | { ad: undefined; draft: Draft }
);

const STATUS_ORDER: AdStatus[] = ['draft', 'live', 'paused', 'let', 'removed'];

/** The list may not have caught up with a draft that has just synced, and a synced copy may be the older one. */
function isWorthShowing({ draft, ad }: { draft: Draft; ad?: MyAd }): boolean {
  if (isBlankDraft(draft)) return false;
  if (hasWorkOnlyOnPhone(draft)) return true;
  if (draft.server?.status !== 'draft') return false;
  return !ad || (ad.status === 'draft' && ad.version <= draft.server.version);
}

export function listOwnAds({
  ads,
  drafts,
}: {
  ads: MyAd[];
  drafts: Draft[];
}): OwnAd[] {
  const draftsById = new Map(drafts.map((draft) => [draft.id, draft]));
  const stored = ads.map((ad): OwnAd => {
    const draft = draftsById.get(ad.id);
    draftsById.delete(ad.id);
    const working = draft && isWorthShowing({ draft, ad }) ? draft : undefined;
    return { id: ad.id, status: ad.status, ad, draft: working };
  });
  const onPhone = [...draftsById.values()]
    .filter((draft) => isWorthShowing({ draft }))
    .sort((a, b) => b.editedAt - a.editedAt)
    .map((draft): OwnAd => ({
      id: draft.id,
      status: 'draft',
      ad: undefined,
      draft,
    }));

  return [...onPhone, ...stored].sort(
    (a, b) => STATUS_ORDER.indexOf(a.status) - STATUS_ORDER.indexOf(b.status),
  );
}

/** Only in the last week before a live ad pauses itself. */
export function getDaysUntilPause({
  ad,
  now,
}: {
  ad: MyAd;
  now: Date;
}): number | undefined {
  const hoursLeft = differenceInHours(
    addHours(ad.updatedAt, STALE_AFTER_DAYS * 24),
    now,
  );
  const isSoon = ad.status === 'live' && hoursLeft < STALE_WARNING_DAYS * 24;
  return isSoon ? Math.max(Math.ceil(hoursLeft / 24), 1) : undefined;
}

export type AdAction =
  | 'continue'
  | 'edit'
  | 'pause'
  | 'resume'
  | 'share'
  | 'markLet'
  | 'confirm'
  | 'boost'
  | 'relist'
  | 'addRoom'
  | 'discardChanges'
  | 'delete';

/** What the owner may do, the most likely first. */
export function listActions({
  own: { status, ad, draft },
  now,
}: {
  own: OwnAd;
  now: Date;
}): AdAction[] {
  if (status === 'draft' || !ad) return ['continue', 'delete'];
  const isAllowed: Record<AdAction, boolean> = {
    continue: draft !== undefined,
    edit: draft === undefined && isOpenToChanges(status),
    pause: canOwnerMove({ from: status, to: 'paused' }),
    resume: canOwnerMove({ from: status, to: 'live' }),
    share: status === 'live',
    markLet: canOwnerMove({ from: status, to: 'let' }),
    confirm: status === 'live',
    boost: status === 'live' && !isRunning({ until: ad.boostedUntil, now }),
    relist: canCopyAd({ ad, purpose: 'relist' }),
    addRoom: canCopyAd({ ad, purpose: 'another_room' }),
    discardChanges: draft !== undefined,
    delete: true,
  };
  return (Object.keys(isAllowed) as AdAction[]).filter(
    (action) => isAllowed[action],
  );
}
