import { fireEvent, screen } from '@testing-library/react-native';

import { buildDependencies } from '@/test/builders/dependencies';
import { buildHabitEntries, buildStoredHabit, MON_WED_FRI } from '@/test/builders/habits';
import {
  advanceTimers,
  getControl,
  pressControl,
  queryControl,
  renderApp,
  renderTab,
  setAppState,
  typeText,
} from '@/test/support/app';

let dependencies;

beforeEach(async () => {
  dependencies = await buildDependencies('2027-01-04T10:00');
});

async function resumeAt(now) {
  dependencies.clock.setNow(now);
  await setAppState('active');
}

async function typeTodayCount(text) {
  await pressControl(/^Drink water count/);
  await typeText('Count', text);
  await pressControl('Save');
}

async function toggleWeekdays(weekdayNames) {
  for (const name of weekdayNames) await pressControl(name, 'checkbox');
}

test('acceptance check 8: a Mon/Wed/Fri habit met on Monday and Wednesday has streak 2 on Thursday', async () => {
  await renderTab(dependencies, 'Habits');
  await pressControl('Add a habit');
  await typeText('Name', 'Drink water');
  await typeText('Daily goal', '8');
  await toggleWeekdays(['Tuesday', 'Thursday', 'Saturday', 'Sunday']);
  await pressControl('Save');
  await typeTodayCount('8');
  await resumeAt('2027-01-06T10:00');
  await typeTodayCount('8');

  await resumeAt('2027-01-07T10:00');

  expect(getControl('Not today', 'heading')).toBeOnTheScreen();
  expect(getControl('Drink water')).toHaveTextContent(/Mon, Wed, Fri2$/);
});

test('rapid taps all count', async () => {
  buildStoredHabit(dependencies);
  await renderTab(dependencies, 'Habits');
  const button = getControl('Add one to Drink water');

  for (let tapIndex = 0; tapIndex < 5; tapIndex += 1) await fireEvent.press(button);
  await advanceTimers();

  expect(screen.getByText('5/8')).toBeOnTheScreen();
});

test('a tap after resuming on the next morning counts for the new day', async () => {
  dependencies.clock.setNow('2027-01-07T23:50');
  buildStoredHabit(dependencies);
  await renderTab(dependencies, 'Habits');
  await typeTodayCount('3');
  await setAppState('background');
  await resumeAt('2027-01-08T07:00');

  await pressControl('Add one to Drink water');

  expect(getControl(/^Last seven days/).props.accessibilityHint).toMatch(
    /Thursday 7 January, 3 of 8. Friday 8 January, 1 of 8$/,
  );
});

test('each invalid field of the form gets its own message', async () => {
  await renderTab(dependencies, 'Habits');
  await pressControl('Add habit');
  await typeText('Daily goal', '100');
  await toggleWeekdays([
    'Monday',
    'Tuesday',
    'Wednesday',
    'Thursday',
    'Friday',
    'Saturday',
    'Sunday',
  ]);

  await pressControl('Save');

  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Enter a name.',
    'Enter a goal from 1 to 99.',
    'Choose at least one day.',
  ]);
});

test('a reminder with denied permission shows the banner', async () => {
  dependencies.notifier.permission = 'denied';
  buildStoredHabit(dependencies, { reminderTime: '09:00' });

  await renderTab(dependencies, 'Habits');

  expect(getControl('Notifications are off')).toBeOnTheScreen();
});

test('a cold start from a reminder opens the habit', async () => {
  dependencies.notifier.tapNotification(
    buildStoredHabit(dependencies, { reminderTime: '09:00' }).notificationIds[0],
  );

  await renderApp(dependencies);

  expect(getControl('Drink water', 'heading')).toBeOnTheScreen();
});

describe('habit detail', () => {
  beforeEach(async () => {
    const habit = buildStoredHabit(dependencies, { weekdays: MON_WED_FRI });
    dependencies.clock.setNow('2027-01-08T10:00');
    buildHabitEntries(dependencies, habit, ['2027-01-04', '2027-01-08']);
    await renderTab(dependencies, 'Habits');
    await pressControl(/^Drink water, streak 1/);
  });

  test('correcting a past day updates the streaks and the rate', async () => {
    await pressControl('Wednesday 6 January, 0 of 8');
    await pressControl('Goal met');

    for (const label of ['Current streak: 3', 'Best streak: 3', 'This month: 100%']) {
      expect(screen.getByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('a future day cannot be corrected', () => {
    expect(getControl(/^Monday 11 January/)).toBeDisabled();
  });

  test('a reminder time schedules one request per weekday', async () => {
    await pressControl('Reminder: None');
    await pressControl('Set time');

    expect(
      dependencies.notifier.getPendingRequests().map(({ repeatWeekday }) => repeatWeekday),
    ).toEqual([1, 3, 5]);
  });

  test('an archived habit can be restored with its history', async () => {
    await pressControl('Archive');
    expect(queryControl('Add one to Drink water')).toBeNull();

    await pressControl('Drink water');
    await pressControl('Restore');

    expect(screen.getByText('8/8')).toBeOnTheScreen();
  });

  test('a confirmed deletion returns to the empty list', async () => {
    await pressControl('Delete');
    await pressControl('Delete habit');

    expect(getControl('Add a habit')).toBeOnTheScreen();
  });
});
