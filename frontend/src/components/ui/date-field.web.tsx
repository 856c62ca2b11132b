import { calendarDateSchema } from '@flatshare/contract';
import { type ReactNode, useState } from 'react';
import { FONT_FAMILY, TOUCH_TARGET, useAppTheme } from '../../styles';
import { DateFieldFrame, type DateFieldProps } from './date-field-frame';

export function DateField(props: DateFieldProps): ReactNode {
  const { label, value, minimum, onChange, onClear } = props;
  const { colors, dark } = useAppTheme();
  // A year being typed passes through 0002 and 0020, which are not answers.
  const [typed, setTyped] = useState<string | null>(null);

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
        onBlur={() => setTyped(null)}
        style={{
          flex: 1,
          minWidth: 0,
          height: TOUCH_TARGET,
          padding: 0,
          border: 0,
          background: 'none',
          color: value ? colors.onSurface : colors.onSurfaceVariant,
          colorScheme: dark ? 'dark' : 'light',
          font: `16px ${FONT_FAMILY}`,
        }}
      />
    </DateFieldFrame>
  );
}
