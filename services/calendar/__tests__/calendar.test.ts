import { getMonthMarkers } from '@/services/calendar/calendar.service';
import { setTaskStatus } from '@/services/tasks/task-status.service';
import { buildDependencies } from '@/test/builders/dependencies';
import { buildStoredTask, buildWorkspace, getPersonalWorkspace } from '@/test/builders/tasks';

let dependencies;

beforeEach(async () => {
  dependencies = await buildDependencies();
});

test('getMonthMarkers lists the three highest priorities of a day, highest first', () => {
  for (const priority of ['low', 'high', 'none', 'medium', 'high'])
    buildStoredTask(dependencies, { dueDate: '2027-01-12', priority });

  expect(getMonthMarkers(dependencies, null, '2027-01-01')).toEqual({
    '2027-01-12': { openCount: 5, priorities: ['high', 'high', 'medium'] },
  });
});

test('getMonthMarkers omits completed tasks, other months and other workspaces', () => {
  setTaskStatus(dependencies, buildStoredTask(dependencies, { dueDate: '2027-01-12' }).id, 'done');
  buildStoredTask(dependencies, { dueDate: '2027-02-01' });
  buildStoredTask(dependencies, {
    dueDate: '2027-01-12',
    workspaceId: buildWorkspace(dependencies).id,
  });

  expect(
    getMonthMarkers(dependencies, getPersonalWorkspace(dependencies).id, '2027-01-01'),
  ).toEqual({});
});

test('getMonthMarkers runs one query', () => {
  const runStatement = jest.spyOn(dependencies.connection, 'exec');

  getMonthMarkers(dependencies, null, '2027-01-01');

  expect(runStatement).toHaveBeenCalledTimes(1);
});
