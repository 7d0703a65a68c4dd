import { screen } from '@testing-library/react-native';

import { changePreferences } from '@/services/settings/settings.service';
import { buildDependencies } from '@/test/builders/dependencies';
import { buildStoredTask } from '@/test/builders/tasks';
import {
  getControl,
  getTaskTitles,
  pressControl,
  quickAddTask,
  renderTab,
  setAppState,
} from '@/test/support/app';

let dependencies;

beforeEach(async () => {
  dependencies = await buildDependencies();
  buildStoredTask(dependencies, { title: 'Present', dueDate: '2027-01-12', priority: 'high' });
});

test('tapping a day lists its tasks', async () => {
  await renderTab(dependencies, 'Calendar');

  await pressControl('Tuesday 12 January, 1 task, highest priority high');

  expect(getTaskTitles()).toEqual(['Present']);
});

test('a day with more than three tasks shows a plus sign', async () => {
  for (let index = 0; index < 3; index += 1)
    buildStoredTask(dependencies, { dueDate: '2027-01-12' });

  await renderTab(dependencies, 'Calendar');

  expect(getControl(/^Tuesday 12 January/)).toHaveTextContent('12+');
});

test('Add task uses the selected day', async () => {
  await renderTab(dependencies, 'Calendar');
  await pressControl('Wednesday 20 January');

  await quickAddTask('Lunch 1pm');

  expect(getControl('Wednesday 20 January, 1 task')).toBeSelected();
});

test('completing a day’s last task removes its marker', async () => {
  await renderTab(dependencies, 'Calendar');
  await pressControl(/^Tuesday 12 January/);

  await pressControl('Present', 'checkbox');

  expect(screen.getByLabelText('Tuesday 12 January')).toBeSelected();
});

test('Today returns from another month', async () => {
  await renderTab(dependencies, 'Calendar');
  await pressControl('Next month');
  expect(getControl('February 2027', 'heading')).toBeOnTheScreen();

  await pressControl('Go to today');

  expect(getControl('Friday 8 January, today')).toBeSelected();
});

test('the grid starts on the user’s week start', async () => {
  changePreferences(dependencies, { weekStart: 6 });

  await renderTab(dependencies, 'Calendar');

  const initials = screen.getAllByText(/^[MTWFS]$/, { includeHiddenElements: true });
  expect(initials.map((initial) => initial.props.children).join('')).toBe('SSMTWTF');
});

test('the selection follows today into a new month', async () => {
  await renderTab(dependencies, 'Calendar');

  dependencies.clock.setNow('2027-02-01T07:00');
  await setAppState('active');

  expect(getControl(/^Monday 1 February, today/)).toBeSelected();
});
