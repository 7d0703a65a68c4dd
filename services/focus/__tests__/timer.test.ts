import { getRemainingSeconds } from '@/services/focus/timer';
import { getTimerView, sumFocusMinutes } from '@/services/focus/timer-view.service';
import {
  completeEndedPhases,
  getSessionId,
  pauseTimer,
  resetPhase,
  runTimer,
  setTimerMode,
  setTimerTask,
  skipPhase,
  startFocusOnTask,
  stopStopwatch,
} from '@/services/focus/timer.service';
import { changePreferences } from '@/services/settings/settings.service';
import { deleteTask, undoTaskDeletion } from '@/services/tasks/task-deletion.service';
import { getTaskDetail } from '@/services/tasks/task-detail.service';
import { ValidationError } from '@/services/validation';
import { buildDependencies, failWrites } from '@/test/builders/dependencies';
import { buildStoredTask } from '@/test/builders/tasks';

let dependencies;
let task;

beforeEach(async () => {
  dependencies = await buildDependencies('2027-01-08T18:00');
  task = buildStoredTask(dependencies);
  setTimerTask(dependencies, task.id);
});

const readTimer = () => getTimerView(dependencies).timer;
const readTimeLogs = () => getTaskDetail(dependencies, task.id).timeLogs;
const readRemainingMinutes = () =>
  getRemainingSeconds(readTimer(), dependencies.clock.getNow()) / 60;
const createInterruption = (shouldLogSession) => ({
  sessionId: getSessionId(readTimer()),
  shouldLogSession,
});

function advanceMinutes(minutes) {
  dependencies.clock.advanceSeconds(minutes * 60);
  completeEndedPhases(dependencies);
}

function runForMinutes(minutes) {
  runTimer(dependencies);
  advanceMinutes(minutes);
}

describe('countdown', () => {
  test('starting moves a todo task to in_progress', () => {
    runTimer(dependencies);

    expect(getTaskDetail(dependencies, task.id).status).toBe('in_progress');
  });

  test('the break starts at phaseEndsAt', () => {
    runForMinutes(27);

    expect([readTimer().phase, readRemainingMinutes()]).toEqual(['short_break', 3]);
  });

  test('a phone that is off overnight logs 25 minutes and leaves round 2 idle', () => {
    runForMinutes(15 * 60);

    expect(readTimeLogs()).toMatchObject([{ date: '2027-01-08', minutes: 25, source: 'focus' }]);
    expect(readTimer()).toMatchObject({ status: 'idle', phase: 'focus', cycleIndex: 1 });
  });

  test('the endedAt of a session is its phaseEndsAt', () => {
    runForMinutes(90);

    expect(getTaskDetail(dependencies, task.id).focusSessions).toMatchObject([
      { endedAt: new Date('2027-01-08T18:25').toISOString(), outcome: 'completed' },
    ]);
  });

  test('a phase that crosses midnight is logged on the day it started', () => {
    dependencies.clock.setNow('2027-01-31T23:50');

    runForMinutes(25);

    expect(readTimeLogs()).toMatchObject([{ date: '2027-01-31' }]);
  });

  test('a tick, a foreground event and a tap together log once', () => {
    runForMinutes(25);

    completeEndedPhases(dependencies);
    completeEndedPhases(dependencies);

    expect(readTimeLogs()).toHaveLength(1);
  });

  test('paused time is neither counted down nor logged', () => {
    runForMinutes(10);
    pauseTimer(dependencies);
    advanceMinutes(120);
    expect(readRemainingMinutes()).toBe(15);

    runForMinutes(15);

    expect(readTimeLogs()).toMatchObject([{ minutes: 25 }]);
  });

  test('a duration change applies from the next phase', () => {
    runTimer(dependencies);
    changePreferences(dependencies, { focusMin: 50, shortBreakMin: 10 });

    advanceMinutes(25);

    expect([readTimer().phase, readRemainingMinutes()]).toEqual(['short_break', 10]);
  });

  test('a clock set back three hours leaves at most the planned length', () => {
    runForMinutes(-180);

    expect(readTimer().phaseEndsAt).toBe(new Date('2027-01-08T15:25').toISOString());
  });

  test('the fourth break is long and then the cycle restarts', () => {
    const breakPhases = [1, 2, 3, 4, 5].map(() => {
      runForMinutes(25);
      const { phase } = readTimer();
      advanceMinutes(15);
      return phase;
    });

    expect(breakPhases).toEqual([
      'short_break',
      'short_break',
      'short_break',
      'long_break',
      'short_break',
    ]);
  });

  test('a failed write at phase end leaves the phase to be completed later', () => {
    failWrites(dependencies, 'time_logs');
    expect(() => runForMinutes(25)).toThrow('disk is full');

    dependencies.connection.run('drop trigger fail_write');
    completeEndedPhases(dependencies);

    expect(readTimeLogs()).toHaveLength(1);
  });

  test('skipPhase logs the elapsed whole minutes and starts the break', () => {
    runForMinutes(12.9);

    skipPhase(dependencies, createInterruption(true));

    expect(readTimeLogs()).toMatchObject([{ minutes: 12 }]);
    expect(readTimer()).toMatchObject({ phase: 'short_break', status: 'running' });
  });

  test('skipPhase confirmed after the phase ended neither logs again nor skips the break', () => {
    runForMinutes(24);
    const interruption = createInterruption(true);
    dependencies.clock.advanceSeconds(120);

    skipPhase(dependencies, interruption);

    expect(readTimeLogs()).toMatchObject([{ minutes: 25 }]);
    expect(readTimer().phase).toBe('short_break');
  });

  test('resetPhase returns the current phase to idle', () => {
    runForMinutes(26);

    resetPhase(dependencies, createInterruption(false));

    expect(readTimer()).toMatchObject({ phase: 'short_break', status: 'idle' });
  });

  test('resetPhase while idle restarts the cycle', () => {
    runForMinutes(60);

    resetPhase(dependencies, createInterruption(false));

    expect(readTimer().cycleIndex).toBe(0);
  });

  test('deleting the attached task leaves the timer running without one', () => {
    runTimer(dependencies);

    deleteTask(dependencies, task.id);

    expect(readTimer()).toMatchObject({ status: 'running', taskId: null });
  });

  test('undoing the deletion attaches the task again', () => {
    runTimer(dependencies);

    undoTaskDeletion(dependencies, deleteTask(dependencies, task.id));

    expect(readTimer().taskId).toBe(task.id);
  });
});

