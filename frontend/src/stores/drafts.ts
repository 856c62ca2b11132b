import type { Ad, AdProblems } from '@flatshare/contract';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { differenceInDays } from 'date-fns';
import uuid from 'react-native-uuid';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';
import { useShallow } from 'zustand/react/shallow';
import { onChangeInOtherTab } from '../device/other-tabs';
import { discardKeptPhoto, keepPhoto } from '../device/photo-files';
import type { AdForm } from '../utils/ad-form';
import type { AdStep } from '../utils/ad-steps';
import {
  createBlankDraft,
  createDraftFromAd,
  type Draft,
  hasWorkOnlyOnPhone,
  isBlankDraft,
} from '../utils/draft';
import { onSignOut } from './session';

const STORAGE_KEY = 'drafts';

export type SyncFailure = {
  code?: string;
  message: string;
  /** False where the same request would be refused again. */
  isTemporary: boolean;
  fields?: AdProblems;
};

export type Upload = { fraction: number } | { failure: SyncFailure };

type DraftActivity = {
  isRestored: boolean;
  isStorageFailing: boolean;
  syncs: Record<string, 'running' | SyncFailure | undefined>;
  uploads: Record<string, Upload | undefined>;
};

/** What is happening to drafts now. None of it outlives the app. */
export const useDraftActivityStore = create<DraftActivity>(() => ({
  isRestored: false,
  isStorageFailing: false,
  syncs: {},
  uploads: {},
}));

async function writeToPhone(key: string, value: string): Promise<void> {
  const isStorageFailing = await AsyncStorage.setItem(key, value).then(
    () => false,
    () => true,
  );
  useDraftActivityStore.setState({ isStorageFailing });
}

/** Every account's drafts on this phone. Read them through the functions below, which take the owner. */
export const useDraftsStore = create<{ drafts: Draft[] }>()(
  persist(() => ({ drafts: [] as Draft[] }), {
    name: STORAGE_KEY,
    storage: createJSONStorage(() => ({
      getItem: (key) => AsyncStorage.getItem(key),
      removeItem: (key) => AsyncStorage.removeItem(key),
      setItem: writeToPhone,
    })),
    onRehydrateStorage: () => () =>
      useDraftActivityStore.setState({ isRestored: true }),
  }),
);

onChangeInOtherTab(STORAGE_KEY, () => void useDraftsStore.persist.rehydrate());

type DraftKey = { id: string | undefined; ownerId: string | undefined };

export function listDraftsOf(ownerId: string | undefined): Draft[] {
  const { drafts } = useDraftsStore.getState();
  return drafts.filter((draft) => draft.ownerId === ownerId);
}

export function findDraft({ id, ownerId }: DraftKey): Draft | undefined {
  return listDraftsOf(ownerId).find((draft) => draft.id === id);
}

export function useDraft({ id, ownerId }: DraftKey): Draft | undefined {
  return useDraftsStore(({ drafts }) =>
    drafts.find((draft) => draft.id === id && draft.ownerId === ownerId),
  );
}

export function useDraftsOf(ownerId: string | undefined): Draft[] {
  return useDraftsStore(
    useShallow(({ drafts }) =>
      drafts.filter((draft) => draft.ownerId === ownerId),
    ),
  );
}

function listKeptPhotoIds(drafts: Draft[]): string[] {
  return drafts.flatMap(({ photos }) =>
    photos.filter((photo) => photo.isOnPhone).map((photo) => photo.id),
  );
}

/** Every change goes through here, so that no photo's file outlives its place in a draft. */
function changeDrafts(change: (drafts: Draft[]) => Draft[]): void {
  const before = useDraftsStore.getState().drafts;
  const drafts = change(before);
  useDraftsStore.setState({ drafts });
  const stillKept = new Set(listKeptPhotoIds(drafts));
  for (const photoId of listKeptPhotoIds(before)) {
    if (!stillKept.has(photoId)) void discardKeptPhoto(photoId);
  }
}

export function putDraft(draft: Draft): void {
  changeDrafts((drafts) => [
    ...drafts.filter(({ id }) => id !== draft.id),
    draft,
  ]);
}

export function updateDraft(id: string, change: (draft: Draft) => Draft): void {
  changeDrafts((drafts) =>
    drafts.map((draft) => (draft.id === id ? change(draft) : draft)),
  );
}

function removeDrafts(isUnwanted: (draft: Draft) => boolean): void {
  changeDrafts((drafts) => drafts.filter((draft) => !isUnwanted(draft)));
}

export function removeDraft(id: string): void {
  removeDrafts((draft) => draft.id === id);
}

/** A change made by the owner, as against news from the server. */
export function editDraft(id: string, change: (draft: Draft) => Draft): void {
  updateDraft(id, (draft) => ({ ...change(draft), editedAt: Date.now() }));
  if (useDraftActivityStore.getState().syncs[id] !== 'running') {
    setSyncActivity(id, undefined);
  }
}

export function editDraftForm(id: string, answers: Partial<AdForm>): void {
  editDraft(id, (draft) => ({ ...draft, form: { ...draft.form, ...answers } }));
}

export async function addDraftPhoto({
  draftId,
  uri,
}: {
  draftId: string;
  uri: string;
}): Promise<void> {
  const id = uuid.v4();
  await keepPhoto({ id, uri });
  editDraft(draftId, (draft) => ({
    ...draft,
    photos: [...draft.photos, { id, isOnPhone: true, uploaded: null }],
  }));
}

export function startDraft(ownerId: string): string {
  const id = uuid.v4();
  const now = Date.now();
  // A newer blank one may still be open in another tab.
  removeDrafts(
    (draft) => isBlankDraft(draft) && differenceInDays(now, draft.editedAt) > 0,
  );
  putDraft(createBlankDraft({ id, ownerId, now }));
  return id;
}

export function startDraftFromAd({
  ad,
  ownerId,
  step = 'type',
}: {
  ad: Ad;
  ownerId: string;
  step?: AdStep;
}): void {
  putDraft({ ...createDraftFromAd({ ad, ownerId, now: Date.now() }), step });
}

export function setSyncActivity(
  draftId: string,
  activity: DraftActivity['syncs'][string],
): void {
  useDraftActivityStore.setState(({ syncs }) => ({
    syncs: { ...syncs, [draftId]: activity },
  }));
}

export function setUpload(photoId: string, upload: Upload | undefined): void {
  useDraftActivityStore.setState(({ uploads }) => ({
    uploads: { ...uploads, [photoId]: upload },
  }));
}

export function eraseDraftsOf(ownerId: string): void {
  removeDrafts((draft) => draft.ownerId === ownerId);
}

// Work that the server lacks waits for its owner's next sign-in, since a 401 gives no chance to ask.
onSignOut(() => {
  removeDrafts((draft) => !hasWorkOnlyOnPhone(draft));
  useDraftActivityStore.setState({ syncs: {}, uploads: {} });
});
