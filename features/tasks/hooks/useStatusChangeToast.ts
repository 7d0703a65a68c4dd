import { useUndoToast } from '@/features/common/hooks/useUndoToast';
import { undoStatusChange, type StatusChange } from '@/services/tasks/task-status.service';
import { useToday } from '@/shared/hooks/useClock';
import type { Dependencies } from '@/shared/types/dependencies';
import { formatDay } from '@/shared/utils/format';

/** Returns a function that offers Undo if a status change completed or reopened the task. */
export function useStatusChangeToast(): (taskKey: string, change: StatusChange) => void {
  const showUndoToast = useUndoToast();
  const today = useToday();

  return (taskKey, change) => {
    const { previousTask, changes, occurrence } = change;
    const undoChange = (dependencies: Dependencies): void => undoStatusChange(dependencies, change);

    if (occurrence) {
      showUndoToast(
        'repeat',
        `${taskKey} done. Next: ${formatDay(occurrence.nextDueDate, today)}`,
        undoChange,
      );
    } else if (changes.status === 'done') {
      showUndoToast('check-circle', `${taskKey} completed`, undoChange);
    } else if (changes.status && previousTask.status === 'done') {
      showUndoToast(
        'rotate-ccw',
        `${taskKey} reopened${previousTask.isHistoryCopy ? ' with a new key' : ''}`,
        undoChange,
      );
    }
  };
}
