import { rentPeriodSchema, type RentPeriod } from '@flatshare/contract';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useDebounce } from 'use-debounce';
import { useSearchSummary } from '../../../fetch/search';
import { t } from '../../../locales';
import { useSearchStore } from '../../../stores/search';
import { space, useIsStacked } from '../../../styles';
import { SegmentedSwitch, TextField } from '../../ui';
import { type ControlProps, singleChipFilter } from './filter';
import { RentHistogram } from './rent-histogram';
import {
  describeRentLimits,
  formatLimit,
  readLimits,
  type RentLimits,
  type TypedLimits,
} from './rent-limits';

/** "6" on the way to "650" is not yet a mistake. */
const ERROR_DELAY_MS = 700;

function LimitField({
  label,
  typed,
  pcm,
  problem,
  period,
  onType,
}: {
  label: string;
  typed: string | undefined;
  pcm: number | undefined;
  problem: string | undefined;
  period: RentPeriod;
  onType: (typed: string) => void;
}): ReactNode {
  const [settledProblem] = useDebounce(problem, ERROR_DELAY_MS);
  const otherPeriod = period === 'week' ? 'month' : 'week';
  const isStacked = useIsStacked();
  const isSet = pcm !== undefined;
  return (
    <TextField
      label={label}
      value={typed ?? (isSet ? formatLimit({ pcm, period }) : '')}
      onChangeText={onType}
      placeholder={t('filters.any')}
      inputMode="decimal"
      error={problem && settledProblem}
      hint={
        isSet
          ? `${formatLimit({ pcm, period: otherPeriod })} ${t(`labels.rentPeriod.${otherPeriod}`)}`
          : undefined
      }
      style={!isStacked && styles.fill}
    />
  );
}

function RentControl({ criteria, onChange }: ControlProps): ReactNode {
  const period = useSearchStore((state) => state.rentPeriod);
  const setPeriod = useSearchStore((state) => state.setRentPeriod);
  const isStacked = useIsStacked();
  const [typed, setTyped] = useState<TypedLimits>({});
  const limits = { rentMin: criteria.rentMin, rentMax: criteria.rentMax };
  const { problems } = readLimits({ typed, limits, period });
  const { summary } = useSearchSummary({
    ...criteria,
    rentMin: undefined,
    rentMax: undefined,
  });

  function type(limit: keyof RentLimits, text: string): void {
    const nextTyped = { ...typed, [limit]: text };
    setTyped(nextTyped);
    onChange(readLimits({ typed: nextTyped, limits, period }).limits);
  }

  return (
    <View>
      <View style={styles.heading}>
        <Text variant="titleSmall" style={styles.fill}>
          {t('filters.rent.title')}
        </Text>
        <SegmentedSwitch
          label={t('filters.rent.period')}
          options={rentPeriodSchema.options.map((value) => ({
            value,
            label: t(`labels.rentPeriod.${value}`),
          }))}
          value={period}
          onChange={(nextPeriod) => {
            setTyped({});
            setPeriod(nextPeriod);
          }}
          style={styles.periods}
        />
      </View>
      <View style={styles.histogram}>
        {summary && (
          <RentHistogram
            histogram={summary.histogram}
            limits={limits}
            period={period}
            onChange={(dragged) => {
              setTyped({});
              onChange(dragged);
            }}
          />
        )}
      </View>
      <View style={!isStacked && styles.fields}>
        {(['rentMin', 'rentMax'] as const).map((limit) => (
          <LimitField
            key={limit}
            label={t(`filters.rent.${limit}`, {
              period: t(`labels.rentPeriod.${period}`),
            })}
            typed={typed[limit]}
            pcm={limits[limit]}
            problem={problems[limit]}
            period={period}
            onType={(text) => type(limit, text)}
          />
        ))}
      </View>
    </View>
  );
}

export const rentFilter = singleChipFilter({
  keys: ['rentMin', 'rentMax'],
  Control: RentControl,
  describe: ({ rentMin, rentMax }, period) =>
    describeRentLimits({ rentMin, rentMax, period }),
});

const styles = StyleSheet.create({
  fill: { flex: 1 },
  heading: { flexDirection: 'row', alignItems: 'center' },
  periods: { width: 132 },
  histogram: { height: 100, justifyContent: 'flex-end' },
  fields: { flexDirection: 'row', gap: space.xl },
});
