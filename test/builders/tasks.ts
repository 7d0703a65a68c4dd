import { insertFocusSession } from '@/repositories/focus-session.repository';
import { getSmartViewPage } from '@/services/tasks/smart-view.service';
import { createTask } from '@/services/tasks/task.service';
import { createTimeLog } from '@/services/tasks/time-log.service';
import { createLabel } from '@/services/workspaces/label.service';
import { createProject } from '@/services/workspaces/project.service';
import { createWorkspace, listWorkspaces } from '@/services/workspaces/workspace.service';
import { toLocalDate } from '@/shared/utils/dates';

export const WEEKLY = { freq: 'weekly', interval: 1 };

export function getPersonalWorkspace(dependencies) {
  return listWorkspaces(dependencies)[0];
}

export function buildWorkspace(dependencies, values = {}) {
  return createWorkspace(dependencies, {
    name: 'Acme',
    prefix: 'ACME',
    color: 'violet',
    ...values,
  });
}

export function buildProject(
  dependencies,
  { workspaceId = getPersonalWorkspace(dependencies).id, name = 'Website' } = {},
) {
  return createProject(dependencies, workspaceId, { name, color: 'blue' });
}

export function buildLabel(dependencies, name = 'design') {
  return createLabel(dependencies, { name, color: 'pink' });
}

export function buildStoredTask(dependencies, values = {}) {
  return createTask(dependencies, {
    workspaceId: getPersonalWorkspace(dependencies).id,
    title: 'Write report',
    ...values,
  });
}

export function buildTimeLog(dependencies, task, values = {}) {
  return createTimeLog(dependencies, task.id, {
    date: toLocalDate(dependencies.clock.getNow()),
    minutes: 30,
    ...values,
  });
}

/** A completed 25-minute focus phase that starts now. */
export function buildFocusSession({ database, clock, createUuid }, values = {}) {
  const now = clock.getNow();
  const session = {
    id: createUuid(),
    taskId: null,
    phase: 'focus',
    plannedSeconds: 1500,
    startedAt: now.toISOString(),
    pausedTotalSeconds: 0,
    endedAt: new Date(now.getTime() + 1_500_000).toISOString(),
    outcome: 'completed',
    ...values,
  };
  insertFocusSession(database, session);
  return session;
}

export function listViewTasks(dependencies, view, workspaceId = null) {
  const today = toLocalDate(dependencies.clock.getNow());
  return getSmartViewPage(dependencies, { view, workspaceId, today }, 1000).groups.flatMap(
    (group) => group.tasks,
  );
}

export function listViewTitles(dependencies, view, workspaceId = null) {
  return listViewTasks(dependencies, view, workspaceId).map((task) => task.title);
}
