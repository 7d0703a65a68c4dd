import {
  countCarriedOverTasks,
  countCompletedTasks,
  countViewTasks,
  countViewTasksByDueDate,
  findNextViewTask,
  selectViewTasks,
  type SmartViewFilter,
} from '@/repositories/smart-view.repository';
import { sumLoggedMinutes } from '@/repositories/time-log.repository';
import { selectWorkspaces } from '@/repositories/workspace.repository';
import type { Database, Dependencies } from '@/shared/types/dependencies';
import type { TaskSummary } from '@/shared/types/task';
import type { LocalDate, LocalTime } from '@/shared/types/time';
import { toLocalDate } from '@/shared/utils/dates';
import { formatDay } from '@/shared/utils/format';

import { groupTasks, type TaskGroup } from './task-groups';

export interface SmartViewPage {
  /** The first `limit` tasks of the view. */
  groups: TaskGroup[];
  totalCount: number;
}

export interface DayOverview {
  openCount: number;
  completedCount: number;
  loggedMinutes: number;
  /** False until the first task is created in any workspace. */
  hasCreatedTask: boolean;
}

export function getSmartViewPage(
  { database }: Dependencies,
  filter: SmartViewFilter,
  limit: number,
): SmartViewPage {
  const tasks = selectViewTasks(database, filter, limit);
  const totalCount = countViewTasks(database, filter);
  return { groups: groupViewTasks(database, filter, tasks, totalCount), totalCount };
}

export function getDayOverview(
  { database }: Dependencies,
  workspaceId: string | null,
  today: LocalDate,
): DayOverview {
  const day = { startDate: today, endDate: today };
  return {
    openCount: countViewTasks(database, { view: 'today', workspaceId, today }),
    completedCount: countCompletedTasks(database, workspaceId, day),
    loggedMinutes: sumLoggedMinutes(database, workspaceId, day),
    hasCreatedTask: selectWorkspaces(database).some((workspace) => workspace.nextKeyNumber > 1),
  };
}

export function findUpNextTask(
  { database }: Dependencies,
  workspaceId: string | null,
  today: LocalDate,
  time: LocalTime,
): TaskSummary | null {
  return findNextViewTask(database, { view: 'today', workspaceId, today }, time) ?? null;
}

function groupViewTasks(
  database: Database,
  filter: SmartViewFilter,
  tasks: TaskSummary[],
  totalCount: number,
): TaskGroup[] {
  const { view, today } = filter;
  switch (view) {
    case 'today': {
      const carriedCount = countCarriedOverTasks(database, filter);
      return groupTasks(
        tasks,
        (task) => (task.originalDueDate ? 'carriedOver' : 'planned'),
        (id) =>
          id === 'carriedOver'
            ? { title: 'Carried over', totalCount: carriedCount }
            : { title: 'Planned', totalCount: totalCount - carriedCount },
      );
    }
    case 'next7Days': {
      const countsByDate = countViewTasksByDueDate(database, filter);
      return groupTasks(
        tasks,
        (task) => task.dueDate ?? today,
        (date) => ({ title: formatDay(date, today), totalCount: countsByDate.get(date) }),
      );
    }
    case 'inbox':
    case 'all':
      return groupTasks(
        tasks,
        (task) => (task.dueDate ? 'Scheduled' : 'No date'),
        (title) => ({ title }),
      );
    case 'completed':
      return groupTasks(
        tasks,
        (task) => (task.completedAt ? toLocalDate(task.completedAt) : today),
        (date) => ({ title: formatDay(date, today) }),
      );
  }
}
