import type { ReactElement } from 'react';

import { useWorkspaceOptions } from '@/features/workspaces/hooks/useWorkspaceQueries';
import { DropdownButton } from '@/shared/components/DropdownButton';
import { OptionSheet } from '@/shared/components/overlays/OptionSheet';
import { useOverlays } from '@/shared/hooks/useOverlays';
import { useTheme } from '@/shared/hooks/useTheme';
import type { Workspace } from '@/shared/types/workspace';

interface WorkspaceDropdownProps {
  label: string;
  workspace: Workspace;
  onSelect: (workspaceId: string) => void;
}

/** Chooses one workspace for a form or screen, without changing the app-wide selection. */
export function WorkspaceDropdown({
  label,
  workspace,
  onSelect,
}: WorkspaceDropdownProps): ReactElement {
  const { colors } = useTheme();
  const { openSheet } = useOverlays();
  const options = useWorkspaceOptions();

  return (
    <DropdownButton
      label={label}
      value={workspace.name}
      dotColor={colors.swatches[workspace.color]}
      onPress={() =>
        openSheet(
          <OptionSheet
            title={label}
            options={options}
            selectedValue={workspace.id}
            onSelect={onSelect}
          />,
        )
      }
    />
  );
}
