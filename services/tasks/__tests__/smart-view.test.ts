import { carryOverTasks } from '@/services/tasks/carry-over.service';
import { getDayOverview, getSmartViewPage } from '@/services/tasks/smart-view.service';
import { setTaskStatus } from '@/services/tasks/task-status.service';
import { buildDependencies } from '@/test/builders/dependencies';
import {
  buildProject,
  buildStoredTask,
  buildWorkspace,
  listViewTitles,
} from '@/test/builders/tasks';

let dependencies;

beforeEach(async () => {
  dependencies = await buildDependencies('2027-01-08T10:00');
});

function completeAt(now, title) {
  dependencies.clock.setNow(now);
  setTaskStatus(dependencies, buildStoredTask(dependencies, { title }).id, 'done');
}

test.each([
  ['today', ['Overdue', 'Day 0']],
  ['next7Days', ['Day 0', 'Day 6']],
  ['inbox', ['Overdue', 'Day 0', 'Day 7', 'Undated']],
  ['all', ['Overdue', 'Day 0', 'Day 6', 'Day 7', 'Undated']],
  ['completed', ['Finished']],
])('the %s view lists %j', (view, expectedTitles) => {
  buildStoredTask(dependencies, { title: 'Undated' });
  buildStoredTask(dependencies, { title: 'Day 7', dueDate: '2027-01-15' });
  buildStoredTask(dependencies, {
    title: 'Day 6',
    dueDate: '2027-01-14',
    projectId: buildProject(dependencies).id,
  });
  buildStoredTask(dependencies, { title: 'Day 0', dueDate: '2027-01-08' });
  buildStoredTask(dependencies, { title: 'Overdue', dueDate: '2027-01-07' });
  completeAt('2027-01-08T10:00', 'Finished');

  expect(listViewTitles(dependencies, view)).toEqual(expectedTitles);
});

test('a view lists only the selected workspace', () => {
  const workspace = buildWorkspace(dependencies);
  buildStoredTask(dependencies, { title: 'Private' });
  buildStoredTask(dependencies, { title: 'Client', workspaceId: workspace.id });

  expect(listViewTitles(dependencies, 'all', workspace.id)).toEqual(['Client']);
});

test('tasks of one day sort by time and then by priority', () => {
  buildStoredTask(dependencies, { title: 'Low', dueDate: '2027-01-08', priority: 'low' });
  buildStoredTask(dependencies, { title: 'High', dueDate: '2027-01-08', priority: 'high' });
  buildStoredTask(dependencies, { title: 'Timed', dueTime: '15:00' });

  expect(listViewTitles(dependencies, 'today')).toEqual(['Timed', 'High', 'Low']);
});

test('the completed view lists the newest completion first', () => {
  completeAt('2027-01-08T10:00', 'Earlier');
  completeAt('2027-01-08T11:00', 'Later');

  expect(listViewTitles(dependencies, 'completed')).toEqual(['Later', 'Earlier']);
});

test('a group counts the tasks beyond the page limit', () => {
  for (const dueDate of ['2027-01-05', '2027-01-06', '2027-01-08'])
    buildStoredTask(dependencies, { dueDate });
  carryOverTasks(dependencies);

  const page = getSmartViewPage(
    dependencies,
    { view: 'today', workspaceId: null, today: '2027-01-08' },
    1,
  );

  expect(page).toMatchObject({
    totalCount: 3,
    groups: [{ title: 'Carried over', totalCount: 2, tasks: [{ key: 'PER-1' }] }],
  });
});

test('getDayOverview counts completions by local day', () => {
  completeAt('2027-01-07T23:59', 'Before');
  completeAt('2027-01-08T00:00', 'First');
  completeAt('2027-01-08T23:59', 'Last');
  completeAt('2027-01-09T00:00', 'After');

  expect(getDayOverview(dependencies, null, '2027-01-08').completedCount).toBe(2);
});
