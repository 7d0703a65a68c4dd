import { searchTasks } from '@/services/search/search.service';
import { createSubtask } from '@/services/tasks/subtask.service';
import { setTaskStatus } from '@/services/tasks/task-status.service';
import { editTask } from '@/services/tasks/task.service';
import { buildDependencies } from '@/test/builders/dependencies';
import { buildLabel, buildProject, buildStoredTask, buildWorkspace } from '@/test/builders/tasks';

let dependencies;
let task;
let label;

beforeEach(async () => {
  dependencies = await buildDependencies();
  label = buildLabel(dependencies);
  const completedTask = buildStoredTask(dependencies, {
    title: 'Old menu',
    workspaceId: buildWorkspace(dependencies).id,
  });
  setTaskStatus(dependencies, completedTask.id, 'done');
  task = buildStoredTask(dependencies, {
    title: 'Café MENU',
    notes: 'Follows ACME-1',
    priority: 'high',
    labelIds: [label.id],
    projectId: buildProject(dependencies).id,
  });
  createSubtask(
    dependencies,
    buildStoredTask(dependencies, { title: 'Offer 50% off' }).id,
    'Rename Übersicht_v2',
  );
});

const searchKeys = (filter, limit = 30) =>
  searchTasks(dependencies, { text: '', workspaceId: null, ...filter }, limit).flatMap((group) =>
    group.tasks.map(({ key }) => key),
  );

test.each([
  ['cafe', ['PER-1']],
  ['MENÚ', ['PER-1', 'ACME-1']],
  ['menu old', ['ACME-1']],
  ['follows', ['PER-1']],
  ['ubersicht', ['PER-2']],
  ['%', ['PER-2']],
  ['_', ['PER-2']],
  ['acme-1', ['ACME-1', 'PER-1']],
  ['per-', ['PER-1', 'PER-2']],
  ["' or 1=1 --", []],
])('searchTasks for "%s" finds %j', (text, expectedKeys) => {
  expect(searchKeys({ text })).toEqual(expectedKeys);
});

test.each([
  ['project', () => ({ projectId: task.projectId })],
  ['label', () => ({ labelId: label.id })],
  ['priority', () => ({ priority: 'high' })],
])('searchTasks filters by %s without any text', (_, createFilter) => {
  expect(searchKeys(createFilter())).toEqual(['PER-1']);
});

test('searchTasks finds an edited title', () => {
  editTask(dependencies, task.id, { title: 'Wine list' });

  expect(searchKeys({ text: 'wine follows' })).toEqual(['PER-1']);
});

test('searchTasks fills a page with open tasks first', () => {
  expect(searchKeys({}, 2)).toEqual(['PER-1', 'PER-2']);
});
