import {
  ageBandSchema,
  occupationSchema,
  type Profile,
  type ProfileInput,
  profileInputSchema,
  type Role,
  roleSchema,
} from '@flatshare/contract';
import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import {
  useController,
  useForm,
  type UseFormReturn,
  useWatch,
} from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import type { z } from 'zod';
import { type PhotoChange, saveProfile } from '../../fetch/profile';
import { t } from '../../locales';
import { space } from '../../styles';
import { pickOnePhoto } from '../pick-one-photo';
import {
  Avatar,
  ControlledChoiceChips,
  ControlledTextField,
  type IconName,
  OptionCards,
  showProblem,
  TextButton,
} from '../ui';

type ProfileEditor = {
  form: UseFormReturn<
    z.input<typeof profileInputSchema>,
    unknown,
    ProfileInput
  >;
  photoUrl: string | null;
  setPhoto: (photo: PhotoChange) => void;
  hasChanges: boolean;
  isSaving: boolean;
  isSaved: boolean;
  save: () => void;
};

export function useProfileEditor(profile: Profile | undefined): ProfileEditor {
  const [photo, setPhoto] = useState<PhotoChange>();
  const form = useForm({
    resolver: zodResolver(profileInputSchema),
    defaultValues: {
      displayName: profile?.displayName ?? '',
      about: profile?.about ?? '',
      ageBand: profile?.ageBand ?? undefined,
      occupation: profile?.occupation ?? undefined,
      smoker: profile?.smoker ?? undefined,
      role: profile?.isOnboarded ? profile.role : 'seeker',
    },
  });
  const saving = useMutation({ mutationFn: saveProfile, onError: showProblem });
  return {
    form,
    photoUrl: photo === undefined ? (profile?.photoUrl ?? null) : photo,
    setPhoto,
    hasChanges: form.formState.isDirty || photo !== undefined,
    isSaving: saving.isPending,
    isSaved: saving.isSuccess,
    save: form.handleSubmit((input) => saving.mutate({ input, photo })),
  };
}

export function ProfileFields({
  editor,
}: {
  editor: ProfileEditor;
}): ReactNode {
  const {
    form: { control },
    photoUrl,
    setPhoto,
  } = editor;
  const name = useWatch({ control, name: 'displayName' });

  async function choosePhoto(): Promise<void> {
    const uri = await pickOnePhoto();
    if (uri) setPhoto(uri);
  }

  return (
    <>
      <View style={styles.photo}>
        <Avatar name={name} photoUrl={photoUrl} size={72} />
        <View style={styles.photoActions}>
          <TextButton
            icon="camera-outline"
            label={t(
              photoUrl
                ? 'account.profile.changePhoto'
                : 'account.profile.addPhoto',
            )}
            onPress={choosePhoto}
          />
          {photoUrl && (
            <TextButton
              icon="close"
              label={t('account.profile.removePhoto')}
              onPress={() => setPhoto(null)}
            />
          )}
        </View>
      </View>
      <ControlledTextField
        control={control}
        name="displayName"
        label={t('account.profile.displayName')}
        autoComplete="given-name"
        autoCapitalize="words"
      />
      <ControlledChoiceChips
        control={control}
        name="ageBand"
        label={t('account.profile.ageBand')}
        options={ageBandSchema.options.map((value) => ({
          value,
          label: value,
        }))}
      />
      <ControlledChoiceChips
        control={control}
        name="occupation"
        label={t('account.profile.occupation')}
        options={occupationSchema.options.map((value) => ({
          value,
          label: t(`labels.occupation.${value}`),
        }))}
      />
      <ControlledChoiceChips
        control={control}
        name="smoker"
        label={t('account.profile.smoker')}
        options={[
          { value: false, label: t('common.no') },
          { value: true, label: t('common.yes') },
        ]}
      />
      <ControlledTextField
        control={control}
        name="about"
        label={t('account.profile.about')}
        hint={t('account.profile.aboutHint')}
        multiline
        countTo={500}
      />
    </>
  );
}

const ROLE_ICONS: Record<Role, IconName> = {
  seeker: 'home-search-outline',
  advertiser: 'key-outline',
  both: 'swap-horizontal',
};

export function RoleField({ editor }: { editor: ProfileEditor }): ReactNode {
  const { field } = useController({
    control: editor.form.control,
    name: 'role',
  });
  return (
    <OptionCards
      label={t('account.profile.role')}
      options={roleSchema.options.map((value) => ({
        value,
        icon: ROLE_ICONS[value],
        label: t(`account.role.${value}`),
        detail: t(`account.roleDetail.${value}`),
      }))}
      value={field.value}
      onChange={field.onChange}
    />
  );
}

const styles = StyleSheet.create({
  photo: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  photoActions: { flex: 1, alignItems: 'flex-start' },
});
