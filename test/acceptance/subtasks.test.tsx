import { fireEvent, screen } from '@testing-library/react-native';

import { createSubtask } from '@/services/tasks/subtask.service';
import { getTaskDetail } from '@/services/tasks/task-detail.service';
import { buildDependencies } from '@/test/builders/dependencies';
import { buildStoredTask } from '@/test/builders/tasks';
import {
  advanceTimers,
  getControl,
  pressControl,
  renderApp,
  runScreenReaderAction,
  typeText,
} from '@/test/support/app';

let dependencies;
let task;

beforeEach(async () => {
  dependencies = await buildDependencies();
  task = buildStoredTask(dependencies, { dueDate: '2027-01-08' });
  for (const title of ['Outline', 'Draft']) createSubtask(dependencies, task.id, title);
  await renderApp(dependencies);
  await pressControl(/^Write report, PER-1/);
});

const readSubtaskTitles = () =>
  getTaskDetail(dependencies, task.id).subtasks.map(({ title }) => title);

test('a new subtask is added last', async () => {
  await typeText('New subtask', 'Send');
  await pressControl('Add subtask');

  expect(readSubtaskTitles()).toEqual(['Outline', 'Draft', 'Send']);
});

test('a subtask is renamed in place', async () => {
  await typeText('Subtask: Draft', 'First draft');
  await advanceTimers(1000);

  expect(readSubtaskTitles()).toEqual(['Outline', 'First draft']);
});

test('checking a subtask updates the progress', async () => {
  await pressControl('Outline', 'checkbox');

  expect(screen.getByText('1/2')).toBeOnTheScreen();
});

test('the Move up action reorders subtasks', async () => {
  await runScreenReaderAction('Reorder Draft', 'Move up');

  expect(readSubtaskTitles()).toEqual(['Draft', 'Outline']);
});

test('Undo restores a deleted subtask at its index', async () => {
  await pressControl('Delete Outline');
  expect(readSubtaskTitles()).toEqual(['Draft']);

  await pressControl('Undo');

  expect(readSubtaskTitles()).toEqual(['Outline', 'Draft']);
});

test('the second tap of a double tap does not delete the row that moves up', async () => {
  await fireEvent.press(getControl('Delete Outline'));
  await advanceTimers(120);

  await pressControl('Delete Draft');

  expect(readSubtaskTitles()).toEqual(['Draft']);
});
