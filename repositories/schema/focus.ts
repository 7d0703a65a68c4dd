import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import { SESSION_OUTCOMES, TIMER_MODES, TIMER_PHASES, TIMER_STATUSES } from '@/shared/types/focus';

import { isOneOf } from './checks';
import { tasks } from './tasks';

export const focusSessions = sqliteTable(
  'focus_sessions',
  {
    id: text('id').primaryKey(),
    taskId: text('task_id').references(() => tasks.id, { onDelete: 'set null' }),
    phase: text('phase', { enum: TIMER_PHASES }).notNull(),
    plannedSeconds: integer('planned_seconds').notNull(),
    startedAt: text('started_at').notNull(),
    pausedTotalSeconds: integer('paused_total_seconds').notNull(),
    endedAt: text('ended_at'),
    outcome: text('outcome', { enum: SESSION_OUTCOMES }).notNull(),
  },
  (table) => [
    index('focus_sessions_by_task').on(table.taskId, table.startedAt),
    index('focus_sessions_by_start').on(table.startedAt),
    check('focus_sessions_phase', isOneOf(table.phase, TIMER_PHASES)),
    check('focus_sessions_outcome', isOneOf(table.outcome, SESSION_OUTCOMES)),
    check('focus_sessions_planned_seconds', sql`${table.plannedSeconds} >= 0`),
    check('focus_sessions_paused_seconds', sql`${table.pausedTotalSeconds} >= 0`),
  ],
);

export const timerState = sqliteTable(
  'timer_state',
  {
    id: integer('id').primaryKey(),
    mode: text('mode', { enum: TIMER_MODES }).notNull(),
    phase: text('phase', { enum: TIMER_PHASES }).notNull(),
    status: text('status', { enum: TIMER_STATUSES }).notNull(),
    cycleIndex: integer('cycle_index').notNull(),
    taskId: text('task_id').references(() => tasks.id, { onDelete: 'set null' }),
    // Not a foreign key: the focus_sessions row is written when the phase ends.
    sessionId: text('session_id'),
    plannedSeconds: integer('planned_seconds'),
    startedAt: text('started_at'),
    phaseEndsAt: text('phase_ends_at'),
    pausedTotalSeconds: integer('paused_total_seconds').notNull(),
    remainingSecondsWhenPaused: integer('remaining_seconds_when_paused'),
    notificationId: text('notification_id'),
  },
  (table) => [
    check('timer_state_singleton', sql`${table.id} = 1`),
    check('timer_state_mode', isOneOf(table.mode, TIMER_MODES)),
    check('timer_state_phase', isOneOf(table.phase, TIMER_PHASES)),
    check('timer_state_status', isOneOf(table.status, TIMER_STATUSES)),
    check(
      'timer_state_session',
      sql`${table.status} = 'idle' or (${table.sessionId} is not null and ${table.plannedSeconds} is not null and ${table.startedAt} is not null)`,
    ),
    check(
      'timer_state_running',
      sql`(${table.status} = 'running') = (${table.phaseEndsAt} is not null)`,
    ),
    check(
      'timer_state_paused',
      sql`(${table.status} = 'paused') = (${table.remainingSecondsWhenPaused} is not null)`,
    ),
    check('timer_state_cycle_index', sql`${table.cycleIndex} >= 0`),
  ],
);
