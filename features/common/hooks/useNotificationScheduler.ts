import { createContext, use, useSyncExternalStore } from 'react';

import type {
  DeliveryStatus,
  NotificationScheduler,
} from '@/services/notifications/notification-scheduler';
import { requireValue } from '@/shared/utils/assert';

export const NotificationSchedulerContext = createContext<NotificationScheduler | null>(null);

export function useNotificationScheduler(): NotificationScheduler {
  return requireValue(use(NotificationSchedulerContext), 'NotificationSchedulerContext provider');
}

export function useDeliveryStatus(): DeliveryStatus | null {
  const { subscribeToStatus, getStatus } = useNotificationScheduler();
  return useSyncExternalStore(subscribeToStatus, getStatus);
}
