import { and, eq, inArray, or, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';
import type { Priority, TaskSummary } from '@/shared/types/task';
import type { Workspace } from '@/shared/types/workspace';
import { toSearchText } from '@/shared/utils/text';

import { tasks } from './schema';
import { BY_SCHEDULE, IS_ACTIVE, IS_COMPLETED, isInWorkspace } from './task-conditions';
import { selectTaskSummaries } from './task-summary.repository';
import { selectWorkspaces } from './workspace.repository';

export interface SearchFilter {
  /** Every word must occur in the key, title, notes or a subtask. */
  text: string;
  workspaceId: string | null;
  projectId?: string;
  labelId?: string;
  priority?: Priority;
}

/** A key is unique across workspaces, so this ignores `workspaceId`. */
export function selectExactKeyMatches(database: Database, filter: SearchFilter): TaskSummary[] {
  const [, prefix, keyNumber] = /^([A-Z]+)[- ]?(\d+)$/.exec(filter.text.trim().toUpperCase()) ?? [];
  const workspace = selectWorkspaces(database).find((candidate) => candidate.prefix === prefix);
  if (!workspace) return [];

  const hasKey = and(
    isInWorkspace(workspace.id),
    eq(tasks.keyNumber, Number(keyNumber)),
    sql`${tasks.isHistoryCopy} = 0`,
  );
  return selectTaskSummaries(database, {
    condition: and(hasKey, matchesChips(filter), or(IS_COMPLETED, IS_ACTIVE)),
    order: [],
    limit: 1,
  });
}

export function selectOpenMatches(
  database: Database,
  filter: SearchFilter,
  limit: number,
): TaskSummary[] {
  return selectTaskSummaries(database, {
    condition: and(matchesFilter(database, filter), IS_ACTIVE),
    order: BY_SCHEDULE,
    limit,
  });
}

export function selectCompletedMatches(
  database: Database,
  filter: SearchFilter,
  limit: number,
): TaskSummary[] {
  // The unary plus selects a table scan. For a rare word it is several times faster than reading
  // every row through the completion index.
  const completedAt = sql`+${tasks.completedAt}`;
  return selectTaskSummaries(database, {
    condition: and(matchesFilter(database, filter), sql`${completedAt} is not null`),
    order: [sql`${completedAt} desc`],
    limit,
  });
}

function matchesFilter(database: Database, filter: SearchFilter): SQL | undefined {
  const workspaces = selectWorkspaces(database);
  const words = toSearchText(filter.text).split(/\s+/).filter(Boolean);
  return and(
    isInWorkspace(filter.workspaceId),
    matchesChips(filter),
    ...words.map((word) => or(containsWord(word), matchesKey(word, workspaces))),
  );
}

function matchesChips({ projectId, labelId, priority }: SearchFilter): SQL | undefined {
  return and(
    projectId ? eq(tasks.projectId, projectId) : undefined,
    priority ? eq(tasks.priority, priority) : undefined,
    labelId
      ? sql`exists (select 1 from task_labels where task_id = ${tasks.id} and label_id = ${labelId})`
      : undefined,
  );
}

/** instr has no wildcards, so `%` and `_` are ordinary characters. */
function containsWord(word: string): SQL {
  return sql`(instr(${tasks.searchText}, ${word}) or +${tasks}.rowid in (
    select parent.rowid from subtasks s cross join tasks parent on parent.id = s.task_id
    where instr(s.search_text, ${word})))`;
}

/** Matches the start of a key ("acm", "acme-4") or of its number ("42"). */
function matchesKey(word: string, workspaces: Workspace[]): SQL | undefined {
  const [, prefixText, digits] = /^([A-Z]+-?)?(\d+)?$/.exec(word.toUpperCase()) ?? [];
  const matchesNumber = digits ? sql`${tasks.keyNumber} like ${`${digits}%`}` : undefined;
  if (!prefixText) return matchesNumber;

  const workspaceIds = workspaces
    .filter(({ prefix }) =>
      digits ? prefix === prefixText.replace('-', '') : `${prefix}-`.startsWith(prefixText),
    )
    .map(({ id }) => id);
  return workspaceIds.length > 0
    ? and(inArray(tasks.workspaceId, workspaceIds), matchesNumber)
    : undefined;
}
