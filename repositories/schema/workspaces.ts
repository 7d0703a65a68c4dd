import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import { SWATCH_IDS } from '@/shared/types/settings';
import { MAX_NAME_LENGTH } from '@/shared/types/workspace';

import { hasLength, isOneOf } from './checks';

export const workspaces = sqliteTable(
  'workspaces',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    prefix: text('prefix').notNull().unique(),
    color: text('color', { enum: SWATCH_IDS }).notNull(),
    nextKeyNumber: integer('next_key_number').notNull(),
    archived: integer('archived', { mode: 'boolean' }).notNull(),
    createdAt: text('created_at').notNull(),
    sortOrder: integer('sort_order').notNull(),
  },
  (table) => [
    check('workspaces_name', hasLength(table.name, 1, MAX_NAME_LENGTH)),
    check('workspaces_prefix_length', hasLength(table.prefix, 2, 6)),
    check('workspaces_prefix_letters', sql`${table.prefix} not glob '*[^A-Z]*'`),
    check('workspaces_color', isOneOf(table.color, SWATCH_IDS)),
    check('workspaces_next_key_number', sql`${table.nextKeyNumber} >= 1`),
  ],
);

export const projects = sqliteTable(
  'projects',
  {
    id: text('id').primaryKey(),
    workspaceId: text('workspace_id')
      .notNull()
      .references(() => workspaces.id, { onDelete: 'cascade' }),
    name: text('name').notNull(),
    color: text('color', { enum: SWATCH_IDS }).notNull(),
    isInbox: integer('is_inbox', { mode: 'boolean' }).notNull(),
    archived: integer('archived', { mode: 'boolean' }).notNull(),
    sortOrder: integer('sort_order').notNull(),
  },
  (table) => [
    uniqueIndex('projects_by_workspace').on(table.workspaceId, table.id),
    uniqueIndex('projects_one_inbox')
      .on(table.workspaceId)
      .where(sql`is_inbox = 1`),
    check('projects_name', hasLength(table.name, 1, MAX_NAME_LENGTH)),
    check('projects_color', isOneOf(table.color, SWATCH_IDS)),
    check('projects_inbox_active', sql`not (${table.isInbox} and ${table.archived})`),
  ],
);

export const labels = sqliteTable(
  'labels',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull().unique(),
    color: text('color', { enum: SWATCH_IDS }).notNull(),
  },
  (table) => [
    check('labels_name', hasLength(table.name, 1, MAX_NAME_LENGTH)),
    check('labels_color', isOneOf(table.color, SWATCH_IDS)),
  ],
);
