import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { radius, space, useAppTheme, useIsStacked } from '../../styles';
import { PRESSED_OPACITY } from './buttons';
import { Icon, type IconName } from './icon';

function RowText({
  title,
  subtitle,
  color,
}: {
  title: string;
  subtitle?: string;
  color?: string;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View style={styles.text}>
      <Text variant="bodyLarge" style={{ color: color ?? colors.onSurface }}>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

export function ListRow({
  icon,
  title,
  subtitle,
  trailing,
  onPress,
  isDestructive = false,
  isDisabled = false,
}: {
  icon?: IconName;
  title: string;
  subtitle?: string;
  trailing?: ReactNode;
  onPress?: () => void;
  isDestructive?: boolean;
  isDisabled?: boolean;
}): ReactNode {
  const { colors } = useAppTheme();
  const enabledColor = isDestructive ? colors.error : undefined;
  const color = isDisabled ? colors.onSurfaceDisabled : enabledColor;
  const content = (
    <>
      {icon && <Icon name={icon} color={color ?? colors.accent} />}
      <RowText title={title} subtitle={subtitle} color={color} />
      {trailing}
    </>
  );
  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {content}
    </Pressable>
  );
}

/** Only a picture: the whole row is the switch, and a real one inside it would be a second control. */
function SwitchTrack({ isOn }: { isOn: boolean }): ReactNode {
  const { colors } = useAppTheme();
  const backgroundColor = isOn ? colors.accentFill : colors.outline;
  return (
    <View style={[styles.track, { backgroundColor }]}>
      <Animated.View
        style={[
          styles.thumb,
          {
            backgroundColor: colors.onAccent,
            transform: [{ translateX: isOn ? 20 : 0 }],
            transitionProperty: 'transform',
            transitionDuration: 140,
          },
        ]}
      />
    </View>
  );
}

export function SwitchRow({
  label,
  hint,
  icon,
  value,
  onChange,
  isDisabled = false,
}: {
  label: string;
  hint?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}): ReactNode {
  const { colors } = useAppTheme();
  const isStacked = useIsStacked();
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={hint}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [
        styles.row,
        (pressed || isDisabled) && styles.pressed,
      ]}
    >
      {icon && !isStacked && <Icon name={icon} color={colors.accent} />}
      <RowText title={label} subtitle={hint} />
      <SwitchTrack isOn={value} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingVertical: 6,
  },
  text: { flex: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  track: { width: 50, padding: 3, borderRadius: radius.pill },
  thumb: { width: 24, height: 24, borderRadius: radius.pill },
});
