import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { ViewStyle } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type AnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { isSamePosition, type CardDrag, type ColumnHandle } from '@/features/board/board-drag';
import {
  CARD_GAP,
  getCardLeft,
  getColumnAt,
  getColumnStride,
  getEdgeDirection,
  getTileAt,
  isAboveBoard,
  LIST_TOP,
  TILE_HEIGHT,
  type Point,
} from '@/features/board/board-geometry';
import type { BoardPosition } from '@/services/board/board.service';
import { useTimeout } from '@/shared/hooks/useTimeout';
import { motion } from '@/shared/theme/tokens';
import type { TaskStatus, TaskSummary } from '@/shared/types/task';

const TICK_MS = 16;
/** The number of ticks at a side edge after which the board moves one column. */
const EDGE_TICK_COUNT = 30;

interface CardDragOptions {
  boardWidth: number;
  getScrollX: () => number;
  scrollToColumn: (columnIndex: number) => void;
  /** Must call `onSettled` once the columns show the result. */
  onDrop: (task: TaskSummary, position: BoardPosition, onSettled: () => void) => void;
}

interface CardDragControls {
  gesture: PanGesture;
  drag: CardDrag | null;
  draggedCardStyle: AnimatedStyle<ViewStyle>;
  registerColumn: (status: TaskStatus, handle: ColumnHandle | null) => void;
}

interface DragSession {
  task: TaskSummary;
  source: BoardPosition;
  sourceTop: number;
  edgeTickCount: number;
}

/**
 * The lifted card follows the finger on the UI thread. A tick on the JavaScript thread finds the
 * drop position and scrolls near the edges.
 */
export function useCardDrag({
  boardWidth,
  getScrollX,
  scrollToColumn,
  onDrop,
}: CardDragOptions): CardDragControls {
  const columns = useRef(new Map<TaskStatus, ColumnHandle | null>());
  const sessionRef = useRef<DragSession | null>(null);
  const [drag, setDrag] = useState<CardDrag | null>(null);
  const [isReturning, setIsReturning] = useState(false);
  const fingerPoint = useSharedValue({ x: 0, y: 0 });
  const grabOffset = useSharedValue({ x: 0, y: 0 });
  const liftProgress = useSharedValue(0);

  const clearDrag = (): void => {
    setDrag(null);
    setIsReturning(false);
  };
  useTimeout(clearDrag, isReturning ? motion.transitionMs : null);

  const setTarget = (target: BoardPosition): void =>
    setDrag((current) =>
      current && !isSamePosition(current.target, target) ? { ...current, target } : current,
    );

  const findTarget = (point: Point, { source }: DragSession): BoardPosition => {
    const tileStatus = getTileAt(point, boardWidth);
    const status = tileStatus ?? getColumnAt(point.x, boardWidth, getScrollX());
    // Done is ordered by completion time, so it has no positions to choose between.
    if (isAboveBoard(point) || (status === 'done' && source.status === 'done')) return source;
    if (tileStatus || status === 'done') return { status, previousTaskId: null };
    return {
      status,
      previousTaskId: columns.current.get(status)?.findPreviousTaskId(point.y - LIST_TOP) ?? null,
    };
  };

  const startDrag = (point: Point): void => {
    const status = getColumnAt(point.x, boardWidth, getScrollX());
    const hit =
      point.y >= LIST_TOP ? columns.current.get(status)?.findCardAt(point.y - LIST_TOP) : undefined;
    if (!hit) return;

    const source = { status, previousTaskId: hit.previousTaskId };
    const sourceTop = LIST_TOP + hit.top;
    sessionRef.current = { task: hit.task, source, sourceTop, edgeTickCount: 0 };
    grabOffset.set({
      x: point.x - getCardLeft(status, boardWidth, getScrollX()),
      y: point.y - sourceTop,
    });
    liftProgress.set(withSpring(1, motion.spring));
    setDrag({ task: hit.task, cellHeight: hit.cellHeight, target: source });
  };

  const endDrag = (point: Point, isCanceled: boolean): void => {
    const session = sessionRef.current;
    if (!session) return;
    sessionRef.current = null;
    liftProgress.set(withSpring(0, motion.spring));

    const target = isCanceled ? session.source : findTarget(point, session);
    setTarget(target);
    // The gap and the lifted card stay until the write shows, so the card never flickers back.
    if (!isSamePosition(target, session.source)) return onDrop(session.task, target, clearDrag);

    const { x, y } = grabOffset.get();
    fingerPoint.set(
      withSpring(
        { x: getCardLeft(target.status, boardWidth, getScrollX()) + x, y: session.sourceTop + y },
        motion.spring,
      ),
    );
    setIsReturning(true);
  };

  const handleTick = useEffectEvent(() => {
    const session = sessionRef.current;
    if (!session) return;
    const point = fingerPoint.get();
    const target = findTarget(point, session);
    setTarget(target);

    const isOverColumns = getTileAt(point, boardWidth) === null;
    if (isOverColumns) columns.current.get(target.status)?.scrollNearEdge(point.y - LIST_TOP);

    const edgeDirection = isOverColumns ? getEdgeDirection(point.x, boardWidth) : 0;
    session.edgeTickCount = edgeDirection === 0 ? 0 : session.edgeTickCount + 1;
    if (session.edgeTickCount === EDGE_TICK_COUNT) {
      session.edgeTickCount = 0;
      scrollToColumn(Math.round(getScrollX() / getColumnStride(boardWidth)) + edgeDirection);
    }
  });

  const isDragging = drag !== null;
  useEffect(() => {
    if (!isDragging) return undefined;
    const intervalId = setInterval(handleTick, TICK_MS);
    return () => clearInterval(intervalId);
  }, [isDragging]);

  const gesture = usePanGesture({
    testID: 'board',
    activateAfterLongPress: motion.longPressMs,
    onActivate: ({ x, y }) => {
      'worklet';
      fingerPoint.set({ x, y });
      scheduleOnRN(startDrag, { x, y });
    },
    onUpdate: ({ x, y }) => {
      'worklet';
      fingerPoint.set({ x, y });
    },
    onDeactivate: ({ canceled }) => {
      'worklet';
      scheduleOnRN(endDrag, fingerPoint.get(), canceled);
    },
  });

  const draggedCardStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: fingerPoint.get().x - grabOffset.get().x },
      // The card stops below the tiles, so that the tile under the finger stays visible.
      { translateY: Math.max(fingerPoint.get().y - grabOffset.get().y, TILE_HEIGHT - CARD_GAP) },
      { rotate: `${liftProgress.get() * 2}deg` },
    ],
  }));

  const registerColumn = (status: TaskStatus, handle: ColumnHandle | null): void => {
    columns.current.set(status, handle);
  };

  return { gesture, drag, draggedCardStyle, registerColumn };
}
