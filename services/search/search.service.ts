import {
  selectCompletedMatches,
  selectExactKeyMatches,
  selectOpenMatches,
  type SearchFilter,
} from '@/repositories/search.repository';
import type { TaskGroup } from '@/services/tasks/task-groups';
import type { Dependencies } from '@/shared/types/dependencies';
import type { TaskSummary } from '@/shared/types/task';

/** Returns the task with exactly that key, then `limit` open and completed matches in that order. */
export function searchTasks(
  { database }: Dependencies,
  filter: SearchFilter,
  limit: number,
): TaskGroup[] {
  const keyMatches = selectExactKeyMatches(database, filter);
  const openMatches = selectOpenMatches(database, filter, limit);
  const remainingLimit = limit - openMatches.length;
  const completedMatches =
    remainingLimit > 0 ? selectCompletedMatches(database, filter, remainingLimit) : [];
  const isOtherTask = (task: TaskSummary): boolean => task.id !== keyMatches[0]?.id;

  return [
    { id: 'key', title: 'Exact match', tasks: keyMatches },
    { id: 'open', title: 'Open', tasks: openMatches.filter(isOtherTask) },
    { id: 'completed', title: 'Completed', tasks: completedMatches.filter(isOtherTask) },
  ].filter((group) => group.tasks.length > 0);
}

/** Searches all workspaces. Tasks due today come first. */
export function searchOpenTasks(
  { database }: Dependencies,
  text: string,
  limit: number,
): TaskSummary[] {
  return selectOpenMatches(database, { text, workspaceId: null }, limit);
}
