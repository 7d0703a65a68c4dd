import { and, between, eq, sql } from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';
import type { TimeEntry } from '@/shared/types/report';
import type { DateRange } from '@/shared/types/time';

import { aggregateRows } from './json-rows';
import { projects, tasks, timeLogs, workspaces } from './schema';
import { isInWorkspace } from './task-conditions';
import { TASK_KEY } from './task-summary.repository';

const TIME_ENTRIES = aggregateRows<TimeEntry>(
  {
    date: timeLogs.date,
    minutes: timeLogs.minutes,
    note: timeLogs.note,
    taskId: tasks.id,
    taskKey: TASK_KEY,
    taskTitle: tasks.title,
    projectId: projects.id,
    projectName: projects.name,
    workspaceId: workspaces.id,
    workspaceName: workspaces.name,
    workspaceColor: workspaces.color,
  },
  sql`${timeLogs.date}, ${timeLogs}.rowid`,
);

/** The one source of logged time for the Reports screen, the CSV and the PDF. Oldest first. */
export function selectTimeEntries(
  database: Database,
  workspaceId: string | null,
  { startDate, endDate }: DateRange,
): TimeEntry[] {
  // CROSS JOIN fixes the loop order, so SQLite reads only the logs in the range.
  const row = database
    .select({ entries: TIME_ENTRIES })
    .from(timeLogs)
    .crossJoin(tasks)
    .crossJoin(projects)
    .crossJoin(workspaces)
    .where(
      and(
        between(timeLogs.date, startDate, endDate),
        eq(tasks.id, timeLogs.taskId),
        eq(projects.id, tasks.projectId),
        eq(workspaces.id, tasks.workspaceId),
        isInWorkspace(workspaceId),
      ),
    )
    .get();
  return row?.entries ?? [];
}