describe('stopwatch', () => {
  beforeEach(() => {
    setTimerMode(dependencies, 'stopwatch');
  });

  test.each([
    [0.9, []],
    [47.5, [47]],
    [3000, [1440]],
  ])('stopping after %d minutes logs %j', (minutes, expectedMinutes) => {
    runForMinutes(minutes);

    stopStopwatch(dependencies);

    expect(readTimeLogs().map((timeLog) => timeLog.minutes)).toEqual(expectedMinutes);
  });

  test('a correction replaces the focus minutes', () => {
    runForMinutes(900);

    stopStopwatch(dependencies, { minutes: 90 });

    expect(
      sumFocusMinutes(dependencies, null, { startDate: '2027-01-08', endDate: '2027-01-08' }),
    ).toBe(90);
  });

  test('a correction above the elapsed time is logged on the day the stopwatch started', () => {
    dependencies.clock.setNow('2027-01-08T01:00');
    runForMinutes(300);

    stopStopwatch(dependencies, { minutes: 480 });

    expect(readTimeLogs()).toMatchObject([{ date: '2027-01-08', minutes: 480 }]);
  });

  test('a correction above 1440 is rejected and the stopwatch keeps running', () => {
    runForMinutes(900);

    expect(() => stopStopwatch(dependencies, { minutes: 1441 })).toThrow(ValidationError);
    expect(readTimer().status).toBe('running');
  });

  test('starting on another task keeps the stopwatch mode', () => {
    runForMinutes(40);

    startFocusOnTask(dependencies, buildStoredTask(dependencies).id, createInterruption(true));

    expect(readTimer()).toMatchObject({ mode: 'stopwatch', status: 'running' });
  });

  test('minutes before and after a pause of several days are logged on their own days', () => {
    runForMinutes(80);
    pauseTimer(dependencies);
    dependencies.clock.setNow('2027-01-11T09:00');
    runForMinutes(60);

    stopStopwatch(dependencies);

    expect(readTimeLogs()).toMatchObject([
      { date: '2027-01-11', minutes: 60 },
      { date: '2027-01-08', minutes: 80 },
    ]);
  });

  test('starting without a task is rejected', () => {
    setTimerTask(dependencies, null);

    expect(() => runTimer(dependencies)).toThrow(ValidationError);
  });
});
