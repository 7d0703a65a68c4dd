import { z } from 'zod';

import {
  deleteHabitRow,
  findHabit,
  insertHabit,
  replaceNewestSchedule,
  selectHabitEntries,
  updateHabitRow,
  upsertHabitEntry,
} from '@/repositories/habit.repository';
import { runTransaction } from '@/repositories/transaction';
import { getHabitNotificationIds } from '@/services/notifications/requests';
import {
  createTextSchema,
  localDateSchema,
  localTimeSchema,
  nameAndColorSchema,
  parseInput,
  ValidationError,
} from '@/services/validation';
import type { Database, Dependencies } from '@/shared/types/dependencies';
import { MAX_ENTRY_COUNT, MAX_GOAL_COUNT, type DatedCount, type Habit } from '@/shared/types/habit';
import { MAX_NAME_LENGTH } from '@/shared/types/workspace';
import { requireValue } from '@/shared/utils/assert';
import { toLocalDate } from '@/shared/utils/dates';

export const habitGoalSchema = z.object({
  goalCount: z.int(`Enter a goal from 1 to ${MAX_GOAL_COUNT}.`).min(1).max(MAX_GOAL_COUNT),
  weekdays: z
    .array(z.int().min(0).max(6))
    .min(1, 'Choose at least one day.')
    .transform((weekdays) => [...new Set(weekdays)].sort()),
});

export const habitInputSchema = nameAndColorSchema.extend({
  ...habitGoalSchema.shape,
  unit: createTextSchema('unit', MAX_NAME_LENGTH)
    .nullish()
    .transform((unit) => unit?.trim() || null),
  reminderTime: localTimeSchema.nullable().default(null),
});

export const datedCountSchema = z.object({
  date: localDateSchema,
  count: z.int(`Enter a whole number from 0 to ${MAX_ENTRY_COUNT}.`).min(0).max(MAX_ENTRY_COUNT),
});

export type HabitInput = z.input<typeof habitInputSchema>;

export function addHabit({ database, clock, createUuid }: Dependencies, input: HabitInput): Habit {
  const { goalCount, weekdays, ...values } = parseInput(habitInputSchema, input);
  const now = clock.getNow();
  const id = createUuid();

  return runTransaction(database, () => {
    insertHabit(database, {
      ...values,
      id,
      notificationIds: [],
      archived: false,
      createdAt: now.toISOString(),
    });
    replaceNewestSchedule(database, id, { effectiveDate: toLocalDate(now), goalCount, weekdays });
    return storeNotificationIds(database, id);
  });
}

/** A new goal or new weekdays apply from today, so past days keep their outcome. */
export function editHabit(
  { database, clock }: Dependencies,
  habitId: string,
  input: HabitInput,
): void {
  const { goalCount, weekdays, ...values } = parseInput(habitInputSchema, input);
  runTransaction(database, () => {
    const habit = selectHabit(database, habitId);
    if (goalCount !== habit.goalCount || weekdays.join() !== habit.weekdays.join()) {
      replaceNewestSchedule(database, habitId, {
        effectiveDate: toLocalDate(clock.getNow()),
        goalCount,
        weekdays,
      });
    }
    updateHabitRow(database, habitId, values);
    storeNotificationIds(database, habitId);
  });
}

export function setHabitArchived(
  { database }: Dependencies,
  habitId: string,
  archived: boolean,
): void {
  runTransaction(database, () => {
    updateHabitRow(database, habitId, { archived });
    storeNotificationIds(database, habitId);
  });
}

export function deleteHabit({ database }: Dependencies, habitId: string): void {
  deleteHabitRow(database, habitId);
}

/** Adds `delta` to today's stored count, so that rapid taps all count. */
export function adjustTodayCount(dependencies: Dependencies, habitId: string, delta: number): void {
  const date = toLocalDate(dependencies.clock.getNow());
  const [entry] = selectHabitEntries(dependencies.database, habitId, {
    startDate: date,
    endDate: date,
  });
  const count = Math.min(Math.max((entry?.count ?? 0) + delta, 0), MAX_ENTRY_COUNT);
  setHabitCount(dependencies, habitId, { date, count });
}

export function setHabitCount(
  { database, clock, createUuid }: Dependencies,
  habitId: string,
  input: DatedCount,
): void {
  const entry = parseInput(datedCountSchema, input);
  if (entry.date > toLocalDate(clock.getNow())) {
    throw new ValidationError({ count: 'That day hasn’t happened yet.' });
  }
  upsertHabitEntry(database, { ...entry, id: createUuid(), habitId });
}

function selectHabit(database: Database, habitId: string): Habit {
  return requireValue(findHabit(database, habitId), `habit with id ${habitId}`);
}

function storeNotificationIds(database: Database, habitId: string): Habit {
  const habit = selectHabit(database, habitId);
  const notificationIds = getHabitNotificationIds(habit);
  updateHabitRow(database, habitId, { notificationIds });
  return { ...habit, notificationIds };
}
