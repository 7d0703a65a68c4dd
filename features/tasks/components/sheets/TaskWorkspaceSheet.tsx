import type { ReactElement } from 'react';

import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { useWorkspaceOptions } from '@/features/workspaces/hooks/useWorkspaceQueries';
import { moveTaskToWorkspace } from '@/services/tasks/task.service';
import { OptionSheet } from '@/shared/components/overlays/OptionSheet';
import { useOverlays } from '@/shared/hooks/useOverlays';
import type { TaskSummary } from '@/shared/types/task';
import { formatMinutes } from '@/shared/utils/format';

interface TaskWorkspaceSheetProps {
  task: TaskSummary;
}

export function TaskWorkspaceSheet({ task }: TaskWorkspaceSheetProps): ReactElement {
  const { openDialog } = useOverlays();
  const runMutation = useRunMutation();
  const options = useWorkspaceOptions();

  const requestMove = (workspaceId: string): void => {
    const moveTask = (): void =>
      runMutation((dependencies) => moveTaskToWorkspace(dependencies, task.id, workspaceId));
    if (task.loggedMinutes === 0 || workspaceId === task.workspaceId) return moveTask();

    openDialog({
      title: `Move to ${options.find(({ value }) => value === workspaceId)?.label}?`,
      message: `Its ${formatMinutes(task.loggedMinutes)} of logged time moves too, and the task gets a new key.`,
      actions: [{ label: 'Move', onPress: moveTask }],
    });
  };

  return (
    <OptionSheet
      title="Move to workspace"
      options={options}
      selectedValue={task.workspaceId}
      onSelect={requestMove}
    />
  );
}
