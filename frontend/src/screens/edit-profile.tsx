import type { ReactNode } from 'react';
import {
  ProfileFields,
  RoleField,
  useProfileEditor,
} from '../components/account/profile-form';
import { PrimaryButton, Screen, SectionHeading } from '../components/ui';
import { useFormExit } from '../components/use-form-exit';
import { useProfile } from '../fetch/profile';
import { t } from '../locales';
import { useIsOffline } from '../stores/connection';

export function EditProfileScreen(): ReactNode {
  const editor = useProfileEditor(useProfile().data);
  const isOffline = useIsOffline();
  useFormExit({
    hasChanges: editor.hasChanges,
    doneMessage: editor.isSaved && t('account.profileSaved'),
  });

  return (
    <Screen
      isScrolling
      title={t('account.editProfile')}
      footer={
        <PrimaryButton
          label={t('common.save')}
          isBusy={editor.isSaving}
          isDisabled={isOffline}
          onPress={editor.save}
        />
      }
    >
      <ProfileFields editor={editor} />
      <SectionHeading title={t('account.profile.role')} />
      <RoleField editor={editor} />
    </Screen>
  );
}
