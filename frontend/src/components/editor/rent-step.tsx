import {
  billSchema,
  formatPounds,
  getDepositCap,
  parseTypedMoney,
  type Rent,
  type RentPeriod,
  toMonthlyPence,
  toWeeklyPence,
} from '@flatshare/contract';
import type { ReactNode } from 'react';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import { toTypedMoney } from '../../utils/ad-form';
import { MutedText } from '../ad/ad-parts';
import { useSimilarRents } from '../ad/rent-comparison';
import { roundToPounds } from '../cards/card-text';
import { Chip, MultiChoiceChips, SectionPanel, SegmentedSwitch } from '../ui';
import { useEditor } from './editor-context';
import {
  ChoiceQuestion,
  Question,
  Suggestions,
  toChoices,
  TypedQuestion,
} from './questions';

const MONEY_INPUT = {
  prefix: '£',
  inputMode: 'decimal',
  autoCorrect: false,
} as const;

function describeConversion(rent: Rent): string {
  return rent.period === 'week'
    ? t('editor.rent.asMonthly', { amount: formatPounds(toMonthlyPence(rent)) })
    : t('editor.rent.asWeekly', {
        amount: formatPounds(roundToPounds(toWeeklyPence(rent))),
      });
}

function SimilarRents(): ReactNode {
  const { draft, reading } = useEditor();
  const guide = useSimilarRents({
    ...reading.fields,
    id: draft.id,
    lat: reading.location?.lat ?? null,
    lng: reading.location?.lng ?? null,
  });
  if (!guide) return null;
  return (
    <SectionPanel style={{ gap: 2 }}>
      <Text variant="titleSmall">
        {t('editor.rent.guideTitle', {
          median: formatPounds(roundToPounds(guide.medianPcm)),
        })}
      </Text>
      <MutedText>
        {t('editor.rent.guideBody', {
          low: formatPounds(roundToPounds(guide.lowerQuartilePcm)),
          high: formatPounds(roundToPounds(guide.upperQuartilePcm)),
          count: guide.count,
          radius: t('ad.miles', { count: guide.radiusMiles }),
        })}
      </MutedText>
    </SectionPanel>
  );
}

function DepositQuestion(): ReactNode {
  const { reading, answer } = useEditor();
  const { rent, deposit } = reading.fields;
  const cap =
    rent && getDepositCap({ rent, nation: reading.location?.nation ?? null });
  const shortcuts = [{ pence: 0, label: t('editor.rent.noDeposit') }];
  if (rent && cap !== null) {
    const month = toMonthlyPence(rent);
    const amount = formatPounds(month);
    shortcuts.push(
      month <= cap
        ? { pence: month, label: t('editor.rent.monthDeposit', { amount }) }
        : {
            pence: cap,
            label: t('editor.rent.maxDeposit', { amount: formatPounds(cap) }),
          },
    );
  }

  return (
    <TypedQuestion
      {...MONEY_INPUT}
      name="deposit"
      label={t('editor.rent.deposit')}
      hint={
        cap === null
          ? undefined
          : t('editor.rent.depositCap', { cap: formatPounds(cap) })
      }
    >
      <Suggestions>
        {shortcuts.map(({ pence, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={pence === deposit}
            onPress={() => answer({ deposit: toTypedMoney(pence) })}
          />
        ))}
      </Suggestions>
    </TypedQuestion>
  );
}

export function RentStep(): ReactNode {
  const { draft, reading, answer } = useEditor();
  const { form } = draft;
  const { rent } = reading.fields;
  const money = parseTypedMoney(form.rent);
  // "150pw" overrules the switch, and a tap on the switch then takes the "pw" away.
  const typedWithPeriod = 'pence' in money && money.period ? money : undefined;
  const period = typedWithPeriod?.period ?? form.rentPeriod;

  function choosePeriod(rentPeriod: RentPeriod): void {
    answer({
      rentPeriod,
      ...(typedWithPeriod && { rent: toTypedMoney(typedWithPeriod.pence) }),
    });
  }

  return (
    <>
      <SegmentedSwitch
        label={t('editor.rent.period')}
        options={toChoices(['month', 'week'] as const, (option) =>
          t(`editor.rent.${option}`),
        )}
        value={period}
        onChange={choosePeriod}
      />
      <TypedQuestion
        {...MONEY_INPUT}
        name="rent"
        label={t(
          form.type === 'room' ? 'editor.rent.rent' : 'editor.rent.wholeRent',
        )}
        suffix={t(`labels.rentPeriod.${period}`)}
        hint={rent ? describeConversion(rent) : undefined}
      />
      <SimilarRents />
      <DepositQuestion />
      <ChoiceQuestion
        name="billsIncluded"
        label={t('editor.rent.bills')}
        options={toChoices([true, false], (isAll) =>
          t(isAll ? 'editor.rent.billsAll' : 'editor.rent.billsNotAll'),
        )}
      />
      {form.billsIncluded === false && (
        <>
          <Question name="billsCovered">
            <MultiChoiceChips
              label={t('editor.optional', {
                label: t('editor.rent.billsCovered'),
              })}
              options={toChoices(billSchema.options, (bill) =>
                t(`labels.bill.${bill}`),
              )}
              values={form.billsCovered}
              onChange={(billsCovered) => answer({ billsCovered })}
            />
          </Question>
          <TypedQuestion
            {...MONEY_INPUT}
            name="billsEstimatePcm"
            label={t('editor.optional', {
              label: t('editor.rent.billsEstimate'),
            })}
          />
        </>
      )}
    </>
  );
}
