import dayjs from 'dayjs';
import utc from 'dayjs/plugin/utc';

import type { DateRange, Instant, LocalDate, LocalTime } from '@/shared/types/time';

dayjs.extend(utc);

const DATE_FORMAT = 'YYYY-MM-DD';

export type DateUnit = 'day' | 'week' | 'month' | 'year';

/** Indexed by weekday number; 0 is Sunday. */
export const WEEKDAY_LABELS = [
  'Sunday',
  'Monday',
  'Tuesday',
  'Wednesday',
  'Thursday',
  'Friday',
  'Saturday',
];

export function toLocalDate(instant: Date | Instant): LocalDate {
  return dayjs(instant).format(DATE_FORMAT);
}

export function toLocalTime(instant: Date | Instant): LocalTime {
  return dayjs(instant).format('HH:mm');
}

/** Returns the instant at which the device's clock shows `time` on `date`. */
export function toInstant(date: LocalDate, time: LocalTime = '00:00'): Instant {
  return dayjs(`${date}T${time}`).toISOString();
}

export function createLocalTime(hour: number, minute: number): LocalTime {
  return `${padTwoDigits(hour)}:${padTwoDigits(minute)}`;
}

export function splitLocalTime(time: LocalTime): { hour: number; minute: number } {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

/** `month` is 1-12. Returns null for a day that does not exist, such as 31 February. */
export function createLocalDate(year: number, month: number, day: number): LocalDate | null {
  const date = `${year}-${padTwoDigits(month)}-${padTwoDigits(day)}`;
  return formatDate(date, DATE_FORMAT) === date ? date : null;
}

export function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}

// The functions below calculate in UTC, where every day has 24 hours.

/** `template` uses dayjs format tokens. */
export function formatDate(date: LocalDate, template: string): string {
  return dayjs.utc(date).format(template);
}

/** Clamps to the last day of the month when the resulting month is shorter. */
export function addToDate(date: LocalDate, amount: number, unit: DateUnit): LocalDate {
  return dayjs.utc(date).add(amount, unit).format(DATE_FORMAT);
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return addToDate(date, dayCount, 'day');
}

/** Counts whole units from `startDate` to `endDate`. */
export function getDateDifference(
  startDate: LocalDate,
  endDate: LocalDate,
  unit: DateUnit,
): number {
  return dayjs.utc(endDate).diff(dayjs.utc(startDate), unit);
}

/** 0 is Sunday. */
export function getWeekday(date: LocalDate): number {
  return dayjs.utc(date).day();
}

export function getWeekdayOnOrAfter(date: LocalDate, weekday: number): LocalDate {
  return addDays(date, (weekday - getWeekday(date) + 7) % 7);
}

/** Returns the seven weekday numbers, beginning with `weekStart`. */
export function getOrderedWeekdays(weekStart: number): number[] {
  return WEEKDAY_LABELS.map((_, offset) => (weekStart + offset) % 7);
}

export function getWeekBounds(date: LocalDate, weekStart: number): DateRange {
  const startDate = getWeekdayOnOrAfter(addDays(date, -6), weekStart);
  return { startDate, endDate: addDays(startDate, 6) };
}

export function getMonthBounds(date: LocalDate): DateRange {
  return {
    startDate: dayjs.utc(date).startOf('month').format(DATE_FORMAT),
    endDate: dayjs.utc(date).endOf('month').format(DATE_FORMAT),
  };
}

export function isSameMonth(firstDate: LocalDate, secondDate: LocalDate): boolean {
  return firstDate.slice(0, 7) === secondDate.slice(0, 7);
}

export function listDates({ startDate, endDate }: DateRange): LocalDate[] {
  const dayCount = getDateDifference(startDate, endDate, 'day') + 1;
  return Array.from({ length: dayCount }, (_, dayIndex) => addDays(startDate, dayIndex));
}
