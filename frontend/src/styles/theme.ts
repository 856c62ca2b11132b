import type { Theme as NavigationTheme } from '@react-navigation/native';
import {
  configureFonts,
  MD3DarkTheme,
  MD3LightTheme,
  type MD3Theme,
  useTheme,
} from 'react-native-paper';
import { darkPalette, lightPalette, type Palette } from './colors';

export const FONT_FAMILY = 'Roboto';

export type AppTheme = Omit<MD3Theme, 'colors'> & {
  colors: MD3Theme['colors'] & Palette;
  shadows: { card: string; floating: string };
};

const roboto = configureFonts({
  config: { fontFamily: FONT_FAMILY, letterSpacing: 0 },
});

const fonts: MD3Theme['fonts'] = {
  ...roboto,
  headlineLarge: { ...roboto.headlineLarge, fontWeight: '700' },
  headlineMedium: { ...roboto.headlineMedium, fontWeight: '700' },
  headlineSmall: { ...roboto.headlineSmall, fontWeight: '700' },
  titleLarge: { ...roboto.titleLarge, fontWeight: '500', fontSize: 20 },
};

function toThemeColors(palette: Palette): AppTheme['colors'] {
  return {
    ...palette,
    secondary: palette.primary,
    onSecondary: palette.onPrimary,
    secondaryContainer: palette.primaryContainer,
    onSecondaryContainer: palette.onPrimaryContainer,
    tertiary: palette.primary,
    onTertiary: palette.onPrimary,
    tertiaryContainer: palette.primaryContainer,
    onTertiaryContainer: palette.onPrimaryContainer,
    surface: palette.card,
    onBackground: palette.onSurface,
    elevation: {
      level0: 'transparent',
      level1: palette.card,
      level2: palette.bar,
      level3: palette.bar,
      level4: palette.bar,
      level5: palette.bar,
    },
  };
}

export const lightTheme: AppTheme = {
  ...MD3LightTheme,
  fonts,
  colors: toThemeColors(lightPalette),
  shadows: {
    card: '0 1px 3px rgba(16, 24, 40, 0.12), 0 4px 14px rgba(16, 24, 40, 0.08)',
    floating:
      '0 2px 6px rgba(16, 24, 40, 0.16), 0 8px 24px rgba(16, 24, 40, 0.16)',
  },
};

// A shadow alone is lost on a dark page, so a faint ring draws the edge.
export const darkTheme: AppTheme = {
  ...MD3DarkTheme,
  fonts,
  colors: toThemeColors(darkPalette),
  shadows: {
    card: '0 0 0 1px rgba(255, 255, 255, 0.1), 0 4px 14px rgba(0, 0, 0, 0.4)',
    floating:
      '0 0 0 1px rgba(255, 255, 255, 0.12), 0 8px 24px rgba(0, 0, 0, 0.55)',
  },
};

export function useAppTheme(): AppTheme {
  return useTheme<AppTheme>();
}

export function toNavigationTheme({ dark, colors }: AppTheme): NavigationTheme {
  return {
    dark,
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
    fonts: {
      regular: { fontFamily: FONT_FAMILY, fontWeight: '400' },
      medium: { fontFamily: FONT_FAMILY, fontWeight: '500' },
      bold: { fontFamily: FONT_FAMILY, fontWeight: '700' },
      heavy: { fontFamily: FONT_FAMILY, fontWeight: '700' },
    },
  };
}
