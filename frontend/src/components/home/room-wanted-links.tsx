import type { Role } from '@flatshare/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../locales';
import { space } from '../../styles';
import { Icon, type IconName, ListRow, SectionPanel } from '../ui';

const ICONS = {
  RoomWanted: 'account-search-outline',
  RoomsWanted: 'account-group-outline',
} satisfies Record<string, IconName>;

const SCREENS: Record<Role, (keyof typeof ICONS)[]> = {
  seeker: ['RoomWanted'],
  advertiser: ['RoomsWanted'],
  both: ['RoomWanted', 'RoomsWanted'],
};

export function RoomWantedLinks({ role }: { role: Role }): ReactNode {
  const navigation = useNavigation();
  return (
    <SectionPanel style={styles.panel}>
      {SCREENS[role].map((screen) => (
        <ListRow
          key={screen}
          icon={ICONS[screen]}
          title={t(`home.actions.${screen}.title`)}
          subtitle={t(`home.actions.${screen}.hint`)}
          trailing={<Icon name="chevron-right" />}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </SectionPanel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: 0, paddingVertical: space.xs },
});
