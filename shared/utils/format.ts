import type { LocalDate, LocalTime } from '@/shared/types/time';

import { requireValue } from './assert';
import {
  formatDate,
  getDateDifference,
  padTwoDigits,
  splitLocalTime,
  WEEKDAY_LABELS,
} from './dates';

const RELATIVE_DAY_LABELS: Record<number, string> = {
  [-1]: 'Yesterday',
  0: 'Today',
  1: 'Tomorrow',
};

/** "Today", "Tomorrow", "Mon 11 Jan", or "Wed 5 Jan 2028" in another year. */
export function formatDay(date: LocalDate, today: LocalDate): string {
  const isCurrentYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    RELATIVE_DAY_LABELS[getDateDifference(today, date, 'day')] ??
    formatDate(date, isCurrentYear ? 'ddd D MMM' : 'ddd D MMM YYYY')
  );
}

/** "Friday 8 January". */
export function formatFullDay(date: LocalDate): string {
  return formatDate(date, 'dddd D MMMM');
}

/** "Monday" for 1. */
export function formatWeekday(weekday: number): string {
  return requireValue(WEEKDAY_LABELS[weekday], `label of weekday ${weekday}`);
}

/** "19:00" or "7:00 pm". */
export function formatClockTime(time: LocalTime, uses24HourClock: boolean): string {
  if (uses24HourClock) return time;
  const { hour, minute } = splitLocalTime(time);
  return `${hour % 12 || 12}:${padTwoDigits(minute)} ${hour < 12 ? 'am' : 'pm'}`;
}

/** "45m" or "1h 05m". */
export function formatMinutes(minutes: number): string {
  if (minutes < 60) return `${minutes}m`;
  return `${Math.floor(minutes / 60)}h ${padTwoDigits(minutes % 60)}m`;
}

/** "0.33" for 20 minutes. */
export function formatDecimalHours(minutes: number): string {
  return (minutes / 60).toFixed(2);
}

/** "1,204". */
export function formatInteger(value: number): string {
  return value.toLocaleString('en');
}

/** "1 task" or "2 tasks". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${formatInteger(count)} ${count === 1 ? singular : plural}`;
}

export function formatTaskKey(prefix: string, keyNumber: number): string {
  return `${prefix}-${keyNumber}`;
}

/** "86%", or a dash when there is nothing to measure. */
export function formatRate(fraction: number | null): string {
  return fraction === null ? '–' : `${Math.round(fraction * 100)}%`;
}
