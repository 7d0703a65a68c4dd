import { Vibration } from 'react-native';

import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { useTimer, useTimerValue } from '@/features/common/hooks/useTimer';
import { announceEndedSessions } from '@/features/common/session-toast';
import { isTimerOutdated } from '@/services/focus/timer';
import type { EndedSession } from '@/services/focus/timer-transaction';
import { completeEndedPhases } from '@/services/focus/timer.service';
import { useAppStateChange } from '@/shared/hooks/useAppStateChange';
import { useDependencies } from '@/shared/hooks/useDependencies';
import { useTimeout } from '@/shared/hooks/useTimeout';

/** A phase that ended earlier than this was already signalled by its notification. */
const MAX_VIBRATION_DELAY_MS = 5000;

/** Completes ended phases at launch, on foreground and when the countdown reaches zero. */
export function usePhaseCompletion(): void {
  const { clock } = useDependencies();
  const runMutation = useRunMutation();
  const { timer } = useTimer();
  const isOutdated = useTimerValue(timer, isTimerOutdated);

  const signalPhaseEnd = (endedSessions: EndedSession[]): void => {
    announceEndedSessions(endedSessions);
    const endedAt = endedSessions.at(-1)?.session.endedAt;
    if (endedAt && clock.getNow().getTime() - Date.parse(endedAt) < MAX_VIBRATION_DELAY_MS)
      Vibration.vibrate();
  };

  const completePhases = (): void =>
    runMutation(completeEndedPhases, { isAutomatic: true, onSuccess: signalPhaseEnd });

  useTimeout(completePhases, isOutdated ? 0 : null, timer);
  useAppStateChange((isActive) => {
    if (isActive && isTimerOutdated(timer, clock.getNow())) completePhases();
  });
}
