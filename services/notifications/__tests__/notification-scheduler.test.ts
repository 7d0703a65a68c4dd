import { getTimerView } from '@/services/focus/timer-view.service';
import {
  completeEndedPhases,
  getSessionId,
  pauseTimer,
  resetPhase,
  runTimer,
} from '@/services/focus/timer.service';
import { editHabit, setHabitArchived } from '@/services/habits/habit.service';
import { NotificationScheduler } from '@/services/notifications/notification-scheduler';
import { changePreferences } from '@/services/settings/settings.service';
import { setTaskStatus } from '@/services/tasks/task-status.service';
import { setProjectArchived } from '@/services/workspaces/project.service';
import { toLocalDate, toLocalTime } from '@/shared/utils/dates';
import { buildDependencies } from '@/test/builders/dependencies';
import { buildStoredHabit, MON_WED_FRI } from '@/test/builders/habits';
import { buildProject, buildStoredTask } from '@/test/builders/tasks';

let dependencies;
let notifier;
let scheduler;

beforeEach(async () => {
  dependencies = await buildDependencies('2027-01-08T10:00');
  notifier = dependencies.notifier;
  scheduler = new NotificationScheduler(dependencies);
});

async function syncRequests(canPrompt = true) {
  scheduler.syncNotifications({ canPrompt });
  await scheduler.waitForIdle();
  return notifier.getPendingRequests();
}

const getFireTimes = (requests) => requests.map(({ fireAt }) => toLocalTime(fireAt));

describe('timer', () => {
  beforeEach(() => {
    runTimer(dependencies);
  });

  test('a focus phase schedules its end and the end of its break', async () => {
    expect(getFireTimes(await syncRequests())).toEqual(['10:25', '10:30']);
  });

  test('TimerState.notificationId is the id of the pending request', async () => {
    const [{ id }] = await syncRequests();

    expect(
      dependencies.connection.exec('select notification_id from timer_state')[0].values,
    ).toEqual([[id]]);
  });

  test('a pause cancels both requests', async () => {
    await syncRequests();

    pauseTimer(dependencies);

    expect(await syncRequests()).toEqual([]);
  });

  test('a reset phase never fires, even if schedule resolves late', async () => {
    const schedule = notifier.schedule.bind(notifier);
    jest.spyOn(notifier, 'schedule').mockImplementationOnce((...parameters) => {
      dependencies.clock.setNow('2027-01-08T10:10');
      resetPhase(dependencies, {
        sessionId: getSessionId(getTimerView(dependencies).timer),
        shouldLogSession: false,
      });
      dependencies.clock.setNow('2027-01-08T10:15');
      runTimer(dependencies);
      scheduler.syncNotifications({ canPrompt: true });
      return schedule(...parameters);
    });
    await syncRequests();
    await scheduler.waitForIdle();

    dependencies.clock.setNow('2027-01-08T10:41');

    expect(getFireTimes(notifier.getFiredRequests())).toEqual(['10:40']);
  });

  test('a request whose time has come is not cancelled', async () => {
    await syncRequests();
    const cancel = jest.spyOn(notifier, 'cancel');
    dependencies.clock.setNow('2027-01-08T10:25');
    completeEndedPhases(dependencies);

    await syncRequests();

    expect(cancel).not.toHaveBeenCalled();
  });

  test('ten daily habits and the timer make 64 requests, the timer’s among them', async () => {
    for (let index = 0; index < 10; index += 1)
      buildStoredHabit(dependencies, { reminderTime: '10:05' });

    const requests = await syncRequests();

    expect(requests).toHaveLength(64);
    expect(requests.filter(({ id }) => id.startsWith('timer:'))).toHaveLength(2);
  });

  test('a failed schedule call is logged and retried by the next sync', async () => {
    jest.spyOn(notifier, 'schedule').mockRejectedValueOnce(new Error('alarm limit reached'));
    await syncRequests();

    expect(await syncRequests()).toHaveLength(2);
    expect(dependencies.loggedErrors).toEqual(['notification sync failed']);
  });
});

