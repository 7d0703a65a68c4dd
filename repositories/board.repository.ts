import { and, eq, gte, min, notInArray, sql, type SQL } from 'drizzle-orm';

import type { Database } from '@/shared/types/dependencies';
import type { OpenTaskStatus, TaskStatus, TaskSummary } from '@/shared/types/task';
import { requireValue } from '@/shared/utils/assert';

import { tasks } from './schema';
import { BY_NEWEST_COMPLETION, IS_ACTIVE, IS_COMPLETED, isInWorkspace } from './task-conditions';
import { selectTaskSummaries } from './task-summary.repository';
import { countTasks } from './task.repository';

export interface BoardFilter {
  workspaceId: string | null;
  projectId: string | null;
}

const BY_BOARD_ORDER = [sql`${tasks.boardOrder}`, sql`${tasks.id}`];

function matchesFilter({ workspaceId, projectId }: BoardFilter): SQL | undefined {
  return projectId === null ? isInWorkspace(workspaceId) : eq(tasks.projectId, projectId);
}

function isInColumn(filter: BoardFilter, status: TaskStatus): SQL | undefined {
  return and(
    matchesFilter(filter),
    status === 'done' ? IS_COMPLETED : and(eq(tasks.status, status), IS_ACTIVE),
  );
}

export function selectColumnTasks(
  database: Database,
  filter: BoardFilter,
  status: TaskStatus,
  limit: number,
): TaskSummary[] {
  return selectTaskSummaries(database, {
    condition: isInColumn(filter, status),
    order: status === 'done' ? BY_NEWEST_COMPLETION : BY_BOARD_ORDER,
    limit,
  });
}

export function countTasksByStatus(
  database: Database,
  filter: BoardFilter,
): Record<TaskStatus, number> {
  const countStatus = (status: OpenTaskStatus): SQL<number> =>
    sql`count(*) filter (where ${eq(tasks.status, status)})`;
  const openCounts = database
    .select({
      todo: countStatus('todo'),
      in_progress: countStatus('in_progress'),
      in_review: countStatus('in_review'),
    })
    .from(tasks)
    .where(and(matchesFilter(filter), IS_ACTIVE))
    .get();
  return {
    ...requireValue(openCounts, 'row of status counts'),
    done: countTasks(database, isInColumn(filter, 'done')),
  };
}

/** Returns the lowest `boardOrder` from `lowerBound` in the unfiltered column, or null. */
export function findLowestBoardOrder(
  database: Database,
  status: OpenTaskStatus,
  excludedTaskIds: string[],
  lowerBound?: number,
): number | null {
  const row = database
    .select({ boardOrder: min(tasks.boardOrder) })
    .from(tasks)
    .where(
      and(
        eq(tasks.status, status),
        notInArray(tasks.id, excludedTaskIds),
        lowerBound === undefined ? undefined : gte(tasks.boardOrder, lowerBound),
      ),
    )
    .get();
  return row?.boardOrder ?? null;
}

/** Sets the column's `boardOrder` values to 1, 2, 3 and so on, in their current order. */
export function renumberColumn(database: Database, status: OpenTaskStatus): void {
  database.run(sql`
    update tasks set board_order = ranked.position
    from (select id, row_number() over (order by board_order, id) as position
          from tasks where status = ${status}) as ranked
    where ranked.id = tasks.id`);
}
