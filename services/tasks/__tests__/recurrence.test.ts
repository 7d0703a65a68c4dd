import * as fc from 'fast-check';

import { getNextOccurrence, REPEAT_UNITS } from '@/services/tasks/recurrence';
import { addDays, addToDate } from '@/shared/utils/dates';

test.each([
  ['weekdays', 1, '2027-01-08', '2027-01-08', '2027-01-11'],
  ['weekly', 1, '2027-01-04', '2027-01-06', '2027-01-11'],
  ['monthly', 1, '2027-01-31', '2027-01-31', '2027-02-28'],
  ['monthly', 1, '2027-01-31', '2027-02-28', '2027-03-31'],
  ['monthly', 1, '2027-01-31', '2027-03-31', '2027-04-30'],
  ['yearly', 1, '2024-02-29', '2024-02-29', '2025-02-28'],
  ['yearly', 1, '2024-02-29', '2027-02-28', '2028-02-29'],
  ['daily', 2, '2027-01-04', '2027-01-08', '2027-01-10'],
  ['daily', 1, '2027-03-13', '2027-03-14', '2027-03-15'],
  ['weekly', 2, '2027-02-01', '2027-01-01', '2027-02-01'],
])(
  'getNextOccurrence of %s × %i from %s after %s is %s',
  (freq, interval, startDate, afterDate, expectedDate) => {
    expect(getNextOccurrence({ freq, interval, startDate }, afterDate)).toBe(expectedDate);
  },
);

test('getNextOccurrence agrees with enumerating the series', () => {
  const dateArbitrary = fc
    .integer({ min: 0, max: 2000 })
    .map((offset) => addDays('2024-01-28', offset));
  const ruleArbitrary = fc.record({
    freq: fc.constantFrom('daily', 'weekly', 'monthly', 'yearly'),
    interval: fc.integer({ min: 1, max: 14 }),
    startDate: dateArbitrary,
  });

  fc.assert(
    fc.property(ruleArbitrary, dateArbitrary, (rule, afterDate) => {
      const getOccurrence = (index) =>
        addToDate(rule.startDate, index * rule.interval, REPEAT_UNITS[rule.freq]);
      let index = 0;
      while (getOccurrence(index) <= afterDate) index += 1;

      expect(getNextOccurrence(rule, afterDate)).toBe(getOccurrence(index));
    }),
    { seed: 1, numRuns: 300 },
  );
});
