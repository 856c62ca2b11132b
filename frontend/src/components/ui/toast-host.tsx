import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { radius, space, useAppTheme } from '../../styles';
import type { ToastAction } from '../../utils/toast';
import { TextButton } from './buttons';

/** Clears the tab bar and a screen's footer. */
const BOTTOM_OFFSET = 92;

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
  return (
    <Toast
      config={config}
      type="snackbar"
      position="bottom"
      bottomOffset={bottom + BOTTOM_OFFSET}
    />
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
