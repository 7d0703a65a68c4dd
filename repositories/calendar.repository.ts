import { and, between, count, eq, sql } from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';
import type { Priority } from '@/shared/types/task';
import type { DateRange, LocalDate } from '@/shared/types/time';

import { tasks } from './schema';
import { BY_SCHEDULE, IS_ACTIVE, isInWorkspace, PRIORITY_RANK } from './task-conditions';
import { selectTaskPage, type TaskPage } from './task-summary.repository';

interface DueCount {
  date: LocalDate;
  priority: Priority;
  taskCount: number;
}

/** Counts open tasks by due date and priority, highest priority first. */
export function selectDueCounts(
  database: Database,
  workspaceId: string | null,
  { startDate, endDate }: DateRange,
): DueCount[] {
  return database
    .select({
      date: sql<LocalDate>`${tasks.dueDate}`,
      priority: tasks.priority,
      taskCount: count(),
    })
    .from(tasks)
    .where(and(IS_ACTIVE, isInWorkspace(workspaceId), between(tasks.dueDate, startDate, endDate)))
    .groupBy(tasks.dueDate, tasks.priority)
    .orderBy(PRIORITY_RANK)
    .all();
}

export function selectDuePage(
  database: Database,
  workspaceId: string | null,
  date: LocalDate,
  limit: number,
): TaskPage {
  return selectTaskPage(database, {
    condition: and(IS_ACTIVE, isInWorkspace(workspaceId), eq(tasks.dueDate, date)),
    order: BY_SCHEDULE,
    limit,
  });
}
