import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from 'react-native-paper';
import {
  LocationRow,
  NotificationToggles,
} from '../components/account/device-settings';
import { PersonSummary } from '../components/account/person-summary';
import {
  askToConfirm,
  Icon,
  IconAction,
  ListRow,
  Screen,
  SectionPanel,
  showProblem,
} from '../components/ui';
import { requestDeletion, signOut } from '../fetch/auth';
import { useProfile } from '../fetch/profile';
import { APP_VERSION } from '../fetch/support';
import { t } from '../locales';
import type { TabProps } from '../route-params';
import { useIsOffline } from '../stores/connection';
import { space, useAppTheme } from '../styles';
import { showToast } from '../utils/toast';

function LeavingRows({
  profileId,
  email,
}: {
  profileId: string;
  email: string;
}): ReactNode {
  const isOffline = useIsOffline();
  const deletion = useMutation({
    mutationFn: requestDeletion,
    onSuccess: () => showToast({ message: t('account.deletion.requested') }),
    onError: showProblem,
  });

  async function askToSignOut(): Promise<void> {
    const isConfirmed = await askToConfirm({
      title: t('account.signOutTitle'),
      message: t('account.signOutMessage'),
      confirmLabel: t('account.signOut'),
    });
    if (isConfirmed) await signOut();
  }

  async function askToDelete(): Promise<void> {
    const isConfirmed = await askToConfirm({
      title: t('account.deletion.title'),
      message: t('account.deletion.message'),
      confirmLabel: t('account.deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(profileId);
  }

  return (
    <SectionPanel style={styles.rows}>
      <ListRow
        icon="logout"
        title={t('account.signOut')}
        subtitle={email}
        onPress={askToSignOut}
      />
      <ListRow
        isDestructive
        icon="delete-outline"
        title={t('account.deletion.request')}
        isDisabled={isOffline || deletion.isPending}
        onPress={askToDelete}
      />
    </SectionPanel>
  );
}

export function AccountScreen({ navigation }: TabProps<'Account'>): ReactNode {
  const { colors } = useAppTheme();
  const profile = useProfile().data;
  if (!profile) return null;
  const chevron = <Icon name="chevron-right" />;

  return (
    <Screen isScrolling title={t('account.title')}>
      <PersonSummary person={profile}>
        <IconAction
          icon="pencil-outline"
          label={t('account.editProfile')}
          color={colors.onPrimaryContainer}
          onPress={() => navigation.navigate('EditProfile')}
          style={{ backgroundColor: colors.primaryContainer }}
        />
      </PersonSummary>
      <SectionPanel style={styles.rows}>
        <ListRow
          icon="lightning-bolt-outline"
          title={t(
            profile.plan === 'premium' ? 'account.premium' : 'account.upgrade',
          )}
          subtitle={t('account.upgradeDetail')}
          trailing={chevron}
          onPress={() => navigation.navigate('Upgrade')}
        />
        <ListRow
          icon="account-search-outline"
          title={t('roomWanted.title')}
          subtitle={t('account.roomWantedDetail')}
          trailing={chevron}
          onPress={() => navigation.navigate('RoomWanted')}
        />
      </SectionPanel>
      <NotificationToggles saved={profile.notifications} />
      <SectionPanel title={t('account.more')} style={styles.rows}>
        <LocationRow />
        <ListRow
          icon="database-outline"
          title={t('sources.title')}
          trailing={chevron}
          onPress={() => navigation.navigate('DataSources')}
        />
        <ListRow
          icon="lifebuoy"
          title={t('account.support')}
          trailing={chevron}
          onPress={() => navigation.navigate('Feedback')}
        />
      </SectionPanel>
      <LeavingRows profileId={profile.id} email={profile.email} />
      <Text
        variant="bodySmall"
        style={[styles.version, { color: colors.onSurfaceVariant }]}
      >
        {t('account.version', { version: APP_VERSION })}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  rows: { gap: space.xs },
  version: { textAlign: 'center' },
});
