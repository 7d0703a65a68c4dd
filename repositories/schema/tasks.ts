import { sql } from 'drizzle-orm';
import {
  check,
  foreignKey,
  index,
  integer,
  primaryKey,
  real,
  sqliteTable,
  text,
  uniqueIndex,
} from 'drizzle-orm/sqlite-core';

import {
  MAX_LOG_MINUTES,
  MAX_LOG_NOTE_LENGTH,
  MAX_NOTES_LENGTH,
  MAX_REPEAT_INTERVAL,
  MAX_TITLE_LENGTH,
  PRIORITIES,
  REPEAT_FREQUENCIES,
  TASK_STATUSES,
  TIME_LOG_SOURCES,
  type RepeatRule,
} from '@/shared/types/task';

import { hasLength, isInRange, isLocalDate, isLocalTime, isOneOf } from './checks';
import { labels, projects, workspaces } from './workspaces';

export const tasks = sqliteTable(
  'tasks',
  {
    id: text('id').primaryKey(),
    workspaceId: text('workspace_id')
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    projectId: text('project_id').notNull(),
    keyNumber: integer('key_number').notNull(),
    status: text('status', { enum: TASK_STATUSES }).notNull(),
    priority: text('priority', { enum: PRIORITIES }).notNull(),
    dueDate: text('due_date'),
    dueTime: text('due_time'),
    originalDueDate: text('original_due_date'),
    repeat: text('repeat', { mode: 'json' }).$type<RepeatRule>(),
    isHistoryCopy: integer('is_history_copy', { mode: 'boolean' }).notNull(),
    completedAt: text('completed_at'),
    createdAt: text('created_at').notNull(),
    updatedAt: text('updated_at').notNull(),
    boardOrder: real('board_order').notNull(),
    title: text('title').notNull(),
    searchText: text('search_text').notNull(),
    notes: text('notes').notNull(),
  },
  (table) => [
    // The composite key keeps a task's project in the task's workspace.
    foreignKey({
      columns: [table.workspaceId, table.projectId],
      foreignColumns: [projects.workspaceId, projects.id],
    }),
    uniqueIndex('tasks_key')
      .on(table.workspaceId, table.keyNumber)
      .where(sql`is_history_copy = 0`),
    // Covers the columns by which open tasks are counted and filtered, and holds no history.
    index('tasks_open')
      .on(
        table.completedAt,
        table.dueDate,
        table.dueTime,
        table.projectId,
        table.status,
        table.priority,
      )
      .where(sql`completed_at is null`),
    index('tasks_completed')
      .on(table.completedAt)
      .where(sql`completed_at is not null`),
    // Each of these two serves open tasks by due date and completed tasks by completion time.
    index('tasks_by_workspace').on(table.workspaceId, table.completedAt, table.dueDate),
    index('tasks_by_project').on(table.projectId, table.completedAt, table.dueDate),
    index('tasks_carried_over')
      .on(table.completedAt, table.dueDate)
      .where(sql`original_due_date is not null`),
    index('tasks_by_board_order').on(table.status, table.boardOrder),
    check('tasks_key_number', sql`${table.keyNumber} >= 1`),
    check('tasks_title', hasLength(table.title, 1, MAX_TITLE_LENGTH)),
    check('tasks_notes', hasLength(table.notes, 0, MAX_NOTES_LENGTH)),
    check('tasks_status', isOneOf(table.status, TASK_STATUSES)),
    check('tasks_priority', isOneOf(table.priority, PRIORITIES)),
    check('tasks_due_date', isLocalDate(table.dueDate)),
    check('tasks_due_time', isLocalTime(table.dueTime)),
    check('tasks_original_due_date', isLocalDate(table.originalDueDate)),
    check(
      'tasks_undated',
      sql`${table.dueDate} is not null or coalesce(${table.dueTime}, ${table.originalDueDate}, ${table.repeat}) is null`,
    ),
    check('tasks_completion', sql`(${table.status} = 'done') = (${table.completedAt} is not null)`),
    check('tasks_history_copy', sql`not ${table.isHistoryCopy} or ${table.status} = 'done'`),
    check('tasks_repeat_open', sql`${table.repeat} is null or ${table.status} <> 'done'`),
    check('tasks_repeat_freq', isOneOf(sql`${table.repeat} ->> 'freq'`, REPEAT_FREQUENCIES)),
    check(
      'tasks_repeat_interval',
      isInRange(sql`${table.repeat} ->> 'interval'`, 1, MAX_REPEAT_INTERVAL),
    ),
    check('tasks_repeat_start_date', isLocalDate(sql`${table.repeat} ->> 'startDate'`)),
    check('tasks_repeat_occurrence_date', isLocalDate(sql`${table.repeat} ->> 'occurrenceDate'`)),
  ],
);

export const taskLabels = sqliteTable(
  'task_labels',
  {
    taskId: text('task_id')
      .notNull()
      .references(() => tasks.id, { onDelete: 'cascade' }),
    labelId: text('label_id')
      .notNull()
      .references(() => labels.id, { onDelete: 'cascade' }),
  },
  (table) => [
    primaryKey({ columns: [table.taskId, table.labelId] }),
    index('task_labels_by_label').on(table.labelId),
  ],
);

export const subtasks = sqliteTable(
  'subtasks',
  {
    id: text('id').primaryKey(),
    taskId: text('task_id')
      .notNull()
      .references(() => tasks.id, { onDelete: 'cascade' }),
    title: text('title').notNull(),
    searchText: text('search_text').notNull(),
    done: integer('done', { mode: 'boolean' }).notNull(),
    sortOrder: integer('sort_order').notNull(),
  },
  (table) => [
    index('subtasks_by_task').on(table.taskId, table.done),
    check('subtasks_title', hasLength(table.title, 1, MAX_TITLE_LENGTH)),
  ],
);

export const timeLogs = sqliteTable(
  'time_logs',
  {
    id: text('id').primaryKey(),
    taskId: text('task_id')
      .notNull()
      .references(() => tasks.id, { onDelete: 'cascade' }),
    date: text('date').notNull(),
    minutes: integer('minutes').notNull(),
    note: text('note'),
    source: text('source', { enum: TIME_LOG_SOURCES }).notNull(),
  },
  (table) => [
    index('time_logs_by_task').on(table.taskId, table.minutes),
    index('time_logs_by_date').on(table.date),
    check('time_logs_date', isLocalDate(table.date)),
    check('time_logs_minutes', isInRange(table.minutes, 1, MAX_LOG_MINUTES)),
    check('time_logs_note', hasLength(table.note, 0, MAX_LOG_NOTE_LENGTH)),
    check('time_logs_source', isOneOf(table.source, TIME_LOG_SOURCES)),
  ],
);
