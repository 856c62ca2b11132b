import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import { space, useAppTheme } from '../../styles';
import { IconAction } from './buttons';
import { FieldMessage } from './text-field';

export function Stepper({
  label,
  value,
  min,
  max,
  onChange,
  formatValue = String,
  error,
  hint,
}: {
  label: string;
  value: number;
  min: number;
  max: number;
  onChange: (value: number) => void;
  formatValue?: (value: number) => string;
  error?: string;
  hint?: string;
}): ReactNode {
  const { colors } = useAppTheme();
  const ring = { borderWidth: 1, borderColor: colors.outlineVariant };
  return (
    <View role="group" aria-label={label}>
      <View style={styles.row}>
        <Text variant="bodyLarge" style={styles.label}>
          {label}
        </Text>
        <IconAction
          icon="minus"
          label={t('common.decrease', { label })}
          color={colors.primary}
          isDisabled={value <= min}
          onPress={() => onChange(value - 1)}
          style={ring}
        />
        <Text aria-live="polite" variant="titleMedium" style={styles.value}>
          {formatValue(value)}
        </Text>
        <IconAction
          icon="plus"
          label={t('common.increase', { label })}
          color={colors.primary}
          isDisabled={value >= max}
          onPress={() => onChange(value + 1)}
          style={ring}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  value: { minWidth: 32, textAlign: 'center' },
});
