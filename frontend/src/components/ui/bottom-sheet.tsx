import type { ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { Text } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../../locales';
import { COLUMN_WIDTH, radius, space, useAppTheme } from '../../styles';
import { IconAction } from './buttons';

const RISE = {
  animationName: { from: { transform: [{ translateY: 96 }] } },
  animationDuration: 200,
  animationTimingFunction: 'ease-out',
} as const;

/** Covers toasts and dialogs, so show its errors inside it, and close it before asking anything. */
export function BottomSheet({
  isOpen,
  onClose,
  title,
  footer,
  children,
}: {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  footer?: ReactNode;
  children: ReactNode;
}): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  if (!isOpen) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.backdrop }]}
      >
        <Pressable
          aria-hidden
          tabIndex={-1}
          onPress={onClose}
          style={[styles.fill, { minHeight: insets.top + space.xxl }]}
        />
        <Animated.View
          onAccessibilityEscape={onClose}
          style={[
            styles.sheet,
            RISE,
            {
              backgroundColor: colors.background,
              paddingBottom: insets.bottom + space.md,
            },
          ]}
        >
          <View style={styles.header}>
            <Text role="heading" variant="titleLarge" style={styles.fill}>
              {title}
            </Text>
            <IconAction
              icon="close"
              label={t('common.close')}
              onPress={onClose}
            />
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    alignSelf: 'center',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: space.md,
    paddingLeft: space.lg,
    paddingRight: space.sm,
  },
  content: {
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  footer: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.sm },
});
