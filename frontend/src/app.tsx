import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect, useState } from 'react';
import { AppFrame } from './components/app-frame';
import { CrashBoundary } from './components/crash-boundary';
import { watchLinks } from './device/opening-link';
import { watchConnection } from './fetch/connection';
import { restoreKeptQueries } from './fetch/query-client';
import { RootNavigator } from './navigation/root-navigator';
import { restoreSession } from './stores/session';
import { loadFonts } from './styles/fonts';

void SplashScreen.preventAutoHideAsync();
watchConnection();

// The app opens even if one of these fails: signed out, uncached or in the system's font.
const startUp = Promise.allSettled([
  restoreSession(),
  restoreKeptQueries(),
  loadFonts(),
]);

export function App(): ReactNode {
  const [isReady, setIsReady] = useState(false);
  useEffect(watchLinks, []);
  useEffect(() => {
    void startUp.then(() => {
      setIsReady(true);
      SplashScreen.hide();
    });
  }, []);
  if (!isReady) return null;

  return (
    <AppFrame>
      <StatusBar style="auto" />
      <CrashBoundary>
        <RootNavigator />
      </CrashBoundary>
    </AppFrame>
  );
}
