import type { SwatchId } from './settings';
import type { Instant } from './time';

export const MAX_NAME_LENGTH = 60;

export interface Workspace {
  id: string;
  name: string;
  prefix: string;
  color: SwatchId;
  nextKeyNumber: number;
  archived: boolean;
  createdAt: Instant;
  sortOrder: number;
}

export interface Project {
  id: string;
  workspaceId: string;
  name: string;
  color: SwatchId;
  isInbox: boolean;
  archived: boolean;
  sortOrder: number;
}

export interface ProjectSummary extends Project {
  openTaskCount: number;
}

export interface WorkspaceSummary extends Workspace {
  /** Active projects, highest `openTaskCount` first. */
  projects: ProjectSummary[];
  openTaskCount: number;
  weekMinutes: number;
}

export interface Label {
  id: string;
  name: string;
  color: SwatchId;
}
