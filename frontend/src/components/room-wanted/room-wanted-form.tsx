import {
  MAX_AREAS,
  parseTypedMoney,
  type RoomWanted,
  roomWantedInputSchema,
  type SearchArea,
  toMonthlyPence,
} from '@flatshare/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { z } from 'zod';
import { pushService } from '../../device/push';
import { saveRoomWanted, withdrawRoomWanted } from '../../fetch/room-wanted';
import { t } from '../../locales';
import { useIsOffline } from '../../stores/connection';
import { useAppTheme } from '../../styles';
import { toCalendarDate } from '../../utils/dates';
import {
  askToConfirm,
  Chip,
  ChipGroup,
  ControlledChoiceChips,
  ControlledTextField,
  DateField,
  PageIntro,
  PrimaryButton,
  Screen,
  showProblem,
  TextButton,
} from '../ui';
import { useFormExit } from '../use-form-exit';
import { AreaSheet } from './area-sheet';

const STAY_CHOICES = [null, 3, 6, 12, 24];

const formSchema = roomWantedInputSchema.extend({
  budgetPcm: z
    .string()
    .transform((typed, context) => {
      const money = parseTypedMoney(typed);
      if ('pence' in money)
        return toMonthlyPence({ period: 'month', ...money });
      context.addIssue(money.problem);
      return z.NEVER;
    })
    .pipe(roomWantedInputSchema.shape.budgetPcm),
});

function describeStay(months: number | null): string {
  return months === null
    ? t('roomWanted.anyStay')
    : t('roomWanted.months', { count: months });
}

function AreasField({
  areas,
  onChange,
  error,
}: {
  areas: z.input<typeof formSchema>['areas'];
  onChange: (areas: z.input<typeof formSchema>['areas']) => void;
  error?: string;
}): ReactNode {
  const [isPicking, setIsPicking] = useState(false);

  function add(area: SearchArea): void {
    onChange([...areas.filter(({ label }) => label !== area.label), area]);
  }

  return (
    <>
      <ChipGroup label={t('roomWanted.areas')} error={error}>
        {areas.map((area) => (
          <Chip
            key={area.label}
            isSelected
            label={area.label ?? ''}
            onRemove={() => onChange(areas.filter((other) => other !== area))}
          />
        ))}
        {areas.length < MAX_AREAS && (
          <Chip
            icon="plus"
            label={t('roomWanted.addArea')}
            onPress={() => setIsPicking(true)}
          />
        )}
      </ChipGroup>
      <AreaSheet
        isOpen={isPicking}
        onClose={() => setIsPicking(false)}
        onPick={add}
      />
    </>
  );
}

export function RoomWantedForm({
  posted,
}: {
  posted: RoomWanted | null;
}): ReactNode {
  const { colors } = useAppTheme();
  const isOffline = useIsOffline();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: {
      areas: posted?.areas ?? [],
      budgetPcm: posted ? String(posted.budgetPcm / 100) : '',
      moveIn: posted?.moveIn ?? toCalendarDate(new Date()),
      stayMonths: posted?.stayMonths ?? null,
      text: posted?.text ?? '',
    },
  });
  const saving = useMutation({
    mutationFn: saveRoomWanted,
    onSuccess: () => void pushService.register(),
    onError: showProblem,
  });
  const withdrawal = useMutation({
    mutationFn: withdrawRoomWanted,
    onError: showProblem,
  });
  useFormExit({
    hasChanges: formState.isDirty,
    doneMessage:
      (saving.isSuccess && t('roomWanted.saved')) ||
      (withdrawal.isSuccess && t('roomWanted.withdrawn')),
  });

  async function askToWithdraw(): Promise<void> {
    const isConfirmed = await askToConfirm({
      title: t('roomWanted.withdrawTitle'),
      message: t('roomWanted.withdrawMessage'),
      confirmLabel: t('roomWanted.withdraw'),
      isDestructive: true,
    });
    if (isConfirmed) withdrawal.mutate();
  }

  return (
    <Screen
      isScrolling
      title={t('roomWanted.title')}
      footer={
        <PrimaryButton
          label={t(posted ? 'common.save' : 'roomWanted.post')}
          isBusy={saving.isPending}
          isDisabled={isOffline}
          onPress={handleSubmit((input) => saving.mutate(input))}
        />
      }
    >
      <PageIntro
        title={t('roomWanted.headline')}
        message={t('roomWanted.intro')}
      />
      <Controller
        control={control}
        name="areas"
        render={({ field, fieldState }) => (
          <AreasField
            areas={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <ControlledTextField
        control={control}
        name="budgetPcm"
        label={t('roomWanted.budget')}
        prefix="£"
        inputMode="decimal"
      />
      <Controller
        control={control}
        name="moveIn"
        render={({ field, fieldState }) => (
          <DateField
            label={t('roomWanted.moveIn')}
            value={field.value}
            onChange={field.onChange}
            error={fieldState.error?.message}
          />
        )}
      />
      <ControlledChoiceChips
        control={control}
        name="stayMonths"
        label={t('roomWanted.stay')}
        options={STAY_CHOICES.map((value) => ({
          value,
          label: describeStay(value),
        }))}
      />
      <ControlledTextField
        control={control}
        name="text"
        label={t('roomWanted.text')}
        multiline
        countTo={1000}
      />
      {posted && (
        <TextButton
          icon="delete-outline"
          label={t('roomWanted.withdraw')}
          color={colors.error}
          isBusy={withdrawal.isPending}
          isDisabled={isOffline}
          onPress={askToWithdraw}
        />
      )}
    </Screen>
  );
}
