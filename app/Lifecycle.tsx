import { useEffect, useState } from 'react';

import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { useSettings } from '@/features/common/hooks/useSettings';
import { usePhaseCompletion } from '@/features/focus/hooks/usePhaseCompletion';
import { carryOverTasks } from '@/services/tasks/carry-over.service';
import { useAppStateChange } from '@/shared/hooks/useAppStateChange';
import { useToday } from '@/shared/hooks/useClock';
import { useDependencies } from '@/shared/hooks/useDependencies';
import { useTheme } from '@/shared/hooks/useTheme';
import { useTimeout } from '@/shared/hooks/useTimeout';

import { useExactAlarmPrompt, useNotificationTaps } from './useNotificationEvents';

/** Runs the work that belongs to the app as a whole and not to a screen. */
export function Lifecycle(): null {
  useCarryOver();
  usePhaseCompletion();
  useNotificationTaps();
  useExactAlarmPrompt();
  useTimeZoneReload();
  useRootViewBackground();
  useExportCleanup();
  return null;
}

function useCarryOver(): void {
  const runMutation = useRunMutation();
  const today = useToday();
  const hasDateChanged = useSettings().lastRolloverDate !== today;

  // Like every write, this also syncs notifications.
  const runCarryOver = (): void => runMutation(carryOverTasks, { isAutomatic: true });

  useTimeout(runCarryOver, hasDateChanged ? 0 : null, today);
  useAppStateChange((isActive) => {
    if (isActive) runCarryOver();
  });
}

/** Hermes caches the UTC offset, so `Date` follows a new time zone only after a restart. */
function useTimeZoneReload(): void {
  const { clock, logger, reloadApp } = useDependencies();
  const [launchTimeZone] = useState(clock.getTimeZone);

  useAppStateChange((isActive) => {
    if (isActive && clock.getTimeZone() !== launchTimeZone) {
      reloadApp().catch((error: unknown) => logger.logError('reloadApp failed', error));
    }
  });
}

/** The native root view shows during screen transitions and behind the keyboard. */
function useRootViewBackground(): void {
  const { logger, setRootViewColor } = useDependencies();
  const { background } = useTheme().colors;

  useEffect(() => {
    setRootViewColor(background).catch((error: unknown) =>
      logger.logError('setRootViewColor failed', error),
    );
  }, [background, logger, setRootViewColor]);
}

/** A receiving app may read a shared file late, so exports are deleted only at the next launch. */
function useExportCleanup(): void {
  const { fileTransfer, logger } = useDependencies();

  useEffect(() => {
    try {
      fileTransfer.deleteCachedFiles();
    } catch (error) {
      logger.logError('deleteCachedFiles failed', error);
    }
  }, [fileTransfer, logger]);
}
