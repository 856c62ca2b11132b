import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { radius, space, useAppTheme } from '../../styles';
import { PRESSED_OPACITY } from './buttons';
import type { Choice } from './chips';
import { Icon } from './icon';

/** A choice of one, where each option needs a line of explanation. */
export function OptionCards<Value>({
  label,
  options,
  value,
  onChange,
}: {
  label: string;
  options: readonly (Choice<Value> & { detail: string })[];
  value: NoInfer<Value> | null | undefined;
  onChange: (value: NoInfer<Value>) => void;
}): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Pressable
            key={option.label}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={({ pressed }) => [
              styles.card,
              {
                borderColor: isSelected ? colors.accent : colors.outlineVariant,
              },
              isSelected && { backgroundColor: colors.primaryContainer },
              pressed && { opacity: PRESSED_OPACITY },
            ]}
          >
            {option.icon && (
              <Icon name={option.icon} size={28} color={colors.primary} />
            )}
            <View style={styles.text}>
              <Text variant="titleMedium">{option.label}</Text>
              <Text
                variant="bodyMedium"
                style={{ color: colors.onSurfaceVariant }}
              >
                {option.detail}
              </Text>
            </View>
            <Icon
              name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
              color={isSelected ? colors.primary : colors.outline}
            />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.md },
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    padding: space.lg,
    borderWidth: 1.5,
    borderRadius: radius.card,
  },
  text: { flex: 1 },
});
