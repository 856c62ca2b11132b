import type { Profile } from '@flatshare/contract';
import {
  createNavigationContainerRef,
  NavigationContainer,
  type ParamListBase,
  type Route,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { render } from '@testing-library/react-native';
import type { ComponentType, ReactElement } from 'react';
import { AppFrame } from '../components/app-frame';
import { setCachedProfile } from '../fetch/profile';
import type { StackParams } from '../route-params';
import { useSessionStore } from '../stores/session';
import { buildProfile } from './account-builders';
import './http';

const Stack = createNativeStackNavigator();

const ROUTES: Record<keyof StackParams, null> = {
  Tabs: null,
  Search: null,
  PlacePicker: null,
  Filters: null,
  Ad: null,
  Gallery: null,
  AdEditor: null,
  Thread: null,
  Upgrade: null,
  Report: null,
  Feedback: null,
  RoomWanted: null,
  RoomsWanted: null,
  EditProfile: null,
  DataSources: null,
};

/**
 * Renders an element, or a screen with its route's params, for a signed-in
 * user. Every other route is blank: `getRoute()` tells where the test went.
 */
export async function renderWithApp(
  subject: ReactElement | ComponentType<never>,
  { params, profile }: { params?: object; profile?: Partial<Profile> } = {},
): Promise<{ getRoute: () => Route<string> | undefined }> {
  useSessionStore.setState({ token: 'test-token' });
  setCachedProfile(buildProfile(profile));
  const navigation = createNavigationContainerRef<ParamListBase>();
  const Subject = (
    typeof subject === 'function' ? subject : () => subject
  ) as ComponentType;

  await render(
    <AppFrame>
      <NavigationContainer ref={navigation}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen
            name="Subject"
            component={Subject}
            initialParams={params}
          />
          {Object.keys(ROUTES).map((name) => (
            <Stack.Screen key={name} name={name}>
              {() => null}
            </Stack.Screen>
          ))}
        </Stack.Navigator>
      </NavigationContainer>
    </AppFrame>,
  );
  return { getRoute: () => navigation.getCurrentRoute() };
}
