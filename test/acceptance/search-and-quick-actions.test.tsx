import { fireEvent, screen } from '@testing-library/react-native';

import { createSubtask, setSubtaskDone } from '@/services/tasks/subtask.service';
import { buildDependencies } from '@/test/builders/dependencies';
import { buildProject, buildStoredTask, buildTimeLog, listViewTasks } from '@/test/builders/tasks';
import {
  advanceTimers,
  getControl,
  getTaskTitles,
  pressControl,
  renderApp,
  typeText,
} from '@/test/support/app';

let dependencies;

beforeEach(async () => {
  dependencies = await buildDependencies();
  const task = buildStoredTask(dependencies, {
    title: 'Café menu',
    dueDate: '2027-01-05',
    projectId: buildProject(dependencies).id,
  });
  setSubtaskDone(dependencies, createSubtask(dependencies, task.id, 'Outline').id, true);
  buildTimeLog(dependencies, task);
  buildStoredTask(dependencies, { title: 'Invoice', dueDate: '2027-01-07' });
  await renderApp(dependencies);
});

const readTask = (key) => listViewTasks(dependencies, 'all').find((task) => task.key === key);

async function runQuickAction(name, role) {
  await fireEvent(getControl(/^Café menu, PER-1/), 'longPress');
  await pressControl(name, role);
}

test('search narrows the list as the user types', async () => {
  await pressControl('Search');

  await typeText('Search tasks', 'cafe');
  await advanceTimers();

  expect(getTaskTitles()).toEqual(['Café menu']);
});

test('the project chip lists one project’s tasks', async () => {
  await pressControl('Search');

  await pressControl('Project');
  await pressControl('Inbox', 'radio');

  expect(getTaskTitles()).toEqual(['Invoice']);
});

test('two taps move a task to tomorrow', async () => {
  await runQuickAction('Tomorrow');

  expect(readTask('PER-1')).toMatchObject({ dueDate: '2027-01-09', originalDueDate: null });
});

test('Pick a date moves a task to any day', async () => {
  await runQuickAction('Pick a date');
  await pressControl('Friday 22 January');

  expect(readTask('PER-1').dueDate).toBe('2027-01-22');
});

test('two taps start focus on a task', async () => {
  await runQuickAction('Focus');

  expect(getControl('Task: Café menu')).toBeOnTheScreen();
  expect(getControl('Pause')).toBeOnTheScreen();
});

test('Undo reverses a priority change', async () => {
  await runQuickAction('High', 'radio');
  expect(readTask('PER-1').priority).toBe('high');

  await pressControl('Undo');

  expect(readTask('PER-1').priority).toBe('none');
});

test('Duplicate copies the task with open subtasks and no logged time', async () => {
  await runQuickAction('Duplicate');

  expect(readTask('PER-3')).toMatchObject({
    title: 'Café menu',
    projectName: 'Website',
    subtaskCount: 1,
    doneSubtaskCount: 0,
    loggedMinutes: 0,
  });
});

test('Undo reverses the rescheduling of all carried-over tasks', async () => {
  await pressControl('Reschedule');
  await pressControl('Next week');
  expect(getTaskTitles()).toEqual([]);

  await pressControl('Undo');

  expect(screen.getAllByText(/^\dd$/).map((badge) => badge.props.children)).toEqual(['3d', '1d']);
});
