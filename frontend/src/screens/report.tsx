import { newReportSchema, reportReasonSchema } from '@flatshare/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import {
  ControlledTextField,
  FieldMessage,
  OptionCards,
  PageIntro,
  PrimaryButton,
  Screen,
  showProblem,
} from '../components/ui';
import { useFormExit } from '../components/use-form-exit';
import { reportAd } from '../fetch/support';
import { t } from '../locales';
import type { ScreenProps } from '../route-params';
import { useIsOffline } from '../stores/connection';

export function ReportScreen({ route }: ScreenProps<'Report'>): ReactNode {
  const isOffline = useIsOffline();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newReportSchema),
    defaultValues: { note: '' },
  });
  const reason = useController({ control, name: 'reason' });
  const sending = useMutation({ mutationFn: reportAd, onError: showProblem });
  useFormExit({
    hasChanges: Boolean(formState.dirtyFields.note),
    doneMessage: sending.isSuccess && t('support.report.sent'),
  });

  return (
    <Screen
      isScrolling
      title={t('support.report.title')}
      footer={
        <>
          <FieldMessage error={reason.fieldState.error?.message} />
          <PrimaryButton
            label={t('support.report.send')}
            isBusy={sending.isPending}
            isDisabled={isOffline}
            onPress={handleSubmit((report) =>
              sending.mutate({ adId: route.params.adId, report }),
            )}
          />
        </>
      }
    >
      <PageIntro
        title={t('support.report.headline')}
        message={t('support.report.intro')}
      />
      <OptionCards
        label={t('support.report.reason')}
        options={reportReasonSchema.options.map((value) => ({
          value,
          label: t(`support.report.reasons.${value}`),
          detail: t(`support.report.reasonDetails.${value}`),
        }))}
        value={reason.field.value}
        onChange={reason.field.onChange}
      />
      <ControlledTextField
        control={control}
        name="note"
        label={t('support.report.note')}
        hint={t('common.optional')}
        multiline
        countTo={2000}
      />
    </Screen>
  );
}
