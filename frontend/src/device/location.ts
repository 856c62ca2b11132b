import type { Point } from '@flatshare/contract';
import * as Location from 'expo-location';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

export const POSITION_TIMEOUT_MS = 10_000;
const RECENT_FIX_MS = 5 * 60_000;

/** `blocked` is a denial that only the system's settings can undo. */
export type LocationPermission =
  'undetermined' | 'granted' | 'denied' | 'blocked';

type LocationResult =
  { outcome: 'found'; point: Point } | { outcome: 'denied' | 'unavailable' };

const permissionListeners = new Set<(latest: LocationPermission) => void>();

function publishPermission({
  status,
  canAskAgain,
}: Location.PermissionResponse): LocationPermission {
  const permission = status === 'denied' && !canAskAgain ? 'blocked' : status;
  for (const listener of permissionListeners) listener(permission);
  return permission;
}

/** Never prompts. */
async function readPermission(): Promise<void> {
  // A browser with no Permissions API throws, and cannot be asked either.
  publishPermission(
    await Location.getForegroundPermissionsAsync().catch(() => ({
      status: Location.PermissionStatus.DENIED,
      granted: false,
      canAskAgain: false,
      expires: 0,
    })),
  );
}

/** Undefined until read. It is read again on returning to the app, which may be from its settings. */
export function useLocationPermission(): LocationPermission | undefined {
  const [permission, setPermission] = useState<LocationPermission>();
  useEffect(() => {
    permissionListeners.add(setPermission);
    void readPermission();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void readPermission();
    });
    return () => {
      permissionListeners.delete(setPermission);
      subscription.remove();
    };
  }, []);
  return permission;
}

/** Shows the system's prompt if it is still willing to. Call it only from a tap. */
export async function askForLocation(): Promise<LocationPermission> {
  return Location.requestForegroundPermissionsAsync().then(
    publishPermission,
    () => 'blocked',
  );
}

/** May prompt, so call it only from a tap. */
export async function findMyLocation(): Promise<LocationResult> {
  if ((await askForLocation()) !== 'granted') return { outcome: 'denied' };
  const position = await readPosition().catch(() => null);
  if (!position) return { outcome: 'unavailable' };
  const { latitude, longitude } = position.coords;
  return { outcome: 'found', point: { lat: latitude, lng: longitude } };
}

/** Indoors a fresh fix may never come, so a recent one stands in after a wait. */
async function readPosition(): Promise<Location.LocationObject | null> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const fresh = await Promise.race([
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }),
    new Promise<null>((resolve) => {
      timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    }),
  ]).finally(() => clearTimeout(timer));
  return fresh ?? Location.getLastKnownPositionAsync({ maxAge: RECENT_FIX_MS });
}
