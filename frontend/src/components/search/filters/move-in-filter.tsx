import type { Criteria } from '@flatshare/contract';
import { addMonths, format, startOfMonth } from 'date-fns';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../../locales';
import { space } from '../../../styles';
import { formatCalendarDate, toCalendarDate } from '../../../utils/dates';
import { Chip, ChoiceChips, DateField } from '../../ui';
import { type ControlProps, singleChipFilter, unset } from './filter';

const WINDOWS_IN_DAYS = [7, 14, 30];
const MONTHS_OFFERED = 11;
const KEYS: (keyof Criteria)[] = ['moveIn', 'moveInWindowDays'];

function MoveInControl({ criteria, onChange }: ControlProps): ReactNode {
  const now = new Date();
  const today = toCalendarDate(now);
  const shortcuts = [
    { day: today, label: t('filters.moveIn.now') },
    ...Array.from({ length: MONTHS_OFFERED }, (_, index) => {
      const first = startOfMonth(addMonths(now, index + 1));
      return { day: toCalendarDate(first), label: format(first, 'd MMM') };
    }),
  ];
  return (
    <View style={styles.control}>
      <Text variant="titleSmall">{t('filters.moveIn.title')}</Text>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        role="radiogroup"
        aria-label={t('filters.moveIn.title')}
        style={styles.bleed}
        contentContainerStyle={styles.shortcuts}
      >
        {shortcuts.map(({ day, label }) => (
          <Chip
            key={day}
            role="radio"
            label={label}
            isSelected={criteria.moveIn === day}
            onPress={() =>
              onChange(criteria.moveIn === day ? unset(KEYS) : { moveIn: day })
            }
          />
        ))}
      </ScrollView>
      <DateField
        label={t('filters.moveIn.date')}
        value={criteria.moveIn}
        minimum={today}
        onChange={(moveIn) => onChange({ moveIn })}
        onClear={() => onChange(unset(KEYS))}
      />
      {criteria.moveIn && (
        <ChoiceChips
          label={t('filters.moveIn.window')}
          isLabelHidden
          options={[
            { value: undefined, label: t('filters.moveIn.anyTimeBefore') },
            ...WINDOWS_IN_DAYS.map((days) => ({
              value: days,
              label: t('filters.moveIn.days', { days }),
            })),
          ]}
          value={criteria.moveInWindowDays}
          onChange={(moveInWindowDays) => onChange({ moveInWindowDays })}
        />
      )}
    </View>
  );
}

export const moveInFilter = singleChipFilter({
  keys: KEYS,
  Control: MoveInControl,
  describe: ({ moveIn, moveInWindowDays: days }) => {
    if (!moveIn) return undefined;
    const date = formatCalendarDate({ day: moveIn, now: new Date() });
    return days
      ? t('filters.moveIn.around', { date, days })
      : t('filters.moveIn.by', { date });
  },
});

const styles = StyleSheet.create({
  control: { gap: 6 },
  bleed: { marginHorizontal: -space.lg },
  shortcuts: { gap: space.sm, paddingHorizontal: space.lg },
});
