import { findWordingWarnings } from '@flatshare/contract';
import { useState } from 'react';
import { Keyboard } from 'react-native';
import { pushService } from '../../device/push';
import { commitDraft } from '../../fetch/draft-sync';
import { t } from '../../locales';
import { type Draft, isEditOfPublishedAd } from '../../utils/draft';
import { showToast } from '../../utils/toast';
import { askToConfirm } from '../ui';

/** The warning under a field may be behind the keyboard, so new wording is asked about before it goes public. */
async function confirmWording(draft: Draft): Promise<boolean> {
  const publicFields = isEditOfPublishedAd(draft)
    ? draft.server?.fields
    : undefined;
  const warnings = (['title', 'description', 'householdNotes'] as const)
    .filter((name) => draft.form[name] !== publicFields?.[name])
    .flatMap((name) => findWordingWarnings(draft.form[name]));
  if (warnings.length === 0) return true;
  return askToConfirm({
    title: t('editor.words.checkTitle'),
    message: [...new Set(warnings)]
      .map((warning) => t(`editor.words.warnings.${warning}`))
      .join('\n\n'),
    confirmLabel: t('editor.words.goAhead'),
    cancelLabel: t('editor.keepEditing'),
  });
}

export type Commit = { run: () => void; isRunning: boolean };

/** Publish for a draft, and Save changes for an ad that is already published. */
export function useCommit({
  draft,
  hasGaps,
  onGaps,
  onDone,
}: {
  draft: Draft;
  hasGaps: boolean;
  onGaps: () => void;
  onDone: () => void;
}): Commit {
  const [isRunning, setIsRunning] = useState(false);

  async function run(): Promise<void> {
    Keyboard.dismiss();
    if (hasGaps) return onGaps();
    if (!(await confirmWording(draft))) return;
    setIsRunning(true);
    const outcome = await commitDraft(draft.id);
    if (outcome === 'done') {
      // Enquiries come next, so this is when notifications make sense.
      void pushService.register();
      showToast({
        message: t(
          isEditOfPublishedAd(draft)
            ? 'editor.changesSaved'
            : 'editor.published',
        ),
      });
      return onDone();
    }
    setIsRunning(false);
    if (
      outcome === 'stopped' ||
      outcome.code === 'invalid_ad' ||
      outcome.code === 'incomplete_ad'
    )
      return onGaps();
    showToast({ message: outcome.message });
  }

  return { run, isRunning };
}
