import { desc, eq, inArray } from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';
import type { FocusSession } from '@/shared/types/focus';

import { focusSessions } from './schema';

/** Newest first. */
export function selectTaskSessions(database: Database, taskId: string): FocusSession[] {
  return database
    .select()
    .from(focusSessions)
    .where(eq(focusSessions.taskId, taskId))
    .orderBy(desc(focusSessions.startedAt))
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
