import { and, eq, lte, ne, or, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';
import type { DateRange, LocalDate } from '@/shared/types/time';

import { tasks, workspaces } from './schema';
import {
  BY_NEWEST_COMPLETION,
  BY_SCHEDULE,
  IS_ACTIVE,
  IS_CARRIED_OVER,
  IS_COMPLETED,
  isCompletedWithin,
  isInWorkspace,
} from './task-conditions';
import { selectTaskPage, TASK_KEY, type TaskPage } from './task-summary.repository';

export interface StandupLine {
  key: string;
  title: string;
}

export function selectCompletedPage(
  database: Database,
  workspaceId: string | null,
  range: DateRange,
  limit: number,
): TaskPage {
  return selectTaskPage(database, {
    condition: and(isInWorkspace(workspaceId), isCompletedWithin(range)),
    order: BY_NEWEST_COMPLETION,
    limit,
  });
}

export function selectStartedPage(
  database: Database,
  workspaceId: string | null,
  limit: number,
): TaskPage {
  return selectTaskPage(database, {
    condition: and(isInWorkspace(workspaceId), ne(tasks.status, 'todo'), IS_ACTIVE),
    order: BY_SCHEDULE,
    limit,
  });
}

export function selectCarriedOverPage(
  database: Database,
  workspaceId: string | null,
  limit: number,
): TaskPage {
  return selectTaskPage(database, {
    condition: and(isInWorkspace(workspaceId), IS_CARRIED_OVER),
    order: [sql`${tasks.originalDueDate}`, ...BY_SCHEDULE],
    limit,
  });
}

/** Lists tasks that were completed or had time logged in `range`. */
export function selectWorkedLines(
  database: Database,
  workspaceId: string | null,
  range: DateRange,
): StandupLine[] {
  const hasLogInRange = sql`${tasks.id} in (select task_id from time_logs where date between ${range.startDate} and ${range.endDate})`;
  return [
    ...selectLines(database, workspaceId, isCompletedWithin(range)),
    ...selectLines(database, workspaceId, and(hasLogInRange, or(IS_COMPLETED, IS_ACTIVE))),
  ];
}

/** Lists tasks that were completed today, are in progress, or are due and not in review. */
export function selectPlannedLines(
  database: Database,
  workspaceId: string | null,
  today: LocalDate,
): StandupLine[] {
  const isPlanned = or(
    eq(tasks.status, 'in_progress'),
    and(eq(tasks.status, 'todo'), lte(tasks.dueDate, today)),
  );
  return [
    ...selectLines(database, workspaceId, isCompletedWithin({ startDate: today, endDate: today })),
    ...selectLines(database, workspaceId, and(IS_ACTIVE, isPlanned)),
  ];
}

export function selectInReviewLines(database: Database, workspaceId: string | null): StandupLine[] {
  return selectLines(database, workspaceId, and(IS_ACTIVE, eq(tasks.status, 'in_review')));
}

function selectLines(
  database: Database,
  workspaceId: string | null,
  condition: SQL | undefined,
): StandupLine[] {
  return database
    .select({ key: TASK_KEY, title: tasks.title })
    .from(tasks)
    .crossJoin(workspaces)
    .where(and(eq(workspaces.id, tasks.workspaceId), isInWorkspace(workspaceId), condition))
    .orderBy(workspaces.sortOrder, tasks.keyNumber)
    .all();
}
