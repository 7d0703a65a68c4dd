import { fireEvent, screen } from '@testing-library/react-native';

import { getTaskDetail } from '@/services/tasks/task-detail.service';
import { setTaskRepeat } from '@/services/tasks/task-schedule.service';
import { buildDependencies } from '@/test/builders/dependencies';
import {
  buildFocusSession,
  buildProject,
  buildStoredTask,
  buildTimeLog,
  buildWorkspace,
  listViewTitles,
  WEEKLY,
} from '@/test/builders/tasks';
import {
  advanceTimers,
  getControl,
  getTaskTitles,
  pressControl,
  renderApp,
  setAppState,
  typeText,
} from '@/test/support/app';

let dependencies;
let task;

beforeEach(async () => {
  dependencies = await buildDependencies();
  task = buildStoredTask(dependencies, { dueDate: '2027-01-08' });
});

async function openDetail() {
  await renderApp(dependencies);
  await pressControl(/^Write report, PER-1/);
}

const readTask = () => getTaskDetail(dependencies, task.id);

describe('text', () => {
  test('a title is saved when the screen closes', async () => {
    await openDetail();

    await typeText('Title', 'Write summary');
    await pressControl('Back');

    expect(getTaskTitles()).toEqual(['Write summary']);
  });

  test('notes are saved when the app leaves the foreground', async () => {
    await openDetail();

    await typeText('Notes', 'Line one\nLine two');
    await setAppState('background');

    expect(readTask().notes).toBe('Line one\nLine two');
  });

  test('an empty title shows a message and is not saved', async () => {
    await openDetail();

    await typeText('Title', '');
    await advanceTimers(1000);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a title.');
    expect(readTask().title).toBe('Write report');
  });

  test('leaving with a title that is too long asks first', async () => {
    await openDetail();
    await typeText('Title', 'x'.repeat(301));

    await pressControl('Back');
    await pressControl('Keep editing');

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('x'.repeat(301));
  });
});

describe('properties', () => {
  test('the status control sets the status', async () => {
    await openDetail();

    await pressControl('In Review', 'radio');

    expect(readTask().status).toBe('in_review');
  });

  test('a double tap on the checkbox completes one occurrence', async () => {
    setTaskRepeat(dependencies, task.id, WEEKLY);
    await openDetail();

    await fireEvent.press(getControl('Completed', 'checkbox'));
    await advanceTimers(200);
    await pressControl('Completed', 'checkbox');

    expect(listViewTitles(dependencies, 'completed')).toHaveLength(1);
  });

  test.each([
    ['Next week', 'Due: Mon 11 Jan'],
    ['Friday 29 January', 'Due: Fri 29 Jan'],
    ['No date', 'Due: No date'],
  ])('choosing "%s" in the date sheet shows "%s"', async (choice, expectedLabel) => {
    await openDetail();

    await pressControl('Due: Today');
    await pressControl(choice);

    expect(getControl(expectedLabel)).toBeOnTheScreen();
  });

  test('the time picker sets the due time', async () => {
    await openDetail();
    await pressControl('Due: Today');

    await pressControl('Time: None');
    await pressControl('Set time');

    expect(readTask().dueTime).toBe('09:00');
  });

  test('a carried-over task shows its original date', async () => {
    dependencies.clock.setNow('2027-01-12T10:00');

    await openDetail();

    expect(screen.getByText('Carried over · first due Fri 8 Jan')).toBeOnTheScreen();
  });

  test.each([
    ['Priority: None', 'High', 'Priority: High'],
    ['Repeat: Never', 'Weekly', 'Repeat: Fridays'],
    ['Project: Inbox', 'Website', 'Project: Website'],
  ])('the sheet of "%s" saves "%s" on tap', async (rowLabel, option, expectedLabel) => {
    buildProject(dependencies);
    await openDetail();

    await pressControl(rowLabel);
    await pressControl(option, 'radio');

    expect(getControl(expectedLabel)).toBeOnTheScreen();
  });

  test('a custom repeat sets the interval', async () => {
    await openDetail();
    await pressControl('Repeat: Never');
    await pressControl('Custom', 'radio');

    await typeText('Repeat every', '3');
    await pressControl('Months', 'radio');
    await pressControl('Save');

    expect(getControl('Repeat: Every 3 months')).toBeOnTheScreen();
  });

  test('a label created from the task is attached to it', async () => {
    await openDetail();
    await pressControl('Labels: None');
    await pressControl('New label');

    await typeText('Name', 'urgent');
    await pressControl('Save');

    expect(getControl('urgent', 'checkbox')).toBeChecked();
  });

  test('moving a task with logged time to another workspace asks first', async () => {
    buildWorkspace(dependencies);
    buildTimeLog(dependencies, task, { minutes: 90 });
    await openDetail();

    await pressControl('Workspace: Personal');
    await pressControl('Acme', 'radio');
    expect(screen.getByText(/1h 30m of logged time moves too/)).toBeOnTheScreen();
    await pressControl('Move');

    expect(getControl('ACME-1', 'heading')).toBeOnTheScreen();
  });
});

describe('time', () => {
  test('a new entry is added to the total', async () => {
    buildTimeLog(dependencies, task, { minutes: 35 });
    await openDetail();

    await pressControl('Log time');
    await typeText('Time spent', '1.5h');
    await pressControl('Save');

    expect(screen.getByText('2h 05m')).toBeOnTheScreen();
  });

  test.each([
    ['0', 'Enter a time between 1 minute and 24 hours.'],
    ['1441', 'Enter a time between 1 minute and 24 hours.'],
    ['a while', 'Enter a time like 90, 1h 30m, 1:30 or 1.5h.'],
  ])('the duration "%s" is rejected and stays in the field', async (text, expectedMessage) => {
    await openDetail();

    await pressControl('Log time');
    await typeText('Time spent', text);
    await pressControl('Save');

    expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Time spent')).toHaveDisplayValue(text);
  });

  test('an entry’s duration and date can be edited', async () => {
    buildTimeLog(dependencies, task);
    await openDetail();

    await pressControl('Today: 30m');
    await typeText('Time spent', '45');
    await pressControl('Date: Today');
    await pressControl('Thursday 7 January');
    await pressControl('Save');

    expect(getControl('Yesterday: 45m')).toBeOnTheScreen();
  });

  test('deleting an entry asks first and names the amount', async () => {
    buildTimeLog(dependencies, task);
    await openDetail();

    await pressControl('Today: 30m');
    await pressControl('Delete entry');
    expect(screen.getByText('This deletes 30m of logged time.')).toBeOnTheScreen();
    await pressControl('Delete');

    expect(screen.getByText('0 entries')).toBeOnTheScreen();
  });

  test('attached focus sessions are listed', async () => {
    buildFocusSession(dependencies, { taskId: task.id });

    await openDetail();

    expect(screen.getByText('Finished · 25m')).toBeOnTheScreen();
  });
});

test('a confirmed deletion returns to the list without the task', async () => {
  await openDetail();

  await pressControl('Delete task');
  await pressControl('Delete');

  expect(screen.getByText('A clear day')).toBeOnTheScreen();
});
