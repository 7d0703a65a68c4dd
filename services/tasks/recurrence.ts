import type { RepeatFrequency, RepeatPattern, RepeatRule } from '@/shared/types/task';
import type { LocalDate } from '@/shared/types/time';
import {
  addDays,
  addToDate,
  getDateDifference,
  getWeekday,
  type DateUnit,
} from '@/shared/utils/dates';

export const REPEAT_UNITS: Record<RepeatFrequency, DateUnit> = {
  daily: 'day',
  weekdays: 'day',
  weekly: 'week',
  monthly: 'month',
  yearly: 'year',
};

export function createRepeatRule(
  { freq, interval }: RepeatPattern,
  startDate: LocalDate,
): RepeatRule {
  return {
    freq,
    interval: freq === 'weekdays' ? 1 : interval,
    startDate,
    occurrenceDate: startDate,
  };
}

/** Returns the first date of the series that is strictly after `afterDate`. */
export function getNextOccurrence(
  { freq, interval, startDate }: Omit<RepeatRule, 'occurrenceDate'>,
  afterDate: LocalDate,
): LocalDate {
  if (freq === 'weekdays') {
    return skipWeekend(afterDate < startDate ? startDate : addDays(afterDate, 1));
  }

  // Every occurrence is an offset from startDate, so clamping 31 January to 28 February does not
  // shift the March occurrence.
  const unit = REPEAT_UNITS[freq];
  const elapsedUnits = Math.max(0, getDateDifference(startDate, afterDate, unit));
  let offset = elapsedUnits - (elapsedUnits % interval);
  while (getDateDifference(afterDate, addToDate(startDate, offset, unit), 'day') <= 0)
    offset += interval;
  return addToDate(startDate, offset, unit);
}

export function isWeekend(date: LocalDate): boolean {
  return [0, 6].includes(getWeekday(date));
}

function skipWeekend(date: LocalDate): LocalDate {
  return isWeekend(date) ? skipWeekend(addDays(date, 1)) : date;
}
