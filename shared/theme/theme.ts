import { SWATCH_IDS, type SwatchId, type ThemeSettings } from '@/shared/types/settings';
import type { Priority } from '@/shared/types/task';

import {
  adjustLightness,
  blendColors,
  getLowestContrast,
  isDarkColor,
  MIN_TEXT_CONTRAST,
} from './color';
import {
  BLACK,
  getSwatchColor,
  SCHEME_PALETTES,
  THEME_PALETTES,
  WHITE,
  type ColorScheme,
  type Surfaces,
} from './palettes';

interface ColorTokens extends Surfaces {
  accent: string;
  onAccent: string;
  text: string;
  textMuted: string;
  outline: string;
  danger: string;
  warning: string;
  info: string;
  scrim: string;
  shadow: string;
  sky: string;
  sun: string;
  nightSky: string;
  moon: string;
  priorityText: Record<Priority, string>;
  /** For stripes and dots. Not readable as text. */
  priorityMarks: Record<Priority, string>;
  swatches: Record<SwatchId, string>;
}

export interface Theme {
  scheme: ColorScheme;
  /** False when the header illustration must leave the background as it is. */
  hasSky: boolean;
  colors: ColorTokens;
}

// Main text must reach this on a custom background, which leaves coloured text room to reach 4.5.
const CUSTOM_BACKGROUND_CONTRAST = 6;

export function createTheme(settings: ThemeSettings, systemScheme: ColorScheme): Theme {
  const scheme = getForcedScheme(settings) ?? systemScheme;
  const palette = SCHEME_PALETTES[scheme];
  const surfaces = getSurfaces(settings, scheme);
  const makeReadable = (color: string): string =>
    adjustLightness(color, scheme === 'dark' ? 'lighten' : 'darken', (candidate) =>
      hasContrast(candidate, surfaces, MIN_TEXT_CONTRAST),
    );

  const textMuted = makeReadable(palette.textMuted);
  const danger = makeReadable(palette.danger);
  const warning = makeReadable(palette.warning);
  const info = makeReadable(palette.info);
  const outline = settings.customColors
    ? blendColors(surfaces.background, palette.text, 0.55)
    : palette.outline;
  const swatchEntries = SWATCH_IDS.map((id) => [id, makeReadable(getSwatchColor(id, scheme))]);

  return {
    scheme,
    hasSky: !settings.trueBlack && !settings.customColors,
    colors: {
      ...palette,
      ...surfaces,
      accent: makeReadable(
        settings.customColors?.accent ?? getSwatchColor(settings.themeId, scheme),
      ),
      onAccent: scheme === 'dark' ? surfaces.background : WHITE,
      textMuted,
      outline,
      danger,
      warning,
      info,
      priorityText: { high: danger, medium: warning, low: info, none: textMuted },
      priorityMarks: { ...palette.priorityMarks, none: outline },
      swatches: Object.fromEntries(swatchEntries) as Record<SwatchId, string>,
    },
  };
}

/** Returns the scheme that `settings` require, or null if they follow the system. */
function getForcedScheme({
  trueBlack,
  customColors,
  colorScheme,
}: ThemeSettings): ColorScheme | null {
  if (trueBlack) return 'dark';
  if (customColors) return isDarkColor(customColors.background) ? 'dark' : 'light';
  return colorScheme === 'system' ? null : colorScheme;
}

function getSurfaces(
  { themeId, trueBlack, customColors }: ThemeSettings,
  scheme: ColorScheme,
): Surfaces {
  const preset = THEME_PALETTES[themeId][scheme];
  if (trueBlack)
    return { background: BLACK, card: BLACK, raised: preset.card, border: preset.border };
  if (!customColors) return preset;

  const background = adjustLightness(
    customColors.background,
    scheme === 'dark' ? 'darken' : 'lighten',
    (candidate) =>
      hasContrast(
        SCHEME_PALETTES[scheme].text,
        deriveSurfaces(candidate, scheme),
        CUSTOM_BACKGROUND_CONTRAST,
      ),
  );
  return deriveSurfaces(background, scheme);
}

function deriveSurfaces(background: string, scheme: ColorScheme): Surfaces {
  const isDark = scheme === 'dark';
  const contrastColor = isDark ? WHITE : BLACK;
  return {
    background,
    card: blendColors(background, WHITE, isDark ? 0.045 : 0.6),
    raised: blendColors(background, contrastColor, isDark ? 0.09 : 0.04),
    border: blendColors(background, contrastColor, isDark ? 0.14 : 0.11),
  };
}

function hasContrast(
  textColor: string,
  { background, card, raised }: Surfaces,
  minContrast: number,
): boolean {
  return getLowestContrast(textColor, [background, card, raised]) >= minContrast;
}
