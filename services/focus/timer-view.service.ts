import { findLatestSession, selectFocusPeriods } from '@/repositories/focus-session.repository';
import { findTaskSummary } from '@/repositories/task-summary.repository';
import { selectTimer } from '@/repositories/timer.repository';
import type { Dependencies } from '@/shared/types/dependencies';
import type { FocusSession, TimerState } from '@/shared/types/focus';
import type { TaskSummary } from '@/shared/types/task';
import type { DateRange } from '@/shared/types/time';
import { sumBy } from '@/shared/utils/collections';

import { getSessionMinutes } from './session-duration';
import { getElapsedMinutes } from './timer';

export interface TimerView {
  timer: TimerState;
  task: TaskSummary | null;
}

export function getTimerView({ database }: Dependencies): TimerView {
  const timer = selectTimer(database);
  return {
    timer,
    task: timer.taskId === null ? null : (findTaskSummary(database, timer.taskId) ?? null),
  };
}

/** Returns the minutes that the timer has counted on the task and not yet logged. */
export function getUnloggedMinutes(
  { database, clock }: Dependencies,
  taskId: string | null,
): number {
  const timer = selectTimer(database);
  return timer.taskId === taskId && timer.phase === 'focus'
    ? getElapsedMinutes(timer, clock.getNow())
    : 0;
}

export function getLatestSession({ database }: Dependencies): FocusSession | null {
  return findLatestSession(database) ?? null;
}

/** Sessions without a task count only when `workspaceId` is null. */
export function sumFocusMinutes(
  { database }: Dependencies,
  workspaceId: string | null,
  range: DateRange,
): number {
  return sumBy(selectFocusPeriods(database, workspaceId, range), getSessionMinutes);
}
