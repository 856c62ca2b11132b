import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { t } from '../../locales';
import { radius, space, useAppTheme } from '../../styles';
import { Icon, PressableCard } from '../ui';

export function SearchBar({ onPress }: { onPress: () => void }): ReactNode {
  const { colors } = useAppTheme();
  return (
    <PressableCard onPress={onPress}>
      <View style={styles.bar}>
        <View style={[styles.tile, { backgroundColor: colors.accentFill }]}>
          <Icon name="magnify" size={26} color={colors.onAccent} />
        </View>
        <View style={styles.text}>
          <Text variant="titleMedium">{t('home.search')}</Text>
          <Text variant="bodyMedium" style={{ color: colors.onSurfaceVariant }}>
            {t('home.searchHint')}
          </Text>
        </View>
      </View>
    </PressableCard>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 10,
  },
  tile: { padding: 11, borderRadius: radius.segment },
  text: { flex: 1 },
});
