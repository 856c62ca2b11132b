import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';
import {
  beginSession,
  endSession,
  restoreSession,
  useSessionStore,
} from './session';

jest.mock('expo-secure-store', () => {
  const keychain = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => keychain.get(key) ?? null,
    setItemAsync: jest.fn(
      async (key: string, value: string) => void keychain.set(key, value),
    ),
    deleteItemAsync: async (key: string) => void keychain.delete(key),
  };
});

async function restart(): Promise<string | null> {
  useSessionStore.setState({ token: null });
  await restoreSession();
  return useSessionStore.getState().token;
}

beforeEach(() => AsyncStorage.setItem('offline-queries', '{}'));

it('keeps the token in the secure store, and nowhere else, across a restart', async () => {
  await beginSession('secret');
  expect(await restart()).toBe('secret');
  expect(await AsyncStorage.getAllKeys()).toEqual(['offline-queries']);
  // The secure store throws on any other character in a key.
  expect(jest.mocked(SecureStore.setItemAsync).mock.calls[0]?.[0]).toMatch(
    /^[\w.-]+$/,
  );
});

it('is still signed out after a restart', async () => {
  await beginSession('secret');
  await endSession();
  expect(await restart()).toBeNull();
});

it('starts signed out after a reinstall, which the keychain outlives', async () => {
  await beginSession('secret');
  await AsyncStorage.clear();
  expect(await restart()).toBeNull();
});
