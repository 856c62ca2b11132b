import type { NotificationSettings } from '@flatshare/contract';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Linking, Platform, View } from 'react-native';
import { askForLocation, useLocationPermission } from '../../device/location';
import { pushService } from '../../device/push';
import { saveNotificationSettings } from '../../fetch/profile';
import { t } from '../../locales';
import { useIsOffline } from '../../stores/connection';
import { showToast } from '../../utils/toast';
import {
  FieldMessage,
  ListRow,
  SectionPanel,
  showProblem,
  SwitchRow,
} from '../ui';

const TOGGLES = ['messages', 'savedSearches', 'staleAds'] as const;

function pointToSettings(message: string): void {
  const action = {
    label: t('account.openSettings'),
    onPress: () => Linking.openSettings(),
  };
  showToast({ message, action: Platform.OS === 'web' ? undefined : action });
}

export function NotificationToggles({
  saved,
}: {
  saved: NotificationSettings;
}): ReactNode {
  const isOffline = useIsOffline();
  const saving = useMutation({
    mutationFn: saveNotificationSettings,
    scope: { id: 'notification-settings' },
    onError: showProblem,
  });
  const settings = saving.isPending ? saving.variables : saved;

  async function toggle(
    name: keyof NotificationSettings,
    isOn: boolean,
  ): Promise<void> {
    saving.mutate({ ...settings, [name]: isOn });
    if (isOn && !(await pushService.register()))
      pointToSettings(t('account.notifications.denied'));
  }

  return (
    <SectionPanel title={t('account.notifications.title')}>
      <View>
        {TOGGLES.map((name) => (
          <SwitchRow
            key={name}
            label={t(`account.notifications.${name}`)}
            value={settings[name]}
            isDisabled={isOffline}
            onChange={(isOn) => toggle(name, isOn)}
          />
        ))}
        <FieldMessage hint={t('account.notifications.hint')} />
      </View>
    </SectionPanel>
  );
}

export function LocationRow(): ReactNode {
  const permission = useLocationPermission() ?? 'undetermined';

  async function tryAgain(): Promise<void> {
    if ((await askForLocation()) === 'granted')
      showToast({ message: t('account.location.allowed') });
    else pointToSettings(t('account.location.stillDenied'));
  }

  return (
    <ListRow
      icon="crosshairs-gps"
      title={t('account.location.title')}
      subtitle={t(`account.location.${permission}`)}
      onPress={permission === 'granted' ? undefined : tryAgain}
    />
  );
}
