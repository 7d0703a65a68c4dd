import { deleteTaskLabelRow, insertTaskLabel } from '@/repositories/label.repository';
import { selectInbox, selectProject } from '@/repositories/project.repository';
import { updateSettings } from '@/repositories/settings.repository';
import {
  insertTask,
  selectNextBoardOrder,
  selectTask,
  updateTask,
} from '@/repositories/task.repository';
import { runTransaction } from '@/repositories/transaction';
import { allocateKeyNumber } from '@/repositories/workspace.repository';
import { parseInput } from '@/services/validation';
import type { Dependencies } from '@/shared/types/dependencies';
import type { Task } from '@/shared/types/task';
import { toLocalDate } from '@/shared/utils/dates';

import { createRepeatRule } from './recurrence';
import { newTaskSchema, taskEditSchema, type NewTask, type TaskEdit } from './task-input';

export function createTask({ database, clock, createUuid }: Dependencies, input: NewTask): Task {
  const { labelIds, ...values } = parseInput(newTaskSchema, input);
  const now = clock.getNow();
  const startDate = values.dueDate ?? toLocalDate(now);

  return runTransaction(database, () => {
    const task: Task = {
      ...values,
      id: createUuid(),
      projectId: values.projectId ?? selectInbox(database, values.workspaceId).id,
      keyNumber: allocateKeyNumber(database, values.workspaceId),
      dueDate: values.repeat || values.dueTime ? startDate : values.dueDate,
      originalDueDate: null,
      repeat: values.repeat && createRepeatRule(values.repeat, startDate),
      isHistoryCopy: false,
      completedAt: null,
      createdAt: now.toISOString(),
      updatedAt: now.toISOString(),
      boardOrder: selectNextBoardOrder(database, values.status),
    };
    insertTask(database, task);
    for (const labelId of labelIds) insertTaskLabel(database, task.id, labelId);
    updateSettings(database, { lastUsedWorkspaceId: task.workspaceId });
    return task;
  });
}

export function editTask(dependencies: Dependencies, taskId: string, edit: TaskEdit): void {
  saveTaskChanges(dependencies, taskId, parseInput(taskEditSchema, edit));
}

export function setTaskLabel(
  dependencies: Dependencies,
  taskId: string,
  labelId: string,
  isAttached: boolean,
): void {
  const { database } = dependencies;
  runTransaction(database, () => {
    if (isAttached) insertTaskLabel(database, taskId, labelId);
    else deleteTaskLabelRow(database, taskId, labelId);
    saveTaskChanges(dependencies, taskId, {});
  });
}

/** A move to a project of another workspace issues a new key there. */
export function moveTaskToProject(
  dependencies: Dependencies,
  taskId: string,
  projectId: string,
): void {
  const { database } = dependencies;
  runTransaction(database, () => {
    const { workspaceId } = selectProject(database, projectId);
    const keyChanges =
      workspaceId === selectTask(database, taskId).workspaceId
        ? {}
        : {
            workspaceId,
            keyNumber: allocateKeyNumber(database, workspaceId),
            isHistoryCopy: false,
          };
    saveTaskChanges(dependencies, taskId, { projectId, ...keyChanges });
  });
}

export function moveTaskToWorkspace(
  dependencies: Dependencies,
  taskId: string,
  workspaceId: string,
): void {
  const { database } = dependencies;
  if (selectTask(database, taskId).workspaceId === workspaceId) return;
  moveTaskToProject(dependencies, taskId, selectInbox(database, workspaceId).id);
}

/** Writes already validated `changes` and sets `updatedAt`. For use by other services. */
export function saveTaskChanges(
  { database, clock }: Dependencies,
  taskId: string,
  changes: Partial<Task>,
): void {
  updateTask(database, taskId, { ...changes, updatedAt: clock.getNow().toISOString() });
}
