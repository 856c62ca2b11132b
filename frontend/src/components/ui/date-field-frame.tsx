import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import { useAppTheme } from '../../styles';
import { formatCalendarDate } from '../../utils/dates';
import { IconAction } from './buttons';
import { FieldMessage } from './text-field';

/** Days are YYYY-MM-DD. */
export type DateFieldProps = {
  label: string;
  value: string | null | undefined;
  onChange: (day: string) => void;
  onClear?: () => void;
  minimum?: string;
  error?: string;
  hint?: string;
};

export function describeDay(day: DateFieldProps['value']): string {
  return day
    ? formatCalendarDate({ day, now: new Date() })
    : t('common.chooseDate');
}

/** The label, underline and message that the phone's and the web's date fields share. */
export function DateFieldFrame({
  label,
  value,
  onClear,
  error,
  hint,
  children,
}: DateFieldProps & { children: ReactNode }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View>
      <Text
        variant="bodySmall"
        style={{ color: error ? colors.error : colors.onSurfaceVariant }}
      >
        {label}
      </Text>
      <View
        style={[
          styles.line,
          { borderColor: error ? colors.error : colors.outline },
        ]}
      >
        {children}
        {value && onClear ? (
          <IconAction
            icon="close"
            label={t('common.clearField', { label })}
            onPress={onClear}
          />
        ) : null}
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', borderBottomWidth: 1 },
});
