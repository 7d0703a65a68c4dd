// Pure transitions of the timer. The stopwatch is a countdown from 24 hours that shows its elapsed
// time and never completes by itself.
import type {
  FocusSession,
  IdleTimer,
  PausedTimer,
  RunningTimer,
  TimerDurations,
  TimerPhase,
  TimerState,
} from '@/shared/types/focus';
import { MAX_LOG_MINUTES } from '@/shared/types/task';

const STOPWATCH_SECONDS = MAX_LOG_MINUTES * 60;

type ActiveTimer = RunningTimer | PausedTimer;

export function getPlannedSeconds({ mode, phase }: TimerState, durations: TimerDurations): number {
  const minutesByPhase: Record<TimerPhase, number> = {
    focus: durations.focusMin,
    short_break: durations.shortBreakMin,
    long_break: durations.longBreakMin,
  };
  return mode === 'stopwatch' ? STOPWATCH_SECONDS : minutesByPhase[phase] * 60;
}

/** Always from 0 to `plannedSeconds`, wherever the clock has moved. */
export function getRemainingSeconds(timer: ActiveTimer, now: Date): number {
  if (timer.status === 'paused') return timer.remainingSecondsWhenPaused;
  return Math.min(Math.max(getSecondsUntilEnd(timer, now), 0), timer.plannedSeconds);
}

export function getElapsedSeconds(timer: TimerState, now: Date): number {
  return timer.status === 'idle' ? 0 : timer.plannedSeconds - getRemainingSeconds(timer, now);
}

export function getElapsedMinutes(timer: TimerState, now: Date): number {
  return Math.floor(getElapsedSeconds(timer, now) / 60);
}

export function toIdleTimer({ mode, phase, cycleIndex, taskId }: TimerState): IdleTimer {
  return { status: 'idle', mode, phase, cycleIndex, taskId };
}

export function startPhase(
  timer: IdleTimer,
  now: Date,
  durations: TimerDurations,
  sessionId: string,
): RunningTimer {
  const plannedSeconds = getPlannedSeconds(timer, durations);
  return {
    ...timer,
    status: 'running',
    sessionId,
    plannedSeconds,
    startedAt: now.toISOString(),
    pausedTotalSeconds: 0,
    phaseEndsAt: addSeconds(now, plannedSeconds).toISOString(),
  };
}

export function pausePhase(timer: RunningTimer, now: Date): PausedTimer {
  const { phaseEndsAt, ...session } = timer;
  return {
    ...session,
    status: 'paused',
    remainingSecondsWhenPaused: getRemainingSeconds(timer, now),
  };
}

/** Returns a timer that is running and has counted `elapsedSeconds` at `now`. */
export function resumePhase(
  timer: ActiveTimer,
  now: Date,
  elapsedSeconds = getElapsedSeconds(timer, now),
): RunningTimer {
  // The start moves only if the clock was set back to before it.
  const startedAtMs = Math.min(
    Date.parse(timer.startedAt),
    addSeconds(now, -elapsedSeconds).getTime(),
  );
  return {
    ...toIdleTimer(timer),
    status: 'running',
    sessionId: timer.sessionId,
    plannedSeconds: timer.plannedSeconds,
    startedAt: new Date(startedAtMs).toISOString(),
    pausedTotalSeconds: Math.round((now.getTime() - startedAtMs) / 1000) - elapsedSeconds,
    phaseEndsAt: addSeconds(now, timer.plannedSeconds - elapsedSeconds).toISOString(),
  };
}

export function getNextPhase(timer: TimerState, { longBreakEvery }: TimerDurations): IdleTimer {
  const roundCount = timer.cycleIndex + 1;
  if (timer.phase === 'focus') {
    return {
      ...toIdleTimer(timer),
      phase: roundCount >= longBreakEvery ? 'long_break' : 'short_break',
    };
  }
  return {
    ...toIdleTimer(timer),
    phase: 'focus',
    cycleIndex: timer.phase === 'long_break' ? 0 : roundCount,
  };
}

/** The break's id derives from the focus session's, so its notification can be scheduled early. */
export function startFollowingBreak(
  timer: RunningTimer,
  durations: TimerDurations,
  startTime = new Date(timer.phaseEndsAt),
): RunningTimer {
  return startPhase(
    getNextPhase(timer, durations),
    startTime,
    durations,
    `${timer.sessionId}-break`,
  );
}

/** Returns the record of a phase that ends at `endTime` after `elapsedSeconds`. */
export function toSession(
  timer: ActiveTimer,
  endTime: Date,
  outcome: FocusSession['outcome'],
  elapsedSeconds = getElapsedSeconds(timer, endTime),
): FocusSession {
  const { startedAt, pausedTotalSeconds } = resumePhase(timer, endTime, elapsedSeconds);
  return {
    id: timer.sessionId,
    taskId: timer.phase === 'focus' ? timer.taskId : null,
    phase: timer.phase,
    plannedSeconds: timer.mode === 'stopwatch' ? elapsedSeconds : timer.plannedSeconds,
    startedAt,
    pausedTotalSeconds,
    endedAt: endTime.toISOString(),
    outcome,
  };
}

/** True if `advanceTimer` would change `timer`. */
export function isTimerOutdated(timer: TimerState, now: Date): boolean {
  return (
    timer.status === 'running' &&
    (hasPhaseEnded(timer, now) || getSecondsUntilEnd(timer, now) > timer.plannedSeconds)
  );
}

/** Completes each phase that ended by `now`, and corrects for a clock that was set back. */
export function advanceTimer(
  timer: TimerState,
  now: Date,
  durations: TimerDurations,
): { timer: TimerState; sessions: FocusSession[] } {
  if (timer.status !== 'running' || !isTimerOutdated(timer, now)) return { timer, sessions: [] };
  if (!hasPhaseEnded(timer, now)) return { timer: resumePhase(timer, now), sessions: [] };

  // A break starts by itself. A focus phase does not, so the app never logs unstarted work.
  const nextTimer =
    timer.phase === 'focus'
      ? startFollowingBreak(timer, durations)
      : getNextPhase(timer, durations);
  const result = advanceTimer(nextTimer, now, durations);
  return {
    timer: result.timer,
    sessions: [toSession(timer, new Date(timer.phaseEndsAt), 'completed'), ...result.sessions],
  };
}

function hasPhaseEnded(timer: RunningTimer, now: Date): boolean {
  return timer.mode === 'countdown' && getSecondsUntilEnd(timer, now) <= 0;
}

function getSecondsUntilEnd({ phaseEndsAt }: RunningTimer, now: Date): number {
  return Math.ceil((Date.parse(phaseEndsAt) - now.getTime()) / 1000);
}

export function addSeconds(time: Date, seconds: number): Date {
  return new Date(time.getTime() + seconds * 1000);
}
