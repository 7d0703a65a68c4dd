import type { DayTotal, ProjectTotal, TimeEntry, TimeTotal } from '@/shared/types/report';
import type { DateRange } from '@/shared/types/time';
import { groupBy, sumBy } from '@/shared/utils/collections';
import { listDates } from '@/shared/utils/dates';

interface EntryGroup {
  /** Supplies the names that all entries of the group share. */
  firstEntry: TimeEntry;
  entries: TimeEntry[];
  minutes: number;
}

export function sumMinutes(items: { minutes: number }[]): number {
  return sumBy(items, (item) => item.minutes);
}

/** Most minutes first. */
export function getProjectTotals(entries: TimeEntry[]): ProjectTotal[] {
  return groupEntries(entries, 'projectId').map(
    ({ firstEntry, entries: projectEntries, minutes }) => ({
      id: firstEntry.projectId,
      name: firstEntry.projectName,
      workspaceName: firstEntry.workspaceName,
      color: firstEntry.workspaceColor,
      minutes,
      tasks: getTaskTotals(projectEntries),
    }),
  );
}

/** Sorted by name, so that every bar of a chart stacks in the same order. */
export function getTotalsByWorkspace(entries: TimeEntry[]): TimeTotal[] {
  return groupEntries(entries, 'workspaceId')
    .map(({ firstEntry, minutes }) => ({
      id: firstEntry.workspaceId,
      name: firstEntry.workspaceName,
      color: firstEntry.workspaceColor,
      minutes,
    }))
    .sort((first, second) => (first.name < second.name ? -1 : 1));
}

/** Includes the days of `range` that have no entries. */
export function getDayTotals(entries: TimeEntry[], range: DateRange): DayTotal[] {
  const entriesByDate = groupBy(entries, (entry) => entry.date);
  return listDates(range).map((date) => {
    const workspaces = getTotalsByWorkspace(entriesByDate.get(date) ?? []);
    return { date, minutes: sumMinutes(workspaces), workspaces };
  });
}

function getTaskTotals(entries: TimeEntry[]): ProjectTotal['tasks'] {
  return groupEntries(entries, 'taskId').map(({ firstEntry, minutes }) => ({
    id: firstEntry.taskId,
    key: firstEntry.taskKey,
    name: firstEntry.taskTitle,
    color: firstEntry.workspaceColor,
    minutes,
  }));
}

function groupEntries(
  entries: TimeEntry[],
  field: 'workspaceId' | 'projectId' | 'taskId',
): EntryGroup[] {
  return [...groupBy(entries, (entry) => entry[field]).values()]
    .map((group) => ({ firstEntry: group[0], entries: group, minutes: sumMinutes(group) }))
    .sort((first, second) => second.minutes - first.minutes);
}
