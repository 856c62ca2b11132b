import type { Ad } from '@flatshare/contract';
import { useMutation } from '@tanstack/react-query';
import isEqual from 'fast-deep-equal';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';
import { restartDraft } from '../../fetch/draft-sync';
import { t } from '../../locales';
import { editDraft, removeDraft } from '../../stores/drafts';
import { space, useAppTheme } from '../../styles';
import {
  type AdFieldName,
  pickAdFields,
  readAdForm,
} from '../../utils/ad-form';
import { getStepOf } from '../../utils/ad-steps';
import { type Draft, rebaseDraft } from '../../utils/draft';
import { showToast } from '../../utils/toast';
import {
  askToConfirm,
  EmptyState,
  PrimaryButton,
  Screen,
  SecondaryButton,
  SectionPanel,
  useGoBack,
} from '../ui';

function DifferingSteps({
  draft,
  theirs,
}: {
  draft: Draft;
  theirs: Ad;
}): ReactNode {
  const { colors } = useAppTheme();
  const mine = readAdForm(draft).fields;
  const steps = Object.entries(pickAdFields(theirs))
    .filter(([name, value]) => !isEqual(value, mine[name as AdFieldName]))
    .map(([name]) =>
      t(`editor.conflict.parts.${getStepOf(name as AdFieldName)}`),
    );
  if (steps.length === 0) return null;
  return (
    <SectionPanel
      title={t('editor.conflict.differences')}
      style={{ gap: space.xs }}
    >
      {[...new Set(steps)].map((step) => (
        <Text
          key={step}
          variant="bodyLarge"
          style={{ color: colors.onSurfaceVariant }}
        >
          {step}
        </Text>
      ))}
    </SectionPanel>
  );
}

export function ConflictChoice({
  draft,
  theirs,
}: {
  draft: Draft;
  theirs: Ad;
}): ReactNode {
  function keepAnswers(keep: 'mine' | 'theirs'): void {
    editDraft(draft.id, (latest) =>
      rebaseDraft({ draft: latest, ad: theirs, keep }),
    );
  }

  return (
    <Screen
      isScrolling
      title={t('editor.titleEdit')}
      footer={
        <>
          <PrimaryButton
            label={t('editor.conflict.keepMine')}
            onPress={() => keepAnswers('mine')}
          />
          <SecondaryButton
            label={t('editor.conflict.keepTheirs')}
            onPress={() => keepAnswers('theirs')}
          />
        </>
      }
    >
      <EmptyState
        icon="devices"
        title={t('editor.conflict.title')}
        message={t('editor.conflict.body')}
      />
      <DifferingSteps draft={draft} theirs={theirs} />
    </Screen>
  );
}

export function GoneChoice({
  draft,
  onRestarted,
}: {
  draft: Draft;
  onRestarted: (draftId: string) => void;
}): ReactNode {
  const goBack = useGoBack();
  const restart = useMutation({
    mutationFn: () => restartDraft(draft),
    onSuccess: (draftId) => onRestarted(draftId),
    onError: () => showToast({ message: t('editor.photos.keepFailed') }),
  });

  async function discard(): Promise<void> {
    const isConfirmed = await askToConfirm({
      title: t('common.leave.title'),
      message: t('common.leave.message'),
      confirmLabel: t('common.leave.confirm'),
      cancelLabel: t('common.cancel'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    goBack();
    removeDraft(draft.id);
  }

  return (
    <Screen
      isScrolling
      title={t('editor.titleEdit')}
      footer={
        <>
          <PrimaryButton
            label={t('editor.gone.restore')}
            isBusy={restart.isPending}
            onPress={restart.mutate}
          />
          <SecondaryButton
            label={t('common.leave.confirm')}
            onPress={discard}
          />
        </>
      }
    >
      <EmptyState
        icon="file-alert-outline"
        title={t('editor.gone.title')}
        message={t('editor.gone.body')}
      />
    </Screen>
  );
}
