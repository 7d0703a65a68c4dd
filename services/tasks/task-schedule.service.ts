import { selectTask } from '@/repositories/task.repository';
import { parseInput, ValidationError } from '@/services/validation';
import type { Dependencies } from '@/shared/types/dependencies';
import type { DueDateTime, RepeatPattern } from '@/shared/types/task';
import { toLocalDate } from '@/shared/utils/dates';

import { createRepeatRule } from './recurrence';
import { dueDateTimeSchema, repeatPatternSchema } from './task-input';
import { saveTaskChanges } from './task.service';

/**
 * A new date clears the carry-over and restarts a repeating series on that date. Removing the date
 * also removes the time and the repeat rule.
 */
export function setTaskDue(dependencies: Dependencies, taskId: string, input: DueDateTime): void {
  const { dueDate, dueTime } = parseInput(dueDateTimeSchema, input);
  const task = selectTask(dependencies.database, taskId);

  if (dueDate === null) {
    saveTaskChanges(dependencies, taskId, {
      dueDate,
      dueTime: null,
      originalDueDate: null,
      repeat: null,
    });
  } else if (dueDate === task.dueDate) {
    saveTaskChanges(dependencies, taskId, { dueTime });
  } else {
    const repeat = task.repeat && createRepeatRule(task.repeat, dueDate);
    saveTaskChanges(dependencies, taskId, { dueDate, dueTime, originalDueDate: null, repeat });
  }
}

/** Starts a series on the task's due date, or today if it has none. `null` ends the series. */
export function setTaskRepeat(
  dependencies: Dependencies,
  taskId: string,
  pattern: RepeatPattern | null,
): void {
  if (pattern === null) {
    saveTaskChanges(dependencies, taskId, { repeat: null });
    return;
  }

  const task = selectTask(dependencies.database, taskId);
  if (task.status === 'done') {
    throw new ValidationError({ repeat: 'Reopen this task to make it repeat.' });
  }
  // Saving the same pattern again must not move the series to a carried-over due date.
  if (task.repeat?.freq === pattern.freq && task.repeat.interval === pattern.interval) return;

  const dueDate = task.dueDate ?? toLocalDate(dependencies.clock.getNow());
  const repeat = createRepeatRule(parseInput(repeatPatternSchema, pattern), dueDate);
  saveTaskChanges(dependencies, taskId, { dueDate, repeat });
}
