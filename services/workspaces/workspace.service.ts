import { z } from 'zod';

import { insertProject, selectProjectSummaries } from '@/repositories/project.repository';
import { selectSettings, updateSettings } from '@/repositories/settings.repository';
import { countWorkspaceTasks } from '@/repositories/task.repository';
import { sumLoggedMinutes } from '@/repositories/time-log.repository';
import { runTransaction } from '@/repositories/transaction';
import {
  deleteWorkspaceRow,
  insertWorkspace,
  selectWorkspaces,
  updateWorkspace,
} from '@/repositories/workspace.repository';
import { carryOverTasks } from '@/services/tasks/carry-over.service';
import { nameAndColorSchema, parseInput, ValidationError } from '@/services/validation';
import type { Dependencies } from '@/shared/types/dependencies';
import type { LocalDate } from '@/shared/types/time';
import type { Workspace, WorkspaceSummary } from '@/shared/types/workspace';
import { requireValue } from '@/shared/utils/assert';
import { sumBy } from '@/shared/utils/collections';
import { getWeekBounds } from '@/shared/utils/dates';

export const prefixSchema = z.string().regex(/^[A-Z]{2,6}$/, 'Use 2 to 6 letters, A to Z.');

const workspaceInputSchema = nameAndColorSchema.extend({
  prefix: z.string().trim().toUpperCase().pipe(prefixSchema),
});

export type WorkspaceInput = z.infer<typeof workspaceInputSchema>;

export function listWorkspaces({ database }: Dependencies): Workspace[] {
  return selectWorkspaces(database);
}

function listActiveWorkspaces({ database }: Dependencies): Workspace[] {
  return selectWorkspaces(database).filter((workspace) => !workspace.archived);
}

/** Returns the workspace for new tasks: the selected one, else the last used, else the first. */
export function getDefaultWorkspace(dependencies: Dependencies): Workspace {
  const { selectedWorkspaceId, lastUsedWorkspaceId } = selectSettings(dependencies.database);
  const workspaces = listActiveWorkspaces(dependencies);
  const preferredId = selectedWorkspaceId ?? lastUsedWorkspaceId;
  return requireValue(
    workspaces.find(({ id }) => id === preferredId) ?? workspaces[0],
    'active workspace',
  );
}

export function listWorkspaceSummaries(
  { database }: Dependencies,
  today: LocalDate,
): WorkspaceSummary[] {
  const week = getWeekBounds(today, selectSettings(database).weekStart);
  const activeProjects = selectProjectSummaries(database)
    .filter((project) => !project.archived)
    .sort((first, second) => second.openTaskCount - first.openTaskCount);

  return selectWorkspaces(database).map((workspace) => {
    const projects = activeProjects.filter((project) => project.workspaceId === workspace.id);
    return {
      ...workspace,
      projects,
      openTaskCount: sumBy(projects, (project) => project.openTaskCount),
      weekMinutes: sumLoggedMinutes(database, workspace.id, week),
    };
  });
}

/** Returns the amounts that deleting the workspace would remove. */
export function getWorkspaceTotals(
  { database }: Dependencies,
  workspaceId: string,
): { taskCount: number; loggedMinutes: number } {
  return {
    taskCount: countWorkspaceTasks(database, workspaceId),
    loggedMinutes: sumLoggedMinutes(database, workspaceId),
  };
}

export function createWorkspace(
  { database, clock, createUuid }: Dependencies,
  input: WorkspaceInput,
): Workspace {
  return runTransaction(database, () => {
    const siblings = selectWorkspaces(database);
    const workspace: Workspace = {
      ...parseWorkspaceInput(input, siblings),
      id: createUuid(),
      nextKeyNumber: 1,
      archived: false,
      createdAt: clock.getNow().toISOString(),
      sortOrder: (siblings.at(-1)?.sortOrder ?? -1) + 1,
    };
    insertWorkspace(database, workspace);
    insertProject(database, {
      id: createUuid(),
      workspaceId: workspace.id,
      name: 'Inbox',
      color: 'gray',
      isInbox: true,
      archived: false,
      sortOrder: 0,
    });
    return workspace;
  });
}

export function editWorkspace(
  { database }: Dependencies,
  workspaceId: string,
  input: WorkspaceInput,
): void {
  const siblings = selectWorkspaces(database).filter(({ id }) => id !== workspaceId);
  updateWorkspace(database, workspaceId, parseWorkspaceInput(input, siblings));
}

/** A `workspaceId` of null selects All Workspaces. */
export function switchWorkspace({ database }: Dependencies, workspaceId: string | null): void {
  updateSettings(database, { selectedWorkspaceId: workspaceId });
}

export function markWorkspaceArchived(dependencies: Dependencies, workspaceId: string): void {
  const { database } = dependencies;
  runTransaction(database, () => {
    assertWorkspaceIsRemovable(dependencies, workspaceId);
    updateWorkspace(database, workspaceId, { archived: true });
    if (selectSettings(database).selectedWorkspaceId === workspaceId) {
      switchWorkspace(dependencies, null);
    }
  });
}

export function markWorkspaceActive(dependencies: Dependencies, workspaceId: string): void {
  runTransaction(dependencies.database, () => {
    updateWorkspace(dependencies.database, workspaceId, { archived: false });
    carryOverTasks(dependencies);
  });
}

export function deleteWorkspace(dependencies: Dependencies, workspaceId: string): void {
  assertWorkspaceIsRemovable(dependencies, workspaceId);
  deleteWorkspaceRow(dependencies.database, workspaceId);
}

function assertWorkspaceIsRemovable(dependencies: Dependencies, workspaceId: string): void {
  if (listActiveWorkspaces(dependencies).every(({ id }) => id === workspaceId)) {
    throw new ValidationError({
      workspaceId: 'This is your only active workspace. Add another one first.',
    });
  }
}

function parseWorkspaceInput(input: WorkspaceInput, siblings: Workspace[]): WorkspaceInput {
  const values = parseInput(workspaceInputSchema, input);
  const duplicate = siblings.find(({ prefix }) => prefix === values.prefix);
  if (duplicate) {
    throw new ValidationError({ prefix: `${duplicate.name} already uses ${duplicate.prefix}.` });
  }
  return values;
}
