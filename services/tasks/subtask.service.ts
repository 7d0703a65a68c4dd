import {
  deleteSubtaskRow,
  insertSubtask,
  selectSubtasks,
  updateSubtasks,
} from '@/repositories/subtask.repository';
import { findTask } from '@/repositories/task.repository';
import { runTransaction } from '@/repositories/transaction';
import { parseInput, ValidationError } from '@/services/validation';
import type { Dependencies } from '@/shared/types/dependencies';
import type { Subtask } from '@/shared/types/task';
import { requireValue } from '@/shared/utils/assert';

import { titleSchema } from './task-input';

export function createSubtask(
  { database, createUuid }: Dependencies,
  taskId: string,
  title: string,
): Subtask {
  const subtask: Subtask = {
    id: createUuid(),
    taskId,
    title: parseInput(titleSchema, title),
    done: false,
    sortOrder: (selectSubtasks(database, taskId).at(-1)?.sortOrder ?? -1) + 1,
  };
  insertSubtask(database, subtask);
  return subtask;
}

export function renameSubtask({ database }: Dependencies, subtaskId: string, title: string): void {
  updateSubtasks(database, [subtaskId], { title: parseInput(titleSchema, title) });
}

export function setSubtaskDone({ database }: Dependencies, subtaskId: string, done: boolean): void {
  updateSubtasks(database, [subtaskId], { done });
}

export function reorderSubtasks({ database }: Dependencies, orderedSubtaskIds: string[]): void {
  runTransaction(database, () => {
    orderedSubtaskIds.forEach((subtaskId, sortOrder) => {
      updateSubtasks(database, [subtaskId], { sortOrder });
    });
  });
}

/** Returns the deleted subtask, for `undoSubtaskDeletion`. */
export function deleteSubtask({ database }: Dependencies, subtaskId: string): Subtask {
  return requireValue(deleteSubtaskRow(database, subtaskId), `subtask with id ${subtaskId}`);
}

export function undoSubtaskDeletion({ database }: Dependencies, subtask: Subtask): void {
  if (!findTask(database, subtask.taskId)) {
    throw new ValidationError({ taskId: 'That subtask’s task has since been deleted.' });
  }
  insertSubtask(database, subtask);
}
