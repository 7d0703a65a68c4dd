import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useRunMutation } from '@/features/common/hooks/useRunMutation';
import { useSettings } from '@/features/common/hooks/useSettings';
import { useWorkspaceOptions } from '@/features/workspaces/hooks/useWorkspaceQueries';
import { switchWorkspace } from '@/services/workspaces/workspace.service';
import { DropdownButton } from '@/shared/components/DropdownButton';
import { OptionSheet, type SheetOption } from '@/shared/components/overlays/OptionSheet';
import { SheetLink } from '@/shared/components/overlays/SheetLink';
import { useOverlays } from '@/shared/hooks/useOverlays';

const ALL_WORKSPACES_OPTION: SheetOption<null> = {
  value: null,
  label: 'All Workspaces',
  icon: 'layers',
};

interface WorkspaceSwitcherProps {
  /** Set to false inside a sheet, which would cover the Workspaces screen. */
  hasManageLink?: boolean;
}

/** Chooses the workspace that Tasks, Board, Calendar and Reports show. */
export function WorkspaceSwitcher({ hasManageLink = true }: WorkspaceSwitcherProps): ReactElement {
  const navigation = useNavigation();
  const { openSheet } = useOverlays();
  const runMutation = useRunMutation();
  const { selectedWorkspaceId } = useSettings();
  const options = useWorkspaceOptions();
  const selectedOption =
    options.find(({ value }) => value === selectedWorkspaceId) ?? ALL_WORKSPACES_OPTION;

  const openOptions = (): void =>
    openSheet(
      <OptionSheet<string | null>
        title="Workspace"
        headerAction={
          hasManageLink && (
            <SheetLink label="Manage" onPress={() => navigation.navigate('Workspaces')} />
          )
        }
        options={[ALL_WORKSPACES_OPTION, ...options]}
        selectedValue={selectedWorkspaceId}
        onSelect={(workspaceId) =>
          runMutation((dependencies) => switchWorkspace(dependencies, workspaceId))
        }
      />,
    );

  return (
    <DropdownButton
      label="Workspace"
      value={selectedOption.label}
      dotColor={selectedOption.color}
      onPress={openOptions}
    />
  );
}
