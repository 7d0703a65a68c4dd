import { eq, getTableColumns, inArray } from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';
import type { Subtask } from '@/shared/types/task';
import { toSearchText } from '@/shared/utils/text';

import { subtasks } from './schema';

const { searchText: _searchText, ...subtaskColumns } = getTableColumns(subtasks);

export { subtaskColumns };

export function toSubtaskRow(subtask: Subtask): typeof subtasks.$inferSelect {
  return { ...subtask, searchText: toSearchText(subtask.title) };
}

export function selectSubtasks(database: Database, taskId: string): Subtask[] {
  return database
    .select(subtaskColumns)
    .from(subtasks)
    .where(eq(subtasks.taskId, taskId))
    .orderBy(subtasks.sortOrder)
    .all();
}

export function insertSubtask(database: Database, subtask: Subtask): void {
  database.insert(subtasks).values(toSubtaskRow(subtask)).run();
}

export function updateSubtasks(
  database: Database,
  subtaskIds: string[],
  changes: Partial<Subtask>,
): void {
  const searchText = changes.title === undefined ? undefined : toSearchText(changes.title);
  database
    .update(subtasks)
    .set({ ...changes, searchText })
    .where(inArray(subtasks.id, subtaskIds))
    .run();
}

export function deleteSubtaskRow(database: Database, subtaskId: string): Subtask | undefined {
  return database
    .delete(subtasks)
    .where(eq(subtasks.id, subtaskId))
    .returning(subtaskColumns)
    .get();
}
