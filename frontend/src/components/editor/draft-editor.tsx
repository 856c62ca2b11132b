import { usePreventRemove } from '@react-navigation/native';
import {
  type ComponentRef,
  type ReactNode,
  useCallback,
  useMemo,
  useRef,
  useState,
} from 'react';
import { type HostInstance, Keyboard, StyleSheet, View } from 'react-native';
import type { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import { useIsOffline } from '../../stores/connection';
import {
  editDraftForm,
  updateDraft,
  useDraftActivityStore,
} from '../../stores/drafts';
import { space, useAppTheme } from '../../styles';
import { readAdForm } from '../../utils/ad-form';
import { AD_STEPS, type AdStep, type Gap } from '../../utils/ad-steps';
import {
  type Draft,
  isBlankDraft,
  isEditOfPublishedAd,
} from '../../utils/draft';
import { Callout, Screen, TextButton, TopBar } from '../ui';
import { AdPreview } from './ad-preview';
import { DetailsStep } from './details-step';
import { type Editor, EditorContext } from './editor-context';
import { CommitFooter, NextFooter } from './editor-footer';
import { GapsSheet } from './gaps-sheet';
import { PhotosStep } from './photos-step';
import { RentStep } from './rent-step';
import { StepProgress } from './step-progress';
import { SyncStatus } from './sync-status';
import { TypeStep } from './type-step';
import { useCommit } from './use-commit';
import { useGaps } from './use-gaps';
import { usePostcodeCheck, WhereStep } from './where-step';

function StepHeading({ draft }: { draft: Draft }): ReactNode {
  const { colors } = useAppTheme();
  const isStorageFailing = useDraftActivityStore(
    (state) => state.isStorageFailing,
  );
  const isWholeDetails = draft.step === 'details' && draft.form.type !== 'room';
  return (
    <View style={styles.heading}>
      <View style={styles.overline}>
        <Text variant="bodySmall" style={{ color: colors.onSurfaceVariant }}>
          {t('editor.progress', {
            step: AD_STEPS.indexOf(draft.step) + 1,
            total: AD_STEPS.length,
          })}
        </Text>
        <SyncStatus draft={draft} />
      </View>
      <Text
        role="heading"
        aria-level={2}
        variant="headlineSmall"
        style={styles.title}
      >
        {t(`editor.headings.${isWholeDetails ? 'wholeDetails' : draft.step}`)}
      </Text>
      {isStorageFailing && (
        <Callout tone="error" message={t('editor.storageFailing')} />
      )}
    </View>
  );
}

export function DraftEditor({
  draft,
  onDone,
}: {
  draft: Draft;
  onDone: () => void;
}): ReactNode {
  const { id, form, lookup, step } = draft;
  const isOffline = useIsOffline();
  const reading = useMemo(() => readAdForm({ form, lookup }), [form, lookup]);
  const postcodeCheck = usePostcodeCheck({ draft, reading });
  const gaps = useGaps({ draft, reading });
  const [wanted, setWanted] = useState<Editor['wanted']>(null);
  const [isListingGaps, setIsListingGaps] = useState(false);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const scrollView = useRef<ComponentRef<typeof KeyboardAwareScrollView>>(null);
  const questions = useRef<HostInstance>(null);

  const isPublished = isEditOfPublishedAd(draft);
  const previousStep = AD_STEPS[AD_STEPS.indexOf(step) - 1];
  const nextStep = AD_STEPS[AD_STEPS.indexOf(step) + 1];

  const scrollTo = useCallback((question: HostInstance) => {
    if (!questions.current) return;
    question.measureLayout(questions.current, (_left, top) =>
      scrollView.current?.scrollTo({ y: Math.max(top - space.xxl, 0) }),
    );
  }, []);

  function goTo(target: AdStep): void {
    Keyboard.dismiss();
    setWanted(null);
    updateDraft(id, (latest) => ({ ...latest, step: target }));
    scrollView.current?.scrollTo({ y: 0, animated: false });
  }

  function jumpTo(gap: Gap): void {
    setIsListingGaps(false);
    setIsPreviewing(false);
    if (gap.step !== step) goTo(gap.step);
    setWanted({ name: gap.name });
  }

  function goOnTo(target: AdStep): void {
    const gap = gaps.all.find((other) => other.step === step);
    if (!gap) return goTo(target);
    gaps.reveal([step]);
    jumpTo(gap);
  }

  const commit = useCommit({
    draft,
    onDone,
    hasGaps: gaps.all.length > 0,
    onGaps: () => {
      gaps.reveal(AD_STEPS);
      setIsListingGaps(true);
    },
  });

  // Going back from the preview returns to the form.
  usePreventRemove(isPreviewing && !commit.isRunning, () =>
    setIsPreviewing(false),
  );

  const gapsSheet = (
    <GapsSheet
      isOpen={isListingGaps && !commit.isRunning}
      gaps={gaps.all}
      onPick={jumpTo}
      onClose={() => setIsListingGaps(false)}
    />
  );

  if (isPreviewing) {
    return (
      <Screen
        title={t('editor.preview')}
        onBack={() => setIsPreviewing(false)}
        footer={
          <CommitFooter
            commit={commit}
            isPublished={isPublished}
            secondary={{
              label: t('editor.keepEditing'),
              onPress: () => setIsPreviewing(false),
            }}
          />
        }
      >
        <AdPreview draft={draft} reading={reading} />
        {gapsSheet}
      </Screen>
    );
  }

  const editor: Editor = {
    draft,
    reading,
    wanted,
    scrollTo,
    answer: (answers) => editDraftForm(id, answers),
    setTyping: gaps.setTyping,
    getError: (name) => gaps.shown.find((gap) => gap.name === name)?.message,
  };
  const goToPrevious = previousStep && (() => goTo(previousStep));
  const isPostcodeBlocking =
    step === 'where' &&
    ['empty', 'checking', 'refused'].includes(postcodeCheck.state);

  return (
    <Screen
      isScrolling
      scrollRef={scrollView}
      header={
        <>
          <TopBar
            title={t(isPublished ? 'editor.titleEdit' : 'editor.titleNew')}
            actions={
              isPublished ? (
                <TextButton
                  label={t('common.save')}
                  isDisabled={isOffline}
                  isBusy={commit.isRunning}
                  onPress={commit.run}
                />
              ) : (
                <TextButton
                  label={t('editor.saveDraft')}
                  isDisabled={isBlankDraft(draft) || commit.isRunning}
                  onPress={onDone}
                />
              )
            }
          />
          <StepProgress
            current={step}
            flagged={gaps.shown.map((gap) => gap.step)}
            onPick={goTo}
          />
        </>
      }
      footer={
        nextStep ? (
          <NextFooter
            isBlocked={isPostcodeBlocking || commit.isRunning}
            onPrevious={goToPrevious}
            onNext={() => goOnTo(nextStep)}
          />
        ) : (
          <CommitFooter
            commit={commit}
            isPublished={isPublished}
            onPrevious={goToPrevious}
            secondary={{
              label: t('editor.preview'),
              onPress: () => setIsPreviewing(true),
            }}
          />
        )
      }
    >
      <EditorContext value={editor}>
        <View
          ref={questions}
          collapsable={false}
          style={[styles.questions, commit.isRunning && styles.locked]}
        >
          <StepHeading draft={draft} />
          {step === 'type' && <TypeStep />}
          {step === 'where' && <WhereStep check={postcodeCheck} />}
          {step === 'rent' && <RentStep />}
          {step === 'details' && <DetailsStep />}
          {step === 'photos' && <PhotosStep />}
        </View>
      </EditorContext>
      {gapsSheet}
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { gap: space.xs },
  overline: {
    minHeight: 18,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  title: { fontWeight: '700' },
  questions: { gap: space.lg },
  locked: { pointerEvents: 'none' },
});
