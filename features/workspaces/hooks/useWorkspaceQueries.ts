import { listLabels } from '@/services/workspaces/label.service';
import { listProjects } from '@/services/workspaces/project.service';
import { getDefaultWorkspace, listWorkspaces } from '@/services/workspaces/workspace.service';
import type { SheetOption } from '@/shared/components/overlays/OptionSheet';
import { useServiceQuery } from '@/shared/hooks/useServiceQuery';
import { useTheme } from '@/shared/hooks/useTheme';
import type { Label, ProjectSummary, Workspace } from '@/shared/types/workspace';

/** Includes archived workspaces. */
export function useWorkspaces(): Workspace[] {
  return useServiceQuery('workspaces', listWorkspaces);
}

export function useDefaultWorkspace(): Workspace {
  return useServiceQuery('defaultWorkspace', getDefaultWorkspace);
}

/** Includes archived projects. */
export function useProjects(): ProjectSummary[] {
  return useServiceQuery('projects', listProjects);
}

/** A `workspaceId` of null selects every active workspace. */
export function useActiveProjects(workspaceId: string | null): ProjectSummary[] {
  const projects = useProjects();
  return useWorkspaces()
    .filter(({ id, archived }) => (workspaceId === null ? !archived : id === workspaceId))
    .flatMap(({ id }) =>
      projects.filter((project) => project.workspaceId === id && !project.archived),
    );
}

export function useLabels(): Label[] {
  return useServiceQuery('labels', listLabels);
}

export function useWorkspaceOptions({ includesArchived = false } = {}): SheetOption<string>[] {
  const { colors } = useTheme();
  return useWorkspaces()
    .filter(({ archived }) => includesArchived || !archived)
    .map(({ id, name, color, archived }) => ({
      value: id,
      label: name,
      description: archived ? 'Archived' : undefined,
      icon: 'briefcase',
      color: colors.swatches[color],
    }));
}

/** With a `workspaceId` of null, each label starts with the project's workspace. */
export function useProjectOptions(workspaceId: string | null): SheetOption<string>[] {
  const { colors } = useTheme();
  const workspaceNames = new Map(useWorkspaces().map(({ id, name }) => [id, name]));
  return useActiveProjects(workspaceId).map((project) => ({
    value: project.id,
    label:
      workspaceId === null
        ? `${workspaceNames.get(project.workspaceId)} / ${project.name}`
        : project.name,
    icon: project.isInbox ? 'inbox' : 'folder',
    color: colors.swatches[project.color],
  }));
}
