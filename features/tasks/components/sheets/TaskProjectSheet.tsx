import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { useProjectOptions } from '@/features/workspaces/hooks/useWorkspaceQueries';
import { moveTaskToProject } from '@/services/tasks/task.service';
import { OptionSheet } from '@/shared/components/overlays/OptionSheet';
import { SheetLink } from '@/shared/components/overlays/SheetLink';
import type { TaskSummary } from '@/shared/types/task';

interface TaskProjectSheetProps {
  task: TaskSummary;
}

export function TaskProjectSheet({ task }: TaskProjectSheetProps): ReactElement {
  const navigation = useNavigation();
  const runMutation = useRunMutation();
  const options = useProjectOptions(task.workspaceId);

  return (
    <OptionSheet
      title="Project"
      headerAction={
        <SheetLink
          label="Manage"
          onPress={() =>
            navigation.navigate('ProjectsAndLabels', { workspaceId: task.workspaceId })
          }
        />
      }
      options={options}
      selectedValue={task.projectId}
      onSelect={(projectId) =>
        runMutation((dependencies) => moveTaskToProject(dependencies, task.id, projectId))
      }
    />
  );
}
