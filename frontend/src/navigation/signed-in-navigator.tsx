import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { type ComponentType, type ReactNode, useState } from 'react';
import type { ScreenProps, StackParams } from '../route-params';
import { AdScreen } from '../screens/ad';
import { AdEditorScreen } from '../screens/ad-editor';
import { DataSourcesScreen } from '../screens/data-sources';
import { EditProfileScreen } from '../screens/edit-profile';
import { FeedbackScreen } from '../screens/feedback';
import { FiltersScreen } from '../screens/filters';
import { PlacePickerScreen } from '../screens/place-picker';
import { ReportScreen } from '../screens/report';
import { RoomWantedScreen } from '../screens/room-wanted';
import { RoomsWantedScreen } from '../screens/rooms-wanted';
import { SearchScreen } from '../screens/search';
import { ThreadScreen } from '../screens/thread';
import { UpgradeScreen } from '../screens/upgrade';
import { toNavigationTheme, useAppTheme } from '../styles';
import { linking } from './linking';
import { TabNavigator } from './tab-navigator';
import { navigationRef, useBackgroundWork } from './use-background-work';

const Stack = createNativeStackNavigator<StackParams>();

const SCREEN_OPTIONS = {
  headerShown: false,
  // iOS 26 swipes back from anywhere, which would take drags from the rent slider and the drawing pad.
  fullScreenGestureEnabled: false,
};

/** Its gesture libraries are slow to start, so they wait until a photo is opened. */
function loadGallery(): ComponentType<ScreenProps<'Gallery'>> {
  return require('../screens/gallery').GalleryScreen;
}

export function SignedInNavigator(): ReactNode {
  const [canNavigate, setCanNavigate] = useState(false);
  useBackgroundWork({ canNavigate });

  return (
    <NavigationContainer
      ref={navigationRef}
      onReady={() => setCanNavigate(true)}
      linking={linking}
      theme={toNavigationTheme(useAppTheme())}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Ad" component={AdScreen} />
        <Stack.Screen name="AdEditor" component={AdEditorScreen} />
        <Stack.Screen
          name="Filters"
          component={FiltersScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Screen name="Thread" component={ThreadScreen} />
        <Stack.Screen name="Upgrade" component={UpgradeScreen} />
        <Stack.Screen name="Report" component={ReportScreen} />
        <Stack.Screen name="Feedback" component={FeedbackScreen} />
        <Stack.Screen name="RoomWanted" component={RoomWantedScreen} />
        <Stack.Screen name="RoomsWanted" component={RoomsWantedScreen} />
        <Stack.Screen name="EditProfile" component={EditProfileScreen} />
        <Stack.Screen name="DataSources" component={DataSourcesScreen} />
        <Stack.Group screenOptions={{ animation: 'fade' }}>
          <Stack.Screen name="PlacePicker" component={PlacePickerScreen} />
          <Stack.Screen name="Gallery" getComponent={loadGallery} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
