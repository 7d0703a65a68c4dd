import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';

import {
  useDeliveryStatus,
  useNotificationScheduler,
} from '@/features/common/hooks/useNotificationScheduler';
import { useDependencies } from '@/shared/hooks/useDependencies';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { parseNotificationId } from '@/shared/utils/notification-id';

/** Opens the timer, habit or task of a tapped notification. Navigation must be ready. */
export function useNotificationTaps(): void {
  const { notifier } = useDependencies();
  const navigation = useNavigation();

  const openTarget = useEffectEvent((notificationId: string) => {
    const target = parseNotificationId(notificationId);
    if (target?.topic === 'timer') navigation.navigate('Tabs', { screen: 'Focus' }, { pop: true });
    if (target?.topic === 'habit') navigation.navigate('HabitDetail', { habitId: target.entityId });
    if (target?.topic === 'task') navigation.navigate('TaskDetail', { taskId: target.entityId });
  });

  useEffect(() => notifier.addTapListener((id) => openTarget(id)), [notifier]);
}

/** Explains Android's exact-alarm permission right after notifications are first allowed. */
export function useExactAlarmPrompt(): void {
  const { openDialog } = useOverlays();
  const scheduler = useNotificationScheduler();
  const status = useDeliveryStatus();
  const previousStatus = useRef(status);

  useEffect(() => {
    const wasJustGranted = previousStatus.current === 'undetermined' && status === 'inexact';
    previousStatus.current = status;
    if (!wasJustGranted) return;

    openDialog({
      title: 'Get alerts on time?',
      message:
        'Android can delay alerts by up to an hour unless Noonmark may set alarms and reminders.',
      actions: [{ label: 'Open settings', onPress: () => scheduler.requestMissingPermission() }],
      cancelLabel: 'Not now',
    });
  }, [status, openDialog, scheduler]);
}
