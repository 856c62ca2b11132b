import type { Ad, AdFields, AdStatus, Photo } from '@flatshare/contract';
import isEqual from 'fast-deep-equal';
import {
  type AdForm,
  BLANK_AD_FORM,
  pickAdFields,
  type PostcodeLookup,
  readAdForm,
  toAdForm,
} from './ad-form';
import type { AdStep } from './ad-steps';

export type DraftPhoto = {
  id: string;
  /** Whether the phone keeps its file, under the same id. */
  isOnPhone: boolean;
  uploaded: Photo | null;
};

type ServerCopy = {
  version: number;
  status: AdStatus;
  fields: AdFields;
  photoIds: string[];
};

/** Why a draft must not sync until its owner has chosen what to do. */
type DraftHold = { kind: 'conflict'; theirs: Ad } | { kind: 'gone' };

/** The phone's working copy of an ad: a new one, or unsaved edits of a published one. */
export type Draft = {
  id: string;
  ownerId: string;
  form: AdForm;
  lookup: PostcodeLookup | null;
  step: AdStep;
  photos: DraftPhoto[];
  removedPhotoIds: string[];
  editedAt: number;
  /** What the server held when we last heard from it. */
  server: ServerCopy | null;
  /** A write that got no answer. If it did arrive, it is ours and not a conflict. */
  unansweredFields: AdFields | null;
  hold: DraftHold | null;
};

type DraftStart = { ownerId: string; now: number };

export function createBlankDraft({
  id,
  ownerId,
  now,
}: DraftStart & { id: string }): Draft {
  return {
    id,
    ownerId,
    form: BLANK_AD_FORM,
    lookup: null,
    step: 'type',
    photos: [],
    removedPhotoIds: [],
    editedAt: now,
    server: null,
    unansweredFields: null,
    hold: null,
  };
}

export function toServerCopy(ad: Ad): ServerCopy {
  return {
    version: ad.version,
    status: ad.status,
    fields: pickAdFields(ad),
    photoIds: ad.photos.map((photo) => photo.id),
  };
}

function toLookup(ad: Ad): PostcodeLookup | null {
  const { postcode, postcodeDistrict, areaName, nation } = ad;
  const { lat, lng, locationPrecision } = ad;
  if (!postcode || !postcodeDistrict || !areaName || !nation) return null;
  if (lat === null || lng === null || !locationPrecision) return null;
  const place = { postcodeDistrict, areaName, nation, locationPrecision };
  return { typed: postcode, location: { postcode, lat, lng, ...place } };
}

export function toAnswers(ad: Ad): Pick<Draft, 'form' | 'lookup'> {
  return { form: toAdForm(pickAdFields(ad)), lookup: toLookup(ad) };
}

export function createDraftFromAd({
  ad,
  ownerId,
  now,
}: DraftStart & { ad: Ad }): Draft {
  return {
    ...createBlankDraft({ id: ad.id, ownerId, now }),
    ...toAnswers(ad),
    photos: ad.photos.map((photo) => ({
      id: photo.id,
      isOnPhone: false,
      uploaded: photo,
    })),
    server: toServerCopy(ad),
  };
}

export function isEditOfPublishedAd(draft: Draft): boolean {
  return draft.server !== null && draft.server.status !== 'draft';
}

export function mayExistOnServer(draft: Draft): boolean {
  return draft.server !== null || draft.unansweredFields !== null;
}

/** The first step's two taps are not worth keeping as a draft. */
export function isBlankDraft(draft: Draft): boolean {
  const { type, advertiserType } = BLANK_AD_FORM;
  return (
    !mayExistOnServer(draft) &&
    draft.photos.length === 0 &&
    isEqual({ ...draft.form, type, advertiserType }, BLANK_AD_FORM)
  );
}

