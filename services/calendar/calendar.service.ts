import { selectDueCounts, selectDuePage } from '@/repositories/calendar.repository';
import { selectCompletedPage } from '@/repositories/worklog.repository';
import type { TaskGroup } from '@/services/tasks/task-groups';
import type { Dependencies } from '@/shared/types/dependencies';
import type { Priority } from '@/shared/types/task';
import type { LocalDate } from '@/shared/types/time';
import { getMonthBounds } from '@/shared/utils/dates';

const MAX_DOT_COUNT = 3;

export interface DayMarker {
  openCount: number;
  /** Of the day's three highest-priority open tasks, highest first. */
  priorities: Priority[];
}

/** Has no entry for a day without open tasks. `month` is any date in the month. */
export function getMonthMarkers(
  { database }: Dependencies,
  workspaceId: string | null,
  month: LocalDate,
): Record<LocalDate, DayMarker> {
  const markers: Record<LocalDate, DayMarker> = {};
  for (const { date, priority, taskCount } of selectDueCounts(
    database,
    workspaceId,
    getMonthBounds(month),
  )) {
    const marker = (markers[date] ??= { openCount: 0, priorities: [] });
    marker.openCount += taskCount;
    while (marker.priorities.length < Math.min(marker.openCount, MAX_DOT_COUNT))
      marker.priorities.push(priority);
  }
  return markers;
}

export interface DayAgenda {
  /** Open tasks due on the day, then tasks completed on it; `limit` tasks in all. */
  groups: TaskGroup[];
  openCount: number;
}

export function getDayAgenda(
  { database }: Dependencies,
  workspaceId: string | null,
  date: LocalDate,
  limit: number,
): DayAgenda {
  const duePage = selectDuePage(database, workspaceId, date, limit);
  const completedPage = selectCompletedPage(
    database,
    workspaceId,
    { startDate: date, endDate: date },
    limit - duePage.tasks.length,
  );
  const groups = [
    { id: 'due', tasks: duePage.tasks },
    { id: 'completed', title: 'Completed', ...completedPage },
  ];
  return {
    groups: groups.filter((group) => group.tasks.length > 0),
    openCount: duePage.totalCount,
  };
}
