import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';
import type { Label } from '@/shared/types/workspace';

import { labels, taskLabels } from './schema';

const BY_NAME = sql`${labels.name} collate nocase`;

export function selectLabels(database: Database): Label[] {
  return database.select().from(labels).orderBy(BY_NAME).all();
}

export function selectTaskLabels(database: Database, taskId: string): Label[] {
  return database
    .select(getTableColumns(labels))
    .from(taskLabels)
    .innerJoin(labels, eq(labels.id, taskLabels.labelId))
    .where(eq(taskLabels.taskId, taskId))
    .orderBy(BY_NAME)
    .all();
}

export function insertLabel(database: Database, label: Label): void {
  database.insert(labels).values(label).run();
}

export function updateLabel(database: Database, labelId: string, changes: Partial<Label>): void {
  database.update(labels).set(changes).where(eq(labels.id, labelId)).run();
}

export function deleteLabelRow(database: Database, labelId: string): void {
  database.delete(labels).where(eq(labels.id, labelId)).run();
}

export function insertTaskLabel(database: Database, taskId: string, labelId: string): void {
  database.insert(taskLabels).values({ taskId, labelId }).onConflictDoNothing().run();
}

export function deleteTaskLabelRow(database: Database, taskId: string, labelId: string): void {
  database
    .delete(taskLabels)
    .where(and(eq(taskLabels.taskId, taskId), eq(taskLabels.labelId, labelId)))
    .run();
}
