import { selectTaskLabels } from '@/repositories/label.repository';
import { selectSubtasks } from '@/repositories/subtask.repository';
import { selectTaskSummary } from '@/repositories/task-summary.repository';
import { selectTask } from '@/repositories/task.repository';
import { runTransaction } from '@/repositories/transaction';
import type { Dependencies } from '@/shared/types/dependencies';
import type { TaskSummary } from '@/shared/types/task';

import { createSubtask } from './subtask.service';
import { createTask } from './task.service';

/** Creates an open copy with a new key, unchecked subtasks and no logged time. */
export function createTaskCopy(dependencies: Dependencies, taskId: string): TaskSummary {
  const { database } = dependencies;
  return runTransaction(database, () => {
    const source = selectTask(database, taskId);
    const labelIds = selectTaskLabels(database, taskId).map((label) => label.id);
    // The due date of a completed task would make its copy overdue.
    const due = source.status === 'done' ? { dueDate: null, dueTime: null } : {};
    const copy = createTask(dependencies, { ...source, ...due, status: 'todo', labelIds });
    for (const { title } of selectSubtasks(database, taskId))
      createSubtask(dependencies, copy.id, title);
    return selectTaskSummary(database, copy.id);
  });
}
