import type { ReactNode } from 'react';
import {
  ActivityIndicator,
  Pressable,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import { Text } from 'react-native-paper';
import { radius, space, TOUCH_TARGET, useAppTheme } from '../../styles';
import { Icon, type IconName } from './icon';

export const PRESSED_OPACITY = 0.7;

export type ButtonProps = {
  label: string;
  onPress: () => void;
  icon?: IconName;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

function LabelledButton({
  label,
  onPress,
  icon,
  isBusy = false,
  isDisabled = false,
  style,
  color,
  isSmall = false,
}: ButtonProps & { color: string; isSmall?: boolean }): ReactNode {
  const { colors } = useAppTheme();
  const ink = isDisabled ? colors.onSurfaceDisabled : color;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.button,
        isSmall && styles.small,
        style,
        pressed && styles.pressed,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={ink} />}
      {!isBusy && icon && <Icon name={icon} size={20} color={ink} />}
      <Text
        variant={isSmall ? 'labelLarge' : 'titleMedium'}
        style={[styles.label, { color: ink }]}
      >
        {label}
      </Text>
    </Pressable>
  );
}

export function PrimaryButton(props: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const backgroundColor = props.isDisabled
    ? colors.surfaceDisabled
    : colors.accentFill;
  return (
    <LabelledButton
      {...props}
      color={colors.onAccent}
      style={[{ backgroundColor }, props.style]}
    />
  );
}

export function SecondaryButton(props: ButtonProps): ReactNode {
  const { colors } = useAppTheme();
  const backgroundColor = props.isDisabled
    ? colors.surfaceDisabled
    : colors.primaryContainer;
  return (
    <LabelledButton
      {...props}
      color={colors.onPrimaryContainer}
      style={[{ backgroundColor }, props.style]}
    />
  );
}

export function TextButton({
  color,
  ...props
}: ButtonProps & { color?: string }): ReactNode {
  const { colors } = useAppTheme();
  return <LabelledButton {...props} isSmall color={color ?? colors.primary} />;
}

export function IconAction({
  icon,
  label,
  onPress,
  color,
  isDisabled = false,
  style,
}: Omit<ButtonProps, 'isBusy'> & {
  icon: IconName;
  color?: string;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.iconAction,
        pressed && { backgroundColor: colors.surfaceVariant },
        style,
        pressed && styles.pressed,
      ]}
    >
      <Icon
        name={icon}
        color={
          isDisabled ? colors.onSurfaceDisabled : (color ?? colors.onSurface)
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.button,
  },
  small: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    paddingHorizontal: space.md,
  },
  label: { flexShrink: 1, textAlign: 'center' },
  pressed: { opacity: PRESSED_OPACITY },
  iconAction: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
