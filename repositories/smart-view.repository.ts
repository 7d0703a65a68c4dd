import { and, between, count, isNotNull, lte, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';
import type { SmartView, TaskSummary } from '@/shared/types/task';
import type { DateRange, LocalDate, LocalTime } from '@/shared/types/time';
import { addDays } from '@/shared/utils/dates';

import { tasks } from './schema';
import {
  BY_NEWEST_COMPLETION,
  BY_SCHEDULE,
  IS_ACTIVE,
  IS_COMPLETED,
  isCompletedWithin,
  isInWorkspace,
  PRIORITY_RANK,
} from './task-conditions';
import { selectTaskSummaries } from './task-summary.repository';
import { countTasks } from './task.repository';

export interface SmartViewFilter {
  view: SmartView;
  /** `null` selects all workspaces. */
  workspaceId: string | null;
  today: LocalDate;
}

const VIEW_ORDERS: Record<SmartView, SQL[]> = {
  today: [sql`${tasks.originalDueDate} nulls last`, ...BY_SCHEDULE],
  next7Days: BY_SCHEDULE,
  inbox: BY_SCHEDULE,
  all: BY_SCHEDULE,
  completed: BY_NEWEST_COMPLETION,
};

function isInView({ view, workspaceId, today }: SmartViewFilter): SQL | undefined {
  const viewConditions: Record<SmartView, SQL[]> = {
    today: [IS_ACTIVE, lte(tasks.dueDate, today)],
    next7Days: [IS_ACTIVE, between(tasks.dueDate, today, addDays(today, 6))],
    inbox: [IS_ACTIVE, sql`${tasks.projectId} in (select id from projects where is_inbox)`],
    all: [IS_ACTIVE],
    completed: [IS_COMPLETED],
  };
  return and(isInWorkspace(workspaceId), ...viewConditions[view]);
}

export function selectViewTasks(
  database: Database,
  filter: SmartViewFilter,
  limit: number,
): TaskSummary[] {
  return selectTaskSummaries(database, {
    condition: isInView(filter),
    order: VIEW_ORDERS[filter.view],
    limit,
  });
}

/** Returns the view's next timed task from `time`, else its highest-priority task. */
export function findNextViewTask(
  database: Database,
  filter: SmartViewFilter,
  time: LocalTime,
): TaskSummary | undefined {
  const upcomingTime = sql`case when ${tasks.dueTime} >= ${time} then ${tasks.dueTime} end nulls last`;
  return selectTaskSummaries(database, {
    condition: isInView(filter),
    order: [upcomingTime, PRIORITY_RANK, ...VIEW_ORDERS[filter.view]],
    limit: 1,
  })[0];
}

export function countViewTasks(database: Database, filter: SmartViewFilter): number {
  return countTasks(database, isInView(filter));
}

export function countCarriedOverTasks(database: Database, filter: SmartViewFilter): number {
  return countTasks(database, and(isInView(filter), isNotNull(tasks.originalDueDate)));
}

export function countViewTasksByDueDate(
  database: Database,
  filter: SmartViewFilter,
): Map<LocalDate | null, number> {
  const rows = database
    .select({ dueDate: tasks.dueDate, taskCount: count() })
    .from(tasks)
    .where(isInView(filter))
    .groupBy(tasks.dueDate)
    .all();
  return new Map(rows.map((row) => [row.dueDate, row.taskCount]));
}

export function countCompletedTasks(
  database: Database,
  workspaceId: string | null,
  range: DateRange,
): number {
  return countTasks(database, and(isInWorkspace(workspaceId), isCompletedWithin(range)));
}
