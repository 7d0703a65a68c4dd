import type { SwatchId } from './settings';
import type { Instant, LocalDate, LocalTime } from './time';

export const MAX_TITLE_LENGTH = 300;
export const MAX_NOTES_LENGTH = 10_000;
export const MAX_REPEAT_INTERVAL = 365;
export const MAX_LOG_MINUTES = 1440;
export const MAX_LOG_NOTE_LENGTH = 1000;

export const TASK_STATUSES = ['todo', 'in_progress', 'in_review', 'done'] as const;
export type TaskStatus = (typeof TASK_STATUSES)[number];
export type OpenTaskStatus = Exclude<TaskStatus, 'done'>;

export const PRIORITIES = ['high', 'medium', 'low', 'none'] as const;
export type Priority = (typeof PRIORITIES)[number];

export const REPEAT_FREQUENCIES = ['daily', 'weekdays', 'weekly', 'monthly', 'yearly'] as const;
export type RepeatFrequency = (typeof REPEAT_FREQUENCIES)[number];

export const TIME_LOG_SOURCES = ['manual', 'focus'] as const;

export const SMART_VIEWS = ['today', 'next7Days', 'inbox', 'all', 'completed'] as const;
export type SmartView = (typeof SMART_VIEWS)[number];

export interface RepeatPattern {
  freq: RepeatFrequency;
  interval: number;
}

export interface RepeatRule extends RepeatPattern {
  /** The first date of the series. */
  startDate: LocalDate;
  /** The scheduled date of the open occurrence. Carry-over and rescheduling do not change it. */
  occurrenceDate: LocalDate;
}

export interface DueDateTime {
  dueDate: LocalDate | null;
  dueTime: LocalTime | null;
}

export interface Task extends DueDateTime {
  id: string;
  workspaceId: string;
  projectId: string;
  keyNumber: number;
  title: string;
  notes: string;
  status: TaskStatus;
  priority: Priority;
  /** The first missed date of a carried-over task. */
  originalDueDate: LocalDate | null;
  repeat: RepeatRule | null;
  /** True for a completed occurrence of a repeating task, which shares that task's key. */
  isHistoryCopy: boolean;
  completedAt: Instant | null;
  createdAt: Instant;
  updatedAt: Instant;
  boardOrder: number;
}

/** A task with the joined values that a list row or board card shows. */
export interface TaskSummary extends Omit<
  Task,
  'keyNumber' | 'notes' | 'isHistoryCopy' | 'createdAt' | 'updatedAt'
> {
  key: string;
  workspaceColor: SwatchId;
  projectName: string;
  isInInbox: boolean;
  labelNames: string[];
  subtaskCount: number;
  doneSubtaskCount: number;
  loggedMinutes: number;
}

export interface Subtask {
  id: string;
  taskId: string;
  title: string;
  done: boolean;
  sortOrder: number;
}

export interface TimeLog {
  id: string;
  taskId: string;
  date: LocalDate;
  minutes: number;
  note: string | null;
  source: (typeof TIME_LOG_SOURCES)[number];
}
