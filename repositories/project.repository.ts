import { and, count, eq, getTableColumns } from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';
import type { Project, ProjectSummary } from '@/shared/types/workspace';
import { requireValue } from '@/shared/utils/assert';

import { projects, tasks } from './schema';
import { IS_OPEN } from './task-conditions';

export function selectProjects(database: Database, workspaceId: string): Project[] {
  return database
    .select()
    .from(projects)
    .where(eq(projects.workspaceId, workspaceId))
    .orderBy(projects.sortOrder)
    .all();
}

export function selectProjectSummaries(database: Database): ProjectSummary[] {
  return database
    .select({ ...getTableColumns(projects), openTaskCount: count(tasks.projectId) })
    .from(projects)
    .leftJoin(tasks, and(eq(tasks.projectId, projects.id), IS_OPEN))
    .groupBy(projects.id)
    .orderBy(projects.sortOrder)
    .all();
}

export function selectProject(database: Database, projectId: string): Project {
  const project = database.select().from(projects).where(eq(projects.id, projectId)).get();
  return requireValue(project, `project with id ${projectId}`);
}

export function selectInbox(database: Database, workspaceId: string): Project {
  const inbox = selectProjects(database, workspaceId).find((project) => project.isInbox);
  return requireValue(inbox, `inbox of workspace ${workspaceId}`);
}

export function insertProject(database: Database, project: Project): void {
  database.insert(projects).values(project).run();
}

export function updateProject(
  database: Database,
  projectId: string,
  changes: Partial<Project>,
): void {
  database.update(projects).set(changes).where(eq(projects.id, projectId)).run();
}

export function deleteProjectRow(database: Database, projectId: string): void {
  database.delete(projects).where(eq(projects.id, projectId)).run();
}
