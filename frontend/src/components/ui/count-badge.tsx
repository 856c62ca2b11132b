import type { ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { radius, useAppTheme } from '../../styles';

/** Decoration only: put the count in the label of the control that it sits on. */
export function CountBadge({
  count,
  style,
}: {
  count: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const { colors } = useAppTheme();
  if (count === 0) return null;
  return (
    <View
      aria-hidden
      style={[styles.badge, { backgroundColor: colors.error }, style]}
    >
      <Text
        variant="labelSmall"
        maxFontSizeMultiplier={1.2}
        style={{ color: colors.onError, fontWeight: '700' }}
      >
        {count > 99 ? '99+' : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    minHeight: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.pill,
  },
});
