import { z } from 'zod';

import { selectTask } from '@/repositories/task.repository';
import { runTransaction } from '@/repositories/transaction';
import { setTaskStatus } from '@/services/tasks/task-status.service';
import { logMinutesSchema } from '@/services/tasks/time-log.service';
import { parseInput, ValidationError } from '@/services/validation';
import type { Dependencies } from '@/shared/types/dependencies';
import type {
  IdleTimer,
  PausedTimer,
  TimerDurations,
  TimerMode,
  TimerState,
} from '@/shared/types/focus';
import { toLocalDate } from '@/shared/utils/dates';

import {
  addSeconds,
  getElapsedMinutes,
  getNextPhase,
  pausePhase,
  resumePhase,
  startFollowingBreak,
  startPhase,
  toIdleTimer,
  toSession,
} from './timer';
import { changeTimer, type EndedSession } from './timer-transaction';

/** A stopwatch that ran for longer than this may have been left on by mistake. */
export const MAX_UNCONFIRMED_MINUTES = 4 * 60;

/** The user's decision to end a session early. */
export interface Interruption {
  /** The session that the user saw, or null if the timer was idle. */
  sessionId: string | null;
  shouldLogSession: boolean;
}

export function getSessionId(timer: TimerState): string | null {
  return timer.status === 'idle' ? null : timer.sessionId;
}

/** Idempotent. Runs at launch, on foreground and when the countdown reaches zero. */
export function completeEndedPhases(dependencies: Dependencies): EndedSession[] {
  return changeTimer(dependencies, (timer) => ({ timer }));
}

/** Starts an idle timer or resumes a paused one. */
export function runTimer(dependencies: Dependencies): EndedSession[] {
  return changeTimer(dependencies, (timer, now, durations) => {
    if (timer.status === 'idle')
      return { timer: startSession(dependencies, timer, now, durations) };
    if (timer.status === 'running') return { timer };
    if (!hasEarlierDayMinutes(timer, now)) return { timer: resumePhase(timer, now) };

    // Each day's minutes belong on that day's timesheet, so the stopwatch logs them and restarts.
    return {
      timer: startSession(dependencies, toIdleTimer(timer), now, durations),
      session: toSession(timer, now, 'completed'),
      shouldLogSession: true,
    };
  });
}

export function pauseTimer(dependencies: Dependencies): EndedSession[] {
  return changeTimer(dependencies, (timer, now) => ({
    timer: timer.status === 'running' ? pausePhase(timer, now) : timer,
  }));
}

/** Does nothing if the interrupted session has ended since the user saw it. */
export function skipPhase(
  dependencies: Dependencies,
  { sessionId, shouldLogSession }: Interruption,
): EndedSession[] {
  return changeTimer(dependencies, (timer, now, durations) => {
    if (getSessionId(timer) !== sessionId || timer.mode === 'stopwatch') return { timer };
    if (timer.status === 'idle') return { timer: getNextPhase(timer, durations) };

    const startsBreak = timer.status === 'running' && timer.phase === 'focus';
    return {
      timer: startsBreak
        ? startFollowingBreak(timer, durations, now)
        : getNextPhase(timer, durations),
      session: toSession(timer, now, 'skipped'),
      shouldLogSession,
    };
  });
}

/** Returns the current phase to idle, or restarts the cycle if the timer is already idle. */
export function resetPhase(
  dependencies: Dependencies,
  { sessionId, shouldLogSession }: Interruption,
): EndedSession[] {
  return changeTimer(dependencies, (timer, now) => {
    if (getSessionId(timer) !== sessionId) return { timer };
    if (timer.status === 'idle') return { timer: { ...timer, phase: 'focus', cycleIndex: 0 } };

    // A discarded stopwatch may have been left running for hours, which is not focus time.
    const isDiscarded = timer.mode === 'stopwatch' && !shouldLogSession;
    return {
      timer: toIdleTimer(timer),
      session: isDiscarded ? undefined : toSession(timer, now, 'reset'),
      shouldLogSession,
    };
  });
}

