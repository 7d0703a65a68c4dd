import { act, screen, within } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { insertRows } from '@/repositories/bulk-insert';
import { tasks } from '@/repositories/schema';
import { toTaskRow } from '@/repositories/task.repository';
import { getTaskDetail } from '@/services/tasks/task-detail.service';
import { buildDependencies } from '@/test/builders/dependencies';
import { buildProject, buildStoredTask } from '@/test/builders/tasks';
import {
  advanceTimers,
  getControl,
  getTaskTitles,
  pressControl,
  renderTab,
  restartApp,
  runScreenReaderAction,
  typeText,
} from '@/test/support/app';

const { width } = Dimensions.get('window');
// Every card is 100 points high in the test renderer.
const FIRST_CARD = { x: 100, y: 150 };
const BELOW_SECOND_CARD = { x: 100, y: 400 };
const DONE_TILE = { x: width - 40, y: 20 };

let dependencies;
let task;

beforeEach(async () => {
  dependencies = await buildDependencies();
  task = buildStoredTask(dependencies, { title: 'First' });
  buildStoredTask(dependencies, { title: 'Second', projectId: buildProject(dependencies).id });
});

async function dragFirstCard(target, endState = State.END) {
  const events = [
    { state: State.BEGAN, ...FIRST_CARD },
    { state: State.ACTIVE, ...FIRST_CARD },
    { state: State.ACTIVE, ...target },
    { state: endState, ...target },
  ];
  await act(async () => fireGestureHandler(getByGestureTestId('board'), events));
  await advanceTimers();
}

const getColumnKeys = (status) =>
  within(screen.getByTestId(`column-${status}`))
    .queryAllByText(/^PER-/)
    .map((key) => key.props.children);

test('acceptance check 6: a card dragged to Done is completed', async () => {
  await renderTab(dependencies, 'Board');

  await dragFirstCard(DONE_TILE);

  await pressControl('Tasks', 'tab');
  await pressControl('Completed', 'tab');
  expect(getTaskTitles()).toEqual(['First']);
  expect(getTaskDetail(dependencies, task.id).completedAt).toBe(
    dependencies.clock.getNow().toISOString(),
  );
});

test('Undo returns a card from Done', async () => {
  await renderTab(dependencies, 'Board');
  await dragFirstCard(DONE_TILE);

  await pressControl('Undo');

  expect(getColumnKeys('todo')).toContain('PER-1');
});

test('a new order survives a restart', async () => {
  await renderTab(dependencies, 'Board');
  await dragFirstCard(BELOW_SECOND_CARD);

  await restartApp(dependencies);
  await pressControl('Board', 'tab');

  expect(getColumnKeys('todo')).toEqual(['PER-2', 'PER-1']);
});

test.each([
  ['is cancelled by the system', DONE_TILE, State.CANCELLED],
  ['ends above the board', { x: width - 40, y: -60 }, State.END],
])('a drag that %s writes nothing', async (_, target, endState) => {
  await renderTab(dependencies, 'Board');
  const expectedChanges = dependencies.connection.exec('select total_changes()');

  await dragFirstCard(target, endState);

  expect(dependencies.connection.exec('select total_changes()')).toEqual(expectedChanges);
});

test('the Move to action changes a card’s column', async () => {
  await renderTab(dependencies, 'Board');

  await runScreenReaderAction(/^First/, 'Move to In Review');

  expect(getColumnKeys('in_review')).toEqual(['PER-1']);
  expect(getControl('In Review, 1 task')).toBeOnTheScreen();
});

test('the project filter hides other cards', async () => {
  await renderTab(dependencies, 'Board');

  await pressControl('Project: All projects');
  await pressControl('Website', 'radio');

  expect(getColumnKeys('todo')).toEqual(['PER-2']);
});

test('the plus button adds a task with the column’s status and the filtered project', async () => {
  await renderTab(dependencies, 'Board');
  await pressControl('Project: All projects');
  await pressControl('Website', 'radio');

  await pressControl('Add task to In Progress');
  await typeText('New task', 'Third');
  await pressControl('Add');

  expect(getColumnKeys('in_progress')).toEqual(['PER-3']);
});

test('500 open and 20,000 done tasks mount only the cards near the screen', async () => {
  const rows = Array.from({ length: 20_498 }, (_, index) =>
    toTaskRow({
      ...task,
      id: `task-${index}`,
      keyNumber: index + 3,
      ...(index < 20_000 && { status: 'done', completedAt: task.createdAt }),
    }),
  );
  insertRows(dependencies.database, tasks, rows);

  await renderTab(dependencies, 'Board');

  expect(getControl('Done, 20,000 tasks')).toBeOnTheScreen();
  expect(screen.getAllByText(/^PER-/).length).toBeLessThan(40);
});
