import type { Clock } from '@/shared/types/dependencies';

export const clock: Clock = {
  getNow: () => new Date(),
  // A new formatter asks the operating system for the zone; Date in Hermes caches it.
  getTimeZone: () => new Intl.DateTimeFormat().resolvedOptions().timeZone,
};
