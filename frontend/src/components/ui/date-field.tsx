import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import { type ReactNode, useState } from 'react';
import { Keyboard, Platform, Pressable, StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import { TOUCH_TARGET, useAppTheme } from '../../styles';
import { fromCalendarDate, toCalendarDate } from '../../utils/dates';
import { BottomSheet } from './bottom-sheet';
import { PRESSED_OPACITY, PrimaryButton } from './buttons';
import {
  DateFieldFrame,
  type DateFieldProps,
  describeDay,
} from './date-field-frame';
import { Icon } from './icon';

export function DateField(props: DateFieldProps): ReactNode {
  const { label, value, minimum, onChange } = props;
  const { colors, dark } = useAppTheme();
  // iOS shows its calendar in a sheet, and this holds the day until Done.
  const [pending, setPending] = useState<Date | null>(null);
  const minimumDate = minimum ? fromCalendarDate(minimum) : undefined;
  const text = describeDay(value);

  function open(): void {
    Keyboard.dismiss();
    const start = fromCalendarDate(value ?? toCalendarDate(new Date()));
    if (Platform.OS === 'ios') return setPending(start);
    DateTimePickerAndroid.open({
      mode: 'date',
      value: start,
      minimumDate,
      onValueChange: (_event, date) => onChange(toCalendarDate(date)),
    });
  }

  function finish(): void {
    if (pending) onChange(toCalendarDate(pending));
    setPending(null);
  }

  return (
    <DateFieldFrame {...props}>
      <Pressable
        role="button"
        aria-label={label}
        aria-valuetext={text}
        onPress={open}
        style={({ pressed }) => [styles.button, pressed && styles.pressed]}
      >
        <Text
          variant="bodyLarge"
          style={{ color: value ? colors.onSurface : colors.onSurfaceVariant }}
        >
          {text}
        </Text>
        <Icon name="calendar-blank-outline" />
      </Pressable>
      {pending && (
        <BottomSheet
          isOpen
          title={label}
          onClose={() => setPending(null)}
          footer={<PrimaryButton label={t('common.done')} onPress={finish} />}
        >
          <DateTimePicker
            mode="date"
            display="inline"
            value={pending}
            minimumDate={minimumDate}
            accentColor={colors.primary}
            themeVariant={dark ? 'dark' : 'light'}
            onValueChange={(_event, date) => setPending(date)}
            style={styles.calendar}
          />
        </BottomSheet>
      )}
    </DateFieldFrame>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  pressed: { opacity: PRESSED_OPACITY },
  calendar: { alignSelf: 'center' },
});
