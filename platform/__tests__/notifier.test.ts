import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createNotifier } from '@/platform/notifier';
import { FakeClock } from '@/test/fakes/clock';

// The enum values and response shapes follow the package's source.
jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date', WEEKLY: 'weekly' },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getExactAlarmPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  cancelScheduledNotificationAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));

const FIRE_AT = new Date('2027-01-10T21:05');

let notifier;

beforeEach(() => {
  jest.clearAllMocks();
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'granted',
    granted: true,
    canAskAgain: true,
  });
  notifier = createNotifier(new FakeClock('2027-01-08T10:00'));
});

const scheduleTimer = (fireAt = FIRE_AT) =>
  notifier.schedule('timer:end:1', fireAt, 'Title', 'Body');
const getLastTrigger = () => Notifications.scheduleNotificationAsync.mock.lastCall[0].trigger;
const createResponse = (identifier, date) => ({ notification: { date, request: { identifier } } });

test('a one-time request gets a date trigger, rounded up to a second', async () => {
  await scheduleTimer(new Date(FIRE_AT.getTime() + 1));

  expect(getLastTrigger()).toEqual({
    type: 'date',
    channelId: 'timer-v1',
    date: FIRE_AT.getTime() + 1000,
  });
});

test('repeatWeekday 0 becomes the library’s weekday 1', async () => {
  await notifier.schedule('habit:0:1', FIRE_AT, 'Title', 'Body', 0);

  expect(getLastTrigger()).toEqual({
    type: 'weekly',
    channelId: 'habits-v1',
    weekday: 1,
    hour: 21,
    minute: 5,
  });
});

test('a past date is not passed to the library', async () => {
  expect(await scheduleTimer(new Date('2027-01-08T09:59'))).toEqual({
    ok: false,
    reason: 'expired',
  });
  expect(Notifications.scheduleNotificationAsync).not.toHaveBeenCalled();
});

test('schedule returns denied without permission', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
    canAskAgain: false,
  });

  expect(await scheduleTimer()).toEqual({ ok: false, reason: 'denied' });
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])(
  'the status denied with canAskAgain %s is reported as %s',
  async (canAskAgain, expectedStatus) => {
    Notifications.getPermissionsAsync.mockResolvedValue({
      status: 'denied',
      granted: false,
      canAskAgain,
    });

    expect(await notifier.permissionStatus()).toBe(expectedStatus);
  },
);

test('only Android has its three channels created before the prompt', async () => {
  let channelCount;
  Notifications.requestPermissionsAsync.mockImplementation(
    async () => (channelCount = Notifications.setNotificationChannelAsync.mock.calls.length),
  );

  await notifier.requestPermission();

  expect(channelCount).toBe(Platform.select({ android: 3, ios: 0 }));
});

test('canScheduleExactAlarms reports the exact-alarm permission', async () => {
  Notifications.getExactAlarmPermissionsAsync.mockResolvedValue({
    status: 'denied',
    granted: false,
  });

  expect(await notifier.canScheduleExactAlarms()).toBe(false);
});

test('cancel waits for an earlier schedule call, even one that fails', async () => {
  Notifications.scheduleNotificationAsync.mockImplementationOnce(
    () => new Promise((_, reject) => setTimeout(() => reject(new Error('failed')), 1000)),
  );
  const results = Promise.allSettled([scheduleTimer(), notifier.cancel('timer:end:1')]);

  await jest.advanceTimersByTimeAsync(999);
  expect(Notifications.cancelScheduledNotificationAsync).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);

  expect(await results).toMatchObject([{ status: 'rejected' }, { status: 'fulfilled' }]);
});

test('a launching tap is reported once, and a later tap on the same request again', () => {
  const listener = jest.fn();
  Notifications.getLastNotificationResponse.mockReturnValue(createResponse('habit:0:1', 100));
  notifier.addTapListener(listener);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;

  emitResponse(createResponse('habit:0:1', 100));
  emitResponse(createResponse('habit:0:1', 200));

  expect(listener.mock.calls).toEqual([['habit:0:1'], ['habit:0:1']]);
});
