import type { SessionTiming } from '@/shared/types/focus';

/** Returns the whole minutes for which the session's timer ran. */
export function getSessionMinutes({
  startedAt,
  endedAt,
  pausedTotalSeconds,
}: SessionTiming): number {
  const totalSeconds = Math.round(
    (Date.parse(endedAt ?? startedAt) - Date.parse(startedAt)) / 1000,
  );
  return Math.max(0, Math.floor((totalSeconds - pausedTotalSeconds) / 60));
}
