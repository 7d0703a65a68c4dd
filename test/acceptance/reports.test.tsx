import { screen } from '@testing-library/react-native';

import { buildDependencies } from '@/test/builders/dependencies';
import { buildStoredTask, buildTimeLog } from '@/test/builders/tasks';
import { getControl, pressControl, renderTab, typeText } from '@/test/support/app';

let dependencies;

beforeEach(async () => {
  dependencies = await buildDependencies();
  dependencies.fileTransfer.canSaveToDevice = true;
  const task = buildStoredTask(dependencies, { status: 'in_progress' });
  buildTimeLog(dependencies, task, { date: '2027-01-07', minutes: 90, note: 'Draft' });
  buildTimeLog(dependencies, task, { date: '2027-01-05', minutes: 20 });
  buildStoredTask(dependencies, { title: 'Sign-off', status: 'in_review' });
  await renderTab(dependencies, 'Reports');
});

test('acceptance check 9: the weekly timesheet has a header and two rows', async () => {
  await pressControl('Weekly', 'radio');

  await pressControl('Timesheet');
  await pressControl('Share');

  expect(dependencies.fileTransfer.sharedFiles[0].content.trim().split('\r\n')).toEqual([
    '"date","workspace","project","task_key","task_title","minutes","hours","note"',
    '"2027-01-05","Personal","Inbox","PER-1","Write report","20","0.33",""',
    '"2027-01-07","Personal","Inbox","PER-1","Write report","90","1.50","Draft"',
  ]);
});

test('acceptance check 10: Copy standup copies three sections with task keys', async () => {
  await pressControl('Copy standup');

  expect(dependencies.copiedTexts).toEqual([
    'Yesterday:\n- PER-1 Write report\n\nToday:\n- PER-1 Write report\n\nBlockers:\n- PER-2 Sign-off',
  ]);
});

test('an edited standup can be copied again', async () => {
  await pressControl('Copy standup');

  await typeText('Standup text', 'Off sick');
  await pressControl('Copy again');

  expect(dependencies.copiedTexts.at(-1)).toBe('Off sick');
});

test('the chart has a text alternative', () => {
  expect(
    screen.getByLabelText(
      'Time by day. Tuesday 5 January: Personal 20m. Thursday 7 January: Personal 1h 30m',
    ),
  ).toBeOnTheScreen();
});

test('the stepper shows another day with its change from the day before', async () => {
  await pressControl('Daily', 'radio');

  await pressControl('Previous day');

  expect(getControl('Thursday 7 January', 'heading')).toBeOnTheScreen();
  expect(screen.getByText('+1h 30m vs day before')).toBeOnTheScreen();
});

test('an entry corrected through a project’s task changes the report', async () => {
  await pressControl('Inbox: 1h 50m');
  await pressControl('Write report: 1h 50m');
  await pressControl('Yesterday: 1h 30m');
  await typeText('Time spent', '1h');
  await pressControl('Save');

  await pressControl('Back');

  expect(getControl('Inbox: 1h 20m')).toBeOnTheScreen();
});

test('a picked range is saved to the device under its dates', async () => {
  await pressControl('Timesheet');
  await pressControl(/^From/);
  await pressControl('Wednesday 6 January');

  await pressControl('Save to device');

  expect(dependencies.fileTransfer.savedFiles).toMatchObject([
    { baseName: 'timesheet-personal-2027-01-06-to-2027-01-10', type: 'csv' },
  ]);
});

test('a range with no time says so and cannot be exported', async () => {
  await pressControl('Previous week');

  await pressControl('Timesheet');

  expect(screen.getByText(/nothing to export/)).toBeOnTheScreen();
  expect(getControl('Share')).toBeDisabled();
});

test('the PDF goes to the share sheet', async () => {
  await pressControl('PDF');
  await pressControl('Share');

  expect(dependencies.fileTransfer.sharedFiles).toMatchObject([
    { baseName: 'report-personal-2027-01-04-to-2027-01-10', type: 'pdf' },
  ]);
});

test('an export shows progress while it runs', async () => {
  dependencies.fileTransfer.shareFile = () => new Promise(() => undefined);

  await pressControl('PDF');
  await pressControl('Share');

  expect(getControl('Share')).toBeBusy();
});

test('a failed export says why', async () => {
  dependencies.fileTransfer.shareFile = () => Promise.reject(new Error('No space left on device'));

  await pressControl('PDF');
  await pressControl('Share');

  expect(
    screen.getByText(/couldn’t be exported. Cause: No space left on device/),
  ).toBeOnTheScreen();
});

test('a cancelled save is neither an error nor a success', async () => {
  dependencies.fileTransfer.saveToDevice = async () => false;

  await pressControl('PDF');
  await pressControl('Save to device');

  expect(screen.queryByText(/^Saved|couldn’t/)).toBeNull();
});
