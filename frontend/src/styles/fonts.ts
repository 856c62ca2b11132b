import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';

/** Roboto is built into the phone app by expo-font's plugin, in app.config.ts. */
export async function loadFonts(): Promise<void> {
  await loadAsync(MaterialCommunityIcons.font);
}