/** Whether a sync would have anything to send. */
export function needsSync(draft: Draft): boolean {
  if (isBlankDraft(draft)) return false;
  if (!draft.server || draft.unansweredFields) return true;
  const { fields, isPostcodeUnchecked } = readAdForm(draft);
  const photoIds = draft.photos.map((photo) => photo.id);
  return (
    isPostcodeUnchecked ||
    !isEqual(fields, draft.server.fields) ||
    !isEqual(photoIds, draft.server.photoIds)
  );
}

function hasInvalidAnswers(draft: Draft): boolean {
  return Object.keys(readAdForm(draft).problems).length > 0;
}

/** Whether dropping the phone's copy would lose anything, half-typed text included. */
export function hasWorkOnlyOnPhone(draft: Draft): boolean {
  return draft.hold !== null || needsSync(draft) || hasInvalidAnswers(draft);
}

function mergePhotos({ draft, ad }: { draft: Draft; ad: Ad }): DraftPhoto[] {
  const mine = new Map(draft.photos.map((photo) => [photo.id, photo]));
  const theirs = new Map(ad.photos.map((photo) => [photo.id, photo]));
  const waiting = draft.photos.filter((photo) => !photo.uploaded);
  const untouchedOrder = [
    ...(draft.server?.photoIds ?? []).filter((id) => mine.has(id)),
    ...waiting.map((photo) => photo.id),
  ];
  const orders = isEqual([...mine.keys()], untouchedOrder)
    ? [...theirs.keys(), ...mine.keys()]
    : [...mine.keys(), ...theirs.keys()];

  return [...new Set(orders)]
    .filter((id) => !draft.removedPhotoIds.includes(id))
    .filter((id) => theirs.has(id) || !mine.get(id)?.uploaded)
    .map((id) => ({
      id,
      isOnPhone: mine.get(id)?.isOnPhone ?? false,
      uploaded: theirs.get(id) ?? null,
    }));
}

/** Moves a draft on to the server's copy, with the answers of one side and the photos of both. */
export function rebaseDraft({
  draft,
  ad,
  keep,
}: {
  draft: Draft;
  ad: Ad;
  keep: 'mine' | 'theirs';
}): Draft {
  const server = toServerCopy(ad);
  return {
    ...draft,
    ...(keep === 'theirs' && toAnswers(ad)),
    photos: mergePhotos({ draft, ad }),
    removedPhotoIds: draft.removedPhotoIds.filter((id) =>
      server.photoIds.includes(id),
    ),
    server,
    unansweredFields: null,
    hold: null,
  };
}

/** Takes in the server's copy. If the answers changed on both sides, the draft is held for its owner. */
export function reconcileDraft({ draft, ad }: { draft: Draft; ad: Ad }): Draft {
  const theirs = pickAdFields(ad);
  const { fields: mine, isPostcodeUnchecked } = readAdForm(draft);
  const isKnown =
    ad.version === draft.server?.version ||
    [draft.server?.fields, draft.unansweredFields, mine].some((fields) =>
      isEqual(fields, theirs),
    );
  if (isKnown) return rebaseDraft({ draft, ad, keep: 'mine' });

  const isUntouchedHere =
    isEqual(mine, draft.server?.fields) &&
    !isPostcodeUnchecked &&
    !hasInvalidAnswers(draft);
  if (isUntouchedHere) return rebaseDraft({ draft, ad, keep: 'theirs' });
  return { ...draft, hold: { kind: 'conflict', theirs: ad } };
}

export function withoutPhoto({
  draft,
  photoId,
}: {
  draft: Draft;
  photoId: string;
}): Draft {
  return {
    ...draft,
    photos: draft.photos.filter((photo) => photo.id !== photoId),
    removedPhotoIds: [...draft.removedPhotoIds, photoId],
  };
}

export function withPhotoAt({
  draft,
  photoId,
  position,
}: {
  draft: Draft;
  photoId: string;
  position: number;
}): Draft {
  const moved = draft.photos.filter((photo) => photo.id === photoId);
  const photos = draft.photos.filter((photo) => photo.id !== photoId);
  photos.splice(Math.max(position, 0), 0, ...moved);
  return { ...draft, photos };
}
