import type { ReactNode } from 'react';
import {
  type Control,
  type FieldValues,
  type Path,
  type PathValue,
  useController,
} from 'react-hook-form';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import { radius, space, TOUCH_TARGET, useAppTheme } from '../../styles';
import { PRESSED_OPACITY } from './buttons';
import { Icon, type IconName } from './icon';
import { FieldMessage } from './text-field';

export type Choice<Value> = { value: Value; label: string; icon?: IconName };

export function Chip({
  label,
  icon,
  isSelected = false,
  role = 'button',
  onPress,
  onRemove,
}: {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  role?: 'button' | 'radio' | 'checkbox';
  onPress?: () => void;
  /** Adds a cross. With no `onPress`, the whole chip removes. */
  onRemove?: () => void;
}): ReactNode {
  const { colors } = useAppTheme();
  const color = isSelected ? colors.onPrimaryContainer : colors.onSurface;
  const removeLabel = t('common.remove', { label });
  const cross = <Icon name="close" size={18} color={color} />;

  return (
    <View style={styles.chip}>
      <View
        style={[
          styles.face,
          isSelected
            ? {
                backgroundColor: colors.primaryContainer,
                borderColor: colors.accent,
              }
            : {
                backgroundColor: colors.card,
                borderColor: colors.outlineVariant,
              },
        ]}
      />
      <Pressable
        role={role}
        aria-label={onPress ? label : removeLabel}
        aria-checked={role === 'button' ? undefined : isSelected}
        onPress={() => (onPress ?? onRemove)?.()}
        style={({ pressed }) => [
          styles.body,
          onPress && onRemove && styles.beforeCross,
          pressed && styles.pressed,
        ]}
      >
        {icon && <Icon name={icon} size={18} color={color} />}
        <Text
          variant="labelLarge"
          numberOfLines={1}
          style={[styles.text, { color }]}
        >
          {label}
        </Text>
        {onRemove && !onPress && cross}
      </Pressable>
      {onRemove && onPress && (
        <Pressable
          role="button"
          aria-label={removeLabel}
          onPress={() => onRemove()}
          style={({ pressed }) => [styles.cross, pressed && styles.pressed]}
        >
          {cross}
        </Pressable>
      )}
    </View>
  );
}

type GroupProps = {
  label: string;
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
};

export function ChipGroup({
  label,
  isLabelHidden = false,
  error,
  hint,
  role = 'group',
  children,
}: GroupProps & {
  role?: 'radiogroup' | 'group';
  children: ReactNode;
}): ReactNode {
  return (
    <View>
      {!isLabelHidden && (
        <Text variant="titleSmall" style={styles.label}>
          {label}
        </Text>
      )}
      <View role={role} aria-label={label} style={styles.group}>
        {children}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

export function ChoiceChips<Value>({
  options,
  value,
  onChange,
  onClear,
  ...group
}: GroupProps & {
  options: readonly Choice<Value>[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
  /** Called when the selected chip is tapped again. */
  onClear?: () => void;
}): ReactNode {
  return (
    <ChipGroup {...group} role="radiogroup">
      {options.map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          onPress={() =>
            option.value === value ? onClear?.() : onChange(option.value)
          }
        />
      ))}
    </ChipGroup>
  );
}

export function ControlledChoiceChips<
  Values extends FieldValues,
  Name extends Path<Values>,
  Parsed,
>({
  control,
  name,
  ...chips
}: GroupProps & {
  control: Control<Values, unknown, Parsed>;
  name: Name;
  options: readonly Choice<PathValue<Values, Name>>[];
}): ReactNode {
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceChips
      {...chips}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
}

export function MultiChoiceChips<Value>({
  options,
  values,
  onChange,
  ...group
}: GroupProps & {
  options: readonly Choice<Value>[];
  values: readonly NoInfer<Value>[];
  onChange: (values: NoInfer<Value>[]) => void;
}): ReactNode {
  return (
    <ChipGroup {...group}>
      {options.map(({ value, label, icon }) => {
        const isSelected = values.includes(value);
        return (
          <Chip
            key={label}
            role="checkbox"
            label={label}
            icon={icon}
            isSelected={isSelected}
            onPress={() =>
              onChange(
                isSelected
                  ? values.filter((other) => other !== value)
                  : [...values, value],
              )
            }
          />
        );
      })}
    </ChipGroup>
  );
}

const styles = StyleSheet.create({
  chip: { maxWidth: '100%', flexDirection: 'row' },
  // Drawn shorter than the area that takes the tap.
  face: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderWidth: 1,
    borderRadius: radius.segment,
  },
  body: {
    flexShrink: 1,
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
  },
  beforeCross: { paddingRight: 0 },
  cross: {
    width: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
  },
  text: { flexShrink: 1 },
  pressed: { opacity: PRESSED_OPACITY },
  label: { marginBottom: 6 },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    rowGap: 2,
  },
});
