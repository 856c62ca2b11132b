import { feedbackCategorySchema, newFeedbackSchema } from '@flatshare/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { pickOnePhoto } from '../components/pick-one-photo';
import {
  ControlledChoiceChips,
  ControlledTextField,
  ListRow,
  PageIntro,
  PrimaryButton,
  Screen,
  showProblem,
  TextButton,
} from '../components/ui';
import { useFormExit } from '../components/use-form-exit';
import { useProfile } from '../fetch/profile';
import { sendFeedback } from '../fetch/support';
import { t } from '../locales';
import { useIsOffline } from '../stores/connection';
import { radius, space } from '../styles';

export function FeedbackScreen(): ReactNode {
  const email = useProfile().data?.email ?? '';
  const isOffline = useIsOffline();
  const [screenshot, setScreenshot] = useState<string>();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(newFeedbackSchema),
    defaultValues: { category: 'other' as const, body: '' },
  });
  const sending = useMutation({
    mutationFn: sendFeedback,
    onError: showProblem,
  });
  useFormExit({
    hasChanges: Boolean(formState.dirtyFields.body),
    doneMessage:
      sending.isSuccess &&
      t(
        sending.data.isScreenshotLost
          ? 'support.feedback.sentWithoutScreenshot'
          : 'support.feedback.sent',
      ),
  });

  return (
    <Screen
      isScrolling
      title={t('support.feedback.title')}
      footer={
        <PrimaryButton
          label={t('support.feedback.send')}
          isBusy={sending.isPending}
          isDisabled={isOffline}
          onPress={handleSubmit((feedback) =>
            sending.mutate({ feedback, screenshot }),
          )}
        />
      }
    >
      <PageIntro
        title={t('support.feedback.headline')}
        message={t('support.feedback.intro', { email })}
      />
      <ControlledChoiceChips
        control={control}
        name="category"
        label={t('support.feedback.category')}
        options={feedbackCategorySchema.options.map((value) => ({
          value,
          label: t(`support.feedback.categories.${value}`),
        }))}
      />
      <ControlledTextField
        control={control}
        name="body"
        label={t('support.feedback.body')}
        multiline
        countTo={2000}
      />
      {screenshot ? (
        <View style={styles.attachment}>
          <Image
            accessible
            accessibilityLabel={t('support.feedback.screenshot')}
            source={screenshot}
            style={styles.screenshot}
          />
          <TextButton
            icon="close"
            label={t('support.feedback.removeScreenshot')}
            onPress={() => setScreenshot(undefined)}
          />
        </View>
      ) : (
        <ListRow
          icon="image-plus-outline"
          title={t('support.feedback.addScreenshot')}
          subtitle={t('support.feedback.screenshotHint')}
          onPress={async () => setScreenshot(await pickOnePhoto())}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  attachment: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  screenshot: { width: 72, height: 120, borderRadius: radius.panel },
});
