import { screen } from '@testing-library/react-native';

import { selectSnapshot } from '@/repositories/snapshot.repository';
import { serializeBackup } from '@/services/backup/backup-writer';
import { buildCompleteData } from '@/test/builders/complete-data';
import { buildDependencies } from '@/test/builders/dependencies';
import { createPickedFile } from '@/test/fakes/files';
import { getControl, pressControl, renderApp } from '@/test/support/app';

let dependencies;
let originalSnapshot;

beforeEach(async () => {
  dependencies = await buildCompleteData();
  dependencies.notifier.permission = 'granted';
  originalSnapshot = selectSnapshot(dependencies.database);
  await renderApp(dependencies);
  await pressControl('Settings');
});

async function pickFile(content) {
  dependencies.fileTransfer.fileToPick = createPickedFile(content);
  await pressControl('Import JSON');
}

async function deleteEverything() {
  await pressControl('Delete all data');
  await pressControl('Delete everything');
}

test('acceptance check 11: export, delete all and import restore every record', async () => {
  await pressControl('Export JSON');
  await pressControl('Share');
  const [{ content }] = dependencies.fileTransfer.sharedFiles;
  await deleteEverything();
  expect(getControl('Add your first task')).toBeOnTheScreen();

  await pressControl('Settings');
  await pickFile(content);
  await pressControl('Replace');

  expect(selectSnapshot(dependencies.database)).toEqual(originalSnapshot);
});

test('the confirmation shows the file’s date and counts', async () => {
  await pickFile(serializeBackup(dependencies));

  expect(
    screen.getByText(
      /8 January 2027 at 10:00. It holds 3 workspaces, 3 tasks, 2 time entries and 1 habit/,
    ),
  ).toBeOnTheScreen();
});

test('a refusal names its cause', async () => {
  await pickFile('{"todos": []}');

  expect(screen.getByText('It isn’t a Noonmark backup. Nothing was changed.')).toBeOnTheScreen();
});

test('an import keeps the reminders of the file and drops the timer’s', async () => {
  await pickFile(serializeBackup(dependencies));

  await pressControl('Replace');

  expect(
    dependencies.notifier
      .getPendingRequests()
      .map(({ id }) => id.split(':')[0])
      .sort(),
  ).toEqual(['habit', 'habit', 'habit', 'task']);
});

test('an import can be reversed from the automatic backups', async () => {
  await pickFile(serializeBackup(await buildDependencies()));
  await pressControl('Replace');

  await pressControl('Automatic backups');
  await pressControl('Today, 10:00');
  await pressControl('Replace');

  expect(selectSnapshot(dependencies.database)).toEqual(originalSnapshot);
});

test('Delete all data cancels every notification', async () => {
  await deleteEverything();

  expect(dependencies.notifier.getPendingRequests()).toEqual([]);
});
