import { type ReactNode, useState } from 'react';
import {
  ProfileFields,
  RoleField,
  useProfileEditor,
} from '../components/account/profile-form';
import { PageIntro, PrimaryButton, Screen, TextButton } from '../components/ui';
import { signOut } from '../fetch/auth';
import { useProfile } from '../fetch/profile';
import { t } from '../locales';

export function OnboardingScreen(): ReactNode {
  const editor = useProfileEditor(useProfile().data);
  const [isOnRoleStep, setIsOnRoleStep] = useState(false);

  if (isOnRoleStep) {
    return (
      <Screen
        key="role"
        isScrolling
        title={t('welcome.onboarding.step', { step: 2 })}
        onBack={() => setIsOnRoleStep(false)}
        footer={
          <PrimaryButton
            label={t('welcome.onboarding.finish')}
            isBusy={editor.isSaving}
            onPress={editor.save}
          />
        }
      >
        <PageIntro
          title={t('account.profile.role')}
          message={t('welcome.onboarding.roleIntro')}
        />
        <RoleField editor={editor} />
      </Screen>
    );
  }

  return (
    <Screen
      isScrolling
      title={t('welcome.onboarding.step', { step: 1 })}
      onBack={null}
      footer={
        <PrimaryButton
          label={t('common.next')}
          onPress={editor.form.handleSubmit(() => setIsOnRoleStep(true))}
        />
      }
    >
      <PageIntro
        title={t('welcome.onboarding.aboutTitle')}
        message={t('welcome.onboarding.aboutIntro')}
      />
      <ProfileFields editor={editor} />
      <TextButton
        label={t('welcome.onboarding.otherAddress')}
        onPress={signOut}
      />
    </Screen>
  );
}
