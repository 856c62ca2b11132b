import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { radius, space, useAppTheme } from '../../styles';
import type { ToastAction } from '../../utils/toast';
import { TextButton } from './buttons';
import { useFloatingButtonCount } from './floating-button';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 92;
const OFFSET_OVER_FLOATING_BUTTON = 156;

function Snackbar({
  text1: message = '',
  props: { action },
  hide,
}: ToastConfigParams<{ action?: ToastAction }>): ReactNode {
  const { colors, shadows } = useAppTheme();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  return (
    <View
      role="status"
      style={[
        styles.snackbar,
        { backgroundColor: colors.inverseSurface, boxShadow: shadows.floating },
      ]}
    >
      <Text
        variant="bodyMedium"
        numberOfLines={4}
        style={[styles.message, { color: colors.inverseOnSurface }]}
      >
        {message}
      </Text>
      {action && (
        <TextButton
          label={action.label}
          color={colors.inversePrimary}
          onPress={() => {
            hide();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const config = {
  snackbar: (params: ToastConfigParams<{ action?: ToastAction }>) =>
    params.isVisible && <Snackbar {...params} />,
};

export function ToastHost(): ReactNode {
  const { bottom } = useSafeAreaInsets();
  const offset =
    useFloatingButtonCount() > 0 ? OFFSET_OVER_FLOATING_BUTTON : BOTTOM_OFFSET;
  // The toast library follows the keyboard on iOS only.
  // As a style, box-none would be lost on the web, where animated views inline their styles.
  return (
    <KeyboardStickyView
      pointerEvents="box-none"
      style={StyleSheet.absoluteFill}
    >
      <Toast
        avoidKeyboard={false}
        config={config}
        type="snackbar"
        position="bottom"
        bottomOffset={bottom + offset}
      />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  snackbar: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: space.lg,
    paddingRight: space.xs,
    borderRadius: radius.button,
  },
  message: { flex: 1, paddingHorizontal: space.lg, marginVertical: 14 },
});
