import { createSubtask } from '@/services/tasks/subtask.service';
import { deleteTask, undoTaskDeletion } from '@/services/tasks/task-deletion.service';
import { getTaskDetail } from '@/services/tasks/task-detail.service';
import { moveTaskToWorkspace } from '@/services/tasks/task.service';
import { deleteLabel } from '@/services/workspaces/label.service';
import { deleteProject } from '@/services/workspaces/project.service';
import { buildDependencies } from '@/test/builders/dependencies';
import {
  buildFocusSession,
  buildLabel,
  buildProject,
  buildStoredTask,
  buildTimeLog,
  buildWorkspace,
} from '@/test/builders/tasks';

let dependencies;

beforeEach(async () => {
  dependencies = await buildDependencies();
});

test.each([
  ["'); drop table tasks; --", "'); drop table tasks; --"],
  ['  Two\nlines ', 'Two lines'],
  ['Null\0 byte', 'Null byte'],
  ['请求 🎉', '请求 🎉'],
])('createTask stores the title %j as %j', (title, expectedTitle) => {
  const task = buildStoredTask(dependencies, { title });

  expect(getTaskDetail(dependencies, task.id).title).toBe(expectedTitle);
});

test.each([
  ['title', { title: ' ' }],
  ['title', { title: 'x'.repeat(301) }],
  ['notes', { notes: 'x'.repeat(10_001) }],
  ['dueDate', { dueDate: '2027-02-31' }],
  ['dueTime', { dueTime: '24:00' }],
])('createTask rejects an invalid %s', (field, values) => {
  expect(() => buildStoredTask(dependencies, values)).toThrow(`validation failed for ${field}`);
});

test('moveTaskToWorkspace issues a new key in the target Inbox and keeps the logs', () => {
  const workspace = buildWorkspace(dependencies);
  buildStoredTask(dependencies, { workspaceId: workspace.id });
  const task = buildStoredTask(dependencies, { projectId: buildProject(dependencies).id });
  buildTimeLog(dependencies, task);

  moveTaskToWorkspace(dependencies, task.id, workspace.id);

  expect(getTaskDetail(dependencies, task.id)).toMatchObject({
    key: 'ACME-2',
    projectName: 'Inbox',
    loggedMinutes: 30,
  });
});

describe('deletion', () => {
  let task;
  let label;

  beforeEach(() => {
    label = buildLabel(dependencies);
    task = buildStoredTask(dependencies, {
      projectId: buildProject(dependencies).id,
      labelIds: [label.id],
    });
    createSubtask(dependencies, task.id, 'Outline');
    buildTimeLog(dependencies, task, { minutes: 10 });
    buildTimeLog(dependencies, task, { minutes: 20 });
    buildFocusSession(dependencies, { taskId: task.id });
  });

  test('deleteTask removes subtasks and time logs', () => {
    deleteTask(dependencies, task.id);

    expect(
      dependencies.connection.exec('select id from subtasks union select id from time_logs'),
    ).toEqual([]);
  });

  test('deleteTask keeps focus sessions without their taskId', () => {
    deleteTask(dependencies, task.id);

    expect(dependencies.connection.exec('select task_id from focus_sessions')[0].values).toEqual([
      [null],
    ]);
  });

  test('undoTaskDeletion restores the key, subtasks, labels, logs and sessions', () => {
    const expectedTask = getTaskDetail(dependencies, task.id);

    undoTaskDeletion(dependencies, deleteTask(dependencies, task.id));

    expect(getTaskDetail(dependencies, task.id)).toEqual(expectedTask);
  });

  test('undoTaskDeletion succeeds after the project and label were deleted', () => {
    const snapshot = deleteTask(dependencies, task.id);
    deleteProject(dependencies, task.projectId);
    deleteLabel(dependencies, label.id);

    undoTaskDeletion(dependencies, snapshot);

    expect(getTaskDetail(dependencies, task.id)).toMatchObject({
      projectName: 'Inbox',
      labelNames: [],
    });
  });
});
