import type {
  NotificationSettings,
  Profile,
  ProfileInput,
} from '@flatshare/contract';
import {
  queryOptions,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { api, postPhoto } from './client';
import { KEEP_OFFLINE_FIRST, queryClient } from './query-client';

const profileQuery = queryOptions({
  ...KEEP_OFFLINE_FIRST,
  queryKey: ['profile'],
  queryFn: async () => (await api.get<Profile>('profile')).data,
});

export function useProfile(): UseQueryResult<Profile> {
  return useQuery(profileQuery);
}

export function getCachedProfile(): Profile | undefined {
  return queryClient.getQueryData(profileQuery.queryKey);
}

export function setCachedProfile(profile: Profile): void {
  queryClient.setQueryData(profileQuery.queryKey, profile);
}

/** A new photo's file, null to remove the photo, or undefined to leave it. */
export type PhotoChange = string | null | undefined;

export async function saveProfile({
  input,
  photo,
}: {
  input: ProfileInput;
  photo: PhotoChange;
}): Promise<void> {
  // The photo goes first, because saving the rest is what ends onboarding.
  if (photo) await postPhoto({ path: 'profile/photo', uri: photo });
  if (photo === null) await api.delete('profile/photo');
  setCachedProfile((await api.put<Profile>('profile', input)).data);
}

export async function saveNotificationSettings(
  settings: NotificationSettings,
): Promise<void> {
  await api.put('profile/notifications', settings);
  queryClient.setQueryData(
    profileQuery.queryKey,
    (profile) => profile && { ...profile, notifications: settings },
  );
}