describe('habits', () => {
  let habit;

  beforeEach(async () => {
    habit = buildStoredHabit(dependencies, { weekdays: MON_WED_FRI, reminderTime: '09:00' });
    await syncRequests();
  });

  test('Habit.notificationIds are the ids of the pending requests', () => {
    expect(notifier.getPendingRequests().map(({ id }) => id)).toEqual(habit.notificationIds);
  });

  test('a reminder fires on each scheduled weekday', () => {
    dependencies.clock.setNow('2027-01-18T12:00');

    expect(notifier.getFiredRequests().map(({ fireAt }) => toLocalDate(fireAt))).toEqual([
      '2027-01-11',
      '2027-01-13',
      '2027-01-15',
      '2027-01-18',
    ]);
  });

  test('a Mon/Wed/Fri habit has three requests after a time edit and a launch', async () => {
    editHabit(dependencies, habit.id, { ...habit, reminderTime: '20:00' });
    await syncRequests();
    scheduler = new NotificationScheduler(dependencies);

    expect(getFireTimes(await syncRequests())).toEqual(['20:00', '20:00', '20:00']);
  });

  test.each([
    ['10:01', '2027-01-08'],
    ['10:00', '2027-01-15'],
  ])(
    'on Friday at 10:00, a Friday reminder at %s next fires on %s',
    async (reminderTime, expectedDate) => {
      editHabit(dependencies, habit.id, { ...habit, weekdays: [5], reminderTime });

      expect((await syncRequests()).map(({ fireAt }) => toLocalDate(fireAt))).toEqual([
        expectedDate,
      ]);
    },
  );

  test('a reminder that has fired is not scheduled again', async () => {
    const schedule = jest.spyOn(notifier, 'schedule');
    dependencies.clock.setNow('2027-01-11T09:01');

    await syncRequests();

    expect(schedule).not.toHaveBeenCalled();
  });

  test('an archived habit has no requests', async () => {
    setHabitArchived(dependencies, habit.id, true);

    expect(await syncRequests()).toEqual([]);
  });
});

describe('tasks', () => {
  test.each([
    ['it is completed', (task) => setTaskStatus(dependencies, task.id, 'done')],
    ['its project is archived', (task) => setProjectArchived(dependencies, task.projectId, true)],
    [
      'task reminders are turned off',
      () => changePreferences(dependencies, { taskRemindersEnabled: false }),
    ],
  ])('a task’s reminder is cancelled when %s', async (_, applyChange) => {
    const task = buildStoredTask(dependencies, {
      dueTime: '19:00',
      projectId: buildProject(dependencies).id,
    });
    expect(await syncRequests()).toHaveLength(1);

    applyChange(task);

    expect(await syncRequests()).toEqual([]);
  });

  test('reminders beyond the limit are scheduled once earlier ones have fired', async () => {
    for (let index = 0; index < 64; index += 1) buildStoredTask(dependencies, { dueTime: '11:00' });
    buildStoredTask(dependencies, { dueTime: '19:00' });
    await syncRequests();

    dependencies.clock.setNow('2027-01-08T12:00');

    expect(getFireTimes(await syncRequests())).toEqual(['19:00']);
  });
});

describe('permission', () => {
  test('a write that needs no notification does not prompt', async () => {
    buildStoredTask(dependencies);

    await syncRequests();

    expect(notifier.promptCount).toBe(0);
  });

  test('a sync without canPrompt does not prompt', async () => {
    runTimer(dependencies);

    await syncRequests(false);

    expect(notifier.promptCount).toBe(0);
  });

  test('a refusal that Android can ask about again is not followed by a second prompt', async () => {
    notifier.promptAnswer = 'undetermined';
    runTimer(dependencies);
    await syncRequests();
    buildStoredTask(dependencies, { dueTime: '19:00' });

    await syncRequests();

    expect([notifier.promptCount, scheduler.getStatus()]).toEqual([1, 'denied']);
  });

  test('granting exact alarms schedules every request again', async () => {
    notifier.hasExactAlarms = false;
    runTimer(dependencies);
    await syncRequests();
    const schedule = jest.spyOn(notifier, 'schedule');

    scheduler.requestMissingPermission();
    await scheduler.waitForIdle();

    expect(schedule).toHaveBeenCalledTimes(2);
  });
});
