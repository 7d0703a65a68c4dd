import { screen } from '@testing-library/react-native';

import { markWorkspaceArchived } from '@/services/workspaces/workspace.service';
import { buildDependencies } from '@/test/builders/dependencies';
import {
  buildLabel,
  buildProject,
  buildStoredTask,
  buildTimeLog,
  buildWorkspace,
} from '@/test/builders/tasks';
import {
  getControl,
  pressControl,
  queryControl,
  renderApp,
  renderTab,
  typeText,
} from '@/test/support/app';

let dependencies;

beforeEach(async () => {
  dependencies = await buildDependencies();
});

async function openSettingsRow(name) {
  await renderApp(dependencies);
  await pressControl('Settings');
  await pressControl(name);
}

test('a duplicate prefix is rejected beside its field', async () => {
  await openSettingsRow(/^Workspaces/);
  await pressControl('New workspace');
  await typeText('Name', 'Perch');

  await typeText('Key prefix', 'per');
  await pressControl('Create workspace');

  expect(screen.getByRole('alert')).toHaveTextContent('Personal already uses PER.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Perch');
});

test('a workspace can be renamed', async () => {
  await openSettingsRow(/^Workspaces/);
  await pressControl(/^Personal/);
  await pressControl('Edit');

  await typeText('Name', 'Studio');
  await pressControl('Save');

  expect(getControl(/^Studio, PER/)).toBeOnTheScreen();
});

test('the only active workspace has no Archive or Delete action', async () => {
  await openSettingsRow(/^Workspaces/);

  await pressControl(/^Personal/);

  expect([queryControl('Archive'), queryControl('Delete')]).toEqual([null, null]);
});

test('an archived workspace can be restored', async () => {
  buildWorkspace(dependencies);
  await openSettingsRow(/^Workspaces/);
  await pressControl(/^Acme/);
  await pressControl('Archive');

  await pressControl('Acme: ACME');
  await pressControl('Restore');

  expect(getControl('Acme, ACME, 0 open, 0m this week')).toBeOnTheScreen();
});

test('deleting a workspace names its tasks and logged time first', async () => {
  buildTimeLog(
    dependencies,
    buildStoredTask(dependencies, { workspaceId: buildWorkspace(dependencies).id }),
    { minutes: 200 },
  );
  await openSettingsRow(/^Workspaces/);
  await pressControl(/^Acme/);

  await pressControl('Delete');
  expect(
    screen.getByText(/1 task will be deleted. This also deletes 3h 20m of logged time/),
  ).toBeOnTheScreen();
  await pressControl('Delete workspace');

  expect(queryControl(/^Acme/)).toBeNull();
});

test('a project can be created', async () => {
  await openSettingsRow('Projects and labels');

  await pressControl('New project');
  await typeText('Name', 'Garden');
  await pressControl('Save');

  expect(getControl('Garden: 0 open')).toBeOnTheScreen();
});

test('deleting a project moves its tasks to the Inbox', async () => {
  buildStoredTask(dependencies, { projectId: buildProject(dependencies).id });
  await openSettingsRow('Projects and labels');

  await pressControl('Website: 1 open');
  await pressControl('Delete');
  await pressControl('Delete project');

  expect(getControl('Inbox: 1 open')).toBeOnTheScreen();
});

test('a duplicate label is rejected beside its field', async () => {
  buildLabel(dependencies, 'design');
  await openSettingsRow('Projects and labels');
  await pressControl('Labels', 'radio');

  await pressControl('New label');
  await typeText('Name', 'DESIGN');
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('You already have a label called “design”.');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('DESIGN');
});

test('an archived workspace can have its own timesheet', async () => {
  const workspaceId = buildWorkspace(dependencies).id;
  buildTimeLog(dependencies, buildStoredTask(dependencies, { workspaceId }));
  markWorkspaceArchived(dependencies, workspaceId);
  await renderTab(dependencies, 'Reports');
  await pressControl('Timesheet');

  await pressControl('Workspace: Personal');
  await pressControl('Acme', 'radio');
  await pressControl('Share');

  expect(dependencies.fileTransfer.sharedFiles).toMatchObject([
    { baseName: 'timesheet-acme-2027-01-04-to-2027-01-10' },
  ]);
});
