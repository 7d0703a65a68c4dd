import type { Clock, Dependencies } from '@/shared/types/dependencies';

import { FakeNotifier } from './notifier';

export interface FakeAdapters<ClockType extends Clock> extends Omit<Dependencies, 'database'> {
  clock: ClockType;
  notifier: FakeNotifier;
  /** The messages passed to `logger.logError`. */
  loggedErrors: string[];
}

export function createFakeAdapters<ClockType extends Clock>(
  clock: ClockType,
): FakeAdapters<ClockType> {
  const loggedErrors: string[] = [];
  let uuidCount = 0;
  return {
    clock,
    createUuid: () => `id-${String((uuidCount += 1)).padStart(6, '0')}`,
    deviceLocale: { getWeekStart: () => 1, uses24HourClock: () => true },
    logger: { logError: (message) => loggedErrors.push(message) },
    loggedErrors,
    notifier: new FakeNotifier(clock),
    openSystemSettings: () => Promise.resolve(),
    reloadApp: () => Promise.resolve(),
    setRootViewColor: () => Promise.resolve(),
  };
}
