import * as fc from 'fast-check';

import { calculateCompletionRate, calculateStreaks } from '@/services/habits/streaks';
import { addDays, getWeekday } from '@/shared/utils/dates';
import { EVERY_DAY, MON_WED_FRI } from '@/test/builders/habits';

const toDate = (dayOfJanuary) => addDays('2026-12-31', dayOfJanuary);
const createSchedule = (day, goalCount, weekdays) => ({
  effectiveDate: toDate(day),
  goalCount,
  weekdays,
});
const createEntries = (days, count) => days.map((day) => ({ date: toDate(day), count }));

test.each([
  ['skips unscheduled days', [createSchedule(1, 8, MON_WED_FRI)], createEntries([4, 6], 8), 7, 2],
  [
    'is not broken by an incomplete today',
    [createSchedule(1, 8, MON_WED_FRI)],
    createEntries([4, 6], 8),
    8,
    2,
  ],
  [
    'is broken by a missed day',
    [createSchedule(1, 8, MON_WED_FRI)],
    createEntries([4, 6], 8),
    9,
    0,
  ],
  [
    'ignores a count on an unscheduled day',
    [createSchedule(1, 8, MON_WED_FRI)],
    createEntries([4, 5, 6], 9),
    7,
    2,
  ],
  [
    'judges past days by the earlier goal',
    [createSchedule(1, 5, EVERY_DAY), createSchedule(8, 8, EVERY_DAY)],
    createEntries([1, 2, 3, 4, 5, 6, 7], 5),
    8,
    7,
  ],
  [
    'judges past days by the earlier weekdays',
    [createSchedule(4, 1, MON_WED_FRI), createSchedule(9, 1, EVERY_DAY)],
    createEntries([4, 6, 8], 1),
    9,
    3,
  ],
  [
    'uses the first schedule for earlier days',
    [createSchedule(8, 1, EVERY_DAY)],
    createEntries([6, 7, 8], 1),
    8,
    3,
  ],
  [
    'ignores entries after today',
    [createSchedule(1, 1, EVERY_DAY)],
    createEntries([8, 9, 10], 1),
    8,
    1,
  ],
])('currentStreak %s', (_, schedules, entries, day, expectedStreak) => {
  expect(calculateStreaks({ schedules, entries, today: toDate(day) }).currentStreak).toBe(
    expectedStreak,
  );
});

function countStreaksDayByDay({ schedules, entries, today }) {
  const newestFirst = [...schedules].sort((first, second) =>
    second.effectiveDate.localeCompare(first.effectiveDate),
  );
  const runLengths = [0];
  for (let date = today; date >= toDate(0); date = addDays(date, -1)) {
    const { goalCount, weekdays } =
      newestFirst.find((schedule) => schedule.effectiveDate <= date) ?? newestFirst.at(-1);
    if (!weekdays.includes(getWeekday(date))) continue;
    if (entries.some((entry) => entry.date === date && entry.count >= goalCount))
      runLengths[runLengths.length - 1] += 1;
    else if (date !== today) runLengths.push(0);
  }
  return { currentStreak: runLengths[0], bestStreak: Math.max(...runLengths) };
}

test('calculateStreaks agrees with a naive day-by-day count', () => {
  const date = fc.integer({ min: 1, max: 90 }).map(toDate);
  const history = fc.record({
    schedules: fc.uniqueArray(
      fc.record({
        effectiveDate: date,
        goalCount: fc.integer({ min: 1, max: 3 }),
        weekdays: fc.subarray(EVERY_DAY, { minLength: 1 }),
      }),
      { minLength: 1, maxLength: 4, selector: (schedule) => schedule.effectiveDate },
    ),
    entries: fc
      .array(fc.integer({ min: 0, max: 12 }), { minLength: 60, maxLength: 100 })
      .map((counts) =>
        counts
          .map((count, index) => ({ date: toDate(index + 1), count }))
          .filter(({ count }) => count > 0),
      ),
    today: date,
  });

  fc.assert(
    fc.property(history, (input) => {
      expect(calculateStreaks(input)).toEqual(countStreaksDayByDay(input));
    }),
    { seed: 1, numRuns: 300 },
  );
});

test.each([
  ['leaves out an incomplete today', [4, 5, 6], 0.75],
  ['counts a complete today', [4, 5, 6, 8], 0.8],
])('calculateCompletionRate runs from the habit’s start and %s', (_, metDays, expectedRate) => {
  const history = {
    schedules: [createSchedule(4, 1, EVERY_DAY)],
    entries: createEntries(metDays, 1),
    today: toDate(8),
  };

  expect(calculateCompletionRate([history], { startDate: toDate(1), endDate: toDate(31) })).toBe(
    expectedRate,
  );
});

test('calculateCompletionRate is null for a future period', () => {
  const history = { schedules: [createSchedule(4, 1, EVERY_DAY)], entries: [], today: toDate(8) };

  expect(
    calculateCompletionRate([history], { startDate: toDate(11), endDate: toDate(17) }),
  ).toBeNull();
});
