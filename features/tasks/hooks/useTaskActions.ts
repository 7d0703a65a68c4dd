import { useNavigation } from '@react-navigation/native';

import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { useUndoToast } from '@/features/common/hooks/useUndoToast';
import { getUnloggedMinutes } from '@/services/focus/timer-view.service';
import { deleteTask, undoTaskDeletion } from '@/services/tasks/task-deletion.service';
import { setTaskStatus } from '@/services/tasks/task-status.service';
import { useDependencies } from '@/shared/hooks/useDependencies';
import { useOverlays } from '@/shared/hooks/useOverlays';
import type { TaskStatus, TaskSummary } from '@/shared/types/task';
import { formatMinutes } from '@/shared/utils/format';

import { useStatusChangeToast } from './useStatusChangeToast';

interface TaskActions {
  openTask: (task: Pick<TaskSummary, 'id'>) => void;
  changeTaskStatus: (task: TaskSummary, status: TaskStatus) => void;
  toggleTaskDone: (task: TaskSummary) => void;
  /** Asks first only if the task has logged or running time. */
  requestTaskDeletion: (task: TaskSummary) => void;
  /** Always asks first. */
  confirmTaskDeletion: (task: TaskSummary) => void;
}

export function useTaskActions(): TaskActions {
  const dependencies = useDependencies();
  const navigation = useNavigation();
  const { openDialog } = useOverlays();
  const runMutation = useRunMutation();
  const showUndoToast = useUndoToast();
  const showStatusChangeToast = useStatusChangeToast();

  const changeTaskStatus = (task: TaskSummary, status: TaskStatus): void =>
    runMutation(() => setTaskStatus(dependencies, task.id, status), {
      onSuccess: (change) => showStatusChangeToast(task.key, change),
    });

  const deleteWithUndo = (task: TaskSummary): void =>
    runMutation(() => deleteTask(dependencies, task.id), {
      onSuccess: (snapshot) =>
        showUndoToast('trash-2', `${task.key} deleted`, () =>
          undoTaskDeletion(dependencies, snapshot),
        ),
    });

  const getTimeWarning = ({ id, loggedMinutes }: TaskSummary): string => {
    const unloggedMinutes = getUnloggedMinutes(dependencies, id);
    const sentences = [
      loggedMinutes > 0 && `This also deletes ${formatMinutes(loggedMinutes)} of logged time.`,
      unloggedMinutes > 0 &&
        `The timer’s ${formatMinutes(unloggedMinutes)} will have no task to be logged to.`,
    ];
    return sentences.filter(Boolean).join(' ');
  };

  const confirmTaskDeletion = (task: TaskSummary): void =>
    openDialog({
      title: `Delete ${task.key}?`,
      message: getTimeWarning(task) || `“${task.title}” will be deleted.`,
      actions: [{ label: 'Delete', isDestructive: true, onPress: () => deleteWithUndo(task) }],
    });

  return {
    openTask: (task) => navigation.navigate('TaskDetail', { taskId: task.id }),
    changeTaskStatus,
    toggleTaskDone: (task) => changeTaskStatus(task, task.status === 'done' ? 'todo' : 'done'),
    requestTaskDeletion: (task) =>
      getTimeWarning(task) ? confirmTaskDeletion(task) : deleteWithUndo(task),
    confirmTaskDeletion,
  };
}
