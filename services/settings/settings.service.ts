import { z } from 'zod';

import { selectSettings, updateSettings } from '@/repositories/settings.repository';
import { parseInput } from '@/services/validation';
import type { Dependencies } from '@/shared/types/dependencies';
import { MAX_PHASE_MINUTES, MAX_ROUND_COUNT } from '@/shared/types/focus';
import { COLOR_SCHEME_PREFERENCES, THEME_IDS, type Settings } from '@/shared/types/settings';

const phaseMinutesSchema = z
  .int(`Enter 1 to ${MAX_PHASE_MINUTES} minutes.`)
  .min(1)
  .max(MAX_PHASE_MINUTES);

export const hexColorSchema = z
  .string()
  .regex(/^#[0-9a-f]{6}$/i, 'Enter # and six digits or letters from A to F.');

/** The settings that the user edits directly. */
export const preferencesSchema = z.object({
  themeId: z.enum(THEME_IDS),
  colorScheme: z.enum(COLOR_SCHEME_PREFERENCES),
  customColors: z.object({ accent: hexColorSchema, background: hexColorSchema }).nullable(),
  trueBlack: z.boolean(),
  focusMin: phaseMinutesSchema,
  shortBreakMin: phaseMinutesSchema,
  longBreakMin: phaseMinutesSchema,
  longBreakEvery: z.int(`Enter 1 to ${MAX_ROUND_COUNT} rounds.`).min(1).max(MAX_ROUND_COUNT),
  weekStart: z.int().min(0).max(6),
  taskRemindersEnabled: z.boolean(),
});

export type Preferences = z.infer<typeof preferencesSchema>;

export function getSettings({ database }: Dependencies): Settings {
  return selectSettings(database);
}

export function changePreferences({ database }: Dependencies, changes: Partial<Preferences>): void {
  updateSettings(database, parseInput(preferencesSchema.partial(), changes));
}
