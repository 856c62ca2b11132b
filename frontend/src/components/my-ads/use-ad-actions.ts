import { type AdCopyRequest, BOOST_DAYS } from '@flatshare/contract';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useRef } from 'react';
import uuid from 'react-native-uuid';
import { boostAd, confirmAd, copyAd, moveAd } from '../../fetch/ads';
import { toApiProblem } from '../../fetch/client';
import { deleteAdAndDraft } from '../../fetch/draft-sync';
import { useProfile } from '../../fetch/profile';
import { t } from '../../locales';
import { useIsOffline } from '../../stores/connection';
import { removeDraft, startDraftFromAd } from '../../stores/drafts';
import { mayExistOnServer } from '../../utils/draft';
import { showToast } from '../../utils/toast';
import { offerLink } from '../offer-link';
import { askToConfirm, type IconName, showProblem } from '../ui';
import type { AdAction, OwnAd } from './own-ads';

export const ACTION_ICONS: Record<AdAction, IconName> = {
  continue: 'pencil-outline',
  edit: 'pencil-outline',
  pause: 'pause-circle-outline',
  resume: 'play-circle-outline',
  share: 'share-variant-outline',
  markLet: 'key-outline',
  confirm: 'calendar-check-outline',
  boost: 'rocket-launch-outline',
  relist: 'refresh',
  addRoom: 'bed-outline',
  discardChanges: 'undo',
  delete: 'trash-can-outline',
};

type Change = Exclude<AdAction, 'continue' | 'edit' | 'share'>;

function confirmChange(action: Change): Promise<boolean> | true {
  const isDestructive = action === 'delete' || action === 'discardChanges';
  if (!isDestructive && action !== 'markLet' && action !== 'boost') return true;
  return askToConfirm({
    title: t(`myAds.ask.${action}.title`),
    message: t(`myAds.ask.${action}.message`, { days: BOOST_DAYS }),
    confirmLabel: t(`myAds.actions.${action}`),
    isDestructive,
  });
}

export type AdActions = {
  run: (action: AdAction) => void;
  isAvailable: (action: AdAction) => boolean;
  running: AdAction | undefined;
};

export function useAdActions({ id: adId, ad, draft }: OwnAd): AdActions {
  const navigation = useNavigation();
  const profile = useProfile().data;
  const isOffline = useIsOffline();
  // Kept until a copy succeeds, so that trying again after a lost answer makes one copy.
  const copyIds = useRef<Partial<Record<AdCopyRequest['purpose'], string>>>({});

  async function editCopy(purpose: AdCopyRequest['purpose']): Promise<void> {
    const id = (copyIds.current[purpose] ??= uuid.v4());
    const copy = await copyAd({ adId, purpose, id });
    delete copyIds.current[purpose];
    if (profile)
      startDraftFromAd({ ad: copy, ownerId: profile.id, step: 'rent' });
    navigation.navigate('AdEditor', { adId: copy.id });
  }

  const changes: Record<Change, () => unknown> = {
    pause: () => moveAd({ adId, status: 'paused' }),
    resume: () => moveAd({ adId, status: 'live' }),
    markLet: () => moveAd({ adId, status: 'let' }),
    confirm: () => confirmAd(adId),
    boost: () => boostAd(adId),
    relist: () => editCopy('relist'),
    addRoom: () => editCopy('another_room'),
    discardChanges: () => removeDraft(adId),
    delete: () => deleteAdAndDraft(adId),
  };

  const change = useMutation({
    mutationFn: async (action: Change) => changes[action](),
    onSuccess: (_result, action) =>
      showToast({ message: t(`myAds.done.${action}`) }),
    onError: (error) =>
      toApiProblem(error).code === 'premium_required'
        ? navigation.navigate('Upgrade')
        : showProblem(error),
  });

  async function run(action: AdAction): Promise<void> {
    if (action === 'continue' || action === 'edit')
      return navigation.navigate('AdEditor', { adId });
    if (action === 'share')
      return offerLink({ title: ad?.title ?? '', path: `/ads/${adId}` });
    if (action === 'boost' && profile?.plan !== 'premium')
      return navigation.navigate('Upgrade');
    if (await confirmChange(action)) change.mutate(action);
  }

  function isAvailable(action: AdAction): boolean {
    if (change.isPending) return false;
    if (!isOffline) return true;
    if (action === 'delete') return !ad && !mayExistOnServer(draft);
    return ['continue', 'edit', 'share', 'discardChanges'].includes(action);
  }

  return {
    run,
    isAvailable,
    running: change.isPending ? change.variables : undefined,
  };
}
