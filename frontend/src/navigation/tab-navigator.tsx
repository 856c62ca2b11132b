import {
  type BottomTabBarProps,
  createBottomTabNavigator,
} from '@react-navigation/bottom-tabs';
import type { ReactNode } from 'react';
import { useUnreadTotal } from '../fetch/conversations';
import type { TabParams } from '../route-params';
import { AccountScreen } from '../screens/account';
import { HomeScreen } from '../screens/home';
import { InboxScreen } from '../screens/inbox';
import { MyAdsScreen } from '../screens/my-ads';
import { SavedScreen } from '../screens/saved';
import { TabBar } from './tab-bar';

const Tabs = createBottomTabNavigator<TabParams>();

function renderTabBar(props: BottomTabBarProps): ReactNode {
  return <TabBar {...props} />;
}

export function TabNavigator(): ReactNode {
  const unreadTotal = useUnreadTotal();
  return (
    <Tabs.Navigator
      tabBar={renderTabBar}
      screenOptions={{ headerShown: false }}
    >
      <Tabs.Screen name="Home" component={HomeScreen} />
      <Tabs.Screen name="Saved" component={SavedScreen} />
      <Tabs.Screen
        name="Inbox"
        component={InboxScreen}
        options={{ tabBarBadge: unreadTotal }}
      />
      <Tabs.Screen name="MyAds" component={MyAdsScreen} />
      <Tabs.Screen name="Account" component={AccountScreen} />
    </Tabs.Navigator>
  );
}
