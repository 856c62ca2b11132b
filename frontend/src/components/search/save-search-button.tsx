import type { Criteria } from '@flatshare/contract';
import type { ReactNode } from 'react';
import {
  useDeleteSavedSearch,
  useSavedSearches,
  useSaveSearch,
} from '../../fetch/saved-searches';
import { t } from '../../locales';
import { useIsOffline } from '../../stores/connection';
import { useAppTheme } from '../../styles';
import { showToast } from '../../utils/toast';
import { IconAction, SecondaryButton } from '../ui';
import { isSameCriteria } from './search-link';
import { describeWhere } from './search-text';

const MAX_LABEL_LENGTH = 200;

function useSavedToggle(criteria: Criteria): {
  isSaved: boolean;
  isDisabled: boolean;
  toggle: () => void;
} {
  const isOffline = useIsOffline();
  const saving = useSaveSearch();
  const deleting = useDeleteSavedSearch();
  const saved = useSavedSearches().data?.find((search) =>
    isSameCriteria(search.criteria, criteria),
  );

  function save(): void {
    const placeLabel = describeWhere(criteria).slice(0, MAX_LABEL_LENGTH);
    saving.mutate(
      { placeLabel, criteria, notify: true },
      { onSuccess: () => showToast({ message: t('search.saved') }) },
    );
  }

  function remove(id: string): void {
    const action = { label: t('common.undo'), onPress: save };
    deleting.mutate(id, {
      onSuccess: () => showToast({ message: t('search.unsaved'), action }),
    });
  }

  return {
    isSaved: saved !== undefined,
    isDisabled: isOffline || saving.isPending || deleting.isPending,
    toggle: () => (saved ? remove(saved.id) : save()),
  };
}

export function SaveSearchAction({
  criteria,
}: {
  criteria: Criteria;
}): ReactNode {
  const { colors } = useAppTheme();
  const { isSaved, isDisabled, toggle } = useSavedToggle(criteria);
  return (
    <IconAction
      icon={isSaved ? 'bell-check' : 'bell-plus-outline'}
      label={t(isSaved ? 'search.unsave' : 'search.save')}
      color={isSaved ? colors.accent : undefined}
      isDisabled={isDisabled}
      onPress={toggle}
    />
  );
}

/** For the end of the results, where a seeker has seen all there is. */
export function SaveSearchOffer({
  criteria,
}: {
  criteria: Criteria;
}): ReactNode {
  const { isSaved, isDisabled, toggle } = useSavedToggle(criteria);
  if (isSaved) return null;
  return (
    <SecondaryButton
      icon="bell-plus-outline"
      label={t('search.saveOffer')}
      isDisabled={isDisabled}
      onPress={toggle}
    />
  );
}
