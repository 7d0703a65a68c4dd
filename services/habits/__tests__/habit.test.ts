import { getHabitCompletionRate, listHabitSummaries } from '@/services/habits/habit-view.service';
import {
  adjustTodayCount,
  editHabit,
  setHabitArchived,
  setHabitCount,
} from '@/services/habits/habit.service';
import { ValidationError } from '@/services/validation';
import { listDates } from '@/shared/utils/dates';
import { buildDependencies } from '@/test/builders/dependencies';
import { buildHabitEntries, buildStoredHabit } from '@/test/builders/habits';

let dependencies;
let habit;

beforeEach(async () => {
  dependencies = await buildDependencies('2027-01-01T10:00');
  habit = buildStoredHabit(dependencies, { goalCount: 5 });
  dependencies.clock.setNow('2027-01-08T10:00');
});

const readSummary = () => listHabitSummaries(dependencies, '2027-01-08')[0];

test('raising the goal keeps the streak', () => {
  buildHabitEntries(
    dependencies,
    habit,
    listDates({ startDate: '2027-01-01', endDate: '2027-01-07' }),
  );

  editHabit(dependencies, habit.id, { ...habit, goalCount: 8 });

  expect(readSummary()).toMatchObject({ goalCount: 8, currentStreak: 7 });
});

test('two edits on one day leave one new schedule', () => {
  editHabit(dependencies, habit.id, { ...habit, goalCount: 8 });
  editHabit(dependencies, habit.id, { ...habit, goalCount: 9 });

  expect(readSummary().schedules.map(({ goalCount }) => goalCount)).toEqual([5, 9]);
});

test('listHabitSummaries counts a streak of more than a year', () => {
  buildHabitEntries(
    dependencies,
    habit,
    listDates({ startDate: '2026-01-01', endDate: '2027-01-07' }),
  );

  expect(readSummary().currentStreak).toBe(372);
});

test.each([
  [-1, 0],
  [7, 7],
])('adjustTodayCount by %i gives %i', (delta, expectedCount) => {
  adjustTodayCount(dependencies, habit.id, delta);

  expect(readSummary().currentDay.count).toBe(expectedCount);
});

test('setHabitCount rejects a future day', () => {
  expect(() => setHabitCount(dependencies, habit.id, { date: '2027-01-09', count: 1 })).toThrow(
    ValidationError,
  );
});

test('an archived habit counts in the completion rate up to its last entry', () => {
  buildHabitEntries(dependencies, habit, ['2027-01-01', '2027-01-04']);

  setHabitArchived(dependencies, habit.id, true);

  expect(
    getHabitCompletionRate(
      dependencies,
      { startDate: '2027-01-01', endDate: '2027-01-31' },
      '2027-01-08',
    ),
  ).toBe(0.5);
});
