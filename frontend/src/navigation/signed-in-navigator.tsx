import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { useMarksSync } from '../fetch/marks';
import { useDraftSync } from '../fetch/draft-sync';
import type { StackParams } from '../route-params';
import { AdScreen } from '../screens/ad';
import { AdEditorScreen } from '../screens/ad-editor';
import { FiltersScreen } from '../screens/filters';
import { GalleryScreen } from '../screens/gallery';
import { PlacePickerScreen } from '../screens/place-picker';
import { SearchScreen } from '../screens/search';
import { toNavigationTheme, useAppTheme } from '../styles';
import { linking } from './linking';
import { TabNavigator } from './tab-navigator';

const Stack = createNativeStackNavigator<StackParams>();

export function SignedInNavigator(): ReactNode {
  useDraftSync();
  useMarksSync();
  return (
    <NavigationContainer
      linking={linking}
      theme={toNavigationTheme(useAppTheme())}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="Search" component={SearchScreen} />
        <Stack.Screen name="Ad" component={AdScreen} />
        <Stack.Screen name="AdEditor" component={AdEditorScreen} />
        <Stack.Screen
          name="Filters"
          component={FiltersScreen}
          options={{ animation: 'slide_from_bottom' }}
        />
        <Stack.Group screenOptions={{ animation: 'fade' }}>
          <Stack.Screen name="PlacePicker" component={PlacePickerScreen} />
          <Stack.Screen name="Gallery" component={GalleryScreen} />
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