/** Starts a focus phase or the stopwatch on `taskId`, replacing the session in `interruption`. */
export function startFocusOnTask(
  dependencies: Dependencies,
  taskId: string,
  interruption: Interruption,
): EndedSession[] {
  return runTransaction(dependencies.database, () => [
    ...(interruption.sessionId === null ? [] : resetPhase(dependencies, interruption)),
    ...changeTimer(dependencies, (timer, now, durations) => ({
      timer: startSession(
        dependencies,
        { ...getFocusPhase(timer, durations), taskId },
        now,
        durations,
      ),
    })),
  ]);
}

/** Logs the elapsed whole minutes, or the `correction` that the user confirmed. */
export function stopStopwatch(
  dependencies: Dependencies,
  correction?: { minutes: number | null },
): EndedSession[] {
  return changeTimer(dependencies, (timer, now) => {
    if (timer.status === 'idle' || timer.mode !== 'stopwatch') return { timer };

    const minutes = correction
      ? parseInput(z.object({ minutes: logMinutesSchema }), correction).minutes
      : getElapsedMinutes(timer, now);
    if (minutes === 0) return { timer: toIdleTimer(timer) };
    assertStopwatchHasTask(timer);
    // A correction upwards extends the end, so that the session keeps the day on which it started.
    const addedMinutes = Math.max(0, minutes - getElapsedMinutes(timer, now));
    const session = toSession(timer, addSeconds(now, addedMinutes * 60), 'completed', minutes * 60);
    return { timer: toIdleTimer(timer), session, shouldLogSession: true };
  });
}

export function setTimerTask(dependencies: Dependencies, taskId: string | null): EndedSession[] {
  return changeTimer(dependencies, (timer) => {
    const nextTimer = { ...timer, taskId };
    if (timer.status !== 'idle') markTaskInProgress(dependencies, nextTimer);
    return { timer: nextTimer };
  });
}

/** Has no effect unless the timer is idle. */
export function setTimerMode(dependencies: Dependencies, mode: TimerMode): EndedSession[] {
  return changeTimer(dependencies, (timer, _, durations) => ({
    timer:
      timer.status === 'idle' && timer.mode !== mode
        ? { ...getFocusPhase(timer, durations), mode }
        : timer,
  }));
}

function hasEarlierDayMinutes(timer: PausedTimer, now: Date): boolean {
  const minutes = getElapsedMinutes(timer, now);
  const isLoggable = timer.taskId !== null && minutes > 0 && minutes <= MAX_UNCONFIRMED_MINUTES;
  return (
    timer.mode === 'stopwatch' && isLoggable && toLocalDate(timer.startedAt) < toLocalDate(now)
  );
}

function getFocusPhase(timer: TimerState, durations: TimerDurations): IdleTimer {
  return timer.phase === 'focus' ? toIdleTimer(timer) : getNextPhase(timer, durations);
}

function startSession(
  dependencies: Dependencies,
  timer: IdleTimer,
  now: Date,
  durations: TimerDurations,
): TimerState {
  assertStopwatchHasTask(timer);
  markTaskInProgress(dependencies, timer);
  return startPhase(timer, now, durations, dependencies.createUuid());
}

function markTaskInProgress(dependencies: Dependencies, { phase, taskId }: TimerState): void {
  if (
    phase === 'focus' &&
    taskId !== null &&
    selectTask(dependencies.database, taskId).status === 'todo'
  ) {
    setTaskStatus(dependencies, taskId, 'in_progress');
  }
}

function assertStopwatchHasTask({ mode, taskId }: TimerState): void {
  if (mode === 'stopwatch' && taskId === null) {
    throw new ValidationError({ taskId: 'Choose a task for the stopwatch to log its time to.' });
  }
}
