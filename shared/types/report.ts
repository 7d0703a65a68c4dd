import type { SwatchId } from './settings';
import type { LocalDate } from './time';

export const PERIOD_UNITS = ['day', 'week', 'month'] as const;
export type PeriodUnit = (typeof PERIOD_UNITS)[number];

export interface ReportFilter {
  unit: PeriodUnit;
  /** Any date in the period. */
  date: LocalDate;
  /** `null` selects all workspaces. */
  workspaceId: string | null;
  today: LocalDate;
}

export interface TimesheetRow {
  date: LocalDate;
  workspaceName: string;
  projectName: string;
  taskKey: string;
  taskTitle: string;
  minutes: number;
  note: string | null;
}

export interface TimeEntry extends TimesheetRow {
  taskId: string;
  projectId: string;
  workspaceId: string;
  workspaceColor: SwatchId;
}

export interface TimeTotal {
  id: string;
  name: string;
  color: SwatchId;
  minutes: number;
}

export interface ProjectTotal extends TimeTotal {
  workspaceName: string;
  /** Most minutes first. */
  tasks: (TimeTotal & { key: string })[];
}

export interface DayTotal {
  date: LocalDate;
  minutes: number;
  workspaces: TimeTotal[];
}
