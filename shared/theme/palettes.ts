import type { SwatchId, ThemeId } from '@/shared/types/settings';

export type ColorScheme = 'light' | 'dark';

export interface Surfaces {
  background: string;
  card: string;
  raised: string;
  border: string;
}

type ThemePalette = { label: string } & Record<ColorScheme, Surfaces & { accent: string }>;

export const BLACK = '#000000';
export const WHITE = '#FFFFFF';
export const TRANSPARENT = 'transparent';

// prettier-ignore
export const THEME_PALETTES: Record<ThemeId, ThemePalette> = {
  green: {
    label: 'Fern',
    dark: { background: '#101413', card: '#1A201E', raised: '#242B29', border: '#2C3532', accent: '#4DB890' },
    light: { background: '#F7F9F7', card: '#FFFFFF', raised: '#EDF2EE', border: '#DDE5DF', accent: '#226B50' },
  },
  blue: {
    label: 'Harbour',
    dark: { background: '#0F131A', card: '#181E28', raised: '#222A36', border: '#2A3442', accent: '#6AAAF7' },
    light: { background: '#F6F8FC', card: '#FFFFFF', raised: '#EBF0F8', border: '#DAE2EF', accent: '#1D5BC0' },
  },
  violet: {
    label: 'Iris',
    dark: { background: '#13111A', card: '#1D1A27', raised: '#282435', border: '#322D42', accent: '#AE98F8' },
    light: { background: '#F9F7FD', card: '#FFFFFF', raised: '#F0ECF9', border: '#E2DCF0', accent: '#6338C9' },
  },
  pink: {
    label: 'Rose',
    dark: { background: '#171114', card: '#231A1E', raised: '#2F2429', border: '#3A2C33', accent: '#F48CB0' },
    light: { background: '#FDF7F9', card: '#FFFFFF', raised: '#F8ECF0', border: '#EEDBE2', accent: '#AE2458' },
  },
  orange: {
    label: 'Ember',
    dark: { background: '#16120F', card: '#221C17', raised: '#2E2620', border: '#3A3028', accent: '#F59E5E' },
    light: { background: '#FCF8F3', card: '#FFFFFF', raised: '#F6EEE4', border: '#EADFD1', accent: '#A1440C' },
  },
  teal: {
    label: 'Lagoon',
    dark: { background: '#0D1416', card: '#152023', raised: '#1E2C30', border: '#26373C', accent: '#45C3D0' },
    light: { background: '#F4FAFA', card: '#FFFFFF', raised: '#E7F2F3', border: '#D4E5E7', accent: '#0B6873' },
  },
  gray: {
    label: 'Graphite',
    dark: { background: '#121215', card: '#1C1C21', raised: '#26262B', border: '#2F2F36', accent: '#D4D4DA' },
    light: { background: '#FAFAFA', card: '#FFFFFF', raised: '#F1F1F3', border: '#E2E2E6', accent: '#2B2B31' },
  },
};

/** The colours that all themes share. */
export const SCHEME_PALETTES = {
  dark: {
    text: '#ECEEED',
    textMuted: '#A2A8A6',
    outline: '#707876',
    danger: '#F87171',
    warning: '#F5B041',
    info: '#6AAAF7',
    priorityMarks: { high: '#F87171', medium: '#F5B041', low: '#6AAAF7' },
    scrim: '#00000099',
    shadow: '#00000066',
    sky: '#1F323B',
    sun: '#F8D9A0',
    nightSky: '#1B2340',
    moon: '#DDE3F5',
  },
  light: {
    text: '#141A18',
    textMuted: '#545D5A',
    outline: '#868F8C',
    danger: '#B91C1C',
    warning: '#934F06',
    info: '#1D5BC0',
    priorityMarks: { high: '#DC2626', medium: '#E08600', low: '#3B82F6' },
    scrim: '#141A1873',
    shadow: '#141A1824',
    sky: '#FDEBCD',
    sun: '#F7B955',
    nightSky: '#DDE2F6',
    moon: '#8E9BD3',
  },
};

export const SWATCH_LABELS: Record<SwatchId, string> = {
  green: 'Green',
  blue: 'Blue',
  violet: 'Violet',
  pink: 'Pink',
  orange: 'Orange',
  teal: 'Teal',
  gray: 'Grey',
  red: 'Red',
};

export function getSwatchColor(swatchId: SwatchId, scheme: ColorScheme): string {
  return swatchId === 'red'
    ? SCHEME_PALETTES[scheme].danger
    : THEME_PALETTES[swatchId][scheme].accent;
}
