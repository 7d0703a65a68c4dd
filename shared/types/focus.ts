import type { Settings } from './settings';
import type { Instant } from './time';

export const MAX_PHASE_MINUTES = 180;
export const MAX_ROUND_COUNT = 12;

export const TIMER_MODES = ['countdown', 'stopwatch'] as const;
export type TimerMode = (typeof TIMER_MODES)[number];

export const TIMER_PHASES = ['focus', 'short_break', 'long_break'] as const;
export type TimerPhase = (typeof TIMER_PHASES)[number];

export const TIMER_STATUSES = ['idle', 'running', 'paused'] as const;
export const SESSION_OUTCOMES = ['completed', 'skipped', 'reset'] as const;

export type TimerDurations = Pick<
  Settings,
  'focusMin' | 'shortBreakMin' | 'longBreakMin' | 'longBreakEvery'
>;

export interface FocusSession {
  id: string;
  taskId: string | null;
  phase: TimerPhase;
  plannedSeconds: number;
  startedAt: Instant;
  pausedTotalSeconds: number;
  endedAt: Instant | null;
  outcome: (typeof SESSION_OUTCOMES)[number];
}

export type SessionTiming = Pick<FocusSession, 'startedAt' | 'endedAt' | 'pausedTotalSeconds'>;

interface TimerPosition {
  mode: TimerMode;
  phase: TimerPhase;
  /** The zero-based round within the cycle. A break has the index of the focus before it. */
  cycleIndex: number;
  taskId: string | null;
}

interface TimerSession extends TimerPosition {
  sessionId: string;
  plannedSeconds: number;
  startedAt: Instant;
  pausedTotalSeconds: number;
}

export interface IdleTimer extends TimerPosition {
  status: 'idle';
}

export interface RunningTimer extends TimerSession {
  status: 'running';
  phaseEndsAt: Instant;
}

export interface PausedTimer extends TimerSession {
  status: 'paused';
  remainingSecondsWhenPaused: number;
}

export type TimerState = IdleTimer | RunningTimer | PausedTimer;

export const INITIAL_TIMER: IdleTimer = {
  status: 'idle',
  mode: 'countdown',
  phase: 'focus',
  cycleIndex: 0,
  taskId: null,
};
