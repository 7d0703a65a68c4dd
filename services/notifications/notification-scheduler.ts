import { selectHabits } from '@/repositories/habit.repository';
import { selectUpcomingTimedTasks } from '@/repositories/reminder.repository';
import { selectSettings } from '@/repositories/settings.repository';
import { selectTimer } from '@/repositories/timer.repository';
import type { Dependencies } from '@/shared/types/dependencies';
import type { NotificationRequest, PermissionStatus } from '@/shared/types/notifications';
import { toLocalDate, toLocalTime } from '@/shared/utils/dates';

import { getExpectedRequests, MAX_PENDING_REQUESTS } from './requests';

/** `inexact` means granted, but without Android's exact-alarm permission. */
export type DeliveryStatus = PermissionStatus | 'inexact';

/** Keeps the notifier's pending requests equal to those that the stored data implies. */
export class NotificationScheduler {
  private readonly dependencies: Dependencies;
  private readonly scheduledRequests = new Map<string, NotificationRequest>();
  private readonly statusListeners = new Set<() => void>();
  private previousRequestIds: string[] = [];
  private status: DeliveryStatus | null = null;
  private hasPrompted = false;
  private queue = Promise.resolve();

  constructor(dependencies: Dependencies) {
    this.dependencies = dependencies;
  }

  /** Returns null until the first sync has read the permission. */
  getStatus = (): DeliveryStatus | null => this.status;

  subscribeToStatus = (listener: () => void): (() => void) => {
    this.statusListeners.add(listener);
    return () => this.statusListeners.delete(listener);
  };

  /**
   * Queues a sync and returns at once. With `canPrompt`, a request that is new since the last sync
   * triggers the permission prompt, at most once per launch.
   */
  syncNotifications({ canPrompt }: { canPrompt: boolean }): void {
    this.enqueueOperation(() => this.applyExpectedRequests(canPrompt));
  }

  /** Queues the prompt, or the system settings page, that can grant the missing permission. */
  requestMissingPermission(): void {
    const { notifier, openSystemSettings } = this.dependencies;
    this.enqueueOperation(() => {
      if (this.status === 'undetermined') return this.promptForPermission();
      return this.status === 'inexact' ? notifier.promptForExactAlarms() : openSystemSettings();
    });
    this.syncNotifications({ canPrompt: false });
  }

  waitForIdle(): Promise<void> {
    return this.queue;
  }

  private enqueueOperation(operation: () => Promise<void>): void {
    this.queue = this.queue.then(operation).catch(this.logFailure);
  }

  private logFailure = (error: unknown): void =>
    this.dependencies.logger.logError('notification sync failed', error);

  private promptForPermission(): Promise<void> {
    this.hasPrompted = true;
    return this.dependencies.notifier.requestPermission();
  }

  private async applyExpectedRequests(canPrompt: boolean): Promise<void> {
    await this.refreshStatus();
    const requests = readExpectedRequests(this.dependencies);
    const hasNewRequest = requests.some(({ id }) => !this.previousRequestIds.includes(id));
    this.previousRequestIds = requests.map(({ id }) => id);

    if (canPrompt && hasNewRequest && this.status === 'undetermined') {
      await this.promptForPermission();
      await this.refreshStatus();
    }
    if (this.status !== 'granted' && this.status !== 'inexact') return;

    // A failed call does not stop the others, and the next sync retries it.
    for (const request of [...this.scheduledRequests.values()]) {
      if (!requests.some(({ id }) => id === request.id))
        await this.cancelRequest(request).catch(this.logFailure);
    }
    for (const request of requests) {
      if (!isSameRequest(this.scheduledRequests.get(request.id), request))
        await this.scheduleRequest(request).catch(this.logFailure);
    }
  }

  /** A new status, the first one included, makes the sync schedule every request again. */
  private async refreshStatus(): Promise<void> {
    const status = await this.readStatus();
    if (status === this.status) return;

    await this.dependencies.notifier.cancelAll();
    this.scheduledRequests.clear();
    this.status = status;
    for (const listener of this.statusListeners) listener();
  }

  private async readStatus(): Promise<DeliveryStatus> {
    const { notifier } = this.dependencies;
    const permission = await notifier.permissionStatus();
    if (permission === 'granted')
      return (await notifier.canScheduleExactAlarms()) ? 'granted' : 'inexact';
    // Android can prompt again after a first refusal, so it still reports `undetermined`.
    return this.hasPrompted ? 'denied' : permission;
  }

  private async cancelRequest({ id, fireAt, repeatWeekday }: NotificationRequest): Promise<void> {
    const { notifier, clock } = this.dependencies;
    // Delivery can lag, so a one-time request whose time has come is left to fire.
    const isDue = repeatWeekday === undefined && fireAt <= clock.getNow().toISOString();
    if (!isDue) await notifier.cancel(id);
    this.scheduledRequests.delete(id);
  }

  private async scheduleRequest(request: NotificationRequest): Promise<void> {
    const { id, fireAt, title, body, repeatWeekday } = request;
    const result = await this.dependencies.notifier.schedule(
      id,
      new Date(fireAt),
      title,
      body,
      repeatWeekday,
    );
    if (result.ok) this.scheduledRequests.set(id, request);
  }
}

function readExpectedRequests({ database, clock }: Dependencies): NotificationRequest[] {
  const now = clock.getNow();
  const settings = selectSettings(database);
  const timedTasks = settings.taskRemindersEnabled
    ? selectUpcomingTimedTasks(database, toLocalDate(now), toLocalTime(now), MAX_PENDING_REQUESTS)
    : [];
  return getExpectedRequests(
    {
      timer: selectTimer(database),
      durations: settings,
      habits: selectHabits(database),
      timedTasks,
    },
    now,
  );
}

function isSameRequest(
  scheduled: NotificationRequest | undefined,
  expected: NotificationRequest,
): boolean {
  if (scheduled?.title !== expected.title || scheduled.body !== expected.body) return false;
  if (scheduled.fireAt === expected.fireAt) return true;
  // The next fire time of a repeating request moves each week while the request stays the same.
  return (
    expected.repeatWeekday !== undefined &&
    toLocalTime(scheduled.fireAt) === toLocalTime(expected.fireAt)
  );
}
