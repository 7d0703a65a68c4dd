import type { Instant } from './time';

export const TIMER_MODES = ['countdown', 'stopwatch'] as const;
export const TIMER_PHASES = ['focus', 'short_break', 'long_break'] as const;
export const TIMER_STATUSES = ['idle', 'running', 'paused'] as const;
export const SESSION_OUTCOMES = ['completed', 'skipped', 'reset'] as const;

export interface FocusSession {
  id: string;
  taskId: string | null;
  phase: (typeof TIMER_PHASES)[number];
  plannedSeconds: number;
  startedAt: Instant;
  pausedTotalSeconds: number;
  endedAt: Instant | null;
  outcome: (typeof SESSION_OUTCOMES)[number];
}
