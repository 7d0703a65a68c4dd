import { sql } from 'drizzle-orm';
import {
  check,
  integer,
  primaryKey,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import { MAX_GOAL_COUNT } from '@/shared/types/habit';
import { SWATCH_IDS } from '@/shared/types/settings';
import { MAX_NAME_LENGTH } from '@/shared/types/workspace';

import { hasLength, isInRange, isLocalDate, isLocalTime, isOneOf } from './checks';

export const habits = sqliteTable(
  'habits',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    unit: text('unit'),
    reminderTime: text('reminder_time'),
    notificationIds: text('notification_ids', { mode: 'json' }).$type<string[]>().notNull(),
    color: text('color', { enum: SWATCH_IDS }).notNull(),
    archived: integer('archived', { mode: 'boolean' }).notNull(),
    createdAt: text('created_at').notNull(),
  },
  (table) => [
    check('habits_name', hasLength(table.name, 1, MAX_NAME_LENGTH)),
    check('habits_unit', hasLength(table.unit, 1, MAX_NAME_LENGTH)),
    check('habits_reminder_time', isLocalTime(table.reminderTime)),
    check('habits_color', isOneOf(table.color, SWATCH_IDS)),
  ],
);

export const habitSchedules = sqliteTable(
  'habit_schedules',
  {
    habitId: text('habit_id')
      .notNull()
      .references(() => habits.id, { onDelete: 'cascade' }),
    effectiveDate: text('effective_date').notNull(),
    goalCount: integer('goal_count').notNull(),
    weekdays: text('weekdays', { mode: 'json' }).$type<number[]>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.habitId, table.effectiveDate] }),
    check('habit_schedules_effective_date', isLocalDate(table.effectiveDate)),
    check('habit_schedules_goal_count', isInRange(table.goalCount, 1, MAX_GOAL_COUNT)),
    check(
      'habit_schedules_weekday_count',
      isInRange(sql`json_array_length(${table.weekdays})`, 1, 7),
    ),
    check(
      'habit_schedules_weekday_range',
      sql`${table.weekdays} not glob '*[^][,0-6]*' and ${table.weekdays} not glob '*[0-6][0-6]*'`,
    ),
  ],
);

export const habitEntries = sqliteTable(
  'habit_entries',
  {
    id: text('id').primaryKey(),
    habitId: text('habit_id')
      .notNull()
      .references(() => habits.id, { onDelete: 'cascade' }),
    date: text('date').notNull(),
    count: integer('count').notNull(),
  },
  (table) => [
    uniqueIndex('habit_entries_by_habit').on(table.habitId, table.date),
    check('habit_entries_date', isLocalDate(table.date)),
    check('habit_entries_count', sql`${table.count} >= 0`),
  ],
);
