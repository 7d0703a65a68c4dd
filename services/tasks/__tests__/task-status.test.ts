import { carryOverTasks } from '@/services/tasks/carry-over.service';
import { createSubtask, setSubtaskDone } from '@/services/tasks/subtask.service';
import { getTaskDetail } from '@/services/tasks/task-detail.service';
import { setTaskDue, setTaskRepeat } from '@/services/tasks/task-schedule.service';
import { setTaskStatus, undoStatusChange } from '@/services/tasks/task-status.service';
import { editTask } from '@/services/tasks/task.service';
import { ValidationError } from '@/services/validation';
import { buildDependencies, failWrites } from '@/test/builders/dependencies';
import {
  buildLabel,
  buildStoredTask,
  buildTimeLog,
  listViewTasks,
  WEEKLY,
} from '@/test/builders/tasks';

let dependencies;

beforeEach(async () => {
  dependencies = await buildDependencies('2027-01-04T10:00');
});

const readTask = (taskId) => getTaskDetail(dependencies, taskId);

function completeOn(date, task) {
  dependencies.clock.setNow(`${date}T12:00`);
  carryOverTasks(dependencies);
  return setTaskStatus(dependencies, task.id, 'done');
}

test('completing a task sets completedAt to now', () => {
  const task = buildStoredTask(dependencies);

  setTaskStatus(dependencies, task.id, 'done');

  expect(readTask(task.id).completedAt).toBe(new Date('2027-01-04T10:00').toISOString());
});

test('leaving done clears completedAt', () => {
  const task = buildStoredTask(dependencies);
  setTaskStatus(dependencies, task.id, 'done');

  setTaskStatus(dependencies, task.id, 'in_review');

  expect(readTask(task.id)).toMatchObject({ status: 'in_review', completedAt: null });
});

test('a carried-over weekly task keeps its weekday', () => {
  const task = buildStoredTask(dependencies, { repeat: WEEKLY });

  completeOn('2027-01-06', task);

  expect(readTask(task.id)).toMatchObject({ dueDate: '2027-01-11', originalDueDate: null });
});

test('missed occurrences produce one completed copy', () => {
  const task = buildStoredTask(dependencies, { repeat: { freq: 'daily', interval: 2 } });

  completeOn('2027-01-08', task);

  expect(readTask(task.id).dueDate).toBe('2027-01-10');
  expect(listViewTasks(dependencies, 'completed')).toHaveLength(1);
});

test('a monthly series returns to day 31 after a short month', () => {
  const task = buildStoredTask(dependencies, {
    dueDate: '2027-01-31',
    repeat: { freq: 'monthly', interval: 1 },
  });

  const dueDates = [1, 2, 3].map(
    () => setTaskStatus(dependencies, task.id, 'done').occurrence.nextDueDate,
  );

  expect(dueDates).toEqual(['2027-02-28', '2027-03-31', '2027-04-30']);
});

test('setTaskDue restarts the series on the new date', () => {
  const task = buildStoredTask(dependencies, { repeat: WEEKLY });
  setTaskDue(dependencies, task.id, { dueDate: '2027-01-07', dueTime: null });

  expect(completeOn('2027-01-07', task).occurrence.nextDueDate).toBe('2027-01-14');
});

test('setTaskRepeat makes an undated task due today', () => {
  const task = buildStoredTask(dependencies);

  setTaskRepeat(dependencies, task.id, WEEKLY);

  expect(readTask(task.id).dueDate).toBe('2027-01-04');
});

test.each([0, 366, 1.5, NaN])('setTaskRepeat rejects the interval %d', (interval) => {
  const task = buildStoredTask(dependencies);

  expect(() => setTaskRepeat(dependencies, task.id, { freq: 'daily', interval })).toThrow(
    expect.objectContaining({ fieldErrors: { interval: 'Enter a whole number from 1 to 365.' } }),
  );
});

test('setTaskRepeat rejects a completed task', () => {
  const task = buildStoredTask(dependencies);
  setTaskStatus(dependencies, task.id, 'done');

  expect(() => setTaskRepeat(dependencies, task.id, WEEKLY)).toThrow(ValidationError);
});

describe('a repeating task with a label, subtasks and logged time', () => {
  let task;

  beforeEach(() => {
    task = buildStoredTask(dependencies, {
      repeat: WEEKLY,
      status: 'in_progress',
      labelIds: [buildLabel(dependencies).id],
    });
    setSubtaskDone(dependencies, createSubtask(dependencies, task.id, 'Outline').id, true);
    createSubtask(dependencies, task.id, 'Draft');
    buildTimeLog(dependencies, task);
  });

  test('the original returns to todo with its logs and reset subtasks', () => {
    setTaskStatus(dependencies, task.id, 'done');

    expect(readTask(task.id)).toMatchObject({
      status: 'todo',
      loggedMinutes: 30,
      subtaskCount: 2,
      doneSubtaskCount: 0,
    });
  });

  test('the copy has the key, labels and finished subtasks, and no rule or logs', () => {
    const { occurrence } = setTaskStatus(dependencies, task.id, 'done');

    expect(readTask(occurrence.historyCopyId)).toMatchObject({
      key: 'PER-1',
      labelNames: ['design'],
      subtasks: [{ title: 'Outline', done: true }],
      repeat: null,
      loggedMinutes: 0,
    });
  });

  test('reopening the copy gives it a new key', () => {
    const { occurrence } = setTaskStatus(dependencies, task.id, 'done');

    setTaskStatus(dependencies, occurrence.historyCopyId, 'todo');

    expect(readTask(occurrence.historyCopyId)).toMatchObject({
      key: 'PER-2',
      isHistoryCopy: false,
    });
  });

  test('undoStatusChange reverses the whole completion', () => {
    const expectedTask = readTask(task.id);

    undoStatusChange(dependencies, setTaskStatus(dependencies, task.id, 'done'));

    expect(readTask(task.id)).toEqual(expectedTask);
    expect(listViewTasks(dependencies, 'completed')).toEqual([]);
  });

  test('undoStatusChange keeps a title that was edited after the completion', () => {
    const change = setTaskStatus(dependencies, task.id, 'done');
    editTask(dependencies, task.id, { title: 'Renamed' });

    undoStatusChange(dependencies, change);

    expect(readTask(task.id).title).toBe('Renamed');
  });

  test.each([
    ['completed again', () => setTaskStatus(dependencies, task.id, 'done')],
    [
      'given another rule',
      () => setTaskRepeat(dependencies, task.id, { freq: 'monthly', interval: 1 }),
    ],
  ])('undoStatusChange is rejected after the task was %s', (_, changeTask) => {
    const change = setTaskStatus(dependencies, task.id, 'done');
    changeTask();

    expect(() => undoStatusChange(dependencies, change)).toThrow(ValidationError);
  });

  test('undoStatusChange keeps time that was logged on the copy', () => {
    const change = setTaskStatus(dependencies, task.id, 'done');
    buildTimeLog(dependencies, { id: change.occurrence.historyCopyId }, { minutes: 15 });

    undoStatusChange(dependencies, change);

    expect(readTask(task.id).loggedMinutes).toBe(45);
  });

  test('a write that fails during the completion changes nothing', () => {
    const expectedTask = readTask(task.id);
    failWrites(dependencies, 'subtasks', 'update');

    expect(() => setTaskStatus(dependencies, task.id, 'done')).toThrow('database or disk is full');
    expect(readTask(task.id)).toEqual(expectedTask);
    expect(listViewTasks(dependencies, 'completed')).toEqual([]);
  });
});
