import { use, useSyncExternalStore } from 'react';

import { getTimerView, type TimerView } from '@/services/focus/timer-view.service';
import { useDependencies } from '@/shared/hooks/useDependencies';
import { ScreenVisibilityContext, useServiceQuery } from '@/shared/hooks/useServiceQuery';
import type { TimerState } from '@/shared/types/focus';

const POLL_INTERVAL_MS = 200;

export function useTimer(): TimerView {
  return useServiceQuery('timer', getTimerView);
}

/**
 * Returns `read(timer, now)`. While the timer runs on a visible screen, the calling component
 * re-renders whenever that value changes.
 */
export function useTimerValue<Value extends number | boolean>(
  timer: TimerState,
  read: (timer: TimerState, now: Date) => Value,
): Value {
  const { clock } = useDependencies();
  const isPolling = use(ScreenVisibilityContext) && timer.status === 'running';
  return useSyncExternalStore(isPolling ? subscribeToInterval : subscribeToNothing, () =>
    read(timer, clock.getNow()),
  );
}

function subscribeToInterval(onChange: () => void): () => void {
  const intervalId = setInterval(onChange, POLL_INTERVAL_MS);
  return () => clearInterval(intervalId);
}

function subscribeToNothing(): () => void {
  return () => undefined;
}
