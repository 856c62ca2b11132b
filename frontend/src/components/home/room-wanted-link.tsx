import type { Role } from '@flatshare/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../locales';
import { space } from '../../styles';
import { Icon, ListRow, SectionPanel } from '../ui';

/** An advertiser is led to other people's posts, and anyone else to their own. */
export function RoomWantedLink({ role }: { role: Role }): ReactNode {
  const navigation = useNavigation();
  const isAdvertiser = role === 'advertiser';
  const screen = isAdvertiser ? 'RoomsWanted' : 'RoomWanted';
  return (
    <SectionPanel style={styles.panel}>
      <ListRow
        icon={isAdvertiser ? 'account-group-outline' : 'account-search-outline'}
        title={t(`home.actions.${screen}.title`)}
        subtitle={t(`home.actions.${screen}.hint`)}
        trailing={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate(screen)}
      />
    </SectionPanel>
  );
}

const styles = StyleSheet.create({ panel: { paddingVertical: space.xs } });
