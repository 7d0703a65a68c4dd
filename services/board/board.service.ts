import {
  countTasksByStatus,
  findLowestBoardOrder,
  renumberColumn,
  selectColumnTasks,
  type BoardFilter,
} from '@/repositories/board.repository';
import { selectTask } from '@/repositories/task.repository';
import { runTransaction } from '@/repositories/transaction';
import { setTaskStatus, type StatusChange } from '@/services/tasks/task-status.service';
import { saveTaskChanges } from '@/services/tasks/task.service';
import type { Database, Dependencies } from '@/shared/types/dependencies';
import type { OpenTaskStatus, TaskStatus, TaskSummary } from '@/shared/types/task';

export type { BoardFilter };

/** Repeated drops into one gap halve it. Below this size the column is renumbered. */
const MIN_ORDER_GAP = 2 ** -20;

export type ColumnCounts = Record<TaskStatus, number>;

export interface BoardPosition {
  status: TaskStatus;
  /** The card above the position, or null for the top. Done ignores it and lists newest first. */
  previousTaskId: string | null;
}

export function listColumnTasks(
  { database }: Dependencies,
  filter: BoardFilter,
  status: TaskStatus,
  limit: number,
): TaskSummary[] {
  return selectColumnTasks(database, filter, status, limit);
}

export function getColumnCounts({ database }: Dependencies, filter: BoardFilter): ColumnCounts {
  return countTasksByStatus(database, filter);
}

export function moveCard(
  dependencies: Dependencies,
  taskId: string,
  { status, previousTaskId }: BoardPosition,
): StatusChange {
  return runTransaction(dependencies.database, () => {
    const change = setTaskStatus(dependencies, taskId, status);
    if (status !== 'done') {
      saveTaskChanges(dependencies, taskId, {
        boardOrder: allocateBoardOrder(dependencies.database, status, taskId, previousTaskId),
      });
    }
    return change;
  });
}

/** Uses the neighbours in the unfiltered column, so the order holds under every filter. */
function allocateBoardOrder(
  database: Database,
  status: OpenTaskStatus,
  taskId: string,
  previousTaskId: string | null,
): number {
  if (previousTaskId === null) return (findLowestBoardOrder(database, status, [taskId]) ?? 1) - 1;

  const previousOrder = selectTask(database, previousTaskId).boardOrder;
  const nextOrder =
    findLowestBoardOrder(database, status, [taskId, previousTaskId], previousOrder) ??
    previousOrder + 2;
  const midpoint = (previousOrder + nextOrder) / 2;
  if (nextOrder - midpoint >= MIN_ORDER_GAP) return midpoint;

  renumberColumn(database, status);
  return allocateBoardOrder(database, status, taskId, previousTaskId);
}
