import { selectTaskSessions } from '@/repositories/focus-session.repository';
import { selectTaskLabels } from '@/repositories/label.repository';
import { selectProject } from '@/repositories/project.repository';
import { selectSubtasks } from '@/repositories/subtask.repository';
import { findTaskSummary } from '@/repositories/task-summary.repository';
import { selectTask } from '@/repositories/task.repository';
import { selectTimeLogs } from '@/repositories/time-log.repository';
import { selectWorkspace } from '@/repositories/workspace.repository';
import type { Dependencies } from '@/shared/types/dependencies';
import type { FocusSession } from '@/shared/types/focus';
import type { Subtask, Task, TaskSummary, TimeLog } from '@/shared/types/task';
import type { Label, Project, Workspace } from '@/shared/types/workspace';

export interface TaskDetail extends Task, TaskSummary {
  workspace: Workspace;
  project: Project;
  labels: Label[];
  subtasks: Subtask[];
  timeLogs: TimeLog[];
  focusSessions: FocusSession[];
}

/** Returns null if the task has been deleted. */
export function getTaskDetail({ database }: Dependencies, taskId: string): TaskDetail | null {
  const summary = findTaskSummary(database, taskId);
  if (!summary) return null;
  return {
    ...selectTask(database, taskId),
    ...summary,
    workspace: selectWorkspace(database, summary.workspaceId),
    project: selectProject(database, summary.projectId),
    labels: selectTaskLabels(database, taskId),
    subtasks: selectSubtasks(database, taskId),
    timeLogs: selectTimeLogs(database, taskId),
    focusSessions: selectTaskSessions(database, taskId).filter(({ phase }) => phase === 'focus'),
  };
}
