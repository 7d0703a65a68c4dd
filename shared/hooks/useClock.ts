// One context per value, so that the minute tick re-renders only the readers of the time.
import { createContext, use } from 'react';

import type { Instant, LocalDate, LocalTime } from '@/shared/types/time';
import { requireValue } from '@/shared/utils/assert';
import { toLocalDate, toLocalTime } from '@/shared/utils/dates';
import { formatClockTime, formatDay } from '@/shared/utils/format';

export const CurrentDateContext = createContext<LocalDate | null>(null);
export const CurrentTimeContext = createContext<LocalTime | null>(null);
export const Uses24HourClockContext = createContext(true);

export function useToday(): LocalDate {
  return requireValue(use(CurrentDateContext), 'CurrentDateContext provider');
}

export function useCurrentTime(): LocalTime {
  return requireValue(use(CurrentTimeContext), 'CurrentTimeContext provider');
}

/** Returns a function that formats a time in the device's 12- or 24-hour format. */
export function useTimeFormatter(): (time: LocalTime) => string {
  const uses24HourClock = use(Uses24HourClockContext);
  return (time) => formatClockTime(time, uses24HourClock);
}

/** Returns a function that formats an instant as "Today, 09:41". */
export function useInstantFormatter(): (instant: Instant) => string {
  const today = useToday();
  const formatTime = useTimeFormatter();
  return (instant) =>
    `${formatDay(toLocalDate(instant), today)}, ${formatTime(toLocalTime(instant))}`;
}
