import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import {
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import { LayoutAnimation, StyleSheet } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';

import { useTaskActions } from '@/features/tasks/hooks/useTaskActions';
import type { TaskGroup } from '@/services/tasks/task-groups';
import { useTimeout } from '@/shared/hooks/useTimeout';
import { LIST_BOTTOM_PADDING, motion } from '@/shared/theme/tokens';
import type { TaskSummary } from '@/shared/types/task';
import { sumBy } from '@/shared/utils/collections';

import { GroupHeading } from './GroupHeading';
import { TaskRow, TOGGLE_ANIMATION_MS } from './TaskRow';

export type TaskListItem = TaskGroup | TaskSummary;

const AnimatedList = Animated.createAnimatedComponent(FlashList<TaskListItem>);

interface TaskListProps extends Pick<FlashListProps<TaskListItem>, 'onScroll'> {
  ref?: Ref<FlashListRef<TaskListItem> | null>;
  /** Identifies the filter that produced `groups`. */
  listKey: string;
  groups: TaskGroup[];
  /** Omits the due date from rows, where the heading or the screen states it. */
  isDateImplied?: boolean;
  header?: ReactElement;
  footer?: ReactElement;
  emptyView?: ReactElement;
  renderGroupAction?: (group: TaskGroup) => ReactNode;
  onEndReached?: (loadedCount: number) => void;
}

/** The rows that stay on screen while the tasks in `taskIds` animate out. */
interface ToggleTransition {
  listKey: string;
  groups: TaskGroup[];
  taskIds: string[];
}

export function TaskList({
  ref,
  listKey,
  groups,
  isDateImplied = false,
  header,
  footer,
  emptyView,
  renderGroupAction,
  onEndReached,
  onScroll,
}: TaskListProps): ReactElement {
  const { openTask, toggleTaskDone, requestTaskDeletion } = useTaskActions();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef<FlashListRef<TaskListItem>>(null);
  useImperativeHandle<FlashListRef<TaskListItem> | null, FlashListRef<TaskListItem> | null>(
    ref,
    () => listRef.current,
  );

  // A toggle is written at once. The previous rows stay until its animation ends, which also
  // keeps a double tap from reaching the row that moves up.
  const [lastTransition, setTransition] = useState<ToggleTransition | null>(null);
  const transition = lastTransition?.listKey === listKey ? lastTransition : null;
  const visibleGroups = transition?.groups ?? groups;

  const toggleTask = (task: TaskSummary): void => {
    if (transition?.taskIds.includes(task.id)) return;
    setTransition({
      listKey,
      groups: visibleGroups,
      taskIds: [...(transition?.taskIds ?? []), task.id],
    });
    toggleTaskDone(task);
  };

  const endTransition = (): void => {
    if (!isMotionReduced) {
      listRef.current?.prepareForLayoutAnimationRender();
      LayoutAnimation.configureNext({ duration: motion.fadeMs, update: { type: 'easeInEaseOut' } });
    }
    setTransition(null);
  };
  useTimeout(endTransition, lastTransition && TOGGLE_ANIMATION_MS, lastTransition);

  return (
    <AnimatedList
      ref={listRef}
      data={visibleGroups.flatMap((group) => [group, ...group.tasks])}
      keyExtractor={(item) => item.id}
      getItemType={(item) => ('tasks' in item ? 'heading' : 'task')}
      renderItem={({ item }) =>
        'tasks' in item ? (
          <GroupHeading
            title={item.title}
            count={item.totalCount}
            action={renderGroupAction?.(item)}
          />
        ) : (
          <TaskRow
            task={item}
            isDateImplied={isDateImplied}
            isToggling={transition?.taskIds.includes(item.id) ?? false}
            onOpen={openTask}
            onToggle={toggleTask}
            onDelete={requestTaskDeletion}
          />
        )
      }
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListEmptyComponent={emptyView}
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
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: LIST_BOTTOM_PADDING },
});
