import type { ReactElement } from 'react';

import { PermissionBanner } from '@/features/common/components/PermissionBanner';
import { useSettings } from '@/features/common/hooks/useSettings';
import { getTaskDetail, type TaskDetail } from '@/services/tasks/task-detail.service';
import { Button } from '@/shared/components/Button';
import { StackScreen } from '@/shared/components/StackScreen';
import { Text } from '@/shared/components/Text';
import { useCloseWhenDeleted } from '@/shared/hooks/useCloseWhenDeleted';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { useTheme } from '@/shared/hooks/useTheme';
import type { RootScreenProps } from '@/shared/types/navigation';
import type { Instant } from '@/shared/types/time';
import { formatDate, toLocalDate } from '@/shared/utils/dates';

import { FocusSessionSection } from './components/detail/FocusSessionSection';
import { SubtaskSection } from './components/detail/SubtaskSection';
import { TaskFooter } from './components/detail/TaskFooter';
import { TaskHeading } from './components/detail/TaskHeading';
import { TaskProperties } from './components/detail/TaskProperties';
import { TimeLogSection } from './components/detail/TimeLogSection';
import { useTaskActions } from './hooks/useTaskActions';

export function TaskDetailScreen({ route }: RootScreenProps<'TaskDetail'>): ReactElement | null {
  const { colors } = useTheme();
  const { confirmTaskDeletion } = useTaskActions();
  const task = useServiceQuery('taskDetail', getTaskDetail, route.params.taskId);
  const { taskRemindersEnabled } = useSettings();
  useCloseWhenDeleted(task === null);
  if (task === null) return null;

  const hasReminder = taskRemindersEnabled && task.dueTime !== null && task.status !== 'done';

  return (
    <StackScreen
      title={task.key}
      titleColor={colors.swatches[task.workspaceColor]}
      footer={<TaskFooter task={task} />}
    >
      <TaskHeading task={task} />
      <TaskProperties task={task} />
      {hasReminder && <PermissionBanner />}
      <SubtaskSection task={task} />
      {task.timeLogs.length > 0 && <TimeLogSection task={task} />}
      {task.focusSessions.length > 0 && <FocusSessionSection sessions={task.focusSessions} />}
      <Button
        label="Delete task"
        icon="trash-2"
        variant="outlined"
        isCompact
        isDestructive
        onPress={() => confirmTaskDeletion(task)}
      />
      <Text variant="metadata" weight="regular" isMuted isCentered>
        {formatTaskHistory(task)}
      </Text>
    </StackScreen>
  );
}

function formatTaskHistory({ createdAt, completedAt }: TaskDetail): string {
  const formatInstant = (instant: Instant): string =>
    formatDate(toLocalDate(instant), 'D MMM YYYY');
  const created = `Created ${formatInstant(createdAt)}`;
  return completedAt ? `${created} · Completed ${formatInstant(completedAt)}` : created;
}
