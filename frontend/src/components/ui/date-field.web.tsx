import { calendarDateSchema } from '@flatshare/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import { FONT_FAMILY, TOUCH_TARGET, useAppTheme } from '../../styles';
import {
  DateFieldFrame,
  type DateFieldProps,
  describeDay,
} from './date-field-frame';

/** A browser orders day and month by its own language, so its digits show only while they are edited. */
export function DateField(props: DateFieldProps): ReactNode {
  const { label, value, minimum, onChange, onClear } = props;
  const { colors, dark } = useAppTheme();
  // A year being typed passes through 0002 and 0020, which are not answers.
  const [typed, setTyped] = useState<string | null>(null);
  const [isFocused, setIsFocused] = useState(false);
  const color = value ? colors.onSurface : colors.onSurfaceVariant;

  function change(day: string): void {
    const isWhole = calendarDateSchema.safeParse(day).success;
    setTyped(isWhole ? null : day);
    if (isWhole) onChange(day);
    if (day === '') onClear?.();
  }

  return (
    <DateFieldFrame {...props}>
      <input
        type="date"
        aria-label={label}
        value={typed ?? value ?? ''}
        min={minimum}
        onChange={(event) => change(event.target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          setTyped(null);
        }}
        style={{
          flex: 1,
          minWidth: 0,
          height: TOUCH_TARGET,
          padding: 0,
          border: 0,
          background: 'none',
          color: isFocused ? color : 'transparent',
          colorScheme: dark ? 'dark' : 'light',
          font: `16px ${FONT_FAMILY}`,
        }}
      />
      {!isFocused && (
        <Text aria-hidden variant="bodyLarge" style={[styles.day, { color }]}>
          {describeDay(value)}
        </Text>
      )}
    </DateFieldFrame>
  );
}

const styles = StyleSheet.create({
  day: { position: 'absolute', pointerEvents: 'none' },
});
