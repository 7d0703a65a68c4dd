import { and, desc, eq, inArray } from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';
import type { FocusSession, SessionTiming } from '@/shared/types/focus';
import type { DateRange } from '@/shared/types/time';

import { focusSessions } from './schema';
import { hasTaskInWorkspace, isInstantWithin } from './task-conditions';

/** Newest first. */
export function selectTaskSessions(database: Database, taskId: string): FocusSession[] {
  return database
    .select()
    .from(focusSessions)
    .where(eq(focusSessions.taskId, taskId))
    .orderBy(desc(focusSessions.startedAt))
    .all();
}

export function findLatestSession(database: Database): FocusSession | undefined {
  return database
    .select()
    .from(focusSessions)
    .orderBy(desc(focusSessions.startedAt))
    .limit(1)
    .get();
}

/** Returns the timing of the focus phases that started in `range`. */
export function selectFocusPeriods(
  database: Database,
  workspaceId: string | null,
  range: DateRange,
): SessionTiming[] {
  const { startedAt, endedAt, pausedTotalSeconds } = focusSessions;

  return database
    .select({ startedAt, endedAt, pausedTotalSeconds })
    .from(focusSessions)
    .where(
      and(
        isInstantWithin(startedAt, range),
        eq(focusSessions.phase, 'focus'),
        hasTaskInWorkspace(focusSessions.taskId, workspaceId),
      ),
    )
    .all();
}

export function insertFocusSession(database: Database, session: FocusSession): void {
  database.insert(focusSessions).values(session).run();
}

export function attachSessionsToTask(
  database: Database,
  sessionIds: string[],
  taskId: string,
): void {
  database.update(focusSessions).set({ taskId }).where(inArray(focusSessions.id, sessionIds)).run();
}
