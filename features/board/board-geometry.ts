// Points are relative to the view that holds the tiles and the columns.
import { spacing } from '@/shared/theme/tokens';
import { TASK_STATUSES, type TaskStatus } from '@/shared/types/task';

export const TILE_HEIGHT = 52;
export const COLUMN_GAP = spacing.md;
export const COLUMN_HEADER_HEIGHT = 44;
export const CARD_GAP = spacing.sm;
export const LIST_TOP = TILE_HEIGHT + COLUMN_GAP + COLUMN_HEADER_HEIGHT;

const COLUMN_WIDTH_FRACTION = 0.76;
const HORIZONTAL_EDGE_WIDTH = 28;

export interface Point {
  x: number;
  y: number;
}

export function getColumnWidth(boardWidth: number): number {
  return Math.round(boardWidth * COLUMN_WIDTH_FRACTION);
}

export function getColumnStride(boardWidth: number): number {
  return getColumnWidth(boardWidth) + COLUMN_GAP;
}

/** Returns the left edge of the column's cards at the horizontal offset `scrollX`. */
export function getCardLeft(status: TaskStatus, boardWidth: number, scrollX: number): number {
  return (
    spacing.gutter +
    TASK_STATUSES.indexOf(status) * getColumnStride(boardWidth) -
    scrollX +
    CARD_GAP
  );
}

/** Returns the status at `index`, or at the nearest valid index. */
export function getStatusAtIndex(index: number): TaskStatus {
  return TASK_STATUSES[Math.max(0, Math.floor(index))] ?? 'done';
}

export function getColumnAt(x: number, boardWidth: number, scrollX: number): TaskStatus {
  return getStatusAtIndex(
    (x + scrollX - spacing.gutter + COLUMN_GAP / 2) / getColumnStride(boardWidth),
  );
}

export function getTileAt({ x, y }: Point, boardWidth: number): TaskStatus | null {
  return y < TILE_HEIGHT + COLUMN_GAP
    ? getStatusAtIndex((x / boardWidth) * TASK_STATUSES.length)
    : null;
}

/** A release above the tiles cancels the drag. */
export function isAboveBoard({ y }: Point): boolean {
  return y < -COLUMN_GAP;
}

/** Returns -1 at the left edge, 1 at the right edge and 0 elsewhere. */
export function getEdgeDirection(x: number, boardWidth: number): number {
  return Number(x > boardWidth - HORIZONTAL_EDGE_WIDTH) - Number(x < HORIZONTAL_EDGE_WIDTH);
}
