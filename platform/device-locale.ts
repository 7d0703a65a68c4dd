import { getCalendars, getLocales } from 'expo-localization';

import type { DeviceLocale } from '@/shared/types/dependencies';

const MONDAY = 1;

export const deviceLocale: DeviceLocale = {
  getWeekStart: () => {
    // expo-localization numbers weekdays 1-7 from Sunday; weekStart is 0-6.
    const { firstWeekday } = getCalendars()[0];
    return firstWeekday === null ? MONDAY : firstWeekday - 1;
  },
  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
  getRegionCode: () => getLocales()[0].regionCode,
};
