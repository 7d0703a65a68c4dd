import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { DueSheet } from '@/features/common/components/DueSheet';
import { PrioritySheet } from '@/features/common/components/PrioritySheet';
import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { formatRepeat, PRIORITY_NAMES } from '@/features/common/task-labels';
import { RepeatSheet } from '@/features/tasks/components/sheets/RepeatSheet';
import { TaskLabelsSheet } from '@/features/tasks/components/sheets/TaskLabelsSheet';
import { TaskProjectSheet } from '@/features/tasks/components/sheets/TaskProjectSheet';
import { TaskWorkspaceSheet } from '@/features/tasks/components/sheets/TaskWorkspaceSheet';
import type { TaskDetail } from '@/services/tasks/task-detail.service';
import { setTaskDue } from '@/services/tasks/task-schedule.service';
import { editTask } from '@/services/tasks/task.service';
import { Badge } from '@/shared/components/Badge';
import { PropertyRow } from '@/shared/components/PropertyRow';
import { RowGroup } from '@/shared/components/RowGroup';
import { useTimeFormatter, useToday } from '@/shared/hooks/useClock';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import type { DueDateTime, Priority } from '@/shared/types/task';
import { formatDay } from '@/shared/utils/format';

interface TaskPropertiesProps {
  task: TaskDetail;
}

export function TaskProperties({ task }: TaskPropertiesProps): ReactElement {
  const { colors } = useTheme();
  const { openSheet } = useOverlays();
  const runMutation = useRunMutation();
  const today = useToday();
  const formatTime = useTimeFormatter();
  const { dueDate, dueTime, originalDueDate, repeat, priority, workspace, project, labels } = task;
  const dueText = [dueDate ? formatDay(dueDate, today) : 'No date', dueTime && formatTime(dueTime)]
    .filter(Boolean)
    .join(', ');

  const saveDue = (due: DueDateTime): void =>
    runMutation((dependencies) => setTaskDue(dependencies, task.id, due));
  const savePriority = (nextPriority: Priority): void =>
    runMutation((dependencies) => editTask(dependencies, task.id, { priority: nextPriority }));

  return (
    <View style={styles.container}>
      {originalDueDate !== null && (
        <View style={layout.row}>
          <Badge
            icon="corner-down-right"
            label={`Carried over · first due ${formatDay(originalDueDate, today)}`}
            color={colors.warning}
          />
        </View>
      )}
      <RowGroup>
        <PropertyRow
          icon="calendar"
          label="Due"
          value={dueText}
          isUnset={dueDate === null}
          onPress={() =>
            openSheet(
              <DueSheet
                initialDue={{ dueDate, dueTime }}
                isRepeating={repeat !== null}
                onChange={saveDue}
              />,
            )
          }
        />
        {task.status !== 'done' && (
          <PropertyRow
            icon="repeat"
            label="Repeat"
            value={repeat ? formatRepeat(repeat, repeat.startDate) : 'Never'}
            isUnset={repeat === null}
            onPress={() => openSheet(<RepeatSheet task={task} />)}
          />
        )}
        <PropertyRow
          icon="flag"
          label="Priority"
          value={PRIORITY_NAMES[priority]}
          isUnset={priority === 'none'}
          valueColor={colors.priorityText[priority]}
          onPress={() =>
            openSheet(<PrioritySheet selectedPriority={priority} onSelect={savePriority} />)
          }
        />
        <PropertyRow
          icon="layers"
          label="Workspace"
          value={workspace.name}
          dotColor={colors.swatches[workspace.color]}
          onPress={() => openSheet(<TaskWorkspaceSheet task={task} />)}
        />
        <PropertyRow
          icon="folder"
          label="Project"
          value={project.name}
          dotColor={project.isInbox ? undefined : colors.swatches[project.color]}
          onPress={() => openSheet(<TaskProjectSheet task={task} />)}
        />
        <PropertyRow
          icon="tag"
          label="Labels"
          value={task.labelNames.join(', ') || 'None'}
          isUnset={labels.length === 0}
          onPress={() => openSheet(<TaskLabelsSheet taskId={task.id} />)}
        >
          {labels.length === 0 ? null : (
            <View style={styles.labels}>
              {labels.map((label) => (
                <Badge key={label.id} label={label.name} color={colors.swatches[label.color]} />
              ))}
            </View>
          )}
        </PropertyRow>
      </RowGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md, marginTop: -spacing.xs },
  labels: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.xs,
  },
});
