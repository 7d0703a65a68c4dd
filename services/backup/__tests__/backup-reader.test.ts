import { readFileSync } from 'node:fs';

import { parseBackup } from '@/services/backup/backup-reader';
import { serializeBackup } from '@/services/backup/backup-writer';
import { pickBackup } from '@/services/backup/data-management.service';
import { buildCompleteData } from '@/test/builders/complete-data';
import { createPickedFile } from '@/test/fakes/files';

const BACKUP_TEXT = readFileSync('test/fixtures/backup-v1.json', 'utf8');

const parseText = (text) => parseBackup(new TextEncoder().encode(text));

function editBackup(applyEdit) {
  const backup = JSON.parse(BACKUP_TEXT);
  applyEdit(backup);
  return JSON.stringify(backup);
}

test.each([
  ['It is empty.', ''],
  ['It is incomplete or damaged. Copy or export it again.', BACKUP_TEXT.slice(0, 900)],
  ['It isn’t a JSON file.', 'date,minutes'],
  ['It isn’t a text file in UTF-8.', Buffer.from(BACKUP_TEXT, 'latin1')],
  ['It isn’t a Noonmark backup.', '{"version": 7, "todos": []}'],
  ['It isn’t a Noonmark backup.', 'null'],
  [
    'It was made by a newer version of Noonmark. Update the app, then try again.',
    editBackup((backup) => (backup.version = 2)),
  ],
  [
    'More than one time entry has the id “same”.',
    editBackup(({ timeLogs }) => timeLogs.forEach((timeLog) => (timeLog.id = 'same'))),
  ],
  [
    'More than one task has the key ACME-1.',
    editBackup(({ tasks }) => (tasks[1].isHistoryCopy = false)),
  ],
  [
    'More than one workspace has the prefix PER.',
    editBackup(({ workspaces }) => (workspaces[1].prefix = 'PER')),
  ],
  [
    'A subtask refers to a task that isn’t in the file (“missing”).',
    editBackup(({ subtasks }) => (subtasks[0].taskId = 'missing')),
  ],
  [
    'The due date of task 1, “2027-02-31”, isn’t a real date written as year-month-day.',
    editBackup(({ tasks }) => (tasks[0].dueDate = '2027-02-31')),
  ],
  [
    'The minutes of time entry 2 can’t be 1441.',
    editBackup(({ timeLogs }) => (timeLogs[1].minutes = 1441)),
  ],
  ['The title of task 3 is missing.', editBackup(({ tasks }) => delete tasks[2].title)],
  [
    'The title of task 1 is too long.',
    editBackup(({ tasks }) => (tasks[0].title = 'x'.repeat(301))),
  ],
  ['The “time logs” part is missing.', editBackup((backup) => delete backup.timeLogs)],
  ['It has no workspace.', editBackup((backup) => (backup.workspaces = []))],
  [
    'Personal has 0 Inboxes and needs exactly one.',
    editBackup(({ projects }) => (projects[0].isInbox = false)),
  ],
  [
    'The next key of Acme isn’t above ACME-1.',
    editBackup(({ workspaces }) => (workspaces[1].nextKeyNumber = 1)),
  ],
  [
    'ACME-1 is in a project of another workspace.',
    editBackup(({ tasks }) => (tasks[0].projectId = tasks[2].projectId)),
  ],
  [
    'The status and completion time of PER-1 disagree.',
    editBackup(({ tasks }) => (tasks[2].status = 'done')),
  ],
  [
    'The habit “Drink water” has no schedule.',
    editBackup((backup) => (backup.habitSchedules = [])),
  ],
])('pickBackup refuses a file and changes nothing: %s', async (expectedCause, content) => {
  const dependencies = await buildCompleteData();
  const expectedData = serializeBackup(dependencies);
  dependencies.fileTransfer.fileToPick = createPickedFile(content);

  await expect(pickBackup(dependencies)).rejects.toHaveProperty('fieldErrors', {
    file: expectedCause,
  });
  expect(serializeBackup(dependencies)).toBe(expectedData);
});

test('pickBackup refuses a file over 100 MB without reading it', async () => {
  const dependencies = await buildCompleteData();
  const readBytes = jest.fn();
  dependencies.fileTransfer.fileToPick = { byteCount: 100 * 1024 * 1024 + 1, readBytes };

  await expect(pickBackup(dependencies)).rejects.toHaveProperty('fieldErrors', {
    file: 'It is larger than 100 MB.',
  });
  expect(readBytes).not.toHaveBeenCalled();
});

const isRecord = (value) => value !== null && typeof value === 'object' && !Array.isArray(value);
const rewriteValues = (replacer) =>
  JSON.stringify(JSON.parse(BACKUP_TEXT), (_, value) => replacer(value));

test.each([
  ['a byte order mark', `\uFEFF${BACKUP_TEXT}`],
  ['CRLF line endings', BACKUP_TEXT.replaceAll('\n', '\r\n')],
  ['tab indentation', JSON.stringify(JSON.parse(BACKUP_TEXT), null, '\t')],
  [
    'reversed key order',
    rewriteValues((value) =>
      isRecord(value) ? Object.fromEntries(Object.entries(value).reverse()) : value,
    ),
  ],
  [
    'unknown keys',
    rewriteValues((value) => (isRecord(value) ? { ...value, comment: 'extra' } : value)),
  ],
  ['omitted optional fields', rewriteValues((value) => value ?? undefined)],
])('parseBackup gives the same result with %s', (_, text) => {
  expect(parseText(text)).toEqual(parseText(BACKUP_TEXT));
});
