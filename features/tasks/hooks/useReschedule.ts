import { useRunMutation, type Write } from '@/features/common/hooks/useRunMutation';
import { useUndoToast } from '@/features/common/hooks/useUndoToast';
import { undoRescheduling, type Rescheduling } from '@/services/tasks/reschedule.service';
import { useToday } from '@/shared/hooks/useClock';
import { formatCount, formatDay } from '@/shared/utils/format';

/** Returns a function that runs a rescheduling service and offers Undo. */
export function useReschedule(): (write: Write<Rescheduling>) => void {
  const runMutation = useRunMutation();
  const showUndoToast = useUndoToast();
  const today = useToday();

  return (write) =>
    runMutation(write, {
      onSuccess: (rescheduling) => {
        const message = `${formatCount(rescheduling.previousDates.length, 'task')} moved to ${formatDay(rescheduling.dueDate, today)}`;
        showUndoToast('calendar', message, (dependencies) =>
          undoRescheduling(dependencies, rescheduling),
        );
      },
    });
}
