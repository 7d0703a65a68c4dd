import type { TaskSummary } from '@/shared/types/task';
import { groupBy } from '@/shared/utils/collections';

interface GroupHeading {
  /** A group without a title has no heading. */
  title?: string;
  /** The size of the whole group, which can exceed the loaded `tasks`. */
  totalCount?: number;
}

/** Tasks that a list shows under one heading. */
export interface TaskGroup extends GroupHeading {
  id: string;
  tasks: TaskSummary[];
}

/** Groups `tasks` under headings, in their existing order. */
export function groupTasks(
  tasks: TaskSummary[],
  getGroupId: (task: TaskSummary) => string,
  getHeading: (groupId: string) => GroupHeading,
): TaskGroup[] {
  return [...groupBy(tasks, getGroupId)].map(([id, group]) => ({
    id,
    ...getHeading(id),
    tasks: group,
  }));
}
