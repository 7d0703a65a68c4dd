import { eq } from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';
import type { Workspace } from '@/shared/types/workspace';
import { requireValue } from '@/shared/utils/assert';

import { workspaces } from './schema';

export function selectWorkspaces(database: Database): Workspace[] {
  return database.select().from(workspaces).orderBy(workspaces.sortOrder).all();
}

export function selectWorkspace(database: Database, workspaceId: string): Workspace {
  const workspace = database.select().from(workspaces).where(eq(workspaces.id, workspaceId)).get();
  return requireValue(workspace, `workspace with id ${workspaceId}`);
}

export function insertWorkspace(database: Database, workspace: Workspace): void {
  database.insert(workspaces).values(workspace).run();
}

export function updateWorkspace(
  database: Database,
  workspaceId: string,
  changes: Partial<Workspace>,
): void {
  database.update(workspaces).set(changes).where(eq(workspaces.id, workspaceId)).run();
}

/** Returns the workspace's next key number and increments the counter. */
export function allocateKeyNumber(database: Database, workspaceId: string): number {
  const { nextKeyNumber } = selectWorkspace(database, workspaceId);
  updateWorkspace(database, workspaceId, { nextKeyNumber: nextKeyNumber + 1 });
  return nextKeyNumber;
}

/** Cascades to the workspace's projects and tasks. */
export function deleteWorkspaceRow(database: Database, workspaceId: string): void {
  database.delete(workspaces).where(eq(workspaces.id, workspaceId)).run();
}
