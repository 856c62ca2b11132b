import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { OnboardingScreen } from '../screens/onboarding';
import { WelcomeScreen } from '../screens/welcome';
import { toNavigationTheme, useAppTheme } from '../styles';

const Stack = createNativeStackNavigator<{
  Welcome: undefined;
  Onboarding: undefined;
}>();

/** Handles no links, so one opened now is still there for the signed-in navigator. */
export function SignedOutNavigator({
  isOnboarding = false,
}: {
  isOnboarding?: boolean;
}): ReactNode {
  return (
    <NavigationContainer
      theme={toNavigationTheme(useAppTheme())}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isOnboarding ? (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        ) : (
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
