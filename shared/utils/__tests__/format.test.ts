import { formatClockTime, formatCount, formatDay, formatMinutes } from '@/shared/utils/format';

test.each([
  ['2027-01-07', 'Yesterday'],
  ['2027-01-08', 'Today'],
  ['2027-01-09', 'Tomorrow'],
  ['2027-01-11', 'Mon 11 Jan'],
  ['2028-01-05', 'Wed 5 Jan 2028'],
])('formatDay formats %s as "%s"', (date, expectedText) => {
  expect(formatDay(date, '2027-01-08')).toBe(expectedText);
});

test.each([
  ['00:05', '12:05 am'],
  ['12:00', '12:00 pm'],
  ['19:30', '7:30 pm'],
])('formatClockTime formats %s as "%s" on a 12-hour clock', (time, expectedText) => {
  expect(formatClockTime(time, false)).toBe(expectedText);
});

test.each([
  [0, '0m'],
  [59, '59m'],
  [60, '1h 00m'],
  [65, '1h 05m'],
])('formatMinutes formats %i as "%s"', (minutes, expectedText) => {
  expect(formatMinutes(minutes)).toBe(expectedText);
});

test.each([
  [0, '0 tasks'],
  [1, '1 task'],
  [1204, '1,204 tasks'],
])('formatCount formats %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'task')).toBe(expectedText);
});
