import regular from '@expo-google-fonts/roboto/400Regular/Roboto_400Regular.ttf';
import medium from '@expo-google-fonts/roboto/500Medium/Roboto_500Medium.ttf';
import bold from '@expo-google-fonts/roboto/700Bold/Roboto_700Bold.ttf';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { loadAsync } from 'expo-font';
import { FONT_FAMILY } from './theme';

export async function loadFonts(): Promise<void> {
  const faces = Object.entries({ 400: regular, 500: medium, 700: bold }).map(
    ([weight, url]) => new FontFace(FONT_FAMILY, `url("${url}")`, { weight }),
  );
  for (const face of faces) document.fonts.add(face);
  await Promise.all([
    ...faces.map((face) => face.load()),
    loadAsync(MaterialCommunityIcons.font),
  ]);
}
