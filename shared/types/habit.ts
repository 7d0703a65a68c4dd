import type { SwatchId } from './settings';
import type { Instant, LocalDate, LocalTime } from './time';

export const MAX_GOAL_COUNT = 99;
export const MAX_ENTRY_COUNT = 9999;

interface HabitGoal {
  goalCount: number;
  /** Ascending; 0 is Sunday. */
  weekdays: number[];
}

/** The goal that applies from `effectiveDate` until the habit's next schedule. */
export interface DatedGoal extends HabitGoal {
  effectiveDate: LocalDate;
}

/** `goalCount` and `weekdays` are those of the newest schedule. */
export interface Habit extends HabitGoal {
  id: string;
  name: string;
  unit: string | null;
  reminderTime: LocalTime | null;
  notificationIds: string[];
  color: SwatchId;
  archived: boolean;
  createdAt: Instant;
  /** Oldest first. */
  schedules: DatedGoal[];
}

export interface DatedCount {
  date: LocalDate;
  count: number;
}

export interface HabitDay extends DatedCount {
  goalCount: number;
  isScheduled: boolean;
  /** True before the habit's first schedule. Such a day can be filled in, but was not missed. */
  isBeforeStart: boolean;
}
