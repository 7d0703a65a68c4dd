import { formatRepeat, PRIORITY_NAMES } from '@/features/common/task-labels';
import type { MetadataItem } from '@/features/tasks/components/MetadataLine';
import { countCarriedDays } from '@/services/tasks/carry-over.service';
import { useTimeFormatter, useToday } from '@/shared/hooks/useClock';
import { useTheme } from '@/shared/hooks/useTheme';
import type { TaskSummary } from '@/shared/types/task';
import { formatCount, formatDay } from '@/shared/utils/format';

// The project is shown only while the line has at most this many other items.
const MAX_ITEM_COUNT_WITH_PROJECT = 1;

interface TaskDescription {
  metadata: MetadataItem[];
  carriedDayCount: number;
  accessibilityLabel: string;
}

/** Returns what a row or card says about `task`, on screen and to screen readers. */
export function useTaskDescription(task: TaskSummary, isDateImplied: boolean): TaskDescription {
  const { colors } = useTheme();
  const today = useToday();
  const formatTime = useTimeFormatter();
  const { dueDate, dueTime, repeat } = task;
  const isOpen = task.status !== 'done';

  const metadata: MetadataItem[] = [];
  if (isOpen && dueDate && (!isDateImplied || dueDate < today)) {
    metadata.push({
      icon: 'calendar',
      text: formatDay(dueDate, today),
      color: dueDate < today ? colors.danger : undefined,
    });
  }
  if (isOpen && dueTime) metadata.push({ icon: 'clock', text: formatTime(dueTime) });
  if (repeat) metadata.push({ icon: 'repeat', text: formatRepeat(repeat, repeat.startDate) });
  if (task.subtaskCount > 0) {
    metadata.push({ icon: 'check-square', text: `${task.doneSubtaskCount}/${task.subtaskCount}` });
  }
  for (const name of task.labelNames) metadata.push({ icon: 'tag', text: name });
  if (metadata.length <= MAX_ITEM_COUNT_WITH_PROJECT) {
    metadata.push({ icon: task.isInInbox ? 'inbox' : 'folder', text: task.projectName });
  }

  const carriedDayCount = countCarriedDays(task, today);
  const labelParts = [
    task.title,
    task.key,
    task.priority !== 'none' && `${PRIORITY_NAMES[task.priority]} priority`,
    ...metadata.map((item) => item.text),
    carriedDayCount > 0 && `carried over ${formatCount(carriedDayCount, 'day')}`,
  ];
  return { metadata, carriedDayCount, accessibilityLabel: labelParts.filter(Boolean).join(', ') };
}
