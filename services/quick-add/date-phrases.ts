// Every `phrase` parameter is lower-case, with single spaces between words.
import type { LocalDate } from '@/shared/types/time';
import {
  addDays,
  createLocalDate,
  getWeekdayOnOrAfter,
  WEEKDAY_LABELS,
} from '@/shared/utils/dates';

const MONTH_WORDS = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];

const CALENDAR_DATE_PATTERNS = [
  /^(?<year>\d{4})-(?<month>\d{2})-(?<day>\d{2})$/,
  /^(?<day>\d{1,2})\/(?<month>\d{1,2})(?:\/(?<year>\d{4}))?$/,
  /^(?<day>\d{1,2})(?:st|nd|rd|th)? (?<month>[a-z]+)(?: (?<year>20[2-9]\d))?$/,
  /^(?<month>[a-z]+) (?<day>\d{1,2})(?:st|nd|rd|th)?(?:,? (?<year>20[2-9]\d))?$/,
];

// The longest gap between two leap days.
const MAX_YEAR_OFFSET = 8;

export function parseDatePhrase(phrase: string, today: LocalDate): LocalDate | null {
  return (
    parseRelativeDate(phrase, today) ??
    parseWeekdayDate(phrase, today) ??
    parseCalendarDate(phrase, today)
  );
}

/** Converts a full or three-letter name to 0-6, where 0 is Sunday. */
export function parseWeekdayName(word: string): number | null {
  const weekday = findNameIndex(WEEKDAY_LABELS, word);
  return weekday === -1 ? null : weekday;
}

function findNameIndex(names: string[], word: string): number {
  return names
    .map((name) => name.toLowerCase())
    .findIndex((name) => word === name || word === name.slice(0, 3));
}

function parseRelativeDate(phrase: string, today: LocalDate): LocalDate | null {
  if (phrase === 'today') return today;
  if (phrase === 'tomorrow') return addDays(today, 1);

  const [, amount, unit] = /^in (\d{1,4}) (day|week)s?$/.exec(phrase) ?? [];
  return amount ? addDays(today, Number(amount) * (unit === 'week' ? 7 : 1)) : null;
}

function parseWeekdayDate(phrase: string, today: LocalDate): LocalDate | null {
  const weekday = parseWeekdayName(phrase.replace(/^(next|this) /, ''));
  if (weekday === null) return null;
  return getWeekdayOnOrAfter(phrase.startsWith('this ') ? today : addDays(today, 1), weekday);
}

function parseCalendarDate(phrase: string, today: LocalDate): LocalDate | null {
  const groups = CALENDAR_DATE_PATTERNS.map((pattern) => pattern.exec(phrase)?.groups).find(
    Boolean,
  );
  if (!groups?.month) return null;

  const day = Number(groups.day);
  const month =
    Number(groups.month) || findNameIndex(MONTH_WORDS, groups.month.replace(/^sept$/, 'sep')) + 1;
  if (groups.year) return createLocalDate(Number(groups.year), month, day);

  const currentYear = Number(today.slice(0, 4));
  for (let year = currentYear; year <= currentYear + MAX_YEAR_OFFSET; year += 1) {
    const date = createLocalDate(year, month, day);
    if (date && date >= today) return date;
  }
  return null;
}
