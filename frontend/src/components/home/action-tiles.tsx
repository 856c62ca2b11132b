import type { Role } from '@flatshare/contract';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import { space, useAppTheme } from '../../styles';
import { Icon, type IconName, PressableCard } from '../ui';

const ICONS = {
  AdEditor: 'home-plus-outline',
  RoomWanted: 'account-search-outline',
  RoomsWanted: 'account-group-outline',
} satisfies Record<string, IconName>;

/** A role changes only the order and what is offered second. */
const ACTIONS: Record<Role, (keyof typeof ICONS)[]> = {
  seeker: ['RoomWanted', 'AdEditor'],
  advertiser: ['AdEditor', 'RoomsWanted'],
  both: ['AdEditor', 'RoomWanted'],
};

export function ActionTiles({ role }: { role: Role }): ReactNode {
  const { colors } = useAppTheme();
  const navigation = useNavigation();
  return (
    <View style={styles.tiles}>
      {ACTIONS[role].map((screen) => (
        <PressableCard
          key={screen}
          label={t(`home.actions.${screen}.title`)}
          onPress={() => navigation.navigate(screen)}
          style={styles.tile}
        >
          <View style={styles.content}>
            <Icon name={ICONS[screen]} size={28} color={colors.accent} />
            <Text variant="titleMedium">
              {t(`home.actions.${screen}.title`)}
            </Text>
            <Text
              variant="bodySmall"
              style={{ color: colors.onSurfaceVariant }}
            >
              {t(`home.actions.${screen}.hint`)}
            </Text>
          </View>
        </PressableCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', gap: space.md },
  tile: { flex: 1 },
  content: { gap: 2, padding: space.md },
});
