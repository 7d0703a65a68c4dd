import type { PeriodUnit } from '@/shared/types/report';
import type { DateRange, LocalDate } from '@/shared/types/time';
import { formatDate, getMonthBounds, getWeekBounds, isSameMonth } from '@/shared/utils/dates';

export function getPeriodRange(unit: PeriodUnit, date: LocalDate, weekStart: number): DateRange {
  if (unit === 'day') return { startDate: date, endDate: date };
  return unit === 'week' ? getWeekBounds(date, weekStart) : getMonthBounds(date);
}

export function isDateInRange(date: LocalDate, { startDate, endDate }: DateRange): boolean {
  return startDate <= date && date <= endDate;
}

/** "Friday 8 January", "4 – 10 January" or "January 2027". The year of `today` is omitted. */
export function formatPeriod(
  unit: PeriodUnit,
  { startDate, endDate }: DateRange,
  today?: LocalDate,
): string {
  if (unit === 'month') return formatDate(startDate, 'MMMM YYYY');

  const year = today?.slice(0, 4) === endDate.slice(0, 4) ? '' : ' YYYY';
  if (unit === 'day') return formatDate(startDate, `dddd D MMMM${year}`);
  return isSameMonth(startDate, endDate)
    ? `${formatDate(startDate, 'D')} – ${formatDate(endDate, `D MMMM${year}`)}`
    : `${formatDate(startDate, 'D MMM')} – ${formatDate(endDate, `D MMM${year}`)}`;
}

/** Returns the label below a day's bar. A month labels every seventh day. */
export function formatChartLabel(unit: PeriodUnit, date: LocalDate): string {
  if (unit !== 'month') return formatDate(date, 'ddd');
  const dayOfMonth = Number(date.slice(-2));
  return dayOfMonth % 7 === 1 ? String(dayOfMonth) : '';
}
