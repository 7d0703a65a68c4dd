// The filters and sort orders that task queries share.
import { and, desc, eq, gte, isNotNull, isNull, lt, sql, type Column, type SQL } from 'drizzle-orm';

import type { DateRange } from '@/shared/types/time';
import { addDays, toInstant } from '@/shared/utils/dates';

import { tasks } from './schema';

export const IS_OPEN = isNull(tasks.completedAt);

export const IS_COMPLETED = isNotNull(tasks.completedAt);

/**
 * Open, and in a project and workspace that are not archived. The unary plus keeps SQLite from
 * choosing the project index for this term in place of an index that matches the sort order.
 */
export const IS_ACTIVE = sql`${IS_OPEN} and +${tasks.projectId} in (
  select p.id from projects p join workspaces w on w.id = p.workspace_id
  where not p.archived and not w.archived)`;

export const IS_CARRIED_OVER = and(isNotNull(tasks.originalDueDate), IS_ACTIVE);

/** A `workspaceId` of null matches every workspace. */
export function isInWorkspace(workspaceId: string | null): SQL | undefined {
  return workspaceId === null ? undefined : eq(tasks.workspaceId, workspaceId);
}

/** Like `isInWorkspace`, for a table that references a task. */
export function hasTaskInWorkspace(taskId: Column, workspaceId: string | null): SQL | undefined {
  if (workspaceId === null) return undefined;
  return sql`exists (select 1 from tasks t where t.id = ${taskId} and t.workspace_id = ${workspaceId})`;
}

/** Matches an instant that falls on one of the local days of the range. */
export function isInstantWithin(
  column: Column,
  { startDate, endDate }: DateRange,
): SQL | undefined {
  return and(gte(column, toInstant(startDate)), lt(column, toInstant(addDays(endDate, 1))));
}

export function isCompletedWithin(range: DateRange): SQL | undefined {
  return isInstantWithin(tasks.completedAt, range);
}

/** 0 is the highest priority. */
export const PRIORITY_RANK = sql`case ${tasks.priority} when 'high' then 0 when 'medium' then 1 when 'low' then 2 else 3 end`;

export const BY_SCHEDULE = [
  sql`${tasks.dueDate} nulls last`,
  sql`${tasks.dueTime} nulls last`,
  PRIORITY_RANK,
  sql`${tasks.createdAt}`,
  sql`${tasks.keyNumber}`,
];

export const BY_NEWEST_COMPLETION = [desc(tasks.completedAt)];
