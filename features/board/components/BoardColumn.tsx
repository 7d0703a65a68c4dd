import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import type { CardDrag, CardHit, ColumnHandle } from '@/features/board/board-drag';
import { CARD_GAP, COLUMN_HEADER_HEIGHT } from '@/features/board/board-geometry';
import { STATUS_NAMES } from '@/features/common/task-labels';
import {
  listColumnTasks,
  type BoardFilter,
  type BoardPosition,
} from '@/services/board/board.service';
import { ColorDot } from '@/shared/components/ColorDot';
import { EmptyView } from '@/shared/components/EmptyView';
import { IconButton } from '@/shared/components/IconButton';
import { Text } from '@/shared/components/Text';
import { usePageLimit } from '@/shared/hooks/usePageLimit';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { radii, spacing } from '@/shared/theme/tokens';
import type { OpenTaskStatus, TaskStatus, TaskSummary } from '@/shared/types/task';

import { BoardCard } from './BoardCard';

const GAP_ITEM = 'gap';
/** About one card. Four lists with the default distance would mount twice as many cards. */
const DRAW_DISTANCE = 100;
const EDGE_HEIGHT = 56;
const EDGE_SCROLL_STEP = 10;

const EMPTY_MESSAGES: Record<TaskStatus, string> = {
  todo: 'New tasks start in this column.',
  in_progress: 'Press and hold a card, then drag it here when you start on it.',
  in_review: 'Work that waits on someone else goes here.',
  done: 'Drag a card here or onto the Done tile to complete it.',
};

type ColumnItem = TaskSummary | typeof GAP_ITEM;

interface BoardColumnProps {
  ref: Ref<ColumnHandle>;
  filter: BoardFilter;
  status: TaskStatus;
  width: number;
  drag: CardDrag | null;
  onAddTask: (status: OpenTaskStatus) => void;
  onMoveTask: (task: TaskSummary, position: BoardPosition) => void;
}

export function BoardColumn({
  ref,
  filter,
  status,
  width,
  drag,
  onAddTask,
  onMoveTask,
}: BoardColumnProps): ReactElement {
  const { colors, scheme } = useTheme();
  // Cards must be lighter than their column in both schemes.
  const surfaceStyle =
    scheme === 'dark'
      ? { borderColor: colors.border }
      : { borderColor: colors.raised, backgroundColor: colors.raised };
  const listRef = useRef<FlashListRef<ColumnItem>>(null);
  const { limit, loadNextPage } = usePageLimit(JSON.stringify(filter));
  const tasks = useServiceQuery('columnTasks', listColumnTasks, filter, status, limit);
  const items = drag ? applyDrag(tasks, status, drag) : tasks;
  const statusColors = {
    todo: colors.outline,
    in_progress: colors.priorityMarks.low,
    in_review: colors.priorityMarks.medium,
    done: colors.accent,
  };

  useImperativeHandle(ref, () => ({
    findCardAt: (y) =>
      measureCards(listRef.current, items).find(
        ({ top, cellHeight }) => y >= top && y < top + cellHeight,
      ),
    findPreviousTaskId: (y) =>
      measureCards(listRef.current, items).findLast(
        ({ top, cellHeight }) => top + cellHeight / 2 < y,
      )?.task.id ?? null,
    scrollNearEdge: (y) => {
      const list = listRef.current;
      if (!list) return;
      const direction =
        Number(y > list.getWindowSize().height - EDGE_HEIGHT) - Number(y < EDGE_HEIGHT);
      const offset = Math.max(0, list.getAbsoluteLastScrollOffset() + direction * EDGE_SCROLL_STEP);
      if (direction !== 0) list.scrollToOffset({ offset, animated: false });
    },
  }));

  return (
    <View testID={`column-${status}`} style={[styles.column, surfaceStyle, { width }]}>
      <View style={[layout.row, styles.header]}>
        <ColorDot color={statusColors[status]} />
        <Text role="heading" variant="subheading" isFixedSize style={layout.fill}>
          {STATUS_NAMES[status]}
        </Text>
        {status !== 'done' && (
          <IconButton
            icon="plus"
            label={`Add task to ${STATUS_NAMES[status]}`}
            variant="plain"
            color={colors.accent}
            onPress={() => onAddTask(status)}
          />
        )}
      </View>
      <FlashList
        ref={listRef}
        data={items}
        keyExtractor={(item) => (item === GAP_ITEM ? GAP_ITEM : item.id)}
        getItemType={(item) => (item === GAP_ITEM ? GAP_ITEM : 'card')}
        renderItem={({ item }) =>
          item === GAP_ITEM ? (
            <View style={[styles.cell, { height: drag?.cellHeight }]}>
              <View style={[styles.gap, { borderColor: colors.outline }]} />
            </View>
          ) : (
            <View style={styles.cell}>
              <BoardCard
                task={item}
                showsWorkspace={filter.workspaceId === null}
                onMove={onMoveTask}
              />
            </View>
          )
        }
        ListEmptyComponent={
          <View style={styles.empty}>
            <EmptyView
              isCompact
              motif="columns"
              title="No cards"
              message={EMPTY_MESSAGES[status]}
              action={
                status === 'todo'
                  ? { label: 'Add a task', icon: 'plus', onPress: () => onAddTask(status) }
                  : undefined
              }
            />
          </View>
        }
        drawDistance={DRAW_DISTANCE}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        onEndReachedThreshold={1}
        onEndReached={() => loadNextPage(tasks.length)}
      />
    </View>
  );
}

/** Removes the dragged card and inserts the gap, if the target is in this column. */
function applyDrag(
  tasks: TaskSummary[],
  status: TaskStatus,
  { task, target }: CardDrag,
): ColumnItem[] {
  const otherTasks = tasks.filter(({ id }) => id !== task.id);
  if (target.status !== status) return otherTasks;
  const gapIndex = otherTasks.findIndex(({ id }) => id === target.previousTaskId) + 1;
  return [...otherTasks.slice(0, gapIndex), GAP_ITEM, ...otherTasks.slice(gapIndex)];
}

function measureCards(list: FlashListRef<ColumnItem> | null, items: ColumnItem[]): CardHit[] {
  const cards: CardHit[] = [];
  items.forEach((item, itemIndex) => {
    const cellLayout = list?.getLayout(itemIndex);
    if (!list || !cellLayout || item === GAP_ITEM) return;
    cards.push({
      task: item,
      previousTaskId: cards.at(-1)?.task.id ?? null,
      top: cellLayout.y - list.getAbsoluteLastScrollOffset(),
      cellHeight: cellLayout.height,
    });
  });
  return cards;
}

const styles = StyleSheet.create({
  column: { borderRadius: radii.largeCard, borderWidth: 1, overflow: 'hidden' },
  header: { height: COLUMN_HEADER_HEIGHT, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  cell: { paddingHorizontal: CARD_GAP, paddingBottom: CARD_GAP },
  gap: { flex: 1, borderRadius: radii.control, borderWidth: 1, borderStyle: 'dashed' },
  empty: { paddingTop: spacing.xxxl },
});
