import { screen } from '@testing-library/react-native';
import { Vibration } from 'react-native';

import { getTimerView } from '@/services/focus/timer-view.service';
import { getTaskDetail } from '@/services/tasks/task-detail.service';
import { buildDependencies } from '@/test/builders/dependencies';
import { buildStoredTask } from '@/test/builders/tasks';
import {
  advanceClock,
  getControl,
  pressControl,
  queryControl,
  quickAddTask,
  renderApp,
  renderTab,
  restartApp,
  setAppState,
  swipeTask,
  typeText,
} from '@/test/support/app';

let dependencies;
let task;

beforeEach(async () => {
  dependencies = await buildDependencies('2027-01-08T10:00');
  task = buildStoredTask(dependencies, { dueDate: '2027-01-08' });
});

async function startFocusFromToday() {
  await renderApp(dependencies);
  await pressControl('Focus on Write report');
}

const readLoggedMinutes = () => getTaskDetail(dependencies, task.id).loggedMinutes;

test('acceptance check 7: the timer survives a restart, notifies and logs 25 minutes', async () => {
  await renderTab(dependencies, 'Focus');
  await pressControl('Task: None');
  await pressControl('Write report', 'radio');
  await pressControl('Start');

  await restartApp(dependencies, () => dependencies.clock.advanceSeconds(5 * 60));
  await pressControl('Focus', 'tab');
  expect(screen.getByRole('timer')).toHaveTextContent('20:00');
  await advanceClock(dependencies, 20 * 60);

  expect(dependencies.notifier.getFiredRequests()).toMatchObject([{ title: 'Focus finished' }]);
  expect(readLoggedMinutes()).toBe(25);
});

describe('timer', () => {
  test('a phase that ended while the app was closed is announced at launch', async () => {
    await startFocusFromToday();

    await restartApp(dependencies, () => dependencies.clock.setNow('2027-01-09T09:00'));

    expect(screen.getByText('25m logged on PER-1')).toBeOnTheScreen();
  });

  test('a phase end vibrates on any tab', async () => {
    const vibrate = jest.spyOn(Vibration, 'vibrate').mockClear();
    await startFocusFromToday();
    await pressControl('Habits', 'tab');

    await advanceClock(dependencies, 25 * 60);

    expect(vibrate).toHaveBeenCalledTimes(1);
  });

  test('a tick runs no query', async () => {
    await startFocusFromToday();
    const runStatement = jest.spyOn(dependencies.connection, 'exec');

    await advanceClock(dependencies, 4);

    expect(screen.getByRole('timer')).toHaveTextContent('24:56');
    expect(runStatement).not.toHaveBeenCalled();
  });

  test('the timer bar pauses the timer from another tab', async () => {
    await startFocusFromToday();
    await pressControl('Calendar', 'tab');

    await pressControl('Pause timer');

    expect(getTimerView(dependencies).timer.status).toBe('paused');
  });

  test.each([
    ['Skip', 'Log 12m', 12],
    ['Reset', 'Log 12m', 12],
    ['Reset', 'Don’t log', 0],
  ])('%s followed by "%s" logs %i minutes', async (button, choice, expectedMinutes) => {
    await startFocusFromToday();
    await advanceClock(dependencies, 12.5 * 60);

    await pressControl(button);
    await pressControl(choice);

    expect(readLoggedMinutes()).toBe(expectedMinutes);
  });

  test('Focus on another task’s detail offers to log the running session first', async () => {
    buildStoredTask(dependencies, { title: 'Other', dueDate: '2027-01-08' });
    await startFocusFromToday();
    await advanceClock(dependencies, 10 * 60);
    await pressControl('Tasks', 'tab');
    await pressControl(/^Other, PER-2/);

    await pressControl('Focus');
    await pressControl('Log 10m');

    expect(readLoggedMinutes()).toBe(10);
    expect(getControl('Task: Other')).toBeOnTheScreen();
  });

  test('deleting the timer’s task asks first and names the running time', async () => {
    await startFocusFromToday();
    await advanceClock(dependencies, 10 * 60);
    await pressControl('Tasks', 'tab');

    await swipeTask('PER-1', -100);

    expect(
      screen.getByText('The timer’s 10m will have no task to be logged to.'),
    ).toBeOnTheScreen();
  });

  test('the task picker lists today’s tasks first', async () => {
    buildStoredTask(dependencies, { title: 'Undated report', priority: 'high' });
    buildStoredTask(dependencies, { title: 'Unrelated' });
    await renderTab(dependencies, 'Focus');
    await pressControl('Task: None');

    await typeText('Search tasks', 'report');

    expect(screen.getAllByRole('radio').map((option) => option.props.accessibilityHint)).toEqual([
      'PER-1 · Today',
      'PER-2',
    ]);
  });

  test('a stopwatch past four hours asks for the minutes', async () => {
    await renderTab(dependencies, 'Focus');
    await pressControl('Stopwatch', 'radio');
    await pressControl('Choose task');
    await pressControl('Write report', 'radio');
    await pressControl('Start');
    await advanceClock(dependencies, 5 * 3600);

    await pressControl('Stop');
    await typeText('Time spent', '1:30');
    await pressControl('Log time');

    expect(readLoggedMinutes()).toBe(90);
  });

  test.each([
    ['50', 'timer', '50:00'],
    ['181', 'alert', 'Enter 1 to 180 minutes.'],
  ])('a focus length of %s shows the %s "%s"', async (text, role, expectedText) => {
    await renderTab(dependencies, 'Focus');
    await pressControl(/^Durations/);

    await typeText('Focus length', text);
    await pressControl('Save');

    expect(screen.getByRole(role)).toHaveTextContent(expectedText);
  });
});

