import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { useSettings } from '@/features/common/hooks/useSettings';
import { switchWorkspace } from '@/services/workspaces/workspace.service';
import { SheetLink } from '@/shared/components/overlays/SheetLink';

import { WorkspaceFilter } from './WorkspaceFilter';

/** Chooses the workspace that Tasks, Board, Calendar and Reports show. */
export function WorkspaceSwitcher(): ReactElement {
  const navigation = useNavigation();
  const runMutation = useRunMutation();
  const { selectedWorkspaceId } = useSettings();

  return (
    <WorkspaceFilter
      workspaceId={selectedWorkspaceId}
      sheetAction={<SheetLink label="Manage" onPress={() => navigation.navigate('Workspaces')} />}
      onSelect={(workspaceId) =>
        runMutation((dependencies) => switchWorkspace(dependencies, workspaceId))
      }
    />
  );
}
