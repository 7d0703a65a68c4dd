import { and, between, desc, eq, sql } from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';
import type { TimeLog } from '@/shared/types/task';
import type { DateRange } from '@/shared/types/time';

import { timeLogs } from './schema';
import { hasTaskInWorkspace } from './task-conditions';

/** Newest first. */
export function selectTimeLogs(database: Database, taskId: string): TimeLog[] {
  return database
    .select()
    .from(timeLogs)
    .where(eq(timeLogs.taskId, taskId))
    .orderBy(desc(timeLogs.date), sql`rowid desc`)
    .all();
}

/** Without `range`, sums all time. A `workspaceId` of null selects all workspaces. */
export function sumLoggedMinutes(
  database: Database,
  workspaceId: string | null,
  range?: DateRange,
): number {
  const row = database
    .select({ minutes: sql<number | null>`sum(${timeLogs.minutes})` })
    .from(timeLogs)
    .where(
      and(
        hasTaskInWorkspace(timeLogs.taskId, workspaceId),
        range && between(timeLogs.date, range.startDate, range.endDate),
      ),
    )
    .get();
  return row?.minutes ?? 0;
}

export function insertTimeLog(database: Database, timeLog: TimeLog): void {
  database.insert(timeLogs).values(timeLog).run();
}

export function updateTimeLog(
  database: Database,
  timeLogId: string,
  changes: Partial<TimeLog>,
): void {
  database.update(timeLogs).set(changes).where(eq(timeLogs.id, timeLogId)).run();
}

export function deleteTimeLogRow(database: Database, timeLogId: string): void {
  database.delete(timeLogs).where(eq(timeLogs.id, timeLogId)).run();
}
