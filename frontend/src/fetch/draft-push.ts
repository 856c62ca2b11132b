import { isOpenToChanges, MAX_PHOTOS_PER_AD } from '@flatshare/contract';
import isEqual from 'fast-deep-equal';
import { findKeptPhoto } from '../device/photo-files';
import { t } from '../locales';
import {
  findDraft,
  setUpload,
  type SyncFailure,
  updateDraft,
  useDraftActivityStore,
} from '../stores/drafts';
import { readAdForm } from '../utils/ad-form';
import {
  type Draft,
  mayExistOnServer,
  reconcileDraft,
  toServerCopy,
} from '../utils/draft';
import { createAd, editAd, fetchAd } from './ads';
import { toApiProblem } from './client';
import { deleteAdPhoto, orderAdPhotos, uploadAdPhoto } from './photos';
import { fetchPostcode } from './places';
import { getCachedProfile } from './profile';

/** The draft was dropped or put on hold, or its owner has signed out. */
export class SyncStopped extends Error {}

/** Read before every request: the owner keeps typing, and may even sign out, while one is in flight. */
export function requireDraft(id: string): Draft {
  const draft = findDraft({ id, ownerId: getCachedProfile()?.id });
  if (!draft || draft.hold) throw new SyncStopped();
  return draft;
}

export function toSyncFailure(error: unknown): SyncFailure {
  const { status, code, message, fields } = toApiProblem(error);
  const isTemporary =
    status === undefined ||
    status >= 500 ||
    status === 429 ||
    code === 'stale_photos';
  return { code, message, fields, isTemporary };
}

export async function checkPostcode(id: string): Promise<void> {
  const draft = requireDraft(id);
  if (!readAdForm(draft).isPostcodeUnchecked) return;
  const typed = draft.form.postcode.trim();
  const location = await fetchPostcode(typed);
  updateDraft(id, (latest) =>
    latest.form.postcode.trim() === typed
      ? { ...latest, lookup: { typed, location } }
      : latest,
  );
}

/** Learns what the server holds, which also settles any write whose answer was lost. */
export async function pullDraft(id: string): Promise<void> {
  if (!mayExistOnServer(requireDraft(id))) return;
  const ad = await fetchAd(id);
  // To another account, the ad would only look deleted.
  requireDraft(id);
  updateDraft(id, (draft) => {
    if (ad && isOpenToChanges(ad.status)) return reconcileDraft({ draft, ad });
    if (!ad && !draft.server) return { ...draft, unansweredFields: null };
    return { ...draft, hold: { kind: 'gone' } };
  });
}

async function createOnServer(id: string): Promise<void> {
  const { fields } = readAdForm(requireDraft(id));
  updateDraft(id, (draft) => ({ ...draft, unansweredFields: fields }));
  try {
    const server = toServerCopy(await createAd({ ...fields, id }));
    updateDraft(id, (draft) => ({ ...draft, server, unansweredFields: null }));
  } catch (error) {
    // The id of a deleted ad is never given out again.
    if (toApiProblem(error).status !== 404) throw error;
    updateDraft(id, (draft) => ({ ...draft, hold: { kind: 'gone' } }));
  }
}

export async function pushFields(id: string): Promise<void> {
  if (!requireDraft(id).server) await createOnServer(id);
  const { server, ...answers } = requireDraft(id);
  const { fields, isPostcodeUnchecked } = readAdForm(answers);
  if (!server || isPostcodeUnchecked || isEqual(fields, server.fields)) return;

  updateDraft(id, (draft) => ({ ...draft, unansweredFields: fields }));
  try {
    const edit = { ...fields, version: server.version };
    const { version } = await editAd({ adId: id, edit });
    updateDraft(id, (draft) => ({
      ...draft,
      server: { ...server, version, fields },
      unansweredFields: null,
    }));
  } catch (error) {
    if (toApiProblem(error).code !== 'stale_edit') throw error;
    await pullDraft(id);
    requireDraft(id);
    throw error;
  }
}

function withServerPhotos(
  draft: Draft,
  change: (photoIds: string[]) => string[],
): Draft {
  const { server } = draft;
  if (!server) return draft;
  return { ...draft, server: { ...server, photoIds: change(server.photoIds) } };
}

async function deleteRemovedPhotos({
  id,
  downTo,
}: {
  id: string;
  downTo: number;
}): Promise<void> {
  for (const photoId of requireDraft(id).removedPhotoIds) {
    const onServer = requireDraft(id).server?.photoIds ?? [];
    if (onServer.length <= downTo) return;
    if (!onServer.includes(photoId)) continue;
    await deleteAdPhoto({ adId: id, photoId });
    updateDraft(id, (draft) => ({
      ...withServerPhotos(draft, (ids) =>
        ids.filter((kept) => kept !== photoId),
      ),
      removedPhotoIds: draft.removedPhotoIds.filter(
        (other) => other !== photoId,
      ),
    }));
  }
}

async function uploadPhoto({
  id,
  photoId,
}: {
  id: string;
  photoId: string;
}): Promise<void> {
  const uri = await findKeptPhoto(photoId);
  if (!uri) {
    const message = t('editor.photos.fileMissing');
    return setUpload(photoId, { failure: { message, isTemporary: false } });
  }
  if (!requireDraft(id).photos.some((photo) => photo.id === photoId)) return;
  setUpload(photoId, { fraction: 0 });
  try {
    const uploaded = await uploadAdPhoto({
      adId: id,
      photoId,
      uri,
      onProgress: (fraction) => setUpload(photoId, { fraction }),
    });
    updateDraft(id, (draft) => ({
      ...withServerPhotos(draft, (ids) => [...ids, photoId]),
      photos: draft.photos.map((photo) =>
        photo.id === photoId ? { ...photo, uploaded } : photo,
      ),
    }));
    setUpload(photoId, undefined);
  } catch (error) {
    const failure = toSyncFailure(error);
    setUpload(photoId, { failure });
    // A refused photo is its own problem, but a dead link would fail the rest too.
    if (failure.isTemporary) throw error;
  }
}

export function wasPhotoRefused(photoId: string): boolean {
  const upload = useDraftActivityStore.getState().uploads[photoId];
  return (
    upload !== undefined && 'failure' in upload && !upload.failure.isTemporary
  );
}

/** Uploads before it deletes, so that a live ad is never without a photo. */
export async function pushPhotos(id: string): Promise<void> {
  for (const { id: photoId, uploaded } of requireDraft(id).photos) {
    if (uploaded || wasPhotoRefused(photoId)) continue;
    await deleteRemovedPhotos({ id, downTo: MAX_PHOTOS_PER_AD - 1 });
    await uploadPhoto({ id, photoId });
  }
  const isDraft = requireDraft(id).server?.status === 'draft';
  await deleteRemovedPhotos({ id, downTo: isDraft ? 0 : 1 });

  const { photos, server } = requireDraft(id);
  const photoIds = photos.flatMap(({ uploaded }) => uploaded?.id ?? []);
  const isSameSet = photoIds.length === server?.photoIds.length;
  if (!isSameSet || isEqual(photoIds, server.photoIds)) return;
  await orderAdPhotos({ adId: id, photoIds });
  updateDraft(id, (draft) => withServerPhotos(draft, () => photoIds));
}
