import { isOpenToChanges } from '@flatshare/contract';
import { type ReactNode, useEffect, useState } from 'react';
import { DraftEditor } from '../components/editor/draft-editor';
import { ConflictChoice, GoneChoice } from '../components/editor/held-draft';
import {
  EmptyState,
  LoadingState,
  QueryStates,
  Screen,
} from '../components/ui';
import { useMyAds } from '../fetch/ads';
import { syncDraft } from '../fetch/draft-sync';
import { useProfile } from '../fetch/profile';
import { t } from '../locales';
import type { ScreenProps } from '../route-params';
import { useConnectionStore } from '../stores/connection';
import {
  findDraft,
  removeDraft,
  startDraft,
  startDraftFromAd,
  useDraft,
  useDraftActivityStore,
} from '../stores/drafts';
import {
  hasWorkOnlyOnPhone,
  isBlankDraft,
  isEditOfPublishedAd,
} from '../utils/draft';
import { showToast } from '../utils/toast';

type AdKey = { id: string; ownerId: string };

function Waiting(): ReactNode {
  return (
    <Screen>
      <LoadingState />
    </Screen>
  );
}

/** Makes a working copy from the ad as My ads holds it, which is there offline too. */
function DraftOpener({ id, ownerId }: AdKey): ReactNode {
  const myAds = useMyAds();
  const ad = myAds.data?.find(
    (mine) => mine.id === id && isOpenToChanges(mine.status),
  );

  useEffect(() => {
    if (ad) startDraftFromAd({ ad, ownerId });
  }, [ad, ownerId]);

  if (ad || myAds.isFetching) return <Waiting />;
  return (
    <Screen title={t('editor.titleEdit')}>
      <QueryStates query={myAds}>
        {() => (
          <EmptyState
            icon="file-lock-outline"
            title={t('editor.closedTitle')}
            message={t('editor.closedBody')}
          />
        )}
      </QueryStates>
    </Screen>
  );
}

/** However the editor is left, the work is already on the phone. This only says so. */
function leaveDraft(key: AdKey): void {
  const draft = findDraft(key);
  if (!draft || draft.hold || isBlankDraft(draft)) return;
  const hasWork = hasWorkOnlyOnPhone(draft);
  if (isEditOfPublishedAd(draft)) {
    return hasWork
      ? showToast({ message: t('editor.changesKept') })
      : removeDraft(draft.id);
  }
  const isWaiting = hasWork && useConnectionStore.getState().isOffline;
  showToast({
    message: t(isWaiting ? 'editor.draftSavedOffline' : 'editor.draftSaved'),
  });
}

function OpenDraft({
  id,
  ownerId,
  navigation,
}: AdKey & Pick<ScreenProps<'AdEditor'>, 'navigation'>): ReactNode {
  const stored = useDraft({ id, ownerId });
  // Publishing drops the draft, but it stays on show while the screen slides away.
  const [lastStored, setLastStored] = useState(stored);
  if (stored && stored !== lastStored) setLastStored(stored);
  const draft = stored ?? lastStored;
  const isOpen = draft !== undefined;

  useEffect(() => {
    if (isOpen && !useConnectionStore.getState().isOffline) void syncDraft(id);
  }, [id, isOpen]);

  useEffect(() => () => leaveDraft({ id, ownerId }), [id, ownerId]);

  function showMyAds(): void {
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'MyAds' });
  }

  if (!draft) return <DraftOpener id={id} ownerId={ownerId} />;
  if (draft.hold?.kind === 'conflict')
    return <ConflictChoice draft={draft} theirs={draft.hold.theirs} />;
  if (draft.hold)
    return (
      <GoneChoice
        draft={draft}
        onRestarted={(adId) => navigation.setParams({ adId })}
      />
    );
  return <DraftEditor draft={draft} onDone={showMyAds} />;
}

export function AdEditorScreen({
  route,
  navigation,
}: ScreenProps<'AdEditor'>): ReactNode {
  const ownerId = useProfile().data?.id;
  const isRestored = useDraftActivityStore((state) => state.isRestored);
  const adId = route.params?.adId;

  // The id goes into the route, so that a reload comes back to the same draft.
  useEffect(() => {
    if (!adId && ownerId && isRestored)
      navigation.setParams({ adId: startDraft(ownerId) });
  }, [adId, ownerId, isRestored, navigation]);

  if (!adId || !ownerId || !isRestored) return <Waiting />;
  return (
    <OpenDraft key={adId} id={adId} ownerId={ownerId} navigation={navigation} />
  );
}
