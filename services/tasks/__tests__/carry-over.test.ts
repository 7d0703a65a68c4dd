import { carryOverTasks, countCarriedDays } from '@/services/tasks/carry-over.service';
import { getTaskDetail } from '@/services/tasks/task-detail.service';
import { setTaskDue } from '@/services/tasks/task-schedule.service';
import { setTaskStatus } from '@/services/tasks/task-status.service';
import { editTask } from '@/services/tasks/task.service';
import { buildDependencies } from '@/test/builders/dependencies';
import { buildStoredTask } from '@/test/builders/tasks';

let dependencies;
let task;

beforeEach(async () => {
  dependencies = await buildDependencies('2027-01-04T10:00');
  task = buildStoredTask(dependencies, { dueDate: '2027-01-05', dueTime: '17:00' });
});

function carryOverOn(date) {
  dependencies.clock.setNow(`${date}T08:00`);
  carryOverTasks(dependencies);
  return getTaskDetail(dependencies, task.id);
}

test('carryOverTasks keeps the first missed date and the time over several days', () => {
  carryOverOn('2027-01-06');

  expect(carryOverOn('2027-01-08')).toMatchObject({
    dueDate: '2027-01-08',
    dueTime: '17:00',
    originalDueDate: '2027-01-05',
  });
});

test('carryOverTasks is idempotent', () => {
  const firstResult = carryOverOn('2027-01-08');

  expect(carryOverOn('2027-01-08')).toEqual(firstResult);
});

test('carryOverTasks leaves a completed task unchanged', () => {
  setTaskStatus(dependencies, task.id, 'done');

  expect(carryOverOn('2027-01-08').dueDate).toBe('2027-01-05');
});

test.each([
  ['2027-01-07', { dueDate: '2027-01-07', originalDueDate: '2027-01-05' }],
  ['2027-01-05', { dueDate: '2027-01-05', originalDueDate: null }],
  ['2027-01-02', { dueDate: '2027-01-05', originalDueDate: null }],
])('carryOverTasks follows a clock that moves back to %s', (date, expected) => {
  carryOverOn('2027-01-20');

  expect(carryOverOn(date)).toMatchObject(expected);
});

test.each([
  ['a new title', '2027-01-05', () => editTask(dependencies, task.id, { title: 'Renamed' })],
  [
    'a new time',
    '2027-01-05',
    () => setTaskDue(dependencies, task.id, { dueDate: '2027-01-08', dueTime: '18:00' }),
  ],
  [
    'a new date',
    null,
    () => setTaskDue(dependencies, task.id, { dueDate: '2027-01-09', dueTime: null }),
  ],
  ['completion', null, () => setTaskStatus(dependencies, task.id, 'done')],
])('after %s, originalDueDate is %s', (_, expectedDate, changeTask) => {
  carryOverOn('2027-01-08');

  changeTask();

  expect(getTaskDetail(dependencies, task.id).originalDueDate).toBe(expectedDate);
});

test('countCarriedDays counts the 23-hour day of 14 March in New York as one day', () => {
  expect(countCarriedDays({ originalDueDate: '2027-03-14' }, '2027-03-15')).toBe(1);
});
