import { eq, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';
import type { TaskSummary } from '@/shared/types/task';
import { requireValue } from '@/shared/utils/assert';

import { projects, tasks, workspaces } from './schema';
import { countTasks } from './task.repository';

/** A `limit` that selects every row. */
export const NO_LIMIT = -1;

/** Requires a join with `workspaces`. */
export const TASK_KEY = sql<string>`${workspaces.prefix} || '-' || ${tasks.keyNumber}`;

const summaryColumns = {
  id: tasks.id,
  workspaceId: tasks.workspaceId,
  projectId: tasks.projectId,
  title: tasks.title,
  status: tasks.status,
  priority: tasks.priority,
  dueDate: tasks.dueDate,
  dueTime: tasks.dueTime,
  originalDueDate: tasks.originalDueDate,
  repeat: tasks.repeat,
  completedAt: tasks.completedAt,
  boardOrder: tasks.boardOrder,
  key: TASK_KEY,
  workspaceColor: workspaces.color,
  projectName: projects.name,
  isInInbox: projects.isInbox,
  labelNames: sql`(
    select json_group_array(l.name order by l.name collate nocase)
    from task_labels tl join labels l on l.id = tl.label_id where tl.task_id = ${tasks.id})`.mapWith(
    (json: string) => JSON.parse(json) as string[],
  ),
  subtaskCount: sql<number>`(select count(*) from subtasks where task_id = ${tasks.id})`,
  doneSubtaskCount: sql<number>`(select count(*) from subtasks where task_id = ${tasks.id} and done = 1)`,
  loggedMinutes: sql<number>`(select coalesce(sum(minutes), 0) from time_logs where task_id = ${tasks.id})`,
};

export interface TaskSummaryQuery {
  condition: SQL | undefined;
  order: SQL[];
  limit: number;
}

export interface TaskPage {
  tasks: TaskSummary[];
  /** The number of matches, including those beyond the limit. */
  totalCount: number;
}

/** The one query behind every list of tasks. */
export function selectTaskSummaries(
  database: Database,
  { condition, order, limit }: TaskSummaryQuery,
): TaskSummary[] {
  // The subquery selects the page, so the joins and counts run for at most `limit` rows.
  const pageRowIds = database
    .select({ rowId: sql`rowid` })
    .from(tasks)
    .where(condition)
    .orderBy(...order)
    .limit(limit);
  return database
    .select(summaryColumns)
    .from(tasks)
    .innerJoin(workspaces, eq(workspaces.id, tasks.workspaceId))
    .innerJoin(projects, eq(projects.id, tasks.projectId))
    .where(sql`${tasks}.rowid in ${pageRowIds}`)
    .orderBy(...order)
    .all();
}

export function findTaskSummary(database: Database, taskId: string): TaskSummary | undefined {
  return selectTaskSummaries(database, { condition: eq(tasks.id, taskId), order: [], limit: 1 })[0];
}

export function selectTaskSummary(database: Database, taskId: string): TaskSummary {
  return requireValue(findTaskSummary(database, taskId), `task with id ${taskId}`);
}

export function selectTaskPage(database: Database, query: TaskSummaryQuery): TaskPage {
  const pageTasks = selectTaskSummaries(database, query);
  const isPageFull = pageTasks.length === query.limit;
  return {
    tasks: pageTasks,
    totalCount: isPageFull ? countTasks(database, query.condition) : pageTasks.length,
  };
}
