import { z } from 'zod';

import {
  createLineSchema,
  createTextSchema,
  localDateSchema,
  localTimeSchema,
} from '@/services/validation';
import {
  MAX_NOTES_LENGTH,
  MAX_REPEAT_INTERVAL,
  MAX_TITLE_LENGTH,
  PRIORITIES,
  REPEAT_FREQUENCIES,
  TASK_STATUSES,
} from '@/shared/types/task';

export const titleSchema = createLineSchema('title', MAX_TITLE_LENGTH);

export const notesSchema = createTextSchema('notes', MAX_NOTES_LENGTH);

export const repeatPatternSchema = z.object({
  freq: z.enum(REPEAT_FREQUENCIES),
  interval: z
    .int(`Enter a whole number from 1 to ${MAX_REPEAT_INTERVAL}.`)
    .min(1)
    .max(MAX_REPEAT_INTERVAL),
});

export const dueDateTimeSchema = z.object({
  dueDate: localDateSchema.nullable().default(null),
  dueTime: localTimeSchema.nullable().default(null),
});

export const taskEditSchema = z
  .object({ title: titleSchema, notes: notesSchema, priority: z.enum(PRIORITIES) })
  .partial();

export const newTaskSchema = dueDateTimeSchema.extend({
  workspaceId: z.string(),
  /** Defaults to the workspace's Inbox. */
  projectId: z.string().optional(),
  title: titleSchema,
  notes: notesSchema.default(''),
  status: z.enum(TASK_STATUSES).exclude(['done']).default('todo'),
  priority: z.enum(PRIORITIES).default('none'),
  repeat: repeatPatternSchema.nullable().default(null),
  labelIds: z.array(z.string()).default([]),
});

export type TaskEdit = z.input<typeof taskEditSchema>;
export type NewTask = z.input<typeof newTaskSchema>;
