import type { ReactElement } from 'react';

import { useSheetForm } from '@/features/common/hooks/useSheetForm';
import { useUndoToast } from '@/features/common/hooks/useUndoToast';
import { useActiveProjects } from '@/features/workspaces/hooks/useWorkspaceQueries';
import {
  createProject,
  deleteProject,
  editProject,
  setProjectArchived,
} from '@/services/workspaces/project.service';
import { suggestSwatch } from '@/services/workspaces/suggestions';
import { Sheet } from '@/shared/components/overlays/Sheet';
import { RemovalButtons } from '@/shared/components/RemovalButtons';
import { useOverlays } from '@/shared/hooks/useOverlays';
import type { Project } from '@/shared/types/workspace';

import { NameAndColorFields } from './NameAndColorFields';

interface ProjectSheetProps {
  workspaceId: string;
  /** The project to edit. Without it, the sheet creates one. */
  project?: Project;
}

export function ProjectSheet({ workspaceId, project }: ProjectSheetProps): ReactElement {
  const { openDialog } = useOverlays();
  const showUndoToast = useUndoToast();
  const siblings = useActiveProjects(workspaceId);
  const form = useSheetForm({
    name: project?.name ?? '',
    color: project?.color ?? suggestSwatch(siblings),
  });

  const saveProject = (): void =>
    form.submitForm<unknown>((dependencies) =>
      project
        ? editProject(dependencies, project.id, form.values)
        : createProject(dependencies, workspaceId, form.values),
    );

  const toggleArchived = ({ id, name, archived }: Project): void =>
    form.submitForm(
      (dependencies) => setProjectArchived(dependencies, id, !archived),
      () =>
        showUndoToast('archive', `${name} ${archived ? 'restored' : 'archived'}`, (dependencies) =>
          setProjectArchived(dependencies, id, archived),
        ),
    );

  const confirmDeletion = ({ id, name }: Project): void =>
    openDialog({
      title: `Delete ${name}?`,
      message: 'Its tasks move to the Inbox and keep their logged time.',
      actions: [
        {
          label: 'Delete project',
          isDestructive: true,
          onPress: () => form.submitForm((dependencies) => deleteProject(dependencies, id)),
        },
      ],
    });

  return (
    <Sheet title={project ? 'Edit project' : 'New project'} hasUnsavedChanges={form.isDirty}>
      <NameAndColorFields form={form} onSave={saveProject} />
      {project && (
        <RemovalButtons
          isArchived={project.archived}
          onToggleArchived={() => toggleArchived(project)}
          onDelete={() => confirmDeletion(project)}
        />
      )}
    </Sheet>
  );
}
