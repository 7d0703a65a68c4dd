import type { BoardPosition } from '@/services/board/board.service';
import type { TaskSummary } from '@/shared/types/task';

/** What the board draws during a drag. */
export interface CardDrag {
  task: TaskSummary;
  /** The height of the card's list cell, which the gap takes. */
  cellHeight: number;
  target: BoardPosition;
}

export interface CardHit {
  task: TaskSummary;
  previousTaskId: string | null;
  top: number;
  cellHeight: number;
}

/** Lets a drag measure and scroll a column. `y` and `top` are relative to the list's viewport. */
export interface ColumnHandle {
  findCardAt: (y: number) => CardHit | undefined;
  /** Returns the id of the last card whose middle is above `y`. */
  findPreviousTaskId: (y: number) => string | null;
  /** Scrolls one step if `y` is near the top or bottom edge. */
  scrollNearEdge: (y: number) => void;
}

export function isSamePosition(first: BoardPosition, second: BoardPosition): boolean {
  return first.status === second.status && first.previousTaskId === second.previousTaskId;
}
