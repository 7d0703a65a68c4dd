import { DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';

import { blendColors } from './color';
import { TRANSPARENT } from './palettes';
import type { Theme } from './theme';
import { fontFamilies } from './tokens';

const PAPER_FONTS = configureFonts({
  config: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
});

export function createPaperTheme({ scheme, colors }: Theme): MD3Theme {
  const baseTheme = scheme === 'dark' ? MD3DarkTheme : MD3LightTheme;
  const { accent, onAccent, card } = colors;
  const accentContainer = blendColors(card, accent, 0.12);
  return {
    ...baseTheme,
    fonts: PAPER_FONTS,
    colors: {
      ...baseTheme.colors,
      primary: accent,
      onPrimary: onAccent,
      primaryContainer: accentContainer,
      onPrimaryContainer: accent,
      secondary: accent,
      onSecondary: onAccent,
      secondaryContainer: accentContainer,
      onSecondaryContainer: accent,
      tertiary: accent,
      onTertiary: onAccent,
      tertiaryContainer: accentContainer,
      onTertiaryContainer: accent,
      background: colors.background,
      onBackground: colors.text,
      surface: card,
      onSurface: colors.text,
      surfaceVariant: colors.raised,
      onSurfaceVariant: colors.textMuted,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.danger,
      backdrop: colors.scrim,
      elevation: {
        level0: TRANSPARENT,
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export function createNavigationTheme({ scheme, colors }: Theme): NavigationTheme {
  return {
    dark: scheme === 'dark',
    colors: {
      ...DefaultTheme.colors,
      primary: colors.accent,
      background: colors.background,
      card: colors.card,
      text: colors.text,
      border: colors.border,
    },
    fonts: {
      regular: { fontFamily: fontFamilies.regular, fontWeight: 'normal' },
      medium: { fontFamily: fontFamilies.medium, fontWeight: 'normal' },
      bold: { fontFamily: fontFamilies.semibold, fontWeight: 'normal' },
      heavy: { fontFamily: fontFamilies.bold, fontWeight: 'normal' },
    },
  };
}
