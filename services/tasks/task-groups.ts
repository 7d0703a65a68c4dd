import type { TaskSummary } from '@/shared/types/task';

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

/** Splits sorted `tasks` into runs that share a group id. */
export function groupTasks(
  tasks: TaskSummary[],
  getGroupId: (task: TaskSummary) => string,
  getHeading: (groupId: string) => GroupHeading,
): TaskGroup[] {
  const groups: TaskGroup[] = [];
  for (const task of tasks) {
    const id = getGroupId(task);
    const lastGroup = groups.at(-1);
    if (lastGroup?.id === id) lastGroup.tasks.push(task);
    else groups.push({ id, ...getHeading(id), tasks: [task] });
  }
  return groups;
}
