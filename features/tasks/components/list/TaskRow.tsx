import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withDelay, withTiming } from 'react-native-reanimated';

import { CarryOverBadge } from '@/features/tasks/components/CarryOverBadge';
import { MetadataLine } from '@/features/tasks/components/MetadataLine';
import { useTaskDescription } from '@/features/tasks/hooks/useTaskDescription';
import { CHECKED_DISPLAY_MS } from '@/features/tasks/hooks/useToggleTransition';
import { Checkbox } from '@/shared/components/Checkbox';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { motion, radii, spacing } from '@/shared/theme/tokens';
import type { TaskSummary } from '@/shared/types/task';
import { getScreenReaderActionProps } from '@/shared/utils/accessibility';
import { arePropsEqualByValue } from '@/shared/utils/memo';

import { SwipeRow } from './SwipeRow';

interface TaskRowProps {
  task: TaskSummary;
  isDateImplied: boolean;
  /** Shows the opposite of the task's checked state, then fades the row out. */
  isToggling: boolean;
  onOpen: (task: TaskSummary) => void;
  onOpenActions: (task: TaskSummary) => void;
  onToggle: (task: TaskSummary) => void;
  onDelete: (task: TaskSummary) => void;
}

export const TaskRow = memo(function TaskRow({
  task,
  isDateImplied,
  isToggling,
  onOpen,
  onOpenActions,
  onToggle,
  onDelete,
}: TaskRowProps): ReactElement {
  const { colors } = useTheme();
  const { metadata, carriedDayCount, accessibilityLabel } = useTaskDescription(task, isDateImplied);
  const isDone = task.status === 'done';
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: isToggling
      ? withDelay(CHECKED_DISPLAY_MS, withTiming(0, { duration: motion.fadeMs }))
      : 1,
  }));

  return (
    <SwipeRow
      testID={`swipe-${task.key}`}
      rightSwipe={{
        icon: isDone ? 'rotate-ccw' : 'check',
        color: colors.accent,
        onCommit: () => onToggle(task),
      }}
      leftSwipe={{ icon: 'trash-2', color: colors.danger, onCommit: () => onDelete(task) }}
    >
      <Animated.View style={[styles.row, fadeStyle]}>
        <View
          style={[
            styles.stripe,
            task.priority !== 'none' &&
              !isDone && { backgroundColor: colors.priorityMarks[task.priority] },
          ]}
        />
        <Checkbox
          label={task.title}
          isChecked={isDone !== isToggling}
          onPress={() => onToggle(task)}
        />
        <Touchable
          aria-label={accessibilityLabel}
          style={[layout.row, styles.body, { borderColor: colors.border }]}
          delayLongPress={motion.longPressMs}
          onPress={() => onOpen(task)}
          onLongPress={() => onOpenActions(task)}
          {...getScreenReaderActionProps([
            { label: isDone ? 'Reopen' : 'Complete', onActivate: () => onToggle(task) },
            { label: 'Delete', onActivate: () => onDelete(task) },
            { label: 'Quick actions', onActivate: () => onOpenActions(task) },
          ])}
        >
          <View style={styles.text}>
            <Text
              variant="rowTitle"
              weight={isDone ? 'medium' : 'semibold'}
              isMuted={isDone}
              numberOfLines={2}
            >
              {task.title}
            </Text>
            <MetadataLine keyedTask={task} items={metadata} />
          </View>
          <CarryOverBadge dayCount={carriedDayCount} />
        </Touchable>
      </Animated.View>
    </SwipeRow>
  );
}, arePropsEqualByValue);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.gutter },
  stripe: { alignSelf: 'stretch', width: 4, marginVertical: 13, borderRadius: radii.full },
  body: { flex: 1, minHeight: 64, marginLeft: 2, paddingVertical: 11, borderBottomWidth: 1 },
  text: { flex: 1, gap: 2 },
});
