import {
  createNavigationContainerRef,
  StackActions,
} from '@react-navigation/native';
import { useEffect } from 'react';
import type { PushTarget } from '../device/push-service';
import { useDraftSync } from '../fetch/draft-sync';
import { startLiveUpdates } from '../fetch/live-updates';
import { useMarksSync } from '../fetch/marks';
import { watchPurchases } from '../fetch/purchases';
import { openSavedSearch } from '../fetch/saved-searches';
import { t } from '../locales';
import type { StackParams } from '../route-params';
import { useOpenThreadStore } from '../stores/open-thread';
import { showToast } from '../utils/toast';

export const navigationRef = createNavigationContainerRef<StackParams>();

async function openTarget({ kind, id }: PushTarget): Promise<void> {
  if (kind === 'conversation') {
    if (useOpenThreadStore.getState().conversationId === id) return;
    // Navigating would reuse an open thread's screen, and lose what is typed in it.
    navigationRef.dispatch(StackActions.push('Thread', { conversationId: id }));
  } else if (kind === 'own_ad') {
    navigationRef.navigate('Tabs', { screen: 'MyAds' }, { pop: true });
  } else if (await openSavedSearch(id)) {
    navigationRef.navigate('Search', undefined, { pop: true });
  } else {
    showToast({ message: t('messages.notice.searchGone') });
  }
}

/** What runs for as long as someone is signed in. A tapped notification waits for the navigator. */
export function useBackgroundWork({
  canNavigate,
}: {
  canNavigate: boolean;
}): void {
  useDraftSync();
  useMarksSync();
  useEffect(watchPurchases, []);
  useEffect(
    () => (canNavigate ? startLiveUpdates({ open: openTarget }) : undefined),
    [canNavigate],
  );
}
