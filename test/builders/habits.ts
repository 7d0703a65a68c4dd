import { addHabit, setHabitCount } from '@/services/habits/habit.service';

export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];
export const MON_WED_FRI = [1, 3, 5];

export function buildStoredHabit(dependencies, values = {}) {
  return addHabit(dependencies, {
    name: 'Drink water',
    goalCount: 8,
    weekdays: EVERY_DAY,
    color: 'blue',
    ...values,
  });
}

/** Meets the habit's goal on each of `dates`. */
export function buildHabitEntries(dependencies, habit, dates) {
  for (const date of dates) setHabitCount(dependencies, habit.id, { date, count: habit.goalCount });
}
