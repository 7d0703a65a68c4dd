import { insertRows } from '@/repositories/bulk-insert';
import { habitEntries } from '@/repositories/schema';
import { addHabit, setHabitArchived, type HabitInput } from '@/services/habits/habit.service';
import type { Dependencies } from '@/shared/types/dependencies';
import type { Habit } from '@/shared/types/habit';
import { SWATCH_IDS } from '@/shared/types/settings';
import {
  addDays,
  createLocalTime,
  getOrderedWeekdays,
  getWeekday,
  listDates,
  toLocalDate,
} from '@/shared/utils/dates';
import { FakeClock } from '@/test/fakes/clock';

import { SeededRandom } from './random';

const EVERY_DAY = getOrderedWeekdays(0);
const GENERATED_HABIT_COUNT = 20;

interface SampleHabit extends HabitInput {
  todayCount: number;
  /** The chance that the goal was met on a scheduled day. */
  percentage: number;
}

const SAMPLE_HABITS: SampleHabit[] = [
  {
    name: 'Drink water',
    goalCount: 8,
    unit: 'glasses',
    weekdays: EVERY_DAY,
    color: 'blue',
    todayCount: 5,
    percentage: 94,
  },
  {
    name: 'Read',
    goalCount: 20,
    unit: 'pages',
    weekdays: EVERY_DAY,
    reminderTime: '21:00',
    color: 'violet',
    todayCount: 0,
    percentage: 78,
  },
  { name: 'Gym', goalCount: 1, weekdays: [1, 3, 5], color: 'green', todayCount: 1, percentage: 92 },
  {
    name: 'Long walk',
    goalCount: 1,
    weekdays: [0, 6],
    color: 'pink',
    todayCount: 0,
    percentage: 88,
  },
];

export function seedSampleHabits(dependencies: Dependencies, dayCount: number): void {
  const random = new SeededRandom(2);
  for (const habit of SAMPLE_HABITS) seedHabit(dependencies, random, habit, dayCount);
  const archivedHabit = addHabit(dependencies, {
    name: 'Learn Portuguese',
    goalCount: 1,
    weekdays: [1, 2, 3, 4, 5],
    color: 'orange',
  });
  setHabitArchived(dependencies, archivedHabit.id, true);
}

/** Every fifth habit has never been missed, which is the slowest case for a current streak. */
export function seedGeneratedHabits(
  dependencies: Dependencies,
  random: SeededRandom,
  dayCount: number,
): void {
  for (let number = 1; number <= GENERATED_HABIT_COUNT; number += 1) {
    const habit = {
      name: `Habit ${number}`,
      goalCount: random.getInteger(1, 10),
      weekdays: random.pickItem([EVERY_DAY, EVERY_DAY, [1, 2, 3, 4, 5], [1, 3, 5]]),
      reminderTime: random.getBoolean(50) ? createLocalTime(random.getInteger(7, 21), 0) : null,
      color: random.pickItem(SWATCH_IDS),
      todayCount: 0,
      percentage: number % 5 === 0 ? 100 : 90,
    };
    seedHabit(dependencies, random, habit, dayCount);
  }
}

function seedHabit(
  dependencies: Dependencies,
  random: SeededRandom,
  sample: SampleHabit,
  dayCount: number,
): void {
  const today = toLocalDate(dependencies.clock.getNow());
  const startDate = addDays(today, -dayCount);
  const { id, goalCount, weekdays }: Habit = addHabit(
    { ...dependencies, clock: new FakeClock(`${startDate}T09:00`) },
    sample,
  );
  const getPastCount = (): number =>
    random.getBoolean(sample.percentage) ? goalCount : Math.floor(goalCount / 2);

  const entries = listDates({ startDate, endDate: today })
    .filter((date) => weekdays.includes(getWeekday(date)))
    .map((date) => ({
      id: dependencies.createUuid(),
      habitId: id,
      date,
      count: date === today ? sample.todayCount : getPastCount(),
    }));
  insertRows(dependencies.database, habitEntries, entries);
}
