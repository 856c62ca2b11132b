import { act, renderHook } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { buildPosition, setLocationPermission } from '../testing/fake-location';
import {
  findMyLocation,
  POSITION_TIMEOUT_MS,
  useLocationPermission,
} from './location';

jest.mock('expo-location');

const location = jest.mocked(Location);
const LEEDS = { lat: 53.8, lng: -1.55 };

beforeEach(() => jest.clearAllMocks());
afterEach(() => jest.useRealTimers());

describe('useLocationPermission', () => {
  it.each(['undetermined', 'granted', 'denied', 'blocked'] as const)(
    'reads %s without prompting',
    async (permission) => {
      setLocationPermission({ now: permission });
      const { result } = await renderHook(useLocationPermission);
      expect(result.current).toBe(permission);
      expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
    },
  );

  it('notices a lapsed "Only this time" on returning to the app, and does not ask again', async () => {
    setLocationPermission({ now: 'granted' });
    const { result } = await renderHook(useLocationPermission);
    setLocationPermission({ now: 'denied' });
    const [, onChange] = jest
      .mocked(AppState.addEventListener)
      .mock.calls.at(-1)!;
    await act(() => onChange('active'));
    expect(result.current).toBe('denied');
    expect(location.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  });
});

describe('findMyLocation', () => {
  it('gives the position once allowed', async () => {
    setLocationPermission({ now: 'undetermined', answer: 'granted' });
    location.getCurrentPositionAsync.mockResolvedValue(buildPosition(LEEDS));
    expect(await findMyLocation()).toEqual({ outcome: 'found', point: LEEDS });
  });

  it('reads no position once refused', async () => {
    setLocationPermission({ now: 'undetermined', answer: 'denied' });
    expect(await findMyLocation()).toEqual({ outcome: 'denied' });
    expect(location.getCurrentPositionAsync).not.toHaveBeenCalled();
  });

  it('is unavailable when location services are off', async () => {
    setLocationPermission({ now: 'granted' });
    location.getCurrentPositionAsync.mockRejectedValue(new Error('off'));
    expect(await findMyLocation()).toEqual({ outcome: 'unavailable' });
  });

  it.each([
    [buildPosition(LEEDS), { outcome: 'found', point: LEEDS }],
    [null, { outcome: 'unavailable' }],
  ])(
    'stops waiting for a fix, and tries the last one (%#)',
    async (lastKnown, expected) => {
      jest.useFakeTimers();
      setLocationPermission({ now: 'granted' });
      location.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
      location.getLastKnownPositionAsync.mockResolvedValue(lastKnown);
      const result = findMyLocation();
      await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS);
      expect(await result).toEqual(expected);
    },
  );
});
