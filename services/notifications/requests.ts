// Pure functions from stored data to the notification requests that should be pending.
import type { TimedTask } from '@/repositories/reminder.repository';
import { startFollowingBreak } from '@/services/focus/timer';
import type { RunningTimer, TimerDurations, TimerState } from '@/shared/types/focus';
import type { Habit } from '@/shared/types/habit';
import type { NotificationRequest } from '@/shared/types/notifications';
import type { LocalTime } from '@/shared/types/time';
import {
  addDays,
  getWeekdayOnOrAfter,
  toInstant,
  toLocalDate,
  toLocalTime,
} from '@/shared/utils/dates';
import { createNotificationId } from '@/shared/utils/notification-id';

/** The iOS limit. */
export const MAX_PENDING_REQUESTS = 64;

type ReminderSettings = Pick<Habit, 'id' | 'weekdays' | 'reminderTime' | 'archived'>;

interface WeeklyReminder {
  id: string;
  weekday: number;
  time: LocalTime;
}

export interface NotificationSources {
  timer: TimerState;
  durations: TimerDurations;
  habits: Habit[];
  timedTasks: TimedTask[];
}

/** Returns the timer's requests, then reminders by next fire time, up to the limit. */
export function getExpectedRequests(
  { timer, durations, habits, timedTasks }: NotificationSources,
  now: Date,
): NotificationRequest[] {
  const reminders = [...getHabitRequests(habits, now), ...timedTasks.map(getTaskRequest)].sort(
    (first, second) => Date.parse(first.fireAt) - Date.parse(second.fireAt),
  );
  const nowInstant = now.toISOString();
  return [...getTimerRequests(timer, durations), ...reminders]
    .filter(({ fireAt }) => fireAt > nowInstant)
    .slice(0, MAX_PENDING_REQUESTS);
}

/** A focus phase also schedules the end of its break, which starts even if the app is closed. */
export function getTimerRequests(
  timer: TimerState,
  durations: TimerDurations,
): NotificationRequest[] {
  if (timer.status !== 'running' || timer.mode === 'stopwatch') return [];
  const phases = timer.phase === 'focus' ? [timer, startFollowingBreak(timer, durations)] : [timer];
  return phases.map(getPhaseEndRequest);
}

export function getHabitNotificationIds(habit: ReminderSettings): string[] {
  return listWeeklyReminders(habit).map(({ id }) => id);
}

function listWeeklyReminders({
  id,
  weekdays,
  reminderTime,
  archived,
}: ReminderSettings): WeeklyReminder[] {
  if (reminderTime === null || archived) return [];
  return weekdays.map((weekday) => ({
    id: createNotificationId('habit', weekday, id),
    weekday,
    time: reminderTime,
  }));
}

function getPhaseEndRequest({ sessionId, phase, phaseEndsAt }: RunningTimer): NotificationRequest {
  const content =
    phase === 'focus'
      ? { title: 'Focus finished', body: 'Well done. Your break has started.' }
      : { title: 'Break over', body: 'Start the next round when you’re ready.' };
  return { id: createNotificationId('timer', 'end', sessionId), fireAt: phaseEndsAt, ...content };
}

function getTaskRequest({ id, key, title, dueDate, dueTime }: TimedTask): NotificationRequest {
  // Android removes a fired identifier asynchronously, so each due time needs its own.
  const variant = `${dueDate}T${dueTime.replace(':', '')}`;
  return {
    id: createNotificationId('task', variant, id),
    fireAt: toInstant(dueDate, dueTime),
    title,
    body: `${key} is due now.`,
  };
}

function getHabitRequests(habits: Habit[], now: Date): NotificationRequest[] {
  const today = toLocalDate(now);
  const tomorrow = addDays(today, 1);
  const currentTime = toLocalTime(now);

  return habits.flatMap((habit) =>
    listWeeklyReminders(habit).map(({ id, weekday, time }) => ({
      id,
      fireAt: toInstant(getWeekdayOnOrAfter(time > currentTime ? today : tomorrow, weekday), time),
      title: habit.name,
      body:
        habit.unit === null
          ? 'Time for your habit.'
          : `Today’s goal is ${habit.goalCount} ${habit.unit}.`,
      repeatWeekday: weekday,
    })),
  );
}
