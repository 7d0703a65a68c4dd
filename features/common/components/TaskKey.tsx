import type { ReactElement } from 'react';

import { Text } from '@/shared/components/Text';
import { useTheme } from '@/shared/hooks/useTheme';
import type { TaskSummary } from '@/shared/types/task';

export type KeyedTask = Pick<TaskSummary, 'key' | 'workspaceColor'>;

interface TaskKeyProps {
  task: KeyedTask;
}

export function TaskKey({ task }: TaskKeyProps): ReactElement {
  const { colors } = useTheme();
  return (
    <Text variant="metadata" weight="semibold" color={colors.swatches[task.workspaceColor]}>
      {task.key}
    </Text>
  );
}
