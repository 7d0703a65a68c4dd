import { carryOverTasks } from '@/services/tasks/carry-over.service';
import {
  rescheduleCarriedOverTasks,
  rescheduleTasks,
  undoRescheduling,
} from '@/services/tasks/reschedule.service';
import { getTaskDetail } from '@/services/tasks/task-detail.service';
import { setTaskStatus } from '@/services/tasks/task-status.service';
import { buildDependencies } from '@/test/builders/dependencies';
import { buildStoredTask, buildWorkspace, listViewTitles, WEEKLY } from '@/test/builders/tasks';

let dependencies;

beforeEach(async () => {
  dependencies = await buildDependencies('2027-01-08T10:00');
});

test('a weekly task due on the 11th, rescheduled to the 8th and completed, is next due on the 18th', () => {
  const task = buildStoredTask(dependencies, { dueDate: '2027-01-11', repeat: WEEKLY });
  rescheduleTasks(dependencies, [task.id], '2027-01-08');

  expect(setTaskStatus(dependencies, task.id, 'done').occurrence.nextDueDate).toBe('2027-01-18');
});

test('rescheduleCarriedOverTasks moves only the carried tasks of the workspace', () => {
  const { workspaceId } = buildStoredTask(dependencies, {
    title: 'Carried',
    dueDate: '2027-01-05',
  });
  buildStoredTask(dependencies, { title: 'Planned', dueDate: '2027-01-08' });
  buildStoredTask(dependencies, {
    title: 'Other client',
    dueDate: '2027-01-05',
    workspaceId: buildWorkspace(dependencies).id,
  });
  carryOverTasks(dependencies);

  rescheduleCarriedOverTasks(dependencies, workspaceId, '2027-01-09');

  expect(listViewTitles(dependencies, 'today')).toEqual(['Other client', 'Planned']);
});

test.each(['2027-01-05', null])(
  'undoRescheduling restores a task that was first due on %s',
  (dueDate) => {
    const { id } = buildStoredTask(dependencies, { dueDate });
    carryOverTasks(dependencies);
    const expectedTask = getTaskDetail(dependencies, id);

    undoRescheduling(dependencies, rescheduleTasks(dependencies, [id], '2027-01-20'));

    expect(getTaskDetail(dependencies, id)).toEqual(expectedTask);
  },
);
