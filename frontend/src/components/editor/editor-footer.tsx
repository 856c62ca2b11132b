import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { t } from '../../locales';
import { useIsOffline } from '../../stores/connection';
import { space } from '../../styles';
import {
  FieldMessage,
  PrimaryButton,
  SecondaryButton,
  TextButton,
} from '../ui';
import type { Commit } from './use-commit';

function PreviousButton({ onPress }: { onPress?: () => void }): ReactNode {
  return (
    onPress && (
      <TextButton
        label={t('editor.previous')}
        onPress={onPress}
        style={styles.previous}
      />
    )
  );
}

export function NextFooter({
  isBlocked,
  onPrevious,
  onNext,
}: {
  isBlocked: boolean;
  onPrevious?: () => void;
  onNext: () => void;
}): ReactNode {
  return (
    <View style={styles.buttons}>
      <PreviousButton onPress={onPrevious} />
      <PrimaryButton
        label={t('common.next')}
        isDisabled={isBlocked}
        onPress={onNext}
        style={styles.main}
      />
    </View>
  );
}

export function CommitFooter({
  commit,
  isPublished,
  secondary,
  onPrevious,
}: {
  commit: Commit;
  isPublished: boolean;
  secondary: { label: string; onPress: () => void };
  onPrevious?: () => void;
}): ReactNode {
  const isOffline = useIsOffline();
  return (
    <>
      {isOffline && <FieldMessage hint={t('editor.offlinePublish')} />}
      <View style={styles.buttons}>
        <PreviousButton onPress={onPrevious} />
        <SecondaryButton
          {...secondary}
          isDisabled={commit.isRunning}
          style={styles.secondary}
        />
        <PrimaryButton
          label={t(isPublished ? 'editor.saveChanges' : 'editor.publish')}
          isBusy={commit.isRunning}
          isDisabled={isOffline}
          onPress={commit.run}
          style={styles.main}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  previous: { paddingHorizontal: space.sm },
  secondary: { flexGrow: 1, paddingHorizontal: space.md },
  main: { flexGrow: 3, paddingHorizontal: space.sm },
});
