import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';

import { QuickActionsSheet } from '@/features/tasks/components/sheets/QuickActionsSheet';
import { useTaskActions } from '@/features/tasks/hooks/useTaskActions';
import { useToggleTransition } from '@/features/tasks/hooks/useToggleTransition';
import type { TaskGroup } from '@/services/tasks/task-groups';
import { CellAnimationContext, MovableCell } from '@/shared/components/MovableCell';
import { useIsFirstPaint } from '@/shared/hooks/useIsFirstPaint';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { useStableCallback } from '@/shared/hooks/useStableCallback';
import { LIST_BOTTOM_PADDING } from '@/shared/theme/tokens';
import type { TaskSummary } from '@/shared/types/task';
import { sumBy } from '@/shared/utils/collections';

import { GroupHeading } from './GroupHeading';
import { TaskRow } from './TaskRow';

type TaskListItem =
  | { type: 'heading'; key: string; title: string; group: TaskGroup }
  | { type: 'task'; key: string; task: TaskSummary };

const AnimatedList = Animated.createAnimatedComponent(FlashList<TaskListItem>);

interface TaskListProps extends Pick<FlashListProps<TaskListItem>, 'onScroll'> {
  /** Identifies the filter that produced `groups`. A new key scrolls to the top. */
  listKey: string;
  groups: TaskGroup[];
  /** Omits the due date from rows, where the heading or the screen states it. */
  isDateImplied?: boolean;
  header?: ReactElement;
  emptyView?: ReactElement;
  renderGroupAction?: (group: TaskGroup) => ReactNode;
  onEndReached?: (loadedCount: number) => void;
}

export function TaskList({
  listKey,
  groups,
  isDateImplied = false,
  header,
  emptyView,
  renderGroupAction,
  onEndReached,
  onScroll,
}: TaskListProps): ReactElement {
  const { openTask, toggleTaskDone, requestTaskDeletion } = useTaskActions();
  const isFirstPaint = useIsFirstPaint();
  const listRef = useRef<FlashListRef<TaskListItem>>(null);
  const { openSheet } = useOverlays();
  const openQuickActions = (task: TaskSummary): void =>
    openSheet(<QuickActionsSheet task={task} />);

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [listKey]);

  const { visibleGroups, togglingTaskIds, isTransitioning, startTransition } = useToggleTransition(
    listKey,
    groups,
    () => listRef.current?.prepareForLayoutAnimationRender(),
  );

  const toggleTask = useStableCallback((task: TaskSummary) => {
    if (togglingTaskIds.includes(task.id)) return;
    startTransition(task.id);
    toggleTaskDone(task);
  });

  return (
    <CellAnimationContext value={isTransitioning}>
      <AnimatedList
        ref={listRef}
        data={visibleGroups.flatMap(toListItems)}
        keyExtractor={(item) => item.key}
        getItemType={(item) => item.type}
        renderItem={({ item }) =>
          item.type === 'heading' ? (
            <GroupHeading
              title={item.title}
              count={item.group.totalCount}
              action={renderGroupAction?.(item.group)}
            />
          ) : (
            <TaskRow
              task={item.task}
              isDateImplied={isDateImplied}
              isToggling={togglingTaskIds.includes(item.task.id)}
              onOpen={openTask}
              onOpenActions={openQuickActions}
              onToggle={toggleTask}
              onDelete={requestTaskDeletion}
            />
          )
        }
        CellRendererComponent={MovableCell}
        ListHeaderComponent={header}

        ListEmptyComponent={emptyView}
        drawDistance={isFirstPaint ? 0 : undefined}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        showsVerticalScrollIndicator={false}
        scrollEventThrottle={16}
        onEndReachedThreshold={1}
        onEndReached={() => onEndReached?.(sumBy(groups, (group) => group.tasks.length))}
        onScroll={onScroll}
      />
    </CellAnimationContext>
  );
}

function toListItems(group: TaskGroup): TaskListItem[] {
  // A task can be in two groups of a worklog, so its key includes the group.
  const rows = group.tasks.map((task): TaskListItem => ({
    type: 'task',
    key: `${group.id}:${task.id}`,
    task,
  }));
  return group.title === undefined
    ? rows
    : [{ type: 'heading', key: group.id, title: group.title, group }, ...rows];
}

const styles = StyleSheet.create({
  content: { paddingBottom: LIST_BOTTOM_PADDING },
});
