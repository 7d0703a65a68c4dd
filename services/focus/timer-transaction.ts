import { insertFocusSession } from '@/repositories/focus-session.repository';
import { selectSettings } from '@/repositories/settings.repository';
import { selectTaskSummary } from '@/repositories/task-summary.repository';
import { selectTimer, upsertTimer } from '@/repositories/timer.repository';
import { runTransaction } from '@/repositories/transaction';
import { getTimerRequests } from '@/services/notifications/requests';
import { createTimeLog } from '@/services/tasks/time-log.service';
import type { Dependencies } from '@/shared/types/dependencies';
import type { FocusSession, TimerDurations, TimerState } from '@/shared/types/focus';
import { toLocalDate } from '@/shared/utils/dates';

import { getSessionMinutes } from './session-duration';
import { advanceTimer } from './timer';

export interface EndedSession {
  session: FocusSession;
  /** The key of the task on which the session's minutes were logged. */
  loggedTaskKey: string | null;
}

interface TimerChange {
  timer: TimerState;
  /** The session that the change ends. */
  session?: FocusSession;
  shouldLogSession?: boolean;
}

type TimerTransition = (timer: TimerState, now: Date, durations: TimerDurations) => TimerChange;

/**
 * Completes the phases that have ended, then applies `transition`. The sessions, their time logs
 * and the new state are written in one transaction, so each minute is logged exactly once.
 */
export function changeTimer(
  dependencies: Dependencies,
  transition: TimerTransition,
): EndedSession[] {
  const { database, clock } = dependencies;
  return runTransaction(database, () => {
    const now = clock.getNow();
    const durations = selectSettings(database);
    const advanced = advanceTimer(selectTimer(database), now, durations);
    const endedSessions = advanced.sessions.map((session) =>
      storeSession(dependencies, session, true),
    );

    const { timer, session, shouldLogSession = false } = transition(advanced.timer, now, durations);
    if (session) endedSessions.push(storeSession(dependencies, session, shouldLogSession));
    upsertTimer(database, timer, getTimerRequests(timer, durations)[0]?.id ?? null);
    return endedSessions;
  });
}

function storeSession(
  dependencies: Dependencies,
  session: FocusSession,
  shouldLog: boolean,
): EndedSession {
  insertFocusSession(dependencies.database, session);

  const minutes = getSessionMinutes(session);
  if (!shouldLog || session.taskId === null || minutes === 0)
    return { session, loggedTaskKey: null };

  createTimeLog(
    dependencies,
    session.taskId,
    { date: toLocalDate(session.startedAt), minutes },
    'focus',
  );
  return {
    session,
    loggedTaskKey: selectTaskSummary(dependencies.database, session.taskId).key,
  };
}
