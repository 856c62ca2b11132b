import type { ReactNode } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { radius, space, TOUCH_TARGET, useAppTheme } from '../../styles';
import { Icon, IconAction, type IconName, PRESSED_OPACITY } from '../ui';

export type MapAction = {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
};

/** Round buttons that float over the map, joined in one column. */
export function ControlGroup({ actions }: { actions: MapAction[] }): ReactNode {
  const { colors, shadows } = useAppTheme();
  return (
    <View
      style={[
        styles.group,
        { backgroundColor: colors.bar, boxShadow: shadows.card },
      ]}
    >
      {actions.map((action) => (
        <IconAction key={action.label} {...action} />
      ))}
    </View>
  );
}

/** A line of text over the map: a button if it has `onPress`, and otherwise news. */
export function MapPill({
  label,
  icon,
  isBusy = false,
  isPrimary = false,
  onPress,
}: {
  label: string;
  icon?: IconName;
  isBusy?: boolean;
  isPrimary?: boolean;
  onPress?: () => void;
}): ReactNode {
  const { colors, shadows } = useAppTheme();
  const ink = isPrimary ? colors.onAccent : colors.onSurface;
  const style = [
    styles.pill,
    {
      backgroundColor: isPrimary ? colors.accentFill : colors.bar,
      boxShadow: shadows.floating,
    },
  ];
  const content = (
    <>
      {isBusy && <ActivityIndicator aria-hidden color={colors.accent} />}
      {icon && <Icon name={icon} size={18} color={ink} />}
      <Text variant="labelLarge" style={[styles.label, { color: ink }]}>
        {label}
      </Text>
    </>
  );
  if (!onPress) {
    return (
      <View aria-live="polite" style={[style, styles.untouchable]}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [style, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  group: { borderRadius: radius.pill },
  pill: {
    minHeight: TOUCH_TARGET,
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: TOUCH_TARGET / 2,
  },
  label: { flexShrink: 1 },
  untouchable: { pointerEvents: 'none' },
  pressed: { opacity: PRESSED_OPACITY },
});
