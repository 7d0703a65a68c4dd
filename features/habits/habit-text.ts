import type { Habit, HabitDay } from '@/shared/types/habit';
import { getOrderedWeekdays } from '@/shared/utils/dates';
import { formatCount, formatFullDay, formatWeekday } from '@/shared/utils/format';

/** "8 glasses", or "3 times" for a habit without a unit. */
export function formatGoal({ goalCount, unit }: Habit): string {
  if (unit !== null) return `${goalCount} ${unit}`;
  return goalCount === 1 ? 'Once' : formatCount(goalCount, 'time');
}

/** "Every day", "Weekdays" or "Mon, Wed, Fri". */
export function formatWeekdays(weekdays: number[], weekStart: number): string {
  if (weekdays.length === 7) return 'Every day';
  if (weekdays.join() === '1,2,3,4,5') return 'Weekdays';
  return getOrderedWeekdays(weekStart)
    .filter((weekday) => weekdays.includes(weekday))
    .map((weekday) => formatWeekday(weekday).slice(0, 3))
    .join(', ');
}

/** The accessibility label of a day. */
export function describeHabitDay({ date, count, goalCount, isScheduled }: HabitDay): string {
  return `${formatFullDay(date)}, ${count} of ${goalCount}${isScheduled ? '' : ', not scheduled'}`;
}
