import { useState, type PropsWithChildren, type ReactElement } from 'react';

import { useAppStateChange } from '@/shared/hooks/useAppStateChange';
import {
  CurrentDateContext,
  CurrentTimeContext,
  Uses24HourClockContext,
} from '@/shared/hooks/useClock';
import { useDependencies } from '@/shared/hooks/useDependencies';
import { useTimeout } from '@/shared/hooks/useTimeout';
import { toLocalDate, toLocalTime } from '@/shared/utils/dates';

const MINUTE_MS = 60_000;

interface ClockReading {
  now: Date;
  uses24HourClock: boolean;
}

/** Reads the clock at the start of each minute and on each return to the foreground. */
export function ClockProvider({ children }: PropsWithChildren): ReactElement {
  const { clock, deviceLocale } = useDependencies();
  const readClock = (): ClockReading => ({
    now: clock.getNow(),
    uses24HourClock: deviceLocale.uses24HourClock(),
  });
  const [{ now, uses24HourClock }, setReading] = useState(readClock);

  useTimeout(() => setReading(readClock()), MINUTE_MS - (now.getTime() % MINUTE_MS), now);
  useAppStateChange((isActive) => {
    if (isActive) setReading(readClock());
  });

  return (
    <Uses24HourClockContext value={uses24HourClock}>
      <CurrentDateContext value={toLocalDate(now)}>
        <CurrentTimeContext value={toLocalTime(now)}>{children}</CurrentTimeContext>
      </CurrentDateContext>
    </Uses24HourClockContext>
  );
}
