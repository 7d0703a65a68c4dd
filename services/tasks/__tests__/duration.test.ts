import { parseMinutes } from '@/services/tasks/duration';

test.each([
  ['90', 90],
  ['1h 30m', 90],
  ['1:30', 90],
  ['1.5h', 90],
  ['1,5 h', 90],
  ['1h30', 90],
  [' 2 Hours ', 120],
  ['1h 05m', 65],
  ['45 min', 45],
  ['.25h', 15],
  ['0', 0],
])('parseMinutes reads "%s" as %i', (text, expectedMinutes) => {
  expect(parseMinutes(text)).toBe(expectedMinutes);
});

test.each(['', ' ', '1.5', '-5', '1:75', 'h', '1e3', '1 30', 'soon'])(
  'parseMinutes rejects "%s"',
  (text) => {
    expect(parseMinutes(text)).toBeNull();
  },
);
