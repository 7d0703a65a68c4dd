import dayjs from 'dayjs';

import type { Clock } from '@/shared/types/dependencies';
import type {
  NotificationRequest,
  Notifier,
  PermissionStatus,
  ScheduleResult,
} from '@/shared/types/notifications';

/** Keeps requests in memory and fires those that `clock` has reached. */
export class FakeNotifier implements Notifier {
  permission: PermissionStatus = 'undetermined';
  /** The permission after the user answers the prompt. */
  promptAnswer: PermissionStatus = 'granted';
  promptCount = 0;
  hasExactAlarms = true;

  private readonly clock: Clock;
  private readonly pendingRequests = new Map<string, NotificationRequest>();
  private firedRequests: NotificationRequest[] = [];
  private tapListener: ((id: string) => void) | null = null;
  private launchTapId: string | null = null;

  constructor(clock: Clock) {
    this.clock = clock;
  }

  getPendingRequests(): NotificationRequest[] {
    this.fireDueRequests();
    return [...this.pendingRequests.values()];
  }

  getFiredRequests(): NotificationRequest[] {
    this.fireDueRequests();
    return this.firedRequests;
  }

  /** With no listener, the tap is delivered to the next one, as on a cold start. */
  tapNotification(id: string): void {
    if (this.tapListener) this.tapListener(id);
    else this.launchTapId = id;
  }

  async schedule(
    id: string,
    fireAt: Date,
    title: string,
    body: string,
    repeatWeekday?: number,
  ): Promise<ScheduleResult> {
    if (this.permission !== 'granted') return { ok: false, reason: 'denied' };
    this.fireDueRequests();
    this.pendingRequests.set(id, { id, fireAt: fireAt.toISOString(), title, body, repeatWeekday });
    return { ok: true };
  }

  async cancel(id: string): Promise<void> {
    this.fireDueRequests();
    this.pendingRequests.delete(id);
  }

  async cancelAll(): Promise<void> {
    this.fireDueRequests();
    this.pendingRequests.clear();
  }

  async dismissDelivered(): Promise<void> {
    this.firedRequests = [];
  }

  async permissionStatus(): Promise<PermissionStatus> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    this.promptCount += 1;
    this.permission = this.promptAnswer;
  }

  async canScheduleExactAlarms(): Promise<boolean> {
    return this.hasExactAlarms;
  }

  async promptForExactAlarms(): Promise<void> {
    this.hasExactAlarms = true;
  }

  addTapListener(listener: (id: string) => void): () => void {
    this.tapListener = listener;
    if (this.launchTapId !== null) listener(this.launchTapId);
    this.launchTapId = null;
    return () => {
      this.tapListener = null;
    };
  }

  private fireDueRequests(): void {
    const now = this.clock.getNow().toISOString();
    // A Map iterator also visits a request that is added again, so every due week fires.
    for (const request of this.pendingRequests.values()) {
      if (request.fireAt > now) continue;
      this.firedRequests.push(request);
      this.pendingRequests.delete(request.id);
      if (request.repeatWeekday !== undefined) {
        this.pendingRequests.set(request.id, {
          ...request,
          fireAt: dayjs(request.fireAt).add(1, 'week').toISOString(),
        });
      }
    }
  }
}
