import { screen } from '@testing-library/react-native';

import { buildDependencies, failWrites } from '@/test/builders/dependencies';
import { buildProject, buildWorkspace, listViewTasks } from '@/test/builders/tasks';
import { getControl, pressControl, renderApp, typeText } from '@/test/support/app';

let dependencies;

beforeEach(async () => {
  dependencies = await buildDependencies();
});

async function typeDraft(text) {
  await renderApp(dependencies);
  await pressControl('Add task');
  await typeText('New task', text);
}

async function saveDraft() {
  await pressControl('Add');
  return listViewTasks(dependencies, 'all')[0];
}

test('the sheet previews the key, the title and a chip for each token', async () => {
  await typeDraft('Call the bank tomorrow 7pm !high @phone');

  expect(screen.getByText('PER-1')).toBeOnTheScreen();
  expect(screen.getByText('Call the bank')).toBeOnTheScreen();
  for (const label of ['Tomorrow', '19:00', 'High', 'phone (new)']) {
    expect(getControl(`Remove ${label}`)).toBeOnTheScreen();
  }
});

test('dismissing a chip returns its words to the title', async () => {
  await typeDraft('Plan Black Friday sale');

  await pressControl('Remove Fri 15 Jan');

  expect(await saveDraft()).toMatchObject({
    title: 'Plan Black Friday sale',
    dueDate: '2027-01-08',
  });
});

test('dismissing the default Today chip saves an undated task', async () => {
  await typeDraft('Learn Blender');

  await pressControl('Remove Today');

  expect((await saveDraft()).dueDate).toBeNull();
});

test('an unconfirmed project stays in the title', async () => {
  await typeDraft('Pay tax #Finance');

  expect(await saveDraft()).toMatchObject({ title: 'Pay tax #Finance', projectName: 'Inbox' });
});

test('a confirmed project is created on save', async () => {
  await typeDraft('Pay tax #Finance');

  await pressControl('Create project “Finance”');

  expect(await saveDraft()).toMatchObject({ title: 'Pay tax', projectName: 'Finance' });
});

test('a suggestion completes a project name that has a space', async () => {
  buildProject(dependencies, { name: 'Big Site' });
  await typeDraft('Fix footer #bi');

  await pressControl('Big Site');

  expect(await saveDraft()).toMatchObject({ title: 'Fix footer', projectName: 'Big Site' });
});

test('the date picker replaces a typed date', async () => {
  await typeDraft('Send invoice tomorrow 9:30');

  await pressControl('Choose date');
  await pressControl('Wednesday 20 January');

  expect(await saveDraft()).toMatchObject({
    title: 'Send invoice',
    dueDate: '2027-01-20',
    dueTime: '09:30',
  });
});

test('the workspace can be changed in the sheet', async () => {
  buildWorkspace(dependencies);
  await typeDraft('Kick-off');

  await pressControl('Add to workspace: Personal');
  await pressControl('Acme', 'radio');

  expect((await saveDraft()).key).toBe('ACME-1');
});

test('a task that is not in the visible list is confirmed by a toast', async () => {
  await typeDraft('Send invoice tomorrow');

  await saveDraft();

  expect(screen.getByText('PER-1 added · Tomorrow')).toBeOnTheScreen();
});

test.each([
  ['Enter a title.', 'tomorrow !high'],
  ['Keep the title to 300 characters or fewer.', 'x'.repeat(301)],
])('an invalid title shows "%s" and keeps the text', async (expectedMessage, text) => {
  await typeDraft(text);

  expect(await saveDraft()).toBeUndefined();
  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(screen.getByLabelText('New task')).toHaveDisplayValue(text);
});

test('a failed write is reported and keeps the text', async () => {
  failWrites(dependencies, 'tasks');
  await typeDraft('Send invoice');

  await saveDraft();

  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('New task')).toHaveDisplayValue('Send invoice');
  expect(dependencies.loggedErrors).toEqual(['mutation failed']);
});

test('closing the sheet with typed text asks first', async () => {
  await typeDraft('Send invoice');

  await pressControl('Close');
  await pressControl('Keep editing');

  expect(screen.getByLabelText('New task')).toHaveDisplayValue('Send invoice');
});
