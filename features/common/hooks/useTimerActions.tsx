import { useNavigation } from '@react-navigation/native';

import { StopwatchSheet } from '@/features/common/components/StopwatchSheet';
import { announceEndedSessions } from '@/features/common/session-toast';
import { getElapsedMinutes } from '@/services/focus/timer';
import type { EndedSession } from '@/services/focus/timer-transaction';
import { getTimerView } from '@/services/focus/timer-view.service';
import {
  getSessionId,
  MAX_UNCONFIRMED_MINUTES,
  runTimer,
  startFocusOnTask,
  stopStopwatch,
  type Interruption,
} from '@/services/focus/timer.service';
import { showToastMessage } from '@/shared/components/overlays/toast';
import { useDependencies } from '@/shared/hooks/useDependencies';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { formatMinutes } from '@/shared/utils/format';

import { useRunMutation, type Write } from './useRunMutation';

interface TimerActions {
  /** Runs a timer service and announces the sessions that it ended. */
  runTimerWrite: (write: Write<EndedSession[]>) => void;
  /** Offers to log the elapsed focus minutes, if there are any, before `onConfirm`. */
  confirmInterruption: (title: string, onConfirm: (interruption: Interruption) => void) => void;
  requestStopwatchStop: () => void;
  /** Starts the timer on the task, in its current mode, and opens the Focus tab. */
  requestFocusOnTask: (taskId: string) => void;
}

/** The actions read the timer when they run, so their callers do not re-render as it changes. */
export function useTimerActions(): TimerActions {
  const dependencies = useDependencies();
  const navigation = useNavigation();
  const { openDialog, openSheet } = useOverlays();
  const runMutation = useRunMutation();

  const readElapsedMinutes = (): number =>
    getElapsedMinutes(getTimerView(dependencies).timer, dependencies.clock.getNow());

  const runTimerWrite: TimerActions['runTimerWrite'] = (write) =>
    runMutation(write, { onSuccess: announceEndedSessions });

  const findLoggableTime = (): { duration: string; taskKey: string } | null => {
    const { timer, task } = getTimerView(dependencies);
    const minutes = readElapsedMinutes();
    return task && timer.phase === 'focus' && minutes > 0
      ? { duration: formatMinutes(minutes), taskKey: task.key }
      : null;
  };

  const confirmInterruption: TimerActions['confirmInterruption'] = (title, onConfirm) => {
    const { timer } = getTimerView(dependencies);
    const sessionId = getSessionId(timer);
    const loggableTime = findLoggableTime();
    const discardAction = {
      label: 'Don’t log',
      isDestructive: true,
      onPress: () => onConfirm({ sessionId, shouldLogSession: false }),
    };

    if (loggableTime) {
      const logAction = {
        label: `Log ${loggableTime.duration}`,
        onPress: () => onConfirm({ sessionId, shouldLogSession: true }),
      };
      openDialog({
        title,
        message: `You have focused on ${loggableTime.taskKey} for ${loggableTime.duration}.`,
        actions: [logAction, discardAction],
      });
    } else if (timer.mode === 'stopwatch' && readElapsedMinutes() > 0) {
      openDialog({
        title,
        message: `To log its ${formatMinutes(readElapsedMinutes())}, cancel and choose a task.`,
        actions: [discardAction],
      });
    } else {
      discardAction.onPress();
    }
  };

  const requestStopwatchStop = (): void => {
    const minutes = readElapsedMinutes();
    if (minutes > MAX_UNCONFIRMED_MINUTES)
      return openSheet(<StopwatchSheet elapsedMinutes={minutes} />);
    if (minutes === 0)
      showToastMessage({ icon: 'clock', message: 'Under a minute, so nothing was logged' });
    runTimerWrite(() => stopStopwatch(dependencies));
  };

  const requestFocusOnTask = (taskId: string): void => {
    const { timer } = getTimerView(dependencies);
    const runOnFocusTab = (write: Write<EndedSession[]>): void => {
      runTimerWrite(write);
      navigation.navigate('Tabs', { screen: 'Focus' }, { pop: true });
    };
    const startFocus = (
      interruption: Interruption = { sessionId: getSessionId(timer), shouldLogSession: false },
    ): void => runOnFocusTab(() => startFocusOnTask(dependencies, taskId, interruption));

    const title = 'Replace the current timer?';
    if (timer.status === 'idle') {
      startFocus();
    } else if (timer.taskId === taskId && timer.phase === 'focus') {
      runOnFocusTab(runTimer);
    } else if (!findLoggableTime()) {
      openDialog({
        title,
        message: 'Only one timer can run at a time.',
        actions: [{ label: 'Start focus', onPress: startFocus }],
      });
    } else if (readElapsedMinutes() > MAX_UNCONFIRMED_MINUTES) {
      openSheet(<StopwatchSheet elapsedMinutes={readElapsedMinutes()} onStopped={startFocus} />);
    } else {
      confirmInterruption(title, startFocus);
    }
  };

  return { runTimerWrite, confirmInterruption, requestStopwatchStop, requestFocusOnTask };
}
