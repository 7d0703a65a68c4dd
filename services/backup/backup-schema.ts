// The shape of a version 1 backup file. docs/file-formats.md describes it.
import { z } from 'zod';

import {
  datedCountSchema,
  habitGoalSchema,
  habitInputSchema,
} from '@/services/habits/habit.service';
import { preferencesSchema } from '@/services/settings/settings.service';
import {
  dueDateTimeSchema,
  notesSchema,
  repeatPatternSchema,
  titleSchema,
} from '@/services/tasks/task-input';
import { logMinutesSchema } from '@/services/tasks/time-log.service';
import { createTextSchema, localDateSchema, nameAndColorSchema } from '@/services/validation';
import { prefixSchema } from '@/services/workspaces/workspace.service';
import { SESSION_OUTCOMES, TIMER_PHASES } from '@/shared/types/focus';
import {
  MAX_LOG_NOTE_LENGTH,
  PRIORITIES,
  TASK_STATUSES,
  TIME_LOG_SOURCES,
} from '@/shared/types/task';

export const BACKUP_FORMAT_VERSION = 1;

/** The value of `settings.selectedWorkspaceId` for All Workspaces. */
export const ALL_WORKSPACES_ID = 'all';

const id = z.string().min(1).max(200);
const instant = z.iso.datetime({ offset: true }).transform((text) => new Date(text).toISOString());

const taskSchema = dueDateTimeSchema.extend({
  id,
  workspaceId: id,
  projectId: id,
  keyNumber: z.int32().min(1),
  title: titleSchema,
  notes: notesSchema.default(''),
  status: z.enum(TASK_STATUSES),
  priority: z.enum(PRIORITIES),
  originalDueDate: localDateSchema.nullable().default(null),
  repeat: repeatPatternSchema
    .extend({
      interval: repeatPatternSchema.shape.interval.default(1),
      startDate: localDateSchema,
      occurrenceDate: localDateSchema,
    })
    .nullable()
    .default(null),
  labelIds: z.array(id),
  isHistoryCopy: z.boolean().default(false),
  completedAt: instant.nullable().default(null),
  createdAt: instant,
  updatedAt: instant,
  boardOrder: z.number(),
});

export const backupSchema = z.object({
  exportedAt: instant,
  workspaces: z.array(
    nameAndColorSchema.extend({
      id,
      prefix: prefixSchema,
      nextKeyNumber: z.int32().min(1),
      archived: z.boolean().default(false),
      createdAt: instant,
      sortOrder: z.int(),
    }),
  ),
  projects: z.array(
    nameAndColorSchema.extend({
      id,
      workspaceId: id,
      isInbox: z.boolean(),
      archived: z.boolean(),
      sortOrder: z.int(),
    }),
  ),
  labels: z.array(nameAndColorSchema.extend({ id })),
  tasks: z.array(taskSchema),
  subtasks: z.array(
    z.object({ id, taskId: id, title: titleSchema, done: z.boolean(), sortOrder: z.int() }),
  ),
  timeLogs: z.array(
    z.object({
      id,
      taskId: id,
      date: localDateSchema,
      minutes: logMinutesSchema,
      note: createTextSchema('note', MAX_LOG_NOTE_LENGTH).nullable().default(null),
      source: z.enum(TIME_LOG_SOURCES),
    }),
  ),
  focusSessions: z.array(
    z.object({
      id,
      taskId: id.nullable().default(null),
      phase: z.enum(TIMER_PHASES),
      plannedSeconds: z.int().min(0),
      startedAt: instant,
      pausedTotalSeconds: z.int().min(0),
      endedAt: instant.nullable().default(null),
      outcome: z.enum(SESSION_OUTCOMES),
    }),
  ),
  habits: z.array(habitInputSchema.extend({ id, archived: z.boolean(), createdAt: instant })),
  habitSchedules: z.array(habitGoalSchema.extend({ habitId: id, effectiveDate: localDateSchema })),
  habitEntries: z.array(datedCountSchema.extend({ id, habitId: id })),
  settings: preferencesSchema.extend({
    customColors: preferencesSchema.shape.customColors.default(null),
    selectedWorkspaceId: id.transform((value) => (value === ALL_WORKSPACES_ID ? null : value)),
    lastUsedWorkspaceId: id.nullable().default(null),
    lastRolloverDate: localDateSchema,
  }),
});

export type Backup = z.infer<typeof backupSchema>;

export type CollectionName = Exclude<keyof Backup, 'exportedAt' | 'settings'>;

/** What users call one record of each collection. */
export const RECORD_NOUNS: Record<CollectionName, string> = {
  workspaces: 'workspace',
  projects: 'project',
  labels: 'label',
  tasks: 'task',
  subtasks: 'subtask',
  timeLogs: 'time entry',
  focusSessions: 'focus session',
  habits: 'habit',
  habitSchedules: 'habit schedule',
  habitEntries: 'habit entry',
};
