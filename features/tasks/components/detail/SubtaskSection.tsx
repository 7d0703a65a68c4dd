import type { ReactElement } from 'react';
import { View } from 'react-native';
import Sortable from 'react-native-sortables';

import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { useUndoToast } from '@/features/common/hooks/useUndoToast';
import {
  deleteSubtask,
  reorderSubtasks,
  undoSubtaskDeletion,
} from '@/services/tasks/subtask.service';
import type { TaskDetail } from '@/services/tasks/task-detail.service';
import { ProportionBar } from '@/shared/components/ProportionBar';
import { Section } from '@/shared/components/Section';
import { Text } from '@/shared/components/Text';
import { useDoubleTapGuard } from '@/shared/hooks/useDoubleTapGuard';
import { layout } from '@/shared/theme/layout';

import { NewSubtaskRow } from './NewSubtaskRow';
import { SubtaskRow } from './SubtaskRow';

interface SubtaskSectionProps {
  task: TaskDetail;
}

export function SubtaskSection({ task }: SubtaskSectionProps): ReactElement {
  const runMutation = useRunMutation();
  const showUndoToast = useUndoToast();
  const { runGuarded } = useDoubleTapGuard();
  const { subtasks, subtaskCount, doneSubtaskCount } = task;

  const deleteWithUndo = (subtaskId: string): void =>
    runMutation((dependencies) => deleteSubtask(dependencies, subtaskId), {
      onSuccess: (subtask) =>
        showUndoToast('trash-2', 'Subtask deleted', (dependencies) =>
          undoSubtaskDeletion(dependencies, subtask),
        ),
    });

  const moveSubtask = (fromIndex: number, toIndex: number): void => {
    const orderedIds = subtasks.map(({ id }) => id);
    const movedIds = orderedIds.splice(fromIndex, 1);
    orderedIds.splice(Math.max(0, toIndex), 0, ...movedIds);
    runMutation((dependencies) => reorderSubtasks(dependencies, orderedIds));
  };

  return (
    <Section
      title="Subtasks"
      accessory={
        subtaskCount > 0 && (
          <>
            <Text
              variant="overline"
              isMuted
              isTabular
            >{`${doneSubtaskCount}/${subtaskCount}`}</Text>
            <ProportionBar fraction={doneSubtaskCount / subtaskCount} style={layout.fill} />
          </>
        )
      }
    >
      <View>
        {subtaskCount > 0 && (
          <Sortable.Grid
            data={subtasks}
            customHandle
            dragActivationDelay={0}
            activeItemScale={1.02}
            overDrag="vertical"
            itemEntering={null}
            itemExiting={null}
            renderItem={({ item, index }) => (
              <SubtaskRow
                subtask={item}
                onMove={(offset) => moveSubtask(index, index + offset)}
                onDelete={() => runGuarded(() => deleteWithUndo(item.id))}
              />
            )}
            onDragEnd={({ fromIndex, toIndex }) => moveSubtask(fromIndex, toIndex)}
          />
        )}
        <NewSubtaskRow taskId={task.id} />
      </View>
    </Section>
  );
}
