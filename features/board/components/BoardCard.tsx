import { useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { TaskKey } from '@/features/common/components/TaskKey';
import { STATUS_NAMES } from '@/features/common/task-labels';
import { CarryOverBadge } from '@/features/tasks/components/CarryOverBadge';
import { MetadataLine } from '@/features/tasks/components/MetadataLine';
import { useTaskDescription } from '@/features/tasks/hooks/useTaskDescription';
import type { BoardPosition } from '@/services/board/board.service';
import { Card } from '@/shared/components/Card';
import { Icon } from '@/shared/components/Icon';
import { Text } from '@/shared/components/Text';
import { Touchable } from '@/shared/components/Touchable';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { radii, spacing } from '@/shared/theme/tokens';
import { TASK_STATUSES, type TaskSummary } from '@/shared/types/task';
import { getScreenReaderActionProps } from '@/shared/utils/accessibility';
import { arePropsEqualByValue } from '@/shared/utils/memo';

interface CardProps {
  task: TaskSummary;
  showsWorkspace: boolean;
}

interface BoardCardProps extends CardProps {
  onMove: (task: TaskSummary, position: BoardPosition) => void;
}

export const BoardCard = memo(function BoardCard({
  task,
  showsWorkspace,
  onMove,
}: BoardCardProps): ReactElement {
  const navigation = useNavigation();
  const { accessibilityLabel } = useTaskDescription(task, false);
  const moveActions = TASK_STATUSES.map((status) => ({
    label: `Move to ${status === task.status ? 'top' : STATUS_NAMES[status]}`,
    onActivate: () => onMove(task, { status, previousTaskId: null }),
  }));

  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => navigation.navigate('TaskDetail', { taskId: task.id })}
      {...getScreenReaderActionProps(
        task.status === 'done' ? moveActions.slice(0, -1) : moveActions,
      )}
    >
      <CardFace task={task} showsWorkspace={showsWorkspace} />
    </Touchable>
  );
}, arePropsEqualByValue);

export function CardFace({
  task,
  showsWorkspace,
  isLifted,
}: CardProps & { isLifted?: boolean }): ReactElement {
  const { colors } = useTheme();
  const { metadata, carriedDayCount } = useTaskDescription(task, false);

  return (
    <Card
      style={[
        styles.card,
        isLifted && { borderColor: colors.accent, boxShadow: `0 10px 24px ${colors.shadow}` },
      ]}
    >
      {showsWorkspace && (
        <View style={[styles.stripe, { backgroundColor: colors.swatches[task.workspaceColor] }]} />
      )}
      <View style={layout.row}>
        <View style={layout.fill}>
          <TaskKey task={task} />
        </View>
        <CarryOverBadge dayCount={carriedDayCount} />
        {task.priority !== 'none' && (
          <Icon name="flag" size={15} color={colors.priorityMarks[task.priority]} />
        )}
      </View>
      <Text variant="rowTitle" isMuted={task.status === 'done'} numberOfLines={2}>
        {task.title}
      </Text>
      <MetadataLine items={metadata} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 3,
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
    paddingVertical: 11,
    borderRadius: radii.control,
  },
  stripe: {
    position: 'absolute',
    left: 0,
    top: spacing.md,
    bottom: spacing.md,
    width: 4,
    borderTopRightRadius: 4,
    borderBottomRightRadius: 4,
  },
});
