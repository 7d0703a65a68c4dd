import { useNavigation } from '@react-navigation/native';

import { useLongOperation } from '@/features/common/hooks/useLongOperation';
import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { useUndoToast } from '@/features/common/hooks/useUndoToast';
import { WorkspaceSheet } from '@/features/workspaces/components/WorkspaceSheet';
import { deleteWorkspaceWithBackup } from '@/services/backup/data-management.service';
import {
  markWorkspaceArchived,
  getWorkspaceTotals,
  markWorkspaceActive,
} from '@/services/workspaces/workspace.service';
import { MenuSheet, type MenuAction } from '@/shared/components/overlays/MenuSheet';
import { showToastMessage } from '@/shared/components/overlays/toast';
import { Text } from '@/shared/components/Text';
import { useDependencies } from '@/shared/hooks/useDependencies';
import { useOverlays } from '@/shared/hooks/useOverlays';
import type { Workspace } from '@/shared/types/workspace';
import { formatCount, formatMinutes } from '@/shared/utils/format';

import { useWorkspaces } from './useWorkspaceQueries';

interface WorkspaceMenu {
  openWorkspaceMenu: (workspace: Workspace) => void;
  /** Set while a workspace is being backed up and deleted. */
  progressMessage: string | null;
}

export function useWorkspaceMenu(): WorkspaceMenu {
  const { runningName, runOperation } = useLongOperation();
  const dependencies = useDependencies();
  const navigation = useNavigation();
  const { openSheet, openDialog } = useOverlays();
  const runMutation = useRunMutation();
  const showUndoToast = useUndoToast();
  const workspaces = useWorkspaces();

  const archiveWithUndo = ({ id, name }: Workspace): void =>
    runMutation(() => markWorkspaceArchived(dependencies, id), {
      onSuccess: () =>
        showUndoToast('archive', `${name} archived`, () => markWorkspaceActive(dependencies, id)),
    });

  const deleteWithToast = ({ id, name }: Workspace): void =>
    runOperation(`Deleting ${name}…`, () => deleteWorkspaceWithBackup(dependencies, id), {
      onSuccess: () => showToastMessage({ icon: 'trash-2', message: `${name} deleted` }),
    });

  const confirmDeletion = (workspace: Workspace): void => {
    const { taskCount, loggedMinutes } = getWorkspaceTotals(dependencies, workspace.id);
    const timeWarning =
      loggedMinutes > 0
        ? ` This also deletes ${formatMinutes(loggedMinutes)} of logged time. An archived workspace keeps its hours.`
        : '';
    openDialog({
      title: `Delete ${workspace.name}?`,
      message: `Its projects and ${formatCount(taskCount, 'task')} will be deleted.${timeWarning}`,
      actions: [
        {
          label: 'Delete workspace',
          isDestructive: true,
          onPress: () => deleteWithToast(workspace),
        },
      ],
    });
  };

  const openWorkspaceMenu = (workspace: Workspace): void => {
    const isRemovable = workspaces.some(({ id, archived }) => !archived && id !== workspace.id);
    const editActions: MenuAction[] = [
      {
        icon: 'edit-2',
        label: 'Edit',
        onPress: () => openSheet(<WorkspaceSheet workspace={workspace} />),
      },
      {
        icon: 'folder',
        label: 'Projects',
        onPress: () => navigation.navigate('ProjectsAndLabels', { workspaceId: workspace.id }),
      },
    ];
    const removalActions: MenuAction[] = [
      workspace.archived
        ? {
            icon: 'rotate-ccw',
            label: 'Restore',
            onPress: () => runMutation(() => markWorkspaceActive(dependencies, workspace.id)),
          }
        : {
            icon: 'archive',
            label: 'Archive',
            description: 'Hides open tasks. Hours stay in reports.',
            onPress: () => archiveWithUndo(workspace),
          },
      {
        icon: 'trash-2',
        label: 'Delete',
        isDestructive: true,
        onPress: () => confirmDeletion(workspace),
      },
    ];

    openSheet(
      <MenuSheet
        title={workspace.name}
        actions={isRemovable ? [...editActions, ...removalActions] : editActions}
      >
        {!isRemovable && (
          <Text isMuted>
            This is your only active workspace, so it can’t be archived or deleted.
          </Text>
        )}
      </MenuSheet>,
    );
  };

  return { openWorkspaceMenu, progressMessage: runningName };
}
