import { selectSettings } from '@/repositories/settings.repository';
import { countCompletedTasks } from '@/repositories/smart-view.repository';
import { sumLoggedMinutes } from '@/repositories/time-log.repository';
import { selectTimeEntries } from '@/repositories/timesheet.repository';
import {
  selectCarriedOverPage,
  selectCompletedPage,
  selectStartedPage,
} from '@/repositories/worklog.repository';
import { sumFocusMinutes } from '@/services/focus/timer-view.service';
import { getHabitCompletionRate } from '@/services/habits/habit-view.service';
import type { TaskGroup } from '@/services/tasks/task-groups';
import type { Dependencies } from '@/shared/types/dependencies';
import type { DayTotal, ProjectTotal, ReportFilter, TimeTotal } from '@/shared/types/report';
import type { DateRange } from '@/shared/types/time';
import { addDays } from '@/shared/utils/dates';

import { getPeriodRange, isDateInRange } from './periods';
import { getDayTotals, getProjectTotals, getTotalsByWorkspace, sumMinutes } from './time-totals';

export interface PeriodReport {
  range: DateRange;
  loggedMinutes: number;
  previousLoggedMinutes: number;
  completedCount: number;
  focusMinutes: number;
  habitCompletionRate: number | null;
  days: DayTotal[];
  workspaces: TimeTotal[];
  projects: ProjectTotal[];
}

export type WorklogSection = Required<TaskGroup>;

/** The row limit of each section, by its id. */
export type WorklogLimits = Record<'done' | 'inProgress' | 'carriedOver', number>;

export function getPeriodReport(
  dependencies: Dependencies,
  { unit, date, workspaceId, today }: ReportFilter,
): PeriodReport {
  const { database } = dependencies;
  const { weekStart } = selectSettings(database);
  const range = getPeriodRange(unit, date, weekStart);
  const previousRange = getPeriodRange(unit, addDays(range.startDate, -1), weekStart);
  const entries = selectTimeEntries(database, workspaceId, range);

  return {
    range,
    loggedMinutes: sumMinutes(entries),
    previousLoggedMinutes: sumLoggedMinutes(database, workspaceId, previousRange),
    completedCount: countCompletedTasks(database, workspaceId, range),
    focusMinutes: sumFocusMinutes(dependencies, workspaceId, range),
    habitCompletionRate: getHabitCompletionRate(dependencies, range, today),
    days: getDayTotals(entries, range),
    workspaces: getTotalsByWorkspace(entries),
    projects: getProjectTotals(entries),
  };
}

/** In Progress and Carried Over describe the present, so only a period with today has them. */
export function getWorklog(
  { database }: Dependencies,
  { unit, date, workspaceId, today }: ReportFilter,
  limits: WorklogLimits,
): WorklogSection[] {
  const range = getPeriodRange(unit, date, selectSettings(database).weekStart);
  const sections = [
    {
      id: 'done',
      title: 'Done',
      ...selectCompletedPage(database, workspaceId, range, limits.done),
    },
  ];
  if (isDateInRange(today, range)) {
    sections.push(
      {
        id: 'inProgress',
        title: 'In Progress',
        ...selectStartedPage(database, workspaceId, limits.inProgress),
      },
      {
        id: 'carriedOver',
        title: 'Carried Over',
        ...selectCarriedOverPage(database, workspaceId, limits.carriedOver),
      },
    );
  }
  return sections.filter((section) => section.totalCount > 0);
}
