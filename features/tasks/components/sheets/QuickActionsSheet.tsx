import type { ReactElement } from 'react';
import { View } from 'react-native';

import { DatePresets } from '@/features/common/components/DatePresets';
import { DateSheet } from '@/features/common/components/DateSheet';
import { TaskKey } from '@/features/common/components/TaskKey';
import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { useTimerActions } from '@/features/common/hooks/useTimerActions';
import { useUndoToast } from '@/features/common/hooks/useUndoToast';
import { PRIORITY_NAMES } from '@/features/common/task-labels';
import { useReschedule } from '@/features/tasks/hooks/useReschedule';
import { useTaskActions } from '@/features/tasks/hooks/useTaskActions';
import { rescheduleTasks } from '@/services/tasks/reschedule.service';
import { deleteTask } from '@/services/tasks/task-deletion.service';
import { createTaskCopy } from '@/services/tasks/task-duplication.service';
import { editTask } from '@/services/tasks/task.service';
import { Field } from '@/shared/components/Field';
import { IconButton } from '@/shared/components/IconButton';
import { MenuSheet } from '@/shared/components/overlays/MenuSheet';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { Text } from '@/shared/components/Text';
import { useOverlays, useSheet } from '@/shared/hooks/useOverlays';
import { PRIORITIES, type Priority, type TaskSummary } from '@/shared/types/task';
import type { LocalDate } from '@/shared/types/time';

import { TimeLogSheet } from './TimeLogSheet';

interface QuickActionsSheetProps {
  task: TaskSummary;
}

export function QuickActionsSheet({ task }: QuickActionsSheetProps): ReactElement {
  const { openSheet } = useOverlays();
  const { closeSheet } = useSheet();
  const runMutation = useRunMutation();
  const runRescheduling = useReschedule();
  const showUndoToast = useUndoToast();
  const { requestTaskDeletion } = useTaskActions();
  const { requestFocusOnTask } = useTimerActions();

  const moveToDate = (date: LocalDate): void =>
    runRescheduling((dependencies) => rescheduleTasks(dependencies, [task.id], date));

  const selectPreset = (date: LocalDate): void => {
    closeSheet();
    moveToDate(date);
  };

  const openDateSheet = (): void => {
    closeSheet();
    openSheet(
      <DateSheet title={`Move ${task.key}`} selectedDate={task.dueDate} onSelect={moveToDate} />,
    );
  };

  const selectPriority = (priority: Priority): void => {
    closeSheet();
    runMutation((dependencies) => editTask(dependencies, task.id, { priority }), {
      onSuccess: () =>
        showUndoToast('flag', `${task.key} priority: ${PRIORITY_NAMES[priority]}`, (dependencies) =>
          editTask(dependencies, task.id, { priority: task.priority }),
        ),
    });
  };

  const duplicateWithUndo = (): void =>
    runMutation((dependencies) => createTaskCopy(dependencies, task.id), {
      onSuccess: (copy) =>
        showUndoToast('copy', `Duplicated as ${copy.key}`, (dependencies) =>
          deleteTask(dependencies, copy.id),
        ),
    });

  return (
    <MenuSheet
      actions={[
        { icon: 'play', label: 'Focus', onPress: () => requestFocusOnTask(task.id) },
        {
          icon: 'clock',
          label: 'Log time',
          onPress: () => openSheet(<TimeLogSheet taskId={task.id} />),
        },
        { icon: 'copy', label: 'Duplicate', onPress: duplicateWithUndo },
        {
          icon: 'trash-2',
          label: 'Delete',
          isDestructive: true,
          onPress: () => requestTaskDeletion(task),
        },
      ]}
    >
      <View>
        <TaskKey task={task} />
        <Text role="heading" variant="heading" numberOfLines={2}>
          {task.title}
        </Text>
      </View>
      {task.status !== 'done' && (
        <>
          <Field label="Move to">
            <DatePresets selectedDate={task.dueDate} onSelect={selectPreset}>
              <IconButton icon="calendar" label="Pick a date" size={36} onPress={openDateSheet} />
            </DatePresets>
          </Field>
          <Field label="Priority">
            <SegmentedControl
              label="Priority"
              values={PRIORITIES}
              valueLabels={PRIORITY_NAMES}
              selectedValue={task.priority}
              onSelect={selectPriority}
            />
          </Field>
        </>
      )}
    </MenuSheet>
  );
}
