import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { MAX_PHASE_MINUTES, MAX_ROUND_COUNT } from '@/shared/types/focus';
import { COLOR_SCHEME_PREFERENCES, THEME_IDS, type CustomColors } from '@/shared/types/settings';

import { isInRange, isLocalDate, isOneOf } from './checks';
import { workspaces } from './workspaces';

export const settings = sqliteTable(
  'settings',
  {
    id: integer('id').primaryKey(),
    themeId: text('theme_id', { enum: THEME_IDS }).notNull(),
    colorScheme: text('color_scheme', { enum: COLOR_SCHEME_PREFERENCES }).notNull(),
    customColors: text('custom_colors', { mode: 'json' }).$type<CustomColors>(),
    trueBlack: integer('true_black', { mode: 'boolean' }).notNull(),
    focusMin: integer('focus_min').notNull(),
    shortBreakMin: integer('short_break_min').notNull(),
    longBreakMin: integer('long_break_min').notNull(),
    longBreakEvery: integer('long_break_every').notNull(),
    weekStart: integer('week_start').notNull(),
    selectedWorkspaceId: text('selected_workspace_id').references(() => workspaces.id, {
      onDelete: 'set null',
    }),
    lastUsedWorkspaceId: text('last_used_workspace_id').references(() => workspaces.id, {
      onDelete: 'set null',
    }),
    lastRolloverDate: text('last_rollover_date').notNull(),
    taskRemindersEnabled: integer('task_reminders_enabled', { mode: 'boolean' }).notNull(),
  },
  (table) => [
    check('settings_singleton', sql`${table.id} = 1`),
    check('settings_theme_id', isOneOf(table.themeId, THEME_IDS)),
    check('settings_color_scheme', isOneOf(table.colorScheme, COLOR_SCHEME_PREFERENCES)),
    check('settings_focus_min', isInRange(table.focusMin, 1, MAX_PHASE_MINUTES)),
    check('settings_short_break_min', isInRange(table.shortBreakMin, 1, MAX_PHASE_MINUTES)),
    check('settings_long_break_min', isInRange(table.longBreakMin, 1, MAX_PHASE_MINUTES)),
    check('settings_long_break_every', isInRange(table.longBreakEvery, 1, MAX_ROUND_COUNT)),
    check('settings_week_start', isInRange(table.weekStart, 0, 6)),
    check('settings_last_rollover_date', isLocalDate(table.lastRolloverDate)),
  ],
);
