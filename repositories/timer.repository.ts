import type { Database } from '@/shared/types/dependencies';
import type { TimerState } from '@/shared/types/focus';
import { requireValue } from '@/shared/utils/assert';

import { timerState } from './schema';

const EMPTY_SESSION_COLUMNS = {
  sessionId: null,
  plannedSeconds: null,
  startedAt: null,
  phaseEndsAt: null,
  pausedTotalSeconds: 0,
  remainingSecondsWhenPaused: null,
};

export function selectTimer(database: Database): TimerState {
  const { id, notificationId, ...timer } = requireValue(
    database.select().from(timerState).get(),
    'timer_state row',
  );
  // The table's constraints guarantee the fields that each status requires.
  return timer as TimerState;
}

export function upsertTimer(
  database: Database,
  timer: TimerState,
  notificationId: string | null,
): void {
  const row = { ...EMPTY_SESSION_COLUMNS, ...timer, id: 1, notificationId };
  database
    .insert(timerState)
    .values(row)
    .onConflictDoUpdate({ target: timerState.id, set: row })
    .run();
}

export function updateTimerTask(database: Database, taskId: string): void {
  database.update(timerState).set({ taskId }).run();
}
