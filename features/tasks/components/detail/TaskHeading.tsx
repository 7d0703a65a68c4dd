import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { STATUS_NAMES } from '@/features/common/task-labels';
import { useTaskActions } from '@/features/tasks/hooks/useTaskActions';
import type { TaskDetail } from '@/services/tasks/task-detail.service';
import { notesSchema, titleSchema } from '@/services/tasks/task-input';
import { editTask } from '@/services/tasks/task.service';
import { Checkbox, CHECKBOX_INSET } from '@/shared/components/Checkbox';
import { SegmentedControl } from '@/shared/components/SegmentedControl';
import { useDoubleTapGuard } from '@/shared/hooks/useDoubleTapGuard';
import { useTheme } from '@/shared/hooks/useTheme';
import { layout } from '@/shared/theme/layout';
import { spacing } from '@/shared/theme/tokens';
import { TASK_STATUSES, type TaskStatus } from '@/shared/types/task';

import { AutosaveInput } from './AutosaveInput';

interface TaskHeadingProps {
  task: TaskDetail;
}

/** The checkbox, title, notes and status of a task. */
export function TaskHeading({ task }: TaskHeadingProps): ReactElement {
  const { colors } = useTheme();
  const { changeTaskStatus } = useTaskActions();

  // A repeating task reopens at once, so a double tap would complete two occurrences.
  const { isGuarding: isCompleting, runGuarded } = useDoubleTapGuard();
  const status = isCompleting ? 'done' : task.status;

  const selectStatus = (nextStatus: TaskStatus): void => {
    if (nextStatus === 'done') runGuarded(() => changeTaskStatus(task, 'done'));
    else if (!isCompleting) changeTaskStatus(task, nextStatus);
  };

  return (
    <View>
      <View style={styles.titleRow}>
        <Checkbox
          label="Completed"
          isChecked={status === 'done'}
          onPress={() => selectStatus(status === 'done' ? 'todo' : 'done')}
        />
        <View style={layout.fill}>
          <AutosaveInput
            aria-label="Title"
            placeholder="Title"
            variant="title"
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            style={styles.title}
            savedText={task.title}
            schema={titleSchema}
            write={(dependencies, title) => editTask(dependencies, task.id, { title })}
          />
          <AutosaveInput
            aria-label="Notes"
            placeholder="Add notes"
            variant="body"
            style={[styles.notes, { color: colors.textMuted }]}
            savedText={task.notes}
            schema={notesSchema}
            write={(dependencies, notes) => editTask(dependencies, task.id, { notes })}
          />
        </View>
      </View>
      <SegmentedControl
        label="Status"
        values={TASK_STATUSES}
        valueLabels={STATUS_NAMES}
        selectedValue={status}
        onSelect={selectStatus}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    gap: spacing.xs,
    marginLeft: 2 - CHECKBOX_INSET,
    marginBottom: spacing.xs,
  },
  title: { paddingTop: 7, paddingBottom: spacing.xs },
  notes: { paddingTop: 2, paddingBottom: spacing.md },
});
