import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { LabelSheet } from '@/features/workspaces/components/LabelSheet';
import { useLabels } from '@/features/workspaces/hooks/useWorkspaceQueries';
import { getTaskDetail } from '@/services/tasks/task-detail.service';
import { setTaskLabel } from '@/services/tasks/task.service';
import { Button } from '@/shared/components/Button';
import { ListRow } from '@/shared/components/ListRow';
import { OptionRow } from '@/shared/components/OptionRow';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { SheetLink } from '@/shared/components/overlays/SheetLink';
import { RowGroup } from '@/shared/components/RowGroup';
import { useOverlays, useSheet } from '@/shared/hooks/useOverlays';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { useTheme } from '@/shared/hooks/useTheme';

interface TaskLabelsSheetProps {
  taskId: string;
}

export function TaskLabelsSheet({ taskId }: TaskLabelsSheetProps): ReactElement {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { openSheet } = useOverlays();
  const { closeSheet } = useSheet();
  const runMutation = useRunMutation();
  const labels = useLabels();
  const attachedIds =
    useServiceQuery('taskDetail', getTaskDetail, taskId)?.labels.map(({ id }) => id) ?? [];

  const setAttached = (labelId: string, isAttached: boolean): void =>
    runMutation((dependencies) => setTaskLabel(dependencies, taskId, labelId, isAttached));

  return (
    <Sheet
      title="Labels"
      headerAction={
        <SheetLink
          label="Manage"
          onPress={() => navigation.navigate('ProjectsAndLabels', { section: 'labels' })}
        />
      }
    >
      <RowGroup>
        {labels.map(({ id, name, color }) => (
          <OptionRow
            key={id}
            role="checkbox"
            icon="tag"
            label={name}
            color={colors.swatches[color]}
            isSelected={attachedIds.includes(id)}
            onPress={() => setAttached(id, !attachedIds.includes(id))}
          />
        ))}
        <ListRow
          icon="plus"
          label="New label"
          onPress={() => openSheet(<LabelSheet onCreated={({ id }) => setAttached(id, true)} />)}
        />
      </RowGroup>
      <Button label="Done" onPress={closeSheet} />
    </Sheet>
  );
}
