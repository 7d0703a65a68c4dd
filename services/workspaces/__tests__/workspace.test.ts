import { getSettings } from '@/services/settings/settings.service';
import { carryOverTasks } from '@/services/tasks/carry-over.service';
import { getTaskDetail } from '@/services/tasks/task-detail.service';
import { setTaskStatus } from '@/services/tasks/task-status.service';
import { ValidationError } from '@/services/validation';
import { deleteLabel } from '@/services/workspaces/label.service';
import {
  deleteProject,
  editProject,
  listProjects,
  setProjectArchived,
} from '@/services/workspaces/project.service';
import { suggestPrefix } from '@/services/workspaces/suggestions';
import {
  markWorkspaceArchived,
  deleteWorkspace,
  getDefaultWorkspace,
  switchWorkspace,
  markWorkspaceActive,
} from '@/services/workspaces/workspace.service';
import { buildDependencies } from '@/test/builders/dependencies';
import {
  buildLabel,
  buildProject,
  buildStoredTask,
  buildTimeLog,
  buildWorkspace,
  getPersonalWorkspace,
  listViewTitles,
} from '@/test/builders/tasks';

let dependencies;
let workspace;
let project;
let task;

beforeEach(async () => {
  dependencies = await buildDependencies();
  workspace = buildWorkspace(dependencies);
  project = buildProject(dependencies, { workspaceId: workspace.id });
  task = buildStoredTask(dependencies, {
    workspaceId: workspace.id,
    projectId: project.id,
    dueDate: '2027-01-05',
  });
});

test.each([
  ['Acme', [], 'ACME'],
  ['Northwind', [], 'NOR'],
  ['Big Blue Bank', [], 'BBB'],
  ['Élan', [], 'ELAN'],
  ['Perch', ['PER'], 'PERC'],
  ['東京', [], ''],
])('suggestPrefix for "%s" with %j in use is "%s"', (name, usedPrefixes, expectedPrefix) => {
  expect(suggestPrefix(name, usedPrefixes)).toBe(expectedPrefix);
});

test.each(['A', 'TOOLONG', 'A1', 'ÉA', 'ACME'])(
  'createWorkspace rejects the prefix "%s"',
  (prefix) => {
    expect(() => buildWorkspace(dependencies, { prefix })).toThrow('validation failed for prefix');
  },
);

test('getDefaultWorkspace is the last used workspace in All Workspaces', () => {
  switchWorkspace(dependencies, null);

  expect(getDefaultWorkspace(dependencies).id).toBe(workspace.id);
});

test.each([markWorkspaceArchived, deleteWorkspace])(
  '%p rejects the last active workspace',
  (removeWorkspace) => {
    markWorkspaceArchived(dependencies, workspace.id);

    expect(() => removeWorkspace(dependencies, getPersonalWorkspace(dependencies).id)).toThrow(
      ValidationError,
    );
  },
);

test.each([markWorkspaceArchived, deleteWorkspace])(
  '%p of the selected workspace selects All Workspaces',
  (removeWorkspace) => {
    switchWorkspace(dependencies, workspace.id);

    removeWorkspace(dependencies, workspace.id);

    expect(getSettings(dependencies).selectedWorkspaceId).toBeNull();
  },
);

test('deleteWorkspace deletes its projects and tasks', () => {
  deleteWorkspace(dependencies, workspace.id);

  expect(listProjects(dependencies)).toHaveLength(1);
  expect(getTaskDetail(dependencies, task.id)).toBeNull();
});

describe.each([
  [
    'workspace',
    () => markWorkspaceArchived(dependencies, workspace.id),
    () => markWorkspaceActive(dependencies, workspace.id),
  ],
  [
    'project',
    () => setProjectArchived(dependencies, project.id, true),
    () => setProjectArchived(dependencies, project.id, false),
  ],
])('an archived %s', (_, archiveParent, restoreParent) => {
  test('hides its open tasks', () => {
    archiveParent();

    expect(listViewTitles(dependencies, 'all')).toEqual([]);
  });

  test('keeps its completed tasks listed', () => {
    setTaskStatus(dependencies, task.id, 'done');

    archiveParent();

    expect(listViewTitles(dependencies, 'completed')).toEqual(['Write report']);
  });

  test('is skipped by carry-over', () => {
    archiveParent();

    carryOverTasks(dependencies);

    expect(getTaskDetail(dependencies, task.id).dueDate).toBe('2027-01-05');
  });

  test('carries its tasks over when it is restored', () => {
    archiveParent();

    restoreParent();

    expect(getTaskDetail(dependencies, task.id).dueDate).toBe('2027-01-08');
  });
});

test('deleteProject moves its tasks to the Inbox with their hours', () => {
  buildTimeLog(dependencies, task);

  deleteProject(dependencies, project.id);

  expect(getTaskDetail(dependencies, task.id)).toMatchObject({
    projectName: 'Inbox',
    loggedMinutes: 30,
  });
});

test.each([
  ['renamed', (inboxId) => editProject(dependencies, inboxId, { name: 'Other', color: 'red' })],
  ['archived', (inboxId) => setProjectArchived(dependencies, inboxId, true)],
  ['deleted', (inboxId) => deleteProject(dependencies, inboxId)],
])('the Inbox cannot be %s', (_, changeInbox) => {
  const inbox = listProjects(dependencies).find(({ isInbox }) => isInbox);

  expect(() => changeInbox(inbox.id)).toThrow(ValidationError);
});

test('createLabel rejects a name that differs only in non-ASCII case', () => {
  buildLabel(dependencies, 'café');

  expect(() => buildLabel(dependencies, 'CAFÉ')).toThrow('validation failed for name');
});

test('deleteLabel only detaches the label', () => {
  const label = buildLabel(dependencies);
  const labelledTask = buildStoredTask(dependencies, { labelIds: [label.id] });

  deleteLabel(dependencies, label.id);

  expect(getTaskDetail(dependencies, labelledTask.id).labelNames).toEqual([]);
});
