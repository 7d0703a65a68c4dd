import {
  selectCarriedOverTaskIds,
  selectTaskDates,
  updateTaskDates,
  type TaskDates,
} from '@/repositories/task.repository';
import { runTransaction } from '@/repositories/transaction';
import { localDateSchema, parseInput } from '@/services/validation';
import type { Dependencies } from '@/shared/types/dependencies';
import type { LocalDate } from '@/shared/types/time';

import { setTaskDue } from './task-schedule.service';
import { saveTaskChanges } from './task.service';

export interface Rescheduling {
  dueDate: LocalDate;
  previousDates: TaskDates[];
}

/** Moves one occurrence of each task and clears its carry-over. The repeat rule is unchanged. */
export function rescheduleTasks(
  { database, clock }: Dependencies,
  taskIds: string[],
  date: LocalDate,
): Rescheduling {
  const dueDate = parseInput(localDateSchema, date);
  const previousDates = selectTaskDates(database, taskIds);
  updateTaskDates(database, taskIds, {
    dueDate,
    originalDueDate: null,
    updatedAt: clock.getNow().toISOString(),
  });
  return { dueDate, previousDates };
}

export function rescheduleCarriedOverTasks(
  dependencies: Dependencies,
  workspaceId: string | null,
  date: LocalDate,
): Rescheduling {
  return rescheduleTasks(
    dependencies,
    selectCarriedOverTaskIds(dependencies.database, workspaceId),
    date,
  );
}

/** Skips tasks that have since been completed, deleted or given another date. */
export function undoRescheduling(
  dependencies: Dependencies,
  { dueDate, previousDates }: Rescheduling,
): void {
  const { database } = dependencies;
  const currentDates = selectTaskDates(
    database,
    previousDates.map(({ id }) => id),
  );
  const unchangedIds = new Set(
    currentDates.filter((task) => task.dueDate === dueDate).map(({ id }) => id),
  );

  runTransaction(database, () => {
    for (const { id, ...dates } of previousDates.filter((task) => unchangedIds.has(task.id))) {
      if (dates.dueDate === null) setTaskDue(dependencies, id, { dueDate: null, dueTime: null });
      else saveTaskChanges(dependencies, id, dates);
    }
  });
}
