import { useSettings } from '@/features/common/hooks/useSettings';
import { useTimerValue } from '@/features/common/hooks/useTimer';
import { formatSeconds } from '@/features/focus/timer-display';
import { getElapsedSeconds, getPlannedSeconds } from '@/services/focus/timer';
import type { TimerState } from '@/shared/types/focus';

interface TimerReading {
  digits: string;
  /** The lit part of the dial, from 0 to 1. */
  dialFraction: number;
}

/** Re-renders its caller every second, so only leaf components call it. */
export function useTimerReading(timer: TimerState): TimerReading {
  const durations = useSettings();
  const elapsedSeconds = useTimerValue(timer, getElapsedSeconds);
  if (timer.mode === 'stopwatch') {
    return { digits: formatSeconds(elapsedSeconds), dialFraction: (elapsedSeconds % 60) / 60 };
  }

  const plannedSeconds =
    timer.status === 'idle' ? getPlannedSeconds(timer, durations) : timer.plannedSeconds;
  const remainingSeconds = plannedSeconds - elapsedSeconds;
  return {
    digits: formatSeconds(remainingSeconds),
    dialFraction: remainingSeconds / plannedSeconds,
  };
}
