import {
  and,
  count,
  eq,
  getTableColumns,
  gt,
  inArray,
  lt,
  max,
  ne,
  sql,
  type SQL,
} from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';
import type { Task, TaskStatus } from '@/shared/types/task';
import type { LocalDate } from '@/shared/types/time';
import { requireValue } from '@/shared/utils/assert';
import { toSearchText } from '@/shared/utils/text';

import { tasks } from './schema';
import { IS_ACTIVE, IS_CARRIED_OVER, isInWorkspace } from './task-conditions';

const { searchText: _searchText, ...taskColumns } = getTableColumns(tasks);

export { taskColumns };

export type TaskDates = Pick<Task, 'id' | 'dueDate' | 'originalDueDate'>;

export function toTaskRow(task: Task): typeof tasks.$inferSelect {
  return { ...task, searchText: getTaskSearchText(task) };
}

function getTaskSearchText({ title, notes }: Task): string {
  return toSearchText(`${title}\n${notes}`);
}

export function findTask(database: Database, taskId: string): Task | undefined {
  return database.select(taskColumns).from(tasks).where(eq(tasks.id, taskId)).get();
}

export function selectTask(database: Database, taskId: string): Task {
  return requireValue(findTask(database, taskId), `task with id ${taskId}`);
}

/** Omits completed tasks. */
export function selectTaskDates(database: Database, taskIds: string[]): TaskDates[] {
  return database
    .select({ id: tasks.id, dueDate: tasks.dueDate, originalDueDate: tasks.originalDueDate })
    .from(tasks)
    .where(and(inArray(tasks.id, taskIds), ne(tasks.status, 'done')))
    .all();
}

export function selectCarriedOverTaskIds(database: Database, workspaceId: string | null): string[] {
  return database
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(IS_CARRIED_OVER, isInWorkspace(workspaceId)))
    .all()
    .map(({ id }) => id);
}

export function countTasks(database: Database, condition: SQL | undefined): number {
  return database.select({ rowCount: count() }).from(tasks).where(condition).get()?.rowCount ?? 0;
}

export function countWorkspaceTasks(database: Database, workspaceId: string): number {
  return countTasks(database, isInWorkspace(workspaceId));
}

/** Returns the `boardOrder` that puts a task last in the column of `status`. */
export function selectNextBoardOrder(database: Database, status: TaskStatus): number {
  const row = database
    .select({ boardOrder: max(tasks.boardOrder) })
    .from(tasks)
    .where(eq(tasks.status, status))
    .get();
  return (row?.boardOrder ?? 0) + 1;
}

export function insertTask(database: Database, task: Task): void {
  database.insert(tasks).values(toTaskRow(task)).run();
}

export function updateTask(database: Database, taskId: string, changes: Partial<Task>): void {
  const hasTextChange = changes.title !== undefined || changes.notes !== undefined;
  const searchText = hasTextChange
    ? getTaskSearchText({ ...selectTask(database, taskId), ...changes })
    : undefined;
  database
    .update(tasks)
    .set({ ...changes, searchText })
    .where(eq(tasks.id, taskId))
    .run();
}

export function updateTaskDates(
  database: Database,
  taskIds: string[],
  changes: Pick<Task, 'dueDate' | 'originalDueDate' | 'updatedAt'>,
): void {
  database.update(tasks).set(changes).where(inArray(tasks.id, taskIds)).run();
}

/** Cascades to subtasks, label links and time logs, and detaches focus sessions and the timer. */
export function deleteTaskRow(database: Database, taskId: string): void {
  database.delete(tasks).where(eq(tasks.id, taskId)).run();
}

export function reassignProjectTasks(
  database: Database,
  sourceProjectId: string,
  targetProjectId: string,
): void {
  database
    .update(tasks)
    .set({ projectId: targetProjectId })
    .where(eq(tasks.projectId, sourceProjectId))
    .run();
}

export function advanceOverdueTasks(database: Database, today: LocalDate): void {
  database
    .update(tasks)
    .set({
      dueDate: today,
      originalDueDate: sql`coalesce(${tasks.originalDueDate}, ${tasks.dueDate})`,
    })
    .where(and(IS_ACTIVE, lt(tasks.dueDate, today)))
    .run();
}

/** Reverses a carry-over to a day after `today`, which exists only if the clock moved back. */
export function revertFutureCarryOvers(database: Database, today: LocalDate): void {
  database
    .update(tasks)
    .set({
      dueDate: sql`max(${tasks.originalDueDate}, ${today})`,
      originalDueDate: sql`case when ${tasks.originalDueDate} < ${today} then ${tasks.originalDueDate} end`,
    })
    .where(and(IS_CARRIED_OVER, gt(tasks.dueDate, today)))
    .run();
}
