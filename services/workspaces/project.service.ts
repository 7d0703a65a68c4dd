import {
  deleteProjectRow,
  insertProject,
  selectInbox,
  selectProject,
  selectProjects,
  selectProjectSummaries,
  updateProject,
} from '@/repositories/project.repository';
import { reassignProjectTasks } from '@/repositories/task.repository';
import { runTransaction } from '@/repositories/transaction';
import { carryOverTasks } from '@/services/tasks/carry-over.service';
import {
  nameAndColorSchema,
  parseInput,
  ValidationError,
  type NameAndColor,
} from '@/services/validation';
import type { Database, Dependencies } from '@/shared/types/dependencies';
import type { Project, ProjectSummary } from '@/shared/types/workspace';
import { findByName } from '@/shared/utils/text';

/** Lists the projects of every workspace, archived ones included. */
export function listProjects({ database }: Dependencies): ProjectSummary[] {
  return selectProjectSummaries(database);
}

export function createProject(
  { database, createUuid }: Dependencies,
  workspaceId: string,
  input: NameAndColor,
): Project {
  const siblings = selectProjects(database, workspaceId);
  const project: Project = {
    ...parseProjectInput(input, siblings),
    id: createUuid(),
    workspaceId,
    isInbox: false,
    archived: false,
    sortOrder: (siblings.at(-1)?.sortOrder ?? -1) + 1,
  };
  insertProject(database, project);
  return project;
}

export function editProject(
  { database }: Dependencies,
  projectId: string,
  input: NameAndColor,
): void {
  const { workspaceId } = selectEditableProject(database, projectId);
  const siblings = selectProjects(database, workspaceId).filter(({ id }) => id !== projectId);
  updateProject(database, projectId, parseProjectInput(input, siblings));
}

export function setProjectArchived(
  dependencies: Dependencies,
  projectId: string,
  archived: boolean,
): void {
  const { database } = dependencies;
  runTransaction(database, () => {
    const project = selectEditableProject(database, projectId);
    updateProject(database, project.id, { archived });
    if (!archived) carryOverTasks(dependencies);
  });
}

/** Deletes the project and moves its tasks to the workspace's Inbox. */
export function deleteProject(dependencies: Dependencies, projectId: string): void {
  const { database } = dependencies;
  runTransaction(database, () => {
    const project = selectEditableProject(database, projectId);
    reassignProjectTasks(database, projectId, selectInbox(database, project.workspaceId).id);
    deleteProjectRow(database, projectId);
    if (project.archived) carryOverTasks(dependencies);
  });
}

function selectEditableProject(database: Database, projectId: string): Project {
  const project = selectProject(database, projectId);
  if (project.isInbox) {
    throw new ValidationError({ projectId: 'The Inbox can’t be renamed, archived or deleted.' });
  }
  return project;
}

function parseProjectInput(input: NameAndColor, siblings: Project[]): NameAndColor {
  const values = parseInput(nameAndColorSchema, input);
  const duplicate = findByName(siblings, values.name);
  if (duplicate) {
    const description = duplicate.archived ? 'an archived project' : 'a project';
    throw new ValidationError({
      name: `This workspace already has ${description} called “${duplicate.name}”.`,
    });
  }
  return values;
}
