import { type ComponentProps, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useAppTheme } from '../../styles';
import { TopBar, type TopBarProps, useIsTabScreen } from './top-bar';

type ScrollProps = ComponentProps<typeof KeyboardAwareScrollView>;

type ScreenFrameProps = Omit<TopBarProps, 'children'> & {
  /** Replaces the top bar. With null, the content runs under the status bar. */
  header?: ReactNode;
  /** Pads and spaces the content, and keeps the focused field in view. */
  isScrolling?: boolean;
  scrollRef?: ScrollProps['ref'];
  refreshControl?: ScrollProps['refreshControl'];
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
};

export function Screen({
  header,
  isScrolling = false,
  scrollRef,
  refreshControl,
  footer,
  children,
  ...topBar
}: ScreenFrameProps): ReactNode {
  const { colors } = useAppTheme();
  const insets = useSafeAreaInsets();
  const bottomInset = useIsTabScreen() ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);

  const footerBar = footer ? (
    <View
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      style={[
        styles.footer,
        {
          paddingBottom: bottomInset + space.md,
          backgroundColor: colors.background,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      {footer}
    </View>
  ) : null;

  return (
    <View style={[styles.fill, { backgroundColor: colors.background }]}>
      {header === undefined ? <TopBar {...topBar} /> : header}
      {isScrolling ? (
        <>
          <KeyboardAwareScrollView
            ref={scrollRef}
            refreshControl={refreshControl}
            bottomOffset={footerHeight + space.xxl}
            keyboardShouldPersistTaps="handled"
            style={styles.fill}
            contentContainerStyle={[
              styles.content,
              { paddingBottom: space.xl + (footer ? 0 : bottomInset) },
            ]}
          >
            {children}
          </KeyboardAwareScrollView>
          <KeyboardStickyView offset={{ opened: bottomInset }}>
            {footerBar}
          </KeyboardStickyView>
        </>
      ) : (
        <KeyboardAvoidingView
          automaticOffset
          behavior="padding"
          keyboardVerticalOffset={footer ? -bottomInset : 0}
          style={styles.fill}
        >
          <View style={styles.fill}>{children}</View>
          {footerBar}
        </KeyboardAvoidingView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.lg,
    paddingHorizontal: space.lg,
    paddingTop: space.sm,
  },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingTop: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
