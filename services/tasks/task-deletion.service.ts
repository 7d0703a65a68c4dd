import { attachSessionsToTask, selectTaskSessions } from '@/repositories/focus-session.repository';
import { insertTaskLabel, selectLabels, selectTaskLabels } from '@/repositories/label.repository';
import { selectProjects } from '@/repositories/project.repository';
import { insertSubtask, selectSubtasks } from '@/repositories/subtask.repository';
import { deleteTaskRow, insertTask, selectTask } from '@/repositories/task.repository';
import { insertTimeLog, selectTimeLogs } from '@/repositories/time-log.repository';
import { selectTimer, updateTimerTask } from '@/repositories/timer.repository';
import { runTransaction } from '@/repositories/transaction';
import { ValidationError } from '@/services/validation';
import type { Dependencies } from '@/shared/types/dependencies';
import type { Subtask, Task, TimeLog } from '@/shared/types/task';

/** Everything that `deleteTask` removed or detached. */
export interface DeletedTask {
  task: Task;
  subtasks: Subtask[];
  labelIds: string[];
  timeLogs: TimeLog[];
  sessionIds: string[];
  wasTimerTask: boolean;
}

export function deleteTask({ database }: Dependencies, taskId: string): DeletedTask {
  return runTransaction(database, () => {
    const snapshot: DeletedTask = {
      task: selectTask(database, taskId),
      subtasks: selectSubtasks(database, taskId),
      labelIds: selectTaskLabels(database, taskId).map((label) => label.id),
      timeLogs: selectTimeLogs(database, taskId),
      sessionIds: selectTaskSessions(database, taskId).map((session) => session.id),
      wasTimerTask: selectTimer(database).taskId === taskId,
    };
    deleteTaskRow(database, taskId);
    return snapshot;
  });
}

/** A project deleted in the meantime is replaced by the Inbox; a deleted label is skipped. */
export function undoTaskDeletion({ database }: Dependencies, snapshot: DeletedTask): void {
  const { task } = snapshot;
  runTransaction(database, () => {
    const projects = selectProjects(database, task.workspaceId);
    const project =
      projects.find(({ id }) => id === task.projectId) ?? projects.find(({ isInbox }) => isInbox);
    if (!project) {
      throw new ValidationError({ workspaceId: 'That task’s workspace has since been deleted.' });
    }

    insertTask(database, { ...task, projectId: project.id });
    for (const subtask of snapshot.subtasks) insertSubtask(database, subtask);
    for (const timeLog of snapshot.timeLogs.toReversed()) insertTimeLog(database, timeLog);
    for (const label of selectLabels(database)) {
      if (snapshot.labelIds.includes(label.id)) insertTaskLabel(database, task.id, label.id);
    }
    attachSessionsToTask(database, snapshot.sessionIds, task.id);
    if (snapshot.wasTimerTask && selectTimer(database).taskId === null)
      updateTimerTask(database, task.id);
  });
}
