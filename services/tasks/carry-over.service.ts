import { updateSettings } from '@/repositories/settings.repository';
import { advanceOverdueTasks, revertFutureCarryOvers } from '@/repositories/task.repository';
import { runTransaction } from '@/repositories/transaction';
import type { Dependencies } from '@/shared/types/dependencies';
import type { Task } from '@/shared/types/task';
import type { LocalDate } from '@/shared/types/time';
import { getDateDifference, toLocalDate } from '@/shared/utils/dates';

/** Moves unfinished tasks to today. Idempotent, and correct when the date has moved back. */
export function carryOverTasks({ database, clock }: Dependencies): void {
  const today = toLocalDate(clock.getNow());
  runTransaction(database, () => {
    advanceOverdueTasks(database, today);
    revertFutureCarryOvers(database, today);
    updateSettings(database, { lastRolloverDate: today });
  });
}

/** Counts calendar days since the task's first missed date; 0 if it was not carried over. */
export function countCarriedDays(
  { originalDueDate }: Pick<Task, 'originalDueDate'>,
  today: LocalDate,
): number {
  return originalDueDate === null
    ? 0
    : Math.max(0, getDateDifference(originalDueDate, today, 'day'));
}
