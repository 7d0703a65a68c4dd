import type { Instant } from './time';

export const NOTIFICATION_TOPICS = ['timer', 'habit', 'task'] as const;
export type NotificationTopic = (typeof NOTIFICATION_TOPICS)[number];

/** `undetermined` means that the system can still show its permission prompt. */
export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type ScheduleResult = { ok: true } | { ok: false; reason: 'denied' | 'expired' };

export interface NotificationRequest {
  id: string;
  /** The next fire time. */
  fireAt: Instant;
  title: string;
  body: string;
  /** Repeats weekly at the local time of `fireAt`. 0 is Sunday. */
  repeatWeekday?: number;
}

export interface Notifier {
  /** Replaces a pending request that has the same `id`. */
  schedule: (
    id: string,
    fireAt: Date,
    title: string,
    body: string,
    repeatWeekday?: number,
  ) => Promise<ScheduleResult>;
  cancel: (id: string) => Promise<void>;
  cancelAll: () => Promise<void>;
  permissionStatus: () => Promise<PermissionStatus>;
  requestPermission: () => Promise<void>;
  /** Without this permission, Android may deliver a notification late. Always true on iOS. */
  canScheduleExactAlarms: () => Promise<boolean>;
  promptForExactAlarms: () => Promise<void>;
  /** Removes delivered notifications from the notification tray. */
  dismissDelivered: () => Promise<void>;
  /** Also reports the tap that launched the app. Returns a function that removes `listener`. */
  addTapListener: (listener: (id: string) => void) => () => void;
}
