import { and, eq, gte, isNotNull, sql } from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';
import type { LocalDate, LocalTime } from '@/shared/types/time';

import { tasks, workspaces } from './schema';
import { IS_ACTIVE } from './task-conditions';
import { TASK_KEY } from './task-summary.repository';

export interface TimedTask {
  id: string;
  key: string;
  title: string;
  dueDate: LocalDate;
  dueTime: LocalTime;
}

/** Returns the first `limit` open tasks that are due after `time` on `date`, earliest first. */
export function selectUpcomingTimedTasks(
  database: Database,
  date: LocalDate,
  time: LocalTime,
  limit: number,
): TimedTask[] {
  return database
    .select({
      id: tasks.id,
      key: TASK_KEY,
      title: tasks.title,
      dueDate: sql<LocalDate>`${tasks.dueDate}`,
      dueTime: sql<LocalTime>`${tasks.dueTime}`,
    })
    .from(tasks)
    .crossJoin(workspaces)
    .where(
      and(
        eq(workspaces.id, tasks.workspaceId),
        IS_ACTIVE,
        gte(tasks.dueDate, date),
        isNotNull(tasks.dueTime),
        sql`(${tasks.dueDate}, ${tasks.dueTime}) > (${date}, ${time})`,
      ),
    )
    .orderBy(tasks.dueDate, tasks.dueTime)
    .limit(limit)
    .all();
}
