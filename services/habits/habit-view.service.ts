import {
  findHabit,
  findLastEntryDate,
  selectHabitEntries,
  selectHabits,
} from '@/repositories/habit.repository';
import type { Database, Dependencies } from '@/shared/types/dependencies';
import type { Habit, HabitDay } from '@/shared/types/habit';
import type { DateRange, LocalDate } from '@/shared/types/time';
import { requireValue } from '@/shared/utils/assert';
import { addDays, getMonthBounds } from '@/shared/utils/dates';

import {
  calculateCompletionRate,
  calculateStreaks,
  countStreaks,
  listHabitDays,
  listOutcomes,
  type HabitHistory,
  type Streaks,
} from './streaks';

const RECENT_DAY_COUNT = 45;

export interface HabitSummary extends Habit {
  /** Seven days that end with today. */
  recentDays: HabitDay[];
  currentDay: HabitDay;
  currentStreak: number;
}

export interface HabitDetail extends Habit, Streaks {
  monthDays: HabitDay[];
  monthCompletionRate: number | null;
}

/** Includes archived habits. */
export function listHabitSummaries({ database }: Dependencies, today: LocalDate): HabitSummary[] {
  const recentRange = { startDate: addDays(today, -RECENT_DAY_COUNT), endDate: today };
  const weekRange = { startDate: addDays(today, -6), endDate: today };

  return selectHabits(database).map((habit) => {
    const history = readHistory(database, habit, today, recentRange);
    const outcomes = listOutcomes(history, recentRange);
    const recentDays = listHabitDays(history, weekRange);
    // Older entries matter only to a streak that no recent day has broken.
    const { currentStreak } = outcomes.includes(false)
      ? countStreaks(outcomes)
      : calculateStreaks(readHistory(database, habit, today));
    return {
      ...habit,
      recentDays,
      currentDay: requireValue(recentDays.at(-1), `day ${today}`),
      currentStreak,
    };
  });
}

/** Returns null if the habit has been deleted. `month` is any date in the month to list. */
export function getHabitDetail(
  { database }: Dependencies,
  habitId: string,
  month: LocalDate,
  today: LocalDate,
): HabitDetail | null {
  const habit = findHabit(database, habitId);
  if (!habit) return null;

  const monthRange = getMonthBounds(month);
  const monthHistory = readHistory(database, habit, today, monthRange);
  return {
    ...habit,
    ...calculateStreaks(readHistory(database, habit, today)),
    monthDays: listHabitDays(monthHistory, monthRange),
    monthCompletionRate: calculateCompletionRate([monthHistory], monthRange),
  };
}

/** An archived habit counts up to its last entry, so archiving leaves earlier periods unchanged. */
export function getHabitCompletionRate(
  { database }: Dependencies,
  range: DateRange,
  today: LocalDate,
): number | null {
  const histories = selectHabits(database).flatMap((habit) => {
    const lastDate = habit.archived ? findLastEntryDate(database, habit.id) : today;
    return lastDate === null ? [] : readHistory(database, habit, lastDate, range);
  });
  return calculateCompletionRate(histories, range);
}

function readHistory(
  database: Database,
  { id, schedules }: Habit,
  today: LocalDate,
  range?: DateRange,
): HabitHistory {
  return { schedules, entries: selectHabitEntries(database, id, range), today };
}
