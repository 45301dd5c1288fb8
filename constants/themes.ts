import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import { create as createTailwind } from 'twrnc';
import { type Palette, PALETTES } from './palette';
import { FONT_FAMILIES } from './typography';

function createPaperTheme(colors: Palette, isDark: boolean): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  const { surface } = colors;
  return {
    ...baseTheme,
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...baseTheme.colors,
      ...colors,
      surfaceDisabled: colors.surfaceVariant,
      onSurfaceDisabled: colors.onSurfaceVariant,
      backdrop: `${colors.scrim}99`,
      elevation: {
        level0: 'transparent',
        level1: surface,
        level2: surface,
        level3: surface,
        level4: surface,
        level5: surface,
      },
    },
  };
}

function createNavigationTheme(colors: Palette, isDark: boolean): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.background,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.primaryFixed,
    },
  };
}

function createTheme(colors: Palette, isDark: boolean) {
  return {
    isDark,
    colors,
    /** Tailwind classes whose only colours are the palette's roles, such as `bg-surface`. */
    tw: createTailwind({ theme: { colors: { ...colors, transparent: 'transparent' } } }),
    paperTheme: createPaperTheme(colors, isDark),
    navigationTheme: createNavigationTheme(colors, isDark),
  };
}

export const THEMES = {
  light: createTheme(PALETTES.light, false),
  dark: createTheme(PALETTES.dark, true),
};
