import { useEffect } from 'react';
import uuid from 'react-native-uuid';
import { findKeptPhoto } from '../device/photo-files';
import { t } from '../locales';
import { useConnectionStore } from '../stores/connection';
import {
  addDraftPhoto,
  findDraft,
  listDraftsOf,
  putDraft,
  removeDraft,
  setSyncActivity,
  setUpload,
  type SyncFailure,
  useDraftActivityStore,
  useDraftsStore,
} from '../stores/drafts';
import { readAdForm } from '../utils/ad-form';
import { listGaps } from '../utils/ad-steps';
import {
  createBlankDraft,
  type Draft,
  isEditOfPublishedAd,
  mayExistOnServer,
  needsSync,
} from '../utils/draft';
import { adKeys, deleteAd, moveAd, reloadMyAds } from './ads';
import {
  checkPostcode,
  pullDraft,
  pushFields,
  pushPhotos,
  requireDraft,
  SyncStopped,
  toSyncFailure,
  wasPhotoRefused,
} from './draft-push';
import { getCachedProfile, useProfile } from './profile';
import { queryClient } from './query-client';

export const SYNC_DELAY_MS = 1200;
export const SYNC_RETRY_MS = 20_000;

/** `stopped` means that the draft itself now shows why: a hold, or an answer to fix. */
type SyncOutcome = 'done' | 'stopped' | SyncFailure;

const queues = new Map<string, Promise<unknown>>();

/** One draft's requests go one after another, so a sync can never undo a publish or a deletion. */
function enqueue<Result>(
  id: string,
  work: () => Promise<Result>,
): Promise<Result> {
  const result = (queues.get(id) ?? Promise.resolve()).then(work, work);
  queues.set(id, result);
  return result.finally(() => queues.get(id) === result && queues.delete(id));
}

function runSync(
  id: string,
  work: () => Promise<SyncOutcome>,
): Promise<SyncOutcome> {
  return enqueue(id, async () => {
    setSyncActivity(id, 'running');
    const outcome = await work().catch((error: unknown) =>
      error instanceof SyncStopped ? 'stopped' : toSyncFailure(error),
    );
    setSyncActivity(id, typeof outcome === 'string' ? undefined : outcome);
    return outcome;
  });
}

function findRefusal(draft: Draft): SyncFailure | undefined {
  if (!draft.photos.some(({ id }) => wasPhotoRefused(id))) return undefined;
  return { message: t('editor.photos.someFailed'), isTemporary: false };
}

/** Sends a draft's changes. Those to a published ad stay on the phone until `commitDraft`. */
export function syncDraft(id: string): Promise<SyncOutcome> {
  return runSync(id, async () => {
    await checkPostcode(id);
    await pullDraft(id);
    const draft = requireDraft(id);
    if (isEditOfPublishedAd(draft) || !needsSync(draft)) return 'done';
    await pushFields(id);
    await pushPhotos(id);
    void queryClient.invalidateQueries({ queryKey: adKeys.all });
    return findRefusal(requireDraft(id)) ?? 'done';
  });
}

const commits = new Map<string, Promise<SyncOutcome>>();

async function commit(id: string): Promise<SyncOutcome> {
  await checkPostcode(id);
  await pullDraft(id);
  const draft = requireDraft(id);
  const photoCount = draft.photos.length;
  if (listGaps({ reading: readAdForm(draft), photoCount }).length > 0) {
    return 'stopped';
  }
  await pushFields(id);
  await pushPhotos(id);
  const refusal = findRefusal(requireDraft(id));
  if (refusal) return refusal;
  if (!isEditOfPublishedAd(draft)) await moveAd({ adId: id, status: 'live' });
  // Waits for the list, so that My ads never shows the ad as it was.
  await reloadMyAds();
  void queryClient.invalidateQueries({ queryKey: adKeys.details });
  removeDraft(id);
  return 'done';
}

/** Publishes a draft, or makes the edits of a published ad public. A second call joins the first. */
export function commitDraft(id: string): Promise<SyncOutcome> {
  const running =
    commits.get(id) ??
    runSync(id, () => commit(id)).finally(() => commits.delete(id));
  commits.set(id, running);
  return running;
}

export function retryPhoto({
  draft,
  photoId,
}: {
  draft: Draft;
  photoId: string;
}): void {
  setUpload(photoId, undefined);
  void syncDraft(draft.id);
}

/** Deletes an ad from the server, if it ever got there, and from the phone. */
export function deleteAdAndDraft(id: string): Promise<void> {
  return enqueue(id, async () => {
    const draft = findDraft({ id, ownerId: getCachedProfile()?.id });
    if (!draft || mayExistOnServer(draft)) await deleteAd(id);
    removeDraft(id);
  });
}

/** Rescues the work on an ad that was closed or deleted elsewhere, under a new id. */
export async function restartDraft(draft: Draft): Promise<string> {
  const { ownerId, form, lookup, step } = draft;
  const id = uuid.v4();
  const blank = createBlankDraft({ id, ownerId, now: Date.now() });
  putDraft({ ...blank, form, lookup, step });
  for (const photo of draft.photos) {
    const uri = await findKeptPhoto(photo.id);
    if (uri) await addDraftPhoto({ draftId: id, uri });
  }
  removeDraft(draft.id);
  return id;
}

/** Syncs an account's drafts after each pause in typing, on reconnecting and after a passing fault. */
export function startDraftSync(ownerId: string): () => void {
  let delay: ReturnType<typeof setTimeout> | undefined;

  function syncWaitingDrafts({ isRetry }: { isRetry: boolean }): void {
    if (useConnectionStore.getState().isOffline) return;
    for (const draft of listDraftsOf(ownerId)) {
      if (draft.hold || isEditOfPublishedAd(draft) || !needsSync(draft))
        continue;
      if (queues.has(draft.id)) {
        scheduleSync();
        continue;
      }
      const last = useDraftActivityStore.getState().syncs[draft.id];
      const hasFailed = typeof last === 'object';
      if (!hasFailed || (isRetry && last.isTemporary)) void syncDraft(draft.id);
    }
  }

  function scheduleSync(): void {
    clearTimeout(delay);
    delay = setTimeout(
      () => syncWaitingDrafts({ isRetry: false }),
      SYNC_DELAY_MS,
    );
  }

  function retry(): void {
    syncWaitingDrafts({ isRetry: true });
  }

  const retries = setInterval(retry, SYNC_RETRY_MS);
  const stopWatchingDrafts = useDraftsStore.subscribe(() => {
    // A change read from storage is another tab's, and that tab sends it.
    if (useDraftsStore.persist.hasHydrated()) scheduleSync();
  });
  const stopWatchingConnection = useConnectionStore.subscribe(retry);
  scheduleSync();

  return () => {
    clearTimeout(delay);
    clearInterval(retries);
    stopWatchingDrafts();
    stopWatchingConnection();
  };
}

export function useDraftSync(): void {
  const ownerId = useProfile().data?.id;
  useEffect(() => (ownerId ? startDraftSync(ownerId) : undefined), [ownerId]);
}
