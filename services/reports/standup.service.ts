import {
  selectInReviewLines,
  selectPlannedLines,
  selectWorkedLines,
  type StandupLine,
} from '@/repositories/worklog.repository';
import { isWeekend } from '@/services/tasks/recurrence';
import type { Dependencies } from '@/shared/types/dependencies';
import type { LocalDate } from '@/shared/types/time';
import { addDays, toLocalDate } from '@/shared/utils/dates';

/** A `workspaceId` of null covers all workspaces. */
export function getStandupText(
  { database, clock }: Dependencies,
  workspaceId: string | null,
): string {
  const today = toLocalDate(clock.getNow());
  const previousDays = { startDate: getPreviousWorkday(today), endDate: addDays(today, -1) };

  return [
    formatSection('Yesterday', selectWorkedLines(database, workspaceId, previousDays)),
    formatSection('Today', selectPlannedLines(database, workspaceId, today)),
    formatSection('Blockers', selectInReviewLines(database, workspaceId)),
  ].join('\n\n');
}

function getPreviousWorkday(date: LocalDate): LocalDate {
  const previousDate = addDays(date, -1);
  return isWeekend(previousDate) ? getPreviousWorkday(previousDate) : previousDate;
}

function formatSection(heading: string, lines: StandupLine[]): string {
  // A repeating task and its completed copies share a key, and make one line.
  const titlesByKey = new Map(lines.map(({ key, title }) => [key, title]));
  const bullets = [...titlesByKey].map(([key, title]) => `- ${key} ${title}`);
  return `${heading}:\n${bullets.join('\n') || '- None'}`;
}
