import { getSwatchColor } from '@/shared/theme/palettes';
import type { DayTotal, PeriodUnit, ProjectTotal } from '@/shared/types/report';
import type { TaskSummary } from '@/shared/types/task';
import type { LocalDate } from '@/shared/types/time';
import type { Workspace } from '@/shared/types/workspace';
import { formatDate, toLocalDate } from '@/shared/utils/dates';
import {
  formatDecimalHours,
  formatInteger,
  formatMinutes,
  formatRate,
} from '@/shared/utils/format';

import { createHtml, type SafeHtml } from './html';
import { formatChartLabel, formatPeriod } from './periods';
import { createReportCss } from './report-css';
import type { PeriodReport, WorklogSection } from './report.service';

const CHART_WIDTH = 520;
const CHART_BASELINE = 104;
const MAX_BAR_HEIGHT = 88;

interface ReportDocument {
  unit: PeriodUnit;
  report: PeriodReport;
  worklog: WorklogSection[];
  /** The client that receives the report, or null for the user's own report of all workspaces. */
  workspace: Workspace | null;
  today: LocalDate;
}

export function formatReportHtml({
  unit,
  report,
  worklog,
  workspace,
  today,
}: ReportDocument): string {
  const title = workspace?.name ?? 'All Workspaces';
  const hasTime = report.loggedMinutes > 0;

  return createHtml`<!doctype html>
    <html lang="en">
    <head>
      <meta charset="utf-8">
      <meta name="viewport" content="width=device-width, initial-scale=1">
      <meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
      <title>${title} work report</title>
      <style>${createReportCss(getSwatchColor(workspace?.color ?? 'green', 'light'))}</style>
    </head>
    <body>
      <header>
        <p class="overline">Work report</p>
        <h1>${title}</h1>
        <p class="period">${formatPeriod(unit, report.range)}</p>
      </header>
      <section class="totals">
        ${renderTotal(formatMinutes(report.loggedMinutes), 'Time logged')}
        ${renderTotal(formatInteger(report.completedCount), 'Tasks completed')}
        ${renderTotal(formatMinutes(report.focusMinutes), 'Focus time')}
        ${!workspace && renderTotal(formatRate(report.habitCompletionRate), 'Habits')}
      </section>
      ${hasTime && unit !== 'day' && renderChart(unit, report)}
      ${hasTime ? renderTimeTable(report, !workspace) : createHtml`<p class="note">No time was logged in this period.</p>`}
      ${worklog.map(renderWorklogSection)}
      <p class="note">Prepared on ${formatDate(today, 'D MMMM YYYY')}.</p>
    </body>
    </html>`.markup;
}

function renderTotal(value: string, label: string): SafeHtml {
  return createHtml`<div><strong>${value}</strong><span class="muted">${label}</span></div>`;
}

function renderChart(unit: PeriodUnit, { days, workspaces }: PeriodReport): SafeHtml {
  const slotWidth = CHART_WIDTH / days.length;
  const barWidth = Math.min(slotWidth * 0.66, 40);
  const heightPerMinute = MAX_BAR_HEIGHT / Math.max(...days.map((day) => day.minutes));

  const renderBar = (day: DayTotal, dayIndex: number): SafeHtml => {
    const centerX = (dayIndex + 0.5) * slotWidth;
    let top = CHART_BASELINE;
    const segments = day.workspaces.map(({ color, minutes }) => {
      const height = minutes * heightPerMinute;
      top -= height;
      return createHtml`<rect x="${centerX - barWidth / 2}" y="${top}" width="${barWidth}" height="${height}" fill="${getSwatchColor(color, 'light')}"/>`;
    });
    return createHtml`${segments}
      ${unit === 'week' && day.minutes > 0 && createHtml`<text x="${centerX}" y="${top - 4}">${formatMinutes(day.minutes)}</text>`}
      <text x="${centerX}" y="${CHART_BASELINE + 13}">${formatChartLabel(unit, day.date)}</text>`;
  };

  const legend = workspaces.map(
    ({ name, color }) =>
      createHtml`<span><i style="background: ${getSwatchColor(color, 'light')}"></i>${name}</span>`,
  );
  return createHtml`<figure>
    <figcaption class="overline">Time by day</figcaption>
    <svg viewBox="0 0 ${CHART_WIDTH} ${CHART_BASELINE + 18}">
      <line x2="${CHART_WIDTH}" y1="${CHART_BASELINE}" y2="${CHART_BASELINE}"/>
      ${days.map(renderBar)}
    </svg>
    ${workspaces.length > 1 && createHtml`<p class="legend muted">${legend}</p>`}
  </figure>`;
}

function renderTimeTable(
  { projects, loggedMinutes }: PeriodReport,
  showsWorkspaceNames: boolean,
): SafeHtml {
  const renderTimeCells = (minutes: number): SafeHtml =>
    createHtml`<td class="value">${formatMinutes(minutes)}</td><td class="value">${formatDecimalHours(minutes)}</td>`;

  const renderProject = ({
    name,
    workspaceName,
    minutes,
    tasks,
  }: ProjectTotal): SafeHtml => createHtml`
    <tr class="project"><td colspan="2">${showsWorkspaceNames ? `${workspaceName} / ${name}` : name}</td>${renderTimeCells(minutes)}</tr>
    ${tasks.map((task) => createHtml`<tr><td class="key">${task.key}</td><td>${task.name}</td>${renderTimeCells(task.minutes)}</tr>`)}`;

  return createHtml`<table>
    <thead><tr><th colspan="2">Time by project and task</th><th class="value">Time</th><th class="value">Hours</th></tr></thead>
    <tbody>
      ${projects.map(renderProject)}
      <tr class="project"><td colspan="2">Total</td>${renderTimeCells(loggedMinutes)}</tr>
    </tbody>
  </table>`;
}

function renderWorklogSection({ id, title, totalCount, tasks }: WorklogSection): SafeHtml {
  return createHtml`<table>
    <thead><tr><th colspan="2">${title} (${totalCount})</th><th class="value">${id === 'done' ? 'Completed' : 'Due'}</th></tr></thead>
    <tbody>
      ${tasks.map((task) => createHtml`<tr><td class="key">${task.key}</td><td>${task.title}</td><td class="value muted">${formatWorklogDate(task)}</td></tr>`)}
    </tbody>
  </table>`;
}

function formatWorklogDate({ completedAt, originalDueDate, dueDate }: TaskSummary): string {
  const date = completedAt ? toLocalDate(completedAt) : (originalDueDate ?? dueDate);
  return date ? formatDate(date, 'ddd D MMM') : '–';
}
