import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import {
  CountBadge,
  Icon,
  type IconName,
  PRESSED_OPACITY,
} from '../components/ui';
import { t } from '../locales';
import type { TabParams } from '../route-params';
import { radius, space, useAppTheme } from '../styles';

const ICONS: Record<keyof TabParams, { selected: IconName; idle: IconName }> = {
  Home: { selected: 'home', idle: 'home-outline' },
  Saved: { selected: 'heart', idle: 'heart-outline' },
  Inbox: { selected: 'message-text', idle: 'message-text-outline' },
  MyAds: { selected: 'bullhorn', idle: 'bullhorn-outline' },
  Account: { selected: 'account-circle', idle: 'account-circle-outline' },
};

export function TabBar({
  state,
  descriptors,
  navigation,
  insets,
}: BottomTabBarProps): ReactNode {
  const { colors } = useAppTheme();
  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          paddingBottom: insets.bottom,
          backgroundColor: colors.bar,
          borderColor: colors.outlineVariant,
        },
      ]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof TabParams;
        const isSelected = index === state.index;
        const label = t(`common.tabs.${name}`);
        const count = Number(descriptors[route.key]?.options.tabBarBadge ?? 0);

        function select(): void {
          navigation.emit({
            type: 'tabPress',
            target: route.key,
            canPreventDefault: true,
          });
          if (!isSelected) navigation.navigate(route.name, route.params);
        }

        return (
          <Pressable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={count ? t('common.unreadTab', { label, count }) : label}
            onPress={select}
            style={({ pressed }) => [styles.tab, pressed && styles.pressed]}
          >
            <View
              collapsable={false}
              style={[
                styles.pill,
                isSelected && { backgroundColor: colors.accent },
              ]}
            >
              <Icon
                name={ICONS[name][isSelected ? 'selected' : 'idle']}
                size={22}
                color={isSelected ? colors.onAccent : colors.onSurfaceVariant}
              />
            </View>
            <Text
              variant="labelMedium"
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={
                isSelected
                  ? styles.selected
                  : { color: colors.onSurfaceVariant }
              }
            >
              {label}
            </Text>
            <CountBadge count={count} style={styles.badge} />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: StyleSheet.hairlineWidth },
  tab: { flex: 1, alignItems: 'center', gap: space.xs, paddingVertical: 10 },
  pressed: { opacity: PRESSED_OPACITY },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  badge: { position: 'absolute', top: 7, left: '50%', marginLeft: space.xs },
  selected: { fontWeight: '700' },
});
