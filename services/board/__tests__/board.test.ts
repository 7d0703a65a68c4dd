import { getColumnCounts, listColumnTasks, moveCard } from '@/services/board/board.service';
import { undoStatusChange } from '@/services/tasks/task-status.service';
import { buildDependencies } from '@/test/builders/dependencies';
import { buildProject, buildStoredTask, WEEKLY } from '@/test/builders/tasks';

const NO_FILTER = { workspaceId: null, projectId: null };

let dependencies;
let projectId;
let ids;

beforeEach(async () => {
  dependencies = await buildDependencies();
  projectId = buildProject(dependencies).id;
  ids = {
    A: buildStoredTask(dependencies, { title: 'A', projectId }).id,
    B: buildStoredTask(dependencies, { title: 'B', repeat: WEEKLY }).id,
    C: buildStoredTask(dependencies, { title: 'C', projectId }).id,
    D: buildStoredTask(dependencies, { title: 'D', projectId }).id,
  };
});

const readColumn = (status, filter = NO_FILTER) =>
  listColumnTasks(dependencies, filter, status, 100)
    .map(({ title }) => title)
    .join('');

test.each([
  ['C', null, 'CABD'],
  ['A', 'C', 'BCAD'],
  ['A', 'D', 'BCDA'],
])('moveCard puts %s after %s', (title, previousTitle, expectedOrder) => {
  moveCard(dependencies, ids[title], {
    status: 'todo',
    previousTaskId: ids[previousTitle] ?? null,
  });

  expect(readColumn('todo')).toBe(expectedOrder);
});

test('a drop under a project filter holds with and without the filter', () => {
  moveCard(dependencies, ids.D, { status: 'todo', previousTaskId: ids.A });

  expect([readColumn('todo', { workspaceId: null, projectId }), readColumn('todo')]).toEqual([
    'ADC',
    'ADBC',
  ]);
});

test('the order is correct after each of a thousand drops into one gap', () => {
  const orders = new Set();
  for (let dropIndex = 0; dropIndex < 1000; dropIndex += 1) {
    const title = dropIndex % 2 === 0 ? 'C' : 'B';
    moveCard(dependencies, ids[title], { status: 'todo', previousTaskId: ids.A });
    orders.add(`${title}: ${readColumn('todo')}`);
  }

  expect([...orders]).toEqual(['C: ACBD', 'B: ABCD']);
});

test('dropping a repeating task on Done completes one occurrence', () => {
  moveCard(dependencies, ids.B, { status: 'done', previousTaskId: null });

  expect(getColumnCounts(dependencies, NO_FILTER)).toEqual({
    todo: 4,
    in_progress: 0,
    in_review: 0,
    done: 1,
  });
});

test('undoing a drop on Done restores the card’s position', () => {
  undoStatusChange(
    dependencies,
    moveCard(dependencies, ids.B, { status: 'done', previousTaskId: null }),
  );

  expect(readColumn('todo')).toBe('ABCD');
});
