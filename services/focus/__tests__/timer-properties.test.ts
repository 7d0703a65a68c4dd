import * as fc from 'fast-check';

import { getSessionMinutes } from '@/services/focus/session-duration';
import { getTimerView } from '@/services/focus/timer-view.service';
import {
  completeEndedPhases,
  getSessionId,
  pauseTimer,
  resetPhase,
  runTimer,
  setTimerTask,
  skipPhase,
} from '@/services/focus/timer.service';
import { NotificationScheduler } from '@/services/notifications/notification-scheduler';
import { getTaskDetail } from '@/services/tasks/task-detail.service';
import { buildDependencies } from '@/test/builders/dependencies';
import { buildStoredTask } from '@/test/builders/tasks';

/** A number is a clock jump in seconds. */
const stepsArbitrary = fc.array(
  fc.oneof(
    {
      arbitrary: fc.constantFrom('start', 'start', 'pause', 'skip', 'reset', 'restartApp'),
      weight: 3,
    },
    fc.integer({ min: 1, max: 1800 }),
    fc.double({ min: -10_800, max: 90_000, noNaN: true }),
  ),
  { minLength: 10, maxLength: 30 },
);

/** Runs random step sequences and calls `checkState` after each step. */
function checkAfterEachStep(checkState) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const dependencies = await buildDependencies();
    const task = buildStoredTask(dependencies);
    setTimerTask(dependencies, task.id);
    dependencies.notifier.permission = 'granted';
    let scheduler = new NotificationScheduler(dependencies);

    for (const step of steps) {
      const interruption = {
        sessionId: getSessionId(getTimerView(dependencies).timer),
        shouldLogSession: true,
      };
      if (typeof step === 'number') dependencies.clock.advanceSeconds(step);
      else if (step === 'restartApp') scheduler = new NotificationScheduler(dependencies);
      else
        ({ start: runTimer, pause: pauseTimer, skip: skipPhase, reset: resetPhase })[step](
          dependencies,
          interruption,
        );

      completeEndedPhases(dependencies);
      scheduler.syncNotifications({ canPrompt: false });
      await scheduler.waitForIdle();
      checkState({
        ...dependencies,
        timer: getTimerView(dependencies).timer,
        task: getTaskDetail(dependencies, task.id),
      });
    }
  });
  return fc.assert(property, { seed: 1, numRuns: 40 });
}

test('each focus session of at least a minute has exactly one time log', () =>
  checkAfterEachStep(({ task }) => {
    const expectedMinutes = task.focusSessions
      .map(getSessionMinutes)
      .filter((minutes) => minutes > 0);

    expect(task.timeLogs.map(({ minutes }) => minutes).sort()).toEqual(expectedMinutes.sort());
  }));

test('the stored remaining time stays within the planned length', () =>
  checkAfterEachStep(({ timer, clock }) => {
    const remainingSeconds =
      timer.status === 'running'
        ? (Date.parse(timer.phaseEndsAt) - clock.getNow()) / 1000
        : (timer.remainingSecondsWhenPaused ?? 0);

    expect(remainingSeconds).toBeGreaterThanOrEqual(0);
    expect(remainingSeconds).toBeLessThanOrEqual(timer.plannedSeconds ?? 0);
  }));

test('the pending notifications match the timer state', () =>
  checkAfterEachStep(({ timer, notifier }) => {
    const runningTitles =
      timer.phase === 'focus' ? ['Focus finished', 'Break over'] : ['Break over'];
    const requests = notifier
      .getPendingRequests()
      .sort((first, second) => first.fireAt.localeCompare(second.fireAt));

    expect(requests.map(({ title }) => title)).toEqual(
      timer.status === 'running' ? runningTitles : [],
    );
    expect(requests[0]?.fireAt ?? null).toBe(timer.phaseEndsAt);
  }));
