// Loops here use integer day numbers, because a history has thousands of days and dayjs is slow
// in Hermes.
import type { DatedCount, DatedGoal, HabitDay } from '@/shared/types/habit';
import type { DateRange, LocalDate } from '@/shared/types/time';

const DAY_MS = 86_400_000;
const EPOCH_WEEKDAY = 4;

export interface HabitHistory {
  schedules: DatedGoal[];
  entries: DatedCount[];
  today: LocalDate;
}

export interface Streaks {
  currentStreak: number;
  bestStreak: number;
}

export function calculateStreaks(history: HabitHistory): Streaks {
  const { entries, today } = history;
  const startDate = entries.reduce(
    (earliest, { date }) => (date < earliest ? date : earliest),
    today,
  );
  return countStreaks(listOutcomes(history, { startDate, endDate: today }));
}

export function countStreaks(outcomes: boolean[]): Streaks {
  let currentStreak = 0;
  let bestStreak = 0;
  for (const isComplete of outcomes) {
    currentStreak = isComplete ? currentStreak + 1 : 0;
    bestStreak = Math.max(bestStreak, currentStreak);
  }
  return { currentStreak, bestStreak };
}

/**
 * Returns, for each scheduled day of `range` up to today, whether its goal was met. Today is
 * included only once it is met.
 */
export function listOutcomes(history: HabitHistory, { startDate, endDate }: DateRange): boolean[] {
  const includesToday = endDate >= history.today;
  const days = evaluateDays(history, {
    startDate,
    endDate: includesToday ? history.today : endDate,
  });
  const lastDay = days.at(-1);
  if (includesToday && lastDay && !isGoalMet(lastDay)) days.pop();
  return days.filter((day) => day.isScheduled).map(isGoalMet);
}

/** Returns complete days over scheduled days from each habit's start, or null if there are none. */
export function calculateCompletionRate(
  histories: HabitHistory[],
  { startDate, endDate }: DateRange,
): number | null {
  const outcomes = histories.flatMap((history) => {
    const habitStartDate = history.schedules[0]?.effectiveDate ?? startDate;
    return listOutcomes(history, {
      startDate: habitStartDate > startDate ? habitStartDate : startDate,
      endDate,
    });
  });
  return outcomes.length === 0 ? null : outcomes.filter(Boolean).length / outcomes.length;
}

export function listHabitDays(history: HabitHistory, range: DateRange): HabitDay[] {
  const startMs = Date.parse(range.startDate);
  return evaluateDays(history, range).map((day, dayIndex) => ({
    ...day,
    date: new Date(startMs + dayIndex * DAY_MS).toISOString().slice(0, 10),
  }));
}

export function isGoalMet({ count, goalCount }: Omit<HabitDay, 'date'>): boolean {
  return count >= goalCount;
}

/** Judges each day by the schedule in effect on it. Days before the first schedule use the first. */
function evaluateDays(
  { schedules, entries }: HabitHistory,
  { startDate, endDate }: DateRange,
): Omit<HabitDay, 'date'>[] {
  const counts = new Map(entries.map(({ date, count }) => [toDayNumber(date), count]));
  const goals = schedules
    .map((schedule) => ({ ...schedule, firstDay: toDayNumber(schedule.effectiveDate) }))
    .sort((first, second) => first.firstDay - second.firstDay);
  const lastDay = toDayNumber(endDate);

  const days = [];
  for (let day = toDayNumber(startDate); day <= lastDay; day += 1) {
    const goal = goals.findLast(({ firstDay }) => firstDay <= day) ?? goals[0];
    if (goal)
      days.push({
        count: counts.get(day) ?? 0,
        goalCount: goal.goalCount,
        isScheduled: goal.weekdays.includes((day + EPOCH_WEEKDAY) % 7),
        isBeforeStart: day < goal.firstDay,
      });
  }
  return days;
}

/** Date.parse reads a date without a time as UTC. */
function toDayNumber(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}