describe('notifications', () => {
  test('a task notifies at its due time', async () => {
    await renderApp(dependencies);
    await quickAddTask('Call the bank tomorrow 7pm');

    dependencies.clock.setNow('2027-01-09T19:00');

    expect(dependencies.notifier.getFiredRequests()).toMatchObject([
      { title: 'Call the bank', fireAt: dependencies.clock.getNow().toISOString() },
    ]);
  });

  test('launch and foreground never prompt for permission', async () => {
    buildStoredTask(dependencies, { dueTime: '09:00' });
    await renderApp(dependencies);

    dependencies.clock.setNow('2027-01-09T07:00');
    await setAppState('active');

    expect(dependencies.notifier.promptCount).toBe(0);
  });

  test.each([
    ['task', () => `task:2027-01-08T1900:${task.id}`, 'PER-1'],
    ['timer', () => 'timer:end:1', 'Focus'],
    ['deleted task', () => 'task:2027-01-08T1900:missing', 'Today'],
  ])(
    'a cold start from the notification of a %s opens the right screen',
    async (_, createId, expectedHeading) => {
      dependencies.notifier.tapNotification(createId());

      await renderApp(dependencies);

      expect(getControl(expectedHeading, 'heading')).toBeOnTheScreen();
    },
  );

  test('the banner for denied permission opens system settings', async () => {
    dependencies.notifier.promptAnswer = 'denied';
    const openSystemSettings = jest.spyOn(dependencies, 'openSystemSettings');
    await startFocusFromToday();

    await pressControl('Notifications are off');

    expect(openSystemSettings).toHaveBeenCalledTimes(1);
  });

  test('the banner clears on return once permission is granted', async () => {
    dependencies.notifier.promptAnswer = 'denied';
    await startFocusFromToday();

    dependencies.notifier.permission = 'granted';
    await setAppState('active');

    expect(queryControl('Notifications are off')).toBeNull();
    expect(dependencies.notifier.getPendingRequests()).toHaveLength(2);
  });

  test('the exact-alarm permission has its own prompt', async () => {
    dependencies.notifier.hasExactAlarms = false;
    await startFocusFromToday();

    await pressControl('Open settings');

    expect(dependencies.notifier.hasExactAlarms).toBe(true);
  });

  test.each([
    ['never resolves', () => new Promise(() => undefined)],
    ['rejects', () => Promise.reject(new Error('alarm limit reached'))],
  ])('the timer starts and pauses when schedule %s', async (_, schedule) => {
    dependencies.notifier.schedule = schedule;
    await startFocusFromToday();

    await pressControl('Pause');

    expect(getControl('Resume')).toBeOnTheScreen();
  });
});
