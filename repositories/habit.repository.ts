import { and, between, eq, gte, max, sql } from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';
import type { DatedCount, DatedGoal, Habit } from '@/shared/types/habit';
import type { DateRange, LocalDate } from '@/shared/types/time';
import { requireValue } from '@/shared/utils/assert';

import { aggregateRows } from './json-rows';
import { habitEntries, habits, habitSchedules } from './schema';

const DATED_COUNTS = aggregateRows<DatedCount>({
  date: habitEntries.date,
  count: habitEntries.count,
});

type HabitRow = typeof habits.$inferSelect;

export function selectHabits(database: Database): Habit[] {
  const scheduleRows = database
    .select()
    .from(habitSchedules)
    .orderBy(habitSchedules.effectiveDate)
    .all();
  const habitRows = database
    .select()
    .from(habits)
    .orderBy(habits.createdAt, sql`rowid`)
    .all();

  return habitRows.map((row) => {
    const schedules = scheduleRows
      .filter(({ habitId }) => habitId === row.id)
      .map(({ habitId, ...schedule }) => schedule);
    const { goalCount, weekdays } = requireValue(schedules.at(-1), `schedule of habit ${row.id}`);
    return { ...row, goalCount, weekdays, schedules };
  });
}

export function findHabit(database: Database, habitId: string): Habit | undefined {
  return selectHabits(database).find(({ id }) => id === habitId);
}

export function insertHabit(database: Database, row: HabitRow): void {
  database.insert(habits).values(row).run();
}

export function updateHabitRow(
  database: Database,
  habitId: string,
  changes: Partial<HabitRow>,
): void {
  database.update(habits).set(changes).where(eq(habits.id, habitId)).run();
}

export function deleteHabitRow(database: Database, habitId: string): void {
  database.delete(habits).where(eq(habits.id, habitId)).run();
}

/** Makes `schedule` the habit's newest, replacing any that start on or after its date. */
export function replaceNewestSchedule(
  database: Database,
  habitId: string,
  schedule: DatedGoal,
): void {
  database
    .delete(habitSchedules)
    .where(
      and(
        eq(habitSchedules.habitId, habitId),
        gte(habitSchedules.effectiveDate, schedule.effectiveDate),
      ),
    )
    .run();
  database
    .insert(habitSchedules)
    .values({ habitId, ...schedule })
    .run();
}

/** Without `range`, returns the whole history. */
export function selectHabitEntries(
  database: Database,
  habitId: string,
  range?: DateRange,
): DatedCount[] {
  const row = database
    .select({ entries: DATED_COUNTS })
    .from(habitEntries)
    .where(
      and(
        eq(habitEntries.habitId, habitId),
        range && between(habitEntries.date, range.startDate, range.endDate),
      ),
    )
    .get();
  return row?.entries ?? [];
}

export function findLastEntryDate(database: Database, habitId: string): LocalDate | null {
  const row = database
    .select({ date: max(habitEntries.date) })
    .from(habitEntries)
    .where(eq(habitEntries.habitId, habitId))
    .get();
  return row?.date ?? null;
}

export function upsertHabitEntry(
  database: Database,
  entry: typeof habitEntries.$inferSelect,
): void {
  database
    .insert(habitEntries)
    .values(entry)
    .onConflictDoUpdate({
      target: [habitEntries.habitId, habitEntries.date],
      set: { count: entry.count },
    })
    .run();
}
