import { REPEAT_UNITS } from '@/services/tasks/recurrence';
import type { Priority, RepeatFrequency, RepeatPattern, TaskStatus } from '@/shared/types/task';
import type { LocalDate } from '@/shared/types/time';
import { getWeekday } from '@/shared/utils/dates';
import { formatWeekday } from '@/shared/utils/format';

export const STATUS_NAMES: Record<TaskStatus, string> = {
  todo: 'To Do',
  in_progress: 'In Progress',
  in_review: 'In Review',
  done: 'Done',
};

export const PRIORITY_NAMES: Record<Priority, string> = {
  high: 'High',
  medium: 'Medium',
  low: 'Low',
  none: 'None',
};

export const FREQUENCY_NAMES: Record<RepeatFrequency, string> = {
  daily: 'Daily',
  weekdays: 'Weekdays',
  weekly: 'Weekly',
  monthly: 'Monthly',
  yearly: 'Yearly',
};

/** "Daily", "Fridays" or "Every 2 weeks". */
export function formatRepeat({ freq, interval }: RepeatPattern, startDate: LocalDate): string {
  if (interval > 1) return `Every ${interval} ${REPEAT_UNITS[freq]}s`;
  return freq === 'weekly' ? `${formatWeekday(getWeekday(startDate))}s` : FREQUENCY_NAMES[freq];
}
