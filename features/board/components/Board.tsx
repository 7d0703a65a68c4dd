import { useRef, useState, type ComponentRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import {
  CARD_GAP,
  COLUMN_GAP,
  getColumnStride,
  getColumnWidth,
  getStatusAtIndex,
} from '@/features/board/board-geometry';
import { useCardDrag } from '@/features/board/hooks/useCardDrag';
import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { useStatusChangeToast } from '@/features/tasks/hooks/useStatusChangeToast';
import {
  getColumnCounts,
  moveCard,
  type BoardFilter,
  type BoardPosition,
} from '@/services/board/board.service';
import { useIsFirstPaint } from '@/shared/hooks/useIsFirstPaint';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import {
  TASK_STATUSES,
  type OpenTaskStatus,
  type TaskStatus,
  type TaskSummary,
} from '@/shared/types/task';

import { CardFace } from './BoardCard';
import { BoardColumn } from './BoardColumn';
import { StatusTiles } from './StatusTiles';

const VISIBLE_COLUMN_COUNT = 2;

interface BoardProps {
  filter: BoardFilter;
  onAddTask: (status: OpenTaskStatus) => void;
}

export function Board({ filter, onAddTask }: BoardProps): ReactElement {
  const { width: boardWidth } = useWindowDimensions();
  const runMutation = useRunMutation();
  const showStatusChangeToast = useStatusChangeToast();
  const counts = useServiceQuery('columnCounts', getColumnCounts, filter);
  const mountedStatuses = useIsFirstPaint()
    ? TASK_STATUSES.slice(0, VISIBLE_COLUMN_COUNT)
    : TASK_STATUSES;
  const columnWidth = getColumnWidth(boardWidth);
  const columnStride = getColumnStride(boardWidth);

  const scrollViewRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const scrollX = useRef(0);
  const [visibleColumnIndex, setVisibleColumnIndex] = useState(0);
  const scrollToColumn = (columnIndex: number): void =>
    scrollViewRef.current?.scrollTo({ x: columnIndex * columnStride });

  const moveTask = (task: TaskSummary, position: BoardPosition, onSettled?: () => void): void =>
    runMutation((dependencies) => moveCard(dependencies, task.id, position), {
      onSuccess: (change) => showStatusChangeToast(task.key, change),
      onSettled,
    });

  const { gesture, drag, draggedCardStyle, registerColumn } = useCardDrag({
    boardWidth,
    getScrollX: () => scrollX.current,
    scrollToColumn,
    onDrop: moveTask,
  });

  return (
    // One gesture for the whole board, so a drag outlives the list cell in which it started.
    <GestureDetector gesture={gesture}>
      <View testID="board" collapsable={false} style={styles.board}>
        <StatusTiles
          counts={counts}
          highlightedStatus={drag?.target.status ?? getStatusAtIndex(visibleColumnIndex)}
          isDragging={drag !== null}
          onSelect={(status: TaskStatus) => scrollToColumn(TASK_STATUSES.indexOf(status))}
        />
        <ScrollView
          ref={scrollViewRef}
          horizontal
          snapToInterval={columnStride}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          scrollEventThrottle={16}
          style={layout.fill}
          contentContainerStyle={styles.columns}
          onScroll={({ nativeEvent }) => {
            scrollX.current = nativeEvent.contentOffset.x;
            setVisibleColumnIndex(Math.round(nativeEvent.contentOffset.x / columnStride));
          }}
        >
          {mountedStatuses.map((status) => (
            <BoardColumn
              key={status}
              ref={(handle) => registerColumn(status, handle)}
              filter={filter}
              status={status}
              width={columnWidth}
              drag={drag}
              onAddTask={onAddTask}
              onMoveTask={moveTask}
            />
          ))}
        </ScrollView>
        {drag && (
          <Animated.View
            testID="dragged-card"
            aria-hidden
            style={[styles.draggedCard, { width: columnWidth - 2 * CARD_GAP }, draggedCardStyle]}
          >
            <CardFace task={drag.task} showsWorkspace={filter.workspaceId === null} isLifted />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  board: { flex: 1, gap: COLUMN_GAP, paddingBottom: spacing.md },
  columns: { gap: COLUMN_GAP, paddingHorizontal: spacing.gutter },
  draggedCard: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
