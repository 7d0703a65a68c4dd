import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { Clock } from '@/shared/types/dependencies';
import type { NotificationTopic, Notifier, PermissionStatus } from '@/shared/types/notifications';
import { parseNotificationId } from '@/shared/utils/notification-id';

// A channel's sound and importance are fixed once it exists, so a change needs a new version.
const CHANNELS: Record<NotificationTopic, { id: string; name: string }> = {
  timer: { id: 'timer-v1', name: 'Focus timer' },
  habit: { id: 'habits-v1', name: 'Habit reminders' },
  task: { id: 'tasks-v1', name: 'Task reminders' },
};

export function createNotifier(clock: Clock): Notifier {
  Notifications.setNotificationHandler({
    handleNotification: () =>
      Promise.resolve({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
  });

  // Android runs each call on its own thread, so a call must end before the next one starts.
  let previousCall: Promise<unknown> = Promise.resolve();
  const enqueueCall = <Result>(call: () => Promise<Result>): Promise<Result> => {
    const result = previousCall.then(call, call);
    previousCall = result;
    return result;
  };

  let hasChannels = Platform.OS !== 'android';
  const ensureChannels = async (): Promise<void> => {
    if (hasChannels) return;
    for (const { id, name } of Object.values(CHANNELS)) {
      // Omitting `sound` selects the default sound.
      await Notifications.setNotificationChannelAsync(id, {
        name,
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
      });
    }
    hasChannels = true;
  };

  return {
    schedule: (id, fireAt, title, body, repeatWeekday) =>
      enqueueCall(async () => {
        if ((await getPermissionStatus()) !== 'granted') return { ok: false, reason: 'denied' };
        await ensureChannels();
        if (repeatWeekday === undefined && fireAt <= clock.getNow())
          return { ok: false, reason: 'expired' };

        await Notifications.scheduleNotificationAsync({
          identifier: id,
          content: { title, body },
          trigger: createTrigger(id, fireAt, repeatWeekday),
        });
        return { ok: true };
      }),
    cancel: (id) => enqueueCall(() => Notifications.cancelScheduledNotificationAsync(id)),
    cancelAll: () => enqueueCall(() => Notifications.cancelAllScheduledNotificationsAsync()),
    dismissDelivered: () => Notifications.dismissAllNotificationsAsync(),
    permissionStatus: getPermissionStatus,
    requestPermission: async () => {
      // Android 13 shows the prompt only if a channel exists.
      await ensureChannels();
      await Notifications.requestPermissionsAsync();
    },
    canScheduleExactAlarms: async () =>
      (await Notifications.getExactAlarmPermissionsAsync()).granted,
    promptForExactAlarms: async () => {
      await Notifications.requestExactAlarmPermissionsAsync();
    },
    addTapListener,
  };
}

async function getPermissionStatus(): Promise<PermissionStatus> {
  // Android 13 reports the status `denied` before the first prompt, with canAskAgain true.
  const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

function createTrigger(
  id: string,
  fireAt: Date,
  repeatWeekday: number | undefined,
): Notifications.NotificationTriggerInput {
  const channelId = CHANNELS[parseNotificationId(id)?.topic ?? 'task'].id;
  if (repeatWeekday === undefined) {
    // iOS truncates the date to whole seconds, which would fire before the phase has ended.
    return {
      type: Notifications.SchedulableTriggerInputTypes.DATE,
      channelId,
      date: Math.ceil(fireAt.getTime() / 1000) * 1000,
    };
  }
  // expo-notifications numbers weekdays 1-7; repeatWeekday is 0-6.
  return {
    type: Notifications.SchedulableTriggerInputTypes.WEEKLY,
    channelId,
    weekday: repeatWeekday + 1,
    hour: fireAt.getHours(),
    minute: fireAt.getMinutes(),
  };
}

function addTapListener(listener: (id: string) => void): () => void {
  let lastTapKey: string | null = null;
  const handleResponse = ({
    notification: { request, date },
  }: Notifications.NotificationResponse): void => {
    // A launching tap can arrive twice. The date tells apart the taps on a repeating request.
    const tapKey = `${request.identifier}@${date}`;
    if (tapKey === lastTapKey) return;
    lastTapKey = tapKey;
    Notifications.clearLastNotificationResponse();
    listener(request.identifier);
  };

  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  return () => subscription.remove();
}
