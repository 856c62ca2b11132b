import { codeRequestSchema, tokenRequestSchema } from '@flatshare/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { StreetScene } from '../components/account/street-scene';
import {
  ControlledTextField,
  PageIntro,
  PrimaryButton,
  Screen,
  showProblem,
  TextButton,
} from '../components/ui';
import { requestCode, signIn } from '../fetch/auth';
import { toApiProblem } from '../fetch/client';
import { t } from '../locales';
import { space, useAppTheme, useColumnWidth, useIsStacked } from '../styles';
import { showToast } from '../utils/toast';

function Hero(): ReactNode {
  const { colors } = useAppTheme();
  const { top } = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isStacked = useIsStacked();
  const sceneHeight = Math.min(useColumnWidth() * 0.615, height * 0.3);
  return (
    <View
      style={[
        styles.hero,
        {
          paddingTop: top + space.xl,
          backgroundColor: colors.primaryContainer,
        },
      ]}
    >
      <View style={styles.words}>
        <Text
          variant="titleMedium"
          style={[styles.name, { color: colors.onPrimaryContainer }]}
        >
          {t('common.appName')}
        </Text>
        <PageIntro
          isLarge
          title={t('welcome.headline')}
          message={t('welcome.pitch')}
        />
      </View>
      {/* With large text, the picture would push the field off the screen. */}
      {isStacked ? <View /> : <StreetScene height={sceneHeight} />}
    </View>
  );
}

function EmailStep({
  email,
  onCodeSent,
}: {
  email: string;
  onCodeSent: (email: string) => void;
}): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(codeRequestSchema),
    defaultValues: { email },
  });
  const request = useMutation({
    mutationFn: requestCode,
    onSuccess: (_reply, sent) => onCodeSent(sent.email),
  });
  const submit = handleSubmit((values) => request.mutate(values));

  return (
    <Screen
      isScrolling
      header={null}
      footer={
        <PrimaryButton
          label={t('welcome.sendCode')}
          isBusy={request.isPending}
          onPress={submit}
        />
      }
    >
      <Hero />
      <ControlledTextField
        control={control}
        name="email"
        label={t('welcome.email')}
        hint={t('welcome.emailHint')}
        error={request.error ? toApiProblem(request.error).message : undefined}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}

function CodeStep({
  email,
  onBack,
}: {
  email: string;
  onBack: () => void;
}): ReactNode {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(tokenRequestSchema),
    defaultValues: { email, code: '' },
  });
  const attempt = useMutation({ mutationFn: signIn });
  const resend = useMutation({
    mutationFn: requestCode,
    onSuccess: () => showToast({ message: t('welcome.resent') }),
    onError: showProblem,
  });
  const submit = handleSubmit((values) => attempt.mutate(values));

  return (
    <Screen
      isScrolling
      onBack={onBack}
      footer={
        <PrimaryButton
          label={t('welcome.signIn')}
          isBusy={attempt.isPending}
          onPress={submit}
        />
      }
    >
      <PageIntro
        title={t('welcome.codeTitle')}
        message={t('welcome.codeSent', { email })}
      />
      <ControlledTextField
        control={control}
        name="code"
        label={t('welcome.code')}
        error={attempt.error ? toApiProblem(attempt.error).message : undefined}
        autoFocus
        inputMode="numeric"
        autoComplete="one-time-code"
        contentStyle={styles.code}
        onSubmitEditing={() => submit()}
      />
      <TextButton
        label={t('welcome.resend')}
        isBusy={resend.isPending}
        onPress={() => resend.mutate({ email })}
      />
    </Screen>
  );
}

export function WelcomeScreen(): ReactNode {
  const [{ email, isCodeSent }, setProgress] = useState({
    email: '',
    isCodeSent: false,
  });
  return isCodeSent ? (
    <CodeStep
      email={email}
      onBack={() => setProgress({ email, isCodeSent: false })}
    />
  ) : (
    <EmailStep
      email={email}
      onCodeSent={(sentTo) => setProgress({ email: sentTo, isCodeSent: true })}
    />
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: space.sm,
    marginHorizontal: -space.lg,
    marginTop: -space.sm,
  },
  words: { gap: space.lg, paddingHorizontal: space.lg },
  name: { fontWeight: '700' },
  code: { fontSize: 22, letterSpacing: 6 },
});
