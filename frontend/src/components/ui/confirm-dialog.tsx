import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { ComponentRef, ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dialog, Portal, Text } from 'react-native-paper';
import { create } from 'zustand';
import { t } from '../../locales';
import { radius, space, useAppTheme } from '../../styles';
import { TextButton } from './buttons';

type Question = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

const useQuestionStore = create<{
  open: (Question & { resolve: (isConfirmed: boolean) => void }) | null;
}>(() => ({ open: null }));

function answer(isConfirmed: boolean): void {
  useQuestionStore.getState().open?.resolve(isConfirmed);
  useQuestionStore.setState({ open: null });
}

export function askToConfirm(question: Question): Promise<boolean> {
  answer(false);
  Keyboard.dismiss();
  return new Promise((resolve) =>
    useQuestionStore.setState({ open: { ...question, resolve } }),
  );
}

/** Asks before a screen with unsaved text is left. */
export function useLeaveGuard(hasUnsavedText: boolean): void {
  const navigation = useNavigation();
  usePreventRemove(hasUnsavedText, async ({ data }) => {
    const isConfirmed = await askToConfirm({
      title: t('common.leave.title'),
      message: t('common.leave.message'),
      confirmLabel: t('common.leave.confirm'),
      cancelLabel: t('common.leave.cancel'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}

/** Paper leaves a keyboard's focus behind the dialog. */
function takeFocus(view: ComponentRef<typeof View> | null): void {
  view?.focus();
}

export function ConfirmDialogHost(): ReactNode {
  const { colors } = useAppTheme();
  const question = useQuestionStore((state) => state.open);
  if (!question) return null;

  return (
    <Portal>
      <Dialog
        visible
        onDismiss={() => answer(false)}
        style={[styles.dialog, { backgroundColor: colors.card }]}
      >
        <View
          ref={takeFocus}
          tabIndex={-1}
          role="alertdialog"
          aria-label={question.title}
        >
          <View style={styles.text}>
            <Text role="heading" variant="titleLarge">
              {question.title}
            </Text>
            <Text
              variant="bodyLarge"
              style={{ color: colors.onSurfaceVariant }}
            >
              {question.message}
            </Text>
          </View>
          <View style={styles.actions}>
            <TextButton
              label={question.cancelLabel ?? t('common.cancel')}
              color={colors.onSurface}
              onPress={() => answer(false)}
            />
            <TextButton
              label={question.confirmLabel}
              color={question.isDestructive ? colors.error : undefined}
              onPress={() => answer(true)}
            />
          </View>
        </View>
      </Dialog>
    </Portal>
  );
}

const styles = StyleSheet.create({
  dialog: {
    width: '86%',
    maxWidth: 400,
    alignSelf: 'center',
    borderRadius: radius.sheet,
  },
  text: { gap: space.md, paddingHorizontal: space.xl },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: space.xs,
    padding: space.md,
  },
});
