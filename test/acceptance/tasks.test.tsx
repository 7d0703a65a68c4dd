import { fireEvent, screen } from '@testing-library/react-native';

import { createSubtask, setSubtaskDone } from '@/services/tasks/subtask.service';
import { buildDependencies, buildFreshInstall } from '@/test/builders/dependencies';
import {
  buildLabel,
  buildStoredTask,
  buildTimeLog,
  buildWorkspace,
  listViewTitles,
  WEEKLY,
} from '@/test/builders/tasks';
import {
  advanceTimers,
  getControl,
  getTaskTitles,
  pressControl,
  quickAddTask,
  renderApp,
  restartApp,
  runScreenReaderAction,
  setAppState,
  swipeTask,
  typeText,
} from '@/test/support/app';

describe('acceptance checks', () => {
  test('1: a fresh install shows an empty Today in the Personal workspace', async () => {
    await renderApp(await buildFreshInstall());

    expect(getControl('Add your first task')).toBeOnTheScreen();
    expect(getControl('Workspace: Personal')).toBeOnTheScreen();
  });

  test('2: quick add parses the title, date, time and priority', async () => {
    await renderApp(await buildFreshInstall());

    await quickAddTask('Call the bank tomorrow 7pm !high');
    await pressControl('All', 'tab');

    expect(getControl('Call the bank, PER-1, High priority, Tomorrow, 19:00')).toBeOnTheScreen();
  });

  test('3: the key of a deleted task is not reused', async () => {
    await renderApp(await buildFreshInstall());
    await pressControl('Workspace: Personal');
    await pressControl('Manage');
    await pressControl('New workspace');
    await typeText('Name', 'Acme');
    await pressControl('Create workspace');
    await pressControl('Back');
    await pressControl('Workspace: Personal');
    await pressControl('Acme', 'radio');
    await quickAddTask('First');
    await quickAddTask('Second');

    await swipeTask('ACME-2', -100);
    await quickAddTask('Third');

    expect(screen.getAllByText(/^ACME-\d$/).map((key) => key.props.children)).toEqual([
      'ACME-1',
      'ACME-3',
    ]);
  });

  test('4: a task due one day is in Today with the badge 1d after a launch on the next', async () => {
    const dependencies = await buildFreshInstall('2027-01-07T10:00');
    await renderApp(dependencies);
    await quickAddTask('Send invoice today');

    await restartApp(dependencies, () => dependencies.clock.setNow('2027-01-08T08:00'));

    expect(getTaskTitles()).toEqual(['Send invoice']);
    expect(screen.getByText('1d')).toBeOnTheScreen();
  });

  test('5: completing a weekly task moves it a week and lists a completed copy', async () => {
    await renderApp(await buildFreshInstall('2027-01-04T10:00'));
    await quickAddTask('Plan the week every monday');

    await pressControl('Plan the week', 'checkbox');

    await pressControl('All', 'tab');
    expect(getControl('Plan the week, PER-1, Mon 11 Jan, Mondays')).toBeOnTheScreen();
    await pressControl('Completed', 'tab');
    expect(getControl('Plan the week', 'checkbox')).toBeChecked();
  });
});

describe('task list', () => {
  async function renderTaskDueToday(values = {}) {
    const dependencies = await buildDependencies();
    const task = buildStoredTask(dependencies, { dueDate: '2027-01-08', ...values });
    await renderApp(dependencies);
    return { dependencies, task };
  }

  test('a row describes its key, priority, time, subtask progress and labels', async () => {
    const dependencies = await buildDependencies();
    const task = buildStoredTask(dependencies, {
      dueTime: '15:00',
      priority: 'low',
      labelIds: [buildLabel(dependencies).id],
    });
    setSubtaskDone(dependencies, createSubtask(dependencies, task.id, 'Outline').id, true);
    createSubtask(dependencies, task.id, 'Draft');

    await renderApp(dependencies);

    expect(getControl('Write report, PER-1, Low priority, 15:00, 1/2, design')).toBeOnTheScreen();
  });

  test('times follow the device’s 12-hour setting', async () => {
    const dependencies = await buildDependencies();
    dependencies.deviceLocale.uses24HourClock = () => false;
    buildStoredTask(dependencies, { dueTime: '19:00' });

    await renderApp(dependencies);

    expect(getControl('Write report, PER-1, 7:00 pm, Inbox')).toBeOnTheScreen();
  });

  test('a right swipe completes the task', async () => {
    const { dependencies } = await renderTaskDueToday();

    await swipeTask('PER-1', 80);

    expect(listViewTitles(dependencies, 'completed')).toEqual(['Write report']);
  });

  test('a swipe below 80 points changes nothing', async () => {
    await renderTaskDueToday();

    await swipeTask('PER-1', -79);

    expect(getTaskTitles()).toEqual(['Write report']);
  });

  test.each(['Complete', 'Delete'])('Undo reverses the %s action', async (actionName) => {
    await renderTaskDueToday();
    await runScreenReaderAction(/^Write report, PER-1/, actionName);
    expect(getTaskTitles()).toEqual([]);

    await pressControl('Undo');

    expect(getTaskTitles()).toEqual(['Write report']);
  });

  test('a left swipe on a task with logged time asks first and names the amount', async () => {
    const dependencies = await buildDependencies();
    buildTimeLog(dependencies, buildStoredTask(dependencies, { dueDate: '2027-01-08' }), {
      minutes: 200,
    });
    await renderApp(dependencies);

    await swipeTask('PER-1', -100);

    expect(screen.getByText('This also deletes 3h 20m of logged time.')).toBeOnTheScreen();
    expect(listViewTitles(dependencies, 'today')).toEqual(['Write report']);
  });

  test('a double tap completes one occurrence of a repeating task', async () => {
    const { dependencies } = await renderTaskDueToday({ repeat: WEEKLY });

    await fireEvent.press(getControl('Write report', 'checkbox'));
    await advanceTimers(200);
    await pressControl('Write report', 'checkbox');

    expect(listViewTitles(dependencies, 'completed')).toHaveLength(1);
  });

  test('All Workspaces lists the tasks of every workspace', async () => {
    const dependencies = await buildDependencies();
    buildStoredTask(dependencies, {
      title: 'Client work',
      dueDate: '2027-01-08',
      workspaceId: buildWorkspace(dependencies).id,
    });
    await renderApp(dependencies);
    expect(getTaskTitles()).toEqual([]);

    await pressControl('Workspace: Personal');
    await pressControl('All Workspaces', 'radio');

    expect(getTaskTitles()).toEqual(['Client work']);
  });

  test('tasks carry over at midnight while the app is open', async () => {
    const { dependencies } = await renderTaskDueToday();

    dependencies.clock.setNow('2027-01-09T00:00');
    await advanceTimers(60_000);
    await advanceTimers();

    expect(screen.getByText('1d')).toBeOnTheScreen();
  });

  test('tasks carry over when the app returns to the foreground', async () => {
    const { dependencies } = await renderTaskDueToday();

    dependencies.clock.setNow('2027-01-11T07:00');
    await setAppState('active');

    expect(screen.getByText('3d')).toBeOnTheScreen();
  });

  test('a list of 300 tasks mounts only the rows near the screen', async () => {
    const dependencies = await buildDependencies();
    for (let index = 0; index < 300; index += 1)
      buildStoredTask(dependencies, { dueDate: '2027-01-08' });

    await renderApp(dependencies);

    expect(screen.getByText('0 of 300 done')).toBeOnTheScreen();
    expect(getTaskTitles().length).toBeLessThan(25);
  });
});
