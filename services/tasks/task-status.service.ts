import { insertTaskLabel, selectTaskLabels } from '@/repositories/label.repository';
import { insertSubtask, selectSubtasks, updateSubtasks } from '@/repositories/subtask.repository';
import {
  deleteTaskRow,
  findTask,
  insertTask,
  selectNextBoardOrder,
  selectTask,
} from '@/repositories/task.repository';
import { selectTimeLogs, updateTimeLog } from '@/repositories/time-log.repository';
import { runTransaction } from '@/repositories/transaction';
import { allocateKeyNumber } from '@/repositories/workspace.repository';
import { ValidationError } from '@/services/validation';
import type { Dependencies } from '@/shared/types/dependencies';
import type { RepeatRule, Subtask, Task, TaskStatus } from '@/shared/types/task';
import type { LocalDate } from '@/shared/types/time';
import { toLocalDate } from '@/shared/utils/dates';

import { getNextOccurrence } from './recurrence';
import { saveTaskChanges } from './task.service';

/** The result of `setTaskStatus`, with everything that `undoStatusChange` needs. */
export interface StatusChange {
  previousTask: Task;
  changes: Partial<Task>;
  /** Present when one occurrence of a repeating task was completed. */
  occurrence?: { historyCopyId: string; doneSubtaskIds: string[]; nextDueDate: LocalDate };
}

/** Completes, reopens or advances a task. The checkbox, swipe and board all call this. */
export function setTaskStatus(
  dependencies: Dependencies,
  taskId: string,
  status: TaskStatus,
): StatusChange {
  return runTransaction(dependencies.database, () => {
    const task = selectTask(dependencies.database, taskId);
    if (task.status === status) return { previousTask: task, changes: {} };
    if (status === 'done' && task.repeat)
      return completeOccurrence(dependencies, task, task.repeat);

    const changes =
      status === 'done'
        ? getCompletionChanges(dependencies)
        : prepareOpenChanges(dependencies, task, status);
    saveTaskChanges(dependencies, taskId, changes);
    return { previousTask: task, changes };
  });
}

/** Restores the fields that `setTaskStatus` changed. Edits to other fields since then are kept. */
export function undoStatusChange(
  dependencies: Dependencies,
  { previousTask, changes, occurrence }: StatusChange,
): void {
  const { database } = dependencies;
  const task = findTask(database, previousTask.id);
  if (!task || !hasSameState(task, { ...previousTask, ...changes })) {
    throw new ValidationError({
      taskId: 'That can’t be undone, because the task has changed since.',
    });
  }

  const previousValues = Object.fromEntries(
    Object.entries(previousTask).filter(([field]) => field in changes),
  );
  runTransaction(database, () => {
    saveTaskChanges(dependencies, previousTask.id, previousValues);
    if (occurrence) {
      updateSubtasks(database, occurrence.doneSubtaskIds, { done: true });
      deleteHistoryCopy(dependencies, occurrence.historyCopyId, previousTask.id);
    }
  });
}

/** Compares the fields that an undo would overwrite or that it depends on. */
function hasSameState(first: Task, second: Task): boolean {
  const fields = ['workspaceId', 'status', 'dueDate', 'repeat'] as const;
  return fields.every((field) => JSON.stringify(first[field]) === JSON.stringify(second[field]));
}

function getCompletionChanges({ clock }: Dependencies): Partial<Task> {
  return { status: 'done', completedAt: clock.getNow().toISOString(), originalDueDate: null };
}

function prepareOpenChanges(
  { database }: Dependencies,
  task: Task,
  status: TaskStatus,
): Partial<Task> {
  const changes = { status, completedAt: null, boardOrder: selectNextBoardOrder(database, status) };
  if (!task.isHistoryCopy) return changes;
  return {
    ...changes,
    isHistoryCopy: false,
    keyNumber: allocateKeyNumber(database, task.workspaceId),
  };
}

function completeOccurrence(
  dependencies: Dependencies,
  task: Task,
  rule: RepeatRule,
): StatusChange {
  const { database, clock } = dependencies;
  const doneSubtasks = selectSubtasks(database, task.id).filter((subtask) => subtask.done);
  const doneSubtaskIds = doneSubtasks.map((subtask) => subtask.id);
  const historyCopyId = insertHistoryCopy(dependencies, task, doneSubtasks);

  const today = toLocalDate(clock.getNow());
  const latestDate = [rule.occurrenceDate, task.dueDate ?? today, today].reduce((latest, date) =>
    date > latest ? date : latest,
  );
  const nextDueDate = getNextOccurrence(rule, latestDate);
  const changes: Partial<Task> = {
    ...prepareOpenChanges(dependencies, task, 'todo'),
    dueDate: nextDueDate,
    originalDueDate: null,
    repeat: { ...rule, occurrenceDate: nextDueDate },
  };
  saveTaskChanges(dependencies, task.id, changes);
  updateSubtasks(database, doneSubtaskIds, { done: false });
  return {
    previousTask: task,
    changes,
    occurrence: { historyCopyId, doneSubtaskIds, nextDueDate },
  };
}

function insertHistoryCopy(
  dependencies: Dependencies,
  task: Task,
  doneSubtasks: Subtask[],
): string {
  const { database, createUuid } = dependencies;
  const copyId = createUuid();
  insertTask(database, {
    ...task,
    ...getCompletionChanges(dependencies),
    id: copyId,
    repeat: null,
    isHistoryCopy: true,
  });
  for (const label of selectTaskLabels(database, task.id)) {
    insertTaskLabel(database, copyId, label.id);
  }
  for (const subtask of doneSubtasks) {
    insertSubtask(database, { ...subtask, id: createUuid(), taskId: copyId });
  }
  return copyId;
}

/** Keeps a copy that was reopened, and moves time logged on a copy to the original task. */
function deleteHistoryCopy(
  { database }: Dependencies,
  copyId: string,
  originalTaskId: string,
): void {
  if (!findTask(database, copyId)?.isHistoryCopy) return;
  for (const timeLog of selectTimeLogs(database, copyId)) {
    updateTimeLog(database, timeLog.id, { taskId: originalTaskId });
  }
  deleteTaskRow(database, copyId);
}
