import { NO_LIMIT } from '@/repositories/task-summary.repository';
import { selectTimeEntries } from '@/repositories/timesheet.repository';
import { selectWorkspace } from '@/repositories/workspace.repository';
import { ValidationError } from '@/services/validation';
import type { Dependencies } from '@/shared/types/dependencies';
import type { ExportFile, PageLayout } from '@/shared/types/files';
import type { ReportFilter } from '@/shared/types/report';
import type { DateRange } from '@/shared/types/time';
import type { Workspace } from '@/shared/types/workspace';
import { toSearchText } from '@/shared/utils/text';

import { formatReportHtml } from './report-html';
import { getPeriodReport, getWorklog } from './report.service';
import { formatTimesheetCsv } from './timesheet-csv';

const A4_PAGE: PageLayout = { width: 595, height: 842, margin: 42 };
const LETTER_PAGE: PageLayout = { width: 612, height: 792, margin: 42 };
const LETTER_REGION_CODES = ['US', 'CA'];

export const EMPTY_TIMESHEET_MESSAGE =
  'No time is logged on these days, so there is nothing to export.';

export function createTimesheetFile(
  { database }: Dependencies,
  workspaceId: string | null,
  range: DateRange,
): ExportFile {
  const entries = selectTimeEntries(database, workspaceId, range);
  if (entries.length === 0) {
    throw new ValidationError({ range: EMPTY_TIMESHEET_MESSAGE });
  }
  const workspace = workspaceId === null ? null : selectWorkspace(database, workspaceId);
  return {
    baseName: createBaseName('timesheet', workspace, range),
    type: 'csv',
    content: formatTimesheetCsv(entries),
  };
}

export async function createReportFile(
  dependencies: Dependencies,
  filter: ReportFilter,
): Promise<ExportFile> {
  const { database, deviceLocale, printToPdf } = dependencies;
  const workspace =
    filter.workspaceId === null ? null : selectWorkspace(database, filter.workspaceId);
  const report = getPeriodReport(dependencies, filter);
  const worklog = getWorklog(dependencies, filter, {
    done: NO_LIMIT,
    inProgress: NO_LIMIT,
    carriedOver: NO_LIMIT,
  });
  const pageLayout = LETTER_REGION_CODES.includes(deviceLocale.getRegionCode() ?? '')
    ? LETTER_PAGE
    : A4_PAGE;
  const content = await printToPdf(
    formatReportHtml({ ...filter, report, worklog, workspace }),
    pageLayout,
  );
  return { baseName: createBaseName('report', workspace, report.range), type: 'pdf', content };
}

function createBaseName(
  kind: string,
  workspace: Workspace | null,
  { startDate, endDate }: DateRange,
): string {
  const dates = startDate === endDate ? startDate : `${startDate}-to-${endDate}`;
  return `${kind}-${workspace ? createSlug(workspace) : 'all-workspaces'}-${dates}`;
}

/** A name without Latin letters or digits is replaced by the key prefix. */
function createSlug({ name, prefix }: Workspace): string {
  return (
    toSearchText(name)
      .match(/[a-z0-9]+/g)
      ?.join('-') ?? prefix.toLowerCase()
  );
}
