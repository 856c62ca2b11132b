import type { Point } from '@flatshare/contract';
import * as Location from 'expo-location';
import type { LocationPermission } from '../device/location';

// For tests that call jest.mock('expo-location').

function toResponse(
  permission: LocationPermission,
): Location.PermissionResponse {
  const status = permission === 'blocked' ? 'denied' : permission;
  return {
    status: status as Location.PermissionStatus,
    granted: permission === 'granted',
    canAskAgain: permission !== 'blocked',
    expires: 'never',
  };
}

/** `answer` is what the user says to the system's prompt. */
export function setLocationPermission({
  now,
  answer = now,
}: {
  now: LocationPermission;
  answer?: LocationPermission;
}): void {
  const location = jest.mocked(Location);
  location.getForegroundPermissionsAsync.mockResolvedValue(toResponse(now));
  location.requestForegroundPermissionsAsync.mockResolvedValue(
    toResponse(answer),
  );
}

export function buildPosition({ lat, lng }: Point): Location.LocationObject {
  return {
    timestamp: 0,
    coords: {
      latitude: lat,
      longitude: lng,
      accuracy: 30,
      altitude: null,
      altitudeAccuracy: null,
      heading: null,
      speed: null,
    },
  };
}
