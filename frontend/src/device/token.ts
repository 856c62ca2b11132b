import AsyncStorage from '@react-native-async-storage/async-storage';
import * as SecureStore from 'expo-secure-store';

const TOKEN_KEY = 'flatshare.token';

export async function readToken(): Promise<string | null> {
  // The iOS keychain outlives the app, but a fresh install must start signed out.
  const isFreshInstall = (await AsyncStorage.getAllKeys()).length === 0;
  if (isFreshInstall) await eraseToken();
  return SecureStore.getItemAsync(TOKEN_KEY);
}

export function writeToken(token: string): Promise<void> {
  return SecureStore.setItemAsync(TOKEN_KEY, token, {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  });
}

export function eraseToken(): Promise<void> {
  return SecureStore.deleteItemAsync(TOKEN_KEY);
}
