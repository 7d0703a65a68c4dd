import type { LocalDate } from './time';

export const THEME_IDS = ['green', 'blue', 'violet', 'pink', 'orange', 'teal', 'gray'] as const;
export type ThemeId = (typeof THEME_IDS)[number];

export const SWATCH_IDS = [...THEME_IDS, 'red'] as const;
export type SwatchId = (typeof SWATCH_IDS)[number];

export const COLOR_SCHEME_PREFERENCES = ['system', 'light', 'dark'] as const;
type ColorSchemePreference = (typeof COLOR_SCHEME_PREFERENCES)[number];

/** Both values are `#RRGGBB`. */
export interface CustomColors {
  accent: string;
  background: string;
}

export interface ThemeSettings {
  themeId: ThemeId;
  colorScheme: ColorSchemePreference;
  customColors: CustomColors | null;
  trueBlack: boolean;
}

export interface Settings extends ThemeSettings {
  focusMin: number;
  shortBreakMin: number;
  longBreakMin: number;
  longBreakEvery: number;
  /** 0 is Sunday. */
  weekStart: number;
  /** `null` selects All Workspaces. */
  selectedWorkspaceId: string | null;
  lastUsedWorkspaceId: string | null;
  lastRolloverDate: LocalDate;
  taskRemindersEnabled: boolean;
}

export const DEFAULT_THEME_SETTINGS: ThemeSettings = {
  themeId: 'green',
  colorScheme: 'system',
  customColors: null,
  trueBlack: false,
};
